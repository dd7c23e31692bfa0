import { singularOf } from './stem';
import type { Term } from './term';

/** Writes terms as one stored name. */
export function nameOf(terms: readonly Term[]): string {
  return terms.map((term, index) => wordOf(term, index === terms.length - 1)).join(' ');
}

export function wordOf({ role, name }: Term, isLast: boolean): string {
  if (isLast) return role === 'unknown' ? singularOf(name) : name;
  // Oats are stored in the plural, but an oat pancake is not an "oats pancake".
  return role === 'food' && !name.includes(' ') ? singularOf(name) : name;
}
