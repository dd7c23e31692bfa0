import { sql } from 'drizzle-orm';
import { momentIn, type Moment } from '@/domain/moment';
import type { Clock } from '@/services/Clock';
import type { Database, Orm } from '@/services/Database';
import { migrate, MIGRATIONS } from './migrate';

/** The open diary. Queries and writes are plain functions that take it as their first argument. */
export class Diary {
  readonly db: Orm;
  private readonly listeners = new Set<() => void>();
  private changeCount = 0;
  private isWriting = false;
  private erasure = new AbortController();

  /** Throws when the database cannot be read or is from a newer version, and leaves it untouched. */
  constructor(
    private readonly database: Database,
    readonly clock: Clock,
    readonly newId: () => string,
  ) {
    this.db = database.orm;
    // Deleted text is overwritten rather than left in the file's free pages.
    database.exec('PRAGMA secure_delete = ON');
    // Up to 16 MB. The map's look-ups in a long diary outgrow the default of 2.
    database.exec('PRAGMA cache_size = -16000');
    migrate(database, MIGRATIONS);
  }

  now = (): Moment => momentIn(this.clock.zone, this.clock.now());

  /** Goes up with every change. */
  revision = (): number => this.changeCount;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** One transaction, then one change notice. A write inside another joins it. */
  write<T>(change: () => T): T {
    if (this.isWriting) return change();

    let result: T;
    this.isWriting = true;
    try {
      result = this.db.transaction(change);
    } finally {
      this.isWriting = false;
    }
    this.announceChange();
    return result;
  }

  /** Take this before slow work, and write its result only if the signal has not aborted. */
  untilErased(): AbortSignal {
    return this.erasure.signal;
  }

  /** Leaves an empty diary, in a file that holds no trace of the old one. */
  erase(): void {
    const { exec } = this.database;
    const tables = this.db.all<{ name: string }>(
      sql`SELECT name FROM sqlite_master WHERE type = 'table'`,
    );
    this.erasure.abort();
    this.erasure = new AbortController();
    this.write(() => {
      exec('PRAGMA defer_foreign_keys = ON');
      for (const { name } of tables) exec(`DELETE FROM "${name}"`);
    });
    exec('VACUUM');
    exec('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  private announceChange(): void {
    this.changeCount += 1;
    for (const listener of [...this.listeners]) listener();
  }
}
