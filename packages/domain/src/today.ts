import { type CareReason, getRecentCareReason } from './pain';
import {
  getHoldTarget,
  getPracticeWeekIndex,
  getProgramProgress,
  getRecommendation,
  getReleaseTemplates,
  type HoldTarget,
  isSqueezeKind,
  PLANNED_SESSIONS_PER_DAY,
  type Recommendation,
  type SessionTemplate,
} from './program';
import { getCurrentWeeklyStats, type WeeklyStats } from './progress';
import type { Entitlement, LocalDate, PracticeHistory, Session, Track } from './records';
import { getCurrentTrack, needsClearanceNote } from './screening';
import { toLocalDate } from './time';

/** Everything that Home shows. */
export interface TodayOverview {
  today: LocalDate;
  track: Track;
  weekIndex: number;
  isProgramCompleted: boolean;
  recommendation: Recommendation;
  /** Set while the recommended template is a squeeze session. */
  releaseAlternative: SessionTemplate | null;
  practisedSessions: Session[];
  /** What remains of today's planned sessions. */
  remainingTemplates: SessionTemplate[];
  holdTarget: HoldTarget;
  weeklyStats: WeeklyStats;
  careReason: CareReason | null;
  hasClearanceNote: boolean;
}

export function getTodayOverview(
  history: PracticeHistory,
  entitlement: Entitlement,
  now: number,
): TodayOverview {
  const today = toLocalDate(now);
  const track = getCurrentTrack(history);
  const { eligibleWeekIndex, eligibleWeek } = getProgramProgress(history, now);
  const weekIndex = getPracticeWeekIndex(eligibleWeekIndex, entitlement, now);
  const recommendation = getRecommendation(history, weekIndex, now);
  const { template, followingTemplate } = recommendation;
  const [releaseTemplate = null] = getReleaseTemplates(track, weekIndex);
  const practisedSessions = history.sessions.filter((session) => session.localDate === today);
  const remainingCount = Math.max(0, PLANNED_SESSIONS_PER_DAY - practisedSessions.length);

  return {
    today,
    track,
    weekIndex,
    isProgramCompleted: eligibleWeek.isCompleted && weekIndex === eligibleWeekIndex,
    recommendation,
    releaseAlternative: template && isSqueezeKind(template.kind) ? releaseTemplate : null,
    practisedSessions,
    remainingTemplates: [template, followingTemplate]
      .filter((planned) => planned !== null)
      .slice(0, remainingCount),
    holdTarget: getHoldTarget(history, now),
    weeklyStats: getCurrentWeeklyStats(history, now),
    careReason: getRecentCareReason(history, now),
    hasClearanceNote: needsClearanceNote(history, now),
  };
}
