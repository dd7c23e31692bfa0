import { addOwnName } from './english/addOwnName';
import type { PhraseTree } from './english/phraseTree';
import { foodKey } from './foodName';
import { hasHangul, plainText } from './plainText';

export interface KnownFood {
  name: string;
  aliases?: readonly string[];
}

export interface KnownFoodIndex {
  /** The food's own name, by the key of that name and of each alias. */
  names: Map<string, string>;
  phrases: PhraseTree;
}

// The editor passes the same array on each keystroke, so it is indexed once.
const indexes = new WeakMap<readonly KnownFood[], KnownFoodIndex>();

export function indexKnownFoods(foods: readonly KnownFood[]): KnownFoodIndex {
  let index = indexes.get(foods);
  if (!index) indexes.set(foods, (index = buildIndex(foods)));
  return index;
}

function buildIndex(foods: readonly KnownFood[]): KnownFoodIndex {
  const index: KnownFoodIndex = { names: new Map(), phrases: {} };
  const add = (spelling: string, name: string): void => {
    index.names.set(foodKey(spelling), name);
    if (!hasHangul(spelling)) addOwnName(index.phrases, plainText(spelling).toLowerCase());
  };
  // Names go in last, so that one food's alias never hides another food.
  for (const food of foods) food.aliases?.forEach((alias) => add(alias, food.name));
  for (const food of foods) add(food.name, food.name);
  return index;
}
