import { useTranslation } from 'react-i18next';
import { readKnownFoods, type FoodWithAliases } from '@/diary/foods/knownFoods';
import { removeMeal } from '@/diary/meals/writeMeals';
import { settleDraft, type MealDraft } from '@/domain/draft/mealDraft';
import type { Meal, MealInput } from '@/domain/meal';
import { momentIn } from '@/domain/moment';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useDraftForm, type DraftForm } from '@/shared/hooks/useDraftForm';
import { useServices } from '@/shared/providers/ServicesContext';
import { useNow } from '@/shared/store/ambient';
import { mealRules } from '../mealRules';
import { saveDraft } from '../saveDraft';
import { useLeaveGuard } from './useLeaveGuard';

export interface MealForm extends DraftForm<MealDraft> {
  /** The draft with its time, slot and drink flag worked out. */
  settled: MealInput;
  knownFoods: FoodWithAliases[];
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

export interface MealToEdit {
  id: string;
  /** The meal as the diary had it when the editor opened, unless it is new. */
  saved: Meal | undefined;
  start: MealDraft;
  /** The start is a form that the phone closed, so it already holds unsaved changes. */
  isResumed?: boolean;
}

export function useMealForm({ id, saved, start, isResumed = false }: MealToEdit): MealForm {
  const { t } = useTranslation();
  const { clock, feedback } = useServices();
  const form = useDraftForm(mealRules(t, clock), start);
  const knownFoods = useDiaryQuery(readKnownFoods);
  const write = useDiaryWrite();
  const leave = useLeaveGuard(form.hasChanges || isResumed);
  const settled = settleDraft(form.draft, momentIn(clock.zone, useNow()));

  const save = form.handleSubmit((draft) => {
    if (write((diary) => saveDraft(diary, id, draft, saved))) leave();
  });

  async function remove(): Promise<void> {
    const isSure = await feedback.confirm(t('editor.deleteQuestion', { returnObjects: true }));
    if (isSure && write((diary) => removeMeal(diary, id))) leave();
  }

  return { ...form, settled, knownFoods, save, remove };
}
