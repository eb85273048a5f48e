import { buildScreening, getTimeDaysAgo, NOW } from '../../test/builders';
import { getWeeksSinceSurgery, needsClearanceNote } from './clearance';

describe('needsClearanceNote', () => {
  it.each([
    { weeksSinceSurgery: 0, daysAgo: 0, expected: true },
    { weeksSinceSurgery: 5, daysAgo: 0, expected: true },
    { weeksSinceSurgery: 6, daysAgo: 0, expected: false },
    { weeksSinceSurgery: 5, daysAgo: 6, expected: true },
    { weeksSinceSurgery: 5, daysAgo: 7, expected: false },
    { weeksSinceSurgery: null, daysAgo: 0, expected: false },
  ])(
    'is $expected for $weeksSinceSurgery weeks answered $daysAgo days ago',
    ({ weeksSinceSurgery, daysAgo, expected }) => {
      const screening = buildScreening({ weeksSinceSurgery, screenedAt: getTimeDaysAgo(daysAgo) });

      expect(needsClearanceNote({ screenings: [screening] }, NOW)).toBe(expected);
    },
  );

  it('is true for goal postSurgery with no number', () => {
    const screenings = [buildScreening({ goal: 'postSurgery' })];

    expect(needsClearanceNote({ screenings }, NOW)).toBe(true);
  });
});

it('does not reduce weeks since surgery when the clock is set back', () => {
  const screening = buildScreening({ weeksSinceSurgery: 2, screenedAt: NOW });

  expect(getWeeksSinceSurgery(screening, getTimeDaysAgo(30))).toBe(2);
});
