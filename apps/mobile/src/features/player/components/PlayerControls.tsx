import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui';

interface PlayerControlsProps {
  isPaused: boolean;
  isDimmed: boolean;
  onEnd: () => void;
  onTogglePause: () => void;
  onSkip: () => void;
}

export function PlayerControls(props: PlayerControlsProps) {
  return (
    <View style={styles.controls}>
      <Button label="End" variant="secondary" onPress={props.onEnd} style={styles.side} />
      <Button
        label={props.isPaused ? 'Resume' : 'Pause'}
        icon={props.isPaused ? 'play' : 'pause'}
        variant={props.isDimmed ? 'secondary' : 'inverse'}
        onPress={props.onTogglePause}
        style={styles.center}
      />
      <Button
        label="Skip"
        accessibilityLabel="Skip phase"
        variant="secondary"
        onPress={props.onSkip}
        style={styles.side}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: { flexGrow: 1 },
  // Wide enough for either label, so the buttons stay in place when it changes.
  center: { flexGrow: 1, minWidth: 128 },
});
