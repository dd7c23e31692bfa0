import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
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
  return { orm: drizzle(connection), exec: (script) => connection.execSync(script) };
}
