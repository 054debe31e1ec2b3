import { useCollection, useIsPremium } from '../../runtime';
import { getLimitStatus, type LimitStatus } from './productLimit';

export function useLimitStatus(): LimitStatus {
  const isPremium = useIsPremium();
  return useCollection((state) => getLimitStatus(state.products.size, isPremium));
}
