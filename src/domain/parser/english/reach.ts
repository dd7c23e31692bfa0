// How far a word such as "without" or "wanted" reaches. Each function gives the index after its end.
import { isFood, type FoodGroup, type Role, type Term } from './term';

/** What may stand between "didn't" and its food: "didn't really have any of the cake". */
const SMALL_WORDS = new Set<Role>([
  'eating',
  'serving',
  'aside',
  'amount',
  'determiner',
  'from',
  'wish',
  'habit',
]);
const CLAUSE_ENDS = new Set<Role>(['stop', 'comma', 'self', 'eating', 'habit']);
/** Nobody leaves these out of another food, so "no sugar and toast" is toast eaten. */
const STANDS_ALONE = new Set<FoodGroup | undefined>([
  'dish',
  'drink',
  'bread',
  'sweet',
  'snack',
  'fruit',
]);
const TOPPINGS = new Set<FoodGroup | undefined>(['vegetable', 'flavour', 'cheese', 'generic']);

export function skipSmallWords(terms: readonly Term[], start: number): number {
  let index = start;
  while (index < terms.length && SMALL_WORDS.has(terms[index].role)) index++;
  return index;
}

export function endOfClause(terms: readonly Term[], start: number): number {
  let index = skipSmallWords(terms, terms[start]?.role === 'self' ? start + 1 : start);
  while (index < terms.length && !CLAUSE_ENDS.has(terms[index].role)) index++;
  return index;
}

export function endOfLeftOut(terms: readonly Term[], start: number): number {
  let last = skipSmallWords(terms, terms[start]?.name === ':' ? start + 1 : start);
  if (!isFood(terms[last])) return start;
  // People repeat "no" for each food but say "without" once: "no bun, lettuce" has lettuce.
  const coversToppings = terms[start - 1].name !== 'no';

  for (let index = last; ;) {
    const linkAt = isOxfordComma(terms, index + 1) ? index + 2 : index + 1;
    const link = terms[linkAt]?.role;
    const next =
      link === 'or' || terms[linkAt + 1]?.name === 'the'
        ? skipSmallWords(terms, linkAt + 1)
        : linkAt + 1;
    if (!isFood(terms[next]) || (link !== 'or' && link !== 'and' && link !== 'comma'))
      return last + 1;

    const { group } = terms[next];
    const isAlsoLeftOut =
      link === 'and'
        ? group === terms[last].group || !STANDS_ALONE.has(group)
        : coversToppings && TOPPINGS.has(group) && TOPPINGS.has(terms[last].group);
    // An "or" takes in the whole list before it: "no onion, garlic or chili".
    if (link === 'or' || (index === last && isAlsoLeftOut)) last = next;
    else if (link === 'and') return last + 1;
    index = next;
  }
}

function isOxfordComma(terms: readonly Term[], index: number): boolean {
  const next = terms[index + 1]?.role;
  return (
    terms[index]?.role === 'comma' &&
    (next === 'or' || (next === 'and' && terms[index - 2]?.role === 'comma'))
  );
}
