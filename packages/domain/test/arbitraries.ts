import fc from 'fast-check';

import {
  GOALS,
  HOUR_MS,
  PAIN_FLAGS,
  type PracticeHistory,
  PROGRAM_WEEK_COUNT,
  SESSION_KINDS,
} from '../src';
import { buildCheck, buildPainLog, buildScreening, buildSession, NOW } from './builders';

export const PROPERTY_OPTIONS = { seed: 20_270_215, numRuns: 300 };

export const weekIndexArbitrary = fc.integer({ min: 1, max: PROGRAM_WEEK_COUNT });

/** Whole hours from 20 days ago to 1 day ahead, so that window boundaries are hit exactly. */
const timestampArbitrary = fc.integer({ min: -480, max: 24 }).map((hours) => NOW + hours * HOUR_MS);
const rareTrueArbitrary = fc.constantFrom(false, false, false, false, true);
const mostlyZeroPainArbitrary = fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, fc.nat(10));

const screeningArbitrary = fc.record({
  screenedAt: timestampArbitrary,
  goal: fc.constantFrom(...GOALS),
  painScore: mostlyZeroPainArbitrary,
  hasDifficultyRelaxing: rareTrueArbitrary,
  hasBleedingOrFever: rareTrueArbitrary,
});

const sessionArbitrary = fc.record({
  startedAt: timestampArbitrary,
  kind: fc.constantFrom(...SESSION_KINDS),
  weekIndex: weekIndexArbitrary,
  status: fc.constantFrom('completed', 'completed', 'partial'),
});

const painLogArbitrary = fc.record({
  loggedAt: timestampArbitrary,
  pain: fc.nat(10),
  flags: fc.oneof(fc.subarray([...PAIN_FLAGS], { maxLength: 0 }), fc.subarray([...PAIN_FLAGS])),
});

/** Every session has a pain-free check; the standalone pain logs carry the symptoms. */
export const historyArbitrary: fc.Arbitrary<PracticeHistory> = fc
  .tuple(
    fc.array(screeningArbitrary.map(buildScreening), { minLength: 1, maxLength: 3 }),
    fc.array(sessionArbitrary.map(buildSession), { maxLength: 60, size: 'max' }),
    fc.array(painLogArbitrary.map(buildPainLog), { maxLength: 4 }),
  )
  .map(([screenings, sessions, painLogs]) => ({
    screenings: screenings.sort((first, second) => first.screenedAt - second.screenedAt),
    sessions: sessions.sort((first, second) => first.startedAt - second.startedAt),
    painLogs: [...painLogs, ...sessions.map((session) => buildCheck(session))].sort(
      (first, second) => first.loggedAt - second.loggedAt,
    ),
  }));
