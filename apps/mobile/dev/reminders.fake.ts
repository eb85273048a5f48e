import type { NotificationPermission, Reminders } from '../src/lib/services/reminders';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  /** What the user answers when the system prompts him. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  scheduled: { time: string; message: string }[];
  hasOpenedSystemSettings: boolean;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduled: [],
    hasOpenedSystemSettings: false,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      if (reminders.permission === 'undetermined') {
        reminders.promptCount += 1;
        reminders.permission = reminders.promptAnswer;
      }
      return reminders.permission;
    },
    async replaceSchedule(times, message) {
      reminders.scheduled = times.map((time) => ({ time, message }));
    },
    async openSystemSettings() {
      reminders.hasOpenedSystemSettings = true;
    },
  };
  return reminders;
}
