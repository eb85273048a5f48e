import { ListRow } from '../../../components/ui';

export function LockedChartsRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      icon="lock-closed-outline"
      title="See beyond 7 days"
      subtitle="Part of Premium"
      onPress={onPress}
    />
  );
}
