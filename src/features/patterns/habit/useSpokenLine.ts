import { useTranslation } from 'react-i18next';
import { countBands } from '@/domain/habit/countBands';
import type { HabitDay } from '@/domain/habit/habitDays';
import { daysBetween, type Period } from '@/domain/time';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';

const GAPS_TO_SAY = 3;

/** The line chart in one sentence: its dates, its movements by band, and its latest gaps. */
export function useSpokenLine(days: HabitDay[], gaps: Period[]): string {
  const { t } = useTranslation();
  const { date } = useTimeWords();

  const summary = t('habit.line.spoken', {
    first: date(days[0].day),
    last: date(days[days.length - 1].day),
    ...countBands(days.flatMap((day) => day.types)),
  });
  const gapWords = ({ first, last }: Period): string =>
    t('habit.line.spokenGap', {
      count: daysBetween(first, last) + 1,
      first: date(first),
      last: date(last),
    });

  return spokenRow(summary, ...gaps.slice(-GAPS_TO_SAY).map(gapWords));
}
