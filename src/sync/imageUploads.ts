import { ApiError } from '../api/ApiError';
import { getAssignedImageKey, type SyncErrorReason, type UploadEntry } from '../db/queueEntries';
import type { ImageFiles } from '../services/images';
import { selectProduct } from '../store/collectionSelectors';
import type { Replica } from '../store/replica';
import { getFailureReason, hasFailed, isSendable, recordAttempt } from './attempts';
import { createRetryingTask, type TaskOutcome } from './retryingTask';
import { isOnline, type SyncContext } from './syncContext';

/** The queued images that a live product still refers to. Only these are uploaded. */
export function listReferencedUploads(replica: Replica): UploadEntry[] {
  const collection = replica.collection.getState();
  const { uploads } = replica.queues.getState();
  return uploads.filter(
    ({ imageKey, productId }) => selectProduct(collection, productId)?.imageKey === imageKey,
  );
}

/** An image waits for the op that refers to it, as the server prunes unreferenced images. */
function listReadyUploads(replica: Replica): UploadEntry[] {
  const unsentImageKeys = new Set(
    replica.queues.getState().outbox.map(({ op }) => getAssignedImageKey(op)),
  );
  return listReferencedUploads(replica).filter(({ imageKey }) => !unsentImageKeys.has(imageKey));
}

/** Returns the function that works through the upload queue. */
export function createImageUploader(context: SyncContext, files: ImageFiles): () => Promise<void> {
  const { api, replica, writeQueue } = context;

  /** Resolves to the reason of the failure, or null on success. */
  async function sendImage(imageKey: string): Promise<SyncErrorReason | null> {
    try {
      await api.uploadImage(imageKey, await files.readBytes(imageKey));
      return null;
    } catch (error) {
      // Anything but an ApiError comes from reading the file.
      return error instanceof ApiError ? getFailureReason(error) : 'invalidImage';
    }
  }

  async function uploadQueuedImages(): Promise<TaskOutcome> {
    for (const upload of listReadyUploads(replica).filter(isSendable)) {
      if (!isOnline(context)) return 'idle';
      const reason = await sendImage(upload.imageKey);
      if (reason === null) {
        await writeQueue.enqueue(() => replica.commit({ removedUploads: [upload] }));
      } else if (isOnline(context)) {
        const uploads = [recordAttempt(upload, reason)];
        await writeQueue.enqueue(() => replica.commit({ uploads }));
      }
    }
    return listReadyUploads(replica).every(hasFailed) ? 'idle' : 'retry';
  }

  return createRetryingTask(context, uploadQueuedImages);
}
