import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readMealPage } from '@/diary/meals/readMeals';
import { TabPage } from '@/shared/components/page/TabPage';
import { useDiaryPages } from '@/shared/hooks/useDiaryPages';
import { AddMealButton } from '../components/AddMealButton';
import { MealList } from '../components/MealList';
import { MealSearch } from '../components/MealSearch';

export default function MealsScreen(): ReactElement {
  const { t } = useTranslation();
  const { entries, readMore } = useDiaryPages(readMealPage);
  const diary = (
    <>
      <MealList meals={entries} onEndReached={readMore} />
      <AddMealButton />
    </>
  );

  return (
    <TabPage title={t('shell.tabs.meals')}>
      {entries.length === 0 ? diary : <MealSearch>{diary}</MealSearch>}
    </TabPage>
  );
}
