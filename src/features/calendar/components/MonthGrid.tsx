import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HabitDay } from '@/domain/habit/habitDays';
import { monthAround, weeksCovering } from '@/domain/month';
import type { Day } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';
import { Text } from '@/shared/atoms/Text';
import { useLanguage, useRegion } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { DayCell } from './DayCell';

const WEEKDAY_INITIAL = 'EEEEE';

interface MonthGridProps {
  days: HabitDay[];
  openDay: Day;
  lastDay: Day;
  onOpen: (day: Day) => void;
}

export function MonthGrid({ days, openDay, lastDay, onOpen }: MonthGridProps): ReactElement {
  const language = useLanguage();
  const weeks = weeksCovering(monthAround(openDay), useRegion().firstWeekday);
  const daysOfMonth = new Map(days.map((habitDay) => [habitDay.day, habitDay]));

  function place(day: Day): ReactElement {
    const habitDay = daysOfMonth.get(day);
    return (
      <View key={day} style={styles.place}>
        {habitDay && (
          <DayCell
            habitDay={habitDay}
            isOpen={day === openDay}
            isToCome={day > lastDay}
            onPress={() => onOpen(day)}
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <Text key={day} size="small" tone="muted" isTight style={[styles.place, styles.initial]}>
            {dayInPattern(day, WEEKDAY_INITIAL, language)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(place)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  place: { flex: 1 },
  initial: { paddingBottom: space.xs, textAlign: 'center' },
});
