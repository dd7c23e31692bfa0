import { isBristolType } from '../bristol';
import { FOOD_SOURCES, LOCALES } from '../food';
import { MEAL_STATUSES, SLOTS } from '../meal';
import { STOOL_COLOURS } from '../movement';
import { foodKey } from '../parser/foodName';
import { barePhoto, type Photo } from '../photo';
import { READING_SCOPES } from '../reading';
import { LANGUAGE_CHOICES } from '../settings';
import { DAY, isDay, MINUTE } from '../time';
import type { DiaryCopy, FoodCopy, MealCopy, MovementCopy } from './diaryCopy';
import {
  amount,
  choiceOf,
  flag,
  listOf,
  narrowed,
  orNull,
  recordOf,
  ruleFor,
  text,
} from './valueRules';

/** Ids reach file names, routes and comma-joined lists, where only this shape is harmless. */
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** SQLite knows the day of an instant in the years 0 to 9999. */
const EARLIEST = Date.parse('0000-01-02');
const LATEST = Date.parse('9999-12-30');

const id = narrowed(text, (value) => UUID.test(value));
const day = narrowed(text, isDay);
const instant = narrowed(amount, (value) => value >= EARLIEST && value <= LATEST);
/** From the phone's clock, where ten digits can only be seconds that would be misread as 1970. */
const stamp = narrowed(instant, (value) => value < 1e9 || value >= 1e10);
const utcOffset = narrowed(amount, (minutes) => Math.abs(minutes) * MINUTE <= DAY);
const maybeAmount = orNull(amount);

const photoFields = recordOf({ id, takenAt: orNull(instant), lat: maybeAmount, lng: maybeAmount });

/** A file never chooses the name that its photo is written under. */
function photo(value: unknown): Photo {
  const fields = photoFields(value);
  return { ...barePhoto(fields.id, fields.takenAt), ...fields };
}

const food = recordOf<FoodCopy>({
  id,
  name: narrowed(text, (name) => foodKey(name) !== ''),
  locale: choiceOf(LOCALES),
  isGeneric: flag,
  isHidden: flag,
  aliases: listOf(text),
});

const meal = recordOf<MealCopy>({
  id,
  eatenAt: instant,
  utcOffset,
  slot: choiceOf(SLOTS),
  text,
  isDrink: flag,
  status: choiceOf(MEAL_STATUSES),
  placeName: orNull(text),
  lat: maybeAmount,
  lng: maybeAmount,
  foods: listOf(recordOf({ id, source: choiceOf(FOOD_SOURCES) })),
  removedFoods: listOf(text),
  photos: listOf(photo),
  createdAt: stamp,
  updatedAt: stamp,
});

const movement = recordOf<MovementCopy>({
  id,
  at: instant,
  utcOffset,
  bristol: ruleFor(isBristolType),
  colour: orNull(choiceOf(STOOL_COLOURS)),
  symptoms: listOf(text),
  note: orNull(text),
  photos: listOf(photo),
  createdAt: stamp,
  undoUntil: instant,
});

const healthDay = recordOf({
  day,
  steps: maybeAmount,
  exerciseMin: maybeAmount,
  sleepMin: maybeAmount,
  weightKg: maybeAmount,
});

const reading = recordOf({
  id,
  scope: choiceOf(READING_SCOPES),
  createdAt: instant,
  text,
  entryCount: amount,
  firstDay: day,
  lastDay: day,
});

/** Asks only what the database asks. A form's limits would refuse diaries that the app has stored. */
export const diaryCopyRule = recordOf<DiaryCopy>({
  exportedAt: stamp,
  settings: recordOf({ language: choiceOf(LANGUAGE_CHOICES), favoriteDrinkFoodId: orNull(id) }),
  foods: listOf(food),
  meals: listOf(meal),
  movements: listOf(movement),
  healthDays: listOf(healthDay),
  readings: listOf(reading),
});
