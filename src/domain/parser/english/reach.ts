// How far a word such as "without" or "wanted" reaches.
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
// With no limit, a text of nothing but such words would be read once for each of them.
const MOST_SMALL_WORDS = 12;
const CLAUSE_ENDS = new Set<Role>(['wish', 'stop', 'comma', 'self', 'eating', 'habit']);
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
  const limit = Math.min(terms.length, start + MOST_SMALL_WORDS);
  let index = start;
  while (index < limit && SMALL_WORDS.has(terms[index].role)) index++;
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
    const { link, next } = linkAfter(terms, index);
    if (!isFood(terms[next])) return last + 1;
    const { group } = terms[next];
    const isAlsoLeftOut =
      link === 'and'
        ? group === terms[last].group || !STANDS_ALONE.has(group)
        : (coversToppings || !link) && TOPPINGS.has(group) && TOPPINGS.has(terms[last].group);
    // An "or" takes in the whole list before it: "no onion, garlic or chili".
    if (link === 'or' || (index === last && isAlsoLeftOut)) last = next;
    else if (link !== 'comma') return last + 1;
    index = next;
  }
}

/** What joins a food to the next one in a list, and where that one would stand. */
function linkAfter(terms: readonly Term[], food: number): { link?: Role; next: number } {
  const first = terms[food + 1]?.role;
  const second = terms[food + 2]?.role;
  if (first !== 'comma' && first !== 'and' && first !== 'or') return { next: food + 1 };

  // ", and" closes a list of three or more. After a single food it starts a new item.
  const closesList = second === 'or' || (second === 'and' && terms[food - 1].role === 'comma');
  const at = first === 'comma' && closesList ? food + 2 : food + 1;
  const link = terms[at].role;
  return {
    link,
    next: link === 'or' || terms[at + 1]?.name === 'the' ? skipSmallWords(terms, at + 1) : at + 1,
  };
}

/** The indexes of the foods that a word such as "removed" points back to. */
export function foodsTakenBack(terms: readonly Term[], index: number): number[] {
  // In "chicken, skin removed" it points to the skin.
  if (['ordinary', 'amount'].includes(terms[index - 1]?.role)) return [];
  let food = index - 1;
  while (food > index - MOST_SMALL_WORDS && !isFood(terms[food])) food--;
  if (!isFood(terms[food])) return [];
  const isSecondTopping =
    terms[food - 1]?.role === 'and' &&
    TOPPINGS.has(terms[food].group) &&
    TOPPINGS.has(terms[food - 2]?.group);
  return isSecondTopping ? [food - 2, food] : [food];
}
