import { getPhaseIndex, type Phase, type SessionTemplate } from '@plinth/domain';
import { spacing, typography } from '@plinth/tokens';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading, Screen, Text } from '../../../components/ui';
import { useAndroidBack } from '../../../lib/hooks/useAndroidBack';
import { useSettingsStore } from '../../../state';
import { getLeadInText, getNextPhaseText, getPhaseText } from '../phaseText';
import { type PlayerCallbacks, usePlayer } from '../usePlayer';
import { EndSheet } from './EndSheet';
import { Guide } from './Guide';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';

/** The height of everything on the screen except the guide, at the default text size. */
const RESERVED_HEIGHT = 376;
const MIN_GUIDE_DIAMETER = 160;
const MAX_GUIDE_DIAMETER = 340;

interface GuidedPlayerProps extends PlayerCallbacks {
  template: SessionTemplate;
  phases: Phase[];
  /** Tells the user what ending early does. */
  endMessage: string;
}

function useGuideDiameter(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * Math.max(1, fontScale);
  const freeWidth = width - 2 * spacing.xxxl;
  return Math.max(MIN_GUIDE_DIAMETER, Math.min(freeHeight, freeWidth, MAX_GUIDE_DIAMETER));
}

export function GuidedPlayer({ template, phases, endMessage, ...callbacks }: GuidedPlayerProps) {
  const isDiscreet = useSettingsStore().settings.discreet;
  const { state, dispatchEvent } = usePlayer(phases, callbacks);
  const [isEndRequested, setIsEndRequested] = useState(false);
  const guideDiameter = useGuideDiameter();
  const isPaused = state.status === 'paused';
  const phaseIndex = getPhaseIndex(state);
  const phase = state.timeline[phaseIndex];
  const text = phase ? getPhaseText(phase, isDiscreet) : getLeadInText(template, isDiscreet);

  const announcePhase = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(text.announcement),
  );
  useEffect(() => {
    announcePhase();
  }, [phaseIndex]);

  function requestEnd() {
    // The lead-in has nothing to lose, so it ends without a question.
    dispatchEvent(phase ? 'pause' : 'stop');
    setIsEndRequested(true);
  }

  function resumePlayback() {
    setIsEndRequested(false);
    dispatchEvent('resume');
  }

  useAndroidBack(requestEnd);

  return (
    <Screen
      footer={
        <PlayerControls
          isPaused={isPaused}
          isDimmed={isDiscreet}
          onEnd={requestEnd}
          onTogglePause={isPaused ? resumePlayback : () => dispatchEvent('pause')}
          onSkip={() => dispatchEvent('skip')}
        />
      }
    >
      <PlayerHeader title={template.name} state={state} />
      <View style={styles.stage}>
        <Guide state={state} diameter={guideDiameter} isDimmed={isDiscreet} />
        <Heading
          variant="display"
          color={isDiscreet ? 'secondary' : 'primary'}
          style={styles.label}
        >
          {isPaused ? 'Paused' : text.label}
        </Heading>
        <Text variant="bodyLarge" align="center" style={styles.instruction}>
          {isPaused ? 'Relax, and resume when you’re ready.' : text.instruction}
        </Text>
      </View>
      <Text color="secondary" align="center">
        {getNextPhaseText(state.timeline[phaseIndex + 1], isDiscreet)}
      </Text>
      {isEndRequested && isPaused && (
        <EndSheet
          message={endMessage}
          isDiscreet={isDiscreet}
          onResume={resumePlayback}
          onStop={() => dispatchEvent('stop')}
          onStopForPain={() => dispatchEvent('stopForPain')}
          onClose={() => setIsEndRequested(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  label: { marginTop: spacing.md },
  // Reserves two lines, so the guide stays in place from phase to phase.
  instruction: { minHeight: 2 * typography.bodyLarge.lineHeight },
});
