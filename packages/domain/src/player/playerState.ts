import type { Phase } from '../program';
import { SECOND_MS } from '../time';

export const LEAD_IN_SECONDS = 8;

/** A reading of both clocks. The monotonic clock cannot be set, but stops while a phone sleeps. */
export interface ClockReading {
  monotonicMs: number;
  epochMs: number;
}

/** `startMs` and `endMs` are offsets from the start of the first phase. */
export type TimedPhase = Phase & { startMs: number; endMs: number };

export type PlayerEndReason = 'finished' | 'stopped' | 'pain' | 'awayTimeout';

export interface PlayerState {
  timeline: TimedPhase[];
  status: 'running' | 'paused' | 'ended';
  endReason: PlayerEndReason | null;
  /** The offset into `timeline` at `updatedAt`. Negative during the lead-in. */
  positionMs: number;
  /** When the player last moved or resumed. */
  updatedAt: ClockReading;
  /** When the first phase began, in epoch milliseconds. Null during the lead-in. */
  startedAt: number | null;
  skippedMs: number;
  /** The phases that were paused or skipped. */
  interruptedPhaseIndexes: number[];
  awaySince: ClockReading | null;
}

export function createPlayerState(phases: Phase[], at: ClockReading): PlayerState {
  const timeline: TimedPhase[] = [];
  for (const phase of phases) {
    const startMs = getDurationMs(timeline);
    timeline.push({ ...phase, startMs, endMs: startMs + phase.seconds * SECOND_MS });
  }
  return {
    timeline,
    status: 'running',
    endReason: null,
    positionMs: -LEAD_IN_SECONDS * SECOND_MS,
    updatedAt: at,
    startedAt: null,
    skippedMs: 0,
    interruptedPhaseIndexes: [],
    awaySince: null,
  };
}

export function getDurationMs(timeline: TimedPhase[]): number {
  return timeline.at(-1)?.endMs ?? 0;
}

/** Returns -1 during the lead-in. */
export function getPhaseIndex({ timeline, positionMs }: PlayerState): number {
  return timeline.findLastIndex((phase) => phase.startMs <= positionMs);
}

/** Returns the offset at which the current phase, or the lead-in, ends. */
export function getPhaseEndMs(state: PlayerState): number {
  return state.timeline[getPhaseIndex(state)]?.endMs ?? 0;
}

export function getPhaseSecondsLeft(state: PlayerState): number {
  return Math.ceil((getPhaseEndMs(state) - state.positionMs) / SECOND_MS);
}

export function getSessionSecondsLeft({ timeline, positionMs }: PlayerState): number {
  return Math.ceil((getDurationMs(timeline) - Math.max(0, positionMs)) / SECOND_MS);
}

/**
 * Returns the monotonic time of the next whole second of the timeline, when a running player needs
 * a tick. Phases last whole seconds, so every phase deadline is one of these.
 */
export function getNextTickAt({ positionMs, updatedAt }: PlayerState): number {
  const nextSecondMs = (Math.floor(positionMs / SECOND_MS) + 1) * SECOND_MS;
  return updatedAt.monotonicMs + nextSecondMs - positionMs;
}
