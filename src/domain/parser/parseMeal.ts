import { tidyFoodName } from './foodName';

export interface KnownFood {
  name: string;
  aliases?: readonly string[];
}

export interface ParsedFood {
  name: string;
}

export function parseMeal(text: string, knownFoods: readonly KnownFood[] = []): ParsedFood[] {
  const names = text
    .split(/,|\band\b|\bwith\b/i)
    .map(tidyFoodName)
    .filter((name) => name !== '')
    .map((name) => knownFoods.find((food) => food.aliases?.includes(name))?.name ?? name);
  return [...new Set(names)].map((name) => ({ name }));
}
