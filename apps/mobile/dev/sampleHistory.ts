import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getStartOfDate,
  getTemplateSeconds,
  getWeekTemplates,
  HOUR_MS,
  INITIAL_HOLD_SECONDS,
  MAX_HOLD_SECONDS,
  MINUTE_MS,
  type PainLog,
  type PracticeHistory,
  PROGRAM_WEEK_COUNT,
  type ScreeningAnswers,
  type Session,
  toLocalDate,
  type Track,
  usesHoldTarget,
} from '@plinth/domain';
import { buildCheck, buildScreening, buildSession } from '@plinth/domain/test';

const SESSION_HOURS = [8, 19];
const PARTIAL_SESSION_INTERVAL = 9;
const PAIN_SIGNAL_INTERVAL = 41;

interface SampleHistoryOptions {
  now: number;
  /** Two sessions are practised on each of this many days, ending yesterday. */
  dayCount: number;
  answers?: Partial<ScreeningAnswers>;
  maxWeekIndex?: number;
}

function buildSampleSession(
  track: Track,
  weekIndex: number,
  sessionIndex: number,
  startedAt: number,
): Session {
  const templates = getWeekTemplates(track, weekIndex);
  const template = templates[sessionIndex % templates.length];
  if (!template) throw new RangeError(`Week ${weekIndex} of track ${track} has no templates`);
  const holdSeconds = Math.min(
    MAX_HOLD_SECONDS,
    INITIAL_HOLD_SECONDS + Math.floor(sessionIndex / 5),
  );
  const quickHoldSeconds = template.kind === 'release' ? 0 : 1;
  return buildSession({
    templateId: template.id,
    kind: template.kind,
    weekIndex,
    startedAt,
    status: sessionIndex % PARTIAL_SESSION_INTERVAL === 4 ? 'partial' : 'completed',
    plannedSeconds: getTemplateSeconds(template, holdSeconds),
    longestHoldSec: usesHoldTarget(template) ? holdSeconds : quickHoldSeconds,
  });
}

function buildSampleCheck(session: Session, sessionIndex: number): PainLog {
  const effort = 2 + (sessionIndex % 3);
  return sessionIndex % PAIN_SIGNAL_INTERVAL === 20
    ? buildCheck(session, { pain: 4, flags: ['burning'], effort, note: 'Sore after a long drive.' })
    : buildCheck(session, { pain: sessionIndex % 5 === 0 ? 1 : 0, effort });
}

export function buildSampleHistory(options: SampleHistoryOptions): PracticeHistory {
  const { now, dayCount, answers, maxWeekIndex = PROGRAM_WEEK_COUNT } = options;
  const firstDate = addCalendarDays(toLocalDate(now), -dayCount);
  const screening = buildScreening({ ...answers, screenedAt: getStartOfDate(firstDate) });

  const sessions: Session[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const dayStart = getStartOfDate(addCalendarDays(firstDate, dayIndex));
    const weekIndex = Math.min(maxWeekIndex, 1 + Math.floor(dayIndex / DAYS_PER_WEEK));
    for (const hour of SESSION_HOURS) {
      const startedAt = dayStart + hour * HOUR_MS + ((sessions.length * 7) % 50) * MINUTE_MS;
      sessions.push(buildSampleSession(screening.track, weekIndex, sessions.length, startedAt));
    }
  }
  return { screenings: [screening], sessions, painLogs: sessions.map(buildSampleCheck) };
}
