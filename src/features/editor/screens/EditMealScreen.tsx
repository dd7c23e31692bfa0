import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readMeal } from '@/diary/meals/readMeals';
import { draftOf } from '@/domain/draft/mealDraft';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiary } from '@/shared/providers/DiaryContext';
import { MealEditor } from '../components/MealEditor';

export default function EditMealScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const diary = useDiary();
  // Read once: a form does not change under the person who is filling it in.
  const [meal] = useState(() => readMeal(diary, id));

  if (meal) return <MealEditor id={meal.id} saved={meal} start={draftOf(meal)} />;
  return (
    <PushedPage title={t('editor.editTitle')}>
      <BlankSlate
        icon="restaurant-outline"
        title={t('editor.missing.title')}
        hint={t('editor.missing.hint')}
      />
    </PushedPage>
  );
}
