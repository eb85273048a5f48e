import {
  type ClockReading,
  createPlayerState,
  LEAD_IN_SECONDS,
  type Phase,
  type PlayerEvent,
  type PlayerState,
  reducePlayer,
  SECOND_MS,
} from '../src';
import { NOW } from './builders';

/** 20 s in total. The phases start at 0, 5, 9 and 12 s. */
export const PHASES: Phase[] = [
  { type: 'squeeze', seconds: 5, instruction: 'Long hold' },
  { type: 'release', seconds: 4, instruction: 'Release' },
  { type: 'squeeze', seconds: 3, instruction: 'Short hold' },
  { type: 'breathe', direction: 'out', seconds: 8, instruction: 'Exhale' },
];

/** An event and its time, in seconds after the lead-in is due to end. */
export type ScriptStep = [type: PlayerEvent['type'], seconds: number];

export function buildClockReading(seconds: number): ClockReading {
  const elapsedMs = Math.round(seconds * SECOND_MS);
  return { monotonicMs: elapsedMs, epochMs: NOW + elapsedMs };
}

export function runScript(...steps: ScriptStep[]): PlayerState {
  return steps.reduce(
    (state, [type, seconds]) => reducePlayer(state, { type, at: buildClockReading(seconds) }),
    createPlayerState(PHASES, buildClockReading(-LEAD_IN_SECONDS)),
  );
}
