import * as fc from 'fast-check';

import {
  buildCollection,
  buildProduct,
  buildPurchase,
  buildTag,
} from '../../../../dev/testing/factories';
import { createRecordTables } from '../../../db/records';
import { applyRecordChanges } from '../../../store/applyRecordChanges';
import { createEntriesSelector } from './entriesSelector';

const TOMBSTONE = { deleted: true, updatedAt: '2025-10-02T09:00:00.000Z' };

function applyRecord(state, entity, record) {
  const records = { ...createRecordTables(), [entity]: new Map([[record.id, record]]) };
  return applyRecordChanges(state, { records, replacedPurchases: new Set() });
}

function listContents(entries) {
  return entries.map(({ product, tags }) => ({ product, tags }));
}

it.each([
  ['updated', ['Öl', 'Zucker', 'butter', 'Äpfel']],
  ['name', ['Äpfel', 'butter', 'Öl', 'Zucker']],
  ['rating', ['butter', 'Zucker', 'Öl', 'Äpfel']],
])('sorts by %s', (sortOrder, expectedNames) => {
  const products = [
    buildProduct({ name: 'Zucker', rating: 'green', updatedAt: '2025-03-01T00:00:00.000Z' }),
    buildProduct({ name: 'Äpfel', rating: 'red', updatedAt: '2025-01-01T00:00:00.000Z' }),
    buildProduct({ name: 'Öl', rating: 'yellow', updatedAt: '2025-04-01T00:00:00.000Z' }),
    buildProduct({ name: 'butter', rating: 'green', updatedAt: '2025-02-01T00:00:00.000Z' }),
  ];

  const entries = createEntriesSelector()(buildCollection({ products }), sortOrder);

  expect(entries.map(({ product }) => product.name)).toEqual(expectedNames);
});

describe('after a change', () => {
  const tag = buildTag();
  const apples = buildProduct({ name: 'Apples', tagIds: [tag.id] });
  const state = buildCollection({
    tags: [tag],
    products: [apples, buildProduct({ name: 'Bread' })],
  });

  function listReplacedNames(nextState) {
    const selectEntries = createEntriesSelector();
    const previousEntries = selectEntries(state, 'name');
    return selectEntries(nextState, 'name')
      .filter((entry) => !previousEntries.includes(entry))
      .map(({ product }) => product.name);
  }

  it('replaces only the entry of an edited product', () => {
    expect(listReplacedNames(applyRecord(state, 'product', { ...apples, rating: 'red' }))).toEqual([
      'Apples',
    ]);
  });

  it('replaces only the entries that have a renamed tag', () => {
    expect(listReplacedNames(applyRecord(state, 'tag', { ...tag, name: 'fruit' }))).toEqual([
      'Apples',
    ]);
  });

  it('returns the same array when only a purchase changed', () => {
    const selectEntries = createEntriesSelector();
    const previousEntries = selectEntries(state, 'name');
    const nextState = applyRecord(state, 'purchase', buildPurchase({ productId: apples.id }));

    expect(selectEntries(nextState, 'name')).toBe(previousEntries);
  });
});

it('equals a newly built list after any sequence of changes', () => {
  const productId = fc.constantFrom('p1', 'p2', 'p3', 'p4', 'p5');
  const tagId = fc.constantFrom('t1', 't2', 't3');
  const name = fc.constantFrom('Äpfel', 'butter', 'Öl');
  const productFields = fc.record({
    id: productId,
    name,
    rating: fc.constantFrom('green', 'yellow', 'red'),
    tagIds: fc.uniqueArray(tagId),
    updatedAt: fc.nat(3).map((time) => new Date(time).toISOString()),
  });
  const change = fc.oneof(
    { weight: 4, arbitrary: productFields.map((fields) => ['product', buildProduct(fields)]) },
    productId.map((id) => ['product', { id, ...TOMBSTONE }]),
    fc.record({ id: tagId, name }).map((fields) => ['tag', buildTag(fields)]),
    tagId.map((id) => ['tag', { id, ...TOMBSTONE }]),
    fc.constant(['tag', { id: 't3', ...TOMBSTONE, mergedIntoId: 't1' }]),
  );
  const step = fc.tuple(
    fc.array(change, { maxLength: 3 }),
    fc.constantFrom('updated', 'name', 'rating'),
  );

  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const selectEntries = createEntriesSelector();
      let state = buildCollection({});
      for (const [changes, sortOrder] of steps) {
        for (const [entity, record] of changes) state = applyRecord(state, entity, record);
        const expectedEntries = createEntriesSelector()(state, sortOrder);
        expect(listContents(selectEntries(state, sortOrder))).toEqual(
          listContents(expectedEntries),
        );
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
