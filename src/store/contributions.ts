import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Contribution } from '../api/wireTypes';
import type { AccountScope } from './accountScope';

export interface ContributionsState {
  latestByProductId: ReadonlyMap<string, Contribution>;
  /** Replaces the latest contribution of its product. Resolves after the storage write. */
  saveContribution(contribution: Contribution): Promise<void>;
}

export function createContributionsStore(
  scope: AccountScope,
  contributions: Contribution[],
): StoreApi<ContributionsState> {
  return createStore<ContributionsState>((set, get) => ({
    latestByProductId: new Map(contributions.map((entry) => [entry.productId, entry])),
    saveContribution: (contribution) =>
      scope.writeQueue.enqueue(async () => {
        await scope.database.commit({ contribution });
        const latestByProductId = new Map(get().latestByProductId);
        set({ latestByProductId: latestByProductId.set(contribution.productId, contribution) });
      }),
  }));
}
