import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RepeatedMeal } from '@/diary/meals/readUsualMeals';
import { withMealAgain } from '@/domain/draft/mealDraft';
import type { Meal } from '@/domain/meal';
import { ChipStrip } from '@/shared/atoms/ChipGroups';
import { ChipsHeading } from '../components/ChipsHeading';
import type { MealForm } from '../hooks/useMealForm';
import { UsualMealCard } from './UsualMealCard';

interface UsualMealsProps {
  form: MealForm;
  usual: RepeatedMeal[];
}

/** Whole meals to log again. They stand where the foods will, so as to be above the keyboard. */
export function UsualMeals({ form, usual }: UsualMealsProps): ReactElement {
  const { t } = useTranslation();

  function handleFill(meal: Meal): void {
    form.edit((draft) => withMealAgain(draft, meal));
  }

  async function handleLog(meal: Meal): Promise<void> {
    handleFill(meal);
    await form.save();
  }

  return (
    <View>
      <ChipsHeading title={t('suggestions.again.title')} />
      <ChipStrip key={form.settled.slot}>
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
