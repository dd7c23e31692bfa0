import { between, desc, eq, ne, type SQL } from 'drizzle-orm';
import { UNDO_WINDOW, type Movement } from '@/domain/movement';
import type { Day, Instant, Period } from '@/domain/time';
import { inPeriod, onPageBefore } from '../days';
import type { Diary } from '../Diary';
import { readPhotosOf } from '../photos/entryPhotos';
import { movements } from '../schema';

const ENTRIES_TO_RECALL = 200;

/** Whole movements, the latest day first and the newest first within it. */
export function readMovementsWhere(diary: Diary, where: SQL | undefined): Movement[] {
  const ids = diary.db.select({ id: movements.id }).from(movements).where(where);
  const photosOf = readPhotosOf(diary, 'movementId', ids);
  return diary.db
    .select()
    .from(movements)
    .where(where)
    .orderBy(desc(movements.day), desc(movements.at))
    .all()
    .map((movement) => ({ ...movement, photos: photosOf(movement.id) }));
}

export function readMovement(diary: Diary, id: string): Movement | undefined {
  return readMovementsWhere(diary, eq(movements.id, id)).at(0);
}

export function readMovementsIn(diary: Diary, period: Period): Movement[] {
  return readMovementsWhere(diary, inPeriod(movements, period));
}

export function readMovementPage(diary: Diary, before: Day | undefined): Movement[] {
  return readMovementsWhere(diary, onPageBefore(diary, movements, before));
}

/** The newest movement that can still be undone. */
export function readUndoable(diary: Diary, now: Instant): Movement | undefined {
  const aroundNow = between(movements.at, now - UNDO_WINDOW, now + UNDO_WINDOW);
  return readMovementsWhere(diary, aroundNow).find((movement) => now < movement.undoUntil);
}

/** The symptoms of the latest entries that have any, the last used first. */
export function readRecentSymptoms(diary: Diary): string[] {
  const entries = diary.db
    .select({ symptoms: movements.symptoms })
    .from(movements)
    .where(ne(movements.symptoms, []))
    .orderBy(desc(movements.at))
    .limit(ENTRIES_TO_RECALL)
    .all();
  return [...new Set(entries.flatMap((entry) => entry.symptoms))];
}
