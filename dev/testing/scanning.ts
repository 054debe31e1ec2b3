import { act } from '@testing-library/react-native';

import type { BarcodeViewProps } from '../../src/services/camera';
import { buildScannedCode } from '../fakes/fakeControls';
import { pressButton } from './interactions';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

interface RenderedScanner extends RenderedApp {
  /** The props of the camera view's latest render. */
  getCameraProps(): BarcodeViewProps | undefined;
  /** Delivers two consecutive frames that hold the barcode `text`. */
  scanBarcode(text: string): Promise<void>;
}

/** Renders the app and opens the Scanner. Its camera delivers frames only on `scanBarcode`. */
export async function renderScanner(options?: RenderAppOptions): Promise<RenderedScanner> {
  const app = await renderApp(options);
  const barcodeView = jest.fn<null, [BarcodeViewProps]>(() => null);
  app.services.camera.BarcodeView = barcodeView;
  await pressButton('Scan');

  const getCameraProps = (): BarcodeViewProps | undefined => barcodeView.mock.lastCall?.[0];
  return {
    ...app,
    getCameraProps,
    scanBarcode: (text) =>
      act(() => {
        getCameraProps()?.onFrame([buildScannedCode(text)]);
        getCameraProps()?.onFrame([buildScannedCode(text)]);
      }),
  };
}
