import {
  buildStorePurchase,
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
} from '../../../../dev/testing/storeBillingFactories';
import { findEntitlement } from './findEntitlement';

const NOW = Date.parse('2027-03-01T12:00:00.000Z');
const NEXT_WEEK = '2027-03-08T12:00:00.000Z';

describe('findEntitlement', () => {
  it('finds none without a purchase', () => {
    expect(findEntitlement([], NOW)).toBeNull();
  });

  it('reports the end of the paid period', () => {
    const purchase = buildStorePurchase({ expirationTime: Date.parse(NEXT_WEEK) });

    expect(findEntitlement([purchase], NOW)).toEqual({
      productId: MONTHLY_PRODUCT_ID,
      expiresAt: NEXT_WEEK,
    });
  });

  it('reports no end when the store gives none', () => {
    expect(findEntitlement([buildStorePurchase()], NOW)).toEqual({
      productId: MONTHLY_PRODUCT_ID,
      expiresAt: null,
    });
  });

  it('extends an expired subscription to the end of its grace period', () => {
    const purchase = buildStorePurchase({
      expirationTime: NOW - 1,
      gracePeriodExpirationTime: Date.parse(NEXT_WEEK),
    });

    expect(findEntitlement([purchase], NOW)?.expiresAt).toBe(NEXT_WEEK);
  });

  it('prefers the subscription that ends last', () => {
    const monthly = buildStorePurchase({ expirationTime: NOW + 1 });
    const yearly = buildStorePurchase({ productId: YEARLY_PRODUCT_ID, expirationTime: NOW + 2 });

    expect(findEntitlement([monthly, yearly], NOW)?.productId).toBe(YEARLY_PRODUCT_ID);
  });

  it.each([
    ['has expired', { expirationTime: NOW }],
    ['is past its grace period', { expirationTime: NOW - 2, gracePeriodExpirationTime: NOW - 1 }],
    ['was revoked', { revocationTime: NOW - 1 }],
    ['was replaced by an upgrade', { isUpgraded: true }],
    ['is pending', { state: 'pending' }],
    ['is unverified', { state: 'unverified' }],
    ['is of another product', { productId: 'app.cartlight.other' }],
  ] as const)('ignores a purchase that %s', (_, overrides) => {
    expect(findEntitlement([buildStorePurchase(overrides)], NOW)).toBeNull();
  });
});
