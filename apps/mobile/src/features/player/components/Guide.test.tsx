import { createPlayerState, expandPhases, getTemplate, LEAD_IN_SECONDS } from '@plinth/domain';
import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { advanceSeconds } from '../../../../test/system';
import { Guide } from './Guide';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Renders once, then lets the animation alone run to 1 s into the first squeeze. */
async function getSqueezeTransform(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const phases = expandPhases(getTemplate('first-holds'), 3);
  const state = createPlayerState(phases, { monotonicMs: performance.now(), epochMs: Date.now() });
  render(<Guide state={state} diameter={200} isDimmed={false} />);
  await advanceSeconds(LEAD_IN_SECONDS + 31);
  return getAnimatedStyle(screen.getByTestId('countdown')) as object;
}

it('lifts the disc for a squeeze without another React render', async () => {
  expect(await getSqueezeTransform(false)).toMatchObject({ transform: [{ translateY: -16 }] });
});

it('keeps the disc still with Reduce Motion', async () => {
  expect(await getSqueezeTransform(true)).toMatchObject({ transform: [{ translateY: 0 }] });
});
