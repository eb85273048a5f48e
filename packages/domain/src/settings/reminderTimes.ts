export const MAX_REMINDER_COUNT = 3;

/** Returns the local time of `timestamp` as `HH:mm`. */
export function toReminderTime(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function parseReminderTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns the sorted times. A duplicate, or a time beyond the limit, changes nothing. */
export function addReminderTime(times: string[], time: string): string[] {
  if (times.includes(time) || times.length >= MAX_REMINDER_COUNT) return times;
  return [...times, time].sort();
}
