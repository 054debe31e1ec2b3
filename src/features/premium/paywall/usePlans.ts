import { useEffect, useState } from 'react';

import { useServices } from '../../../runtime';
import type { Plan } from '../../../services/billing';

interface PlansQuery {
  status: 'loading' | 'loaded' | 'unavailable';
  plans: Plan[];
  reloadPlans(): void;
}

export function usePlans(): PlansQuery {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const reloadPlans = (): void => setPlans(null);

  useEffect(() => {
    if (plans === null) billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing, plans]);

  if (plans === null) return { status: 'loading', plans: [], reloadPlans };
  return { status: plans.length > 0 ? 'loaded' : 'unavailable', plans, reloadPlans };
}
