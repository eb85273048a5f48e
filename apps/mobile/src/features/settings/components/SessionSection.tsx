import { useNavigation } from '@react-navigation/native';

import {
  ErrorMessage,
  ListRow,
  ScalePicker,
  Section,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useSettingsStore } from '../../../state';

const VOLUME_STEP_COUNT = 5;

export function SessionSection() {
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettingsStore();
  const update = useAsyncAction('storage_failed', updateSettings);

  return (
    <Section title="Sessions">
      <SwitchRow
        icon="eye-off-outline"
        title="Discreet mode"
        subtitle="No sound. Home and sessions are dim, with neutral words"
        isOn={settings.discreet}
        onChange={(discreet) => update.run({ discreet })}
      />
      <SwitchRow
        icon="volume-medium-outline"
        title="Sound"
        subtitle={settings.discreet ? 'Muted in discreet mode' : 'A tone at each phase'}
        isOn={settings.sound}
        onChange={(sound) => update.run({ sound })}
      />
      <SwitchRow
        icon="radio-outline"
        title="Haptics"
        subtitle="Taps at each phase"
        isOn={settings.haptics}
        onChange={(haptics) => update.run({ haptics })}
      />
      {update.hasFailed && <ErrorMessage />}
      <Text variant="bodyStrong">Cue volume</Text>
      <ScalePicker
        label="Cue volume"
        minimum={1}
        maximum={VOLUME_STEP_COUNT}
        value={Math.round(settings.volume * VOLUME_STEP_COUNT)}
        onChange={(step) => update.run({ volume: step / VOLUME_STEP_COUNT })}
      />
      <ListRow
        icon="musical-notes-outline"
        title="Try the cues"
        onPress={() => navigation.navigate('Cues')}
      />
    </Section>
  );
}
