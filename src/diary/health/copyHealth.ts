import { HEALTH_METRICS, metricsIn, type HealthDay, type HealthMetric } from '@/domain/health';
import { daysBetween, periodEnding, type Period } from '@/domain/time';
import type { HealthStore } from '@/services/HealthStore';
import { readLoggedPeriod } from '../days';
import type { Diary } from '../Diary';
import { readSettings } from '../settings';
import { todayIn } from '../today';
import { readLastHealthDay, saveHealthDays } from './healthDays';

/** A watch can hand its data over days late, so these are read again each time. */
const RECENT_DAYS = 7;

/** The Habit chart's longest fixed range. */
const FEWEST_DAYS = 180;

/** Health Connect refuses more than 5,000 days at once. */
const MOST_DAYS = 10 * 365;

/** The whole diary, within those two limits. */
export function periodToCopy(diary: Diary): Period {
  const today = todayIn(diary);
  const diaryDays = daysBetween(readLoggedPeriod(diary)?.first ?? today, today) + 1;
  return periodEnding(today, Math.min(Math.max(diaryDays, FEWEST_DAYS), MOST_DAYS));
}

/** Copies the store's days for the whole diary, and gives the metrics that the store shares. */
export async function copyAllHealth(diary: Diary, store: HealthStore): Promise<HealthMetric[]> {
  const days = await readWhileWanted(diary, store, periodToCopy(diary));
  keep(diary, days);
  return metricsIn(days);
}

/** The same from a week before the last copy, which is all that a return to the app needs. */
export async function copyNewHealth(diary: Diary, store: HealthStore): Promise<HealthMetric[]> {
  const lastCopied = readLastHealthDay(diary);
  if (!lastCopied) return copyAllHealth(diary, store);

  const today = todayIn(diary);
  const period = periodEnding(today, Math.max(daysBetween(lastCopied, today), 0) + RECENT_DAYS);
  const days = await readWhileWanted(diary, store, period);
  const recent = metricsIn(days);
  // A metric that is new, or back after a break, may just have been granted, with a past to fetch.
  const hasNewMetric = recent.some(
    (metric) => (readLastHealthDay(diary, metric) ?? '') < period.first,
  );
  if (days.length === 0 || hasNewMetric) return copyAllHealth(diary, store);

  keep(diary, days);
  const isShared = await Promise.all(
    HEALTH_METRICS.map((metric) => recent.includes(metric) || stillShares(diary, store, metric)),
  );
  return HEALTH_METRICS.filter((_, index) => isShared[index]);
}

/** Tells a metric that was taken away from one that was only not measured lately. */
async function stillShares(
  diary: Diary,
  store: HealthStore,
  metric: HealthMetric,
): Promise<boolean> {
  const lastCopied = readLastHealthDay(diary, metric);
  if (!lastCopied) return false;
  const itsLastWeek = periodEnding(lastCopied, RECENT_DAYS);
  // Health Connect rejects a read of days that are older than the app may see.
  return readWhileWanted(diary, store, itsLastWeek).then(
    (days) => metricsIn(days).includes(metric),
    () => true,
  );
}

/** Gives nothing if the switch is off, also when it went off or the diary was erased meanwhile. */
async function readWhileWanted(
  diary: Diary,
  store: HealthStore,
  period: Period,
): Promise<HealthDay[]> {
  const erased = diary.untilErased();
  const isWanted = (): boolean => !erased.aborted && readSettings(diary).healthAccess;
  const days = isWanted() ? await store.readDays(period, diary.clock.zone) : [];
  return isWanted() ? days : [];
}

function keep(diary: Diary, days: HealthDay[]): void {
  if (days.length === 0) return;
  const { first } = periodEnding(todayIn(diary), RECENT_DAYS);
  saveHealthDays(diary, days, days[0].day > first ? days[0].day : first);
}
