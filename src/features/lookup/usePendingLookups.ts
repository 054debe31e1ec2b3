import { delay, noop, sample } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useCollection, useIsForeground, useIsOnline } from '../../runtime';
import { listPendingProducts } from './lookupCandidates';
import { isAnswered } from './lookupChanges';
import { useProductLookup } from './useLookup';

const RETRY_DELAY_MS = 30_000;

/** Looks up, one at a time, the products that were saved before their lookup had an answer. */
export function usePendingLookups(): void {
  const { collection, sync } = useAccount();
  const lookUpProduct = useProductLookup('background');
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const hasPendingProducts = useCollection((state) => listPendingProducts(state).length > 0);
  const isEnabled = isOnline && isForeground && hasPendingProducts;

  /** Resolves to whether a product got its answer. */
  const lookUpNextProduct = useEffectEvent(async (signal: AbortSignal) => {
    // A field that is empty here may have been filled on another device in the meantime.
    await sync.getState().syncNow();
    // The random order keeps a product whose lookup always fails from blocking the others.
    const product = sample(listPendingProducts(collection.getState()));
    if (!product || signal.aborted) return false;
    return lookUpProduct(product).then(isAnswered, () => false);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;

    async function runLookups(signal: AbortSignal): Promise<void> {
      while (!signal.aborted) {
        const hasProgressed = await lookUpNextProduct(signal);
        if (!hasProgressed) await delay(RETRY_DELAY_MS, { signal }).catch(noop);
      }
    }

    const abortController = new AbortController();
    void runLookups(abortController.signal);
    return () => abortController.abort();
  }, [isEnabled]);
}
