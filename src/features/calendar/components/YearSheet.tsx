import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readHabitDays } from '@/diary/patterns/readHabitDays';
import { groupedBy } from '@/domain/collections';
import { firstOfMonth, plusMonths, yearAround } from '@/domain/month';
import type { Day } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';
import { Text } from '@/shared/atoms/Text';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useLanguage } from '@/shared/store/ambient';
import { MonthThumbnail } from './MonthThumbnail';
import { TurnArrows } from './TurnArrows';

const MONTHS_A_YEAR = 12;

interface YearSheetProps {
  openDay: Day;
  lastDay: Day;
  /** Gets the first day of the month. */
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A year at a glance, and the short way to a month long ago. */
export function YearSheet({ openDay, lastDay, onPick, onClose }: YearSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [year, setYear] = useState(yearAround(openDay));
  const months = groupedBy(useDiaryQuery(readHabitDays, year), ({ day }) => firstOfMonth(day));

  return (
    <Sheet title={t('calendar.year.open')} onClose={onClose}>
      <TurnArrows
        backLabel={t('calendar.year.previous')}
        onwardLabel={t('calendar.year.next')}
        isAtEnd={year.last >= lastDay}
        onTurn={(step) => setYear(yearAround(plusMonths(year.first, step * MONTHS_A_YEAR)))}
      >
        <Text role="heading" size="body" isStrong>
          {dayInPattern(year.first, t('calendar.year.pattern'), language)}
        </Text>
      </TurnArrows>
      <View style={styles.months}>
        {[...months].map(([first, days]) => (
          <MonthThumbnail
            key={first}
            days={days}
            isOpen={first === firstOfMonth(openDay)}
            isToCome={first > lastDay}
            onPress={() => onPick(first)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap' },
});
