import type { MealWithFollower } from '@/domain/follower';
import type { Period } from '@/domain/time';
import { timelineOf, type TimelineEntry } from '@/domain/timeline';
import type { Diary } from '../Diary';
import { readMealsIn } from '../meals/readMeals';
import { readMovementsIn } from '../movements/readMovements';

/** Meals and movements together, oldest first. */
export function readTimeline(diary: Diary, period: Period): TimelineEntry<MealWithFollower>[] {
  return timelineOf(readMealsIn(diary, period), readMovementsIn(diary, period));
}
