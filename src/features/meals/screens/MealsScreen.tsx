import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/shared/components/page/TabPage';
import { AddMealButton } from '../components/AddMealButton';
import { MealList } from '../components/MealList';

export default function MealsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabPage title={t('shell.tabs.meals')}>
      <MealList />
      <AddMealButton />
    </TabPage>
  );
}
