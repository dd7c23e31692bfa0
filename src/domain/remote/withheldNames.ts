import { isListedFood } from '../parser/foodName';
import type { DiaryToRead } from './buildReadingPayload';

/** The parser keeps words that it does not know as foods, and those can be places or people. */
export function namesToWithhold({ meals }: DiaryToRead): string[] {
  const eaten = new Set(meals.flatMap(({ foods }) => foods.map(({ name }) => name)));
  return [...eaten].filter((name) => !isListedFood(name) && !name.split(' ').every(isListedFood));
}

/** The first of the names becomes "#1". */
export function withoutNames(diary: DiaryToRead, names: readonly string[]): DiaryToRead {
  const numbers = new Map(names.map((name, index) => [name, `#${index + 1}`]));
  const numbered = <Named extends { name: string }>(food: Named): Named => ({
    ...food,
    name: numbers.get(food.name) ?? food.name,
  });
  return {
    foods: diary.foods.map(numbered),
    meals: diary.meals.map((meal) => ({ ...meal, foods: meal.foods.map(numbered) })),
    movements: diary.movements,
  };
}

export function withNamesBack(answer: string, names: readonly string[]): string {
  return answer.replace(/#(\d+)/g, (whole, number) => names[Number(number) - 1] ?? whole);
}
