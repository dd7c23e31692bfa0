import { between, desc, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { HealthDay, HealthMetric } from '@/domain/health';
import type { Day, Period } from '@/domain/time';
import type { Diary } from '../Diary';
import { healthDays } from '../schema';

export function readHealthDays({ db }: Diary, { first, last }: Period): HealthDay[] {
  return db
    .select()
    .from(healthDays)
    .where(between(healthDays.day, first, last))
    .orderBy(healthDays.day)
    .all();
}

/** The latest day with this metric, or with any. */
export function readLastHealthDay({ db }: Diary, metric?: HealthMetric): Day | undefined {
  return db
    .select({ day: healthDays.day })
    .from(healthDays)
    .where(metric && isNotNull(healthDays[metric]))
    .orderBy(desc(healthDays.day))
    .limit(1)
    .all()
    .at(0)?.day;
}

/**
 * From `exactFrom` on, the diary comes to hold exactly `days`, so a wrong weight that was deleted
 * in the store goes here too. Earlier days keep what the store lacks, as it may on a new phone.
 */
export function saveHealthDays(diary: Diary, days: HealthDay[], exactFrom: Day): void {
  const set = {
    steps: newOrKept('steps'),
    exerciseMin: newOrKept('exerciseMin'),
    sleepMin: newOrKept('sleepMin'),
    weightKg: newOrKept('weightKg'),
  };
  diary.write(() => {
    diary.db.delete(healthDays).where(gte(healthDays.day, exactFrom)).run();
    diary.db
      .insert(healthDays)
      .values(days)
      .onConflictDoUpdate({ target: healthDays.day, set })
      .run();
  });
}

function newOrKept(metric: HealthMetric): SQL {
  const column = healthDays[metric];
  return sql`coalesce(excluded.${sql.identifier(column.name)}, ${column})`;
}
