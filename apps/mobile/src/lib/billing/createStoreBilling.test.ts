import { UNREACHABLE_STORE } from '@plinth/domain';

import { createStoreBilling } from './createStoreBilling';

const CANCELLED_CODES = ['userCancelled', 'USER_CANCELED'];
const REFUSED_CODES = ['purchaseNotAllowed', 'ineligibleForOffer', 'BILLING_UNAVAILABLE'];
const UNREACHABLE_CODES = [
  ...['networkError', 'systemError', 'unknown'],
  ...['SERVICE_UNAVAILABLE', 'ERROR', 'NETWORK_ERROR', 'SERVICE_DISCONNECTED'],
];
const FAULT_CODES = [
  ...['productUnavailable', 'notAvailableInStorefront', 'notEntitled'],
  ...['ITEM_UNAVAILABLE', 'DEVELOPER_ERROR', 'FEATURE_NOT_SUPPORTED'],
];

const PURCHASE = { productId: 'plinth.premium.annual', state: 'purchased', token: 'token-1' };
const OWNED = {
  purchases: [{ plan: 'annual', state: 'purchased', expiresAt: null }],
  isOnline: true,
};

function buildProduct(productId: string, price: string, period: string) {
  const phases = [{ price, isFree: false, period, cycleCount: 0 }];
  return { productId, offers: [{ token: `offer-${period}`, isEligible: true, phases }] };
}

const MONTHLY_PRODUCT = buildProduct('plinth.premium.monthly', '¥800', 'P1M');
const ANNUAL_PRODUCT = buildProduct('plinth.premium.annual', '¥4,500', 'P1Y');

const createCodedError = (code: string) => Object.assign(new Error(code), { code });

function createFakeNativeModule() {
  return {
    getProducts: jest.fn().mockResolvedValue([MONTHLY_PRODUCT, ANNUAL_PRODUCT]),
    purchaseProduct: jest.fn().mockResolvedValue([PURCHASE]),
    getPurchases: jest.fn().mockResolvedValue([PURCHASE]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    getUnfinishedPurchases: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    openSubscriptions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
}

const checkIsOnline = jest.fn<Promise<boolean>, []>();
let nativeModule: ReturnType<typeof createFakeNativeModule>;
let billing: ReturnType<typeof createStoreBilling>;

beforeEach(() => {
  checkIsOnline.mockReset().mockResolvedValue(true);
  nativeModule = createFakeNativeModule();
  billing = createStoreBilling(nativeModule, checkIsOnline);
});

describe('getPlans', () => {
  it('returns the annual plan first, with the price strings of the store', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'annual', price: '¥4,500', trial: null },
      { id: 'monthly', price: '¥800', trial: null },
    ]);
  });

  it('returns no plans offline, although the store has cached prices', async () => {
    checkIsOnline.mockResolvedValue(false);

    expect(await billing.getPlans()).toEqual([]);
  });

  it.each([...UNREACHABLE_CODES, 'BILLING_UNAVAILABLE'])('returns no plans on %s', async (code) => {
    nativeModule.getProducts.mockRejectedValue(createCodedError(code));

    expect(await billing.getPlans()).toEqual([]);
  });

  it('returns one plan when the other is not on sale', async () => {
    nativeModule.getProducts.mockResolvedValue([MONTHLY_PRODUCT]);

    expect(await billing.getPlans()).toMatchObject([{ id: 'monthly' }]);
  });

  it('rejects when neither plan is on sale', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('no usable offer');
  });

  it.each(['1 year', 'P', 'P1M3D'])('rejects a product with the period "%s"', async (period) => {
    nativeModule.getProducts.mockResolvedValue([buildProduct(PURCHASE.productId, '¥1', period)]);

    await expect(billing.getPlans()).rejects.toThrow('phases.0.period');
  });
});

describe('purchase', () => {
  it('buys the product with the token of its offer', async () => {
    await billing.purchase('annual');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('plinth.premium.annual', 'offer-P1Y');
  });

  it.each(['purchased', 'pending'])('returns a %s purchase', async (state) => {
    nativeModule.purchaseProduct.mockResolvedValue([{ ...PURCHASE, state }]);

    expect(await billing.purchase('annual')).toMatchObject({ purchases: [{ state }] });
  });

  it('does not open the purchase sheet offline', async () => {
    checkIsOnline.mockResolvedValue(false);

    expect(await billing.purchase('annual')).toEqual(UNREACHABLE_STORE);
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([...CANCELLED_CODES, ...REFUSED_CODES])('returns null on %s', async (code) => {
    nativeModule.purchaseProduct.mockRejectedValue(createCodedError(code));

    expect(await billing.purchase('annual')).toBeNull();
  });

  it.each(UNREACHABLE_CODES)('reports an unreachable store on %s', async (code) => {
    nativeModule.purchaseProduct.mockRejectedValue(createCodedError(code));

    expect(await billing.purchase('annual')).toEqual(UNREACHABLE_STORE);
  });

  it.each(FAULT_CODES)('rejects on %s', async (code) => {
    nativeModule.purchaseProduct.mockRejectedValue(createCodedError(code));

    await expect(billing.purchase('annual')).rejects.toThrow(code);
  });

  it('queries the purchases on ITEM_ALREADY_OWNED', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createCodedError('ITEM_ALREADY_OWNED'));

    expect(await billing.purchase('annual')).toEqual(OWNED);
  });

  it('rejects an unverified transaction', async () => {
    nativeModule.purchaseProduct.mockResolvedValue([{ ...PURCHASE, state: 'unverified' }]);

    await expect(billing.purchase('annual')).rejects.toThrow('failed verification');
  });
});

describe('getEntitlement', () => {
  it('returns the purchases without asking the user to sign in', async () => {
    expect(await billing.getEntitlement()).toEqual(OWNED);
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it.each([
    ['start', false, true],
    ['end', true, false],
  ])('marks a query that was offline at its %s', async (_moment, wasOnline, isOnline) => {
    checkIsOnline.mockResolvedValueOnce(wasOnline).mockResolvedValueOnce(isOnline);

    expect(await billing.getEntitlement()).toEqual({ ...OWNED, isOnline: false });
  });

  it.each([...UNREACHABLE_CODES, 'BILLING_UNAVAILABLE'])('proves no lapse on %s', async (code) => {
    nativeModule.getPurchases.mockRejectedValue(createCodedError(code));

    expect(await billing.getEntitlement()).toEqual(UNREACHABLE_STORE);
  });

  it.each(['state', 'expiresAt'])('rejects a purchase with an invalid %s', async (field) => {
    nativeModule.getPurchases.mockResolvedValue([{ ...PURCHASE, [field]: 'invalid' }]);

    await expect(billing.getEntitlement()).rejects.toThrow(field);
  });
});

describe('restore', () => {
  it('returns the purchases that the sync brings in', async () => {
    nativeModule.getPurchases.mockResolvedValue([]);
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    });

    expect(await billing.restore()).toEqual(OWNED);
  });

  it('reports an unreachable store offline', async () => {
    checkIsOnline.mockResolvedValue(false);

    expect(await billing.restore()).toEqual(UNREACHABLE_STORE);
  });

  it.each([
    ['userCancelled', null],
    ['networkError', UNREACHABLE_STORE],
  ])('maps a sync that fails with %s to %j', async (code, expectedResult) => {
    nativeModule.syncPurchases.mockRejectedValue(createCodedError(code));

    expect(await billing.restore()).toEqual(expectedResult);
  });
});

describe('finishPurchases', () => {
  it('finishes a completed purchase and not a pending one', async () => {
    const pendingPurchase = { ...PURCHASE, state: 'pending', token: 'token-2' };
    nativeModule.getUnfinishedPurchases.mockResolvedValue([PURCHASE, pendingPurchase]);

    await billing.finishPurchases();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['token-1']]);
  });
});

describe('openManage', () => {
  it.each([
    ['monthly', 'plinth.premium.monthly'],
    [undefined, null],
  ] as const)('maps planId %s to productId %s', async (planId, expectedProductId) => {
    await billing.openManage(planId);

    expect(nativeModule.openSubscriptions).toHaveBeenCalledWith(expectedProductId);
  });
});

describe('addPurchaseListener', () => {
  it('subscribes to the native event', () => {
    const listener = jest.fn();

    billing.addPurchaseListener(listener);

    expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  });
});
