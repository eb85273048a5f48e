import {
  DAYS_PER_WEEK,
  getWeeklyStats,
  PLANNED_SESSIONS_PER_WEEK,
  type WeeklyStats,
} from '@plinth/domain';

import { Card, DetailRow, ProgressBar, Text } from '../../../components/ui';
import { formatPercent } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useFeatureGate } from '../../../lib/hooks/useFeatureGate';
import { useNow } from '../../../lib/hooks/useNow';
import { useHistoryStore } from '../../../state';
import { LockedChartsRow } from './LockedChartsRow';
import { EmptyProgress, ProgressList } from './ProgressList';

const METRICS = {
  adherence: {
    explanation: 'Sessions done out of those planned. A partial session counts as half.',
    formatDetail: (week: WeeklyStats) => `${week.credit} of ${PLANNED_SESSIONS_PER_WEEK} sessions`,
  },
  regularity: {
    explanation: 'Days on which you did at least one session.',
    formatDetail: (week: WeeklyStats) => `${week.practisedDayCount} of ${DAYS_PER_WEEK} days`,
  },
};

export function WeeklyView({ metric }: { metric: keyof typeof METRICS }) {
  const now = useNow();
  const { history } = useHistoryStore();
  const { formatShortDate, formatFullDate } = useDateFormatter();
  const { canAccess, openPaywall } = useFeatureGate({ kind: 'fullCharts' }, now);
  const { explanation, formatDetail } = METRICS[metric];
  const weeks = getWeeklyStats(history, now).reverse();

  if (history.sessions.length === 0) return <EmptyProgress />;
  return (
    <ProgressList
      items={canAccess ? weeks : weeks.slice(0, 1)}
      getKey={(week) => week.startDate}
      renderRow={(week) => (
        <Card>
          <Text variant="eyebrow" color="secondary">
            {formatShortDate(week.startDate)} – {formatFullDate(week.endDate)}
          </Text>
          <DetailRow label={formatDetail(week)} value={formatPercent(week[metric])} />
          <ProgressBar ratio={week[metric]} label={metric} />
        </Card>
      )}
      header={<Text color="secondary">{explanation}</Text>}
      footer={!canAccess && <LockedChartsRow onPress={openPaywall} />}
    />
  );
}
