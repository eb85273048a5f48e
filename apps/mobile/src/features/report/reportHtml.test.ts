import assert from 'node:assert';

import { buildReport, getRecentDateRange, type PainLog } from '@plinth/domain';
import {
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '@plinth/domain/test';

import { listTableRows } from '../../../test/htmlText';
import { createDateFormatter } from '../../lib/format/dates';
import { renderReportHtml } from './reportHtml';

function renderHtml(painLogs: PainLog[]): string {
  const screenings = [
    buildScreening({ goal: 'postSurgery', weeksSinceSurgery: 2, screenedAt: getTimeDaysAgo(27) }),
  ];
  const report = buildReport(
    buildHistory({ screenings, sessions: buildSessions(1), painLogs }),
    getRecentDateRange(28, NOW),
    NOW,
  );
  assert(report);
  return renderReportHtml(report, createDateFormatter('en-GB', true));
}

it('opens with the period, goal, track and weeks since surgery', () => {
  expect(listTableRows(renderHtml([])).slice(0, 4)).toEqual([
    ['Period', '19 Jan 2027 – 15 Feb 2027'],
    ['Goal', 'After prostate surgery'],
    ['Track', 'Strengthen (mostly contractions, with relaxation)'],
    ['Weeks since surgery', '5'],
  ]);
});

it('escapes markup in a note', () => {
  const html = renderHtml([buildPainLog({ note: '</td><img src="x"> & more' })]);

  expect(html).toContain('<td>&lt;/td&gt;&lt;img src=&quot;x&quot;&gt; &amp; more</td>');
});

it('lists the 8 latest dates of a warning sign and counts the rest', () => {
  const painLogs = Array.from({ length: 10 }, (_, index) =>
    buildPainLog({ flags: ['bleeding'], loggedAt: getTimeDaysAgo(9 - index) }),
  );

  expect(renderHtml(painLogs)).toMatch(
    /Bleeding<\/th><td>15 Feb 2027; [^<]*; 8 Feb 2027 and 2 earlier</,
  );
});

it('lists every one of 200 pain logs', () => {
  const notes = Array.from({ length: 200 }, (_, index) => `Entry ${index}`);

  const rows = listTableRows(renderHtml(notes.map((note) => buildPainLog({ note }))));

  expect(rows.slice(-200).map((cells) => cells.at(-1))).toEqual(notes);
});
