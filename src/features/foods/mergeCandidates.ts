import { distance } from 'fastest-levenshtein';
import type { ListedFood } from '@/diary/foods/loggedFoods';
import type { Food } from '@/domain/food';
import { closestFirst } from '@/domain/foods/search';

const MOST_CANDIDATES = 20;

/** The foods that one could be merged into, those with a name like its own first. */
export function mergeCandidates(food: Food, all: ListedFood[], query: string): ListedFood[] {
  const mostEaten = [...all].sort((a, b) => b.food.mealCount - a.food.mealCount);
  const others = closestFirst(mostEaten, query).filter((other) => other.food.id !== food.id);
  const alike = others.filter((other) => areAlike(food.name, other.food.name));
  return [...new Set([...alike, ...others])].slice(0, MOST_CANDIDATES);
}

function areAlike(a: string, b: string): boolean {
  return a.includes(b) || b.includes(a) || 3 * distance(a, b) <= a.length;
}
