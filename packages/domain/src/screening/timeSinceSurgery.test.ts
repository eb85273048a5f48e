import { parseTimeSinceSurgery } from './timeSinceSurgery';

it.each([
  ['0', 'weeks', 0],
  [' 12 ', 'weeks', 12],
  ['2600', 'weeks', 2600],
  ['1', 'months', 4],
  ['18', 'months', 78],
  ['50', 'years', 2600],
] as const)('reads %j %s as %i weeks', (input, unit, weekCount) => {
  expect(parseTimeSinceSurgery(input, unit)).toEqual({ isValid: true, weekCount });
});

it.each([
  ['', 'weeks', 'empty'],
  ['  ', 'weeks', 'empty'],
  ['-1', 'weeks', 'negative'],
  ['2.5', 'weeks', 'notWholeNumber'],
  ['2,5', 'weeks', 'notWholeNumber'],
  ['1e2', 'weeks', 'notWholeNumber'],
  ['two', 'weeks', 'notWholeNumber'],
  ['2601', 'weeks', 'tooLarge'],
  ['51', 'years', 'tooLarge'],
] as const)('rejects %j %s as %s', (input, unit, error) => {
  expect(parseTimeSinceSurgery(input, unit)).toEqual({ isValid: false, error });
});
