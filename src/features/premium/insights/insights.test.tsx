import { screen } from '@testing-library/react-native';

import { buildProduct, buildPurchase } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openPremiumDetail({ productFields = {}, purchases = [], fakeState = {} }) {
  const product = buildProduct(productFields);
  await renderApp({
    premium: true,
    products: [product],
    purchases: purchases.map((fields) => buildPurchase({ productId: product.id, ...fields })),
    fakeState,
  });
  await pressButton(/Oat drink/);
}

it('stays unlocked after a launch in airplane mode', async () => {
  await openPremiumDetail({ purchases: [{ price: '1.49' }], fakeState: { isOnline: false } });

  expect(screen.getByTestId('best-price')).toHaveTextContent(/€1\.49/);
});

it('needs two purchases in the profile’s currency for a chart', async () => {
  await openPremiumDetail({ purchases: [{ currency: 'EUR' }, { currency: 'CHF' }] });

  expect(screen.getByText('Add another purchase to see a trend')).toBeOnTheScreen();
});

it('says that other currencies are left out', async () => {
  await openPremiumDetail({ purchases: [{ currency: 'CHF' }, { currency: 'GBP' }] });

  expect(screen.getByText('2 purchases in other currencies are left out.')).toBeOnTheScreen();
});

it('shows the best unit price where pack sizes differ', async () => {
  await openPremiumDetail({
    purchases: [
      { price: '1.99', quantityLabel: '1 l' },
      { price: '8.94', quantityLabel: '6 x 1 l', store: 'Marktkorb' },
    ],
  });

  expect(screen.getByText('Best unit price: €1.49/l for 6 x 1 l at Marktkorb')).toBeOnTheScreen();
});

it.each([
  [0, '0 g'],
  [0.0282502113271344, '0.03 g'],
  [null, 'No data'],
])('shows a salt content of %s as %j', async (salt100g, expected) => {
  await openPremiumDetail({ productFields: { nutrition: { fat100g: 3, salt100g } } });

  expect(screen.getByText('Salt').parent).toHaveTextContent(`Salt${expected}`);
});
