import { buildStoreOffer, YEARLY_PRODUCT_ID } from '../../../../dev/testing/storeBillingFactories';
import { findOffer, listPlans } from './plans';

describe('listPlans', () => {
  it("lists monthly before yearly, at the store's prices", () => {
    const yearly = buildStoreOffer({
      productId: YEARLY_PRODUCT_ID,
      billingPeriod: 'P1Y',
      displayPrice: '14,99 €',
      priceMicros: 14_990_000,
    });

    expect(listPlans([yearly, buildStoreOffer()])).toEqual([
      { id: 'monthly', displayPrice: '1,99 €', priceMicros: 1_990_000, currency: 'EUR' },
      { id: 'yearly', displayPrice: '14,99 €', priceMicros: 14_990_000, currency: 'EUR' },
    ]);
  });

  it('omits a plan that the store does not offer', () => {
    expect(listPlans([buildStoreOffer()]).map(({ id }) => id)).toEqual(['monthly']);
  });
});

describe('findOffer', () => {
  it.each([
    ['a trial', { offerId: 'free-week' }],
    ['a prepaid plan', { isAutoRenewing: false }],
    ['another billing period', { billingPeriod: 'P3M' }],
    ['another product', { productId: 'app.cartlight.other' }],
  ])('skips %s in favour of the base plan', (_, overrides) => {
    const basePlan = buildStoreOffer({ offerId: null });

    expect(findOffer([buildStoreOffer(overrides), basePlan], 'monthly')).toBe(basePlan);
  });
});
