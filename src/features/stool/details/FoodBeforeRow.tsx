import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodBefore } from '@/diary/movements/readFoodsBefore';
import { countsLine } from '@/i18n/mapWords';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { StandingBadge } from '@/shared/components/map/StandingBadge';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useOpenFood } from '@/shared/hooks/useOpenFood';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { space } from '@/shared/theme/tokens';

export function FoodBeforeRow({ stat, gap }: FoodBefore): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const { food, standing } = stat;
  const before = t('stool.before.gap', { span: useTimeWords().span(gap) });
  // Alone, "often loose" blames innocent foods, and "fine so far" hides hard stools.
  const takesASide = standing === 'oftenLoose' || standing === 'fineSoFar';
  const counts = takesASide ? countsLine(t, stat) : undefined;

  return (
    <Touchable
      label={spokenRow(food.name, before, t(`verdict.standing.${standing}`), counts)}
      style={styles.row}
      onPress={() => openFood(food.id)}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Text isStrong style={styles.name}>
            {food.name}
          </Text>
          <Text size="caption" tone="muted">
            {before}
          </Text>
        </View>
        <StandingBadge stat={stat} />
      </View>
      {counts !== undefined && (
        <Text size="caption" tone="muted">
          {counts}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
