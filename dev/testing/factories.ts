import { randomUUID } from 'node:crypto';

import { EMPTY_PRODUCT_FIELDS, type Product, type Purchase, type Tag } from '../../src/db/records';
import { applyRecordChanges } from '../../src/store/applyRecordChanges';
import { type CollectionState, createEmptyCollection } from '../../src/store/collectionState';

const OWNER_ID = '00000000-0000-4000-8000-000000000000';
const TIMESTAMP = '2025-10-01T09:00:00.000Z';

export interface RecordLists {
  products?: Product[];
  tags?: Tag[];
  purchases?: Purchase[];
}

function buildMetadata(): Omit<Tag, 'name'> {
  return { id: randomUUID(), ownerId: OWNER_ID, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const defaults = { name: 'Oat drink', rating: 'green' } as const;
  return { ...buildMetadata(), ...EMPTY_PRODUCT_FIELDS, ...defaults, ...overrides };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return { ...buildMetadata(), name: 'snacks', ...overrides };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    ...buildMetadata(),
    productId: randomUUID(),
    store: 'Store A',
    price: '1.99',
    currency: 'EUR',
    date: '2025-10-01',
    quantityLabel: null,
    ...overrides,
  };
}

/** The collection state of the given records, for tests of selectors and pure rules. */
export function buildCollection({ products, tags, purchases }: RecordLists): CollectionState {
  return applyRecordChanges(createEmptyCollection(OWNER_ID, 'EUR'), {
    records: {
      product: indexById(products),
      tag: indexById(tags),
      purchase: indexById(purchases),
      profile: new Map(),
    },
    replacedPurchases: new Set(),
  });
}

function indexById<T extends { id: string }>(records: T[] = []): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
