import BetterSqlite from 'better-sqlite3';

import type { Database, SqlValue } from '../src/lib/database/connection';

export interface TestDatabase extends Database {
  selectRows<Row = Record<string, SqlValue>>(sql: string): Row[];
  /** While true, SQLite itself rejects every write. */
  setReadOnly(isReadOnly: boolean): void;
  /** Returns the bytes of the database file. */
  getBytes(): Buffer;
}

/** Errors from the native addon belong to another realm, so `toThrow` would not recognise them. */
async function runQuery<Result>(query: () => Result): Promise<Result> {
  try {
    return query();
  } catch (error) {
    throw new Error(String(error));
  }
}

/** Opens real SQLite behind the interface of expo-sqlite. `source` is a path or a file's bytes. */
export function openTestDatabase(source: string | Buffer = ':memory:'): TestDatabase {
  const sqlite = new BetterSqlite(source);
  // expo-sqlite starts with both off, so the tests depend on the app's own pragmas.
  sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');

  const execAsync = (sql: string) => runQuery(() => void sqlite.exec(sql));

  return {
    execAsync,
    runAsync: (sql, parameters) => runQuery(() => sqlite.prepare(sql).run(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runQuery(() => sqlite.prepare(sql).all(parameters) as Row[]),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    selectRows: <Row>(sql: string) => sqlite.prepare(sql).all() as Row[],
    setReadOnly: (isReadOnly) => void sqlite.pragma(`query_only = ${isReadOnly}`),
    getBytes: () => sqlite.serialize(),
  };
}
