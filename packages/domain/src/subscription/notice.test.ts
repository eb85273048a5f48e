import {
  buildEntitlement,
  buildHistory,
  buildPainLog,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import { FREE_ENTITLEMENT } from './access';
import { getPremiumNotice } from './notice';

const WEEK_4_HISTORY = buildHistory({ sessions: [buildSession({ weekIndex: 4 })] });

describe('getPremiumNotice', () => {
  it('returns null for a free user who has not finished week 1', () => {
    const history = buildHistory({ sessions: buildSessions(7) });

    expect(getPremiumNotice(history, FREE_ENTITLEMENT, NOW)).toBeNull();
  });

  it('names week 2 once a free user has earned it', () => {
    const history = buildHistory({ sessions: buildSessions(8) });

    const notice = getPremiumNotice(history, FREE_ENTITLEMENT, NOW);

    expect(notice).toEqual({ reason: 'weekEarned', lockedWeekIndex: 2 });
  });

  it('makes no offer to a free user who is easing off', () => {
    const history = buildHistory({
      sessions: buildSessions(8),
      painLogs: [buildPainLog({ pain: 6 })],
    });

    expect(getPremiumNotice(history, FREE_ENTITLEMENT, NOW)).toBeNull();
  });

  it('returns null for a subscriber', () => {
    expect(getPremiumNotice(WEEK_4_HISTORY, buildEntitlement(), NOW)).toBeNull();
  });

  it('returns null during the grace period', () => {
    const entitlement = buildEntitlement({ expiresAt: getTimeDaysAgo(3) });

    expect(getPremiumNotice(WEEK_4_HISTORY, entitlement, NOW)).toBeNull();
  });

  it('reports an unconfirmed renewal after the grace period', () => {
    const entitlement = buildEntitlement({ expiresAt: getTimeDaysAgo(8) });

    expect(getPremiumNotice(WEEK_4_HISTORY, entitlement, NOW)?.reason).toBe('unconfirmed');
  });

  it('names the earned week after a lapse', () => {
    const notice = getPremiumNotice(WEEK_4_HISTORY, buildEntitlement({ premium: false }), NOW);

    expect(notice).toEqual({ reason: 'lapsed', lockedWeekIndex: 4 });
  });

  it('names no week after a lapse in week 1', () => {
    const notice = getPremiumNotice(buildHistory(), buildEntitlement({ premium: false }), NOW);

    expect(notice).toEqual({ reason: 'lapsed', lockedWeekIndex: null });
  });
});
