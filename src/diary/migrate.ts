import { sql } from 'drizzle-orm';
import type { Database } from '@/services/Database';
import firstTables from './migrations/0000_first_tables.sql';

/** A diary's format version is the number of these that it has had. Released ones never change. */
export const MIGRATIONS: readonly string[] = [firstTables];

export class NewerDiaryError extends Error {}

export function formatVersionOf({ orm }: Database): number {
  return orm.all<{ user_version: number }>(sql`PRAGMA user_version`)[0].user_version;
}

/** Brings the database up to date in one transaction, so a failure leaves it as it was. */
export function migrate(database: Database, migrations: readonly string[]): void {
  const { orm, exec } = database;
  const version = formatVersionOf(database);
  if (version > migrations.length) {
    throw new NewerDiaryError(
      `The diary has format ${version}; this app knows ${migrations.length}`,
    );
  }

  if (version < migrations.length) {
    // With foreign keys on, rebuilding a table would delete the rows that refer to it.
    exec('PRAGMA foreign_keys = OFF');
    orm.transaction(() => {
      for (const script of migrations.slice(version)) exec(script);
      exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  exec('PRAGMA foreign_keys = ON');
}
