import type { Diary } from '@/diary/Diary';
import { readSettings } from '@/diary/settings';
import type { Locale } from '@/domain/food';
import type { Photo } from '@/domain/photo';
import { labelledFoods } from '@/domain/photoFoods/labelledFoods';
import type { PhotoSize } from '@/services/PhotoStore';
import type { RemoteOptions } from '@/services/remote';
import type { Services } from '@/services/Services';

const SENT_SIZE: PhotoSize = { longSide: 1024, quality: 0.7 };

export async function readOnPhone(
  { photos, photoLabeller }: Services,
  { fileName }: Photo,
  language: Locale,
): Promise<string[]> {
  return labelledFoods(await photoLabeller.label(photos.uriOf(fileName)), language);
}

/** Sends a copy made from the pixels alone, and only if the switch is on once that copy is ready. */
export async function readInCloud(
  diary: Diary,
  { photos, remote }: Services,
  { fileName }: Photo,
  options: RemoteOptions,
): Promise<string[]> {
  const copy = await photos.shrink(fileName, SENT_SIZE);
  if (!remote || options.signal.aborted || !readSettings(diary).cloudPhoto) return [];
  return (await remote.photoRead.suggest(copy, options)).foods;
}
