import type { Locale } from '@/domain/food';
import type { HealthMetric } from '@/domain/health';
import { i18nFor } from './i18nFor';

const KILOGRAMS_A_POUND = 0.45359237;

export interface HealthUnits {
  language: Locale;
  usesPounds: boolean;
}

/** "7,420", "6 h 50 min" or "64.2 kg" */
export function healthFigure(
  metric: HealthMetric,
  value: number,
  { language, usesPounds }: HealthUnits,
): string {
  const { t } = i18nFor(language);
  if (metric === 'steps') return Math.round(value).toLocaleString(language);
  if (metric === 'weightKg')
    return usesPounds
      ? t('health.pounds', { weight: (value / KILOGRAMS_A_POUND).toFixed(1) })
      : t('health.kilograms', { weight: value.toFixed(1) });

  const hours = Math.floor(Math.round(value) / 60);
  const minutes = Math.round(value) % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  if (minutes === 0) return t('time.hours', { hours });
  return `${t('time.hours', { hours })} ${t('time.minutes', { minutes })}`;
}
