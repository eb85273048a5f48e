import { getNetworkStateAsync } from 'expo-network';

import { storeBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from '../billing/createStoreBilling';
import type { Billing } from '../services/billing';

async function checkIsOnline(): Promise<boolean> {
  const { isInternetReachable = false } = await getNetworkStateAsync();
  return isInternetReachable;
}

export const storeBilling: Billing = createStoreBilling(storeBillingModule, checkIsOnline);
