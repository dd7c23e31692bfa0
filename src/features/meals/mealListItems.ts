import { groupedBy } from '@/domain/collections';
import type { MealWithFollower } from '@/domain/follower';
import { sittingsOf, type Sitting } from '@/domain/sitting';
import type { Day } from '@/domain/time';

export type MealListItem =
  { kind: 'day'; key: string; day: Day } | { kind: 'sitting'; key: string; sitting: Sitting };

/** Days and their sittings as the one flat run that a virtualised list takes. */
export function mealListItems(meals: readonly MealWithFollower[]): MealListItem[] {
  return [...groupedBy(meals, (meal) => meal.day)].flatMap(([day, ofDay]) => [
    { kind: 'day', key: day, day },
    ...sittingsOf(ofDay).map((sitting): MealListItem => ({
      kind: 'sitting',
      key: `${day} ${sitting.slot}`,
      sitting,
    })),
  ]);
}
