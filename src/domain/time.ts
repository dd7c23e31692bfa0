export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970 in UTC. Order and elapsed time use this alone. */
export type Instant = number;

/** Minutes east of UTC: 540 in Seoul, -300 in a New York winter. */
export type UtcOffset = number;

/** A calendar day, as YYYY-MM-DD. Days sort and compare as text. */
export type Day = string;

/** From Sunday to Saturday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** A run of days that includes both ends. */
export interface Period {
  first: Day;
  last: Day;
}

export interface ClockTime {
  hour: number;
  minute: number;
}

const FUTURE_LIMIT = 5 * MINUTE;

export function isTooFarAhead(at: Instant, now: Instant): boolean {
  return at > now + FUTURE_LIMIT;
}

/** The day on the wall where the entry was made, wherever the phone is now. */
export function livedDay(at: Instant, utcOffset: UtcOffset): Day {
  return new Date(at + utcOffset * MINUTE).toISOString().slice(0, 10);
}

/** The time on the wall where the entry was made, wherever the phone is now. */
export function livedTime(at: Instant, utcOffset: UtcOffset): ClockTime {
  const wall = new Date(at + utcOffset * MINUTE);
  return { hour: wall.getUTCHours(), minute: wall.getUTCMinutes() };
}

export function plusDays(day: Day, count: number): Day {
  return livedDay(Date.parse(day) + count * DAY, 0);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

export function daysOf({ first, last }: Period): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => plusDays(first, index));
}

export function periodEnding(last: Day, dayCount: number): Period {
  return { first: plusDays(last, 1 - dayCount), last };
}

export function isDay(text: string): boolean {
  const midnight = Date.parse(text);
  return !Number.isNaN(midnight) && livedDay(midnight, 0) === text;
}
