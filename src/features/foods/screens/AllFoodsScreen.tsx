import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readListedFoods } from '@/diary/foods/loggedFoods';
import { Segments } from '@/shared/atoms/Segments';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useLanguage } from '@/shared/store/ambient';
import { GUTTER, space } from '@/shared/theme/tokens';
import { FoodGroups } from '../components/FoodGroups';
import { FOOD_ORDERS, groupedFoods, type FoodOrder } from '../groupedFoods';

export default function AllFoodsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const foods = useDiaryQuery(readListedFoods);
  const [order, setOrder] = useState<FoodOrder>('frequency');

  if (foods.length === 0) {
    return (
      <PushedPage title={t('foods.all')}>
        <PageScroll>
          <BlankSlate
            icon="restaurant-outline"
            title={t('foods.empty.title')}
            hint={t('foods.empty.hint')}
            action={{ label: t('common.addMeal'), onPress: () => router.navigate('/meal/new') }}
          />
        </PageScroll>
      </PushedPage>
    );
  }
  return (
    <PushedPage title={t('foods.all')}>
      <View style={styles.order}>
        <Segments
          label={t('foods.order.label')}
          options={FOOD_ORDERS}
          value={order}
          nameOf={(option) => t(`foods.order.${option}`)}
          onChange={setOrder}
        />
      </View>
      <FoodGroups key={order} rows={groupedFoods(foods, order, language)} />
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  order: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
});
