import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { NOW } from '../../test/builders';
import { runScript, type ScriptStep } from '../../test/playerScript';
import { PLAYER_EVENT_TYPES } from './playerReducer';
import { getPhaseIndex } from './playerState';
import { type SessionDetails, toSessionRecord } from './sessionRecord';

const DETAILS: SessionDetails = {
  id: 'id',
  templateId: 'first-holds',
  kind: 'strengthen',
  weekIndex: 1,
  discreet: false,
};

const recordScript = (...steps: ScriptStep[]) => toSessionRecord(runScript(...steps), DETAILS);

it('is null when the user stops during the lead-in', () => {
  expect(recordScript(['stop', -0.001])).toBeNull();
});

it('starts when the first phase began, even if the first tick is late', () => {
  expect(recordScript(['tick', 3])?.startedAt).toBe(NOW);
});

it('ends when the user left, not when he returned too late', () => {
  expect(recordScript(['leave', 2], ['return', 5000])?.endedAt).toBe(NOW + 2000);
});

it('counts neither skipped nor paused time as practice', () => {
  expect(
    recordScript(['skip', 2], ['pause', 3], ['resume', 50], ['stop', 54])?.practisedSeconds,
  ).toBe(7);
});

it.each<[string, string, ScriptStep[]]>([
  ['completed', 'all of it is practised', [['tick', 25]]],
  [
    'completed',
    'the lead-in is skipped',
    [
      ['skip', -7],
      ['tick', 25],
    ],
  ],
  [
    'completed',
    'exactly 80% is practised',
    [
      ['skip', 1],
      ['tick', 25],
    ],
  ],
  [
    'partial',
    'just under 80% is practised',
    [
      ['skip', 0.999],
      ['tick', 25],
    ],
  ],
  ['partial', 'it is stopped at 95%', [['stop', 19]]],
  [
    'partial',
    'every phase is skipped',
    [
      ['skip', 0],
      ['skip', 0],
      ['skip', 0],
      ['skip', 0],
    ],
  ],
])('is %s when %s', (expectedStatus, _description, steps) => {
  expect(recordScript(...steps)?.status).toBe(expectedStatus);
});

it.each<[number, string, ScriptStep[]]>([
  [5, 'ran to its end', [['stop', 5]]],
  [0, 'was stopped before its end', [['stop', 4.999]]],
  [
    3,
    'was paused',
    [
      ['pause', 1],
      ['resume', 2],
      ['tick', 25],
    ],
  ],
  [
    3,
    'was skipped',
    [
      ['skip', 4.9],
      ['tick', 25],
    ],
  ],
  [
    5,
    'followed a paused lead-in',
    [
      ['pause', -4],
      ['skip', -3],
      ['resume', 0],
      ['tick', 25],
    ],
  ],
])('has a longest hold of %i s when the 5 s squeeze %s', (expectedSeconds, _description, steps) => {
  expect(recordScript(...steps)?.longestHoldSec).toBe(expectedSeconds);
});

describe('for any sequence of events', () => {
  const delayArbitrary = fc.oneof({ arbitrary: fc.nat(4000), weight: 15 }, fc.constant(700_000));
  const scriptArbitrary = fc
    .array(
      fc.tuple(fc.constantFrom(...PLAYER_EVENT_TYPES, 'tick', 'resume', 'skip'), delayArbitrary),
      { maxLength: 25 },
    )
    .map((events) => {
      let timeMs = -3000;
      return events.map(([type, delayMs]): ScriptStep => [type, (timeMs += delayMs) / 1000]);
    });

  /** Returns the state after each step of `script` and after a final stop. */
  function listStates(script: ScriptStep[]) {
    const steps: ScriptStep[] = [...script, ['stop', script.at(-1)?.[1] ?? 0]];
    return steps.map((_, index) => runScript(...steps.slice(0, index + 1)));
  }

  it('has a final record exactly if the first phase began', () => {
    fc.assert(
      fc.property(scriptArbitrary, (script) => {
        const states = listStates(script);

        const finalRecord = states.map((state) => toSessionRecord(state, DETAILS)).at(-1);

        expect(finalRecord !== null).toBe(states.some((state) => getPhaseIndex(state) >= 0));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has exactly one ended state', () => {
    fc.assert(
      fc.property(scriptArbitrary, (script) => {
        const endedStates = listStates(script).filter((state) => state.status === 'ended');

        expect(new Set(endedStates.map((state) => JSON.stringify(state))).size).toBe(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never reduces the practised time', () => {
    fc.assert(
      fc.property(scriptArbitrary, (script) => {
        const seconds = listStates(script).map(
          (state) => toSessionRecord(state, DETAILS)?.practisedSeconds ?? 0,
        );

        expect(seconds).toEqual([...seconds].sort((first, second) => first - second));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
