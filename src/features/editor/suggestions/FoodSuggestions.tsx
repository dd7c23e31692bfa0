import type { ReactNode } from 'react';
import type { MealForm } from '../hooks/useMealForm';

interface FoodSuggestionsProps {
  form: MealForm;
}

export function FoodSuggestions(props: FoodSuggestionsProps): ReactNode {
  return null;
}
