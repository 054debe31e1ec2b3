import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BarcodeView } from './BarcodeView';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(), useCameraDevice: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderView({ hasTorch = true } = {}) {
  const onFrame = jest.fn();
  const onError = jest.fn();
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch });
  await render(<BarcodeView isActive isTorchOn onFrame={onFrame} onError={onError} />);

  const [{ onBarcodeScanned: emitFrame }] = jest.mocked(useBarcodeScannerOutput).mock.lastCall;
  const [{ ref, onStarted }] = jest.mocked(Camera).mock.lastCall;
  ref.current = { controller: { setTorchMode } };
  return { onFrame, onError, setTorchMode, emitFrame, startSession: () => act(onStarted) };
}

afterEach(() => jest.restoreAllMocks());

describe('BarcodeView', () => {
  it('reports the text and symbology of a barcode', async () => {
    const { emitFrame, onFrame } = await renderView();

    emitFrame([{ format: 'upc-e', rawValue: '04252614' }]);

    expect(onFrame).toHaveBeenCalledWith([{ text: '04252614', symbology: 'upc-e' }]);
  });

  it.each([
    ['no barcode', []],
    ['an undecoded barcode', [{ format: 'ean-13', rawValue: undefined }]],
    ['an unknown symbology', [{ format: 'unknown', rawValue: '123' }]],
  ])('reports a frame with %s as empty', async (_, barcodes) => {
    const { emitFrame, onFrame } = await renderView();

    emitFrame(barcodes);

    expect(onFrame).toHaveBeenCalledWith([]);
  });

  it('holds no camera session while inactive', async () => {
    jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: true });
    jest.mocked(Camera).mockClear();

    await render(
      <BarcodeView isActive={false} isTorchOn={false} onFrame={jest.fn()} onError={jest.fn()} />,
    );

    expect(Camera).not.toHaveBeenCalled();
  });

  it('sets the torch once the session runs', async () => {
    const { startSession, setTorchMode } = await renderView();

    await startSession();

    expect(setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('does not set the torch on a camera without one', async () => {
    const { startSession, setTorchMode } = await renderView({ hasTorch: false });

    await startSession();

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('does not report a rejected torch change as a camera failure', async () => {
    const { startSession, setTorchMode, onError } = await renderView();
    jest.spyOn(console, 'warn').mockImplementation();
    setTorchMode.mockRejectedValue(new Error('Operation cancelled'));

    await startSession();

    expect(onError).not.toHaveBeenCalled();
  });
});
