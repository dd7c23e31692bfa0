import type { HealthDay, HealthMetric } from '../health';
import { momentOnWall, type Zone } from '../moment';
import {
  daysOf,
  HOUR,
  livedDay,
  MINUTE,
  plusDays,
  type Day,
  type Instant,
  type Period,
} from '../time';

export interface TimeSpan {
  start: Instant;
  end: Instant;
}

export type ValuesByDay = ReadonlyMap<Day, number>;

/** What either store gives: its own daily figures, which count each step once, and raw sleep. */
export interface StoreReply extends Record<Exclude<HealthMetric, 'sleepMin'>, ValuesByDay> {
  asleep: readonly TimeSpan[];
}

/** Sleep that goes on after a shorter waking than this is the same night. */
const LONGEST_WAKING = 3 * HOUR;

/** Midnight to midnight, from a day earlier, since the period's first night began then. */
export function spanToRead({ first, last }: Period, zone: Zone): TimeSpan {
  const midnight = (day: Day): Instant => momentOnWall(zone, `${day}T00:00`).at;
  return { start: midnight(plusDays(first, -1)), end: midnight(plusDays(last, 1)) };
}

/** The period's days that have any data. A 0 is no data: Health Connect gives it for nothing. */
export function storeDays(period: Period, zone: Zone, reply: StoreReply): HealthDay[] {
  const sleepMin = sleepByWakingDay(reply.asleep, zone);
  const rounded = (value = 0, decimals = 0): number | null =>
    Number(value.toFixed(decimals)) || null;

  return daysOf(period)
    .map((day) => ({
      day,
      steps: rounded(reply.steps.get(day)),
      exerciseMin: rounded(reply.exerciseMin.get(day)),
      sleepMin: rounded(sleepMin.get(day)),
      weightKg: rounded(reply.weightKg.get(day), 2),
    }))
    .filter(({ day, ...values }) => Object.values(values).some((value) => value !== null));
}

/** Time that a phone and a watch both recorded counts once. */
function sleepByWakingDay(asleep: readonly TimeSpan[], zone: Zone): ValuesByDay {
  const nights: { end: Instant; length: number }[] = [];
  for (const { start, end } of [...asleep].sort((a, b) => a.start - b.start)) {
    const night = nights.at(-1);
    if (!night || start - night.end >= LONGEST_WAKING) {
      nights.push({ end, length: end - start });
    } else if (end > night.end) {
      night.length += end - Math.max(start, night.end);
      night.end = end;
    }
  }

  const minutes = new Map<Day, number>();
  for (const { end, length } of nights) {
    const day = livedDay(end, zone(end));
    minutes.set(day, (minutes.get(day) ?? 0) + length / MINUTE);
  }
  return minutes;
}
