import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSubscription } from '../../../../dev/fakes/storeState';
import { buildProduct } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openPaywall(billingOutcome = 'succeed') {
  const app = await renderApp({ products: [buildProduct()], fakeState: { billingOutcome } });
  await pressButton(/Oat drink/);
  await pressButton('Best price, locked');
  return app;
}

it('returns to Detail after a purchase', async () => {
  await openPaywall();

  await pressButton('Subscribe for €14.99 a year');

  expect(await screen.findByText(/to see your best price/)).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const { services } = await openPaywall();
  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Subscribe for €1.99 a month');

  await screen.findByText('Premium is unlocked');
  expect((await services.billing.getEntitlement()).productId).toMatch(/monthly$/);
});

it.each([
  ['cancel', /You weren’t charged/],
  ['fail', /didn’t go through/],
  ['pending', /waiting for approval/],
])('stays open with a message when the outcome is %s', async (billingOutcome, message) => {
  await openPaywall(billingOutcome);

  await pressButton(/^Subscribe/);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it.each([
  ['succeed', /no active subscription/],
  ['fail', /couldn’t be restored/],
])('explains a restore that unlocks nothing when the outcome is %s', async (outcome, message) => {
  await openPaywall(outcome);

  await pressButton('Restore purchases');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('unlocks when a pending purchase is approved', async () => {
  const { controls } = await openPaywall('pending');
  await pressButton(/^Subscribe/);
  await screen.findByText(/waiting for approval/);

  await controls.setSubscription(buildSubscription('yearly'));

  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
});

it('says that the store does not answer', async () => {
  await openPaywall('unavailable');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t answering/);
});

it('loads the plans on Retry', async () => {
  const { controls } = await openPaywall('unavailable');
  await screen.findByRole('alert');
  await act(() => controls.setState({ billingOutcome: 'succeed' }));

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
});
