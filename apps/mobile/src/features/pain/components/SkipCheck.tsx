import { StyleSheet, View } from 'react-native';

import { DelayedButton, Text } from '../../../components/ui';

interface SkipCheckProps {
  hasHoldTargetNote: boolean;
  isDiscreet: boolean;
  onSkip: () => void;
}

export function SkipCheck({ hasHoldTargetNote, isDiscreet, onSkip }: SkipCheckProps) {
  return (
    <View style={styles.container}>
      {hasHoldTargetNote && (
        <Text variant="caption" color="secondary" align="center">
          Skipped checks don’t count towards {isDiscreet ? 'your target' : 'longer holds'}.
        </Text>
      )}
      <DelayedButton label="Skip this check" variant="text" onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: 'auto' } });
