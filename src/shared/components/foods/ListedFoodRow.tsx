import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListedFood } from '@/diary/foods/loggedFoods';
import { needsCounts } from '@/domain/map/foodContext';
import type { FoodMap } from '@/domain/map/foodMap';
import { countsLine } from '@/i18n/mapWords';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { useOpenFood } from '../../hooks/useOpenFood';
import { useTimeWords } from '../../hooks/useTimeWords';
import { space } from '../../theme/tokens';
import { StandingBadge } from '../map/StandingBadge';
import { spokenRow } from '../rows/spokenRow';

interface ListedFoodRowProps {
  listed: ListedFood;
  map: FoodMap;
}

/** A food with its count, last date and badge. A tap opens Food Detail. */
export function ListedFoodRow({ listed: { food, count }, map }: ListedFoodRowProps): ReactElement {
  const { t } = useTranslation();
  const words = useTimeWords();
  const openFood = useOpenFood();
  const stat = map.stats.get(food.id);

  const facts = [
    count === 0 || count === food.mealCount
      ? t('foods.mealCount', { count: food.mealCount })
      : t('foods.recentMealCount', { count, total: food.mealCount }),
    words.day(food.lastDay),
    ...(food.isHidden ? [t('foods.hidden')] : []),
  ];
  const counts = stat && needsCounts(stat) ? countsLine(t, stat) : undefined;
  const standing = stat && t(`verdict.standing.${stat.standing}`);

  return (
    <Touchable
      label={spokenRow(food.name, ...facts, standing, counts)}
      style={styles.row}
      onPress={() => openFood(food.id)}
    >
      <View style={styles.top}>
        <Text isStrong numberOfLines={2} style={styles.name}>
          {food.name}
        </Text>
        {stat && <StandingBadge stat={stat} />}
      </View>
      <Text size="caption" tone="muted">
        {facts.join(' · ')}
      </Text>
      {counts !== undefined && <Text size="caption">{counts}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
});
