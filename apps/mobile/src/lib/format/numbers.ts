export const SECONDS_PER_MINUTE = 60;

function splitSeconds(totalSeconds: number) {
  return {
    minutes: Math.floor(totalSeconds / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

/** "3 min", rounded to the nearest minute and at least 1. */
export function formatMinutes(totalSeconds: number): string {
  return `${Math.max(1, Math.round(totalSeconds / SECONDS_PER_MINUTE))} min`;
}

/** "3 min 10 s", "3 min" or "10 s". */
export function formatDuration(totalSeconds: number): string {
  const { minutes, seconds } = splitSeconds(totalSeconds);
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** "3:05" */
export function formatTimer(totalSeconds: number): string {
  const { minutes, seconds } = splitSeconds(totalSeconds);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** "1 session" or "2.5 sessions". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "18%" for a `ratio` of 0.179. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}
