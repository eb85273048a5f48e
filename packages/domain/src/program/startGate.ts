import { isEasingOff } from '../pain';
import type { PracticeHistory } from '../records';
import { getCurrentTrack } from '../screening/track';
import { HOUR_MS } from '../time';
import { isSqueezeKind, type SessionTemplate } from './template';

const REQUIRED_RELEASE_SESSION_COUNT = 2;
const RETAKE_COOLDOWN_MS = 336 * HOUR_MS;

export type StartDecision =
  | { outcome: 'allowed' }
  /** The user is told why release is suggested, and may then start the template. */
  | { outcome: 'needsConfirmation' }
  | { outcome: 'blocked'; reason: 'easingOff' | 'needsReleaseSessions' }
  | { outcome: 'blocked'; reason: 'recentRetake'; endsAt: number };

function getReleaseFirstDecision(history: PracticeHistory, now: number): StartDecision {
  if (isEasingOff(history, now)) return { outcome: 'blocked', reason: 'easingOff' };

  const retake = history.screenings.slice(1).findLast(({ track }) => track === 'releaseFirst');
  if (retake && now - retake.screenedAt < RETAKE_COOLDOWN_MS) {
    const endsAt = retake.screenedAt + RETAKE_COOLDOWN_MS;
    return { outcome: 'blocked', reason: 'recentRetake', endsAt };
  }

  const releaseSessionCount = history.sessions
    .slice(-REQUIRED_RELEASE_SESSION_COUNT)
    .filter(({ kind }) => kind === 'release').length;
  return releaseSessionCount === REQUIRED_RELEASE_SESSION_COUNT
    ? { outcome: 'allowed' }
    : { outcome: 'blocked', reason: 'needsReleaseSessions' };
}

/** Decides whether a template that the user picked himself may start. */
export function getStartDecision(
  history: PracticeHistory,
  template: SessionTemplate,
  now: number,
): StartDecision {
  if (!isSqueezeKind(template.kind)) return { outcome: 'allowed' };
  if (getCurrentTrack(history) === 'releaseFirst') return getReleaseFirstDecision(history, now);
  return isEasingOff(history, now) ? { outcome: 'needsConfirmation' } : { outcome: 'allowed' };
}
