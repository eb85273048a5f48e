import { Header, Screen } from '../../components/ui';

export function ReportScreen() {
  return (
    <Screen>
      <Header title="Report" />
    </Screen>
  );
}
