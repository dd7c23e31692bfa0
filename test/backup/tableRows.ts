import { getTableName } from 'drizzle-orm';
import type { Diary } from '@/diary/Diary';
import * as schema from '@/diary/schema';

/** Every row of every table, read without any of the export's code, in an order of their own. */
export function tableRows({ db }: Diary) {
  const inOrder = (a: object, b: object) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1);
  return Object.fromEntries(
    Object.values(schema).map((table) => [
      getTableName(table),
      db.select().from(table).all().sort(inOrder),
    ]),
  );
}
