import { expect, test } from '../support/screenshots';

function breakStorage() {
  IDBDatabase.prototype.transaction = () => {
    throw new Error('Injected storage failure');
  };
}

test('recovery', async ({ openDevice, consoleProblems, capture, t }) => {
  const { page } = await openDevice(null, {
    beforeLaunch: (newPage) => newPage.addInitScript(breakStorage),
  });
  await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
  await capture('recovery');
  consoleProblems.length = 0;
});
