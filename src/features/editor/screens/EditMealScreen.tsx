import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diary } from '@/diary/Diary';
import { readDraft } from '@/diary/drafts';
import { readMeal } from '@/diary/meals/readMeals';
import { draftOf } from '@/domain/draft/mealDraft';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiary } from '@/shared/providers/DiaryContext';
import { MealEditor } from '../components/MealEditor';
import type { MealToEdit } from '../hooks/useMealForm';

export default function EditMealScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const diary = useDiary();
  // Read once: a form does not change under the person who is filling it in.
  const [meal] = useState(() => mealToEdit(diary, id));

  if (meal) return <MealEditor {...meal} />;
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

function mealToEdit(diary: Diary, id: string): MealToEdit | undefined {
  const saved = readMeal(diary, id);
  const draft = readDraft(diary, id);
  if (draft?.kind === 'meal') return { id, saved, start: draft.form, isResumed: true };
  return saved && { id, saved, start: draftOf(saved) };
}
