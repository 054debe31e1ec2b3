import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { drawPhotoScene } from '../../dev/fakes/cameraScenes';
import { buildScannedCode, type FakeState } from '../../dev/fakes/fakeControls';
import type { Symbology } from '../../src/services/camera';
import type { TextFile } from '../../src/services/sharing';

const LAUNCH_TIMEOUT_MS = 45_000;

/** One phone: a page in a browser context of its own, and the controls of its fake services. */
export interface Device {
  page: Page;
  /** Sets camera permission, billing outcome, store account and the rest of `FakeState`. */
  setControls(changes: Partial<FakeState>): Promise<void>;
  getControls(): Promise<FakeState>;
  /** Holds a barcode in front of the camera until the scanner that reads it closes. */
  showBarcode(text: string, symbology?: Symbology): Promise<void>;
  /** Airplane mode. Unlike `context.setOffline`, it lets `restartApp` load the page. */
  setOffline(isOffline: boolean): Promise<void>;
  /** Answers the next library picker with `picture`, by default a JPEG of 3000 x 4000 px. */
  setNextLibraryPicture(picture?: Buffer | 'cancel'): Promise<void>;
  getSharedFiles(): Promise<TextFile[]>;
  /** A cold start that keeps storage and controls. */
  restartApp(): Promise<void>;
  /** Sends the app to the background and back. */
  resumeApp(): Promise<void>;
}

export async function waitForLaunch(page: Page): Promise<void> {
  await page
    .locator('#root > div')
    .first()
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

/** Waits until the app has received the last page of a pull. */
export async function waitForPull(page: Page): Promise<void> {
  await page.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') && response.ok() && !(await response.json()).hasMore,
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

export function createDevice(page: Page): Device {
  const getControls = (): Promise<FakeState> => page.evaluate(() => window.fakeControls.getState());
  const setControls = (changes: Partial<FakeState>): Promise<void> =>
    page.evaluate((state) => window.fakeControls.setState(state), changes);

  return {
    page,
    setControls,
    getControls,
    showBarcode: (text, symbology) => setControls({ barcode: buildScannedCode(text, symbology) }),
    setOffline: (isOffline) => setControls({ isOnline: !isOffline }),
    async setNextLibraryPicture(picture) {
      const buffer = picture ?? (await sharp(Buffer.from(drawPhotoScene())).jpeg().toBuffer());
      const files =
        buffer === 'cancel' ? [] : [{ name: 'picture', mimeType: 'image/jpeg', buffer }];
      page.once('filechooser', (chooser) => chooser.setFiles(files));
    },
    getSharedFiles: async () => (await getControls()).sharedFiles,
    async restartApp() {
      await page.reload();
      await waitForLaunch(page);
    },
    resumeApp: () =>
      page.evaluate(() => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),
  };
}
