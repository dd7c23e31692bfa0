import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day, Period } from '@/domain/time';
import { RowCard } from '@/shared/atoms/Card';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useServices } from '@/shared/providers/ServicesContext';
import { useRegion } from '@/shared/store/ambient';

const ENDS = ['first', 'last'] as const;

interface PeriodDatesProps {
  period: Period;
  /** The latest day that can be picked. */
  lastDay: Day;
  onChange: (period: Period) => void;
}

export function PeriodDates({ period, lastDay, onChange }: PeriodDatesProps): ReactElement {
  const { t } = useTranslation();
  const { WallTimePicker } = useServices();
  const words = useTimeWords();
  const region = useRegion();
  const [openEnd, setOpenEnd] = useState<keyof Period>();

  return (
    <RowCard>
      {ENDS.map((end) => (
        <View key={end}>
          <MenuRow
            icon="calendar-clear-outline"
            title={t(`report.end.${end}`)}
            detail={words.date(period[end])}
            onPress={() => setOpenEnd(end === openEnd ? undefined : end)}
          />
          {end === openEnd && (
            <WallTimePicker
              label={t(`report.end.${end}`)}
              mode="date"
              // Noon is on every day's clock, whereas a clock change can skip midnight.
              value={`${period[end]}T12:00`}
              lastDay={lastDay}
              region={region}
              onChange={(wall) => onChange({ ...period, [end]: wall.split('T')[0] })}
              onClose={() => setOpenEnd(undefined)}
            />
          )}
        </View>
      ))}
    </RowCard>
  );
}
