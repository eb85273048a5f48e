import { Header, Screen } from '../../components/ui';

export function DeleteDataScreen() {
  return (
    <Screen>
      <Header title="DeleteData" />
    </Screen>
  );
}
