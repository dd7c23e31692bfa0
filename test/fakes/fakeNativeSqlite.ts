import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

let sqlJs;

class NativeDatabase {
  connection = new sqlJs.Database();

  initSync() {}

  execSync(script: string) {
    this.connection.exec(script);
  }

  prepareSync(statement: NativeStatement, source: string) {
    statement.prepared = this.connection.prepare(source);
  }
}

class NativeStatement {
  prepared;

  /** Takes one step only, so a statement that has rows left is still running, as on a phone. */
  runSync(_database: NativeDatabase, values: object) {
    this.prepared.bind(Object.values(values));
    return { firstRowValues: this.stepSync() ?? [] };
  }

  stepSync() {
    return this.prepared.step() ? this.prepared.get() : null;
  }

  getAllSync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }

  getColumnNamesSync() {
    return this.prepared.getColumnNames();
  }
}

/** expo-sqlite's native side, on sql.js. Its JavaScript and Drizzle's Expo driver run on top. */
export const fakeNativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsSync: () => {},
};

export async function loadSqlite() {
  sqlJs = await initSqlJs();
}
