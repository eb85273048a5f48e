import { useCalendars, useLocales } from 'expo-localization';

import { createDateFormatter, type DateFormatter } from './dates';

/** Follows the device's locale and its 12- or 24-hour setting. */
export function useDateFormatter(): DateFormatter {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return createDateFormatter(languageTag, uses24hourClock ?? true);
}
