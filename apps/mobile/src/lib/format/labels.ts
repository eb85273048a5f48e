import type { Goal, PainFlag, Track } from '@plinth/domain';

export const TRACK_LABELS: Record<Track, string> = {
  strengthen: 'Strengthen',
  balanced: 'Balanced',
  releaseFirst: 'Release first',
};

export const GOAL_LABELS: Record<Goal, string> = {
  postSurgery: 'After prostate surgery',
  exertionLeak: 'Leaks on effort',
  urgency: 'Sudden urges',
  painTension: 'Pelvic pain or tension',
};

export const PAIN_FLAG_LABELS: Record<PainFlag, string> = {
  pain: 'Pain',
  burning: 'Burning',
  bleeding: 'Bleeding',
};
