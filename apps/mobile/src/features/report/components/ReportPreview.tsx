import type { Report } from '@plinth/domain';

import { Card, DetailRow, Heading, Text } from '../../../components/ui';
import { formatCount, formatPercent } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { formatLongestHold, formatSessionCounts, WARNING_SIGN_LABELS } from '../reportText';

export function ReportPreview({ report }: { report: Report }) {
  const { total, painLogs, warningSigns } = report;
  const { formatDateRange } = useDateFormatter();
  return (
    <Card surface="inverse">
      <Text variant="eyebrow" color="secondary">
        Preview · {formatDateRange(total.startDate, total.endDate)}
      </Text>
      <Heading variant="titleLarge">{formatPercent(total.adherence)} adherence</Heading>
      <Text>{formatSessionCounts(total)}</Text>
      <DetailRow label="Longest hold" value={formatLongestHold(total)} />
      <DetailRow label="Pain logs" value={String(painLogs.length)} />
      {warningSigns.map(({ kind, dates }) => (
        <DetailRow
          key={kind}
          label={WARNING_SIGN_LABELS[kind]}
          value={formatCount(dates.length, 'day')}
        />
      ))}
    </Card>
  );
}
