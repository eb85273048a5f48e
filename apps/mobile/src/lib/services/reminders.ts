export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces every scheduled reminder with one daily notification for each `HH:mm` in `times`. */
  replaceSchedule(times: string[], message: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
