import type { Session } from '../records';
import { SECOND_MS, toLocalDate } from '../time';
import { getDurationMs, getPhaseIndex, type PlayerState } from './playerState';

const COMPLETION_PERCENT = 80;

export type SessionDetails = Pick<Session, 'id' | 'templateId' | 'kind' | 'weekIndex' | 'discreet'>;

function getLongestHoldSeconds(state: PlayerState): number {
  const completedHolds = state.timeline.filter(
    (phase, index) =>
      phase.type === 'squeeze' &&
      phase.endMs <= state.positionMs &&
      !state.interruptedPhaseIndexes.includes(index),
  );
  return Math.max(0, ...completedHolds.map((phase) => phase.seconds));
}

/** Returns the session as it stands in `state`, or null during the lead-in. */
export function toSessionRecord(state: PlayerState, details: SessionDetails): Session | null {
  const { startedAt } = state;
  if (startedAt === null) return null;

  const plannedMs = getDurationMs(state.timeline);
  const practisedMs = Math.max(0, Math.round(state.positionMs - state.skippedMs));
  const isCompleted =
    state.positionMs === plannedMs && practisedMs * 100 >= plannedMs * COMPLETION_PERCENT;
  return {
    ...details,
    startedAt,
    endedAt: Math.max(startedAt, state.updatedAt.epochMs),
    localDate: toLocalDate(startedAt),
    status: isCompleted ? 'completed' : 'partial',
    plannedSeconds: plannedMs / SECOND_MS,
    practisedSeconds: Math.floor(practisedMs / SECOND_MS),
    longestHoldSec: getLongestHoldSeconds(state),
  };
}

/** True at each new phase and on pause, so a killed process loses at most one phase. */
export function isCheckpointDue(previousState: PlayerState, state: PlayerState): boolean {
  const hasPaused = previousState.status === 'running' && state.status === 'paused';
  return hasPaused || getPhaseIndex(previousState) !== getPhaseIndex(state);
}
