import { Platform } from 'react-native';

import {
  buildStoreOffer,
  buildStorePurchase,
  MONTHLY_PRODUCT_ID,
} from '../../../../dev/testing/storeBillingFactories';
import { createBilling, QUERY_TIMEOUT_MS } from './createBilling';

const ENTITLEMENT = { productId: MONTHLY_PRODUCT_ID, expiresAt: null };
const newPurchase = buildStorePurchase({ isAcknowledged: false });

function setUpBilling() {
  const store = {
    queryOffers: jest.fn().mockResolvedValue([buildStoreOffer({ offerToken: 'offer-token' })]),
    launchPurchase: jest.fn().mockResolvedValue({ outcome: 'completed', purchases: [newPurchase] }),
    queryPurchases: jest.fn().mockResolvedValue([]),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { store, billing: createBilling(store) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('getPlans', () => {
  it("returns the store's plans", async () => {
    const { billing } = setUpBilling();

    expect(await billing.getPlans()).toMatchObject([{ id: 'monthly', displayPrice: '1,99 €' }]);
  });

  it('rejects when the store offers no plan', async () => {
    const { store, billing } = setUpBilling();
    store.queryOffers.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('offers none');
  });
});

describe('purchase', () => {
  it("launches the plan's offer", async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(store.launchPurchase).toHaveBeenCalledWith(MONTHLY_PRODUCT_ID, 'offer-token');
  });

  it('returns the entitlement of a completed purchase', async () => {
    const { billing } = setUpBilling();

    expect(await billing.purchase('monthly')).toEqual({
      status: 'purchased',
      entitlement: ENTITLEMENT,
    });
  });

  it('acknowledges a completed purchase', async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(store.acknowledgePurchase.mock.calls).toEqual([[newPurchase.id]]);
  });

  it('succeeds although the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling();
    jest.spyOn(console, 'warn').mockImplementation();
    store.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect((await billing.purchase('monthly')).status).toBe('purchased');
  });

  it.each(['cancelled', 'pending'])('reports the outcome %s', async (outcome) => {
    const { store, billing } = setUpBilling();
    store.launchPurchase.mockResolvedValue({ outcome, purchases: [] });

    expect(await billing.purchase('monthly')).toEqual({ status: outcome });
  });

  it('reports a completed flow with a delayed payment as pending', async () => {
    const { store, billing } = setUpBilling();
    const purchases = [buildStorePurchase({ state: 'pending' })];
    store.launchPurchase.mockResolvedValue({ outcome: 'completed', purchases });

    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  });

  it('rejects a purchase with an invalid signature', async () => {
    const { store, billing } = setUpBilling();
    const purchases = [buildStorePurchase({ state: 'unverified' })];
    store.launchPurchase.mockResolvedValue({ outcome: 'completed', purchases });

    await expect(billing.purchase('monthly')).rejects.toThrow('is not active');
  });

  it('returns the subscription that the store reports as already owned', async () => {
    const { store, billing } = setUpBilling();
    store.launchPurchase.mockResolvedValue({ outcome: 'alreadyOwned', purchases: [] });
    store.queryPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([buildStorePurchase()]);

    expect((await billing.purchase('monthly')).status).toBe('purchased');
  });

  it.each(['purchased', 'pending'] as const)(
    'sells no second plan while one is %s',
    async (state) => {
      const { store, billing } = setUpBilling();
      store.queryPurchases.mockResolvedValue([buildStorePurchase({ state })]);

      expect((await billing.purchase('yearly')).status).toBe(state);
      expect(store.launchPurchase).not.toHaveBeenCalled();
    },
  );

  it('rejects a plan that the store does not offer', async () => {
    const { billing } = setUpBilling();

    await expect(billing.purchase('yearly')).rejects.toThrow('no offer for planId yearly');
  });

  it('waits for the store sheet beyond the query timeout', async () => {
    const { store, billing } = setUpBilling();
    const flow = Promise.withResolvers();
    store.launchPurchase.mockReturnValue(flow.promise);

    const result = billing.purchase('monthly');
    await jest.advanceTimersByTimeAsync(10 * QUERY_TIMEOUT_MS);
    flow.resolve({ outcome: 'completed', purchases: [newPurchase] });

    expect((await result).status).toBe('purchased');
  });
});

describe('purchases completed outside the app', () => {
  it('are acknowledged by the next entitlement check', async () => {
    const { store, billing } = setUpBilling();
    store.queryPurchases.mockResolvedValue([newPurchase]);

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith(newPurchase.id);
  });

  it('are acknowledged when the store reports a change', async () => {
    const { store } = setUpBilling();
    store.queryPurchases.mockResolvedValue([newPurchase]);
    const [, emitChange] = store.addListener.mock.lastCall;

    emitChange();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.acknowledgePurchase).toHaveBeenCalledWith(newPurchase.id);
  });

  it.each([{ state: 'pending' }, { state: 'unverified' }, { isAcknowledged: true }])(
    'are not acknowledged with %j',
    async (overrides) => {
      const { store, billing } = setUpBilling();
      store.queryPurchases.mockResolvedValue([{ ...newPurchase, ...overrides }]);

      await billing.getEntitlement();

      expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );
});

describe('restore', () => {
  it('finds a subscription that appears only after synchronising', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockImplementation(async () => {
      store.queryPurchases.mockResolvedValue([buildStorePurchase()]);
    });

    expect(await billing.restore()).toEqual(ENTITLEMENT);
  });
});

describe('a store that does not answer', () => {
  it.each(['getPlans', 'getEntitlement', 'restore', 'purchase'] as const)(
    'makes %s reject after the timeout',
    async (method) => {
      const { store, billing } = setUpBilling();
      store.queryOffers.mockReturnValue(new Promise(() => {}));
      store.queryPurchases.mockReturnValue(new Promise(() => {}));

      const assertion = expect(billing[method]('monthly')).rejects.toThrow('did not answer');
      await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

      await assertion;
    },
  );
});

describe('getManageUrl', () => {
  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    [
      'android',
      `https://play.google.com/store/account/subscriptions?sku=${MONTHLY_PRODUCT_ID}&package=app.cartlight`,
    ],
  ] as const)('links to the store of %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(setUpBilling().billing.getManageUrl(MONTHLY_PRODUCT_ID)).toBe(expectedUrl);
  });
});
