import { metricsIn, type HealthDay } from '@/domain/health';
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

/** Copies the store's days for the whole diary, and says whether it gave any. */
export async function copyAllHealth(diary: Diary, store: HealthStore): Promise<boolean> {
  const today = todayIn(diary);
  const diaryDays = daysBetween(readLoggedPeriod(diary)?.first ?? today, today) + 1;
  const period = periodEnding(today, Math.min(Math.max(diaryDays, FEWEST_DAYS), MOST_DAYS));
  return keep(diary, await readWhileWanted(diary, store, period));
}

/** The same from a week before the last copy, which is all that a return to the app needs. */
export async function copyNewHealth(diary: Diary, store: HealthStore): Promise<boolean> {
  const lastCopied = readLastHealthDay(diary);
  if (!lastCopied) return copyAllHealth(diary, store);

  const today = todayIn(diary);
  const period = periodEnding(today, Math.max(daysBetween(lastCopied, today), 0) + RECENT_DAYS);
  const days = await readWhileWanted(diary, store, period);
  // A metric that is seen for the first time was only just granted, and has a past to fetch.
  const hasNewMetric = metricsIn(days).some((metric) => !readLastHealthDay(diary, metric));
  return days.length === 0 || hasNewMetric ? copyAllHealth(diary, store) : keep(diary, days);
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

function keep(diary: Diary, days: HealthDay[]): boolean {
  if (days.length === 0) return false;
  const { first } = periodEnding(todayIn(diary), RECENT_DAYS);
  saveHealthDays(diary, days, days[0].day > first ? days[0].day : first);
  return true;
}
