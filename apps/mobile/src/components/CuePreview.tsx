import { type Cue, isAudioEnabled, type Settings } from '@plinth/domain';
import { colors, radii, sizes } from '@plinth/tokens';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CUE_APPEARANCE, RESTING_SCALE } from '../lib/cues/cueAppearance';
import { useCuePlayer } from '../lib/cues/useCuePlayer';
import { useSettingsStore } from '../state';
import { Card, CardHeading, ListRow, Text, Tile } from './ui';

const PREVIEW_MS = 900;

const CUE_DESCRIPTIONS: Record<Cue, string> = {
  squeeze: 'Rising notes, two quick taps',
  release: 'Falling notes, one tap',
  rest: 'One low note, three taps and one more',
  breatheIn: 'A swell upwards, three even taps',
  breatheOut: 'A fade downwards, two slow taps',
  end: 'A chime, five taps',
};

const HAPTICS_ADVICE = Platform.select({
  ios: 'Feel nothing? Turn off Low Power Mode, and turn on System Haptics in your iPhone’s Sounds & Haptics settings.',
  default:
    'Feel nothing? Turn off battery saver, and turn on touch feedback in your phone’s vibration settings.',
});

function getSoundAdvice(settings: Settings): string {
  if (settings.discreet) return 'Discreet mode is on, so there is no sound.';
  if (!isAudioEnabled(settings)) return 'Sound is turned off in Plinth’s settings.';
  return 'Hear nothing? A phone on silent or vibrate plays no sound, even in headphones.';
}

function CueRow({ cue, onPlay }: { cue: Cue; onPlay: (cue: Cue) => void }) {
  const { label, letter, color, scale: cueScale } = CUE_APPEARANCE[cue];
  const scale = useSharedValue(cueScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function playPreview() {
    scale.set(
      withSequence(
        withTiming(cueScale === RESTING_SCALE ? 1 : RESTING_SCALE, { duration: 0 }),
        withTiming(cueScale, { duration: PREVIEW_MS }),
      ),
    );
    onPlay(cue);
  }

  return (
    <ListRow
      title={label}
      subtitle={CUE_DESCRIPTIONS[cue]}
      aria-label={[`Try ${label}`, letter && `Phase ${letter}`, CUE_DESCRIPTIONS[cue]]
        .filter(Boolean)
        .join(', ')}
      onPress={playPreview}
      leading={
        <View style={styles.ring}>
          <Animated.View style={[styles.disc, { backgroundColor: color }, scaleStyle]} />
        </View>
      }
      trailing={
        letter && (
          <Tile>
            <Text variant="numberSmall">{letter}</Text>
          </Tile>
        )
      }
    />
  );
}

/** Lets the user see, hear and feel each of `cues`, with the current settings. */
export function CuePreview({ cues }: { cues: readonly Cue[] }) {
  const { settings } = useSettingsStore();
  const { playCue } = useCuePlayer();
  return (
    <>
      <Text color="secondary">
        Tap each cue to see, hear and feel it. In discreet mode the screen shows only its letter.
      </Text>
      {cues.map((cue) => (
        <CueRow key={cue} cue={cue} onPlay={playCue} />
      ))}
      <Card>
        <CardHeading icon="help-circle-outline" title="If a cue is missing" />
        <Text color="secondary">
          {settings.haptics ? HAPTICS_ADVICE : 'Haptics are turned off in Plinth’s settings.'}
        </Text>
        <Text color="secondary">{getSoundAdvice(settings)}</Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  disc: { flex: 1, borderRadius: radii.round },
});
