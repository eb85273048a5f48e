import { getCurrentTrack } from '@plinth/domain';

import { SubscriptionRows } from '../../components/SubscriptionRows';
import { Header, ListRow, Screen, Section, Text, TopBar } from '../../components/ui';
import { TRACK_LABELS } from '../../lib/format/labels';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore } from '../../state';
import { RemindersSection } from './components/RemindersSection';
import { SessionSection } from './components/SessionSection';

const DOCUMENTS = [
  { routeName: 'Disclaimer', icon: 'medkit-outline' },
  { routeName: 'Privacy', icon: 'lock-closed-outline' },
  { routeName: 'Terms', icon: 'document-text-outline' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { history } = useHistoryStore();
  return (
    <Screen topBar={<TopBar onBack={() => navigation.goBack()} />}>
      <Header title="Settings" />
      <SessionSection />
      <RemindersSection />
      <Section title="Your track">
        <ListRow
          icon="refresh-outline"
          title="Retake screening"
          subtitle={`You are on ${TRACK_LABELS[getCurrentTrack(history)]}`}
          onPress={() => navigation.navigate('Retake')}
        />
      </Section>
      <Section title="Subscription">
        <SubscriptionRows />
      </Section>
      <Section title="About">
        {DOCUMENTS.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Section>
      <Section title="Your data">
        <Text color="secondary">
          Your data is only on this phone. It is left out of backups, so a new phone starts empty.
        </Text>
        <ListRow
          icon="trash-outline"
          iconColor="danger"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Section>
    </Screen>
  );
}
