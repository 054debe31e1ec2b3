import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp, TEST_EMAIL } from '../../../../dev/testing/renderApp';

describe('signed out', () => {
  it.each([
    ['cancel', 'Sign-in was cancelled.'],
    ['fail', 'That sign-in didn’t work. Try again, or continue with email.'],
  ])('reports the provider outcome "%s" inline', async (providerOutcome, expectedMessage) => {
    await renderApp({ signedIn: false, fakeState: { providerOutcome } });

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('signs in on a retry after the provider failed', async () => {
    const { controls } = await renderApp({
      signedIn: false,
      fakeState: { providerOutcome: 'fail' },
    });
    await pressButton('Continue with Google');
    await screen.findByRole('alert');
    controls.setState({ providerOutcome: 'succeed' });

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });
});

describe('after the session has expired with two unsent changes', () => {
  function renderExpiredApp(fakeState = {}) {
    return renderApp({
      fakeState,
      async beforeLaunch({ device, server, account }) {
        device.setOnline(false);
        await device.actions.createProduct({ name: 'Pesto', rating: 'green' });
        await device.actions.createProduct({ name: 'Crisps', rating: 'red' });
        server.users.revokeAllSessions(account);
      },
    });
  }

  it('says that the changes are kept', async () => {
    await renderExpiredApp();

    expect(await screen.findByText(/Your 2 unsent changes are kept/)).toBeOnTheScreen();
  });

  it('prefills the account’s address', async () => {
    await renderExpiredApp();

    await pressButton('Continue with email');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('warns before another account’s sign-in deletes the changes', async () => {
    await renderExpiredApp({ providerEmail: 'other@example.com' });

    await pressButton('Continue with Google');

    expect(await screen.findByText(/2 unsent changes from the previous account/)).toBeOnTheScreen();
  });

  it('keeps the changes when the warning is cancelled', async () => {
    const { relaunch } = await renderExpiredApp({ providerEmail: 'other@example.com' });
    await pressButton('Continue with Google');

    await pressButton('Cancel');
    await relaunch();

    expect(await screen.findByText(/Your 2 unsent changes are kept/)).toBeOnTheScreen();
  });

  it('opens the other account when the warning is confirmed', async () => {
    await renderExpiredApp({ providerEmail: 'other@example.com' });
    await pressButton('Continue with Google');

    await pressButton('Delete and switch');
    await pressButton('Settings');

    expect(await screen.findByText('other@example.com')).toBeOnTheScreen();
    expect(screen.getByText('0 of 20 products')).toBeOnTheScreen();
  });
});
