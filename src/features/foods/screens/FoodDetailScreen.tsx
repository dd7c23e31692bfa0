import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readLoggedFood } from '@/diary/foods/loggedFoods';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { FoodMeals } from '../components/FoodMeals';
import { FoodMenu } from '../components/FoodMenu';

export default function FoodDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const food = useDiaryQuery(readLoggedFood, id);

  if (food) {
    return (
      <PushedPage title={food.name} action={<FoodMenu food={food} />}>
        <FoodMeals key={food.id} food={food} />
      </PushedPage>
    );
  }
  return (
    <PushedPage title={t('foods.missing.pageTitle')}>
      <BlankSlate
        icon="restaurant-outline"
        title={t('foods.missing.title')}
        hint={t('foods.missing.hint')}
      />
    </PushedPage>
  );
}
