import {
  canSuggestSqueezes,
  getEaseOffStatus,
  type ProgramProgress,
  type ProgramWeek,
  toLocalDate,
  WEEK_COMPLETION_CREDIT,
} from '@plinth/domain';

import { Card, Heading, ProgressBar, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useHistoryStore } from '../../../state';
import { describeRemainingWork, describeWeekPurpose, describeWeekState } from '../programText';
import { WeekTemplates } from './WeekTemplates';

interface WeekCardProps {
  week: ProgramWeek;
  progress: ProgramProgress;
  now: number;
}

export function WeekCard({ week, progress, now }: WeekCardProps) {
  const dates = useDateFormatter();
  const { history } = useHistoryStore();
  const { credit, isCompleted: isProgramCompleted } = progress.eligibleWeek;
  return (
    <Card surface={canSuggestSqueezes(history, now) ? 'accent' : 'release'}>
      <Text variant="eyebrow">
        Week {week.index} · {describeWeekState(week, progress)}
      </Text>
      <Heading variant="titleLarge">{week.title}</Heading>
      <Text>{describeWeekPurpose(week, getEaseOffStatus(history, now))}</Text>
      {week.state === 'active' && (
        <>
          <ProgressBar
            ratio={credit / WEEK_COMPLETION_CREDIT}
            label={`${formatCount(credit, 'session')} done`}
          />
          <Text variant="caption">{describeRemainingWork(progress, toLocalDate(now), dates)}</Text>
        </>
      )}
      {isProgramCompleted && week.index === progress.eligibleWeekIndex && (
        <Text variant="caption">You have completed the program. These sessions carry on.</Text>
      )}
      <WeekTemplates week={week} now={now} />
    </Card>
  );
}
