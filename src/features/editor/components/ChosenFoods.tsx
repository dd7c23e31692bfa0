import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ownName,
  parsedAgain,
  withFoodRenamed,
  withoutFood,
  withTypedFoods,
} from '@/domain/draft/draftFoods';
import { Chip } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { FoodNameSheet } from '@/shared/components/fields/FoodNameSheet';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import type { MealForm } from '../hooks/useMealForm';
import { ChipsHeading } from './ChipsHeading';
import { FoodChip } from './FoodChip';

interface ChosenFoodsProps {
  form: MealForm;
}

export function ChosenFoods({ form }: ChosenFoodsProps): ReactElement {
  const { t } = useTranslation();
  const { edit, knownFoods } = form;
  const [isAdding, setIsAdding] = useState(false);
  const [renaming, setRenaming] = useState<string>();
  const isShort = useIsShortScreen();
  const parse = {
    label: t('editor.foods.parse'),
    onPress: () => edit((draft) => parsedAgain(draft, knownFoods)),
  };

  return (
    <View>
      <ChipsHeading title={t('editor.foods.title')} action={parse} />
      <ChipCloud>
        {form.draft.foods.map(({ name }, position) => (
          // Keyed by position, so the chip of the word being typed does not fade in at each letter.
          <FoodChip
            key={position}
            name={name}
            onRename={() => setRenaming(name)}
            onRemove={() => edit((draft) => withoutFood(draft, name))}
          />
        ))}
        <Chip
          icon="add"
          text={t('editor.foods.add')}
          label={t('editor.foods.addLabel')}
          onPress={() => setIsAdding(true)}
        />
        {isShort && <Chip icon="refresh" text={parse.label} onPress={parse.onPress} />}
      </ChipCloud>

      {isAdding && (
        <Portal>
          <FoodNameSheet
            title={t('editor.foods.addLabel')}
            name=""
            onDone={(typed) => edit((draft) => withTypedFoods(draft, typed, knownFoods))}
            onClose={() => setIsAdding(false)}
          />
        </Portal>
      )}
      {renaming !== undefined && (
        <Portal>
          <FoodNameSheet
            title={t('editor.foods.renameTitle')}
            name={renaming}
            onDone={(typed) =>
              edit((draft) => withFoodRenamed(draft, renaming, ownName(typed, knownFoods)))
            }
            onClose={() => setRenaming(undefined)}
          />
        </Portal>
      )}
    </View>
  );
}
