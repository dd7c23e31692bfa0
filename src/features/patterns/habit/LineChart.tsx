import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { HabitDay } from '@/domain/habit/habitDays';
import { dayAcross, habitLine } from '@/domain/habit/habitLine';
import { WEEKDAYS, type Day } from '@/domain/time';
import { howTheDayWent } from '@/i18n/dayWords';
import { Text } from '@/shared/atoms/Text';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { themedStyles } from '@/shared/theme/themed';
import { GUTTER, space } from '@/shared/theme/tokens';
import { DateAxis } from './DateAxis';
import { LinePlot } from './LinePlot';
import { AXIS_ROW_HEIGHT, DIGITS_WIDTH, PLOT_HEIGHT } from './plotFrame';
import { useSpokenLine } from './useSpokenLine';

/** The page's gutter and the card's padding, on both sides. */
const ROOM_AROUND = 2 * (GUTTER + space.lg);

/** How far a finger goes before it counts as a slide along the days or as a scroll of the page. */
const SLIDE_START = 8;
const THINNEST_CURSOR = 4;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  days: HabitDay[];
  touched: HabitDay | undefined;
  onTouch: (day: Day) => void;
}

/** A tap or a sideways slide picks a day. A screen reader steps through them from the last. */
export function LineChart({ days, touched, onTouch }: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useTimeWords();
  const width = useWindowDimensions().width - ROOM_AROUND - DIGITS_WIDTH;
  const line = habitLine(days, width, PLOT_HEIGHT);
  const spoken = useSpokenLine(days, line.gaps);
  const dayWidth = width / days.length;
  const cursorWidth = Math.max(dayWidth, THINNEST_CURSOR);
  const cursorLeft = (day: HabitDay): number =>
    DIGITS_WIDTH + (days.indexOf(day) + 0.5) * dayWidth - cursorWidth / 2;

  function handleFinger({ x }: { x: number }): void {
    onTouch(dayAcross(days, x - DIGITS_WIDTH, width).day);
  }

  function handleStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const next = touched ? days[days.indexOf(touched) + step] : days.at(-1);
    if (next) onTouch(next.day);
  }

  const tap = Gesture.Tap().withTestId('habit tap').runOnJS(true).onStart(handleFinger);
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE_START, SLIDE_START])
    .failOffsetY([-SLIDE_START, SLIDE_START])
    .onUpdate(handleFinger);

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={STEPS}
          aria-label={spoken}
          aria-valuetext={touched && spokenRow(words.date(touched.day), howTheDayWent(t, touched))}
          collapsable={false}
          onAccessibilityAction={handleStep}
        >
          {touched && (
            <View style={[styles.cursor, { left: cursorLeft(touched), width: cursorWidth }]} />
          )}
          <LinePlot line={line} width={width} />
          <DateAxis days={days} touched={touched} width={width} />
        </View>
      </GestureDetector>
      <Text size="small" tone="muted">
        {line.columnDays === 1
          ? t('habit.line.dailyKey')
          : t('habit.line.weeklyKey', { count: line.columnDays / WEEKDAYS.length })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { gap: space.sm },
  cursor: {
    position: 'absolute',
    height: PLOT_HEIGHT + AXIS_ROW_HEIGHT,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.well,
  },
}));
