import { bandOf, type Band } from '../bristol';
import { distinctBy, groupedBy } from '../collections';
import type { MealWithFollower } from '../follower';
import type { Movement } from '../movement';
import type { Day } from '../time';

/** A movement, with the foods of the meals that it followed. */
export interface LeadUp {
  id: string;
  day: Day;
  band: Band;
  /** Each food once, the last eaten first. `delay` is from then to the movement, in milliseconds. */
  foods: { name: string; delay: number }[];
}

/** Three meals before one bad morning are one observation, so a reading counts these, not meals. */
export function leadUpsOf(
  meals: readonly MealWithFollower[],
  movements: readonly Movement[],
  genericFoodIds: ReadonlySet<string>,
): LeadUp[] {
  const newestFirst = [...meals].sort((a, b) => b.eatenAt - a.eatenAt);
  const mealsByFollower = groupedBy(newestFirst, (meal) => meal.follower?.id);

  return movements.flatMap(({ id, at, day, bristol }) => {
    const eaten = mealsByFollower
      .get(id)
      ?.flatMap(({ foods, eatenAt }) =>
        foods
          .filter((food) => !genericFoodIds.has(food.id))
          .map(({ name }) => ({ name, delay: at - eatenAt })),
      );
    if (!eaten) return [];
    return { id, day, band: bandOf(bristol), foods: distinctBy(eaten, ({ name }) => name) };
  });
}

/** Each food's name, with the lead-ups that it was in. */
export function leadUpsByFood(leadUps: readonly LeadUp[]): { name: string; own: LeadUp[] }[] {
  const pairs = leadUps.flatMap((leadUp) => leadUp.foods.map(({ name }) => ({ name, leadUp })));
  return [...groupedBy(pairs, ({ name }) => name)].map(([name, ofFood]) => ({
    name,
    own: ofFood.map(({ leadUp }) => leadUp),
  }));
}
