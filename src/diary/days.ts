import { between, desc, lt, max, min, sql, type SQL } from 'drizzle-orm';
import type { Day, Period } from '@/domain/time';
import type { Diary } from './Diary';
import { meals, movements } from './schema';

type EntryTable = typeof meals | typeof movements;

const DAYS_A_PAGE = 10;

export function inPeriod(table: EntryTable, { first, last }: Period): SQL {
  return between(table.day, first, last);
}

/** A page holds whole days that have an entry, so that a heading never counts half a day. */
export function onPageBefore(diary: Diary, table: EntryTable, before: Day | undefined): SQL {
  const days = diary.db
    .selectDistinct({ day: table.day })
    .from(table)
    .where(before ? lt(table.day, before) : undefined)
    .orderBy(desc(table.day))
    .limit(DAYS_A_PAGE)
    .all();
  if (days.length === 0) return sql`FALSE`;
  return inPeriod(table, { first: days[days.length - 1].day, last: days[0].day });
}

/** From the day of the first entry of either kind to that of the last. */
export function readLoggedPeriod({ db }: Diary): Period | undefined {
  // SQLite answers a lone min or max from the index, but reads every row for both together.
  const ends = [meals, movements]
    .flatMap((table) =>
      [min, max].flatMap((end) =>
        db
          .select({ day: end(table.day) })
          .from(table)
          .all(),
      ),
    )
    .flatMap(({ day }) => day ?? [])
    .sort();
  return ends.length === 0 ? undefined : { first: ends[0], last: ends[ends.length - 1] };
}
