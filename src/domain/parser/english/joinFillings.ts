import { once } from '../once';
import type { Term } from './term';
import { wordSetOf } from './wordList';
import { FILLING_PAIRS } from './words/endings';

const pairs = once(() => wordSetOf(FILLING_PAIRS));

/** Keeps "ham and cheese" together before a dish such as sandwich. Elsewhere they are two foods. */
export function joinFillings(terms: readonly Term[]): Term[] {
  const joined: Term[] = [];
  for (let index = 0; index < terms.length; index++) {
    const pair = terms[index + 1]?.role === 'and' ? pairAt(terms, index) : undefined;
    joined.push(pair ?? terms[index]);
    if (pair) index += 2;
  }
  return joined;
}

function pairAt(terms: readonly Term[], index: number): Term | undefined {
  const [first, , second, dish] = terms.slice(index, index + 4);
  if (!dish?.ending || !second.group || first.isPlural || second.isPlural) return undefined;
  if (!dish.ending.after.includes(second.group)) return undefined;
  const name = `${first.name} and ${second.name}`;
  const isPair = pairs().has(name) || pairs().has(`${second.name} and ${first.name}`);
  return isPair ? { role: 'food', name, group: second.group } : undefined;
}
