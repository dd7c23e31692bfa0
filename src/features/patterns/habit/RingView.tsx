import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TYPES, type BristolType } from '@/domain/bristol';
import { habitFigures, type HabitDay } from '@/domain/habit/habitDays';
import { percentWords } from '@/i18n/percentWords';
import { consistencyName, spokenType } from '@/i18n/stoolWords';
import { Card } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { TypeDisc } from '@/shared/components/bristol/TypeMarks';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useLanguage } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { TypeRing } from './TypeRing';

interface RingViewProps {
  days: HabitDay[];
  viewSwitch: ReactElement;
}

export function RingView({ days, viewSwitch }: RingViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const figures = habitFigures(days);
  const { dayCount, loggedDayCount, movementCount, typeCounts } = figures;

  function row(type: BristolType): ReactElement {
    const count = typeCounts[type];
    const share = percentWords(count, movementCount);
    const spoken = spokenRow(
      spokenType(t, type),
      `${count} ${t('habit.movements', { count })}`,
      share,
    );
    return (
      <View key={type} accessible aria-label={spoken} style={styles.row}>
        <TypeDisc type={type} />
        <Text style={styles.name}>{consistencyName(t, type)}</Text>
        <Text isStrong isFigure isTight>
          {count.toLocaleString(language)}
        </Text>
        <Text size="caption" tone="muted" isFigure isTight style={styles.share}>
          {share}
        </Text>
      </View>
    );
  }

  return (
    <Card>
      <LeadFigure
        caption={t('habit.daysLogged', { logged: loggedDayCount, count: dayCount })}
        figure={movementCount.toLocaleString(language)}
        unit={t('habit.movements', { count: movementCount })}
      >
        {viewSwitch}
      </LeadFigure>
      <TypeRing figures={figures} />
      {movementCount > 0 && <View style={styles.rows}>{BRISTOL_TYPES.map(row)}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  share: { minWidth: 44, textAlign: 'right' },
});
