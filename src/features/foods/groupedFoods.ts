import type { ListedFood } from '@/diary/foods/loggedFoods';
import type { Locale } from '@/domain/food';

export const FOOD_ORDERS = ['frequency', 'name'] as const;
export type FoodOrder = (typeof FOOD_ORDERS)[number];

type FoodGroup = 'recent' | 'earlier' | 'whole';

export interface GroupedFood {
  listed: ListedFood;
  group: FoodGroup;
  groupSize: number;
  position: number;
}

/** `foods` come in the order of frequency. */
export function groupedFoods(
  foods: readonly ListedFood[],
  order: FoodOrder,
  language: Locale,
): GroupedFood[] {
  if (order === 'name') {
    const collator = new Intl.Collator(language);
    const byName = [...foods].sort((a, b) => collator.compare(a.food.name, b.food.name));
    return asGroup('whole', byName);
  }
  const recent = foods.filter(({ count }) => count > 0);
  return [...asGroup('recent', recent), ...asGroup('earlier', foods.slice(recent.length))];
}

function asGroup(group: FoodGroup, foods: ListedFood[]): GroupedFood[] {
  return foods.map((listed, position) => ({ listed, group, groupSize: foods.length, position }));
}
