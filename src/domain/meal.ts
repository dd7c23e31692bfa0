import type { FoodChoice, MealFood } from './food';
import type { Moment } from './moment';
import type { Photo } from './photo';
import type { Day, Instant, UtcOffset } from './time';

export const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Slot = (typeof SLOTS)[number];

export const MEAL_STATUSES = ['complete', 'toDescribe'] as const;
export type MealStatus = (typeof MEAL_STATUSES)[number];

export const MEAL_TEXT_LIMIT = 2000;
export const PLACE_NAME_LIMIT = 200;

export interface Meal {
  id: string;
  eatenAt: Instant;
  utcOffset: UtcOffset;
  day: Day;
  slot: Slot;
  text: string;
  isDrink: boolean;
  status: MealStatus;
  placeName: string | null;
  lat: number | null;
  lng: number | null;
  foods: MealFood[];
  /** Names of parsed foods that the user took off, so that they stay off when the meal reopens. */
  removedFoods: string[];
  photos: Photo[];
  createdAt: Instant;
  updatedAt: Instant;
}

/** What a person says about a meal. The diary works out the rest. */
export interface MealInput extends Omit<
  Meal,
  'id' | 'day' | 'status' | 'foods' | 'createdAt' | 'updatedAt'
> {
  foods: FoodChoice[];
}

export function momentOf({ eatenAt, utcOffset }: Pick<Meal, 'eatenAt' | 'utcOffset'>): Moment {
  return { at: eatenAt, utcOffset };
}

export function slotForHour(hour: number): Slot {
  if (hour >= 4 && hour <= 10) return 'breakfast';
  if (hour >= 11 && hour <= 15) return 'lunch';
  if (hour >= 16 && hour <= 21) return 'dinner';
  return 'snack';
}

/** A meal with neither words nor foods is a photo that waits for its description. */
export function statusOf(text: string, foodCount: number): MealStatus {
  return text.trim() === '' && foodCount === 0 ? 'toDescribe' : 'complete';
}
