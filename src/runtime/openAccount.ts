import type { StoreApi } from 'zustand/vanilla';

import { type AccountApi, createAccountApi } from '../api/accountApi';
import { createAuthenticatedClient, type SessionEndCode } from '../api/authenticatedClient';
import { createHttpClient } from '../api/httpClient';
import type { Tokens } from '../api/wireTypes';
import { ACCOUNT_DATABASE_NAME, createAccountDatabase } from '../db/accountDatabase';
import { writeTokens } from '../db/tokenStorage';
import { createWriteQueue } from '../db/writeQueue';
import type { AccountScope } from '../store/accountScope';
import { type CollectionActions, createCollectionActions } from '../store/collectionActions';
import type { CollectionState } from '../store/collectionState';
import { type ContributionsState, createContributionsStore } from '../store/contributions';
import type { DeviceStatus } from '../store/deviceStatus';
import { type EntitlementState, startEntitlementStore } from '../store/entitlement';
import { createRecordWriter } from '../store/recordWriter';
import { createReplica } from '../store/replica';
import { createImageLibrary, type ImageLibrary } from '../sync/imageLibrary';
import { createSyncEngine, type SyncEngine, type SyncState } from '../sync/syncEngine';
import type { RuntimeEnvironment } from './environment';

/** The data and operations of the account on this phone. */
export interface Account
  extends Pick<ImageLibrary, 'importImage'>, Pick<SyncEngine, 'uploadImages'> {
  userId: string;
  api: AccountApi;
  collection: StoreApi<CollectionState>;
  actions: CollectionActions;
  sync: StoreApi<SyncState>;
  entitlement: StoreApi<EntitlementState>;
  contributions: StoreApi<ContributionsState>;
  images: Pick<ImageLibrary, 'watchImage' | 'getUri'>;
}

export interface AccountHandle {
  account: Account;
  /** Stops all background work. Once it resolves, the account writes nothing more. */
  close(): Promise<void>;
  revokeSession(): Promise<void>;
}

interface AccountOptions {
  userId: string;
  /** Null opens the account without syncing. */
  tokens: Tokens | null;
  deviceStatus: StoreApi<DeviceStatus>;
  onSessionEnd(code: SessionEndCode): void;
}

/** Loads the account database and starts the account's background work. */
export async function openAccount(
  environment: RuntimeEnvironment,
  { userId, tokens, deviceStatus, onSessionEnd }: AccountOptions,
): Promise<AccountHandle> {
  const { services, clock } = environment;
  const database = createAccountDatabase(environment.createAsyncStorage(ACCOUNT_DATABASE_NAME));
  const data = await database.loadData();

  const abortController = new AbortController();
  const { signal } = abortController;
  const writeQueue = createWriteQueue();
  function reportError(error: unknown): void {
    // Work that is still in flight when the account closes is expected to fail.
    if (!signal.aborted) environment.reportError(error);
  }
  const scope: AccountScope = {
    userId,
    database,
    writeQueue,
    deviceStatus,
    clock,
    signal,
    reportError,
  };

  const { sendRequest, getAccessToken, revokeSession } = createAuthenticatedClient({
    sendRequest: createHttpClient(services.config.apiUrl),
    tokens,
    signal,
    saveTokens: (newTokens) => writeQueue.enqueue(() => writeTokens(services.keychain, newTokens)),
    onSessionEnd,
  });
  const api = createAccountApi(sendRequest);
  const replica = createReplica(scope, data, environment.deviceCurrency);
  const writer = createRecordWriter(replica, clock);
  const context = { ...scope, api, replica };
  const images = createImageLibrary(context, services);
  const syncEngine = createSyncEngine(context, { services, writer, images, getAccessToken });

  services.imageFiles.listKeys().then(images.deleteUnusedFiles).catch(reportError);
  replica.subscribeToReleasedImages((keys) => images.deleteUnusedFiles(keys).catch(reportError));
  if (tokens) syncEngine.startSyncing();

  return {
    account: {
      userId,
      api,
      collection: replica.collection,
      actions: createCollectionActions(scope, replica, writer),
      sync: syncEngine.store,
      entitlement: startEntitlementStore(scope, services.billing, data.entitlement),
      contributions: createContributionsStore(scope, data.contributions),
      images,
      importImage: images.importImage,
      uploadImages: syncEngine.uploadImages,
    },
    close() {
      abortController.abort();
      return writeQueue.close();
    },
    revokeSession,
  };
}
