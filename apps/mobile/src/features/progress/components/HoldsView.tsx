import {
  FREE_CHART_DAY_COUNT,
  getDailyHolds,
  getRecentDateRange,
  getRecordedRange,
} from '@plinth/domain';
import { useState } from 'react';

import { Card, Heading, ListRow, SegmentedControl, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useFeatureGate } from '../../../lib/hooks/useFeatureGate';
import { useNow } from '../../../lib/hooks/useNow';
import { useHistoryStore } from '../../../state';
import { HoldsChart } from './HoldsChart';
import { LockedChartsRow } from './LockedChartsRow';
import { EmptyProgress, ProgressList } from './ProgressList';

const RANGE_NAMES = ['7 days', '4 weeks', 'All'] as const;
const RANGE_DAY_COUNTS = { '7 days': FREE_CHART_DAY_COUNT, '4 weeks': 28 };

export function HoldsView() {
  const now = useNow();
  const { history } = useHistoryStore();
  const { formatFullDate } = useDateFormatter();
  const { canAccess, openPaywall } = useFeatureGate({ kind: 'fullCharts' }, now);
  const [selectedRangeName, setSelectedRangeName] =
    useState<(typeof RANGE_NAMES)[number]>('4 weeks');
  const rangeName = canAccess ? selectedRangeName : '7 days';
  const range =
    rangeName === 'All'
      ? getRecordedRange(history, now)
      : getRecentDateRange(RANGE_DAY_COUNTS[rangeName], now);
  const holds = getDailyHolds(history.sessions, range);

  if (history.sessions.length === 0) return <EmptyProgress />;
  return (
    <ProgressList
      items={[...holds].reverse()}
      getKey={(hold) => hold.localDate}
      renderRow={({ localDate, seconds }) => (
        <ListRow
          title={formatFullDate(localDate)}
          aria-label={`${formatFullDate(localDate)}: ${formatCount(seconds, 'second')}`}
          trailing={<Text variant="numberSmall">{seconds} s</Text>}
        />
      )}
      header={
        <>
          {canAccess && (
            <SegmentedControl
              options={RANGE_NAMES}
              selectedOption={rangeName}
              onSelect={setSelectedRangeName}
            />
          )}
          <Card>
            <Heading variant="eyebrow" color="secondary">
              Longest completed hold each day
            </Heading>
            {holds.length > 0 ? (
              <HoldsChart holds={holds} range={range} />
            ) : (
              <Text>No holds on these days. Release sessions have none, and that is fine.</Text>
            )}
          </Card>
          {!canAccess && <LockedChartsRow onPress={openPaywall} />}
        </>
      }
    />
  );
}
