import { readLoggedPeriod } from '@/diary/days';
import type { ReadingScope } from '@/domain/reading';
import { SUMMARY_DAYS } from '@/domain/remote/buildReadingPayload';
import { periodEnding } from '@/domain/time';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useServices } from '@/shared/providers/ServicesContext';
import { useSettings, useToday } from '@/shared/store/ambient';

export type Obstacle = 'noEntries' | 'noRecentEntries' | 'noServer' | 'switchedOff';

/** Why this scope cannot be read now, if it cannot. */
export function useObstacle(scope: ReadingScope): Obstacle | undefined {
  const { remote } = useServices();
  const { sixMonthReading } = useSettings();
  const sixMonths = periodEnding(useToday(), SUMMARY_DAYS);
  const logged = useDiaryQuery(readLoggedPeriod);

  if (scope === 'last30') return logged ? undefined : 'noEntries';
  if (!remote) return 'noServer';
  if (!sixMonthReading) return 'switchedOff';
  return logged && logged.last >= sixMonths.first ? undefined : 'noRecentEntries';
}
