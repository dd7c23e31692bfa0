import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoggedFood } from '@/diary/foods/loggedFoods';
import type { Food } from '@/domain/food';
import { GlyphButton } from '@/shared/atoms/GlyphButton';
import { FoodNameSheet } from '@/shared/components/fields/FoodNameSheet';
import { useFoodNaming } from '../hooks/useFoodNaming';
import { FoodOptionsSheet } from './FoodOptionsSheet';
import { MergeSheet } from './MergeSheet';

interface FoodMenuProps {
  food: LoggedFood;
}

export function FoodMenu({ food }: FoodMenuProps): ReactElement {
  const { t } = useTranslation();
  const { rename, mergeInto } = useFoodNaming(food);
  const [sheet, setSheet] = useState<'options' | 'rename' | 'merge'>();
  const close = (): void => setSheet(undefined);

  async function handleMerge(other: Food): Promise<void> {
    if (await mergeInto(other)) close();
  }

  return (
    <>
      <GlyphButton
        icon="ellipsis-horizontal"
        label={t('foods.menu.open')}
        onPress={() => setSheet('options')}
      />
      {sheet && (
        <Portal>
          {sheet === 'options' && (
            <FoodOptionsSheet
              food={food}
              onRename={() => setSheet('rename')}
              onMerge={() => setSheet('merge')}
              onClose={close}
            />
          )}
          {sheet === 'rename' && (
            <FoodNameSheet
              title={t('foods.menu.renameTitle')}
              name={food.name}
              onDone={rename}
              onClose={close}
            />
          )}
          {sheet === 'merge' && <MergeSheet food={food} onChoose={handleMerge} onClose={close} />}
        </Portal>
      )}
    </>
  );
}
