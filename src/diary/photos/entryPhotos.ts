import { eq, inArray, type SQLWrapper } from 'drizzle-orm';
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
  const earlier = db.delete(photos).where(eq(photos[owner], entryId)).returning().all();
  entryPhotos.forEach((photo, position) => {
    db.insert(photos)
      .values({ ...photo, [owner]: entryId, position })
      .run();
  });
  const dropped = earlier.filter(({ id }) => !entryPhotos.some((photo) => photo.id === id));
  for (const { fileName } of dropped) db.insert(droppedPhotos).values({ fileName }).run();
}
