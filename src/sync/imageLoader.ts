import { ApiError } from '../api/ApiError';
import type { ImageFiles } from '../services/images';
import { createRetryingTask, type TaskOutcome } from './retryingTask';
import { isOnline, type SyncContext } from './syncContext';

/** Finds the file of each image on screen, and downloads the image when the phone has none. */
export interface ImageLoader {
  /** Calls `listener` once the image has a URI. Returns the unsubscribe function. */
  watchImage(imageKey: string, listener: () => void): () => void;
  getUri(imageKey: string): string | null;
  /** Downloads the watched images that have no file. Never rejects. */
  downloadMissingImages(): Promise<void>;
  forgetUri(imageKey: string): void;
}

interface Watcher {
  imageKey: string;
  listener(): void;
}

export function createImageLoader(context: SyncContext, files: ImageFiles): ImageLoader {
  const uris = new Map<string, string>();
  const missingKeys = new Set<string>();
  const watchers = new Set<Watcher>();

  async function locateFile(imageKey: string): Promise<void> {
    const uri = await files.findUri(imageKey);
    if (uri === null) {
      missingKeys.add(imageKey);
      return;
    }
    missingKeys.delete(imageKey);
    uris.set(imageKey, uri);
    for (const watcher of watchers) {
      if (watcher.imageKey === imageKey) watcher.listener();
    }
  }

  async function downloadImage(imageKey: string): Promise<void> {
    const bytes = await context.api.downloadImage(imageKey);
    await context.writeQueue.enqueue(() => files.writeBytes(imageKey, bytes));
    await locateFile(imageKey);
  }

  const downloadMissingImages = createRetryingTask(context, async () => {
    let outcome: TaskOutcome = 'idle';
    // Iterating over the live set skips the rows that scroll out of view meanwhile.
    for (const { imageKey } of watchers) {
      if (!missingKeys.has(imageKey) || !isOnline(context)) continue;
      try {
        await downloadImage(imageKey);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // Includes 404: a product arrives before the other device has uploaded its image.
        outcome = 'retry';
      }
    }
    return outcome;
  });

  async function loadImage(imageKey: string): Promise<void> {
    await locateFile(imageKey);
    if (missingKeys.has(imageKey)) await downloadMissingImages();
  }

  return {
    watchImage(imageKey, listener) {
      const watcher = { imageKey, listener };
      watchers.add(watcher);
      if (!uris.has(imageKey)) loadImage(imageKey).catch(context.reportError);
      return () => void watchers.delete(watcher);
    },
    getUri: (imageKey) => uris.get(imageKey) ?? null,
    downloadMissingImages,
    forgetUri: (imageKey) => void uris.delete(imageKey),
  };
}
