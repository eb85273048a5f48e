import { addReminderTime, toReminderTime } from './reminderTimes';

it('pads a time to HH:mm', () => {
  expect(toReminderTime(new Date(2027, 1, 15, 7, 5).getTime())).toBe('07:05');
});

it('sorts the times', () => {
  expect(addReminderTime(['08:00', '20:00'], '12:30')).toEqual(['08:00', '12:30', '20:00']);
});

it('ignores a duplicate', () => {
  expect(addReminderTime(['08:00'], '08:00')).toEqual(['08:00']);
});

it('ignores a fourth time', () => {
  expect(addReminderTime(['08:00', '12:00', '20:00'], '07:00')).toEqual([
    '08:00',
    '12:00',
    '20:00',
  ]);
});
