import { buildSession } from '../../test/builders';
import { getDailyHolds } from './dailyHolds';

const RANGE = { startDate: '2027-02-09', endDate: '2027-02-15' };

it('takes the longest hold of a day', () => {
  const sessions = [4, 6, 5].map((longestHoldSec) => buildSession({ longestHoldSec }));

  expect(getDailyHolds(sessions, RANGE)).toEqual([{ localDate: '2027-02-15', seconds: 6 }]);
});

it('omits a day that has only release sessions', () => {
  expect(getDailyHolds([buildSession({ kind: 'release' })], RANGE)).toEqual([]);
});

it('returns the days inside the range in date order', () => {
  const sessions = ['2027-02-08', '2027-02-15', '2027-02-09'].map((localDate) =>
    buildSession({ localDate }),
  );

  expect(getDailyHolds(sessions, RANGE).map((hold) => hold.localDate)).toEqual([
    '2027-02-09',
    '2027-02-15',
  ]);
});
