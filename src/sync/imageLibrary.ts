import { difference } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import type { Services } from '../services';
import { encodeProductImage } from './encodeProductImage';
import { createImageLoader, type ImageLoader } from './imageLoader';
import { listReferencedUploads } from './imageUploads';
import type { SyncContext } from './syncContext';

/** The account's image files on this phone. */
export interface ImageLibrary extends Omit<ImageLoader, 'forgetUri'> {
  /** Stores the picture at `uri` under a new image key. Saving a product with it uploads it. */
  importImage(uri: string): Promise<string>;
  /** Deletes those files among `imageKeys` that no product, upload or open form needs. */
  deleteUnusedFiles(imageKeys: string[]): Promise<void>;
  /** Drops the queued images that no product refers to. Call it after a complete pull. */
  dropUnreferencedUploads(): Promise<void>;
}

export function createImageLibrary(
  context: SyncContext,
  { imageFiles, imageResizer }: Pick<Services, 'imageFiles' | 'imageResizer'>,
): ImageLibrary {
  const { replica, writeQueue } = context;
  const { forgetUri, ...loader } = createImageLoader(context, imageFiles);
  // Imported but not saved yet. It is not stored, so the next launch deletes abandoned images.
  const draftKeys = new Set<string>();

  replica.queues.subscribe(({ uploads }) => {
    for (const { imageKey } of uploads) draftKeys.delete(imageKey);
  });

  async function importImage(uri: string): Promise<string> {
    const bytes = await encodeProductImage(imageResizer, uri);
    const imageKey = generateUuid();
    draftKeys.add(imageKey);
    await writeQueue.enqueue(() => imageFiles.writeBytes(imageKey, bytes));
    return imageKey;
  }

  function deleteUnusedFiles(imageKeys: string[]): Promise<void> {
    return writeQueue.enqueue(async () => {
      const unusedKeys = new Set(imageKeys.filter((imageKey) => !draftKeys.has(imageKey)));
      if (unusedKeys.size === 0) return;
      for (const { imageKey } of replica.queues.getState().uploads) unusedKeys.delete(imageKey);
      for (const { imageKey } of replica.collection.getState().products.values()) {
        if (imageKey) unusedKeys.delete(imageKey);
      }
      for (const imageKey of unusedKeys) {
        forgetUri(imageKey);
        await imageFiles.deleteFile(imageKey);
      }
    });
  }

  async function dropUnreferencedUploads(): Promise<void> {
    const droppedKeys = await writeQueue.enqueue(async () => {
      const { outbox, uploads } = replica.queues.getState();
      // Until every op is answered, a merge or a lost conflict can still revive a reference.
      if (outbox.length > 0) return [];
      const removedUploads = difference(uploads, listReferencedUploads(replica));
      await replica.commit({ removedUploads });
      return removedUploads.map(({ imageKey }) => imageKey);
    });
    await deleteUnusedFiles(droppedKeys);
  }

  return { ...loader, importImage, deleteUnusedFiles, dropUnreferencedUploads };
}
