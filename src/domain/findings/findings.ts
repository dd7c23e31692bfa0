import { bandOf, type Band } from '../bristol';
import { groupedBy } from '../collections';
import { isAwaitingFollower, isInFollowWindow, type MealWithFollower } from '../follower';
import type { Food } from '../food';
import type { Moment } from '../moment';
import { isWorthTellingADoctor, type Movement } from '../movement';
import { isDrinkFood } from '../parser/foodName';
import { livedDay, plusDays, type Day, type Instant, type Period } from '../time';
import { timelineOf } from '../timeline';
import { beforeBand, REPEAT_MINIMUM, type BeforeBand } from './beforeBand';
import { leadUpsByFood, leadUpsOf, type LeadUp } from './leadUps';

export const RECENT_ENTRY_COUNT = 30;

/** With fewer movements after meals than this, a reading names no food. */
export const LEAD_UP_MINIMUM = 3;

export interface NamedCount<Name extends string = string> {
  name: Name;
  count: number;
}

/** All that the reading on the phone may say. */
export interface Findings {
  period: Period;
  mealCount: number;
  movementCount: number;
  /** The bands that occurred, the commonest first. */
  bands: NamedCount<Band>[];
  leadUpCount: number;
  /** Whole days with a meal and no movement, and the most of them in a row. */
  daysWithNone: { count: number; longestRun: number };
  /** The most often noted first. */
  symptoms: string[];
  /** One for each bad band that occurred, the commoner first. */
  before: BeforeBand[];
  /** Foods that only normal movements followed, the most often first. */
  calmFoods: NamedCount[];
  /** Movements with blood, or with a colour that a doctor should hear of. */
  forADoctor: Movement[];
  hasDrinks: boolean;
  toDescribeCount: number;
}

interface RecentDiary {
  foods: readonly Food[];
  meals: readonly MealWithFollower[];
  movements: readonly Movement[];
}

/** Reads the latest 30 of the entries, of which there is at least one. */
export function findingsOf(diary: RecentDiary, now: Moment): Findings {
  const entries = timelineOf(diary.meals, diary.movements).slice(-RECENT_ENTRY_COUNT);
  const meals = entries.flatMap((entry) => (entry.kind === 'meal' ? entry.meal : []));
  const movements = entries.flatMap((entry) => (entry.kind === 'movement' ? entry.movement : []));
  const days = [...new Set(entries.map(({ day }) => day))].sort();
  const bands = commonestFirst(movements.map(({ bristol }) => bandOf(bristol)));
  const genericIds = diary.foods.filter((food) => food.isGeneric).map(({ id }) => id);
  const leadUps = leadUpsOf(meals, movements, new Set(genericIds));

  // Today is not over, and the first day's movement may be just outside the 30 entries.
  const today = livedDay(now.at, now.utcOffset);
  const daysWithNone = days.filter(
    (day) => day < today && !diary.movements.some((movement) => movement.day === day),
  );

  return {
    period: { first: days[0], last: days[days.length - 1] },
    mealCount: meals.length,
    movementCount: movements.length,
    bands,
    leadUpCount: leadUps.length,
    daysWithNone: { count: daysWithNone.length, longestRun: longestRunOf(daysWithNone) },
    symptoms: commonestFirst(movements.flatMap(({ symptoms }) => symptoms)).map(({ name }) => name),
    before: bands.flatMap(({ name }) => (name === 'normal' ? [] : beforeBand(name, leadUps))),
    calmFoods: calmFoodsOf(leadUps, doubtfulMealsOf(meals, movements, now.at)),
    forADoctor: movements.filter(isWorthTellingADoctor),
    hasDrinks: meals.some(
      ({ isDrink, foods }) => isDrink || foods.some(({ name }) => isDrinkFood(name)),
    ),
    toDescribeCount: meals.filter(({ status }) => status === 'toDescribe').length,
  };
}

function commonestFirst<Name extends string>(names: readonly Name[]): NamedCount<Name>[] {
  return [...groupedBy(names, (name) => name)]
    .map(([name, same]) => ({ name, count: same.length }))
    .sort((a, b) => b.count - a.count);
}

/**
 * Meals that clear no food: two days passed without a movement, or a loose or hard one came after
 * their follower with nothing eaten in between.
 */
function doubtfulMealsOf(
  meals: readonly MealWithFollower[],
  movements: readonly Movement[],
  now: Instant,
): MealWithFollower[] {
  const bad = movements.filter(({ bristol }) => bandOf(bristol) !== 'normal');
  return meals.filter(({ follower, eatenAt }) => {
    if (!follower) return !isAwaitingFollower(eatenAt, now);
    const nextMealAt = meals.find((meal) => meal.eatenAt >= follower.at)?.eatenAt ?? Infinity;
    return bad.some(({ at }) => isInFollowWindow(eatenAt, at) && at <= nextMealAt);
  });
}

function calmFoodsOf(
  leadUps: readonly LeadUp[],
  doubtful: readonly MealWithFollower[],
): NamedCount[] {
  const inDoubt = doubtful.flatMap(({ foods }) => foods.map(({ name }) => name));
  return leadUpsByFood(leadUps)
    .filter(({ own }) => own.length >= REPEAT_MINIMUM && own.every(({ band }) => band === 'normal'))
    .filter(({ name }) => !inDoubt.includes(name))
    .map(({ name, own }) => ({ name, count: own.length }))
    .sort((a, b) => b.count - a.count);
}

/** `days` are in order. */
function longestRunOf(days: readonly Day[]): number {
  let longest = 0;
  let run = 0;
  days.forEach((day, index) => {
    run = days[index - 1] === plusDays(day, -1) ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}
