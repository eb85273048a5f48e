import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildHistory, buildPainLog, buildSessions } from '@plinth/domain/test';

import { seedDatabase } from '../../../dev/seedDatabase';
import { openTestDatabase } from '../../../test/testDatabase';
import { createConnection } from './connection';
import { eraseDatabase, migrateDatabase, NewerDatabaseError } from './migrations';
import { MIGRATIONS } from './schema';

const NOTE = 'A private note';

async function openPopulatedDatabase(filePath?: string) {
  const database = openTestDatabase(filePath);
  const painLogs = Array.from({ length: 100 }, () => buildPainLog({ note: NOTE.repeat(15) }));
  await seedDatabase(database, { history: buildHistory({ sessions: buildSessions(3), painLogs }) });
  return { database, connection: createConnection(database) };
}

it('applies only the pending migrations', async () => {
  const { database, connection } = await openPopulatedDatabase();

  await migrateDatabase(connection, [
    ...MIGRATIONS,
    'ALTER TABLE session ADD rating INTEGER DEFAULT 1',
  ]);

  expect(database.selectRows('SELECT sum(rating) AS total FROM session')).toEqual([{ total: 3 }]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const { database, connection } = await openPopulatedDatabase();
  const originalBytes = database.getBytes();

  const migration = migrateDatabase(connection, [
    ...MIGRATIONS,
    'DELETE FROM session',
    'INVALID SQL',
  ]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(database.getBytes().equals(originalBytes)).toBe(true);
});

it('refuses a database from a newer version and leaves it unchanged', async () => {
  const { database, connection } = await openPopulatedDatabase();
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = database.getBytes();

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(database.getBytes().equals(originalBytes)).toBe(true);
});

it('leaves no note readable in any file after erasing', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'plinth-'));
  const { connection } = await openPopulatedDatabase(path.join(directory, 'plinth.db'));

  await eraseDatabase(connection);

  const fileContents = readdirSync(directory).map((name) =>
    readFileSync(path.join(directory, name)),
  );
  rmSync(directory, { recursive: true });
  expect(Buffer.concat(fileContents).includes(NOTE)).toBe(false);
});
