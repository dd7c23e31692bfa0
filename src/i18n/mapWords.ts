import type { TFunction } from 'i18next';
import type { FoodStat } from '@/domain/map/foodMap';
import type { Tally } from '@/domain/map/verdict';
import { percentWords } from './percentWords';

/** "72%" */
export function loosePercent({ loose, followed }: Tally): string {
  return percentWords(loose, followed);
}

/** "13 of 18 loose · consistent · 1 hard": what always goes with a verdict. */
export function countsLine(
  t: TFunction,
  { food, loose, followed, hard, evidence }: FoodStat,
): string {
  const parts: string[] = [t('map.row.loose', { loose, followed })];
  if (evidence) parts.push(t(`verdict.evidence.${evidence}`));
  if (hard > 0) parts.push(t('map.row.hard', { hard }));
  if (food.isGeneric) parts.push(t('map.row.generic'));
  return parts.join(' · ');
}
