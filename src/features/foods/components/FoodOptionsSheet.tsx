import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInADrinkEntry, type LoggedFood } from '@/diary/foods/loggedFoods';
import { setFoodHidden } from '@/diary/foods/writeFoods';
import { changeSettings } from '@/diary/settings';
import { isDrinkFood } from '@/domain/parser/foodName';
import { RowCard } from '@/shared/atoms/Card';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useSettings } from '@/shared/store/ambient';
import { OtherNames } from './OtherNames';

interface FoodOptionsSheetProps {
  food: LoggedFood;
  onRename: () => void;
  onMerge: () => void;
  onClose: () => void;
}

export function FoodOptionsSheet({
  food,
  onRename,
  onMerge,
  onClose,
}: FoodOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useDiaryWrite();
  const isFavourite = useSettings().favoriteDrinkFoodId === food.id;
  const wasDrunk = useDiaryQuery(isInADrinkEntry, food.id);
  const isDrink = isFavourite || wasDrunk || isDrinkFood(food.name);

  return (
    <Sheet title={food.name} onClose={onClose}>
      <RowCard>
        <MenuRow
          icon="pencil-outline"
          title={t('foods.menu.rename')}
          detail={t('foods.menu.renameDetail')}
          onPress={onRename}
        />
        <MenuRow
          icon="git-merge-outline"
          title={t('foods.menu.merge')}
          detail={t('foods.menu.mergeDetail')}
          onPress={onMerge}
        />
        {!food.isGeneric && (
          <SwitchRow
            icon="eye-off-outline"
            title={t('foods.menu.hide')}
            detail={t('foods.menu.hideDetail')}
            isOn={food.isHidden}
            onChange={(isOn) => write((diary) => setFoodHidden(diary, food.id, isOn))}
          />
        )}
        {isDrink && (
          <SwitchRow
            icon="star-outline"
            title={t('foods.menu.favourite')}
            detail={t('foods.menu.favouriteDetail')}
            isOn={isFavourite}
            onChange={(isOn) =>
              write((diary) =>
                changeSettings(diary, { favoriteDrinkFoodId: isOn ? food.id : null }),
              )
            }
          />
        )}
      </RowCard>
      {food.aliases.length > 0 && <OtherNames food={food} />}
    </Sheet>
  );
}
