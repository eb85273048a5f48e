import { parseReminderTime } from '@plinth/domain';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { Reminders } from '../services/reminders';

const CHANNEL_ID = 'reminders';

export const reminders: Reminders = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  async requestPermission() {
    // Android 13 shows its prompt only if a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).status;
  },
  async replaceSchedule(times, message) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    // A delivered reminder would keep its earlier text after discreet mode is turned on.
    await Notifications.dismissAllNotificationsAsync();
    for (const time of times) {
      await Notifications.scheduleNotificationAsync({
        content: { body: message, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...parseReminderTime(time),
        },
      });
    }
  },
  openSystemSettings: () => Linking.openSettings(),
};
