import type { Day } from './time';

export const HEALTH_METRICS = ['steps', 'exerciseMin', 'sleepMin', 'weightKg'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** A metric that the health store has nothing for is null, never 0. */
export interface HealthDay extends Record<HealthMetric, number | null> {
  day: Day;
}

/** The metrics that any of these days has. */
export function metricsIn(days: readonly HealthDay[]): HealthMetric[] {
  return HEALTH_METRICS.filter((metric) => days.some((day) => day[metric] !== null));
}
