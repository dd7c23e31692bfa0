import { withFood, withFoodRenamed, withText } from '../draft/draftFoods';
import type { MealDraft } from '../draft/mealDraft';
import type { KnownFood } from '../parser/parseMeal';
import type { Suggestion, TextRange } from './suggestions';

const OPEN_ENDING =
  /(?:[,.;:!?+&]|\b(?:and|with|on|in|of|plus|an?|some)|\bw\/|[랑와과에]|하고|그리고)$/i;

/** The draft after a tap on a suggestion. All but a correction are written into its text. */
export function withSuggestion(
  draft: MealDraft,
  { name, replaces, corrects }: Suggestion,
  known: readonly KnownFood[],
): MealDraft {
  if (corrects) return withFoodRenamed(draft, corrects, name);

  const wanting = { ...draft, removedFoods: draft.removedFoods.filter((other) => other !== name) };
  // The sentence decides whether a completed food was eaten: "no bu" becomes "no butter".
  if (replaces) return withText(wanting, completed(draft.text, replaces, name), known);

  const written = withText(wanting, leadingOn(draft) + name, known);
  const added = withFood(wanting, { name, source: 'manual' });
  if (namesOf(written) === namesOf(added)) return written;
  // The sentence would give other foods than those chosen, so the chip alone is added.
  return draft.text.trim() === '' ? { ...added, text: name } : added;
}

function completed(text: string, { start, end }: TextRange, name: string): string {
  const isCapital = text[start] === name[0].toUpperCase();
  return text.slice(0, start) + (isCapital ? text[start] + name.slice(1) : name) + text.slice(end);
}

/** The text, with what must stand between it and one more food. */
function leadingOn({ text, foods }: MealDraft): string {
  const words = text.trimEnd();
  if (words === '') return '';
  if (text.endsWith('\n')) return text;
  // 사과 ends like 밥과, but is a food.
  const isOpen = OPEN_ENDING.test(words) && !foods.some((food) => words.endsWith(food.name));
  return isOpen || foods.length === 0 ? `${words} ` : `${words}, `;
}

function namesOf({ foods }: MealDraft): string {
  return JSON.stringify(foods.map((food) => food.name).sort());
}
