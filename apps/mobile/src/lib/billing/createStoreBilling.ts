import { type PlanId, type StoreEntitlement, UNREACHABLE_STORE } from '@plinth/domain';

import type { StoreBillingModule } from '../../../modules/store-billing';
import type { Billing } from '../services/billing';
import { classifyFailure } from './failures';
import { productListSchema, purchaseListSchema } from './nativeSchemas';
import { PLAN_IDS, PRODUCT_IDS, selectOffer } from './products';
import { selectFinishableTokens, toStorePurchases } from './purchases';

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

/** `checkIsOnline` is needed because both stores answer from a cache without reporting it. */
export function createStoreBilling(
  nativeModule: StoreBillingModule,
  checkIsOnline: () => Promise<boolean>,
): Billing {
  async function queryProducts() {
    return productListSchema.create(await nativeModule.getProducts(ALL_PRODUCT_IDS));
  }

  async function queryPlans() {
    const products = await queryProducts();
    const plans = PLAN_IDS.flatMap((planId) => selectOffer(products, planId)?.plan ?? []);
    if (plans.length === 0) {
      throw new Error(`The store has no usable offer for ${ALL_PRODUCT_IDS.join(' or ')}`);
    }
    return plans;
  }

  async function launchPurchase(planId: PlanId): Promise<StoreEntitlement> {
    const offer = selectOffer(await queryProducts(), planId);
    if (!offer) throw new Error(`The store has no usable offer for ${PRODUCT_IDS[planId]}`);
    const response = await nativeModule.purchaseProduct(PRODUCT_IDS[planId], offer.offerToken);
    return { purchases: toStorePurchases(purchaseListSchema.create(response)), isOnline: true };
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    try {
      // Checked before and after, because a query that was partly offline may have used the cache.
      const wasOnline = await checkIsOnline();
      const response = await nativeModule.getPurchases(ALL_PRODUCT_IDS);
      const isOnline = wasOnline && (await checkIsOnline());
      return { purchases: toStorePurchases(purchaseListSchema.create(response)), isOnline };
    } catch (error) {
      if (classifyFailure(error) === 'fault') throw error;
      return UNREACHABLE_STORE;
    }
  }

  return {
    getEntitlement,

    async getPlans() {
      if (!(await checkIsOnline())) return [];
      try {
        return await queryPlans();
      } catch (error) {
        if (classifyFailure(error) === 'fault') throw error;
        return [];
      }
    },

    async purchase(planId) {
      if (!(await checkIsOnline())) return UNREACHABLE_STORE;
      try {
        return await launchPurchase(planId);
      } catch (error) {
        const failure = classifyFailure(error);
        if (failure === 'fault') throw error;
        if (failure === 'alreadyOwned') return getEntitlement();
        return failure === 'unreachable' ? UNREACHABLE_STORE : null;
      }
    },

    async restore() {
      if (!(await checkIsOnline())) return UNREACHABLE_STORE;
      try {
        await nativeModule.syncPurchases();
      } catch (error) {
        const failure = classifyFailure(error);
        if (failure === 'fault') throw error;
        return failure === 'cancelled' ? null : UNREACHABLE_STORE;
      }
      return getEntitlement();
    },

    async finishPurchases() {
      const purchases = purchaseListSchema.create(await nativeModule.getUnfinishedPurchases());
      const tokens = selectFinishableTokens(purchases);
      await Promise.all(tokens.map((token) => nativeModule.finishPurchase(token)));
    },

    openManage: (planId) => nativeModule.openSubscriptions(planId ? PRODUCT_IDS[planId] : null),
    addPurchaseListener: (listener) => nativeModule.addListener('onPurchasesChanged', listener),
  };
}
