import type { Phase } from '../program';
import type { Settings } from '../records';
import { getPhaseIndex, type PlayerState } from './playerState';

const PHASE_CUES = ['squeeze', 'release', 'rest', 'breatheIn', 'breatheOut'] as const;
export type PhaseCue = (typeof PHASE_CUES)[number];

export const CUES = [...PHASE_CUES, 'end'] as const;
export type Cue = (typeof CUES)[number];

/**
 * When each pulse of a haptic pattern fires, in milliseconds from the start of the cue. Patterns
 * differ in count and rhythm because Android plays every impact at nearly the same strength.
 */
export const HAPTIC_PULSE_OFFSETS_MS: Record<Cue, number[]> = {
  squeeze: [0, 130],
  release: [0],
  rest: [0, 130, 260, 750],
  breatheIn: [0, 220, 440],
  breatheOut: [0, 650],
  end: [0, 300, 600, 750, 900],
};

export function getPhaseCue(phase: Phase): PhaseCue {
  if (phase.type !== 'breathe') return phase.type;
  return phase.direction === 'in' ? 'breatheIn' : 'breatheOut';
}

/** Returns each cue that a session of `phases` plays, once, in the order of `CUES`. */
export function listSessionCues(phases: Phase[]): Cue[] {
  const phaseCues = new Set<Cue>(phases.map(getPhaseCue));
  return CUES.filter((cue) => cue === 'end' || phaseCues.has(cue));
}

export function isAudioEnabled(settings: Settings): boolean {
  return settings.sound && !settings.discreet && settings.volume > 0;
}

/**
 * Returns the cue that a state change calls for: the current phase's when it starts or resumes.
 * Phases that passed during a stall get none.
 */
export function getTransitionCue(previousState: PlayerState, state: PlayerState): Cue | null {
  if (state.endReason === 'finished' && previousState.status !== 'ended') return 'end';

  const phaseIndex = getPhaseIndex(state);
  const phase = state.timeline[phaseIndex];
  if (!phase || state.status !== 'running') return null;
  const isCueDue = previousState.status === 'paused' || getPhaseIndex(previousState) !== phaseIndex;
  return isCueDue ? getPhaseCue(phase) : null;
}
