import type { Diary } from '@/diary/Diary';
import { barePhoto } from '@/domain/photo';
import type { Services } from '@/services/Services';

/** A photo whose file is on the phone, for an entry that a test adds. */
export async function aStoredPhoto(
  { diary, services }: { diary: Diary; services: Pick<Services, 'photos'> },
  content: string | Uint8Array = 'a picture',
) {
  const photo = barePhoto(diary.newId(), null);
  await services.photos.write(photo.fileName, Buffer.from(content));
  return photo;
}
