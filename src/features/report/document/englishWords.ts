import pluralize from 'pluralize';
import type { Day, Period } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';

/** "1 entry", "2 entries" */
export function counted(count: number, noun: string): string {
  return pluralize(noun, count, true);
}

/** "5 Mar 2026". The month is a word, since 05/03 is another day in another country. */
export function fullDate(day: Day): string {
  return dayInPattern(day, 'd MMM y', 'en');
}

export function periodDates({ first, last }: Period): string {
  return first === last ? fullDate(first) : `${fullDate(first)} – ${fullDate(last)}`;
}
