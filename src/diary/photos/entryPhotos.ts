import { eq, inArray, type SQLWrapper } from 'drizzle-orm';
import { groupedBy } from '@/domain/collections';
import type { Photo } from '@/domain/photo';
import type { Diary } from '../Diary';
import { photos } from '../schema';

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

export function setPhotosOf(
  diary: Diary,
  owner: Owner,
  entryId: string,
  entryPhotos: readonly Photo[],
): void {
  diary.db.delete(photos).where(eq(photos[owner], entryId)).run();
  entryPhotos.forEach((photo, position) => {
    diary.db
      .insert(photos)
      .values({ ...photo, [owner]: entryId, position })
      .run();
  });
}
