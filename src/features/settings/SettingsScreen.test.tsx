import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Linking } from 'react-native';

import { buildProduct } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/interactions';
import { dropRequest, parsePushedOps } from '../../../dev/testing/interceptors';
import { renderApp, TEST_EMAIL } from '../../../dev/testing/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function pressElement(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function buildProducts(length) {
  return Array.from({ length }, () => buildProduct());
}

describe('the plan', () => {
  it('shows a free user’s product count', async () => {
    await openSettings({ products: buildProducts(2) });

    expect(await screen.findByText('2 of 20 products')).toBeOnTheScreen();
  });

  it('leads a free user to the Paywall', async () => {
    await openSettings();

    await pressButton('Get Premium');

    expect(await screen.findByText(/Subscribe for/)).toBeOnTheScreen();
  });

  it('shows the renewal date of Premium', async () => {
    await openSettings({ premium: true });

    const date = dayjs().add(1, 'year').format('D MMM YYYY');
    expect(await screen.findByText(`Renews on ${date} unless cancelled`)).toBeOnTheScreen();
  });

  it.each([null, '2020-01-01T00:00:00Z'])('shows no renewal date for %s', async (expiresAt) => {
    const billing = {
      getEntitlement: async () => ({ productId: 'premium', expiresAt }),
      getManageUrl: () => 'about:blank',
      subscribeToChanges: () => jest.fn(),
    };

    await openSettings({ services: { billing } });

    expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  });

  it('links to the store’s page of the subscription', async () => {
    await openSettings({ premium: true });

    await pressElement('link', 'Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith('about:blank#app.cartlight.premium.yearly');
  });

  it('shows the limit again after a lapse', async () => {
    await openSettings({ premium: 'lapsed', products: buildProducts(21) });

    expect(await screen.findByText('Premium has ended')).toBeOnTheScreen();
    expect(screen.getByText('21 products, limit is 20')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it.each([
    ['Currency', /CHF/, 'Currency, CHF'],
    ['Appearance', 'Dark', 'Appearance, Dark'],
    ['Language', 'Deutsch', 'Sprache, Deutsch'],
  ])('keeps the %s across a relaunch', async (setting, option, expectedLabel) => {
    const { relaunch } = await openSettings();
    await pressButton(new RegExp(`^${setting}`));

    await pressElement('radio', option);
    await screen.findByLabelText(expectedLabel);
    await relaunch();

    await pressButton(/^(Settings|Einstellungen)$/);
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('sends the contribution opt-in to the server', async () => {
    const { network } = await openSettings();

    await fireEvent(await screen.findByRole('switch'), 'valueChange', true);

    await waitFor(() => expect(network.listRequests('POST /sync/push')).toHaveLength(1));
    const [op] = parsePushedOps(network.listRequests('POST /sync/push')[0]);
    expect(op).toMatchObject({ entity: 'profile', payload: { contributeOptIn: true } });
  });
});

describe('signing out with a photo that has not been uploaded', () => {
  async function startSignOut() {
    const app = await openSettings({
      async beforeLaunch({ device, network }) {
        network.interceptRoute('PUT /media', dropRequest);
        const imageKey = await device.account.importImage('file:///photo.jpg');
        await device.actions.createProduct({ name: 'Pesto', rating: 'green', imageKey });
        await device.syncNow();
      },
    });
    await pressButton('Sign out');
    return app;
  }

  it('warns that it will be lost', async () => {
    await startSignOut();

    expect(await screen.findByText('1 change hasn’t been sent')).toBeOnTheScreen();
  });

  it('keeps the photo when the user stays signed in', async () => {
    const { services, relaunch } = await startSignOut();

    await pressButton('Stay signed in');
    await relaunch();

    await screen.findByLabelText('Settings');
    expect(await services.imageFiles.listKeys()).toHaveLength(1);
  });

  it('deletes the photo when the user insists', async () => {
    const { services } = await startSignOut();

    await pressButton('Sign out anyway');

    await screen.findByText('Continue with email');
    expect(await services.imageFiles.listKeys()).toEqual([]);
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete permanently');
  }

  it('warns a subscriber that billing continues', async () => {
    await openSettings({ premium: true });

    await pressButton('Delete account');

    expect(await screen.findByText(/the store keeps billing you/)).toBeOnTheScreen();
  });

  it('sends no request when the confirmation is cancelled', async () => {
    const { network } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Keep my account' })).toBeEnabled();
    expect(network.listRequests('DELETE /account')).toEqual([]);
  });

  it('succeeds on a retry after showing the failure', async () => {
    const { network, server } = await openSettings();
    const stopIntercepting = network.interceptRoute('DELETE /account', dropRequest);
    await pressButton('Delete account');
    await confirmDeletion();
    await screen.findByText(/Your account couldn’t be deleted/);
    stopIntercepting();

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(server.users.findUser(TEST_EMAIL)).toBeUndefined();
  });
});

it.each([
  [/Open Database License/, 'https://opendatacommons.org/licenses/odbl/1-0/'],
  ['react, MIT', 'https://react.dev/'],
])('links the licence %s', async (label, expectedUrl) => {
  await openSettings();
  await pressButton('Licences and attribution');

  await fireEvent.press(await screen.findByLabelText(label));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
