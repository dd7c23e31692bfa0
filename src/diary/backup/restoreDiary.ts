import { periodOf, photosIn, type Entries, type Tally } from '@/domain/backup/diaryCopy';
import type { Backup } from '@/domain/backup/openBackup';
import type { Instant, Period } from '@/domain/time';
import type { PhotoStore } from '@/services/PhotoStore';
import type { Diary } from '../Diary';
import { photos } from '../schema';
import { readIds } from './readIds';
import { stepper, type Watcher } from '../slowWork';
import { entriesNewTo, takeInCopy } from './takeInCopy';

export interface RestorePreview {
  exportedAt: Instant;
  period: Period | undefined;
  held: Tally;
  newEntries: number;
  knownEntries: number;
  /** Photos that neither the file nor the phone has. */
  missingPhotos: number;
}

export interface Restored {
  added: Tally;
  missingPhotos: number;
}

export function previewRestore(diary: Diary, store: PhotoStore, backup: Backup): RestorePreview {
  const { copy, photoFiles } = backup;
  const added = entriesNewTo(diary, copy);
  const newEntries = added.meals.length + added.movements.length;
  const wanted = wantedPhotoFiles(diary, store, backup, added);
  return {
    exportedAt: copy.exportedAt,
    period: periodOf(copy),
    held: tallyOf(copy, photoFiles.size),
    newEntries,
    knownEntries: copy.meals.length + copy.movements.length - newEntries,
    missingPhotos: wanted.filter((fileName) => !photoFiles.has(fileName)).length,
  };
}

/**
 * All or nothing: the photos are written first and taken away again unless the one transaction
 * commits. If the app is closed in between, the next launch sweeps them.
 */
export async function restoreDiary(
  diary: Diary,
  store: PhotoStore,
  backup: Backup,
  watcher: Watcher,
): Promise<Restored> {
  const wanted = wantedPhotoFiles(diary, store, backup, entriesNewTo(diary, backup.copy));
  const step = stepper(diary, watcher, wanted.length + 1);
  const written: string[] = [];

  try {
    for (const fileName of wanted) {
      const jpeg = await backup.photoFiles.get(fileName)?.();
      await step();
      if (!jpeg) continue;
      // Noted first, since a write that fails may leave half a file.
      written.push(fileName);
      await store.write(fileName, jpeg);
    }
    await step();
    const added = takeInCopy(diary, backup.copy);
    return { added: tallyOf(added, written.length), missingPhotos: wanted.length - written.length };
  } catch (error) {
    for (const fileName of written) store.remove(fileName);
    throw error;
  }
}

/** Those of new entries, and those that an entry on the phone has lost. No file is ever replaced. */
function wantedPhotoFiles(
  diary: Diary,
  store: PhotoStore,
  { copy }: Backup,
  added: Entries,
): string[] {
  const ids = readIds(diary, photos);
  for (const photo of photosIn(added)) ids.add(photo.id);
  const present = new Set(store.list());
  return photosIn(copy)
    .filter(({ id, fileName }) => ids.has(id) && !present.has(fileName))
    .map((photo) => photo.fileName);
}

function tallyOf({ meals, movements }: Entries, photoCount: number): Tally {
  return { meals: meals.length, movements: movements.length, photos: photoCount };
}
