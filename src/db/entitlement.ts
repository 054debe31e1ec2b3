/** The phone's mirror of the store's last answer. */
export interface Entitlement {
  userId: string;
  premium: boolean;
  /** Kept after the subscription ends, which tells a lapse from never having subscribed. */
  productId: string | null;
  expiresAt: string | null;
  source: 'store' | 'none';
  checkedAt: string;
}
