import { buildReport, type Report } from '@/domain/report/buildReport';
import type { Period } from '@/domain/time';
import type { Diary } from '../Diary';
import { readKnownFoods } from '../foods/knownFoods';
import { readMealsIn } from '../meals/readMeals';
import { readMovementsIn } from '../movements/readMovements';

export function readReport(diary: Diary, period: Period): Report {
  return buildReport(period, {
    foods: readKnownFoods(diary),
    meals: readMealsIn(diary, period),
    movements: readMovementsIn(diary, period),
  });
}
