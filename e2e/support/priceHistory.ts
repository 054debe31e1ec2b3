import dayjs from 'dayjs';

import { buildPurchase, type RecordLists } from '../../dev/testing/factories';
import type { Purchase } from '../../src/db/records';
import { toPrice } from '../../src/features/purchases/money';
import { buildSampleProduct } from './sampleRecords';

const STORES = [
  'Frischeck',
  'Marktkorb',
  'Bioladen Süd',
  'Sparfuchs',
  'Hofladen',
  'Laden am Park',
  'Vorratskammer',
  'Kiosk 24',
];

/** The sample product "Oat drink barista" with `purchases`. */
export function buildPriceHistory(purchases: Partial<Purchase>[]): Required<RecordLists> {
  const product = buildSampleProduct('oatDrink');
  return {
    products: [product],
    tags: [],
    purchases: purchases.map((fields) => buildPurchase({ productId: product.id, ...fields })),
  };
}

export function buildShortPriceHistory(): Required<RecordLists> {
  return buildPriceHistory([
    { price: '1.99', store: 'Store A', date: '2026-09-02' },
    { price: '1.49', store: 'Store B', date: '2026-11-04' },
    { price: '1.79', store: 'Store A', date: '2026-12-12' },
  ]);
}

/** 300 purchases at 8 stores, three days apart, with slowly rising prices and regular offers. */
export function buildLongPriceHistory(): Required<RecordLists> {
  return buildPriceHistory(
    Array.from({ length: 300 }, (_, index) => {
      const storeIndex = index % STORES.length;
      const discountCents = index % 13 === 0 ? 20 : 0;
      return {
        store: STORES[storeIndex],
        price: toPrice(179 + storeIndex * 10 - Math.floor(index / 70) * 10 - discountCents),
        date: dayjs()
          .subtract(index * 3, 'day')
          .format('YYYY-MM-DD'),
        quantityLabel: '1 l',
      };
    }),
  );
}
