import { expect, test } from './support';
import { buildPriceHistory, buildShortPriceHistory } from './support/priceHistory';

test('a purchase just after midnight in Berlin keeps its date in New York', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(buildPriceHistory([]));
  const { page: berlinPage } = await openDevice(account, { timezoneId: 'Europe/Berlin' });
  await berlinPage.getByRole('button', { name: /Oat drink barista/ }).click();
  await berlinPage.clock.setFixedTime('2026-03-01T00:30:00+01:00');

  await berlinPage.getByRole('button', { name: 'Add purchase' }).click();
  await berlinPage.getByRole('textbox', { name: 'Price' }).fill('1,79');
  await berlinPage.getByRole('textbox', { name: 'Store' }).fill('Frischeck');
  await berlinPage.getByRole('button', { name: 'Save' }).click();

  const { page: newYorkPage } = await openDevice(account, { timezoneId: 'America/New_York' });
  await newYorkPage.getByRole('button', { name: /Oat drink barista/ }).click();
  await expect(newYorkPage.getByRole('button', { name: /^Frischeck, 1 Mar 2026/ })).toBeVisible();
});

test('the price has the focus when the form opens', async ({ openApp }) => {
  const { page } = await openApp(buildPriceHistory([]));
  await page.getByRole('button', { name: /Oat drink barista/ }).click();

  await page.getByRole('button', { name: 'Add purchase' }).click();

  await expect(page.getByRole('textbox', { name: 'Price' })).toBeFocused();
});

test('a tap on the chart shows the nearest purchase', async ({ openApp }) => {
  const { page } = await openApp({ ...buildShortPriceHistory(), isPremium: true });
  await page.getByRole('button', { name: /Oat drink barista/ }).click();

  await page.getByRole('img', { name: /^Price history/ }).click({ position: { x: 60, y: 20 } });

  await expect(page.getByText('€1.99 · Store A · 2 Sep 2026')).toBeVisible();
});
