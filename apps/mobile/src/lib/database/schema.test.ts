import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SESSION_TEMPLATES } from '@plinth/domain';

import releasedTemplateIds from '../../../test/fixtures/released-template-ids.json';
import { openTestDatabase } from '../../../test/testDatabase';
import { createConnection } from './connection';
import { migrateDatabase } from './migrations';
import { readEntitlement } from './repositories/entitlement';
import { readLessonReads } from './repositories/lessonReads';
import { readPainLogs } from './repositories/painLogs';
import { readProfile } from './repositories/profile';
import { readScreenings } from './repositories/screenings';
import { readSessions } from './repositories/sessions';
import { readSettings } from './repositories/settings';
import { MIGRATIONS } from './schema';

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

function readFixture(version: number, extension: 'sql' | 'json'): string {
  return readFileSync(
    path.join(__dirname, `../../../test/fixtures/schema-${version}.${extension}`),
    'utf8',
  );
}

async function openFixture(version: number) {
  const connection = createConnection(openTestDatabase());
  await connection.runScript(readFixture(version, 'sql'));
  await migrateDatabase(connection);
  return connection;
}

it.each(SCHEMA_VERSIONS)('reads every record of a version %i database', async (version) => {
  const connection = await openFixture(version);

  expect({
    profile: await readProfile(connection),
    screenings: await readScreenings(connection),
    sessions: await readSessions(connection),
    painLogs: await readPainLogs(connection),
    lessonReads: await readLessonReads(connection),
    settings: await readSettings(connection),
    entitlement: await readEntitlement(connection),
  }).toEqual(JSON.parse(readFixture(version, 'json')));
});

it('still bundles every template that a stored session can name', () => {
  expect(SESSION_TEMPLATES.map(({ id }) => id)).toEqual(
    expect.arrayContaining(releasedTemplateIds),
  );
});

it.each([
  `UPDATE profile SET track = 'unknown'`,
  `UPDATE session SET week_index = 9`,
  `UPDATE session SET status = 'skipped'`,
  `UPDATE session SET local_date = '15/02/2027'`,
  `UPDATE session SET practised_seconds = planned_seconds + 1`,
  `UPDATE pain_log SET pain = 11`,
  `UPDATE pain_log SET effort = 0`,
  `UPDATE pain_log SET note = printf('%281s', 'a')`,
  `UPDATE pain_log SET session_id = 'missing'`,
  `UPDATE settings SET volume = 1.1`,
  `UPDATE settings SET reminder_times = '["01:00","02:00","03:00","04:00"]'`,
  `UPDATE entitlement SET plan = 'lifetime'`,
])('rejects %s', async (sql) => {
  const connection = await openFixture(MIGRATIONS.length);

  await expect(connection.runScript(sql)).rejects.toThrow('constraint failed');
});
