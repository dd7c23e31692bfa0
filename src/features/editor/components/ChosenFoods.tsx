import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ownName,
  parsedAgain,
  withFood,
  withFoodRenamed,
  withoutFood,
} from '@/domain/draft/draftFoods';
import { Chip } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { FoodNameSheet } from '@/shared/components/fields/FoodNameSheet';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import type { MealForm } from '../hooks/useMealForm';
import { FoodChip } from './FoodChip';
import { SpellingOffers } from './SpellingOffers';

interface ChosenFoodsProps {
  form: MealForm;
}

export function ChosenFoods({ form }: ChosenFoodsProps): ReactElement {
  const { t } = useTranslation();
  const { edit, knownFoods } = form;
  const [isAdding, setIsAdding] = useState(false);
  const [renaming, setRenaming] = useState<string>();

  return (
    <View>
      <GroupHeading
        title={t('editor.foods.title')}
        action={{
          label: t('editor.foods.parse'),
          onPress: () => edit((draft) => parsedAgain(draft, knownFoods)),
        }}
      />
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
        <SpellingOffers form={form} />
      </ChipCloud>

      {isAdding && (
        <Portal>
          <FoodNameSheet
            title={t('editor.foods.addLabel')}
            name=""
            onDone={(typed) =>
              edit((draft) =>
                withFood(draft, { name: ownName(typed, knownFoods), source: 'manual' }),
              )
            }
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
