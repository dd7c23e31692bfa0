import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { withText } from '@/domain/draft/draftFoods';
import { MEAL_TEXT_LIMIT } from '@/domain/meal';
import { TextField } from '@/shared/atoms/TextField';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { TOUCH_SIZE } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';

const TWO_LINES = 72;

interface MealTextProps {
  form: MealForm;
  autoFocus: boolean;
}

export function MealText({ form, autoFocus }: MealTextProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const { fontScale } = useWindowDimensions();
  const { text } = form.draft;

  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      label={t('editor.text')}
      placeholder={t('editor.text')}
      value={text}
      error={text.length > MEAL_TEXT_LIMIT ? t('editor.tooLong') : form.errors.text?.message}
      style={isShort && { minHeight: TOUCH_SIZE, maxHeight: TWO_LINES * fontScale }}
      onChangeText={(typed) => form.edit((draft) => withText(draft, typed, form.knownFoods))}
    />
  );
}
