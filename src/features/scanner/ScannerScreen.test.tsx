import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';

import { buildProduct } from '../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { holdNextReply, stallRequest } from '../../../dev/testing/interceptors';
import { LOOKUP_ROUTE } from '../../../dev/testing/renderApp';
import { renderScanner } from '../../../dev/testing/scanning';

const OWNED_BARCODE = '4012345100020';
const NEW_BARCODE = '5901234123457';
const products = [buildProduct({ name: 'Truffle crisps', rating: 'red', barcode: OWNED_BARCODE })];

async function typeBarcode(text) {
  await fillFields({ 'Or type the number': text });
  await pressButton('Find product');
}

afterEach(() => jest.clearAllMocks());

describe('an owned barcode', () => {
  it('is answered right after a launch during which every request hangs', async () => {
    const { network, scanBarcode } = await renderScanner({
      products,
      beforeLaunch: (backend) => backend.network.interceptRoute('', stallRequest),
    });

    await scanBarcode(OWNED_BARCODE);

    expect(await screen.findByText('You rated this red')).toBeOnTheScreen();
    expect(network.listRequests(LOOKUP_ROUTE)).toEqual([]);
  });

  it('is announced to screen readers', async () => {
    await renderScanner({ products });

    await typeBarcode(OWNED_BARCODE);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Never again. Truffle crisps. You rated this red',
      { queue: true },
    );
  });

  it('plays the haptic of its rating', async () => {
    await renderScanner({ products });

    await typeBarcode(OWNED_BARCODE);

    expect(notificationAsync).toHaveBeenCalledWith('error');
  });
});

it('keeps a mistyped number and names the cause', async () => {
  await renderScanner({ products });

  await typeBarcode('4012345100021');

  expect(screen.getByRole('alert')).toHaveTextContent(/One of the digits is wrong/);
  expect(screen.getByDisplayValue('4012345100021')).toBeOnTheScreen();
});

describe('another pack of weighed goods', () => {
  beforeEach(async () => {
    await renderScanner({ products: [buildProduct({ rating: 'red', barcode: '2406024003177' })] });
    await typeBarcode('2406024004525');
  });

  it('shows the rated product once the user confirms it', async () => {
    await pressButton('Yes, that’s it');

    expect(await screen.findByText('You rated this red')).toBeOnTheScreen();
  });

  it('becomes a new product when the user rejects the match', async () => {
    await pressButton('No, add a new product');

    expect(await screen.findByText('Not found — enter details')).toBeOnTheScreen();
  });
});

describe('during the first sync', () => {
  async function scanDuringFirstSync(barcode) {
    let heldPull;
    await renderScanner({
      products,
      hasSynced: false,
      beforeLaunch({ network }) {
        heldPull = holdNextReply(network, 'GET /sync/pull');
      },
    });
    await typeBarcode(barcode);
    await screen.findByText('You may have rated this already');
    return heldPull;
  }

  it('shows the rating as soon as the product arrives', async () => {
    const heldPull = await scanDuringFirstSync(OWNED_BARCODE);

    heldPull.release();

    expect(await screen.findByText('You rated this red')).toBeOnTheScreen();
  });

  it('opens the form when the sync ends without the product', async () => {
    const heldPull = await scanDuringFirstSync(NEW_BARCODE);

    heldPull.release();

    expect(await screen.findByText('Not found — enter details')).toBeOnTheScreen();
  });

  it('lets the user add the product without waiting', async () => {
    await scanDuringFirstSync(NEW_BARCODE);

    await pressButton('Add as new anyway');

    expect(await screen.findByText('Not found — enter details')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('starts once the user grants the requested permission', async () => {
    await renderScanner({ fakeState: { cameraPermission: 'undetermined' } });

    expect(await screen.findByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });

  it('is reported as missing on a phone without one', async () => {
    await renderScanner({ fakeState: { cameraCondition: 'missing' } });

    expect(await screen.findByText('No camera found')).toBeOnTheScreen();
  });

  it('restarts on Retry after an error', async () => {
    const { getCameraProps } = await renderScanner();
    await act(() => getCameraProps().onError(new Error('The camera is in use.')));

    await pressButton('Retry');

    expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });

  it('turns its torch on', async () => {
    const { getCameraProps } = await renderScanner();

    await pressButton('Turn the torch on');

    expect(getCameraProps()).toMatchObject({ isActive: true, isTorchOn: true });
  });

  it('is off under another screen', async () => {
    const { getCameraProps } = await renderScanner({ preferences: { isContinuousScan: true } });

    await typeBarcode(NEW_BARCODE);

    await screen.findByText('Not found — enter details');
    expect(getCameraProps().isActive).toBe(false);
  });

  it('is off in the background', async () => {
    const { getCameraProps } = await renderScanner();

    await act(() => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    });

    expect(getCameraProps().isActive).toBe(false);
  });
});
