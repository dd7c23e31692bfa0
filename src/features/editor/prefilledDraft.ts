import type { Diary } from '@/diary/Diary';
import { readKnownFoods } from '@/diary/foods/knownFoods';
import { readMeal } from '@/diary/meals/readMeals';
import { withText } from '@/domain/draft/draftFoods';
import { BLANK_DRAFT, withMealAgain, type MealDraft } from '@/domain/draft/mealDraft';
import { movedToDay } from '@/domain/moment';
import { isDay } from '@/domain/time';

/** The parameters of /meal/new: words to start with, a day, or the id of a meal to log again. */
export type Prefill = Partial<Record<'text' | 'day' | 'again', string>>;

export function prefilledDraft(diary: Diary, { text, day, again }: Prefill): MealDraft {
  const moment = day && isDay(day) ? movedToDay(diary.clock.zone, diary.now(), day) : null;
  const blank = { ...BLANK_DRAFT, moment };

  // A link can repeat a parameter, which then comes as a list.
  const earlier = again && readMeal(diary, String(again));
  if (earlier) return withMealAgain(blank, earlier);
  return text ? withText(blank, String(text), readKnownFoods(diary)) : blank;
}
