import { periodEnding, type Day, type Period } from '../time';

export const HABIT_RANGES = ['twoWeeks', 'month', 'sixMonths', 'all'] as const;
export type HabitRange = (typeof HABIT_RANGES)[number];

export const DAYS_IN_RANGE = { twoWeeks: 14, month: 30, sixMonths: 180 } as const;

/** Today, unless a flight back across the date line has left entries on a later date. */
export function latestDay(today: Day, logged: Period | undefined): Day {
  return logged && logged.last > today ? logged.last : today;
}

/** `logged` runs from the diary's first entry to its last. */
export function habitPeriod(range: HabitRange, today: Day, logged: Period): Period {
  const last = latestDay(today, logged);
  return range === 'all' ? { first: logged.first, last } : periodEnding(last, DAYS_IN_RANGE[range]);
}
