import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readUsualMeals } from '@/diary/meals/readUsualMeals';
import { momentOf, statusOf } from '@/domain/meal';
import { PageScroll, type PageScrollHandle } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { SaveButtons } from '@/shared/components/page/SaveButtons';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useLinkedWords } from '../hooks/useLinkedWords';
import { useMealForm, type MealToEdit } from '../hooks/useMealForm';
import { FoodSuggestions } from '../suggestions/FoodSuggestions';
import { LogAgainButton } from '../suggestions/LogAgainButton';
import { UsualMeals } from '../suggestions/UsualMeals';
import { ChosenFoods } from './ChosenFoods';
import { DrinkAndPlace } from './DrinkAndPlace';
import { MealPhotos } from './MealPhotos';
import { MealText } from './MealText';
import { TimeAndSlot } from './TimeAndSlot';

export function MealEditor(meal: MealToEdit): ReactElement {
  const { t } = useTranslation();
  const { id, saved } = meal;
  const form = useMealForm(meal);
  const isShort = useIsShortScreen();
  const words = useTimeWords();
  const page = useRef<PageScrollHandle>(null);
  useLinkedWords(form);

  // A refused Save must show its reason, wherever the page is scrolled to.
  const { text: textError, moment: timeError } = form.errors;
  useEffect(() => {
    if (textError) page.current?.scrollToTop();
  }, [textError]);
  useEffect(() => {
    if (timeError?.message) Keyboard.dismiss();
  }, [timeError?.message]);

  const { text, foods, slot } = form.settled;
  const usual = useDiaryQuery(readUsualMeals, slot);
  const offersUsual = !saved && usual.length > 0 && statusOf(text, foods.length) === 'toDescribe';
  const isToDescribe = saved?.status === 'toDescribe';
  const photos = <MealPhotos id={id} saved={saved} form={form} />;
  const suggestions = <FoodSuggestions form={form} />;

  function title(): string {
    if (saved) return t('editor.editTitle');
    // The keyboard hides the time field, and a meal begun on an earlier day has only a guess there.
    const when = meal.start.moment ? [words.dayAndTime(momentOf(form.settled))] : [];
    return [t('editor.newTitle'), ...when].join(' · ');
  }

  return (
    <PushedPage
      isForm
      title={title()}
      action={saved && <LogAgainButton meal={saved} />}
      footer={<SaveButtons onSave={form.save} onDelete={saved && form.remove} />}
    >
      <PageScroll ref={page}>
        <MealText form={form} autoFocus={!saved || isToDescribe} />
        {/* On a short screen, a second row of foods would push these under the keyboard. */}
        {isShort && suggestions}
        {isToDescribe && photos}
        {offersUsual ? <UsualMeals form={form} usual={usual} /> : <ChosenFoods form={form} />}
        {!isShort && suggestions}
        <TimeAndSlot form={form} saved={saved} />
        {!isToDescribe && photos}
        <DrinkAndPlace form={form} saved={saved} />
      </PageScroll>
    </PushedPage>
  );
}
