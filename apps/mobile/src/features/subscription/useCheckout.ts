import type { PlanId } from '@plinth/domain';
import { useState } from 'react';

import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useEntitlementStore } from '../../state';
import type { CheckoutOutcome } from '../../state/entitlementStore';

type CheckoutRequest = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' };

export interface Checkout {
  /** Ignored while another request is running. */
  submitRequest: (request: CheckoutRequest) => void;
  requestKind: CheckoutRequest['kind'] | null;
  isRunning: boolean;
  outcome: CheckoutOutcome | null;
}

/** Tracks the latest purchase or restore. Neither has a timeout, because both wait on the user. */
export function useCheckout(): Checkout {
  const { purchasePlan, restorePurchases } = useEntitlementStore();
  const [requestKind, setRequestKind] = useState<Checkout['requestKind']>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  const action = useAsyncAction('billing_failed', async (request: CheckoutRequest) => {
    setRequestKind(request.kind);
    setOutcome(null);
    const response =
      request.kind === 'purchase' ? purchasePlan(request.planId) : restorePurchases();
    setOutcome(await response);
  });

  return {
    submitRequest: action.run,
    requestKind,
    isRunning: action.isPending,
    outcome: action.hasFailed ? 'unknown' : outcome,
  };
}
