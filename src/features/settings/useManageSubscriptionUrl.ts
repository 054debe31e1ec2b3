import { useEntitlement, useServices } from '../../runtime';

/** The store's page for the active subscription, or null without one. */
export function useManageSubscriptionUrl(): string | null {
  const { billing } = useServices();
  return useEntitlement(({ status, productId }) =>
    status === 'premium' && productId ? billing.getManageUrl(productId) : null,
  );
}
