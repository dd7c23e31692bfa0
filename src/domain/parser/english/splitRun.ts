import { once } from '../once';
import { isFlavourWord, isFood, type Ending, type FoodGroup, type Term } from './term';
import { wordSetOf } from './wordList';
import { DISH_STYLES, EATEN_BY_THE_HANDFUL, FLAVOURING_DRINKS } from './words/compounds';

const styles = once(() => wordSetOf(DISH_STYLES));
const flavouringDrinks = once(() => wordSetOf(FLAVOURING_DRINKS));
const eatenByTheHandful = once(() => wordSetOf(EATEN_BY_THE_HANDFUL));
const BESIDE_A_DISH = new Set<FoodGroup | undefined>(['dish', 'bread', 'snack', 'flavour']);
const NEVER_IN_A_DRINK = /(?:sauce|dressing|gravy|ketchup|mustard|mayonnaise|salsa|vitamin)$/;

// A longer run is a list of strange words, and splitting it keeps the time in line with the text.
const MOST_TERMS_IN_A_NAME = 8;

/**
 * Splits words with nothing between them into names. English puts the dish last, so each name is
 * grown leftwards from its last word: "apple | spicy chicken sandwich".
 */
export function splitRun(run: readonly Term[]): Term[][] {
  const names: Term[][] = [];
  let name: Term[] = [];
  for (let index = run.length - 1; index >= 0; index--) {
    if (name.length > 0 && !joins(run[index], name)) {
      names.push(name);
      name = [];
    }
    name.unshift(run[index]);
  }
  return [name, ...names.reverse()];
}

/** Whether a whole run reads as one dish, though its words would stay apart in a longer list. */
export function isOneName(run: readonly Term[]): boolean {
  const foods = run.filter((term) => term.role === 'food' || term.ending);
  const ending = foods.at(-1)?.ending;
  if (foods.length > (ending?.mostFoods ?? 2) || run.length > MOST_TERMS_IN_A_NAME) return false;
  return foods.slice(0, -1).every((food, index) => {
    const next = foods[index + 1];
    if (food.name === next.name || !canDescribe(food, next)) return false;
    return fits(food, ending) || fits(food, next.ending) || isStyleOf(food, next);
  });
}

/** Whether an ending accepts a food before it: soup accepts leek. */
export function fits(food: Term, ending: Ending | undefined): boolean {
  const group = flavouringDrinks().has(food.name) ? 'flavour' : food.group;
  if (!group || !ending) return false;
  return ending.after.includes(group) || ending.aloneAfter.includes(group);
}

/** Whether a term belongs at the front of the name that follows it. */
function joins(term: Term, name: readonly Term[]): boolean {
  if (name.length === MOST_TERMS_IN_A_NAME) return false;
  if (!term.group || name[0].role === 'form') return true;
  if (name.some((other) => other.name === term.name)) return false;
  if (isFlavourWord(name[0])) return !term.isPlural;
  if (name[0].role === 'link') return !name[0].name.endsWith('ed') || canCoat(term);
  if (!canDescribe(term, name[name.length - 1])) return false;

  const foods = name.filter(isFood).length;
  const { role, ending } = name[name.length - 1];
  if (role === 'unknown') return !name.some((other) => other.role === 'food');
  if (!ending || foods >= ending.mostFoods) return false;
  return (
    ending.after.includes(term.group) || (eatenByTheHandful().has(term.name) && fits(term, ending))
  );
}

/** "Honey glazed ham" is a dish, but "eggs glazed ham" and "coffee glazed donut" are lists. */
function canCoat({ name, group, isPlural }: Term): boolean {
  return !isPlural && (group !== 'drink' || flavouringDrinks().has(name));
}

/** "Egg salad" is a dish, but "eggs salad", "soup salad" and "hot sauce beer" are lists. */
function canDescribe(food: Term, next: Term): boolean {
  if (next.group === 'drink' && NEVER_IN_A_DRINK.test(food.name)) return false;
  const isWholeDish = food.group === 'dish' && food.ending?.isDish && !food.name.endsWith(' salad');
  return !food.isPlural && !(isWholeDish && BESIDE_A_DISH.has(next.group));
}

function isStyleOf(food: Term, { group }: Term): boolean {
  return (
    styles().has(food.name) && (group === 'protein' || group === 'vegetable' || group === 'grain')
  );
}
