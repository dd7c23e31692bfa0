import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Connection, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database } from '@/services/Database';

export interface SqlJsDatabase extends Database {
  /** The database's file, as it would be on disk. */
  fileBytes: () => Uint8Array;
  close: () => void;
}

/** Real SQLite in memory, for the browser preview, the tests and the benchmarks. */
export async function sqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(fileBytes);
  const statements = new Map<string, Statement>();

  // Drizzle leaks a statement with every select, so they are reused, as on the phone.
  function prepare(source: string): Statement {
    const statement = statements.get(source) ?? reusable(connection.prepare(source));
    statements.set(source, statement);
    return statement;
  }

  return {
    orm: drizzle({ prepare } as Connection),
    exec: (script) => void connection.exec(script),
    fileBytes: () => {
      const bytes = connection.export();
      // Exporting reopens the connection, which forgets its statements and the diary's pragmas.
      statements.clear();
      connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      return bytes;
    },
    close: () => connection.close(),
  };
}

/** What Drizzle asks of a statement, with `free` only resetting it. */
function reusable(statement: Statement): Statement {
  return {
    run: (values) => statement.run(values),
    bind: (values) => statement.bind(values),
    step: () => statement.step(),
    get: (values) => statement.get(values),
    getAsObject: (values) => statement.getAsObject(values),
    free: () => statement.reset(),
  } as Statement;
}
