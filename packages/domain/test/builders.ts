import {
  createScreening,
  DAY_MS,
  type Entitlement,
  type PainLog,
  type PracticeHistory,
  type Screening,
  type ScreeningAnswers,
  SECOND_MS,
  type Session,
  toLocalDate,
} from '../src';

/** Monday 15 February 2027 at noon, local time. */
export const NOW = new Date(2027, 1, 15, 12).getTime();

let idCounter = 0;

function createId(prefix: string): string {
  idCounter += 1;
  return `${prefix}-${idCounter}`;
}

export function getTimeDaysAgo(dayCount: number): number {
  return NOW - dayCount * DAY_MS;
}

/** The defaults give the strengthen track and no clearance note. */
export function buildAnswers(overrides: Partial<ScreeningAnswers> = {}): ScreeningAnswers {
  return {
    goal: 'exertionLeak',
    weeksSinceSurgery: null,
    painScore: 0,
    hasSittingPain: false,
    hasUrinationPain: false,
    hasEjaculationPain: false,
    hasExercisePain: false,
    hasDifficultyRelaxing: false,
    hasBleedingOrFever: false,
    ...overrides,
  };
}

export function buildScreening({
  screenedAt = getTimeDaysAgo(1),
  ...answerOverrides
}: Partial<ScreeningAnswers> & { screenedAt?: number } = {}): Screening {
  return createScreening(buildAnswers(answerOverrides), screenedAt);
}

/** The defaults give a completed week 1 squeeze session. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const { startedAt = NOW, plannedSeconds = 120 } = overrides;
  const practisedSeconds = overrides.status === 'partial' ? plannedSeconds / 2 : plannedSeconds;
  return {
    id: createId('session'),
    templateId: overrides.kind === 'release' ? 'slow-breaths' : 'first-holds',
    kind: 'strengthen',
    weekIndex: 1,
    startedAt,
    endedAt: startedAt + plannedSeconds * SECOND_MS,
    localDate: toLocalDate(startedAt),
    status: 'completed',
    plannedSeconds,
    practisedSeconds: Math.floor(practisedSeconds),
    longestHoldSec: overrides.kind === 'release' ? 0 : 3,
    discreet: false,
    ...overrides,
  };
}

export function buildSessions(sessionCount: number, overrides: Partial<Session> = {}): Session[] {
  return Array.from({ length: sessionCount }, () => buildSession(overrides));
}

/** The defaults give a standalone log with no pain. */
export function buildPainLog(overrides: Partial<PainLog> = {}): PainLog {
  const { loggedAt = NOW } = overrides;
  return {
    id: createId('pain-log'),
    sessionId: null,
    loggedAt,
    localDate: toLocalDate(loggedAt),
    pain: 0,
    flags: [],
    effort: null,
    note: '',
    ...overrides,
  };
}

/** Builds the answered post-session check of `session`. */
export function buildCheck(session: Session, overrides: Partial<PainLog> = {}): PainLog {
  return buildPainLog({ sessionId: session.id, loggedAt: session.endedAt, ...overrides });
}

export function buildHistory(overrides: Partial<PracticeHistory> = {}): PracticeHistory {
  return { screenings: [buildScreening()], sessions: [], painLogs: [], ...overrides };
}

/** The defaults give an active annual subscription. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    premium: true,
    plan: 'annual',
    expiresAt: NOW + 300 * DAY_MS,
    checkedAt: NOW,
    ...overrides,
  };
}
