import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { dropRequest, holdNextReply, replyWithProblem } from '../../../../dev/testing/interceptors';
import { renderApp, TEST_EMAIL, TEST_PASSWORD } from '../../../../dev/testing/renderApp';

const LOGIN_ROUTE = 'POST /auth/email/login';
const VALID_FIELDS = { Email: TEST_EMAIL, Password: TEST_PASSWORD };

async function openForm(fields, fakeState = {}) {
  const app = await renderApp({ signedIn: false, fakeState });
  await pressButton('Continue with email');
  await fillFields(fields);
  return app;
}

it('signs in with an address as a keyboard types it', async () => {
  await openForm({ ...VALID_FIELDS, Email: 'Shopper@example. com ' });

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('keeps the typed text after a wrong password', async () => {
  await openForm({ ...VALID_FIELDS, Password: 'wrong' });

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/email and password don’t match/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
});

it('asks for a missing password', async () => {
  await openForm({ Email: TEST_EMAIL });

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your password/);
});

it('validates only the address before it requests a code', async () => {
  const { network } = await openForm({ Email: 'jörg@example.com' });

  await pressButton('Get a code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Check the “ö” in this address.');
  expect(network.listRequests('POST /auth')).toEqual([]);
});

it('removes the address error once the address is edited', async () => {
  await openForm({});
  await pressButton('Get a code');
  await screen.findByRole('alert');

  await fireEvent(screen.getByLabelText('Email'), 'change');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each([
  [/Try again in 15 minutes/, replyWithProblem(429, 'rate_limited', { 'Retry-After': '900' })],
  [/having trouble right now/, replyWithProblem(503, 'service_unavailable')],
  [/can’t be reached/, dropRequest],
])('shows %s when the request fails', async (expectedMessage, interceptor) => {
  const { network } = await openForm(VALID_FIELDS);
  network.interceptRoute(LOGIN_ROUTE, interceptor);

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('signs in on a retry after being offline', async () => {
  const { network } = await openForm(VALID_FIELDS, { isOnline: false });
  const stopIntercepting = network.interceptRoute(LOGIN_ROUTE, dropRequest);
  await pressButton('Sign in');
  await screen.findByText(/You’re offline/);
  stopIntercepting();

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('sends one request when the return key is pressed twice', async () => {
  const { network } = await openForm(VALID_FIELDS);
  const reply = holdNextReply(network, LOGIN_ROUTE);

  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  reply.release();

  await screen.findByLabelText('Settings');
  expect(network.listRequests(LOGIN_ROUTE)).toHaveLength(1);
});

it('hides the password until it is revealed', async () => {
  await openForm(VALID_FIELDS);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it.each(['Create account', 'Forgot password?'])('carries the address to "%s"', async (link) => {
  await openForm({ Email: TEST_EMAIL });

  await pressButton(link);

  await screen.findByLabelText('New password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});
