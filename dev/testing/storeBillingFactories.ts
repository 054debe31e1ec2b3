import type { StoreOffer, StorePurchase } from '../../modules/store-billing';

export const MONTHLY_PRODUCT_ID = 'app.cartlight.premium.monthly';
export const YEARLY_PRODUCT_ID = 'app.cartlight.premium.yearly';

export function buildStoreOffer(overrides: Partial<StoreOffer> = {}): StoreOffer {
  return {
    productId: MONTHLY_PRODUCT_ID,
    billingPeriod: 'P1M',
    displayPrice: '1,99 €',
    priceMicros: 1_990_000,
    currency: 'EUR',
    isAutoRenewing: true,
    ...overrides,
  };
}

export function buildStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: 'purchase-1',
    productId: MONTHLY_PRODUCT_ID,
    state: 'purchased',
    isAcknowledged: true,
    ...overrides,
  };
}
