import type { Meal } from './meal';
import type { Movement } from './movement';
import type { Day, Instant } from './time';

export type TimelineEntry<M extends Meal = Meal> = { id: string; at: Instant; day: Day } & (
  { kind: 'meal'; meal: M } | { kind: 'movement'; movement: Movement }
);

/** Oldest first. At the same instant the movement comes first, since it did not follow that meal. */
export function timelineOf<M extends Meal>(
  meals: readonly M[],
  movements: readonly Movement[],
): TimelineEntry<M>[] {
  const movementEntries = movements.map((movement): TimelineEntry<M> => ({
    kind: 'movement',
    id: movement.id,
    at: movement.at,
    day: movement.day,
    movement,
  }));
  const mealEntries = meals.map((meal): TimelineEntry<M> => ({
    kind: 'meal',
    id: meal.id,
    at: meal.eatenAt,
    day: meal.day,
    meal,
  }));
  return [...movementEntries, ...mealEntries].sort((a, b) => a.at - b.at);
}
