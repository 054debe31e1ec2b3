import { useEffect } from 'react';

import {
  type Account,
  ApiError,
  type Contribution,
  useAccount,
  useContributions,
  useIsForeground,
  useIsOnline,
} from '../../runtime';

const FIRST_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 15_000;
const BACKOFF_FACTOR = 1.5;

/** The product's latest contribution. Polls the server while its status is "pending". */
export function useLatestContribution(productId: string): Contribution | undefined {
  const account = useAccount();
  const contribution = useContributions((state) => state.latestByProductId.get(productId));
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (contribution?.status !== 'pending' || !isOnline || !isForeground) return undefined;
    return startPolling(account, contribution);
  }, [account, contribution, isForeground, isOnline]);

  return contribution;
}

/** Stores the outcome of `pending` once there is one. Polls until the returned function is called. */
function startPolling(account: Account, pending: Contribution): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout>;

  function schedulePoll(delayMs: number): void {
    timer = setTimeout(async () => {
      const latest = await fetchContribution(account, pending);
      if (isStopped) return;
      schedulePoll(Math.min(delayMs * BACKOFF_FACTOR, MAX_POLL_DELAY_MS));
      if (latest.status !== 'pending') {
        await account.contributions.getState().saveContribution(latest);
      }
    }, delayMs);
  }
  schedulePoll(FIRST_POLL_DELAY_MS);

  return function stopPolling() {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** A failed request leaves the status "pending", unless the server does not know the id. */
async function fetchContribution(account: Account, pending: Contribution): Promise<Contribution> {
  try {
    return await account.api.getContribution(pending.id);
  } catch (error) {
    const isUnknown = error instanceof ApiError && error.code === 'not_found';
    return isUnknown ? { ...pending, status: 'failed' } : pending;
  }
}
