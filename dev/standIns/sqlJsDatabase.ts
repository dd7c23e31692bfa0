import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database } from '@/services/Database';

export interface SqlJsDatabase extends Database {
  /** The database's file, as it would be on disk. */
  fileBytes: () => Uint8Array;
}

/** Real SQLite in memory, for the browser preview, the tests and the benchmarks. */
export async function sqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(fileBytes);

  return {
    orm: drizzle(connection),
    exec: (script) => void connection.exec(script),
    fileBytes: () => {
      const bytes = connection.export();
      // Exporting reopens the connection, which forgets the pragmas that the diary set.
      connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      return bytes;
    },
  };
}
