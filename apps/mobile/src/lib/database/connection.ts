import { createTaskQueue } from '../taskQueue';

export type SqlValue = string | number | null;

/** The methods of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Connection {
  /** `task` must use its `database` argument: calling this connection from it would deadlock. */
  runTransaction(task: (database: Database) => Promise<void>): Promise<void>;
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string): Promise<Row[]>;
}

/**
 * Queues all access to `database`. Without the queue, `withTransactionAsync` would take unrelated
 * concurrent statements into its transaction.
 */
export function createConnection(database: Database): Connection {
  const enqueueTask = createTaskQueue();
  return {
    runTransaction: (task) =>
      enqueueTask(() => database.withTransactionAsync(() => task(database))),
    runScript: (sql) => enqueueTask(() => database.execAsync(sql)),
    async runStatement(sql, parameters) {
      await enqueueTask(() => database.runAsync(sql, parameters));
    },
    selectRows: <Row>(sql: string) => enqueueTask(() => database.getAllAsync<Row>(sql, [])),
  };
}
