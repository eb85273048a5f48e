import {
  getDurationMs,
  getPhaseCue,
  getPhaseIndex,
  getSessionSecondsLeft,
  type PlayerState,
} from '@plinth/domain';
import { colors, spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage, IconButton, ProgressBar, Text } from '../../../components/ui';
import { CUE_APPEARANCE } from '../../../lib/cues/cueAppearance';
import { formatDuration, formatTimer } from '../../../lib/format/numbers';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useSettingsStore } from '../../../state';

export function PlayerHeader({ title, state }: { title: string; state: PlayerState }) {
  const { settings, updateSettings } = useSettingsStore();
  const settingsUpdate = useAsyncAction('storage_failed', updateSettings);
  const { timeline, positionMs } = state;
  const phaseIndex = getPhaseIndex(state);
  const phase = timeline[phaseIndex];
  const phaseColor = phase && CUE_APPEARANCE[getPhaseCue(phase)].color;
  const secondsLeft = getSessionSecondsLeft(state);
  const elapsedRatio = Math.max(0, positionMs) / getDurationMs(timeline);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="eyebrow" color="secondary">
            {settings.discreet ? 'Session' : title}
          </Text>
          <View style={styles.counters}>
            <Text variant="number" aria-label={`Step ${phaseIndex + 1} of ${timeline.length}`}>
              {phaseIndex + 1}/{timeline.length}
            </Text>
            <Text color="secondary" aria-label={`${formatDuration(secondsLeft)} left`}>
              {formatTimer(secondsLeft)} left
            </Text>
          </View>
        </View>
        <IconButton
          icon={settings.discreet ? 'eye-off' : 'eye-outline'}
          label="Discreet mode"
          isChecked={settings.discreet}
          onPress={() => settingsUpdate.run({ discreet: !settings.discreet })}
        />
      </View>
      <ProgressBar
        ratio={elapsedRatio}
        label="Session progress"
        fillColor={settings.discreet ? colors.outline : phaseColor}
      />
      {settingsUpdate.hasFailed && <ErrorMessage />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
