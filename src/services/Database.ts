import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Orm = BaseSQLiteDatabase<'sync', unknown>;

/** One open SQLite connection. */
export interface Database {
  orm: Orm;
  /**
   * Runs statements to their end. Pragmas and scripts go here: Drizzle's Expo driver leaves a
   * statement that returns a row running, after which COMMIT and VACUUM fail.
   */
  exec: (script: string) => void;
}
