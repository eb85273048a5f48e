import { useExportCleanup } from '../features/report/useExportCleanup';
import { useReminderSync } from '../features/settings/useReminderSync';
import { useScreenPrivacy } from '../features/settings/useScreenPrivacy';
import { useEntitlementRefresh } from '../features/subscription/useEntitlementRefresh';

/** Runs the effects that belong to the whole app rather than to one screen. */
export function AppEffects() {
  useEntitlementRefresh();
  useReminderSync();
  useScreenPrivacy();
  useExportCleanup();
  return null;
}
