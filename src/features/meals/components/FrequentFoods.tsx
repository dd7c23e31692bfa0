import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readKnownFoods } from '@/diary/foods/knownFoods';
import { readFrequentFoods } from '@/diary/foods/offeredFoods';
import { RECENT_DAYS } from '@/domain/foods/ranking';
import { Chip } from '@/shared/atoms/Chip';
import { ChipStrip } from '@/shared/atoms/ChipGroups';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useOpenFood } from '@/shared/hooks/useOpenFood';

export function FrequentFoods(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openFood = useOpenFood();
  const frequent = useDiaryQuery(readFrequentFoods);
  const hasFoods = useDiaryQuery(readKnownFoods).length > 0;

  if (!hasFoods) return null;
  return (
    <View>
      <GroupHeading
        title={t('meals.frequent.title')}
        summary={t('meals.frequent.period', { days: RECENT_DAYS })}
      />
      <ChipStrip>
        {frequent.map(({ food, count }) => (
          <Chip
            key={food.id}
            text={food.name}
            count={count}
            label={spokenRow(food.name, t('foods.mealCount', { count }))}
            onPress={() => openFood(food.id)}
          />
        ))}
        <Chip icon="list" text={t('foods.all')} onPress={() => router.navigate('/foods')} />
      </ChipStrip>
    </View>
  );
}
