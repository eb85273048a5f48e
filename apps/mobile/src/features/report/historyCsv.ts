import type { PainLog, PracticeHistory, Session } from '@plinth/domain';
import { unparse } from 'papaparse';

const COLUMNS = [
  'record_type',
  'local_date',
  'time_utc',
  'session_id',
  'template_id',
  'kind',
  'program_week',
  'status',
  'ended_utc',
  'planned_seconds',
  'practised_seconds',
  'longest_hold_seconds',
  'discreet',
  'pain_0_to_10',
  'pain_flags',
  'effort_1_to_5',
  'note',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>>;

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula in a note of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const toIsoString = (timestamp: number) => new Date(timestamp).toISOString();

function toSessionRow(session: Session): CsvRow {
  return {
    record_type: 'session',
    local_date: session.localDate,
    time_utc: toIsoString(session.startedAt),
    session_id: session.id,
    template_id: session.templateId,
    kind: session.kind,
    program_week: session.weekIndex,
    status: session.status,
    ended_utc: toIsoString(session.endedAt),
    planned_seconds: session.plannedSeconds,
    practised_seconds: session.practisedSeconds,
    longest_hold_seconds: session.longestHoldSec,
    discreet: session.discreet,
  };
}

function toPainLogRow(painLog: PainLog): CsvRow {
  return {
    record_type: 'pain_log',
    local_date: painLog.localDate,
    time_utc: toIsoString(painLog.loggedAt),
    session_id: painLog.sessionId,
    pain_0_to_10: painLog.pain,
    pain_flags: painLog.flags.join(' '),
    effort_1_to_5: painLog.effort,
    note: painLog.note,
  };
}

/** One row for each session, then one for each pain log. `session_id` links them. */
export function renderHistoryCsv({ sessions, painLogs }: PracticeHistory): string {
  const csv = unparse(
    { fields: [...COLUMNS], data: [...sessions.map(toSessionRow), ...painLogs.map(toPainLogRow)] },
    // Notes are always quoted, because some locales also split cells at a semicolon.
    { escapeFormulae: FORMULA_PATTERN, quotes: COLUMNS.map((column) => column === 'note') },
  );
  return BYTE_ORDER_MARK + csv;
}
