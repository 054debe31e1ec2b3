import { expect, test } from '../support';
import { buildShortPriceHistory } from '../support/priceHistory';

test('check 6: Premium shows the best price and the chart', async ({ openApp }) => {
  const { page } = await openApp({ ...buildShortPriceHistory(), isPremium: true });

  await page.getByRole('button', { name: /Oat drink barista/ }).click();

  await expect(page.getByTestId('best-price')).toContainText(/€1\.49.*Store B.*4 Nov 2026/);
  // A series draws each of its points as one subpath, which starts with the command M.
  const series = page.getByRole('img', { name: /3 purchases at 2 stores/ }).locator('path');
  const countPoints = (paths) => paths.map((path) => path.getAttribute('d').match(/M/g).length);
  await expect.poll(() => series.evaluateAll(countPoints)).toEqual([2, 1]);
});
