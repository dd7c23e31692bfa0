import { and, eq, inArray, notInArray, type SQLWrapper } from 'drizzle-orm';
import { groupedBy } from '@/domain/collections';
import type { Photo } from '@/domain/photo';
import type { Diary } from '../Diary';
import { droppedPhotos, photos } from '../schema';

/** The column that ties a photo to its entry. */
type Owner = 'mealId' | 'movementId';

/** Reads the photos of all the entries that `entryIds` selects, and gives a look-up by entry. */
export function readPhotosOf(
  diary: Diary,
  owner: Owner,
  entryIds: SQLWrapper,
): (entryId: string) => Photo[] {
  const { id, fileName, takenAt, lat, lng } = photos;
  const rows = diary.db
    .select({ entryId: photos[owner], photo: { id, fileName, takenAt, lat, lng } })
    .from(photos)
    .where(inArray(photos[owner], entryIds))
    .orderBy(photos.position)
    .all();
  const byEntry = groupedBy(rows, (row) => row.entryId);
  return (entryId) => byEntry.get(entryId)?.map((row) => row.photo) ?? [];
}

/** Call it inside a write, also before an entry is deleted, so that its files go with it. */
export function setPhotosOf(
  { db }: Diary,
  owner: Owner,
  entryId: string,
  entryPhotos: readonly Photo[],
): void {
  const ofEntry = eq(photos[owner], entryId);
  const keptIds = entryPhotos.map((photo) => photo.id);
  const dropped = db
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(and(ofEntry, notInArray(photos.id, keptIds)));
  db.insert(droppedPhotos).select(dropped).run();

  db.delete(photos).where(ofEntry).run();
  entryPhotos.forEach((photo, position) => {
    db.insert(photos)
      .values({ ...photo, [owner]: entryId, position })
      .run();
  });
}
