import { lexicon } from './lexicon';
import { nameOf } from './nameOf';
import { splitRun } from './splitRun';
import { isFood, type Role, type Term } from './term';

const NAME_PARTS = new Set<Role>(['food', 'unknown', 'qualifier', 'variety', 'form', 'brand']);

/** Replaces each run of name words with its foods, and leaves the words around them in place. */
export function buildNames(terms: readonly Term[]): Term[] {
  const built: Term[] = [];
  let run: Term[] = [];
  for (const term of terms) {
    if (term.role === 'descriptor') continue;
    if (NAME_PARTS.has(term.role)) {
      run.push(term);
    } else if (term.role === 'free' && isFood(run.at(-1))) {
      run.push({ role: 'qualifier', name: `${nameOf(run.splice(-1))}-free` });
    } else {
      if (run.length > 0) addRun(built, run);
      run = [];
      built.push(term.role === 'emoji' ? { ...term, role: 'food' } : term);
    }
  }
  if (run.length > 0) addRun(built, run);
  return built;
}

function addRun(built: Term[], run: readonly Term[]): void {
  if (run.length === 1 && run[0].role === 'food') built.push(run[0]);
  else if (run.some(isFood))
    foodsOf(run.filter((term) => term.role !== 'brand')).forEach((food) => built.push(food));
  else addFoodless(built, run);
}

function foodsOf(run: readonly Term[]): Term[] {
  const inverted = run.length === 2 ? listedFood([run[1], run[0]]) : undefined;
  let end = run.length;
  while (isDescribing(run[end - 1])) end--;

  const foods = splitRun(run.slice(0, end))
    .filter((name) => name.some(isFood))
    .map(foodOf);
  // Food databases put the kind last: "tea peppermint".
  if (inverted && foods.length === 2 && !run[1].isPlural) return [inverted];
  return [...foods.slice(0, -1), describedAfter(foods[foods.length - 1], run.slice(end))];
}

/** Describing words with no food: they belong to the one before, as in "latte (decaf)", or stand for one. */
function addFoodless(built: Term[], run: readonly Term[]): void {
  const [food, gap] = built.slice(-2);
  if (isFood(food) && (gap?.role === 'comma' || gap?.role === 'bracket')) {
    const described = describedAfter(food, run);
    if (
      described !== food &&
      (gap.role === 'bracket' || !run[0].alone || listedFood([described]))
    ) {
      built.splice(-2, 2, described);
      return;
    }
  }
  const alone = run.find((term) => term.alone)?.alone;
  const brand = run.find((term) => term.role === 'brand');
  built.push(brand ?? { role: alone ? 'brand' : 'ordinary', name: alone ?? nameOf(run) });
}

function describedAfter(food: Term, words: readonly Term[]): Term {
  return words.filter(isDescribing).reduce((described, word) => {
    const name = [word, described];
    return listedFood(name) ?? (word.role === 'qualifier' ? foodOf(name) : described);
  }, food);
}

function isDescribing(term: Term): boolean {
  return term.role === 'qualifier' || term.role === 'variety';
}

function listedFood(terms: readonly Term[]): Term | undefined {
  return lexicon().foods.get(nameOf(terms));
}

function foodOf(terms: readonly Term[]): Term {
  const role = terms.some((term) => term.role === 'food') ? 'food' : 'unknown';
  return { ...terms[terms.length - 1], role, name: nameOf(terms) };
}
