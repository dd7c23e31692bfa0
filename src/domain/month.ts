import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { daysOf, plusDays, WEEKDAYS, type Day, type Period, type Weekday } from './time';

const WEEK = WEEKDAYS.length;

/** The same date in another month, or the last day of a month that is too short for it. */
export function plusMonths(day: Day, count: number): Day {
  return formatISO(addMonths(parseISO(day), count), { representation: 'date' });
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function monthAround(day: Day): Period {
  const first = firstOfMonth(day);
  return { first, last: plusDays(plusMonths(first, 1), -1) };
}

export function yearAround(day: Day): Period {
  const year = day.slice(0, 4);
  return { first: `${year}-01-01`, last: `${year}-12-31` };
}

/** Whole weeks, so the first and the last may reach outside the period. */
export function weeksCovering({ first, last }: Period, firstWeekday: Weekday): Day[][] {
  const daysIntoWeek = (new Date(first).getUTCDay() - firstWeekday + WEEK) % WEEK;
  const weeks: Day[][] = [];
  for (let start = plusDays(first, -daysIntoWeek); start <= last; start = plusDays(start, WEEK)) {
    weeks.push(daysOf({ first: start, last: plusDays(start, WEEK - 1) }));
  }
  return weeks;
}
