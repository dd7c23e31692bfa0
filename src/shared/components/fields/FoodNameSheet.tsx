import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FOOD_NAME_LIMIT } from '@/domain/food';
import { foodKey } from '@/domain/parser/foodName';
import { Button } from '../../atoms/Button';
import { TextField } from '../../atoms/TextField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { Sheet } from '../sheet/Sheet';

interface FoodNameSheetProps {
  title: string;
  name: string;
  /** Gets the name as it was typed, just before the sheet closes. */
  onDone: (typed: string) => void;
  onClose: () => void;
}

export function FoodNameSheet({ title, name, onDone, onClose }: FoodNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const rules = object({
    typed: string()
      .defined()
      .max(FOOD_NAME_LIMIT, t('common.foodName.tooLong'))
      .test('has-a-word', t('common.foodName.blank'), (typed) => foodKey(typed) !== ''),
  });
  const form = useDraftForm(rules, { typed: name });

  const handleDone = form.handleSubmit(({ typed }) => {
    onDone(typed);
    onClose();
  });

  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        label={t('common.foodName.label')}
        placeholder={t('common.foodName.label')}
        value={form.draft.typed}
        error={form.errors.typed?.message}
        onChangeText={(typed) => form.set({ typed })}
        onSubmitEditing={handleDone}
      />
    </Sheet>
  );
}
