import { array, boolean, lazy, number, object, string, type InferType } from 'yup';
import { BANDS, BRISTOL_TYPES, consistencyOf } from '../bristol';
import type { Standing } from '../map/foodMap';
import type { Evidence } from '../map/verdict';
import { SLOTS } from '../meal';
import { STOOL_COLOURS, SYMPTOM_KEYS } from '../movement';

export const PAYLOAD_LIMITS = {
  foodStats: 10,
  entries: 400,
  foodsPerMeal: 40,
  foodNameLength: 80,
  /** All entries together, in characters of JSON. It bounds the prompt as well as the request. */
  entriesLength: 48_000,
} as const;

/** A typed symptom can name a place or a person, so it travels as "other". */
export const SENT_SYMPTOMS = [...SYMPTOM_KEYS, 'other'] as const;
export type SentSymptom = (typeof SENT_SYMPTOMS)[number];

const STANDINGS: Standing[] = ['oftenLoose', 'fineSoFar', 'noClearPattern', 'generic'];
const EVIDENCE: Evidence[] = ['consistent', 'couldBeChance'];

const count = number().required().integer().min(0);
const day = string()
  .required()
  .matches(/^\d{4}-\d\d-\d\d$/);
const time = string()
  .required()
  .matches(/^\d\d:\d\d$/);
const bristol = number().required().oneOf(BRISTOL_TYPES);
const consistency = string().required().oneOf(BRISTOL_TYPES.map(consistencyOf));
const symptom = string().required().oneOf(SENT_SYMPTOMS);
export const sentFoodName = string().required().max(PAYLOAD_LIMITS.foodNameLength);

const typeCount = object({ bristol, consistency, band: string().required().oneOf(BANDS), count });

const foodStat = object({
  name: sentFoodName,
  followed: count,
  loose: count,
  hard: count,
  /** Followers of type 1 to type 7. */
  typeCounts: array(count).required().length(BRISTOL_TYPES.length),
  standing: string().required().oneOf(STANDINGS),
  evidence: string().oneOf(EVIDENCE).defined().nullable(),
});

const summary = object({
  firstDay: day,
  lastDay: day,
  loggedDays: count,
  mealCount: count,
  movementCount: count,
  types: array(typeCount.exact().required()).required().length(BRISTOL_TYPES.length),
  allMeals: object({ followed: count, loose: count }).exact().required(),
  foods: array(foodStat.exact().required()).required().max(PAYLOAD_LIMITS.foodStats),
  symptoms: array(object({ symptom, count }).exact().required())
    .required()
    .max(SENT_SYMPTOMS.length),
});

const sentMeal = object({
  kind: string<'meal'>().required().oneOf(['meal']),
  day,
  time,
  slot: string().required().oneOf(SLOTS),
  isDrink: boolean().required(),
  foods: array(sentFoodName).required().max(PAYLOAD_LIMITS.foodsPerMeal),
  followedBy: bristol.nullable(),
});

const sentMovement = object({
  kind: string<'movement'>().required().oneOf(['movement']),
  day,
  time,
  bristol,
  consistency,
  colour: string().oneOf(STOOL_COLOURS).defined().nullable(),
  symptoms: array(symptom).required().max(SENT_SYMPTOMS.length),
});

const sentEntry = lazy((entry) =>
  entry?.kind === 'meal' ? sentMeal.exact().required() : sentMovement.exact().required(),
);

/** Every field that the six-month reading may send. The server refuses any other. */
export const readingPayload = object({
  summary: summary.exact().required(),
  /** The last 14 days, oldest first. */
  entries: array(sentEntry).required().max(PAYLOAD_LIMITS.entries),
  /** How many of the oldest entries of those days did not fit. */
  entriesLeftOut: count,
})
  .exact()
  .required();

export type ReadingPayload = InferType<typeof readingPayload>;
export type SentSummary = InferType<typeof summary>;
export type SentFoodStat = InferType<typeof foodStat>;
export type SentMeal = InferType<typeof sentMeal>;
export type SentMovement = InferType<typeof sentMovement>;
export type SentEntry = SentMeal | SentMovement;
