import { useEntitlementRefresh } from '../features/subscription/useEntitlementRefresh';

/** Runs the effects that belong to the whole app rather than to one screen. */
export function AppEffects() {
  useEntitlementRefresh();
  return null;
}
