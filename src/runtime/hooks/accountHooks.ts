import { noop } from 'es-toolkit';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { CollectionActions } from '../../store/collectionActions';
import type { CollectionState } from '../../store/collectionState';
import type { ContributionsState } from '../../store/contributions';
import type { EntitlementState } from '../../store/entitlement';
import type { SyncState } from '../../sync/syncEngine';
import type { Account } from '../openAccount';
import { useSession } from './runtimeHooks';

export function useAccount(): Account {
  const currentAccount = useSession((session) => session.account);
  // A screen can render once more between sign-out and its removal.
  const [accountAtMount] = useState(currentAccount);
  const account = currentAccount ?? accountAtMount;
  if (!account) throw new Error('useAccount requires the session status "signedIn" or "expired".');
  return account;
}

export function useCollection<T>(selector: (state: CollectionState) => T): T {
  return useStore(useAccount().collection, selector);
}

export function useCollectionActions(): CollectionActions {
  return useAccount().actions;
}

export function useSyncStatus<T>(selector: (state: SyncState) => T): T {
  return useStore(useAccount().sync, selector);
}

export function useEntitlement<T>(selector: (state: EntitlementState) => T): T {
  return useStore(useAccount().entitlement, selector);
}

export function useIsPremium(): boolean {
  return useEntitlement((entitlement) => entitlement.status === 'premium');
}

export function useContributions<T>(selector: (state: ContributionsState) => T): T {
  return useStore(useAccount().contributions, selector);
}

/** The URI of the image's local file. Null until it is found or downloaded. */
export function useImageUri(imageKey: string | null | undefined): string | null {
  const { images } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => (imageKey ? images.watchImage(imageKey, listener) : noop),
    [images, imageKey],
  );
  return useSyncExternalStore(subscribe, () => (imageKey ? images.getUri(imageKey) : null));
}
