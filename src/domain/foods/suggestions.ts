import { distinctBy } from '../collections';
import type { Food } from '../food';
import type { MealInput } from '../meal';
import type { KnownFood } from '../parser/parseMeal';
import { spellingOffer } from '../parser/spellingOffer';
import { completionsOf, likelyFoods, SUGGESTION_COUNT } from './likelyFoods';
import type { EatenFood, Eating } from './ranking';

const STARTS_WITH_A_LETTER = /^\p{L}/u;

export interface TextRange {
  start: number;
  end: number;
}

/** One more food, unless it replaces or corrects something. */
export interface Suggestion {
  name: string;
  /** The half-typed words that it takes the place of. */
  replaces?: TextRange;
  /** The misspelt chip that it takes the place of. */
  corrects?: string;
}

export interface Writing extends Pick<MealInput, 'text' | 'slot' | 'foods' | 'removedFoods'> {
  /** Where the last keystroke left the cursor. Undefined when nothing is being typed. */
  cursor: number | undefined;
}

/** The editor's chips: completions of a half-typed word, or else corrections and likely next foods. */
export function suggestionsFor(
  writing: Writing,
  eating: Eating,
  known: readonly KnownFood[],
): Suggestion[] {
  const { text, slot, cursor = 0 } = writing;
  const chosen = eating.foods.filter(({ name }) => writing.foods.some((own) => own.name === name));
  const occasion = { slot, chosenIds: chosen.map((food) => food.id) };

  const typed = STARTS_WITH_A_LETTER.test(text.slice(cursor)) ? '' : text.slice(0, cursor);
  const isSpeltOut = ({ name }: Food): boolean => ` ${typed.toLowerCase()}`.endsWith(` ${name}`);
  const completions = completionsOf(typed, eating, occasion)
    .filter(({ food }) => !isSpeltOut(food))
    .map(({ food, start }) => ({ name: food.name, replaces: { start, end: cursor } }));
  // "chicken" may be the whole food or the start of chicken soup, so it gets both kinds.
  if (completions.length > 0 && !chosen.some(isSpeltOut)) return completions;

  const foods = withoutRefused(eating.foods, writing);
  const additions = likelyFoods({ ...eating, foods }, occasion).map(({ name }) => ({ name }));
  const all = [...completions, ...correctionsOf(writing, known), ...additions];
  return distinctBy(all, ({ name }) => name).slice(0, SUGGESTION_COUNT);
}

/** A near miss is only ever offered: beet is not beef. */
function correctionsOf({ foods }: Writing, known: readonly KnownFood[]): Suggestion[] {
  return foods.flatMap(({ name: corrects }) => {
    const name = spellingOffer(corrects, known);
    return name === undefined ? [] : { name, corrects };
  });
}

/** Neither a removed chip nor the butter of "no butter" is offered back. */
function withoutRefused(foods: readonly EatenFood[], writing: Writing): EatenFood[] {
  const text = ` ${writing.text.toLowerCase()}`;
  const uneaten = writing.foods.reduce((rest, { name }) => rest.replace(name, ' '), text);
  return foods.filter(
    ({ name }) => !writing.removedFoods.includes(name) && !uneaten.includes(` ${name}`),
  );
}

/** Where an edit ended, which is where it left the cursor. */
export function cursorAfterEdit(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.length - tail;
}
