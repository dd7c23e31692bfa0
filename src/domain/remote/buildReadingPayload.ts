import { bandOf, BRISTOL_TYPES, consistencyOf, countTypes } from '../bristol';
import { followerOf } from '../follower';
import type { Food } from '../food';
import { buildFoodMap, listedFoods, type FoodStat } from '../map/foodMap';
import type { Meal } from '../meal';
import { isSymptomKey, type Movement } from '../movement';
import { livedTime, periodEnding, type Day, type Instant, type UtcOffset } from '../time';
import {
  PAYLOAD_LIMITS,
  SENT_SYMPTOMS,
  type ReadingPayload,
  type SentEntry,
  type SentFoodStat,
  type SentMeal,
  type SentMovement,
  type SentSummary,
  type SentSymptom,
} from './readingPayload';

export const SUMMARY_DAYS = 180;
export const ENTRY_DAYS = 14;

export interface DiaryToRead {
  foods: readonly Food[];
  meals: readonly Meal[];
  movements: readonly Movement[];
}

/**
 * All that the six-month reading sends. Entries may come in any order and from any time.
 * Each field is copied by name, so that one added to the diary never leaves the phone by itself.
 */
export function buildReadingPayload(diary: DiaryToRead, today: Day): ReadingPayload {
  const recent = entriesOf(lastDays(diary, today, ENTRY_DAYS));
  const entries = newestThatFit(recent);
  return {
    summary: summaryOf(lastDays(diary, today, SUMMARY_DAYS), today),
    entries,
    entriesLeftOut: recent.length - entries.length,
  };
}

/** There is no upper edge: after a flight over the date line, the newest day can be "tomorrow". */
function lastDays({ foods, meals, movements }: DiaryToRead, today: Day, days: number): DiaryToRead {
  const { first } = periodEnding(today, days);
  return {
    foods,
    meals: meals.filter(({ day }) => day >= first),
    movements: movements.filter(({ day }) => day >= first).sort((a, b) => a.at - b.at),
  };
}

function summaryOf({ foods, meals, movements }: DiaryToRead, today: Day): SentSummary {
  const days = [...new Set([...meals, ...movements].map(({ day }) => day))].sort();
  const counts = countTypes(movements.map(({ bristol }) => bristol));
  const symptoms = movements.flatMap(sentSymptoms);
  const map = buildFoodMap(
    foods,
    meals.map((meal) => ({ eatenAt: meal.eatenAt, foodIds: meal.foods.map(({ id }) => id) })),
    movements,
  );
  return {
    firstDay: days.at(0) ?? today,
    lastDay: days.at(-1) ?? today,
    loggedDays: days.length,
    mealCount: meals.length,
    movementCount: movements.length,
    types: BRISTOL_TYPES.map((bristol) => ({
      bristol,
      consistency: consistencyOf(bristol),
      band: bandOf(bristol),
      count: counts[bristol],
    })),
    allMeals: { followed: map.overall.followed, loose: map.overall.loose },
    foods: listedFoods(map).slice(0, PAYLOAD_LIMITS.foodStats).map(sentFoodStat),
    symptoms: SENT_SYMPTOMS.map((symptom) => ({
      symptom,
      count: symptoms.filter((each) => each === symptom).length,
    })).filter(({ count }) => count > 0),
  };
}

function sentFoodStat(stat: FoodStat): SentFoodStat {
  return {
    name: shortName(stat.food),
    followed: stat.followed,
    loose: stat.loose,
    hard: stat.hard,
    typeCounts: BRISTOL_TYPES.map((type) => stat.typeCounts[type]),
    standing: stat.standing,
    evidence: stat.evidence ?? null,
  };
}

function entriesOf({ meals, movements }: DiaryToRead): SentEntry[] {
  // Movements go first on a tie: one at the very instant of a meal does not follow it.
  return [
    ...movements.map((movement) => ({ at: movement.at, entry: sentMovement(movement) })),
    ...meals.map((meal) => ({ at: meal.eatenAt, entry: sentMeal(meal, movements) })),
  ]
    .sort((a, b) => a.at - b.at)
    .map(({ entry }) => entry);
}

function sentMeal(meal: Meal, movements: readonly Movement[]): SentMeal {
  return {
    kind: 'meal',
    day: meal.day,
    time: sentTime(meal.eatenAt, meal.utcOffset),
    slot: meal.slot,
    isDrink: meal.isDrink,
    foods: meal.foods.slice(0, PAYLOAD_LIMITS.foodsPerMeal).map(shortName),
    followedBy: followerOf(meal, movements)?.bristol ?? null,
  };
}

function sentMovement(movement: Movement): SentMovement {
  return {
    kind: 'movement',
    day: movement.day,
    time: sentTime(movement.at, movement.utcOffset),
    bristol: movement.bristol,
    consistency: consistencyOf(movement.bristol),
    colour: movement.colour,
    symptoms: sentSymptoms(movement),
  };
}

function sentSymptoms({ symptoms }: Movement): SentSymptom[] {
  return [...new Set(symptoms.map((symptom) => (isSymptomKey(symptom) ? symptom : 'other')))];
}

function sentTime(at: Instant, utcOffset: UtcOffset): string {
  const { hour, minute } = livedTime(at, utcOffset);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The cut never leaves half an emoji. */
function shortName({ name }: { name: string }): string {
  return name.slice(0, PAYLOAD_LIMITS.foodNameLength).replace(/(?<=.)[\uD800-\uDBFF]$/, '');
}

function newestThatFit(entries: readonly SentEntry[]): SentEntry[] {
  const kept: SentEntry[] = [];
  let length = 0;
  for (const entry of entries.slice(-PAYLOAD_LIMITS.entries).reverse()) {
    length += JSON.stringify(entry).length;
    if (length > PAYLOAD_LIMITS.entriesLength) break;
    kept.push(entry);
  }
  return kept.reverse();
}
