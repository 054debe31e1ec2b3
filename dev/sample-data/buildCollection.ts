import dayjs from 'dayjs';
import { uniq } from 'es-toolkit';

import collection from './collection.json';
import {
  buildLookedUpProduct,
  buildPurchase,
  buildTag,
  type SeedProduct,
  type SeedRecords,
} from './records';
import type { SampleProductKey } from './sampleProducts';

export type Collection = Required<Omit<SeedRecords, 'profile'>>;

const DAYS_BETWEEN_EDITS = 3;

/** One shopper's first `productCount` products, newest first, with their tags and purchases. */
export function buildCollection(standInsUrl: string, productCount = collection.length): Collection {
  const entries = collection.slice(0, productCount);
  const tags = uniq(entries.flatMap((entry) => entry.tags)).map(buildTag);
  const records: Collection = { tags, products: [], purchases: [] };

  for (const [index, entry] of entries.entries()) {
    const editedAt = dayjs()
      .subtract(index * DAYS_BETWEEN_EDITS, 'day')
      .toISOString();
    const product = buildLookedUpProduct(standInsUrl, entry.key as SampleProductKey, {
      rating: entry.rating as SeedProduct['rating'],
      notes: entry.notes,
      tagIds: tags.filter(({ name }) => entry.tags.includes(name)).map(({ id }) => id),
      createdAt: editedAt,
      updatedAt: editedAt,
    });
    records.products.push(product);
    for (const { store, price, daysAgo } of entry.purchases) {
      const date = dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD');
      const quantityLabel = product.packageQuantity;
      records.purchases.push(buildPurchase(product, { store, price, date, quantityLabel }));
    }
  }
  return records;
}
