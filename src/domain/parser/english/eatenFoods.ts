import { endOfClause, endOfLeftOut, foodsTakenBack, skipSmallWords } from './reach';
import { isFood, type Term } from './term';

const TODAY = ['today', 'tonight', 'this'];
const REFERS_BACK = ['some', 'it', 'them', 'a'];

/** The foods among the terms, less those that were left out, only wanted, or someone else's. */
export function eatenFoods(terms: readonly Term[]): Term[] {
  const eaten = new Set<number>();
  for (let index = 0; index < terms.length; index = nextToRead(terms, index)) {
    if (isFood(terms[index])) eaten.add(index);
    else if (looksBack(terms, index))
      foodsTakenBack(terms, index).forEach((food) => eaten.delete(food));
  }
  return [...eaten].map((index) => terms[index]);
}

/** The index of the next term, past any foods that this one rules out. */
function nextToRead(terms: readonly Term[], index: number): number {
  const next = index + 1;
  switch (terms[index].role) {
    case 'without':
    case 'not':
      return endOfLeftOut(terms, next);
    case 'removed':
      return looksBack(terms, index) ? next : endOfLeftOut(terms, next);
    case 'substitute':
    case 'in':
      return isReplacedFoodNext(terms, index) ? endOfLeftOut(terms, next) : next;
    case 'wish':
      return endOfUneatenClause(terms, next);
    case 'person':
      return isSomeoneElseEating(terms, index) ? endOfUneatenClause(terms, next) : next;
    case 'habit':
      return isTodayDifferent(terms, next) ? endOfClause(terms, next) : next;
    default:
      return next;
  }
}

/** "Onions removed", "fries but didn't eat them", "tea, no wait, coffee". */
function looksBack(terms: readonly Term[], index: number): boolean {
  const { role } = terms[index];
  const next: Term | undefined = terms[index + 1];
  if (role === 'removed')
    return (
      !isFood(next) && next?.role !== 'determiner' && next?.role !== 'amount' && next?.name !== 'to'
    );
  if (role === 'correction')
    return isFood(terms[skipSmallWords(terms, index + (next?.role === 'comma' ? 2 : 1))]);
  return role === 'leftOut';
}

/** "Substituted chicken with tofu" and "substituted tofu for chicken" both mean tofu. */
function isReplacedFoodNext(terms: readonly Term[], index: number): boolean {
  if (terms[index].role === 'substitute')
    return terms[skipSmallWords(terms, index + 1) + 1]?.name === 'with';
  if (terms[index].name !== 'for' || !isFood(terms[index - 1])) return false;
  const verb = terms[terms[index - 2]?.role === 'determiner' ? index - 3 : index - 2];
  return verb?.role === 'substitute' || verb?.name === 'sub';
}

/** "Was craving cake, so I had some" was eaten after all: the "I had" names nothing else. */
function endOfUneatenClause(terms: readonly Term[], start: number): number {
  const end = endOfClause(terms, start);
  const verb = terms
    .slice(end, end + 4)
    .findIndex((term) => term.role === 'eating' || term.role === 'not');
  if (verb < 0 || terms[end + verb].role === 'not') return end;
  const object = terms.slice(end + verb + 1, endOfClause(terms, end + verb + 1));
  const refersBack = object[0]?.role === 'amount' || REFERS_BACK.includes(object[0]?.name);
  return refersBack && !object.some(isFood) ? start : end;
}

/** "I usually have oatmeal, but today waffles". With no such turn, the habit is the meal. */
function isTodayDifferent(terms: readonly Term[], start: number): boolean {
  const end = endOfClause(terms, start);
  return terms.slice(end, end + 3).some((term) => TODAY.includes(term.name));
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
