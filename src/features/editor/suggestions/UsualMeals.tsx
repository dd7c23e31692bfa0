import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readUsualMeals } from '@/diary/meals/readUsualMeals';
import { withMealAgain } from '@/domain/draft/mealDraft';
import { statusOf, type Meal } from '@/domain/meal';
import { ChipStrip } from '@/shared/atoms/ChipGroups';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import type { MealForm } from '../hooks/useMealForm';
import { UsualMealCard } from './UsualMealCard';

interface UsualMealsProps {
  form: MealForm;
}

/** Whole meals to log again, until something has been written. */
export function UsualMeals({ form }: UsualMealsProps): ReactNode {
  const { t } = useTranslation();
  const { text, foods, slot } = form.settled;
  const usual = useDiaryQuery(readUsualMeals, slot);

  function handleFill(meal: Meal): void {
    form.edit((draft) => withMealAgain(draft, meal));
  }

  async function handleLog(meal: Meal): Promise<void> {
    handleFill(meal);
    await form.save();
  }

  if (usual.length === 0 || statusOf(text, foods.length) === 'complete') return null;
  return (
    <View>
      <GroupHeading title={t('suggestions.again.title')} />
      <ChipStrip key={slot}>
        {usual.map(({ meal, count }) => (
          <UsualMealCard
            key={meal.id}
            meal={meal}
            count={count}
            onFill={() => handleFill(meal)}
            onLog={() => handleLog(meal)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
