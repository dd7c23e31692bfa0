import { isFood, type Role, type Term } from './term';

/** What stands beside a name. `before` is the nearest word that is not "the", "a" or "my". */
interface Neighbours {
  earlier?: Term;
  before?: Term;
  hasDeterminer: boolean;
  after?: Term;
}

const AROUND_A_LISTED_FOOD = new Set<Role | undefined>([
  undefined,
  'stop',
  'comma',
  'bracket',
  'and',
  'with',
]);

/** Tells foods from people, places and unlisted ordinary words by what stands beside them. */
export function settleByContext(terms: readonly Term[]): Term[] {
  const hasFood = terms.some((term) => term.role === 'food');
  const settled: Term[] = [];
  terms.forEach((term, index) => {
    if (!isFood(term) && term.role !== 'brand' && term.role !== 'cuisine') {
      settled.push(term);
      return;
    }
    const hasDeterminer = settled[index - 1]?.role === 'determiner';
    const at = index - (hasDeterminer ? 2 : 1);
    const near = {
      earlier: settled[at - 1],
      before: settled[at],
      hasDeterminer,
      after: terms[index + 1],
    };
    settled.push(settle(term, near, hasFood));
  });
  return settled;
}

function settle(term: Term, near: Neighbours, hasFood: boolean): Term {
  const { role, name } = term;
  if (isPlace(term, near)) return { role: 'venue', name };
  if (role === 'food' || term.alone) return term;
  if (role === 'cuisine')
    return hasFood && !isItemOfList(near) ? term : { role: 'food', name: `${name} food` };
  if (role === 'brand') return hasFood && !isItemOfList(near) ? term : { role: 'food', name };
  if (isPerson(term, near)) return { role: 'person', name };
  return isOrdinaryWord(term, near) ? { role: 'ordinary', name } : term;
}

function isPlace(term: Term, { earlier, before, hasDeterminer, after }: Neighbours): boolean {
  if (before?.role === 'at' || after?.role === 'venue') return true;
  if (earlier?.role === 'venue' && (before?.name === 'called' || before?.name === 'named'))
    return true;
  if (term.role === 'food') return false;
  if (before?.role !== 'in') return before?.role === 'from';
  // "Ham on a bolillo" is a bread, but "coffee before the seminar" and "lunch in Reykjavik" are not.
  const holdsFood = isFood(earlier) && ['on', 'in', 'over'].includes(before.name);
  return term.role !== 'unknown' || term.isCapitalised || (hasDeterminer && !holdsFood);
}

/** "A Chobani and a banana" is two foods, while "Starbucks run: latte" only says where. */
function isItemOfList({ before, after }: Neighbours): boolean {
  if (after?.role === 'and') return true;
  const isIntroduced =
    before?.role === 'and' || before?.role === 'with' || before?.role === 'amount';
  return isIntroduced && AROUND_A_LISTED_FOOD.has(after?.role);
}

function isPerson(term: Term, { earlier, before, after }: Neighbours): boolean {
  if (term.name.endsWith("'s")) return before !== undefined || after !== undefined;
  if (!term.isCapitalised) return false;
  if (before?.role === 'person' || after?.role === 'eating' || after?.role === 'serving')
    return true;
  if (before?.role === 'and') return earlier?.role === 'person' || earlier?.role === 'self';
  // "Rice with Xacuti" may be a dish, and a spare chip is better than a lost one.
  return before?.role === 'with' && (!isFood(earlier) || earlier?.group === 'drink');
}

function isOrdinaryWord({ name }: Term, { before, hasDeterminer, after }: Neighbours): boolean {
  const isVerb =
    (!hasDeterminer && (before?.name === 'i' || before?.name === 'we')) || after?.name === 'the';
  if (isVerb || after?.name === 'of') return true;
  // Jianbing and khao ping are dishes, so "-ing" counts only inside a sentence.
  const isIntroduced =
    AROUND_A_LISTED_FOOD.has(before?.role) ||
    before?.role === 'eating' ||
    before?.role === 'amount';
  const isClosed = AROUND_A_LISTED_FOOD.has(after?.role) || after?.name === 'for';
  return name.endsWith('ing') && !(isIntroduced && isClosed);
}
