import { SECOND_MS } from '@plinth/domain';
import { useEffect, useState } from 'react';

import { useServices } from '../../lib/services';
import type { Plan } from '../../lib/services/billing';
import { useEntitlementStore } from '../../state';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

interface PlansQuery {
  /** Null while loading, and empty if the store is unavailable. */
  plans: Plan[] | null;
  reloadPlans: () => void;
}

/** Plans that arrive after the timeout are still shown, so a slow network can complete a load. */
export function usePlans(): PlansQuery {
  const { billing, crashLogger } = useServices();
  const { refreshEntitlement } = useEntitlementStore();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timeoutId = setTimeout(() => setPlans([]), LOAD_TIMEOUT_MS);
    function finishLoad(loadedPlans: Plan[]) {
      clearTimeout(timeoutId);
      if (isCurrent) setPlans(loadedPlans);
    }

    // A stale cache must not lead a subscriber to buy a second plan.
    refreshEntitlement();
    billing
      .getPlans()
      .then(finishLoad)
      .catch((error: unknown) => {
        crashLogger.recordError('billing_failed', error);
        finishLoad([]);
      });
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [billing, crashLogger, refreshEntitlement, reloadCount]);

  function reloadPlans() {
    setPlans(null);
    setReloadCount(reloadCount + 1);
  }

  return { plans, reloadPlans };
}
