import { isFood, type Term } from './term';

const MOST_FOODS_IN_A_NAME = 4;

/**
 * Splits words with nothing between them into names. English puts the dish last, so each name is
 * grown leftwards from its last word: "apple | spicy chicken sandwich".
 */
export function splitRun(run: readonly Term[]): Term[][] {
  const isPair = run.filter((term) => term.role === 'food').length === 2;
  const names: Term[][] = [];
  let name: Term[] = [];
  for (let index = run.length - 1; index >= 0; index--) {
    if (name.length > 0 && !joins(run[index], name, isPair)) {
      names.push(name);
      name = [];
    }
    name.unshift(run[index]);
  }
  return [name, ...names.reverse()];
}

const MOST_TERMS_IN_A_NAME = 8;

function joins(term: Term, name: readonly Term[], isPair: boolean): boolean {
  if (name.length === MOST_TERMS_IN_A_NAME) return false;
  if (!term.group) return true;
  if (name.some((other) => other.name === term.name)) return false;
  if (name[0].role === 'form') return true;
  // "Egg toast" is a dish, and "eggs toast" a list.
  if (term.isPlural) return false;

  const foods = name.filter(isFood);
  const last = name[name.length - 1];
  if (last.role !== 'food') return foods.length === 1 && last.role === 'unknown';
  if (!last.ending) return false;
  if (isPair && last.ending.inPairAfter.includes(term.group)) return true;
  const room = last.ending.takesSeveral ? MOST_FOODS_IN_A_NAME : 2;
  return foods.length < room && last.ending.after.includes(term.group) && !isWholeDish(term);
}

/** A soup or a cake goes beside another dish, never into it. */
function isWholeDish(term: Term): boolean {
  return (
    term.group === 'dish' && term.ending?.takesSeveral === true && !term.name.endsWith(' salad')
  );
}
