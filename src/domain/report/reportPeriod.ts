import { latestDay } from '../habit/habitRange';
import { daysBetween, periodEnding, type Day, type Period } from '../time';

export const PERIOD_PRESETS = ['twoWeeks', 'month', 'threeMonths', 'all'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type PeriodFault = 'backwards' | 'tooManyYears';

/** A date wheel spins back to the year 1, and every day of a period is worked through. */
export const YEAR_LIMIT = 20;

const PRESET_DAYS = { twoWeeks: 14, month: 30, threeMonths: 90 };

export function wholeDiaryPeriod(logged: Period | undefined, today: Day): Period {
  return { first: logged?.first ?? today, last: latestDay(today, logged) };
}

export function presetPeriod(preset: PeriodPreset, wholeDiary: Period): Period {
  return preset === 'all' ? wholeDiary : periodEnding(wholeDiary.last, PRESET_DAYS[preset]);
}

export function periodFault({ first, last }: Period): PeriodFault | undefined {
  if (first > last) return 'backwards';
  return daysBetween(first, last) > YEAR_LIMIT * 365.25 ? 'tooManyYears' : undefined;
}
