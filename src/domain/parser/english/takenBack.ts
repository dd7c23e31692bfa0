// Words that rule out a food which came before them.
import { once } from '../once';
import { MOST_SMALL_WORDS, skipSmallWords, TOPPINGS } from './reach';
import { isFood, type Role, type Term } from './term';
import { wordSetOf } from './wordList';
import { COMPANY } from './words/peopleAndPlaces';

const company = once(() => wordSetOf(COMPANY));
const PROVIDED = ['made', 'baked', 'bought', 'packed'];
const PRONOUNS = ['it', 'them', 'mine'];
const ALSO = ['it', 'too', 'also'];
const ENDS_A_REMARK = new Set<Role | undefined>([undefined, 'stop', 'comma', 'bracket', 'and']);
const OPENS_AN_OBJECT = new Set<Role | undefined>(['determiner', 'amount']);

export function looksBack(terms: readonly Term[], index: number): boolean {
  const next: Term | undefined = terms[index + 1];
  switch (terms[index].role) {
    case 'leftOut':
      return true;
    // "Onions removed", but not "removed the onions".
    case 'removed':
      return !isFood(next) && !OPENS_AN_OBJECT.has(next?.role) && next?.name !== 'to';
    // "Tea, no wait, coffee"
    case 'correction':
      return isFood(terms[skipSmallWords(terms, index + (next?.role === 'comma' ? 2 : 1))]);
    case 'not':
      return isDenied(terms, index);
    case 'person':
      return isMadeForOthers(terms, index);
    default:
      return terms[index].name === 'tomorrow' && isFood(terms[index - 1]);
  }
}

/** "Didn't touch them" and "didn't have any", but not "didn't eat it all" or "never had it before". */
function isDenied(terms: readonly Term[], not: number): boolean {
  const object = skipSmallWords(terms, not + 1);
  const roles = terms.slice(not + 1, object).map((term) => term.role);
  if (!roles.includes('eating') || roles.includes('amount')) return false;
  const hasPronoun = PRONOUNS.includes(terms[object]?.name);
  if (!hasPronoun && terms[object - 1].name !== 'any') return false;
  const after: Term | undefined = terms[hasPronoun ? object + 1 : object];
  return after?.name === 'at all' || (ENDS_A_REMARK.has(after?.role) && after?.name !== 'until');
}

function isMadeForOthers(terms: readonly Term[], person: number): boolean {
  const before = wordBefore(terms, person);
  if (terms[before]?.name !== 'for' || !isFood(terms[before - 1])) return false;
  const rest = terms.slice(person + 1, person + MOST_SMALL_WORDS);
  if (rest.some((term) => term.role !== 'stop')) return isHavingAnotherFood(rest);

  // "Made a cake for Anna", with nothing more said.
  const verb = terms[wordBefore(terms, before - 1)]?.name;
  return PROVIDED.includes(verb) && !company().has(terms[person].name);
}

/** The index of the word before a term, past an "a" or "the". */
function wordBefore(terms: readonly Term[], index: number): number {
  return terms[index - 1]?.role === 'determiner' ? index - 2 : index - 1;
}

/** The end of "made pasta for the kids, I had soup". */
function isHavingAnotherFood(rest: readonly Term[]): boolean {
  const verb = rest.findIndex((term) => term.role === 'eating');
  const isMyTurn = verb > 0 && rest.slice(0, verb).some((term) => term.name === 'i');
  const food = skipSmallWords(rest, verb + 1);
  return isMyTurn && isFood(rest[food]) && !rest.some((term) => ALSO.includes(term.name));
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
