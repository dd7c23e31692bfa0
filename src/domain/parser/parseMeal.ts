import { parseEnglish } from './english/parseEnglish';
import { indexKnownFoods, type KnownFood, type KnownFoodIndex } from './knownFoods';
import { parseKorean } from './korean/parseKorean';
import { hasHangul, keyOfTidyName, plainText } from './plainText';

export type { KnownFood };

export interface ParsedFood {
  name: string;
}

const NO_FOODS: readonly KnownFood[] = [];

/** The foods eaten in a meal's text, in order and once each. A known food keeps its own name. */
export function parseMeal(text: string, knownFoods: readonly KnownFood[] = NO_FOODS): ParsedFood[] {
  const known = indexKnownFoods(knownFoods);
  const names = new Map<string, string>();
  for (const name of namesIn(plainText(text), known)) {
    const key = keyOfTidyName(name);
    if (!names.has(key)) names.set(key, known.names.get(key) ?? name);
  }
  return [...new Set(names.values())].map((name) => ({ name }));
}

function namesIn(text: string, known: KnownFoodIndex): string[] {
  if (!hasHangul(text)) return parseEnglish(text, known.phrases);

  // The Korean side asks with phrases that are already in the form of a key.
  const knownName = (phrase: string): string | undefined => known.names.get(phrase);
  return parseKorean(text, knownName).flatMap((piece) =>
    piece.kind === 'food' ? piece.name : parseEnglish(piece.text, known.phrases),
  );
}
