import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readHabitDays } from '@/diary/patterns/readHabitDays';
import {
  DAYS_IN_RANGE,
  HABIT_RANGES,
  habitPeriod,
  type HabitRange,
} from '@/domain/habit/habitRange';
import type { Period } from '@/domain/time';
import { Segments } from '@/shared/atoms/Segments';
import { HealthRows } from '@/shared/components/health/HealthRows';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useToday } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { usePatternChoices } from '../usePatternChoices';
import { LineView } from './LineView';
import { RingView } from './RingView';

const VIEWS = ['line', 'ring'] as const;

interface HabitInRangeProps {
  /** From the diary's first entry to its last. */
  logged: Period;
}

export function HabitInRange({ logged }: HabitInRangeProps): ReactElement {
  const { t } = useTranslation();
  const words = useTimeWords();
  const [{ habitRange, habitView }, choose] = usePatternChoices();
  const period = habitPeriod(habitRange, useToday(), logged);
  const days = useDiaryQuery(readHabitDays, period);
  const Chart = habitView === 'line' ? LineView : RingView;

  const rangeName = (name: HabitRange): string =>
    name === 'all' ? t('habit.range.all') : t('habit.range.days', { days: DAYS_IN_RANGE[name] });

  const viewSwitch = (
    <Segments
      isSmall
      label={t('habit.view.label')}
      options={VIEWS}
      value={habitView}
      nameOf={(name) => t(`habit.view.${name}`)}
      onChange={(view) => choose({ habitView: view })}
    />
  );

  return (
    <View>
      <View style={styles.ranges}>
        <Segments
          label={t('habit.range.label')}
          options={HABIT_RANGES}
          value={habitRange}
          nameOf={rangeName}
          onChange={(range) => choose({ habitRange: range })}
        />
      </View>
      {logged.last >= period.first ? (
        <Chart days={days} viewSwitch={viewSwitch} />
      ) : (
        <BlankSlate
          icon="analytics-outline"
          title={t('habit.emptyRange.title', { days: days.length })}
          hint={t('habit.emptyRange.hint', { date: words.date(logged.last) })}
          action={{
            label: t('habit.emptyRange.action'),
            onPress: () => choose({ habitRange: 'all' }),
          }}
        />
      )}
      <HealthRows period={period} />
    </View>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingBottom: space.md },
});
