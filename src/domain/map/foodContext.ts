import { bandOf } from '../bristol';
import type { Food } from '../food';
import {
  LIST_MINIMUM,
  listedFoods,
  type FollowedMeal,
  type FoodMap,
  type FoodStat,
} from './foodMap';
import type { Tally } from './verdict';

/** A food that may account for another's figures, because they were eaten together. */
export interface Companion {
  food: Food;
  sharedMeals: number;
  /** The meals without it, unless they are too few to tell the two apart. */
  without: Tally | undefined;
}

/** The first consistent food, higher in the List, that was in half or more of this one's meals. */
export function companionOf(map: FoodMap, stat: FoodStat): Companion | undefined {
  const listed = listedFoods(map);
  const higher = listed.slice(0, Math.max(0, listed.indexOf(stat)));

  for (const { food } of higher.filter((other) => other.evidence === 'consistent')) {
    const apart = stat.meals.filter((meal) => !meal.foodIds.includes(food.id));
    const sharedMeals = stat.followed - apart.length;
    if (sharedMeals < apart.length) continue;

    const without = { followed: apart.length, loose: apart.filter(wasLoose).length };
    return { food, sharedMeals, without: apart.length < LIST_MINIMUM ? undefined : without };
  }
  return undefined;
}

/** The median wait for the follower: for the loose ones only, when the food is "often loose". */
export function usualDelay({ meals, standing }: FoodStat): number | undefined {
  const counted = standing === 'oftenLoose' ? meals.filter(wasLoose) : meals;
  if (counted.length === 0) return undefined;

  const delays = counted.map((meal) => meal.follower.at - meal.eatenAt).sort((a, b) => a - b);
  const middle = (delays.length - 1) / 2;
  return (delays[Math.floor(middle)] + delays[Math.ceil(middle)]) / 2;
}

/**
 * Whether the badge would mislead by itself: "often loose" blames innocent foods, and no verdict
 * speaks of hard stools.
 */
export function needsCounts({ standing, hard, followed }: FoodStat): boolean {
  if (standing === 'noClearPattern') return hard >= followed / 2;
  return standing === 'oftenLoose' || standing === 'fineSoFar';
}

function wasLoose({ follower }: FollowedMeal): boolean {
  return bandOf(follower.bristol) === 'loose';
}
