import { dropUneaten } from './dropUneaten';
import { findWholeNames } from './findWholeNames';
import { foodsAmong } from './foodsAmong';
import { attachQualities, joinNames } from './joinNames';
import { respell, tidyKoreanName } from './koreanNames';
import { combinations } from './lexicon';
import { readTokens } from './readTokens';
import type { KnownName, Token } from './token';

export type KoreanPiece = { kind: 'food'; name: string } | { kind: 'latin'; text: string };

function piecesOf({ role, text }: Token, knownName: KnownName): KoreanPiece[] {
  if (role === 'latin') return [{ kind: 'latin', text }];
  const own = knownName(text);
  if (own !== undefined) return [{ kind: 'food', name: own }];
  const names = combinations().get(text) ?? [tidyKoreanName(text)];
  return names.map((name) => ({ kind: 'food', name }));
}

/** The Korean foods of an NFC text, and its runs of Latin text and emoji, in order. */
export function parseKorean(text: string, knownName: KnownName): KoreanPiece[] {
  const words = readTokens(respell(text.toLowerCase()));
  const withKnownNames = findWholeNames(words, knownName);
  const withAllNames = attachQualities(joinNames(withKnownNames));
  const eaten = foodsAmong(dropUneaten(withAllNames));
  return eaten.flatMap((food) => piecesOf(food, knownName));
}
