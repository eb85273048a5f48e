import { type EaseOffReason, type EaseOffStatus, getEaseOffStatus, isEasingOff } from '../pain';
import type { PracticeHistory } from '../records';
import { getCurrentTrack } from '../screening/track';
import { getReleaseTemplates, getWeekTemplates } from './catalog';
import type { SessionTemplate } from './template';

export type RecommendationReason = EaseOffReason | 'releaseFirst' | 'planned';

export interface Recommendation {
  reason: RecommendationReason;
  /** Null on the day of a stop card. */
  template: SessionTemplate | null;
  /** What would be recommended once `template` is completed. */
  followingTemplate: SessionTemplate | null;
  easeOff: EaseOffStatus | null;
}

/** False whenever no screen, reminder or lesson may suggest squeeze work. */
export function canSuggestSqueezes(history: PracticeHistory, now: number): boolean {
  return getCurrentTrack(history) !== 'releaseFirst' && !isEasingOff(history, now);
}

export function getRecommendation(
  history: PracticeHistory,
  weekIndex: number,
  now: number,
): Recommendation {
  const track = getCurrentTrack(history);
  const easeOff = getEaseOffStatus(history, now);
  const reason = easeOff?.reason ?? (track === 'releaseFirst' ? 'releaseFirst' : 'planned');
  if (reason === 'bleedingOrFever') {
    return { reason, template: null, followingTemplate: null, easeOff };
  }

  const cycle =
    reason === 'planned'
      ? getWeekTemplates(track, weekIndex)
      : getReleaseTemplates(track, weekIndex);
  const completedCount = history.sessions.filter(
    (session) => session.weekIndex === weekIndex && session.status === 'completed',
  ).length;
  return {
    reason,
    template: cycle[completedCount % cycle.length] ?? null,
    followingTemplate: cycle[(completedCount + 1) % cycle.length] ?? null,
    easeOff,
  };
}
