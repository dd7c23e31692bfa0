import { once } from '../once';
import { fits } from './splitRun';
import type { Term } from './term';
import { wordSetOf } from './wordList';
import { FILLED_DISHES, FILLING_PAIRS } from './words/compounds';

const pairs = once(() => wordSetOf(FILLING_PAIRS));
const filledDishes = once(() => wordSetOf(FILLED_DISHES));

/** Keeps "ham and cheese" together before a dish such as sandwich. Elsewhere they are two foods. */
export function joinFillings(terms: readonly Term[]): Term[] {
  const joined: Term[] = [];
  for (let index = 0; index < terms.length; index++) {
    if (terms[index + 1]?.role !== 'and' || !isFillingAt(terms, index)) {
      joined.push(terms[index]);
      continue;
    }
    const [first, , second] = terms.slice(index, index + 3);
    // "Bacon, egg and cheese sandwich"
    if (
      terms[index - 1]?.role === 'comma' &&
      isPair(terms[index - 2], first) &&
      isPair(terms[index - 2], second)
    )
      joined.pop();
    joined.push({ role: 'food', name: `${first.name} and ${second.name}`, group: second.group });
    index += 2;
  }
  return joined;
}

function isFillingAt(terms: readonly Term[], index: number): boolean {
  const dish = terms[index + 3];
  if (!dish?.ending || terms[index + 1].name !== 'and') return false;
  const [first, , second] = terms.slice(index, index + 3);
  if (!first.group || first.isPlural || second.isPlural || !fits(second, dish.ending)) return false;
  if (pairs().has(`${first.name} and ${second.name}`)) return true;
  if (first.group === 'dish' || !dish.ending.after.includes(first.group)) return false;
  if (isPair(first, second)) return true;

  // "Salsa and chicken tacos" has a condiment on the side.
  if (first.group === 'flavour' && dish.group === 'dish') return false;
  // In "steak with broccoli and onion soup" the "and" belongs to the list.
  const before = terms[index - 1]?.role;
  return filledDishes().has(dish.name) && before !== 'with' && before !== 'comma';
}

function isPair(a: Term | undefined, b: Term): boolean {
  return pairs().has(`${a?.name} and ${b.name}`) || pairs().has(`${b.name} and ${a?.name}`);
}
