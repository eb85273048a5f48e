import { DAY_MS, type Entitlement, HOUR_MS, upsertPainLog } from '@plinth/domain';
import { buildEntitlement, buildPainLog } from '@plinth/domain/test';

import { buildSampleHistory } from './sampleHistory';
import type { Scenario } from './seedDatabase';

const AFTER_SURGERY = { goal: 'postSurgery', weeksSinceSurgery: 3 } as const;

function buildActiveEntitlement(now: number): Entitlement {
  return buildEntitlement({ expiresAt: now + 300 * DAY_MS, checkedAt: now });
}

const SCENARIOS: Record<string, (now: number) => Scenario> = {
  newUser: () => ({}),
  firstDay: (now) => ({ history: buildSampleHistory({ now, dayCount: 0 }) }),
  week2Earned: (now) => ({ history: buildSampleHistory({ now, dayCount: 5 }) }),
  easingOff: (now) => ({
    history: upsertPainLog(
      buildSampleHistory({ now, dayCount: 9 }),
      buildPainLog({ loggedAt: now - HOUR_MS, pain: 7, note: 'Ached after the bike ride.' }),
    ),
    entitlement: buildActiveEntitlement(now),
  }),
  releaseFirstWeek3: (now) => ({
    history: buildSampleHistory({ now, dayCount: 15, answers: { goal: 'painTension' } }),
    entitlement: buildActiveEntitlement(now),
  }),
  premiumWeek5: (now) => ({
    history: buildSampleHistory({ now, dayCount: 31, answers: AFTER_SURGERY }),
    entitlement: buildActiveEntitlement(now),
  }),
  lapsed: (now) => ({
    history: buildSampleHistory({ now, dayCount: 24 }),
    entitlement: buildEntitlement({ expiresAt: now - 8 * DAY_MS, checkedAt: now - 9 * DAY_MS }),
  }),
  tenYears: (now) => ({
    history: buildSampleHistory({ now, dayCount: 3650, answers: AFTER_SURGERY }),
    entitlement: buildActiveEntitlement(now),
  }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function createScenario(name: string, now: number): Scenario {
  const buildScenario = SCENARIOS[name];
  if (!buildScenario) {
    throw new RangeError(`name must be one of ${SCENARIO_NAMES.join(', ')}, received "${name}"`);
  }
  return buildScenario(now);
}
