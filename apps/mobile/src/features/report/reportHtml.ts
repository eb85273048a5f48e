import type { PainLog, PeriodSummary, Report, WarningSign } from '@plinth/domain';

import type { DateFormatter } from '../../lib/format/dates';
import { GOAL_LABELS, PAIN_FLAG_LABELS, TRACK_LABELS } from '../../lib/format/labels';
import { formatPercent, SECONDS_PER_MINUTE } from '../../lib/format/numbers';
import { renderDataTable, renderKeyValueTable } from './htmlTables';
import { formatLongestHold, formatSessionCounts, WARNING_SIGN_LABELS } from './reportText';

/** Keeps the summary on page 1. The pain log lists every entry. */
const MAX_WARNING_DATE_COUNT = 8;

const TRACK_DESCRIPTIONS = {
  strengthen: 'mostly contractions, with relaxation',
  balanced: 'contractions and relaxation in equal parts',
  releaseFirst: 'relaxation and breathing; contractions optional from week 3',
};

// Black on white with no backgrounds, which iOS can omit when it prints.
const STYLES = `
  body { margin: 0; color: black; font: 10.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0 0 8pt; font-size: 18pt; }
  h2 { margin: 16pt 0 4pt; font-size: 12.5pt; break-after: avoid; }
  p { margin: 6pt 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid gray; text-align: left; vertical-align: top; }
  thead th { border-bottom: 1.25pt solid black; vertical-align: bottom; white-space: pre; }
  td:first-child { white-space: nowrap; }
  .summary th { width: 28%; }
  .weeks tr > :not(:first-child) { text-align: right; }
  .pain td:last-child { width: 42%; white-space: pre-wrap; overflow-wrap: anywhere; }
  .method { font-size: 9pt; }
`;

function renderSummary({ goal, track, weeksSinceSurgery, total }: Report, dates: DateFormatter) {
  return renderKeyValueTable([
    ['Period', `${dates.formatFullDate(total.startDate)} – ${dates.formatFullDate(total.endDate)}`],
    ['Goal', GOAL_LABELS[goal]],
    ['Track', `${TRACK_LABELS[track]} (${TRACK_DESCRIPTIONS[track]})`],
    ['Weeks since surgery', weeksSinceSurgery ?? 'Not applicable'],
    ['Adherence', `${formatPercent(total.adherence)} (${formatSessionCounts(total)})`],
  ]);
}

function renderWarningSigns(warningSigns: WarningSign[], dates: DateFormatter) {
  if (warningSigns.length === 0) return '<p>None reported in this period.</p>';
  return renderKeyValueTable(
    warningSigns.map((sign) => {
      const latestDates = sign.dates.slice(-MAX_WARNING_DATE_COUNT).reverse();
      const omittedCount = sign.dates.length - latestDates.length;
      const suffix = omittedCount > 0 ? ` and ${omittedCount} earlier` : '';
      return [
        WARNING_SIGN_LABELS[sign.kind],
        latestDates.map(dates.formatFullDate).join('; ') + suffix,
      ];
    }),
  );
}

function renderWeeks(weeks: PeriodSummary[], dates: DateFormatter) {
  return renderDataTable(
    'weeks',
    ['Week', 'Planned', 'Completed', 'Partial', 'Adherence', 'Minutes', 'Longest hold'],
    weeks.map((week) => [
      `${dates.formatShortDate(week.startDate)} – ${dates.formatFullDate(week.endDate)}`,
      week.plannedCount,
      week.completedCount,
      week.partialCount,
      formatPercent(week.adherence),
      Math.round(week.practisedSeconds / SECONDS_PER_MINUTE),
      formatLongestHold(week),
    ]),
  );
}

function renderPainLogs(painLogs: PainLog[], dates: DateFormatter) {
  if (painLogs.length === 0) return '<p>No entries in this period.</p>';
  return renderDataTable(
    'pain',
    ['Date', 'Logged', 'Pain\n0–10', 'Signs', 'Effort\n1–5', 'Note'],
    painLogs.map((painLog) => [
      dates.formatFullDate(painLog.localDate),
      painLog.sessionId === null ? 'Separately' : 'Session',
      painLog.pain,
      painLog.flags.map((flag) => PAIN_FLAG_LABELS[flag]).join(', '),
      painLog.effort ?? '',
      painLog.note,
    ]),
  );
}

export function renderReportHtml(report: Report, dates: DateFormatter): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Plinth report</title><style>${STYLES}</style></head>
<body>
<h1>Pelvic floor practice report</h1>
${renderSummary(report, dates)}
<p class="method">All entries are self-reported in the Plinth app, which is not a medical device.
Holds are timed by the app, not measured. Two sessions are planned each day, and a partial session
counts as half. Goal, track and weeks since surgery are as of the last day of the period.</p>
<h2>Warning signs</h2>
${renderWarningSigns(report.warningSigns, dates)}
<h2>Practice by week</h2>
${renderWeeks(report.weeks, dates)}
<h2>Pain log</h2>
${renderPainLogs(report.painLogs, dates)}
</body>
</html>`;
}
