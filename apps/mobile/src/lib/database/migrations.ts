import type { Connection } from './connection';
import { MIGRATIONS } from './schema';

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${version}`);
    this.name = 'NewerDatabaseError';
  }
}

function getMigrationSql(migrations: readonly string[], fromVersion: number): string {
  return [...migrations.slice(fromVersion), `PRAGMA user_version = ${migrations.length}`].join(';');
}

/** Sets the connection's pragmas, then applies the pending migrations in one transaction. */
export async function migrateDatabase(
  connection: Connection,
  migrations = MIGRATIONS,
): Promise<void> {
  await connection.runScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;
  await connection.runTransaction((database) =>
    database.execAsync(getMigrationSql(migrations, version)),
  );
}

/** Drops every table and recreates the schema. `secure_delete` zeroes the freed pages. */
export function eraseDatabase(connection: Connection): Promise<void> {
  return connection.runTransaction(async (database) => {
    // Newest first, so that a table is dropped before the tables it references.
    const tables = await database.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC`,
      [],
    );
    for (const { name } of tables) {
      await database.execAsync(`DROP TABLE "${name}"`);
    }
    await database.execAsync(getMigrationSql(MIGRATIONS, 0));
  });
}
