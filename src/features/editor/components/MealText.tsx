import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { withText } from '@/domain/draft/draftFoods';
import { MEAL_TEXT_LIMIT } from '@/domain/meal';
import { TextField } from '@/shared/atoms/TextField';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import type { MealForm } from '../hooks/useMealForm';

interface MealTextProps {
  form: MealForm;
  autoFocus: boolean;
}

export function MealText({ form, autoFocus }: MealTextProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const { text } = form.draft;

  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      label={t('editor.text')}
      placeholder={t('editor.text')}
      value={text}
      error={text.length > MEAL_TEXT_LIMIT ? t('editor.tooLong') : form.errors.text?.message}
      style={isShort && styles.twoLines}
      onChangeText={(typed) => form.edit((draft) => withText(draft, typed, form.knownFoods))}
    />
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 48, maxHeight: 72 },
});
