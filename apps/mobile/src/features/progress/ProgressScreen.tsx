import { spacing } from '@plinth/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, Header, Screen } from '../../components/ui';
import { HistoryView } from './components/HistoryView';
import { HoldsView } from './components/HoldsView';
import { WeeklyView } from './components/WeeklyView';

const VIEW_NAMES = ['History', 'Holds', 'Adherence', 'Regularity'] as const;

export function ProgressScreen() {
  const navigation = useNavigation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('History');

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <Header
          eyebrow="From your sessions"
          title="Progress"
          action={
            <Button
              label="Report"
              icon="document-text-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Report')}
            />
          }
        />
        <ChipGroup role="tablist">
          {VIEW_NAMES.map((name) => (
            <Chip
              key={name}
              role="tab"
              label={name}
              isSelected={name === viewName}
              onPress={() => setViewName(name)}
            />
          ))}
        </ChipGroup>
      </View>
      {viewName === 'History' && <HistoryView />}
      {viewName === 'Holds' && <HoldsView />}
      {viewName === 'Adherence' && <WeeklyView metric="adherence" />}
      {viewName === 'Regularity' && <WeeklyView metric="regularity" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
