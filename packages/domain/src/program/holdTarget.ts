import { getEaseOffStatus, isInSafetyWindow, isPainSignal, type SymptomHistory } from '../pain';
import type { PainLog, PracticeHistory, Screening } from '../records';
import { getCurrentTrack } from '../screening/track';
import { HOUR_MS } from '../time';
import { isSqueezeKind } from './template';

export const INITIAL_HOLD_SECONDS = 3;
export const MAX_HOLD_SECONDS = 10;
const CHECKS_PER_INCREASE = 3;
const INACTIVITY_RESET_MS = 336 * HOUR_MS;

export type HoldTargetChange = 'increased' | 'resetByInactivity' | 'resetByScreening';

export interface HoldTarget {
  seconds: number;
  /** Why `seconds` changed since the last squeeze session began; null if it did not. */
  change: HoldTargetChange | null;
}

interface ReplayState extends HoldTarget {
  checkCount: number;
  lastSqueezeStartedAt: number | null;
  /** The screenings and the recent pain signals up to the event being replayed. */
  symptoms: SymptomHistory;
}

type HistoryEvent =
  | { type: 'screening'; timestamp: number; screening: Screening }
  | { type: 'squeezeSession'; timestamp: number }
  | { type: 'painSignal' | 'comfortableCheck'; timestamp: number; painLog: PainLog };

function listEvents({ screenings, sessions, painLogs }: PracticeHistory): HistoryEvent[] {
  const events: HistoryEvent[] = [];
  const completedSqueezeIds = new Set<string | null>();
  for (const screening of screenings) {
    events.push({ type: 'screening', timestamp: screening.screenedAt, screening });
  }
  for (const session of sessions.filter(({ kind }) => isSqueezeKind(kind))) {
    events.push({ type: 'squeezeSession', timestamp: session.startedAt });
    if (session.status === 'completed') completedSqueezeIds.add(session.id);
  }
  for (const painLog of painLogs) {
    if (isPainSignal(painLog)) {
      events.push({ type: 'painSignal', timestamp: painLog.loggedAt, painLog });
    } else if (completedSqueezeIds.has(painLog.sessionId)) {
      events.push({ type: 'comfortableCheck', timestamp: painLog.loggedAt, painLog });
    }
  }
  return events.sort((first, second) => first.timestamp - second.timestamp);
}

function resetTarget(state: ReplayState, change: HoldTargetChange): void {
  if (state.seconds > INITIAL_HOLD_SECONDS) state.change = change;
  state.seconds = INITIAL_HOLD_SECONDS;
  state.checkCount = 0;
}

function applyInactivity(state: ReplayState, timestamp: number): void {
  if (state.lastSqueezeStartedAt === null) return;
  if (timestamp - state.lastSqueezeStartedAt >= INACTIVITY_RESET_MS) {
    resetTarget(state, 'resetByInactivity');
  }
}

function applyPainSignal(state: ReplayState, painLog: PainLog): void {
  const recentSignals = state.symptoms.painLogs.filter((signal) =>
    isInSafetyWindow(signal.loggedAt, painLog.loggedAt),
  );
  state.symptoms.painLogs = [...recentSignals, painLog];
  state.checkCount = 0;
}

function applyComfortableCheck(state: ReplayState, painLog: PainLog): void {
  if (state.seconds === MAX_HOLD_SECONDS) return;
  if (getCurrentTrack(state.symptoms) === 'releaseFirst') return;
  if (getEaseOffStatus(state.symptoms, painLog.loggedAt, painLog.localDate)) return;

  state.checkCount = (state.checkCount + 1) % CHECKS_PER_INCREASE;
  if (state.checkCount === 0) {
    state.seconds += 1;
    state.change = 'increased';
  }
}

function applyEvent(state: ReplayState, event: HistoryEvent): void {
  switch (event.type) {
    case 'screening':
      state.symptoms.screenings.push(event.screening);
      if (event.screening.track === 'releaseFirst') resetTarget(state, 'resetByScreening');
      break;
    case 'squeezeSession':
      state.lastSqueezeStartedAt = event.timestamp;
      state.change = null;
      break;
    case 'painSignal':
      applyPainSignal(state, event.painLog);
      break;
    case 'comfortableCheck':
      applyComfortableCheck(state, event.painLog);
      break;
  }
}

/** Replays `history` in time order; see "Hold target" in docs/rules.md. */
export function getHoldTarget(history: PracticeHistory, now: number): HoldTarget {
  const state: ReplayState = {
    seconds: INITIAL_HOLD_SECONDS,
    change: null,
    checkCount: 0,
    lastSqueezeStartedAt: null,
    // The first screening also governs entries that a clock change dated before it.
    symptoms: { screenings: history.screenings.slice(0, 1), painLogs: [] },
  };
  for (const event of listEvents(history)) {
    applyInactivity(state, event.timestamp);
    applyEvent(state, event);
  }
  applyInactivity(state, now);
  return { seconds: state.seconds, change: state.change };
}

export function getHoldTargetSeconds(history: PracticeHistory, now: number): number {
  return getHoldTarget(history, now).seconds;
}
