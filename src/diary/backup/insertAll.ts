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
  const fields = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([key]) => sql`value ->> ${key}`);

  for (const batch of batchesOf(rows, ROWS_A_BATCH)) {
    // Without a WHERE, SQLite takes the ON of ON CONFLICT for a join's.
    const batchRows = sql`SELECT ${sql.join(fields, sql`, `)} FROM json_each(${JSON.stringify(batch)}) WHERE TRUE`;
    db.insert(table).select(batchRows).onConflictDoNothing().run();
  }
}
