import { expect, test } from '../support';
import { buildShortPriceHistory } from '../support/priceHistory';

const SECTIONS = ['Best price', 'Price history', 'Nutrition', 'Ingredients', 'Organic label'];

test('check 7: each locked section opens the Paywall', async ({ openApp }) => {
  const { page } = await openApp(buildShortPriceHistory());
  await page.getByRole('button', { name: /Oat drink barista/ }).click();

  for (const section of SECTIONS) {
    await page.getByRole('button', { name: `${section}, locked` }).click();

    await expect(page.getByRole('heading', { name: 'Room for every product' })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('check 7: the page of a free user holds no Premium value', async ({ openApp }) => {
  const records = buildShortPriceHistory();
  const { page } = await openApp(records);

  await page.getByRole('button', { name: /Oat drink barista/ }).click();

  await expect(page.getByRole('heading', { name: 'With Premium' })).toBeVisible();
  for (const value of ['best-price', 'at 2 stores', 'kcal', records.products[0].ingredientsText]) {
    expect(await page.locator('#root').innerHTML()).not.toContain(value);
  }
});
