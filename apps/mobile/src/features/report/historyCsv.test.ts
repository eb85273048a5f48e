import type { PracticeHistory } from '@plinth/domain';
import { buildCheck, buildHistory, buildPainLog, buildSession } from '@plinth/domain/test';
import { parse } from 'papaparse';

import { renderHistoryCsv } from './historyCsv';

function parseExport(history: Partial<PracticeHistory>) {
  return parse<Record<string, string>>(renderHistoryCsv(buildHistory(history)), { header: true })
    .data;
}

const getExportedNote = (note: string) =>
  parseExport({ painLogs: [buildPainLog({ note })] })[0]?.note;

it('writes sessions and pain logs with ISO dates', () => {
  const session = buildSession({ id: 'abc' });
  const painLogs = [buildCheck(session, { pain: 4, flags: ['pain', 'burning'] })];

  expect(parseExport({ sessions: [session], painLogs })).toMatchObject([
    {
      record_type: 'session',
      session_id: 'abc',
      local_date: '2027-02-15',
      time_utc: '2027-02-15T17:00:00.000Z',
      practised_seconds: '120',
    },
    {
      record_type: 'pain_log',
      session_id: 'abc',
      pain_0_to_10: '4',
      pain_flags: 'pain burning',
      effort_1_to_5: '',
    },
  ]);
});

it.each(['a, "b"\nc', 'café 😀', 'a;=1+1'])('preserves the note %j', (note) => {
  expect(getExportedNote(note)).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'marks the note %j as text',
  (note) => {
    expect(getExportedNote(note)).toBe(`'${note}`);
  },
);

it('starts with a byte order mark', () => {
  expect(renderHistoryCsv(buildHistory())).toMatch(/^\uFEFFrecord_type,/);
});
