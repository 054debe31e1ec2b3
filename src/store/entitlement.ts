import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '../db/entitlement';
import type { Billing, PlanId, PurchaseResult, StoreEntitlement } from '../services/billing';
import { type AccountScope, addCleanup, subscribeToResume } from './accountScope';
import { getTimestamp } from './clock';

// A timer overflows past 24.8 days, so a later expiry is approached in steps.
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

export type EntitlementStatus = 'free' | 'premium' | 'lapsed';

export interface EntitlementState {
  status: EntitlementStatus;
  /** The store's product of the current or lapsed subscription. */
  productId: string | null;
  expiresAt: string | null;
  /** Rejects when the store fails. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Resolves to whether the store has an active subscription. Rejects when the store fails. */
  restore(): Promise<boolean>;
}

function getEntitlementStatus(mirror: Entitlement | null, now: number): EntitlementStatus {
  if (!mirror?.productId) return 'free';
  if (!mirror.premium) return 'lapsed';
  if (mirror.expiresAt === null) return 'premium';
  const expiryTime = Date.parse(mirror.expiresAt);
  // During a billing grace period the store reports a subscription as active after its expiry.
  const isInGracePeriod = Date.parse(mirror.checkedAt) >= expiryTime;
  return now < expiryTime || isInGracePeriod ? 'premium' : 'lapsed';
}

/** Checks with the store now, on reconnect, on foreground, on a change and at the expiry. */
export function startEntitlementStore(
  scope: AccountScope,
  billing: Billing,
  storedMirror: Entitlement | null,
): StoreApi<EntitlementState> {
  let mirror = storedMirror;
  let cancelExpiryTimer: (() => void) | undefined;

  const store = createStore<EntitlementState>(() => ({
    ...describeMirror(),
    async purchase(planId) {
      const result = await billing.purchase(planId);
      if (result.status === 'purchased') await saveAnswer(result.entitlement);
      return result;
    },
    async restore() {
      const answer = await billing.restore();
      await saveAnswer(answer);
      return answer !== null;
    },
  }));

  function describeMirror(): Pick<EntitlementState, 'status' | 'productId' | 'expiresAt'> {
    return {
      status: getEntitlementStatus(mirror, scope.clock.now()),
      productId: mirror?.productId ?? null,
      expiresAt: mirror?.expiresAt ?? null,
    };
  }

  function publishMirror(): void {
    if (scope.signal.aborted) return;
    store.setState(describeMirror());
    cancelExpiryTimer?.();
    if (!mirror?.premium || mirror.expiresAt === null) return;
    const remainingMs = Date.parse(mirror.expiresAt) - scope.clock.now();
    if (remainingMs <= 0) return;
    const delayMs = Math.min(remainingMs, MAX_TIMER_DELAY_MS);
    cancelExpiryTimer = scope.clock.startTimer(refreshMirror, delayMs);
  }

  async function saveAnswer(answer: StoreEntitlement | null): Promise<void> {
    const subscription = answer ?? mirror;
    const entitlement: Entitlement = {
      userId: scope.userId,
      premium: answer !== null,
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt ?? null,
      source: answer ? 'store' : 'none',
      checkedAt: getTimestamp(scope.clock),
    };
    mirror = entitlement;
    publishMirror();
    // A paid subscription unlocks even when the disk is full; the next check writes it again.
    await scope.writeQueue
      .enqueue(() => scope.database.commit({ entitlement }))
      .catch(scope.reportError);
  }

  async function refreshMirror(): Promise<void> {
    const mirrorBeforeCheck = mirror;
    try {
      const answer = await billing.getEntitlement();
      // A purchase that completed during the check is newer than `answer`.
      if (mirror === mirrorBeforeCheck) await saveAnswer(answer);
    } catch {
      // The store did not answer, so the mirror holds until its expiry.
      publishMirror();
    }
  }

  subscribeToResume(scope, refreshMirror);
  addCleanup(scope, billing.subscribeToChanges(refreshMirror));
  addCleanup(scope, () => cancelExpiryTimer?.());
  void refreshMirror();
  return store;
}
