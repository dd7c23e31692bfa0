import { eq } from 'drizzle-orm';
import type { Photo } from '@/domain/photo';
import type { PhotoStore } from '@/services/PhotoStore';
import type { Diary } from '../Diary';
import { readDrafts } from '../drafts';
import { droppedPhotos, photos } from '../schema';

type Folder = Pick<PhotoStore, 'list' | 'remove'>;

/**
 * Removes the files that neither an entry nor a draft has. It is for launch only: later on, an open
 * form or a restore has written files whose rows are still to come.
 */
export function removeStrayFiles(diary: Diary, folder: Folder): void {
  const saved = diary.db.select({ fileName: photos.fileName }).from(photos).all();
  const putAside = readDrafts(diary).flatMap(({ form }) => form?.photos ?? []);
  const wanted = new Set([...saved, ...putAside].map((photo) => photo.fileName));
  for (const fileName of folder.list()) if (!wanted.has(fileName)) folder.remove(fileName);
}

/** Removes the files of those of these photos that no entry has. */
export function removeUnsavedFiles(
  { db }: Diary,
  folder: Folder,
  held: readonly Pick<Photo, 'fileName'>[],
): void {
  for (const { fileName } of held) {
    const rows = db.select().from(photos).where(eq(photos.fileName, fileName)).all();
    if (rows.length === 0) folder.remove(fileName);
  }
}

export function removeDroppedFiles(diary: Diary, folder: Folder): void {
  const dropped = diary.db.select().from(droppedPhotos).all();
  if (dropped.length === 0) return;
  // Outside `write`, since no screen shows this table. A file that stays is a stray at launch.
  diary.db.delete(droppedPhotos).run();
  removeUnsavedFiles(diary, folder, dropped);
}
