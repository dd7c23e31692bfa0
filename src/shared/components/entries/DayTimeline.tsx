import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readTimeline } from '@/diary/patterns/readTimeline';
import type { Day } from '@/domain/time';
import { RowCard } from '../../atoms/Card';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { MealRow } from './MealRow';
import { MovementRow } from './MovementRow';

interface DayTimelineProps {
  day: Day;
}

/** A day's meals and movements in the order that they happened. An unlogged day draws nothing. */
export function DayTimeline({ day }: DayTimelineProps): ReactNode {
  const { t } = useTranslation();
  const entries = useDiaryQuery(readTimeline, { first: day, last: day });
  if (entries.length === 0) return null;

  return (
    <RowCard>
      {entries.map((entry) =>
        entry.kind === 'meal' ? (
          <MealRow key={entry.id} meal={entry.meal} detail={t(`entry.slot.${entry.meal.slot}`)} />
        ) : (
          <MovementRow key={entry.id} movement={entry.movement} />
        ),
      )}
    </RowCard>
  );
}
