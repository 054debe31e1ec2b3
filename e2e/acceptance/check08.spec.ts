import { buildProduct, buildTag, expect, test } from '../support';

test('check 8: a product is found by its tag, and keeps it when another is deleted', async ({
  openApp,
}) => {
  const snacks = buildTag({ name: 'snacks' });
  const kids = buildTag({ name: 'kids' });
  const pretzels = buildProduct({ name: 'Pretzels', tagIds: [snacks.id, kids.id] });
  const { page, account } = await openApp({
    tags: [snacks, kids],
    products: [pretzels, buildProduct({ name: 'Olive oil' })],
  });
  const pretzelsRow = page.getByRole('button', { name: /^Pretzels/ });

  await page.getByLabel('Search products').fill('snack');
  await expect(page.getByText('Olive oil')).toBeHidden();
  await expect(pretzelsRow).toContainText('kids');

  await page.getByRole('tab', { name: 'Tags' }).click();
  await page.getByRole('button', { name: 'Options for kids' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete tag' }).click();
  await page.getByRole('tab', { name: 'Products' }).click();

  await expect(pretzelsRow).toContainText('snacks');
  await expect(pretzelsRow).not.toContainText('kids');
  await expect
    .poll(async () => (await account.pullRecords()).products)
    .toContainEqual(expect.objectContaining({ id: pretzels.id, tagIds: [snacks.id] }));
});
