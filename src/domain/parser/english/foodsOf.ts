import { lexicon } from './lexicon';
import { nameOf } from './nameOf';
import { isOneName, splitRun } from './splitRun';
import { isFlavourWord, isFood, KEPT_IN_A_NAME, type Term } from './term';

const LONG_WORD_IN_ING = /.{4}ing$/;

/** The foods in a run of name words that holds at least one. */
export function foodsOf(run: readonly Term[]): Term[] {
  const end = endOfLastName(run);
  const words = run.slice(0, end).filter((_, index) => isKept(run, index));

  const isOne = words.length === 1 || isOneName(words);
  const foods = isOne
    ? [foodOf(words)]
    : splitRun(words)
        .filter((name) => name.some(isFood))
        .map(foodOf);
  // Food databases put the kind last: "tea peppermint".
  const mayBeInverted = foods.length > 1 && !foods[foods.length - 1].isPlural;
  const inverted = mayBeInverted && listedFood([...foods.slice(1), foods[0]]);
  if (inverted) return [inverted];
  if (end < run.length) foods.push(describedAfter(foods.splice(-1)[0], run.slice(end)));
  return foods;
}

/** A name ends with a food, or with a form of one such as "onion powder". The rest describes it. */
function endOfLastName(run: readonly Term[]): number {
  let end = run.length;
  while (!isFood(run[end - 1]) && !(run[end - 1].role === 'form' && isFood(run[end - 2]))) end--;
  return end;
}

/** A food with the words typed after it put in front: "eggs scrambled", "bread gluten free". */
export function describedAfter(food: Term, words: readonly Term[]): Term {
  return words.reduce((described, word) => {
    const name = [word, described];
    const isNew = word.role === 'qualifier' && !described.name.includes(word.name);
    return listedFood(name) ?? (isNew ? foodOf(name) : described);
  }, food);
}

export function listedFood(terms: readonly Term[]): Term | undefined {
  return lexicon().foods.get(nameOf(terms));
}

export function foodOf(terms: readonly Term[]): Term {
  if (terms.length === 1 && terms[0].role === 'food') return terms[0];
  const role = terms.some((term) => term.role === 'food') ? 'food' : 'unknown';
  const name = nameOf(terms.filter((term) => !isFlavourWord(term)));
  return lexicon().foods.get(name) ?? { ...terms[terms.length - 1], role, name };
}

function isKept(run: readonly Term[], index: number): boolean {
  const { role, name } = run[index];
  // Without its brand, a "Nature Valley bar" would be only a bar.
  if (role === 'brand') return run[index + 1]?.name === 'bar';
  // Before a food it is an amount: "half bar chocolate".
  if (index === 0 && (name === 'bar' || name === 'loaf')) return !run.slice(1).some(isFood);
  // Before a food it is a verb: "reintroducing garlic".
  if (role === 'unknown' && LONG_WORD_IN_ING.test(name)) return run[index + 1]?.role !== 'food';
  if (role === 'form') return isFood(run[index - 1]);
  return KEPT_IN_A_NAME.has(role);
}
