import { once } from '../once';
import { describedAfter, foodOf, foodsOf, listedFood } from './foodsOf';
import { nameOf } from './nameOf';
import { isFlavourWord, isFood, KEPT_IN_A_NAME, type Term } from './term';
import { wordSetOf } from './wordList';
import { SIZES } from './words/amounts';

const sizes = once(() => wordSetOf(SIZES));

/** Replaces each run of name words with its foods, and leaves the words around them in place. */
export function buildNames(terms: readonly Term[]): Term[] {
  const built: Term[] = [];
  let run: Term[] = [];
  for (const term of terms) {
    if (term.role === 'brand' && run.at(-1)?.role === 'food') {
      // A brand opens the next name: "toastie | Walkers crisps".
      addRun(built, run, term);
      run = [term];
    } else if (
      KEPT_IN_A_NAME.has(term.role) ||
      term.role === 'descriptor' ||
      term.role === 'brand'
    ) {
      if (run.length === 0 && isNoSugar(built, term)) built.push(term);
      else run.push(term);
    } else if (term.role === 'free' && isFood(run.at(-1))) {
      run.push({ role: 'qualifier', name: `${nameOf(run.splice(-1))}-free` });
    } else if (!isSizeInsideName(run, term)) {
      if (run.length > 0) addRun(built, run, term);
      run = [];
      built.push(term.role === 'emoji' ? { ...term, role: 'food' } : term);
    }
  }
  if (run.length > 0) addRun(built, run);
  return built;
}

/** Dictation runs on, and "coffee no sugar toast" is not about sugar toast. */
function isNoSugar(built: readonly Term[], term: Term): boolean {
  return term.name === 'sugar' && built.at(-1)?.role === 'without';
}

/** A size does not part "decaf" from its drink: "decaf grande latte", "lactose-free 5% yogurt". */
function isSizeInsideName(run: readonly Term[], { name }: Term): boolean {
  if (run.length === 0 || !(sizes().has(name) || name.endsWith('%'))) return false;
  return run.every((term) => term.role === 'qualifier');
}

function addRun(built: Term[], run: readonly Term[], next?: Term): void {
  const before = built[built.length - 1]?.role;
  if ((before === 'comma' || before === 'bracket') && describeLastFood(built, run, next)) return;
  // In "at Subway turkey sandwich" the place ends where the food begins.
  const firstFood = before === 'at' ? run.findIndex((term) => term.role === 'food') : 0;
  if (firstFood > 0) {
    built.push({ role: 'venue', name: run[0].name });
    addRun(built, run.slice(firstFood), next);
    return;
  }
  // In "not very good sushi" the "not" ends at "good".
  if (before === 'not' && run[0].role === 'descriptor') built.push(run[0]);

  if (run.length === 1 && run[0].role === 'food') built.push(run[0]);
  else if (!run.some(isFood)) built.push(standIn(run));
  else for (const food of foodsOf(run)) built.push(food);
}

/** Folds a remark into the food before it: "latte (decaf)", "rice, brown", "milk (oat)". */
function describeLastFood(built: Term[], run: readonly Term[], next?: Term): boolean {
  const food = built[built.length - 2];
  if (!isFood(food)) return false;
  const isBracketed = built[built.length - 1].name === '(' && next?.name === ')';
  const described = withRemark(food, run, isBracketed);
  if (!described || described === food) return false;
  // In "toast, decaf" the decaf is a drink of its own.
  if (run[0].alone && !isBracketed && food.group !== 'drink' && !listedFood([described]))
    return false;
  built.splice(-2, 2, described);
  return true;
}

function withRemark(food: Term, remark: readonly Term[], isBracketed: boolean): Term | undefined {
  const foods = remark.filter(isFood);
  if (foods.length === 0) return describedAfter(food, remark);
  // "Crisps, bacon flavor" has no bacon, but "tea, yogurt peach flavor" has a yogurt.
  const isFlavour = isFlavourWord(remark[remark.length - 1]) && (isBracketed || foods.length === 1);
  return isFlavour ? foodOf([...foodsOf(remark), food]) : kindOf(food, remark, isBracketed);
}

/** "Cheese, cheddar" is only cheddar, but "toast, avocado" is two foods. */
function kindOf(food: Term, run: readonly Term[], isBracketed: boolean): Term | undefined {
  if (run.length > 1 || (!isBracketed && run[0].group !== food.group)) return undefined;
  const kind = listedFood([run[0], food]);
  if (kind?.name === run[0].name) return kind;
  // "Chicken (butter)" and "tea (milk)" say what was added, not which kind it was.
  return isBracketed && kind?.group === food.group && run[0].group !== food.group
    ? kind
    : undefined;
}

/** What a run without a food stands for: "a decaf", "had Thai", "McDonald's", or nothing. */
function standIn(run: readonly Term[]): Term {
  const word =
    run.find((term) => term.alone) ??
    run.find((term) => term.role === 'brand' || term.role === 'cuisine');
  if (word?.alone) return { role: 'food', name: word.alone };
  return word ?? { role: 'ordinary', name: run[0].name };
}
