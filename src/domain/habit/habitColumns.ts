import { WEEKDAYS } from '../time';
import type { HabitDay } from './habitDays';
import { DAYS_IN_RANGE } from './habitRange';

const MOST_COLUMNS = 48;

/** A gap under this part of a column would be too thin to see. */
const THINNEST_GAP = 1 / 4;

/** Days that follow each other: a gap, or the stretch between two gaps. */
export interface DayRun {
  isGap: boolean;
  days: HabitDay[];
}

/** One day up to six months. Beyond that a day is thinner than a point, so whole weeks. */
export function daysPerColumn(dayCount: number): number {
  if (dayCount <= DAYS_IN_RANGE.sixMonths) return 1;
  return WEEKDAYS.length * Math.ceil(dayCount / WEEKDAYS.length / MOST_COLUMNS);
}

/** Gaps and stretches in turn. With columns of one day, every unlogged day is in a gap. */
export function splitAtGaps(days: readonly HabitDay[], columnDays: number): DayRun[] {
  const exact = joined(days.map((day) => ({ isGap: !day.isLogged, days: [day] })));
  const isWideEnough = (run: DayRun): boolean => run.days.length >= columnDays * THINNEST_GAP;
  return joined(exact.map((run) => ({ ...run, isGap: run.isGap && isWideEnough(run) })));
}

/** Columns as even as can be, none longer than `columnDays`. */
export function splitInColumns(days: readonly HabitDay[], columnDays: number): HabitDay[][] {
  const count = Math.ceil(days.length / columnDays);
  const edge = (index: number): number => Math.round((index * days.length) / count);
  return Array.from({ length: count }, (_, index) => days.slice(edge(index), edge(index + 1)));
}

function joined(runs: readonly DayRun[]): DayRun[] {
  const result: DayRun[] = [];
  for (const { isGap, days } of runs) {
    const previous = result.at(-1);
    if (previous?.isGap === isGap) previous.days.push(...days);
    else result.push({ isGap, days: [...days] });
  }
  return result;
}
