import { render } from '@testing-library/react-native';

import { advanceTime } from '../test/system';
import { pressButton, selectOption, toggleSwitch } from '../test/user';
import { createFakeBilling } from './billing.fake';
import { DevMenu } from './DevMenu';

async function openDevMenu() {
  const props = { billing: createFakeBilling(), onSelectScenario: jest.fn() };
  render(<DevMenu {...props} scenarioName="firstDay" />);
  await advanceTime(0);
  await pressButton('Developer menu');
  return props;
}

describe('DevMenu', () => {
  it('sets a switch of the fake store', async () => {
    const { billing } = await openDevMenu();

    await toggleSwitch('Offline');

    expect(billing.switches.isOffline).toBe(true);
  });

  it('sets the latency of the fake store', async () => {
    const { billing } = await openDevMenu();

    await selectOption('15 s');

    expect(billing.switches.latencyMs).toBe(15_000);
  });

  it.each([
    ['lapsed', 'lapsed'],
    ['Device database', null],
  ])('restarts with "%s"', async (optionName, expectedScenarioName) => {
    const { onSelectScenario } = await openDevMenu();

    await selectOption(optionName);

    expect(onSelectScenario).toHaveBeenCalledWith(expectedScenarioName);
  });
});
