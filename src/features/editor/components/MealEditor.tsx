import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withText } from '@/domain/draft/draftFoods';
import { TextField } from '@/shared/atoms/TextField';
import { PageScroll, type PageScrollHandle } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { SaveButtons } from '@/shared/components/page/SaveButtons';
import { useMealForm, type MealToEdit } from '../hooks/useMealForm';
import { FoodSuggestions } from '../suggestions/FoodSuggestions';
import { LogAgainButton } from '../suggestions/LogAgainButton';
import { UsualMeals } from '../suggestions/UsualMeals';
import { ChosenFoods } from './ChosenFoods';
import { DrinkAndPlace } from './DrinkAndPlace';
import { MealPhotos } from './MealPhotos';
import { TimeAndSlot } from './TimeAndSlot';

export function MealEditor(meal: MealToEdit): ReactElement {
  const { t } = useTranslation();
  const { id, saved } = meal;
  const form = useMealForm(meal);
  const page = useRef<PageScrollHandle>(null);
  const textError = form.errors.text;
  const isToDescribe = saved?.status === 'toDescribe';
  const photos = <MealPhotos id={id} saved={saved} form={form} />;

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
          autoFocus={!saved || isToDescribe}
          label={t('editor.text')}
          placeholder={t('editor.text')}
          value={form.draft.text}
          error={textError?.message}
          onChangeText={(text) => form.edit((draft) => withText(draft, text, form.knownFoods))}
        />
        {isToDescribe && photos}
        <ChosenFoods form={form} />
        <FoodSuggestions form={form} />
        {!saved && <UsualMeals form={form} />}
        <TimeAndSlot form={form} isNew={!saved} />
        {!isToDescribe && photos}
        <DrinkAndPlace form={form} saved={saved} />
      </PageScroll>
    </PushedPage>
  );
}
