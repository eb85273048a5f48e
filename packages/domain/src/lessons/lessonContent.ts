import { isStopCardDay } from '../pain';
import { canSuggestSqueezes } from '../program';
import type { PracticeHistory } from '../records';
import { getCurrentTrack, needsClearanceNote } from '../screening';
import { toLocalDate } from '../time';
import { getVariantBlocks, type Lesson, type LessonBlock } from './lesson';

export type SqueezeCautionReason = 'releaseFirst' | 'easingOff';

/** A lesson as one user sees it at one moment. */
export interface LessonContent {
  /** Set for a squeeze lesson while squeezes may not be suggested. */
  cautionReason: SqueezeCautionReason | null;
  /** True when the lesson offers practice to a user who needs a clinician's clearance. */
  hasClearanceNote: boolean;
  blocks: LessonBlock[];
}

export function getLessonContent(
  lesson: Lesson,
  history: PracticeHistory,
  now: number,
): LessonContent {
  const variant = canSuggestSqueezes(history, now) ? 'standard' : 'noSqueeze';
  const reason = getCurrentTrack(history) === 'releaseFirst' ? 'releaseFirst' : 'easingOff';
  // On the day of a stop card, release work is not recommended either.
  const hasStopCard = isStopCardDay(history, toLocalDate(now));
  const blocks = getVariantBlocks(lesson, variant).filter(
    ({ type }) => type !== 'practice' || !hasStopCard,
  );
  const hasPractice = blocks.some(({ type }) => type === 'practice');

  return {
    cautionReason: lesson.kind === 'squeeze' && variant === 'noSqueeze' ? reason : null,
    hasClearanceNote: hasPractice && needsClearanceNote(history, now),
    blocks,
  };
}
