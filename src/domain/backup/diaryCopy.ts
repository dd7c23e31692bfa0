import type { Food, MealFood } from '../food';
import type { HealthDay } from '../health';
import type { Meal } from '../meal';
import type { Movement } from '../movement';
import type { Photo } from '../photo';
import type { Reading } from '../reading';
import type { Settings } from '../settings';
import { livedDay, type Instant, type Period } from '../time';

export interface MealCopy extends Omit<Meal, 'day' | 'foods'> {
  foods: Omit<MealFood, 'name'>[];
}

export type MovementCopy = Omit<Movement, 'day'>;

export interface FoodCopy extends Food {
  aliases: string[];
}

/** What a restore takes from a file. An export says more, for the people who read it. */
export interface DiaryCopy {
  exportedAt: Instant;
  settings: Pick<Settings, 'language' | 'favoriteDrinkFoodId'>;
  foods: FoodCopy[];
  meals: MealCopy[];
  movements: MovementCopy[];
  healthDays: HealthDay[];
  readings: Reading[];
}

export type Entries = Pick<DiaryCopy, 'meals' | 'movements'>;

export interface Tally {
  meals: number;
  movements: number;
  photos: number;
}

export function photosIn({ meals, movements }: Entries): Photo[] {
  return [...meals, ...movements].flatMap((entry) => entry.photos);
}

export function periodOf({ meals, movements }: Entries): Period | undefined {
  const days = [
    ...meals.map((meal) => livedDay(meal.eatenAt, meal.utcOffset)),
    ...movements.map((movement) => livedDay(movement.at, movement.utcOffset)),
  ];
  if (days.length === 0) return undefined;
  return {
    first: days.reduce((first, day) => (day < first ? day : first)),
    last: days.reduce((last, day) => (day > last ? day : last)),
  };
}
