import { readHealthDays } from '@/diary/health/healthDays';
import type { HealthDay, HealthMetric } from '@/domain/health';
import type { Period } from '@/domain/time';
import { healthFigure } from '@/i18n/healthWords';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useLanguage, useRegion } from '../../store/ambient';
import { useHealthLink } from './useHealthLink';

interface ShownHealth {
  /** A metric is null while access to it is off or refused. */
  days: HealthDay[];
  figureOf: (metric: HealthMetric, value: number) => string;
}

export function useShownHealth(period: Period): ShownHealth {
  const { hidden } = useHealthLink();
  const blanks = Object.fromEntries(hidden.map((metric) => [metric, null]));
  const days = useDiaryQuery(readHealthDays, period);
  const units = { language: useLanguage(), usesPounds: useRegion().usesPounds };
  return {
    days: days.map((day) => ({ ...day, ...blanks })),
    figureOf: (metric, value) => healthFigure(metric, value, units),
  };
}
