import { startTestAccount } from '../../dev/testing/testAccount';

it("keeps a product's latest contribution across a restart", async () => {
  const { device } = await startTestAccount();
  const { saveContribution } = device.account.contributions.getState();
  const failed = { id: 'first', productId: 'tea', status: 'failed', sentAt: null };
  const pending = { ...failed, id: 'second', status: 'pending' };
  await saveContribution(failed);
  await saveContribution(pending);

  await device.restart();

  expect([...device.account.contributions.getState().latestByProductId]).toEqual([
    ['tea', pending],
  ]);
});
