import {
  canSuggestSqueezes,
  getCurrentTrack,
  getEaseOffStatus,
  getProgramProgress,
  type PracticeHistory,
  type Track,
} from '@plinth/domain';

import { Card, Heading, Text } from '../../../components/ui';
import { TRACK_LABELS } from '../../../lib/format/labels';

const TRACK_OUTLINES: Record<Track, { fromFirstWeek: string; fromLaterWeek: string }> = {
  strengthen: {
    fromFirstWeek:
      'You start lying down, with short holds and quick squeezes, then move to a chair. Every session ends by letting go.',
    fromLaterWeek: 'Most sessions are holds and quick squeezes. Every one ends by letting go.',
  },
  balanced: {
    fromFirstWeek:
      'Each day has one session of light holds and one of pure release. From week 3 you rehearse calming an urge.',
    fromLaterWeek: 'Each day has one session of holds or urge drills, and one of pure release.',
  },
  releaseFirst: {
    fromFirstWeek:
      'You start by learning to let go. Your first two weeks have no squeezing at all.',
    fromLaterWeek:
      'Your sessions are about letting go. The next two weeks have no squeezing at all.',
  },
};

/** `history` includes the screening whose result is shown. */
export function TrackCard({ history, now }: { history: PracticeHistory; now: number }) {
  const track = getCurrentTrack(history);
  const easeOff = getEaseOffStatus(history, now);
  const { fromFirstWeek, fromLaterWeek } = TRACK_OUTLINES[track];
  const { eligibleWeekIndex } = getProgramProgress(history, now);

  return (
    <Card surface={canSuggestSqueezes(history, now) ? 'accent' : 'release'}>
      <Heading variant="displaySmall">{TRACK_LABELS[track]}</Heading>
      {easeOff && (
        <Text variant="bodyStrong">
          {easeOff.reason === 'bleedingOrFever'
            ? 'Get checked first. We suggest no session today, and only release work for 7 days.'
            : 'You are still easing off, so we suggest only release work for now.'}
        </Text>
      )}
      <Text>
        {easeOff && 'After that: '}
        {eligibleWeekIndex === 1 ? fromFirstWeek : fromLaterWeek}
      </Text>
    </Card>
  );
}
