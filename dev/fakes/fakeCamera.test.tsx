import { render, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from './fakeCamera';
import { buildScannedCode, createFakeControls } from './fakeControls';

it('takes a barcode out of view when the view that read it stops', async () => {
  const controls = createFakeControls();
  const { BarcodeView } = createFakeCamera(controls);
  const barcode = buildScannedCode('4012345678901');
  const onFrame = jest.fn();
  controls.setState({ barcode });
  const view = await render(
    <BarcodeView isActive isTorchOn={false} onFrame={onFrame} onError={jest.fn()} />,
  );
  await waitFor(() => expect(onFrame).toHaveBeenCalledWith([barcode]));

  await view.unmount();

  expect(controls.getState().barcode).toBeNull();
});
