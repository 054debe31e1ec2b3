import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { subscribeToResume } from '../store/accountScope';
import { isOpOfRecord, type RecordWriter } from '../store/recordWriter';
import { resetAttempts } from './attempts';
import type { ImageLibrary } from './imageLibrary';
import { createImageUploader } from './imageUploads';
import { startLiveUpdates } from './liveUpdates';
import { createRecordSync } from './recordSync';
import type { SyncContext } from './syncContext';
import { computeSyncStatus, type FailedItem, type SyncStatus } from './syncStatus';

export interface SyncState extends SyncStatus {
  /** Resolves when the records have synced or the attempt has failed. Never rejects. */
  syncNow(): Promise<void>;
  /** Queues `item` again and resolves after its next attempt. Rejects when storage fails. */
  retry(item: FailedItem): Promise<void>;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Resolves when every queued image has had an attempt. Never rejects. */
  uploadImages(): Promise<void>;
  /** Syncs now and on every trigger, until the account closes. */
  startSyncing(): void;
}

interface SyncEngineOptions {
  services: Pick<Services, 'config' | 'imageFiles'>;
  writer: RecordWriter;
  images: ImageLibrary;
  getAccessToken(): string | undefined;
}

/** Decides when records and images sync, and reports their status. */
export function createSyncEngine(context: SyncContext, options: SyncEngineOptions): SyncEngine {
  const { replica, writeQueue, reportError } = context;
  const { services, writer, images, getAccessToken } = options;
  const { activity, syncRecords } = createRecordSync(context);
  const uploadImages = createImageUploader(context, services.imageFiles);

  const store = createStore<SyncState>(() => ({
    ...computeSyncStatus(replica, activity.getState()),
    syncNow: syncRecords,
    async retry(item) {
      await writeQueue.enqueue(() => requeueItem(item));
      await (item.entity === 'image' ? uploadImages() : syncRecords());
    },
  }));

  function updateStatus(): void {
    store.setState((status) => computeSyncStatus(replica, activity.getState(), status));
  }
  activity.subscribe(updateStatus);
  replica.queues.subscribe(updateStatus);
  replica.collection.subscribe(updateStatus);

  async function requeueItem({ entity, id }: FailedItem): Promise<void> {
    if (entity === 'image') {
      const uploads = replica.queues.getState().uploads.filter(({ imageKey }) => imageKey === id);
      return replica.commit({ uploads: uploads.map(resetAttempts) });
    }
    await writer.replaceRejectedOps({ entity, id });
    // An op without an answer may have been applied, so it keeps its id.
    const { outbox } = replica.queues.getState();
    const entries = outbox.filter(({ op }) => isOpOfRecord(op, { entity, id }));
    return replica.commit({ outboxEntries: entries.map(resetAttempts) });
  }

  function startSyncing(): void {
    const liveUpdates = startLiveUpdates(context, {
      apiUrl: services.config.apiUrl,
      getAccessToken,
      onChange() {
        // The pull that follows a push covers every change announced before it starts.
        if (activity.getState().phase !== 'pushing') void syncRecords();
      },
    });

    // A complete sync proves that the server answers and that the access token is fresh.
    activity.subscribe(({ phase, isInterrupted }) => {
      if (phase !== 'idle' || isInterrupted) return;
      liveUpdates.ensureConnection();
      void uploadImages();
      void images.downloadMissingImages();
      images.dropUnreferencedUploads().catch(reportError);
    });

    writer.subscribeToEdits(syncRecords);
    subscribeToResume(context, syncRecords);
    void syncRecords();
  }

  return { store, uploadImages, startSyncing };
}
