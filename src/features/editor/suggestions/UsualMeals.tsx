import type { ReactNode } from 'react';
import type { MealForm } from '../hooks/useMealForm';

interface UsualMealsProps {
  form: MealForm;
}

export function UsualMeals(props: UsualMealsProps): ReactNode {
  return null;
}
