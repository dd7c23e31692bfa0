import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { HabitDay } from '@/domain/habit/habitDays';
import { DAYS_IN_RANGE } from '@/domain/habit/habitRange';
import { dayInPattern } from '@/i18n/timeWords';
import { Text } from '@/shared/atoms/Text';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useLanguage, useToday } from '@/shared/store/ambient';
import { AXIS_ROW_HEIGHT, DIGITS_WIDTH } from './plotFrame';

const LABEL_WIDTH = 120;

interface DateAxisProps {
  days: HabitDay[];
  touched: HabitDay | undefined;
  width: number;
}

/** The first, middle and last dates, which give way to that of a touched day. */
export function DateAxis({ days, touched, width }: DateAxisProps): ReactElement {
  const { t } = useTranslation();
  const words = useTimeWords();
  const language = useLanguage();
  const today = useToday();
  const last = days.length - 1;
  const indexes = touched ? [days.indexOf(touched)] : [...new Set([0, Math.round(last / 2), last])];
  const isLong = days.length > DAYS_IN_RANGE.sixMonths;

  function nameOf({ day }: HabitDay): string {
    if (touched || day === today) return words.day(day);
    return dayInPattern(
      day,
      t(isLong ? 'habit.line.monthPattern' : 'habit.line.dayPattern'),
      language,
    );
  }

  function placeOf(index: number): TextStyle {
    const left = ((index + 0.5) * width) / days.length - LABEL_WIDTH / 2;
    if (left < -DIGITS_WIDTH) return { left: 0 };
    if (left + LABEL_WIDTH > width + DIGITS_WIDTH / 2) return { right: 0 };
    return { left, width: LABEL_WIDTH, textAlign: 'center' };
  }

  return (
    <View style={[styles.axis, { width }]}>
      {indexes.map((index) => (
        <Text
          key={index}
          size="small"
          tone={touched ? 'ink' : 'muted'}
          isStrong={touched !== undefined}
          allowFontScaling={false}
          style={[styles.date, placeOf(index)]}
        >
          {nameOf(days[index])}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_ROW_HEIGHT, marginLeft: DIGITS_WIDTH },
  date: { position: 'absolute', bottom: 0 },
});
