import { spacing } from '@plinth/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, Screen, SegmentedControl } from '../../components/ui';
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
            <IconButton
              icon="document-text-outline"
              label="Report"
              isLabelVisible
              onPress={() => navigation.navigate('Report')}
            />
          }
        />
        <SegmentedControl options={VIEW_NAMES} selectedOption={viewName} onSelect={setViewName} />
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
