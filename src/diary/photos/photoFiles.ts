import { count, eq, sql } from 'drizzle-orm';
import type { Photo } from '@/domain/photo';
import type { PhotoStore } from '@/services/PhotoStore';
import type { Diary } from '../Diary';
import { readDrafts } from '../drafts';
import { photos } from '../schema';

type Folder = Pick<PhotoStore, 'list' | 'remove'>;

/**
 * Removes the files that neither an entry nor a draft has. It is for launch only: later on, an open
 * form or a restore has written files whose rows are still to come.
 */
export function removeStrayFiles(diary: Diary, folder: Folder): void {
  const wanted = readFileNames(diary);
  for (const { form } of readDrafts(diary))
    form?.photos.forEach((photo) => wanted.add(photo.fileName));
  for (const fileName of folder.list()) if (!wanted.has(fileName)) folder.remove(fileName);
}

/** For a form that closes: removes the files of those of its photos that it did not save. */
export function removeUnsavedFiles(diary: Diary, folder: Folder, held: readonly Photo[]): void {
  for (const { id, fileName } of held) {
    const rows = diary.db.select({ id: photos.id }).from(photos).where(eq(photos.id, id)).all();
    if (rows.length === 0) folder.remove(fileName);
  }
}

/**
 * Gives the function to call after each change, which removes the files of the photos that the diary
 * has lost since. It reads their names only after a change that touched a photo.
 */
export function lostFileRemover(diary: Diary, folder: Folder): () => void {
  let mark = readMark(diary);
  let fileNames = readFileNames(diary);

  return () => {
    const latestMark = readMark(diary);
    if (latestMark === mark) return;
    const remaining = readFileNames(diary);
    for (const fileName of fileNames) if (!remaining.has(fileName)) folder.remove(fileName);
    mark = latestMark;
    fileNames = remaining;
  };
}

/** Losing a photo changes the count, unless another took its place, which is then the last row. */
function readMark({ db }: Diary): string {
  const total = db.select({ count: count() }).from(photos).all();
  const last = db
    .select({ id: photos.id })
    .from(photos)
    .orderBy(sql`rowid DESC`)
    .limit(1)
    .all();
  return JSON.stringify([total, last]);
}

function readFileNames({ db }: Diary): Set<string> {
  const rows = db.select({ fileName: photos.fileName }).from(photos).values();
  return new Set(rows.map(([fileName]) => fileName));
}
