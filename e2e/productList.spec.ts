import { range } from 'es-toolkit';

import { buildProduct, buildTag, expect, test } from './support';

test('a long list mounts few rows and shows search results from the top', async ({ openApp }) => {
  const products = range(1000).map((index) => buildProduct({ name: `Product ${index}` }));
  const { page } = await openApp({ products, isPremium: true });
  const rows = page.getByRole('button', { name: /^Product \d+/ });
  await page.getByRole('button', { name: /^Sort order/ }).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await page.getByText('Product 0', { exact: true }).hover();

  await page.mouse.wheel(0, 1_000_000);
  await expect(page.getByText('Product 999')).toBeInViewport();
  expect(await rows.count()).toBeLessThan(50);

  await page.getByLabel('Search products').fill('7');
  await expect(page.getByText('Product 7', { exact: true })).toBeInViewport();
});

test('any of 2,000 tags can be found and used as a filter', async ({ openApp }) => {
  const lastTag = buildTag({ name: 'Süßes' });
  const tags = [...range(1999).map((index) => buildTag({ name: `Aisle ${index}` })), lastTag];
  const products = [
    buildProduct({ name: 'Nougat', tagIds: [lastTag.id] }),
    buildProduct({ name: 'Leek' }),
  ];
  const { page } = await openApp({ tags, products });

  await page.getByRole('tab', { name: 'Tags' }).click();
  await page.getByLabel('Search tags').fill('suess');
  await page.getByRole('button', { name: 'Süßes, 1 product' }).click();

  await expect(page.getByRole('checkbox', { name: 'Süßes', checked: true })).toBeInViewport();
  await expect(page.getByText('Nougat')).toBeVisible();
  await expect(page.getByText('Leek')).toBeHidden();
});
