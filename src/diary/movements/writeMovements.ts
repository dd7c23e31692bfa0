import { eq, sql } from 'drizzle-orm';
import { UNDO_WINDOW, type MovementInput } from '@/domain/movement';
import type { Diary } from '../Diary';
import { setPhotosOf } from '../photos/entryPhotos';
import { movements } from '../schema';

/** Adds the movement, or changes the one with that id, so that saving twice makes one entry. */
export function saveMovement(diary: Diary, id: string, input: MovementInput): void {
  const { photos, ...fields } = input;
  const row = { ...fields, undoUntil: fields.at + UNDO_WINDOW };
  // Undo deletes without asking, so moving an old entry up to now must not bring it back.
  const undoUntil = sql`min(${movements.undoUntil}, ${row.undoUntil})`;

  diary.write(() => {
    diary.db
      .insert(movements)
      .values({ ...row, id, createdAt: diary.clock.now() })
      .onConflictDoUpdate({ target: movements.id, set: { ...row, undoUntil } })
      .run();
    setPhotosOf(diary, 'movementId', id, photos);
  });
}

export function removeMovement(diary: Diary, id: string): void {
  diary.write(() => {
    setPhotosOf(diary, 'movementId', id, []);
    diary.db.delete(movements).where(eq(movements.id, id)).run();
  });
}
