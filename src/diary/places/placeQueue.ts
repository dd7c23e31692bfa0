import { and, eq } from 'drizzle-orm';
import type { Meal } from '@/domain/meal';
import type { Diary } from '../Diary';
import { oncePerRevision } from '../oncePerRevision';
import { placeLookups } from '../schema';
import { changeSettings, readSettings } from '../settings';

/** `attempts` is 0 for a meal that was just saved, and 1 once the phone was found offline. */
export type QueuedLookup = typeof placeLookups.$inferSelect;

export const readPlaceQueue = oncePerRevision(({ db }): QueuedLookup[] =>
  db.select().from(placeLookups).all(),
);

export function hasLookupsToRetry(diary: Diary): boolean {
  return readPlaceQueue(diary).some(({ attempts }) => attempts > 0);
}

/** For a meal whose coordinates have just changed. Call it inside the write that saves them. */
export function requeuePlaceLookup(
  diary: Diary,
  mealId: string,
  meal: Pick<Meal, 'lat' | 'placeName'>,
): void {
  diary.db.delete(placeLookups).where(eq(placeLookups.mealId, mealId)).run();
  const needsName = meal.lat !== null && meal.placeName === null;
  if (needsName) queueLookup(diary, { mealId, attempts: 0 });
}

/** Queues nothing while the feature is off. */
export function queueLookup(diary: Diary, lookup: QueuedLookup): void {
  if (!readSettings(diary).placeLookup) return;
  diary.write(() => diary.db.insert(placeLookups).values(lookup).onConflictDoNothing().run());
}

/** False when it has left the queue meanwhile. */
export function takeLookup(diary: Diary, { mealId, attempts }: QueuedLookup): boolean {
  const isThisOne = and(eq(placeLookups.mealId, mealId), eq(placeLookups.attempts, attempts));
  const taken = diary.write(() => diary.db.delete(placeLookups).where(isThisOne).returning().all());
  return taken.length > 0;
}

export function switchPlaceLookup(diary: Diary, isOn: boolean): void {
  diary.write(() => {
    changeSettings(diary, { placeLookup: isOn });
    if (!isOn) diary.db.delete(placeLookups).run();
  });
}
