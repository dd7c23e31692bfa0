import { endOfClause, endOfLeftOut, endOfSubtracted, endOfUneatenClause } from './reach';
import { foodsTakenBack, looksBack } from './takenBack';
import { isFood, type Role, type Term } from './term';

const TODAY = ['today', 'tonight', 'this'];
const OPENS_A_CLAUSE = new Set<Role | undefined>([undefined, 'stop', 'comma', 'bracket']);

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
    case 'food':
      return endOfSubtracted(terms, index);
    case 'without':
    case 'not':
      return endOfLeftOut(terms, next);
    case 'removed':
      return looksBack(terms, index) ? next : endOfLeftOut(terms, next);
    case 'ordinary':
      return isGoingWithout(terms, index) ? endOfLeftOut(terms, next) : next;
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

/** "Off dairy" and "out of milk", but not "finished off the pie" or "soup out of a tin". */
function isGoingWithout(terms: readonly Term[], index: number): boolean {
  const { name } = terms[index];
  const next: Term | undefined = terms[index + 1];
  const isPhrase = name === 'off' ? next?.name !== 'to' : name === 'out' && next?.name === 'of';
  return isPhrase && OPENS_A_CLAUSE.has(terms[index - 1]?.role);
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
  const role = terms[before]?.role;
  return role === 'and' ? isFood(terms[before - 1]) : OPENS_A_CLAUSE.has(role);
}
