import { createPlayerState, expandPhases, getTemplate } from '@plinth/domain';

import { CONTRACTED_SCALE, OPEN_SCALE, RESTING_SCALE } from '../../lib/cues/cueAppearance';
import { createGuideSegments, getGuideFrame } from './guideMotion';

const phases = expandPhases(getTemplate('first-holds'), 3);
const segments = createGuideSegments(
  createPlayerState(phases, { monotonicMs: 0, epochMs: 0 }).timeline,
);

it.each([
  ['resting during the lead-in', -4000, RESTING_SCALE],
  ['open at the top of a breath', 4000, OPEN_SCALE],
  ['resting at the end of a breath', 10_000, RESTING_SCALE],
  ['contracted during a squeeze', 31_000, CONTRACTED_SCALE],
  ['open during a release', 33_900, OPEN_SCALE],
  ['resting during a rest', 38_000, RESTING_SCALE],
])('is %s', (_description, positionMs, expectedScale) => {
  expect(getGuideFrame(segments, positionMs).scale).toBeCloseTo(expectedScale);
});

it('fills half of the ring halfway through a phase', () => {
  expect(getGuideFrame(segments, 31_500).phaseRatio).toBe(0.5);
});

it('changes size continuously over a whole session', () => {
  const getScale = (frameIndex: number) => getGuideFrame(segments, frameIndex * 10).scale;

  const changes = Array.from({ length: 15_000 }, (_, index) =>
    Math.abs(getScale(index + 1) - getScale(index)),
  );

  expect(Math.max(...changes)).toBeLessThan(0.02);
});
