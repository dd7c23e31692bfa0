import { distance } from 'fastest-levenshtein';

const SHORTEST_FOR_TWO_SLIPS = 8;

/** Two edits that only move a letter, as in "chikcen", are one slip of the fingers. */
export function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  return edits === 2 && hasSameLetters(a, b) ? 1 : edits;
}

export function slipsAllowedIn(word: string): number {
  return word.length < SHORTEST_FOR_TWO_SLIPS ? 1 : 2;
}

export function hasSameLetters(a: string, b: string): boolean {
  return a.length === b.length && [...a].sort().join('') === [...b].sort().join('');
}
