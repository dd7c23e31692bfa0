import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { HabitDay } from '@/domain/habit/habitDays';
import { monthAround, plusMonths } from '@/domain/month';
import type { Day } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';
import { Card } from '@/shared/atoms/Card';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useServices } from '@/shared/providers/ServicesContext';
import { useLanguage } from '@/shared/store/ambient';
import { space, TOUCH_SIZE } from '@/shared/theme/tokens';
import { MonthGrid } from './MonthGrid';
import { MonthLegend } from './MonthLegend';
import { TurnArrows } from './TurnArrows';
import { YearSheet } from './YearSheet';

/** How far a finger goes before it counts as a swipe or as a scroll of the page. */
const SWIPE_START = 16;
const SHORTEST_SWIPE = 32;

interface MonthCardProps {
  /** Every day of the open day's month. */
  days: HabitDay[];
  openDay: Day;
  /** The months end with this day's. */
  lastDay: Day;
  onOpen: (day: Day) => void;
}

export function MonthCard({ days, openDay, lastDay, onOpen }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const language = useLanguage();
  const [isPicking, setIsPicking] = useState(false);
  const isLastMonth = monthAround(openDay).last >= lastDay;
  const monthName = (day: Day): string => dayInPattern(day, t('calendar.monthPattern'), language);

  function turn(months: 1 | -1): void {
    const sameDate = plusMonths(openDay, months);
    onOpen(sameDate > lastDay ? lastDay : sameDate);
    feedback.announce(monthName(sameDate));
  }

  function handlePick(day: Day): void {
    setIsPicking(false);
    onOpen(day);
  }

  const swipe = Gesture.Pan()
    .withTestId('month swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onEnd(({ translationX }, wasFinished) => {
      if (!wasFinished) return;
      if (translationX > SHORTEST_SWIPE) turn(-1);
      if (translationX < -SHORTEST_SWIPE && !isLastMonth) turn(1);
    });

  return (
    <Card style={styles.card}>
      <TurnArrows
        backLabel={t('calendar.previousMonth')}
        onwardLabel={t('calendar.nextMonth')}
        isAtEnd={isLastMonth}
        onTurn={turn}
      >
        <Touchable
          label={spokenRow(monthName(openDay), t('calendar.year.open'))}
          style={styles.month}
          onPress={() => setIsPicking(true)}
        >
          <Text size="body" isStrong isTight>
            {monthName(openDay)}
          </Text>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Touchable>
      </TurnArrows>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGrid days={days} openDay={openDay} lastDay={lastDay} onOpen={onOpen} />
        </View>
      </GestureDetector>
      <MonthLegend />
      {isPicking && (
        <Portal>
          <YearSheet
            openDay={openDay}
            lastDay={lastDay}
            onPick={handlePick}
            onClose={() => setIsPicking(false)}
          />
        </Portal>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Narrow sides leave the seven days as wide as a thumb.
  card: { paddingTop: space.xs, paddingHorizontal: space.sm, paddingBottom: space.md, gap: 0 },
  month: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
