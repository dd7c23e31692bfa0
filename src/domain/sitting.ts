import { groupedBy } from './collections';
import type { MealWithFollower } from './follower';
import type { Slot } from './meal';

/** The meals under one slot heading of a day. */
export interface Sitting {
  slot: Slot;
  meals: MealWithFollower[];
  /** The meal whose follower the heading reports: the latest, preferring one that is not a drink. */
  lead: MealWithFollower;
}

/** `meals` are of one day, newest first. */
export function sittingsOf(meals: readonly MealWithFollower[]): Sitting[] {
  return [...groupedBy(meals, (meal) => meal.slot)].map(([slot, inSlot]) => ({
    slot,
    meals: inSlot,
    lead: inSlot.find((meal) => !meal.isDrink) ?? inSlot[0],
  }));
}
