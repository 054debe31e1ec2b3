import { buildLongPriceHistory, buildPriceHistory } from '../support/priceHistory';
import { buildProduct, buildSampleRecords, expect, test } from '../support/screenshots';

const SINGLE_PACK = { store: 'Frischeck', price: '1.99', date: '2026-10-02', quantityLabel: '1 l' };
const SIX_PACK = {
  store: 'Marktkorb',
  price: '8.94',
  date: '2026-12-12',
  quantityLabel: '6 x 1 l',
};

const PRICE_HISTORIES = {
  'no-purchases': () => buildPriceHistory([]),
  'one-purchase': () => buildPriceHistory([SINGLE_PACK]),
  'two-pack-sizes': () => buildPriceHistory([SINGLE_PACK, SIX_PACK]),
  'other-currency': () => buildPriceHistory([{ ...SINGLE_PACK, currency: 'CHF' }]),
  'two-stores': () => buildSampleRecords(1),
};

async function openDetail(openApp, contents, options) {
  const device = await openApp(contents, options);
  await device.page.getByRole('button', { name: /Oat drink/ }).click();
  return device;
}

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
}

for (const [name, buildRecords] of Object.entries(PRICE_HISTORIES)) {
  test(`prices with ${name}`, async ({ openApp, capture, t }) => {
    const { page } = await openDetail(openApp, { ...buildRecords(), isPremium: true });
    await scrollToText(page, t('premium.features.bestPrice'));
    await capture(`detail-prices-${name}`);
  });
}

test('prices with 300 purchases', async ({ openApp, capture, t }) => {
  const { page } = await openDetail(openApp, { ...buildLongPriceHistory(), isPremium: true });
  await scrollToText(page, t('premium.features.bestPrice'));
  await capture('detail-prices-300-purchases');

  await page.getByRole('checkbox', { name: /Marktkorb/ }).click();
  await page.getByRole('img', { name: t('premium.features.priceHistory') }).click();
  await scrollToText(page, t('premium.features.bestPrice'));
  await capture('detail-prices-highlighted-store');
});

test('nutrition', async ({ openApp, capture, t }) => {
  const { page } = await openDetail(openApp, { ...buildSampleRecords(1), isPremium: true });
  await scrollToText(page, t('premium.nutritionTitle.100ml'));
  await capture('detail-nutrition');
});

test('no nutrition data', async ({ openApp, capture, t }) => {
  const { page } = await openDetail(openApp, { products: [buildProduct()], isPremium: true });
  await scrollToText(page, t('premium.features.nutrition'));
  await capture('detail-no-nutrition-data');
});

test('paywall', async ({ openApp, capture, t }) => {
  const { page, setControls } = await openDetail(openApp, buildSampleRecords(1), {
    controls: { isBillingPaused: true },
  });
  await page.getByRole('button', { name: t('premium.features.bestPrice') }).click();
  await capture('paywall-loading');

  await setControls({ isBillingPaused: false, billingOutcome: 'unavailable' });
  await capture('paywall-store-unavailable');

  await setControls({ billingOutcome: 'cancel' });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('paywall-plans');

  await page.getByRole('button', { name: t('premium.paywall.restore') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('paywall-nothing-to-restore');

  const subscribeButton = page.getByRole('button', { name: /14[.,]99/ });
  await setControls({ isBillingPaused: true });
  await subscribeButton.click();
  await capture('paywall-purchasing');

  await setControls({ isBillingPaused: false });
  await capture('paywall-cancelled');

  await setControls({ billingOutcome: 'fail' });
  await subscribeButton.click();
  await capture('paywall-failed');

  await setControls({ billingOutcome: 'pending' });
  await subscribeButton.click();
  await capture('paywall-awaiting-approval');
});
