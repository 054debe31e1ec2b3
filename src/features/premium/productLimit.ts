export const FREE_PRODUCT_LIMIT = 20;
const NEAR_LIMIT_COUNT = 17;

/** `exceeded` occurs after Premium lapses, or when two offline phones both fill the last slot. */
export type LimitStatus = 'unlimited' | 'available' | 'near' | 'reached' | 'exceeded';

export function getLimitStatus(productCount: number, isPremium: boolean): LimitStatus {
  if (isPremium) return 'unlimited';
  if (productCount > FREE_PRODUCT_LIMIT) return 'exceeded';
  if (productCount === FREE_PRODUCT_LIMIT) return 'reached';
  return productCount >= NEAR_LIMIT_COUNT ? 'near' : 'available';
}

export function canCreateProduct(status: LimitStatus): boolean {
  return status !== 'reached' && status !== 'exceeded';
}
