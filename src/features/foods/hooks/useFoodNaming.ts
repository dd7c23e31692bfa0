import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { findFoodId } from '@/diary/foods/foodIdentity';
import { readKnownFoods } from '@/diary/foods/knownFoods';
import { mergeFoods, renameFood } from '@/diary/foods/writeFoods';
import type { Food } from '@/domain/food';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';

interface FoodNaming {
  /** Offers a merge when another food has the name. */
  rename: (typed: string) => Promise<void>;
  /** Asks first, and says whether the foods were merged. */
  mergeInto: (other: Food) => Promise<boolean>;
}

export function useFoodNaming(food: Food): FoodNaming {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const router = useRouter();
  const diary = useDiary();
  const write = useDiaryWrite();

  async function mergeInto(other: Food): Promise<boolean> {
    const isSure = await feedback.confirm(
      t('foods.merge.question', { returnObjects: true, from: food.name, into: other.name }),
    );
    const isMerged = isSure && write(() => mergeFoods(diary, food.id, other.id));
    if (isMerged) router.setParams({ id: other.id });
    return isMerged;
  }

  async function rename(typed: string): Promise<void> {
    const ownerId = findFoodId(diary, typed);
    const other = readKnownFoods(diary).find(({ id }) => id === ownerId && id !== food.id);
    if (other) await mergeInto(other);
    else write(() => renameFood(diary, food.id, typed));
  }

  return { rename, mergeInto };
}
