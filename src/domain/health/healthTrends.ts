import { groupedBy } from '../collections';
import { metricsIn, type HealthDay, type HealthMetric } from '../health';
import { daysBetween, type Day, type Period } from '../time';

/** More bars than this would be too thin to read on a small phone. */
const BAR_LIMIT = 30;

/** These grow through the day, so today's would pull an average down. */
const GROWING_METRICS: readonly HealthMetric[] = ['steps', 'exerciseMin'];

export interface HealthTrend {
  metric: HealthMetric;
  /** Over the days that have data. */
  average: number;
  daysWithData: number;
  /** Oldest first. Null where none of a bar's days has data. */
  bars: (number | null)[];
  /** The lowest and the highest bar. */
  least: number;
  most: number;
}

export interface HealthTrends {
  dayCount: number;
  daysABar: number;
  /** One for each metric that has any data. */
  trends: HealthTrend[];
}

/** `days` are those of the period. */
export function healthTrends(days: readonly HealthDay[], period: Period, today: Day): HealthTrends {
  const dayCount = daysBetween(period.first, period.last) + 1;
  const daysABar = Math.ceil(dayCount / BAR_LIMIT);
  const barCount = Math.ceil(dayCount / daysABar);
  // Counted from the end, so that it is the oldest bar that may be short of days.
  const daysByBar = groupedBy(
    days,
    ({ day }) => barCount - 1 - Math.floor(daysBetween(day, period.last) / daysABar),
  );
  const pastDays = days.filter(({ day }) => day < today);

  const trends = metricsIn(days).map((metric): HealthTrend => {
    const all = valuesOf(metric, days);
    const whole = GROWING_METRICS.includes(metric) ? valuesOf(metric, pastDays) : all;
    const bars = Array.from({ length: barCount }, (_, bar) => {
      const values = valuesOf(metric, daysByBar.get(bar) ?? []);
      return values.length > 0 ? meanOf(values) : null;
    });
    const heights = bars.filter((bar) => bar !== null);
    return {
      metric,
      average: meanOf(whole.length > 0 ? whole : all),
      daysWithData: all.length,
      bars,
      least: Math.min(...heights),
      most: Math.max(...heights),
    };
  });
  return { dayCount, daysABar, trends };
}

function valuesOf(metric: HealthMetric, days: readonly HealthDay[]): number[] {
  return days.flatMap((day) => day[metric] ?? []);
}

function meanOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
