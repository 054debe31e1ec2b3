import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { dropRequest, replyWithProblem } from '../../../../dev/testing/interceptors';
import { renderApp, TEST_EMAIL } from '../../../../dev/testing/renderApp';

const VERIFY_ROUTE = 'POST /auth/code/verify';
const CODE_LABEL = 'Six-digit code';

afterEach(() => jest.restoreAllMocks());

async function openCodeScreen() {
  const { network, server } = await renderApp({ signedIn: false });
  await pressButton('Continue with email');
  await fillFields({ Email: TEST_EMAIL });
  await pressButton('Get a code');
  await screen.findByLabelText(CODE_LABEL);
  return { network, getMailedCode: () => server.codesByEmail.get(TEST_EMAIL) };
}

async function skipCountdown() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await screen.findByText('Send a new code');
}

it('submits a pasted code without a tap', async () => {
  const { getMailedCode } = await openCodeScreen();

  await fillFields({ [CODE_LABEL]: getMailedCode().replace(/^.../, '$& ') });

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('asks for the missing digits of a partial code', async () => {
  await openCodeScreen();
  await fillFields({ [CODE_LABEL]: '123' });

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter all six digits.');
});

it.each([
  ['invalid_code', /isn’t right/],
  ['code_expired', /has expired/],
  ['code_attempts_exhausted', /Too many wrong tries/],
])('empties the field and explains %s', async (problemCode, expectedMessage) => {
  const { network } = await openCodeScreen();
  network.interceptRoute(VERIFY_ROUTE, replyWithProblem(401, problemCode));

  await fillFields({ [CODE_LABEL]: '123456' });

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

it('keeps the code for a retry when the request is lost', async () => {
  const { network, getMailedCode } = await openCodeScreen();
  const stopIntercepting = network.interceptRoute(VERIFY_ROUTE, dropRequest);
  await fillFields({ [CODE_LABEL]: getMailedCode() });
  await screen.findByText(/can’t be reached/);
  stopIntercepting();

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('offers no new code during the countdown', async () => {
  await openCodeScreen();

  expect(screen.getByText(/You can get a new code in \d+/)).toBeOnTheScreen();
  expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();
});

it('sends a new code and restarts the countdown', async () => {
  const { network } = await openCodeScreen();
  await skipCountdown();

  await pressButton('Send a new code');

  expect(await screen.findByText(/You can get a new code in 30/)).toBeOnTheScreen();
  expect(network.listRequests('POST /auth/code/request')).toHaveLength(2);
});

it('shows the rate limit of a resend', async () => {
  const { network } = await openCodeScreen();
  const rateLimit = replyWithProblem(429, 'rate_limited', { 'Retry-After': '3600' });
  network.interceptRoute('POST /auth/code/request', rateLimit);
  await skipCountdown();

  await pressButton('Send a new code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in an hour/);
});
