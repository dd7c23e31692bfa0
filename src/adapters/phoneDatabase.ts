import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { Database } from '@/services/Database';
import { privateFolder } from './privateFolder';

/** Where expo-sqlite keeps its files. */
const SQLITE_FOLDER = 'SQLite';

/** Opens once: on Android, releasing a second handle to the same file closes the first too. */
export function phoneDatabase(fileName: string): () => Database {
  let database: Database | undefined;
  return () => (database ??= open(fileName));
}

function open(fileName: string): Database {
  privateFolder(SQLITE_FOLDER);
  const connection = openDatabaseSync(fileName);
  return {
    orm: drizzle(reusingStatements(connection)),
    exec: (script) => connection.execSync(script),
  };
}

/**
 * Drizzle asks a connection only to prepare statements, one for every query that is run. Neither it
 * nor expo-sqlite ever frees them, so memory would grow for as long as the app lives.
 */
function reusingStatements(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  function prepareSync(source: string): SQLiteStatement {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }
  return { prepareSync } as SQLiteDatabase;
}
