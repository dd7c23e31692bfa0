import type { Diary } from '@/diary/Diary';
import type { BristolType } from '@/domain/bristol';
import { plusDays } from '@/domain/time';
import { addMeal, addMovement } from './aDiary';

/** For each type, that meal at 08:00 and a movement of the type at 11:00, on a day of their own. */
export function addFollowedMeals(diary: Diary, meals: [text: string, types: BristolType[]][]) {
  let day = '2026-01-01';
  for (const [text, types] of meals) {
    for (const type of types) {
      addMeal(diary, `${day} 08:00`, text);
      addMovement(diary, `${day} 11:00`, type);
      day = plusDays(day, 1);
    }
  }
}
