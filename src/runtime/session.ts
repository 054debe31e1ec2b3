import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { type AuthApi, createAuthApi } from '../api/authApi';
import type { SessionEndCode } from '../api/authenticatedClient';
import { createHttpClient } from '../api/httpClient';
import type { Tokens } from '../api/wireTypes';
import { ACCOUNT_DATABASE_NAME } from '../db/accountDatabase';
import type { DeviceDatabase } from '../db/deviceDatabase';
import { readTokens, writeTokens } from '../db/tokenStorage';
import { createWriteQueue } from '../db/writeQueue';
import type { DeviceStatus } from '../store/deviceStatus';
import type { RuntimeEnvironment } from './environment';
import { type Account, type AccountHandle, openAccount } from './openAccount';

export type SessionState =
  | { status: 'loading' | 'signedOut' | 'storageFailed'; account: null }
  /** An expired account keeps its data and outbox, and syncs again after the next sign-in. */
  | { status: 'signedIn' | 'expired'; account: Account };

export type SessionStatus = SessionState['status'];

export interface SessionActions extends AuthApi {
  /** The number of another account's unsent changes that `completeSignIn(tokens)` would clear. */
  countChangesLostBySignIn(tokens: Tokens): number;
  completeSignIn(tokens: Tokens): Promise<void>;
  /** Clears the account from the phone, unsent changes included. Works offline. */
  signOut(): Promise<void>;
  /** Rejects with an `ApiError`, and keeps the phone's data, unless the server confirms. */
  deleteAccount(): Promise<void>;
  /** Reads the session from storage: at launch, and to retry after "storageFailed". */
  loadSession(): Promise<void>;
}

export interface Session {
  store: StoreApi<SessionState>;
  actions: SessionActions;
  /** Stops the account's background work and keeps everything stored. */
  unloadSession(): Promise<void>;
}

export function createSession(
  environment: RuntimeEnvironment,
  deviceDatabase: DeviceDatabase,
  deviceStatus: StoreApi<DeviceStatus>,
): Session {
  const { config, keychain, imageFiles } = environment.services;
  const { reportError } = environment;
  const store = createStore<SessionState>(() => ({ status: 'loading', account: null }));
  const transitions = createWriteQueue();
  let handle: AccountHandle | null = null;

  async function closeAccount(): Promise<void> {
    await handle?.close();
    handle = null;
  }

  async function activateAccount(userId: string, tokens: Tokens | null): Promise<void> {
    const newHandle = await openAccount(environment, {
      userId,
      tokens,
      deviceStatus,
      onSessionEnd: (code) => void runTransition(() => endSession(newHandle, code)).catch(noop),
    });
    handle = newHandle;
    store.setState({ status: tokens ? 'signedIn' : 'expired', account: handle.account });
  }

  /** Removing `accountId` is the commit point: without it, the next launch repeats the rest. */
  async function eraseAccount(): Promise<void> {
    await deviceDatabase.removeAccountId();
    await keychain.deleteSecret();
    await environment.createAsyncStorage(ACCOUNT_DATABASE_NAME).clear();
    for (const imageKey of await imageFiles.listKeys()) await imageFiles.deleteFile(imageKey);
    await imageFiles.deleteTemporaryFiles().catch(reportError);
    await environment.clearImageCache().catch(reportError);
  }

  async function enterSignedOut(): Promise<void> {
    await closeAccount();
    await eraseAccount();
    store.setState({ status: 'signedOut', account: null });
  }

  async function endSession(endedHandle: AccountHandle, code: SessionEndCode): Promise<void> {
    if (endedHandle !== handle) return;
    if (code === 'account_deleted') return enterSignedOut();
    await closeAccount();
    await keychain.deleteSecret();
    await activateAccount(endedHandle.account.userId, null);
  }

  async function loadSession(): Promise<void> {
    await closeAccount();
    const accountId = await deviceDatabase.readAccountId();
    // This also removes the tokens that an earlier installation left in the iOS keychain.
    if (accountId === null) return enterSignedOut();
    await imageFiles.deleteTemporaryFiles().catch(reportError);
    const tokens = await readTokens(keychain, accountId).catch((error: unknown) => {
      // Signing in again repairs an unreadable keychain entry, and keeps the data.
      reportError(error);
      return null;
    });
    await activateAccount(accountId, tokens);
  }

  async function completeSignIn(tokens: Tokens): Promise<void> {
    await closeAccount();
    if ((await deviceDatabase.readAccountId()) !== tokens.userId) await eraseAccount();
    await writeTokens(keychain, tokens);
    await deviceDatabase.writeAccountId(tokens.userId);
    await activateAccount(tokens.userId, tokens);
  }

  async function signOut(): Promise<void> {
    await handle?.close();
    // Signing out does not wait for the network. A session that is not revoked expires unused.
    handle?.revokeSession().catch(noop);
    await enterSignedOut();
  }

  /** Transitions run one at a time. They touch only storage, so a failure is storage's. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    return transitions.enqueue(async () => {
      try {
        await transition();
      } catch (error) {
        reportError(error);
        store.setState({ status: 'storageFailed', account: null });
        throw error;
      }
    });
  }

  const actions: SessionActions = {
    ...createAuthApi(createHttpClient(config.apiUrl), environment.deviceCurrency),
    countChangesLostBySignIn({ userId }) {
      const { account } = store.getState();
      return account && account.userId !== userId ? account.sync.getState().unsentCount : 0;
    },
    completeSignIn: (tokens) => runTransition(() => completeSignIn(tokens)),
    signOut: () => runTransition(signOut),
    async deleteAccount() {
      const { status, account } = store.getState();
      if (!account) throw new Error(`There is no account to delete in status ${status}.`);
      await account.api.deleteAccount().catch((error: unknown) => {
        // An earlier attempt succeeded, but its reply was lost.
        if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
      });
      await runTransition(enterSignedOut);
    },
    loadSession: () => runTransition(loadSession).catch(noop),
  };

  return { store, actions, unloadSession: () => runTransition(closeAccount) };
}
