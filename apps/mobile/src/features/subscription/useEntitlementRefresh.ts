import { useEffect } from 'react';

import { useForegroundListener } from '../../lib/hooks/useAppStateListener';
import { useServices } from '../../lib/services';
import { useEntitlementStore } from '../../state';

/** Refreshes the entitlement at launch, on foreground and when the store reports a change. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { refreshEntitlement } = useEntitlementStore();

  useForegroundListener(refreshEntitlement);
  useEffect(() => {
    const subscription = billing.addPurchaseListener(refreshEntitlement);
    refreshEntitlement();
    return () => subscription.remove();
  }, [billing, refreshEntitlement]);
}
