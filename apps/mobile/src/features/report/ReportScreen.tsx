import {
  buildReport,
  type DateRange,
  DEFAULT_REPORT_DAY_COUNT,
  getRecentDateRange,
  toLocalDate,
} from '@plinth/domain';
import { useLocales } from 'expo-localization';
import { useState } from 'react';

import {
  Button,
  Card,
  CardHeading,
  ErrorMessage,
  Header,
  Screen,
  Text,
  TopBar,
} from '../../components/ui';
import { useDateFormatter } from '../../lib/format/useDateFormatter';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useFeatureGate } from '../../lib/hooks/useFeatureGate';
import { useNow } from '../../lib/hooks/useNow';
import { useServices } from '../../lib/services';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore } from '../../state';
import { DateRangeFields } from './components/DateRangeFields';
import { ReportPreview } from './components/ReportPreview';
import { renderHistoryCsv } from './historyCsv';
import { renderReportHtml } from './reportHtml';

const LETTER_PAPER_REGIONS = new Set<string | null>([
  'US',
  'CA',
  'MX',
  'CL',
  'CO',
  'PH',
  'PR',
  'VE',
]);

export function ReportScreen({ navigation }: RootScreenProps<'Report'>) {
  const now = useNow();
  const { fileExports } = useServices();
  const { history } = useHistoryStore();
  const dates = useDateFormatter();
  const [{ regionCode }] = useLocales();
  const reportGate = useFeatureGate({ kind: 'report' }, now);
  const csvGate = useFeatureGate({ kind: 'csvExport' }, now);
  const [pickedRange, setPickedRange] = useState<DateRange | null>(null);
  const range = pickedRange ?? getRecentDateRange(DEFAULT_REPORT_DAY_COUNT, now);
  const report = reportGate.canAccess ? buildReport(history, range, now) : null;
  const isRangeEmpty = reportGate.canAccess && !report;
  const hasRecords = history.sessions.length + history.painLogs.length > 0;
  const baseName = `plinth-${toLocalDate(now)}`;

  const pdfExport = useAsyncAction('export_failed', async () => {
    if (!report) return;
    await fileExports.sharePdf({
      fileName: `${baseName}.pdf`,
      html: renderReportHtml(report, dates),
      paperSize: LETTER_PAPER_REGIONS.has(regionCode) ? 'Letter' : 'A4',
    });
  });
  const csvExport = useAsyncAction('export_failed', async () => {
    await fileExports.shareCsv({ fileName: `${baseName}.csv`, content: renderHistoryCsv(history) });
  });

  return (
    <Screen topBar={<TopBar onBack={() => navigation.goBack()} eyebrow="For your clinician" />}>
      <Header title="Report" />
      {reportGate.canAccess ? (
        <DateRangeFields range={range} now={now} onChange={setPickedRange} />
      ) : (
        <Card surface="inverse">
          <CardHeading icon="lock-closed-outline" title="Part of Premium" />
          <Text>
            Take a PDF to your appointment. It shows how often you practised, any pain you logged
            and your week-by-week figures, for the dates you choose.
          </Text>
        </Card>
      )}
      {report && <ReportPreview report={report} />}
      {isRangeEmpty && (
        <Card>
          <Text>
            There are no sessions on these dates. Choose other dates, or finish a session first.
          </Text>
        </Card>
      )}
      {/* Android throws if a second share sheet opens, so each export disables the other. */}
      <Button
        label="Generate PDF"
        isLoading={pdfExport.isPending}
        isDisabled={isRangeEmpty || csvExport.isPending}
        onPress={reportGate.canAccess ? pdfExport.run : reportGate.openPaywall}
      />
      {pdfExport.hasFailed && (
        <ErrorMessage message="The PDF couldn’t be shared. Please try again." />
      )}
      <Button
        label="Export CSV"
        variant="secondary"
        isLoading={csvExport.isPending}
        isDisabled={(csvGate.canAccess && !hasRecords) || pdfExport.isPending}
        onPress={csvGate.canAccess ? csvExport.run : csvGate.openPaywall}
      />
      {csvExport.hasFailed && (
        <ErrorMessage message="The CSV couldn’t be shared. Please try again." />
      )}
      <Text variant="caption" color="secondary">
        The CSV holds all your sessions and pain logs, for a spreadsheet. Both files include your
        notes, and go only where you send them.
      </Text>
    </Screen>
  );
}
