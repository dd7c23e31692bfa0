import { strToU8 } from 'fflate';
import { BackupError } from '@/domain/backup/BackupError';
import type { ByteSink } from '@/domain/backup/bytes';
import { photosIn } from '@/domain/backup/diaryCopy';
import { diaryJsonPieces } from '@/domain/backup/diaryJsonPieces';
import { DIARY_FILE_NAME, JSON_BYTE_LIMIT, PHOTO_FOLDER } from '@/domain/backup/format';
import { zipWriter } from '@/domain/backup/zip/zipWriter';
import type { OutgoingFile } from '@/services/FileExchange';
import type { Services } from '@/services/Services';
import type { Diary } from '../Diary';
import { changeSettings } from '../settings';
import { todayIn } from '../today';
import { readDiaryCopy } from './readDiaryCopy';
import { stepper, type Watcher } from '../slowWork';

export async function shareAsJson(
  diary: Diary,
  { files }: Pick<Services, 'files'>,
  watcher: Watcher,
): Promise<void> {
  const pieces = diaryJsonPieces(readDiaryCopy(diary));
  const step = stepper(diary, watcher, pieces.length);

  await fillAndShare(files.create(`afterfork-diary-${todayIn(diary)}`, 'json'), async (sink) => {
    for (const piece of pieces) {
      sink(strToU8(piece));
      await step();
    }
  });
}

/** A photo that cannot be read is left out and counted. Its entry is still backed up. */
export async function shareAsZip(
  diary: Diary,
  { files, photos: store }: Pick<Services, 'files' | 'photos'>,
  watcher: Watcher,
): Promise<{ missingPhotos: number }> {
  const erasure = diary.untilErased();
  const copy = readDiaryCopy(diary);
  const pieces = diaryJsonPieces(copy);
  const photos = photosIn(copy);
  const step = stepper(diary, watcher, pieces.length + photos.length);
  let missingPhotos = 0;

  await fillAndShare(files.create(`afterfork-backup-${todayIn(diary)}`, 'zip'), async (sink) => {
    const zip = zipWriter(sink);
    const json = zip.add(DIARY_FILE_NAME);
    const appendJson = withinRestoreLimit(json.append);
    for (const piece of pieces) {
      appendJson(strToU8(piece));
      await step();
    }
    json.close();

    for (const { fileName } of photos) {
      const jpeg = await store.read(fileName).catch(() => undefined);
      if (jpeg) {
        const file = zip.add(`${PHOTO_FOLDER}/${fileName}`);
        file.append(jpeg);
        file.close();
      } else missingPhotos += 1;
      await step();
    }
    zip.end();
  });

  if (!erasure.aborted) changeSettings(diary, { lastBackupAt: copy.exportedAt });
  return { missingPhotos };
}

async function fillAndShare(
  file: OutgoingFile,
  fill: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  try {
    await fill(file.append);
    await file.share();
  } catch (error) {
    file.discard();
    throw error;
  }
}

/** A backup that could never be restored has to fail now, while the diary is still here. */
function withinRestoreLimit(sink: ByteSink): ByteSink {
  let size = 0;
  return (bytes) => {
    size += bytes.length;
    if (size > JSON_BYTE_LIMIT) throw new BackupError('tooLarge');
    sink(bytes);
  };
}
