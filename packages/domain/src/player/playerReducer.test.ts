import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildClockReading, runScript, type ScriptStep } from '../../test/playerScript';
import { reducePlayer } from './playerReducer';
import { getNextTickAt, getPhaseIndex, getPhaseSecondsLeft } from './playerState';

describe('position', () => {
  it.each([
    [-0.001, -1],
    [0, 0],
    [4.999, 0],
    [5, 1],
    [13, 3],
  ])('at %d s is in phase %i', (seconds, expectedIndex) => {
    expect(getPhaseIndex(runScript(['tick', seconds]))).toBe(expectedIndex);
  });

  it('rounds the countdown up', () => {
    expect(getPhaseSecondsLeft(runScript(['tick', 2.5]))).toBe(3);
  });

  it('excludes paused time', () => {
    expect(runScript(['pause', 2], ['resume', 60], ['tick', 61]).positionMs).toBe(3000);
  });

  it('moves to the start of the next phase on skip', () => {
    expect(runScript(['skip', 1.5]).positionMs).toBe(5000);
  });

  it('aims the next tick at the deadline after a late tick', () => {
    expect(getNextTickAt(runScript(['tick', 2.3]))).toBe(3000);
  });

  it('is independent of how many ticks arrive, and when', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(18_000)), (tickTimesMs) => {
        const ticks = tickTimesMs
          .sort((first, second) => first - second)
          .map((timeMs): ScriptStep => ['tick', timeMs / 1000]);

        expect(runScript(...ticks, ['tick', 19]).positionMs).toBe(19_000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('time away', () => {
  it('leaves the player paused after exactly 10 minutes', () => {
    expect(runScript(['leave', 2], ['return', 602]).status).toBe('paused');
  });

  it.each(['return', 'resume'] as const)(
    'ends the session on a %s after more than 10 minutes',
    (type) => {
      expect(runScript(['leave', 2], [type, 602.001]).endReason).toBe('awayTimeout');
    },
  );

  it('is measured from the first of several leave events', () => {
    expect(runScript(['leave', 2], ['leave', 300], ['return', 700]).endReason).toBe('awayTimeout');
  });

  it('does not add up over separate absences', () => {
    expect(runScript(['leave', 2], ['return', 400], ['leave', 401], ['return', 800]).status).toBe(
      'paused',
    );
  });

  it.each(['monotonicMs', 'epochMs'] as const)(
    'is detected when %s has not moved',
    (stoppedClock) => {
      const at = { ...buildClockReading(700), [stoppedClock]: buildClockReading(2)[stoppedClock] };

      expect(reducePlayer(runScript(['leave', 2]), { type: 'return', at }).endReason).toBe(
        'awayTimeout',
      );
    },
  );

  it('does not discard a report of pain', () => {
    expect(runScript(['leave', 2], ['stopForPain', 700]).endReason).toBe('pain');
  });
});
