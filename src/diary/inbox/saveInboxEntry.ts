import { and, eq, gt, lt, or, type Column, type SQL } from 'drizzle-orm';
import { BLANK_DRAFT, settleDraft } from '@/domain/draft/mealDraft';
import type { InboxEntry } from '@/domain/inbox/inboxEntry';
import type { MealInput } from '@/domain/meal';
import type { Moment } from '@/domain/moment';
import { bareMovement } from '@/domain/movement';
import type { Instant } from '@/domain/time';
import { DOUBLE_TAP_MS } from '@/domain/doubleTap';
import type { Diary } from '../Diary';
import { describedMeal } from '../meals/describedMeal';
import { saveMeal } from '../meals/writeMeals';
import { saveMovement } from '../movements/writeMovements';
import { meals, movements } from '../schema';

/**
 * Leaves out an entry that the diary has already, which the user may have edited since, and the
 * second half of a double tap. The diary is asked, because the halves can come in separately.
 */
export function saveInboxEntry(diary: Diary, entry: InboxEntry): void {
  const { id, at, utcOffset } = entry;
  const moment = { at, utcOffset };
  const isNew = (table: typeof meals | typeof movements, firstTap?: SQL): boolean =>
    diary.db
      .select({ id: table.id })
      .from(table)
      .where(or(eq(table.id, id), firstTap))
      .all().length === 0;

  switch (entry.kind) {
    case 'movement':
      if (isNew(movements, withinADoubleTap(movements.at, at)))
        saveMovement(diary, id, bareMovement(entry.bristol, moment));
      break;
    case 'meal':
      if (isNew(meals)) saveMeal(diary, id, describedMeal(diary, entry.text, moment));
      break;
    case 'drink':
      if (isNew(meals, and(withinADoubleTap(meals.eatenAt, at), eq(meals.text, entry.text))))
        saveMeal(diary, id, drinkOf(entry.text, moment));
      break;
  }
}

/** It is one of the user's foods, however the parser would read a name that they chose. */
function drinkOf(name: string, moment: Moment): MealInput {
  const foods = [{ name, source: 'parsed' as const }];
  return settleDraft({ ...BLANK_DRAFT, text: name, foods, isDrink: true }, moment);
}

function withinADoubleTap(time: Column, at: Instant): SQL | undefined {
  return and(gt(time, at - DOUBLE_TAP_MS), lt(time, at + DOUBLE_TAP_MS));
}
