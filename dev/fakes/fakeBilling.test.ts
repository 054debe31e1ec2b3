import { createFakeServices } from './createFakeServices';
import type { FakeState } from './fakeControls';
import { buildSubscription } from './storeState';

function createBilling(state: Partial<FakeState> = {}) {
  const { services, controls } = createFakeServices();
  controls.setState(state);
  return { billing: services.billing, keychain: services.keychain, controls };
}

it('reports the entitlement of a purchase', async () => {
  const { billing } = createBilling();

  await billing.purchase('yearly');

  expect(await billing.getEntitlement()).toMatchObject({
    productId: buildSubscription('yearly').productId,
  });
});

it.each(['cancel', 'pending'] as const)(
  'grants nothing when the outcome is %s',
  async (billingOutcome) => {
    const { billing } = createBilling({ billingOutcome });

    await billing.purchase('monthly');

    expect(await billing.getEntitlement()).toBeNull();
  },
);

it('gives each signed-in user a store account of their own', async () => {
  const { billing, keychain } = createBilling();
  await keychain.writeSecret(JSON.stringify({ userId: 'first' }));
  await billing.purchase('monthly');

  await keychain.writeSecret(JSON.stringify({ userId: 'second' }));

  expect(await billing.getEntitlement()).toBeNull();
});

it('hides a subscription until a restore when requiresRestore is set', async () => {
  const { billing, controls } = createBilling({ requiresRestore: true });
  const subscription = buildSubscription('monthly');
  await controls.setSubscription(subscription);

  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toEqual(subscription);
});

it('reports no entitlement after expiresAt', async () => {
  const { billing, controls } = createBilling();

  await controls.setSubscription({
    ...buildSubscription('monthly'),
    expiresAt: '2020-01-01T00:00:00.000Z',
  });

  expect(await billing.getEntitlement()).toBeNull();
});

it('decides a paused purchase only when billing resumes', async () => {
  const { billing, controls } = createBilling({ isBillingPaused: true });
  const result = billing.purchase('monthly');
  await new Promise((resolve) => setTimeout(resolve));

  controls.setState({ isBillingPaused: false, billingOutcome: 'cancel' });

  expect(await result).toEqual({ status: 'cancelled' });
});
