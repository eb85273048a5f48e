import type { Entitlement, Track } from '../records';
import { canAccessFeature } from '../subscription/access';
import {
  getWeekPlan,
  PLANNED_SESSIONS_PER_WEEK,
  PROGRAM_WEEK_COUNT,
  type WeekPlan,
} from './catalog';
import type { ProgramProgress } from './programProgress';

export interface ProgramWeek extends WeekPlan {
  index: number;
  track: Track;
  plannedSessions: number;
  state: 'locked' | 'active' | 'completed';
  /** True even if the week is also unearned: the paywall takes precedence. */
  needsPremium: boolean;
}

function getEarnedState(index: number, progress: ProgramProgress): ProgramWeek['state'] {
  if (index > progress.eligibleWeekIndex) return 'locked';
  const isCompleted = index < progress.eligibleWeekIndex || progress.eligibleWeek.isCompleted;
  return isCompleted ? 'completed' : 'active';
}

export function getProgramWeeks(
  track: Track,
  progress: ProgramProgress,
  entitlement: Entitlement,
  now: number,
): ProgramWeek[] {
  return Array.from({ length: PROGRAM_WEEK_COUNT }, (_, offset) => {
    const index = offset + 1;
    const needsPremium = !canAccessFeature(
      { kind: 'programWeek', weekIndex: index },
      entitlement,
      now,
    );
    return {
      ...getWeekPlan(track, index),
      index,
      track,
      plannedSessions: PLANNED_SESSIONS_PER_WEEK,
      state: needsPremium ? 'locked' : getEarnedState(index, progress),
      needsPremium,
    };
  });
}
