import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodStat } from '@/domain/map/foodMap';
import { countsLine } from '@/i18n/mapWords';
import { CardSlice } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { StandingBadge } from '@/shared/components/map/StandingBadge';
import { TypeDots } from '@/shared/components/map/TypeDots';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useOpenFood } from '@/shared/hooks/useOpenFood';
import { space } from '@/shared/theme/tokens';

interface MapRowProps {
  stat: FoodStat;
  isLast: boolean;
}

export function MapRow({ stat, isLast }: MapRowProps): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const { id, name } = stat.food;
  const counts = countsLine(t, stat);

  return (
    <CardSlice isFirst={false} isLast={isLast}>
      <Touchable
        label={spokenRow(name, t(`verdict.standing.${stat.standing}`), counts)}
        style={styles.row}
        onPress={() => openFood(id)}
      >
        <View style={styles.head}>
          <Text size="body" isStrong numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <StandingBadge stat={stat} />
        </View>
        <TypeDots stat={stat} />
        <Text size="caption" tone="muted">
          {counts}
        </Text>
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
