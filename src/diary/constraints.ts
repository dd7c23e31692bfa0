import { sql, type SQL } from 'drizzle-orm';

/** A table definition takes no parameters, so the values are written into it. */
export function oneOf(column: string, values: readonly string[]): SQL {
  return sql.raw(`${column} IN (${values.map((value) => `'${value}'`).join(', ')})`);
}

/** SQLite works the day out, so it can be indexed and can never disagree with the time. */
export function livedDayOf(instantColumn: string): SQL {
  return sql.raw(`date(${instantColumn} / 1000 + utc_offset * 60, 'unixepoch')`);
}
