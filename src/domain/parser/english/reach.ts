// How far a word such as "without" or "wanted" reaches.
import { MINUS } from './splitWords';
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
export const MOST_SMALL_WORDS = 12;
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
export const TOPPINGS = new Set<FoodGroup | undefined>([
  'vegetable',
  'flavour',
  'cheese',
  'generic',
]);
const REFERS_BACK = ['some', 'it', 'them', 'a'];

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

/** Where the foods end that were only wanted, or that someone else had. */
export function endOfUneatenClause(terms: readonly Term[], start: number): number {
  let end = endOfClause(terms, start);
  while (isListGoingOn(terms, end)) end = endOfClause(terms, end + 1);
  if (isEatenAfterAll(terms, end)) return start;
  // In "need the toilet after the curry", the curry was eaten.
  const after = terms.slice(start, end).findIndex((term) => term.name === 'after');
  return after >= 0 && isFood(terms[skipSmallWords(terms, start + after + 1)])
    ? start + after
    : end;
}

/** "The kids had pizza, chips and beans", but not "…pizza, soup for me" or "…, soup instead". */
function isListGoingOn(terms: readonly Term[], comma: number): boolean {
  if (terms[comma]?.role !== 'comma' || !isFood(terms[comma - 1]) || !isFood(terms[comma + 1]))
    return false;
  const after = terms[comma + 2]?.role;
  const isLastOfSeveral = terms[comma - 2]?.role === 'comma' && after === undefined;
  if (after !== 'and' && after !== 'or' && after !== 'comma' && !isLastOfSeveral) return false;
  const turn = terms[endOfClause(terms, comma + 1)]?.name;
  return turn !== 'me' && turn !== 'instead';
}

/** "Was craving cake, so I had some": the "I had" names nothing else. */
function isEatenAfterAll(terms: readonly Term[], end: number): boolean {
  const verb = terms
    .slice(end, end + 4)
    .findIndex((term) => term.role === 'eating' || term.role === 'not');
  if (verb < 0 || terms[end + verb].role === 'not') return false;
  const object = terms.slice(end + verb + 1, endOfClause(terms, end + verb + 1));
  const refersBack = object[0]?.role === 'amount' || REFERS_BACK.includes(object[0]?.name);
  return refersBack && !object.some(isFood);
}

/** Where the foods end that a "no" or "without" leaves out. */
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

/** Where the toppings of "burger -onions -pickles" end. After "-burger" the dashes are bullets. */
export function endOfSubtracted(terms: readonly Term[], food: number): number {
  let end = food + 1;
  if (terms[food].group !== 'dish' || terms[food - 1]?.name === MINUS) return end;
  while (terms[end]?.name === MINUS && TOPPINGS.has(terms[end + 1]?.group)) end += 2;
  // "Salad -tomato, cucumber" lists what was in it.
  const isList = terms[end]?.role === 'comma' && TOPPINGS.has(terms[end + 1]?.group);
  return isList ? food + 1 : end;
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
