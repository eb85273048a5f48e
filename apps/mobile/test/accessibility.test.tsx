import { NOW } from '@plinth/domain/test';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { createScenario } from '../dev/scenarios';
import { renderApp } from './renderApp';
import { advanceTime } from './system';

/** Each screen or sheet, with a scenario and the labels to press to reach it. */
const ROUTES: [name: string, scenarioName: string, labels: (string | RegExp)[]][] = [
  ['Welcome', 'newUser', []],
  ['the goal question', 'newUser', ['I understand']],
  ['the surgery question', 'newUser', ['I understand', /^Sudden urges/, 'Continue']],
  ['Home', 'week2Earned', []],
  ['the care sheet', 'easingOff', ['When to get help now']],
  ['the player with its End sheet', 'firstDay', ['Start', 'Skip phase', 'End']],
  ['the check', 'firstDay', ['Start', 'Skip phase', 'End', 'End now']],
  ['Program with its sheet', 'easingOff', ['Program', /^Steady holds/]],
  ['History with its detail', 'easingOff', ['Progress', /^Pain log/]],
  ['Holds', 'premiumWeek5', ['Progress', 'Holds']],
  ['Adherence', 'week2Earned', ['Progress', 'Adherence']],
  ['Report', 'premiumWeek5', ['Progress', 'Report']],
  ['Lessons', 'firstDay', ['Lessons']],
  ['a lesson', 'firstDay', ['Lessons', /The knack/]],
  ['the paywall', 'week2Earned', ['Program', /^Week 2/]],
  ['Settings', 'premiumWeek5', ['Settings', /^Add a reminder/, 'Done']],
  ['Try the cues', 'firstDay', ['Settings', 'Try the cues']],
  ['Disclaimer', 'firstDay', ['Settings', 'Disclaimer']],
  ['Privacy', 'firstDay', ['Settings', 'Privacy']],
  ['Terms', 'firstDay', ['Settings', 'Terms']],
  ['Delete all data', 'firstDay', ['Settings', 'Delete all data']],
];

function describeControl({ type, props }: ReactTestInstance) {
  const role: unknown =
    String(type) === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
  const name: unknown = props['aria-label'] ?? props.accessibilityLabel;
  return { role, name };
}

/** Finds controls by their handlers, so that one without a role is found too. */
function listControls() {
  return screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === 'string' && ('onClick' in props || 'onChangeText' in props),
    )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(describeControl);
}

describe.each(ROUTES)('%s', (_name, scenarioName, labels) => {
  beforeEach(async () => {
    await renderApp(createScenario(scenarioName, NOW));
    for (const label of labels) {
      fireEvent.press(screen.getByLabelText(label));
      await advanceTime(0);
    }
  });

  it('gives every control a role and a name', () => {
    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  });

  it('has a heading', () => {
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
});
