import { distinctBy, groupedBy } from '../collections';
import type { MealWithFollower } from '../follower';
import type { Food } from '../food';
import { habitDays, habitFigures, type HabitDay, type HabitFigures } from '../habit/habitDays';
import { companionOf, type Companion } from '../map/foodContext';
import { buildFoodMap, listedFoods, type FoodMap, type FoodStat } from '../map/foodMap';
import type { Tally } from '../map/verdict';
import type { Movement } from '../movement';
import type { Day, Period } from '../time';
import { timelineOf, type TimelineEntry } from '../timeline';
import { signFindings, symptomFindings, type Finding, type Sign } from './findings';

const FOOD_COUNT = 5;

export type ReportEntry = TimelineEntry<MealWithFollower>;

export interface ReportDay {
  day: Day;
  /** Oldest first. */
  entries: ReportEntry[];
}

export interface ReportFood extends FoodStat {
  companion: Companion | undefined;
}

/** All that the doctor's PDF says about a period. */
export interface Report {
  period: Period;
  habit: HabitDay[];
  figures: HabitFigures;
  symptoms: Finding[];
  signs: Finding<Sign>[];
  foods: ReportFood[];
  allMeals: Tally;
  /** The days that have an entry, oldest first. */
  days: ReportDay[];
}

interface PeriodEntries {
  foods: readonly Food[];
  meals: readonly MealWithFollower[];
  movements: readonly Movement[];
}

export function buildReport(period: Period, { foods, meals, movements }: PeriodEntries): Report {
  const mealDays = meals.map((meal) => meal.day);
  const habit = habitDays(period, mealDays, movements);
  const map = mapOf(foods, meals);
  const entriesByDay = groupedBy(timelineOf(meals, movements), (entry) => entry.day);

  return {
    period,
    habit,
    figures: habitFigures(habit),
    symptoms: symptomFindings(movements),
    signs: signFindings(movements),
    foods: listedFoods(map)
      .filter((stat) => !stat.food.isGeneric)
      .slice(0, FOOD_COUNT)
      .map((stat) => ({ ...stat, companion: companionOf(map, stat) })),
    allMeals: map.overall,
    // After a flight across the date line, a later entry can fall on an earlier day.
    days: [...entriesByDay]
      .map(([day, entries]) => ({ day, entries }))
      .sort((a, b) => (a.day < b.day ? -1 : 1)),
  };
}

/** Goes by the meals' own followers, since that of the last dinner may lie after the period. */
function mapOf(foods: readonly Food[], meals: readonly MealWithFollower[]): FoodMap {
  const followers = meals.flatMap((meal) => meal.follower ?? []);
  return buildFoodMap(
    foods,
    meals.map((meal) => ({ eatenAt: meal.eatenAt, foodIds: meal.foods.map(({ id }) => id) })),
    distinctBy(followers, (follower) => follower.id).sort((a, b) => a.at - b.at),
  );
}
