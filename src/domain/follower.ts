import type { Meal } from './meal';
import type { Movement } from './movement';
import { HOUR, type Instant } from './time';

export const FOLLOW_WINDOW = 48 * HOUR;

/** The first movement after a meal. */
export type Follower = Pick<Movement, 'id' | 'at' | 'bristol'>;

export interface MealWithFollower extends Meal {
  follower: Follower | undefined;
}

/** Strictly after the meal, up to and including 48 hours. */
export function isInFollowWindow(eatenAt: Instant, at: Instant): boolean {
  return at > eatenAt && at - eatenAt <= FOLLOW_WINDOW;
}

/** Whether a movement logged now could still become the meal's follower. */
export function isAwaitingFollower(eatenAt: Instant, now: Instant): boolean {
  return now - eatenAt <= FOLLOW_WINDOW;
}

/** `movements` come oldest first. */
export function followerOf<M extends { at: Instant }>(
  meal: { eatenAt: Instant },
  movements: readonly M[],
): M | undefined {
  const next = firstAfter(meal.eatenAt, movements);
  return next && isInFollowWindow(meal.eatenAt, next.at) ? next : undefined;
}

/** A binary search, since the map asks this for every meal of the diary. */
function firstAfter<M extends { at: Instant }>(
  instant: Instant,
  movements: readonly M[],
): M | undefined {
  let low = 0;
  let high = movements.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (movements[middle].at > instant) high = middle;
    else low = middle + 1;
  }
  return movements[low];
}
