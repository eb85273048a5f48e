import * as Notifications from 'expo-notifications';

import { reminders } from './reminders';

const mockCalls: string[] = [];

jest.mock('expo-notifications', () => {
  const createMock = (name: string) =>
    jest.fn(async () => {
      mockCalls.push(name);
      return { status: 'granted' };
    });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    setNotificationChannelAsync: createMock('createChannel'),
    requestPermissionsAsync: createMock('requestPermission'),
    cancelAllScheduledNotificationsAsync: createMock('cancelAll'),
    dismissAllNotificationsAsync: createMock('dismissAll'),
    scheduleNotificationAsync: createMock('schedule'),
  };
});

beforeEach(() => {
  mockCalls.length = 0;
});

it('creates the channel before it asks for permission', async () => {
  await reminders.requestPermission();

  expect(mockCalls).toEqual(['createChannel', 'requestPermission']);
});

it('removes scheduled and delivered reminders before it schedules new ones', async () => {
  await reminders.replaceSchedule(['08:00', '20:00'], 'Message');

  expect(mockCalls).toEqual(['cancelAll', 'dismissAll', 'schedule', 'schedule']);
});

it('schedules a daily trigger', async () => {
  await reminders.replaceSchedule(['08:05'], 'Message');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: { body: 'Message', sound: true },
    trigger: { type: 'daily', channelId: 'reminders', hour: 8, minute: 5 },
  });
});
