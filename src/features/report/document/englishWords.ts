import pluralize from 'pluralize';
import type { Day, Period } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';

/** "1 entry", "2 entries" */
export function counted(count: number, noun: string): string {
  return pluralize(noun, count, true);
}

/** Rounding never turns some into none, or most into all. */
export function percent(part: number, whole: number): string {
  if (whole === 0) return '–';
  const rounded = Math.round((100 * part) / whole);
  if (rounded === 0 && part > 0) return '<1%';
  return rounded === 100 && part < whole ? '>99%' : `${rounded}%`;
}

/** "5 Mar 2026". The month is a word, since 05/03 is another day in another country. */
export function fullDate(day: Day): string {
  return dayInPattern(day, 'd MMM y', 'en');
}

export function periodDates({ first, last }: Period): string {
  return first === last ? fullDate(first) : `${fullDate(first)} – ${fullDate(last)}`;
}
