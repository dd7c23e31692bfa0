import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/time';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { space } from '@/shared/theme/tokens';

interface MealDayHeadingProps {
  day: Day;
}

/** "Today" and "Yesterday" get their date beside them. */
export function MealDayHeading({ day }: MealDayHeadingProps): ReactElement {
  const words = useTimeWords();
  const date = words.date(day);
  return (
    <DayHeading
      day={day}
      summary={date === words.day(day) ? undefined : date}
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  // The slot heading below brings its own room.
  heading: { paddingBottom: 0, marginBottom: -space.sm },
});
