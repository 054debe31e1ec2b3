import { buildProduct, buildSampleRecords, buildTag, expect, test } from '../support/screenshots';

const LONG_NAME =
  'Handgeschöpfte Edelbitterschokolade mit karamellisierten Piemonteser Haselnüssen, Fleur de Sel und Madagaskar-Vanille 85';

test('list, filters and sort order', async ({ openApp, capture, t }) => {
  const { page } = await openApp(buildSampleRecords(12));
  await capture('products-list');

  await page.getByRole('checkbox', { name: 'snacks' }).click();
  await page.getByRole('checkbox', { name: t('rating.label.green') }).click();
  await capture('products-filtered');

  await page.getByLabel(t('products.search.label')).fill('liquorice');
  await capture('products-no-matches');

  await page.getByRole('button', { name: t('products.noMatches.clear'), exact: true }).click();
  await page.getByRole('button', { name: t('products.sort.orders.updated') }).click();
  await capture('products-sort');
});

test('empty', async ({ openApp, capture }) => {
  const { setOffline } = await openApp();
  await capture('products-empty');

  await setOffline(true);
  await capture('products-empty-offline');
});

test('long texts, offline', async ({ openApp, capture }) => {
  const tags = ['Wochenendeinkauf für die Gäste', 'Geschenkideen zu Weihnachten', 'süß'].map(
    (name) => buildTag({ name }),
  );
  const longProduct = buildProduct({
    name: LONG_NAME,
    brand: 'Schokoladenmanufaktur Oberammergau und Söhne seit 1887',
    tagIds: tags.map(({ id }) => id),
    updatedAt: new Date().toISOString(),
  });
  const products = [longProduct, buildProduct({ name: 'Ei', rating: 'red' })];
  const { setOffline } = await openApp({ tags, products, isPremium: true });

  await setOffline(true);
  await capture('products-long-offline');
});

for (const [state, productCount] of Object.entries({ near: 18, reached: 20, exceeded: 22 })) {
  test(`limit ${state}`, async ({ openApp, capture }) => {
    await openApp(buildSampleRecords(productCount));
    await capture(`products-limit-${state}`);
  });
}

test('first sync', async ({ openApp, capture, t }) => {
  const failure = Promise.withResolvers();
  const { page } = await openApp(buildSampleRecords(3), {
    waitForSync: false,
    beforeLaunch: (page) =>
      page.route('**/sync/pull*', (route) => failure.promise.then(() => route.abort())),
  });
  await expect(page.getByLabel(t('products.loading'))).toBeVisible();
  await capture('products-first-sync');

  failure.resolve(undefined);
  await expect(page.getByText(t('products.loadFailed.title'))).toBeVisible();
  await capture('products-first-sync-failed');
});
