import type { Diary } from '@/diary/Diary';
import { readMeal } from '@/diary/meals/readMeals';
import { saveMeal } from '@/diary/meals/writeMeals';
import { readSettings } from '@/diary/settings';
import { isSamePosition, withoutPosition } from '@/domain/draft/draftPhotos';
import { settleDraft, type MealDraft } from '@/domain/draft/mealDraft';
import type { Meal } from '@/domain/meal';

/** Allows for what changed while the editor was open: the lookup's switch, and its answer. */
export function saveDraft(
  diary: Diary,
  id: string,
  draft: MealDraft,
  opened: Meal | undefined,
): void {
  const latest = readMeal(diary, id);
  const hasStayed = isSamePosition(draft, latest);
  const mayKeepPosition = hasStayed || readSettings(diary).placeLookup;
  const input = settleDraft(mayKeepPosition ? draft : withoutPosition(draft), diary.now());

  const isNameUntouched = input.placeName === opened?.placeName;
  const { placeName } = latest && hasStayed && isNameUntouched ? latest : input;
  saveMeal(diary, id, { ...input, placeName });
}
