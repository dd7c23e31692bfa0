import type { TFunction } from 'i18next';
import { worstType } from '@/domain/bristol';
import type { HabitDay } from '@/domain/habit/habitDays';

/** "worst: type 7", "meals only, no movement" or "nothing logged" */
export function howTheDayWent(t: TFunction, { isLogged, types }: HabitDay): string {
  const type = worstType(types);
  if (type) return t('calendar.day.worst', { type });
  return t(isLogged ? 'calendar.day.onlyMeals' : 'calendar.day.nothing');
}
