import { buildEntitlement, getTimeDaysAgo, NOW } from '../../test/builders';
import { HOUR_MS } from '../time';
import {
  canAccessFeature,
  FREE_ENTITLEMENT,
  type GatedFeature,
  getPremiumStatus,
  isPremiumActive,
} from './access';

const GRACE_PERIOD_END = NOW + 168 * HOUR_MS;

const PAID_FEATURES: GatedFeature[] = [
  { kind: 'programWeek', weekIndex: 2 },
  { kind: 'programWeek', weekIndex: 8 },
  { kind: 'fullCharts' },
  { kind: 'report' },
  { kind: 'csvExport' },
];

describe('isPremiumActive', () => {
  describe.each([
    ['expiresAt', buildEntitlement({ expiresAt: NOW, checkedAt: getTimeDaysAgo(30) })],
    ['checkedAt when expiresAt is null', buildEntitlement({ expiresAt: null, checkedAt: NOW })],
  ])('counts the grace period from %s', (_origin, entitlement) => {
    it('is true after exactly 168 hours', () => {
      expect(isPremiumActive(entitlement, GRACE_PERIOD_END)).toBe(true);
    });

    it('is false one millisecond later', () => {
      expect(isPremiumActive(entitlement, GRACE_PERIOD_END + 1)).toBe(false);
    });
  });

  it('is false before expiresAt once premium is false', () => {
    expect(isPremiumActive(buildEntitlement({ premium: false }), NOW)).toBe(false);
  });
});

describe('canAccessFeature', () => {
  it('allows week 1 without premium', () => {
    expect(canAccessFeature({ kind: 'programWeek', weekIndex: 1 }, FREE_ENTITLEMENT, NOW)).toBe(
      true,
    );
  });

  it.each(PAID_FEATURES)('denies %j without premium', (feature) => {
    expect(canAccessFeature(feature, FREE_ENTITLEMENT, NOW)).toBe(false);
  });

  it.each(PAID_FEATURES)('allows %j with premium', (feature) => {
    expect(canAccessFeature(feature, buildEntitlement(), NOW)).toBe(true);
  });

  it('denies a paid feature after the grace period', () => {
    const entitlement = buildEntitlement({ expiresAt: getTimeDaysAgo(8) });

    expect(canAccessFeature({ kind: 'report' }, entitlement, NOW)).toBe(false);
  });
});

describe('getPremiumStatus', () => {
  it.each([
    ['free', 'without a past plan', FREE_ENTITLEMENT],
    ['active', 'at expiresAt', buildEntitlement({ expiresAt: NOW })],
    ['active', 'without an expiry date', buildEntitlement({ expiresAt: null })],
    ['gracePeriod', 'just after expiresAt', buildEntitlement({ expiresAt: NOW - 1 })],
    ['unconfirmed', 'after the grace period', buildEntitlement({ expiresAt: getTimeDaysAgo(8) })],
    ['lapsed', 'for a past plan', buildEntitlement({ premium: false })],
  ])('returns %s %s', (expectedStatus, _condition, entitlement) => {
    expect(getPremiumStatus(entitlement, NOW)).toBe(expectedStatus);
  });
});
