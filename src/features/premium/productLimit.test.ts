import { canCreateProduct, getLimitStatus } from './productLimit';

it.each([
  [16, 'available'],
  [17, 'near'],
  [19, 'near'],
  [20, 'reached'],
  [21, 'exceeded'],
])('gives a free user with %d products the status %s', (productCount, expected) => {
  expect(getLimitStatus(productCount, false)).toBe(expected);
});

it('lets a free user create product 20', () => {
  expect(canCreateProduct(getLimitStatus(19, false))).toBe(true);
});

it.each([20, 35])('blocks a free user who has %d products', (productCount) => {
  expect(canCreateProduct(getLimitStatus(productCount, false))).toBe(false);
});

it('never blocks a Premium user', () => {
  expect(canCreateProduct(getLimitStatus(35, true))).toBe(true);
});
