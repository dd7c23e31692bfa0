import { isFood, type FoodGroup, type Role, type Term } from './term';

/** What may stand between "didn't" and its food: "didn't really have any of the cake". */
const BEFORE_THE_FOOD = new Set<Role>([
  'eating',
  'serving',
  'aside',
  'amount',
  'determiner',
  'from',
  'wish',
]);
/** Nobody leaves these out of another food, so "no sugar and toast" is toast eaten. */
const STANDS_ALONE = new Set<FoodGroup | undefined>([
  'dish',
  'drink',
  'bread',
  'sweet',
  'snack',
  'fruit',
]);

/** The foods among the terms, less those that were left out, only wanted, or someone else's. */
export function eatenFoods(terms: readonly Term[]): Term[] {
  const eaten: Term[] = [];
  let index = 0;
  while (index < terms.length) {
    const term = terms[index++];
    if (isFood(term)) eaten.push(term);
    else if (term.role === 'without' || term.role === 'not') index = endOfLeftOut(terms, index);
    else if (term.role === 'wish') index = endOfClause(terms, index);
    else if (term.role === 'person' && isSomeoneElseEating(terms, index - 1))
      index = endOfClause(terms, index + 1);
    else if (term.role === 'leftOut' && terms.slice(Math.max(0, index - 5), index).some(isFood))
      eaten.pop();
  }
  return eaten;
}

function endOfLeftOut(terms: readonly Term[], start: number): number {
  let last = skipSmallWords(terms, terms[start]?.name === ':' ? start + 1 : start);
  if (!isFood(terms[last])) return start;

  // Commas carry it on only in a list that "or" closes: "without onion, garlic or chili".
  for (let index = last; ;) {
    const hasOxfordComma = terms[index + 1]?.role === 'comma' && terms[index + 2]?.role === 'or';
    const linkAt = index + (hasOxfordComma ? 2 : 1);
    const link = terms[linkAt]?.role;
    const next = link === 'or' ? skipSmallWords(terms, linkAt + 1) : linkAt + 1;
    if (!isFood(terms[next])) return last + 1;
    if (
      link === 'or' ||
      (link === 'and' && index === last && isAlsoLeftOut(terms[next], terms[last]))
    )
      last = next;
    else if (link !== 'comma') return last + 1;
    index = next;
  }
}

function isAlsoLeftOut(food: Term, leftOut: Term): boolean {
  return food.group === leftOut.group || !STANDS_ALONE.has(food.group);
}

function skipSmallWords(terms: readonly Term[], start: number): number {
  let index = start;
  while (index < terms.length && BEFORE_THE_FOOD.has(terms[index].role)) index++;
  return index;
}

function endOfClause(terms: readonly Term[], start: number): number {
  for (let index = skipSmallWords(terms, start); index < terms.length; index++) {
    const { role } = terms[index];
    if (role === 'stop' || role === 'comma' || role === 'self' || role === 'eating') return index;
  }
  return terms.length;
}

/** "My wife had steak", but not "me and my wife had steak" or "with my wife had steak". */
function isSomeoneElseEating(terms: readonly Term[], person: number): boolean {
  if (terms[person + 1]?.role !== 'eating' || terms[person + 2]?.role === 'self') return false;
  let before = person - 1;
  while (terms[before]?.role === 'determiner' || terms[before]?.role === 'person') before--;
  const role = terms[before]?.role ?? 'stop';
  if (role === 'and') return isFood(terms[before - 1]);
  return role === 'stop' || role === 'comma' || role === 'bracket';
}
