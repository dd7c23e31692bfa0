import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withText } from '@/domain/draft/draftFoods';
import type { MealDraft } from '@/domain/draft/mealDraft';
import type { Meal } from '@/domain/meal';
import { TextField } from '@/shared/atoms/TextField';
import { PageScroll, type PageScrollHandle } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { SaveButtons } from '@/shared/components/page/SaveButtons';
import { useMealForm } from '../hooks/useMealForm';
import { FoodSuggestions } from '../suggestions/FoodSuggestions';
import { LogAgainButton } from '../suggestions/LogAgainButton';
import { UsualMeals } from '../suggestions/UsualMeals';
import { ChosenFoods } from './ChosenFoods';
import { DrinkAndPlace } from './DrinkAndPlace';
import { TimeAndSlot } from './TimeAndSlot';

interface MealEditorProps {
  id: string;
  /** The meal as the diary has it, unless it is new. */
  saved: Meal | undefined;
  start: MealDraft;
}

export function MealEditor({ id, saved, start }: MealEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useMealForm(id, start);
  const page = useRef<PageScrollHandle>(null);
  const textError = form.errors.text;

  useEffect(() => {
    if (textError) page.current?.scrollToTop();
  }, [textError]);

  return (
    <PushedPage
      isForm
      title={saved ? t('editor.editTitle') : t('editor.newTitle')}
      action={saved && <LogAgainButton meal={saved} />}
      footer={<SaveButtons onSave={form.save} onDelete={saved && form.remove} />}
    >
      <PageScroll ref={page}>
        <TextField
          multiline
          autoFocus={!saved || saved.status === 'toDescribe'}
          label={t('editor.text')}
          placeholder={t('editor.text')}
          value={form.draft.text}
          error={textError?.message}
          onChangeText={(text) => form.edit((draft) => withText(draft, text, form.knownFoods))}
        />
        <ChosenFoods form={form} />
        <FoodSuggestions form={form} />
        {!saved && <UsualMeals form={form} />}
        <TimeAndSlot form={form} isNew={!saved} />
        <DrinkAndPlace form={form} />
      </PageScroll>
    </PushedPage>
  );
}
