import { countTypes, type BristolType, type TypeCounts } from '../bristol';
import { groupedBy } from '../collections';
import type { Movement } from '../movement';
import { daysOf, type Day, type Period } from '../time';

export interface HabitDay {
  day: Day;
  /** False for a gap: a day with no entry at all. A day with only meals is logged, with no types. */
  isLogged: boolean;
  types: BristolType[];
}

export interface HabitFigures {
  dayCount: number;
  loggedDayCount: number;
  movementCount: number;
  perLoggedDay: number;
  mostInADay: number;
  loggedDaysWithNone: number;
  typeCounts: TypeCounts;
}

/** Every day of the period, in order. */
export function habitDays(
  period: Period,
  mealDays: Iterable<Day>,
  movements: readonly Pick<Movement, 'day' | 'bristol'>[],
): HabitDay[] {
  const daysWithMeals = new Set(mealDays);
  const movementsByDay = groupedBy(movements, (movement) => movement.day);
  return daysOf(period).map((day) => {
    const types = movementsByDay.get(day)?.map((movement) => movement.bristol) ?? [];
    return { day, isLogged: types.length > 0 || daysWithMeals.has(day), types };
  });
}

export function habitFigures(days: readonly HabitDay[]): HabitFigures {
  const logged = days.filter((day) => day.isLogged);
  const types = logged.flatMap((day) => day.types);
  return {
    dayCount: days.length,
    loggedDayCount: logged.length,
    movementCount: types.length,
    perLoggedDay: logged.length === 0 ? 0 : types.length / logged.length,
    mostInADay: logged.reduce((most, day) => Math.max(most, day.types.length), 0),
    loggedDaysWithNone: logged.filter((day) => day.types.length === 0).length,
    typeCounts: countTypes(types),
  };
}
