import BetterSqlite from 'better-sqlite3';

import type { Database, SqlValue } from '../src/lib/database/connection';

export interface TestDatabase extends Database {
  selectRows<Row = Record<string, SqlValue>>(sql: string): Row[];
  /** While true, SQLite itself rejects every write. */
  setReadOnly(isReadOnly: boolean): void;
  /** Rejects every write while `action` runs. */
  runReadOnly(action: () => Promise<void>): Promise<void>;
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

/** Opens real SQLite behind the interface of expo-sqlite.  */
export function openTestDatabase(filePath = ':memory:'): TestDatabase {
  const sqlite = new BetterSqlite(filePath);
  // expo-sqlite starts with both off, so the tests depend on the app's own pragmas.
  sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');

  const execAsync = (sql: string) => runQuery(() => void sqlite.exec(sql));
  const setReadOnly = (isReadOnly: boolean) => void sqlite.pragma(`query_only = ${isReadOnly}`);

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
    setReadOnly,
    async runReadOnly(action) {
      setReadOnly(true);
      await action();
      setReadOnly(false);
    },
    getBytes: () => sqlite.serialize(),
  };
}
