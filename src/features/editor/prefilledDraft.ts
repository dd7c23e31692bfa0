import type { Diary } from '@/diary/Diary';
import { readMeal } from '@/diary/meals/readMeals';
import { todayIn } from '@/diary/today';
import { BLANK_DRAFT, withMealAgain, type MealDraft } from '@/domain/draft/mealDraft';
import { movedToDay } from '@/domain/moment';
import { isDay } from '@/domain/time';

/**
 * The parameters of /meal/new: words to write, a day, or the id of a meal to log again. One that a
 * link repeats comes as a list.
 */
export type Prefill = Partial<Record<'text' | 'day' | 'again', string>>;

export function prefilledDraft(diary: Diary, { day, again }: Prefill): MealDraft {
  const isOtherDay = day && isDay(day) && day !== todayIn(diary);
  const moment = isOtherDay ? movedToDay(diary.clock.zone, diary.now(), day) : null;
  const blank = { ...BLANK_DRAFT, moment };
  const earlier = again && readMeal(diary, String(again));
  return earlier ? withMealAgain(blank, earlier) : blank;
}
