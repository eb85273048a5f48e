import { colors, radii, sizes, spacing } from '@plinth/tokens';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  Button,
  Chip,
  ChipGroup,
  Header,
  Icon,
  Screen,
  Section,
  Touchable,
} from '../src/components/ui';
import type { FakeBilling } from './billing.fake';
import { BillingControls } from './BillingControls';
import { SCENARIO_NAMES } from './scenarios';

interface DevMenuProps {
  billing: FakeBilling;
  /** Null stands for the device's own database. */
  scenarioName: string | null;
  onSelectScenario: (scenarioName: string | null) => void;
}

/** A handle in the right gutter that opens the fake store's switches and the sample scenarios. */
export function DevMenu({ billing, scenarioName, onSelectScenario }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  function selectScenario(name: string | null) {
    closeMenu();
    onSelectScenario(name);
  }

  return (
    <>
      <Touchable aria-label="Developer menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="construct" size={14} />
      </Touchable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <Screen footer={<Button label="Done" onPress={closeMenu} />}>
            <Header title="Developer" />
            <BillingControls billing={billing} />
            <Section title="Restart with">
              <ChipGroup role="radiogroup">
                {[null, ...SCENARIO_NAMES].map((name) => (
                  <Chip
                    key={name ?? 'device'}
                    role="radio"
                    label={name ?? 'Device database'}
                    isSelected={name === scenarioName}
                    onPress={() => selectScenario(name)}
                  />
                ))}
              </ChipGroup>
            </Section>
          </Screen>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.xl,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.outline,
  },
});
