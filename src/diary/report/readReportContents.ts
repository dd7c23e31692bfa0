import { count, eq } from 'drizzle-orm';
import { countTypes, type TypeCounts } from '@/domain/bristol';
import type { Period } from '@/domain/time';
import { inPeriod } from '../days';
import type { Diary } from '../Diary';
import { meals, movements, photos } from '../schema';

export interface ReportContents {
  mealCount: number;
  movementCount: number;
  typeCounts: TypeCounts;
  photoCounts: { meal: number; movement: number };
}

/** Counts what a PDF would hold without reading it, since this runs at each turn of a date wheel. */
export function readReportContents({ db }: Diary, period: Period): ReportContents {
  const [allMeals] = db.select({ count: count() }).from(meals).where(inPeriod(meals, period)).all();
  const types = db
    .select({ bristol: movements.bristol })
    .from(movements)
    .where(inPeriod(movements, period))
    .all()
    .map((movement) => movement.bristol);

  function photoCount(
    table: typeof meals | typeof movements,
    owner: 'mealId' | 'movementId',
  ): number {
    return db
      .select({ count: count() })
      .from(table)
      .innerJoin(photos, eq(photos[owner], table.id))
      .where(inPeriod(table, period))
      .all()[0].count;
  }

  return {
    mealCount: allMeals.count,
    movementCount: types.length,
    typeCounts: countTypes(types),
    photoCounts: {
      meal: photoCount(meals, 'mealId'),
      movement: photoCount(movements, 'movementId'),
    },
  };
}
