import { desc, eq, type SQL } from 'drizzle-orm';
import type { Movement } from '@/domain/movement';
import type { Day, Period } from '@/domain/time';
import { inPeriod, onPageBefore } from '../days';
import type { Diary } from '../Diary';
import { readPhotosOf } from '../photos/entryPhotos';
import { movements } from '../schema';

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
