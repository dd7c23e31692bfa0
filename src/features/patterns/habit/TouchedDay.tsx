import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HabitDay } from '@/domain/habit/habitDays';
import { plusDays, type Day } from '@/domain/time';
import { howTheDayWent } from '@/i18n/dayWords';
import { GlyphButton } from '@/shared/atoms/GlyphButton';
import { DayTimeline } from '@/shared/components/entries/DayTimeline';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { space } from '@/shared/theme/tokens';

interface TouchedDayProps {
  days: HabitDay[];
  touched: HabitDay;
  onStep: (day: Day) => void;
}

/** A day on the chart is narrower than a finger, so arrows reach its neighbours. */
export function TouchedDay({ days, touched, onStep }: TouchedDayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.head}>
        <DayHeading day={touched.day} summary={howTheDayWent(t, touched)} style={styles.heading} />
        <GlyphButton
          icon="chevron-back"
          label={t('habit.previousDay')}
          isDisabled={touched === days.at(0)}
          onPress={() => onStep(plusDays(touched.day, -1))}
        />
        <GlyphButton
          icon="chevron-forward"
          label={t('habit.nextDay')}
          isDisabled={touched === days.at(-1)}
          onPress={() => onStep(plusDays(touched.day, 1))}
        />
      </View>
      <DayTimeline day={touched.day} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows stay put when the heading wraps, so a finger can keep tapping.
  head: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: space.md },
  heading: { flex: 1, paddingTop: space.sm },
});
