import { countInBand, countTypes, type TypeCounts } from '../bristol';
import { followerOf, type Follower } from '../follower';
import type { Food } from '../food';
import type { Instant } from '../time';
import {
  evidenceOf,
  extraLoose,
  verdictOf,
  type Evidence,
  type Tally,
  type Verdict,
} from './verdict';

export const LIST_MINIMUM = 3;
export const CHART_MINIMUM = 5;

/** All that the map needs to know of a meal. */
export interface MapMeal {
  eatenAt: Instant;
  foodIds: string[];
}

export type MapMovement = Pick<Follower, 'at' | 'bristol'>;

export interface FollowedMeal extends MapMeal {
  follower: MapMovement;
}

/** What a food's badge says: its verdict, or why it has none. */
export type Standing = Verdict | 'generic' | 'tooFewMeals';

interface FollowerCounts extends Tally {
  hard: number;
  typeCounts: TypeCounts;
}

export interface FoodStat extends FollowerCounts {
  food: Food;
  meals: FollowedMeal[];
  standing: Standing;
  /** Present exactly when the standing is "often loose". */
  evidence: Evidence | undefined;
  extra: number;
}

export interface FoodMap {
  overall: FollowerCounts;
  /** Every food by its id, also those that nothing has followed yet. */
  stats: Map<string, FoodStat>;
}

/** `movements` come oldest first. */
export function buildFoodMap(
  foods: readonly Food[],
  meals: readonly MapMeal[],
  movements: readonly MapMovement[],
): FoodMap {
  const mealsByFood = new Map<string, FollowedMeal[]>(foods.map((food) => [food.id, []]));
  const followers: MapMovement[] = [];
  for (const { eatenAt, foodIds } of meals) {
    const follower = followerOf({ eatenAt }, movements);
    if (!follower) continue;
    followers.push(follower);
    const meal = { eatenAt, foodIds, follower };
    for (const id of foodIds) mealsByFood.get(id)?.push(meal);
  }

  const overall = countFollowers(followers);
  const stats = foods.map((food) => statOf(food, mealsByFood.get(food.id) ?? [], overall));
  return { overall, stats: new Map(stats.map((stat) => [stat.food.id, stat])) };
}

/** The List: consistent foods, then those that could be chance, the rest, and generic words. */
export function listedFoods(map: FoodMap): FoodStat[] {
  return [...map.stats.values()]
    .filter((stat) => stat.followed >= LIST_MINIMUM)
    .sort(
      (a, b) =>
        groupOf(a) - groupOf(b) || b.extra - a.extra || (a.food.name < b.food.name ? -1 : 1),
    );
}

function groupOf({ standing, evidence }: FoodStat): number {
  if (evidence === 'consistent') return 0;
  if (evidence === 'couldBeChance') return 1;
  return standing === 'generic' ? 3 : 2;
}

function statOf(food: Food, meals: FollowedMeal[], overall: Tally): FoodStat {
  const followers = meals.map((meal) => meal.follower);
  const own = countFollowers(followers);
  const distinct = countFollowers([...new Set(followers)]);
  const standing = standingOf(food, own, overall);
  return {
    ...own,
    food,
    meals,
    standing,
    evidence: standing === 'oftenLoose' ? evidenceOf(distinct, overall) : undefined,
    extra: extraLoose(distinct, overall),
  };
}

function standingOf(food: Food, own: Tally, overall: Tally): Standing {
  if (food.isGeneric) return 'generic';
  return own.followed < LIST_MINIMUM ? 'tooFewMeals' : verdictOf(own, overall);
}

function countFollowers(followers: readonly MapMovement[]): FollowerCounts {
  const typeCounts = countTypes(followers.map((follower) => follower.bristol));
  return {
    typeCounts,
    followed: followers.length,
    loose: countInBand(typeCounts, 'loose'),
    hard: countInBand(typeCounts, 'hard'),
  };
}
