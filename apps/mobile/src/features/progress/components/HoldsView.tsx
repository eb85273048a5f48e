import {
  FREE_CHART_DAY_COUNT,
  getDailyHolds,
  getRecentDateRange,
  getRecordedRange,
} from '@plinth/domain';
import { useState } from 'react';

import { Card, Chip, ChipGroup, Heading, ListRow, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useFeatureGate } from '../../../lib/hooks/useFeatureGate';
import { useNow } from '../../../lib/hooks/useNow';
import { useHistoryStore } from '../../../state';
import { HoldsChart } from './HoldsChart';
import { LockedChartsRow } from './LockedChartsRow';
import { EmptyProgress, ProgressList } from './ProgressList';

/** A null `dayCount` selects the whole history. */
const RANGE_OPTIONS = [
  { label: '7 days', dayCount: FREE_CHART_DAY_COUNT },
  { label: '4 weeks', dayCount: 28 },
  { label: 'All', dayCount: null },
];

export function HoldsView() {
  const now = useNow();
  const { history } = useHistoryStore();
  const { formatFullDate } = useDateFormatter();
  const { canAccess, openPaywall } = useFeatureGate({ kind: 'fullCharts' }, now);
  const [selectedDayCount, setSelectedDayCount] = useState<number | null>(28);
  const dayCount = canAccess ? selectedDayCount : FREE_CHART_DAY_COUNT;
  const range =
    dayCount === null ? getRecordedRange(history, now) : getRecentDateRange(dayCount, now);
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
          <Card>
            <Heading variant="eyebrow" color="secondary">
              Longest completed hold each day
            </Heading>
            {holds.length > 0 ? (
              <HoldsChart holds={holds} range={range} />
            ) : (
              <Text>No holds on these days. Release sessions have none, and that is fine.</Text>
            )}
            {canAccess && (
              <ChipGroup role="tablist">
                {RANGE_OPTIONS.map((option) => (
                  <Chip
                    key={option.label}
                    role="tab"
                    label={option.label}
                    isSelected={option.dayCount === dayCount}
                    onPress={() => setSelectedDayCount(option.dayCount)}
                  />
                ))}
              </ChipGroup>
            )}
          </Card>
          {!canAccess && <LockedChartsRow onPress={openPaywall} />}
        </>
      }
    />
  );
}
