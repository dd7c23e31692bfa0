import { withText } from '@/domain/draft/draftFoods';
import { BLANK_DRAFT, settleDraft } from '@/domain/draft/mealDraft';
import type { MealInput } from '@/domain/meal';
import type { Moment } from '@/domain/moment';
import type { Diary } from '../Diary';
import { readKnownFoods } from '../foods/knownFoods';

/** The meal that typing `text` into a blank editor would make. */
export function describedMeal(diary: Diary, text: string, moment: Moment): MealInput {
  return settleDraft(withText(BLANK_DRAFT, text, readKnownFoods(diary)), moment);
}
