import type { ListedFood } from '@/diary/foods/loggedFoods';
import type { MealWithFollower } from '@/domain/follower';

interface Slice {
  key: string;
  isFirst: boolean;
  isLast: boolean;
}

export type FoundItem =
  | { kind: 'foodsHeading' | 'mealsHeading'; key: string }
  | (Slice & { kind: 'food'; listed: ListedFood })
  | (Slice & { kind: 'meal'; meal: MealWithFollower });

/** The two cards of a search as the one flat run that a virtualised list takes. */
export function foundItems(foods: ListedFood[], meals: MealWithFollower[]): FoundItem[] {
  return [
    ...underHeading(
      'foodsHeading',
      foods.map((listed, index) => ({
        kind: 'food',
        listed,
        ...sliceOf(listed.food.id, index, foods.length),
      })),
    ),
    ...underHeading(
      'mealsHeading',
      meals.map((meal, index) => ({
        kind: 'meal',
        meal,
        ...sliceOf(meal.id, index, meals.length),
      })),
    ),
  ];
}

function underHeading(kind: 'foodsHeading' | 'mealsHeading', rows: FoundItem[]): FoundItem[] {
  return rows.length === 0 ? [] : [{ kind, key: kind }, ...rows];
}

function sliceOf(key: string, index: number, count: number): Slice {
  return { key, isFirst: index === 0, isLast: index === count - 1 };
}
