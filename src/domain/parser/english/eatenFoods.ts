import { endOfClause, endOfLeftOut, skipSmallWords } from './reach';
import { isFood, type Role, type Term } from './term';

const BEFORE_A_TAKING_BACK = new Set<Role>([
  'food',
  'unknown',
  'stop',
  'comma',
  'bracket',
  'and',
  'self',
  'aside',
]);
const FURTHEST_LOOK_BACK = 8;

/** The foods among the terms, less those that were left out, only wanted, or someone else's. */
export function eatenFoods(terms: readonly Term[]): Term[] {
  const eaten: Term[] = [];
  for (let index = 0; index < terms.length;) {
    if (isFood(terms[index])) eaten.push(terms[index]);
    else if (takesBack(eaten[eaten.length - 1], terms, index)) eaten.pop();
    index = nextEaten(terms, index);
  }
  return eaten;
}

/** The index of the next term to read, past any foods that this one rules out. */
function nextEaten(terms: readonly Term[], index: number): number {
  const next = index + 1;
  switch (terms[index].role) {
    case 'without':
    case 'not':
      return endOfLeftOut(terms, next);
    case 'wish':
      return endOfUneatenClause(terms, next);
    case 'habit':
      return isTodayDifferent(terms, next) ? endOfClause(terms, next) : next;
    case 'person':
      return isSomeoneElseEating(terms, index) ? endOfUneatenClause(terms, next) : next;
    // "Substituted chicken with tofu" and "substituted tofu for chicken" both mean tofu.
    case 'substitute':
      return terms[skipSmallWords(terms, next) + 1]?.name === 'with'
        ? endOfLeftOut(terms, next)
        : next;
    case 'in':
      return terms[index].name === 'for' &&
        terms[index - 2]?.name.startsWith('sub') &&
        isFood(terms[index - 1])
        ? endOfLeftOut(terms, next)
        : next;
    default:
      return next;
  }
}

/** "Was craving cake, so I had some" was eaten after all: the "I had" names nothing else. */
function endOfUneatenClause(terms: readonly Term[], start: number): number {
  const end = endOfClause(terms, start);
  const verb = terms
    .slice(end, end + 4)
    .findIndex((term) => term.role === 'eating' || term.role === 'not');
  if (verb < 0 || terms[end + verb].role === 'not') return end;
  const object = terms.slice(end + verb + 1, endOfClause(terms, end + verb + 1));
  const refersBack =
    object[0]?.role === 'amount' || ['some', 'it', 'them', 'a'].includes(object[0]?.name);
  return refersBack && !object.some(isFood) ? start : end;
}

/** "Onions removed", "fries but didn't eat them", "tea, no wait, coffee". */
function takesBack(food: Term | undefined, terms: readonly Term[], index: number): boolean {
  const { role } = terms[index];
  if (role !== 'leftOut' && role !== 'correction') return false;
  const recent = terms.slice(Math.max(0, index - FURTHEST_LOOK_BACK), index);
  if (
    !food ||
    recent.filter(isFood).at(-1) !== food ||
    !BEFORE_A_TAKING_BACK.has(terms[index - 1].role)
  )
    return false;
  const next = terms[index + 1]?.role === 'comma' ? index + 2 : index + 1;
  return role === 'leftOut' || isFood(terms[skipSmallWords(terms, next)]);
}

/** "I usually have oatmeal, but today waffles". With no such turn, the habit is the meal. */
function isTodayDifferent(terms: readonly Term[], start: number): boolean {
  const end = endOfClause(terms, start);
  return terms
    .slice(end, end + 3)
    .some(({ name }) => name === 'today' || name === 'tonight' || name === 'this');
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
