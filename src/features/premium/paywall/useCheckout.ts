import { useState } from 'react';

import { useEntitlement } from '../../../runtime';
import type { PlanId } from '../../../services/billing';

/** Why the last purchase or restore did not unlock Premium. */
export type CheckoutNotice =
  'pending' | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

interface Checkout {
  notice: CheckoutNotice | null;
  activeRequest: 'purchase' | 'restore' | null;
  purchasePlan(planId: PlanId): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function useCheckout(): Checkout {
  const purchase = useEntitlement((entitlement) => entitlement.purchase);
  const restore = useEntitlement((entitlement) => entitlement.restore);
  const [state, setState] = useState<Pick<Checkout, 'notice' | 'activeRequest'>>({
    notice: null,
    activeRequest: null,
  });

  return {
    ...state,
    async purchasePlan(planId) {
      setState({ notice: null, activeRequest: 'purchase' });
      const notice = await purchase(planId).then(
        ({ status }) => (status === 'purchased' ? null : status),
        () => 'failed' as const,
      );
      setState({ notice, activeRequest: null });
    },
    async restorePurchases() {
      setState({ notice: null, activeRequest: 'restore' });
      const notice = await restore().then(
        (isRestored) => (isRestored ? null : ('nothingToRestore' as const)),
        () => 'restoreFailed' as const,
      );
      setState({ notice, activeRequest: null });
    },
  };
}
