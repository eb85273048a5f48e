import { MINUTE_MS } from '../time';
import {
  type ClockReading,
  getDurationMs,
  getPhaseEndMs,
  getPhaseIndex,
  type PlayerEndReason,
  type PlayerState,
} from './playerState';

const AWAY_TIMEOUT_MS = 10 * MINUTE_MS;

export const PLAYER_EVENT_TYPES = [
  'tick',
  'pause',
  'resume',
  'skip',
  'stop',
  'stopForPain',
  /** The app left the foreground, lost focus or received a call. */
  'leave',
  'return',
] as const;

export interface PlayerEvent {
  type: (typeof PLAYER_EVENT_TYPES)[number];
  at: ClockReading;
}

function endPlayback(state: PlayerState, endReason: PlayerEndReason): PlayerState {
  return { ...state, status: 'ended', endReason };
}

function setPosition(state: PlayerState, positionMs: number, at: ClockReading): PlayerState {
  const durationMs = getDurationMs(state.timeline);
  const nextState = {
    ...state,
    positionMs: Math.min(positionMs, durationMs),
    updatedAt: at,
    startedAt: state.startedAt ?? (positionMs >= 0 ? Math.round(at.epochMs - positionMs) : null),
  };
  return positionMs >= durationMs ? endPlayback(nextState, 'finished') : nextState;
}

function getAwayMs({ awaySince }: PlayerState, at: ClockReading): number {
  if (!awaySince) return 0;
  return Math.max(at.epochMs - awaySince.epochMs, at.monotonicMs - awaySince.monotonicMs);
}

function applyElapsedTime(state: PlayerState, at: ClockReading): PlayerState {
  if (state.status === 'running') {
    return setPosition(state, state.positionMs + at.monotonicMs - state.updatedAt.monotonicMs, at);
  }
  return getAwayMs(state, at) > AWAY_TIMEOUT_MS ? endPlayback(state, 'awayTimeout') : state;
}

function interruptPhase(state: PlayerState): PlayerState {
  const interruptedPhaseIndexes = [...state.interruptedPhaseIndexes, getPhaseIndex(state)];
  return { ...state, interruptedPhaseIndexes };
}

function pausePlayback(state: PlayerState): PlayerState {
  return state.status === 'paused' ? state : { ...interruptPhase(state), status: 'paused' };
}

function skipPhase(state: PlayerState, at: ClockReading): PlayerState {
  const phaseEndMs = getPhaseEndMs(state);
  const skippedMs = state.skippedMs + phaseEndMs - Math.max(0, state.positionMs);
  return setPosition({ ...interruptPhase(state), skippedMs }, phaseEndMs, at);
}

export function reducePlayer(previousState: PlayerState, { type, at }: PlayerEvent): PlayerState {
  if (previousState.status === 'ended') return previousState;
  const state = applyElapsedTime(previousState, at);
  // A report of pain must survive even if the elapsed time has just ended the session.
  if (state.status === 'ended' && type !== 'stopForPain') return state;

  switch (type) {
    case 'tick':
      return state;
    case 'pause':
      return pausePlayback(state);
    case 'resume':
      return { ...state, status: 'running', updatedAt: at, awaySince: null };
    case 'skip':
      return skipPhase(state, at);
    case 'stop':
      return endPlayback(state, 'stopped');
    case 'stopForPain':
      return endPlayback(state, 'pain');
    case 'leave':
      return { ...pausePlayback(state), awaySince: state.awaySince ?? at };
    case 'return':
      return { ...state, awaySince: null };
  }
}
