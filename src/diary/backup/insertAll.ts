import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { batchesOf } from '@/domain/backup/batches';
import type { Diary } from '../Diary';

const ROWS_A_BATCH = 2000;

/**
 * Skips a row whose key the table already has. Call it inside a write. A batch goes to SQLite as one
 * JSON value, since Drizzle's `values()` builds SQL for each field and takes many times as long.
 */
export function insertAll<Table extends SQLiteTable>(
  { db }: Diary,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  const keys = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([key]) => key);
  const fields = keys.map((_, index) => sql`value ->> ${`$[${index}]`}`);

  for (const batch of batchesOf<Record<string, unknown>>(rows, ROWS_A_BATCH)) {
    const json = JSON.stringify(batch.map((row) => keys.map((key) => row[key])));
    // Without a WHERE, SQLite takes the ON of ON CONFLICT for a join's.
    const batchRows = sql`SELECT ${sql.join(fields, sql`, `)} FROM json_each(${json}) WHERE TRUE`;
    db.insert(table).select(batchRows).onConflictDoNothing().run();
  }
}
