import {
  buildCollection,
  buildProduct,
  buildPurchase,
  buildTag,
} from '../../dev/testing/factories';
import { createRecordTables } from '../db/records';
import { applyRecordChanges } from './applyRecordChanges';
import {
  findProductByGtin14,
  selectProduct,
  selectPurchases,
  selectTags,
} from './collectionSelectors';

const GTIN_14 = '00737628064502';
const TOMBSTONE = { deleted: true, updatedAt: '2025-11-01T10:00:00.000Z' };

const snacks = buildTag({ name: 'snacks' });
const kids = buildTag({ name: 'kids' });
const product = buildProduct({ barcode: '737628064502', tagIds: [snacks.id, kids.id] });
const otherProduct = buildProduct();
const purchase = buildPurchase({ productId: product.id });
const otherPurchase = buildPurchase({ productId: otherProduct.id });
const collection = buildCollection({
  products: [product, otherProduct],
  tags: [snacks, kids],
  purchases: [purchase, otherPurchase],
});

function replaceRecord(state, entity, oldRecord, newRecord) {
  const records = { ...createRecordTables(), [entity]: new Map([[oldRecord.id, newRecord]]) };
  const replacedPurchases = new Set(entity === 'purchase' ? [oldRecord] : []);
  return applyRecordChanges(state, { records, replacedPurchases });
}

it('keeps the identity of everything but an edited product', () => {
  const state = replaceRecord(collection, 'product', product, { ...product, rating: 'red' });

  expect(state.products.get(otherProduct.id)).toBe(otherProduct);
  expect(Object.keys(state).filter((key) => state[key] !== collection[key])).toEqual(['products']);
});

it('leaves the previous snapshot unchanged', () => {
  replaceRecord(collection, 'product', product, TOMBSTONE);

  expect(findProductByGtin14(collection, GTIN_14)).toBe(product);
  expect(selectPurchases(collection, product.id)).toEqual([purchase]);
});

it("replaces an edited purchase, and keeps the identity of other products' purchases", () => {
  const editedPurchase = { ...purchase, price: '2.49' };

  const state = replaceRecord(collection, 'purchase', purchase, editedPurchase);

  expect(selectPurchases(state, product.id)).toEqual([editedPurchase]);
  expect(selectPurchases(state, otherProduct.id)).toBe(
    selectPurchases(collection, otherProduct.id),
  );
});

it('finds a product by its new barcode only', () => {
  const state = replaceRecord(collection, 'product', product, { ...product, barcode: '40111216' });

  expect(findProductByGtin14(state, GTIN_14)).toBeUndefined();
  expect(findProductByGtin14(state, '00000040111216').id).toBe(product.id);
});

it('still finds the survivor after a duplicate with its barcode is merged', () => {
  const survivor = buildProduct({ barcode: '0737628064502' });
  const stateWithBoth = replaceRecord(collection, 'product', survivor, survivor);

  const state = replaceRecord(stateWithBoth, 'product', product, {
    ...TOMBSTONE,
    mergedIntoId: survivor.id,
  });

  expect(findProductByGtin14(state, GTIN_14)).toBe(survivor);
});

it('hides the purchases of a deleted product', () => {
  const state = replaceRecord(collection, 'product', product, TOMBSTONE);

  expect([...state.purchasesByProductId.values()]).toEqual([[otherPurchase]]);
});

it('shows a purchase that arrived before its product', () => {
  const state = replaceRecord(
    buildCollection({ purchases: [purchase] }),
    'product',
    product,
    product,
  );

  expect(selectPurchases(state, product.id)).toEqual([purchase]);
});

it('hides a deleted tag', () => {
  const state = replaceRecord(collection, 'tag', kids, TOMBSTONE);

  expect(selectTags(state, product.tagIds)).toEqual([snacks]);
});

it('lists two merged tags once', () => {
  const state = replaceRecord(collection, 'tag', kids, { ...TOMBSTONE, mergedIntoId: snacks.id });

  expect(selectTags(state, [kids.id, snacks.id])).toEqual([snacks]);
});

it('lowers the count of a tag that a product loses', () => {
  const state = replaceRecord(collection, 'product', product, { ...product, tagIds: [kids.id] });

  expect(Object.fromEntries(state.productCountsByTagId)).toEqual({ [kids.id]: 1, [snacks.id]: 0 });
});

it('does not count a deleted product', () => {
  const state = replaceRecord(collection, 'product', product, TOMBSTONE);

  expect(state.productCountsByTagId.get(kids.id)).toBe(0);
});

it('counts a product once when its two tags are merged', () => {
  const state = replaceRecord(collection, 'tag', kids, { ...TOMBSTONE, mergedIntoId: snacks.id });

  expect(Object.fromEntries(state.productCountsByTagId)).toEqual({ [snacks.id]: 1 });
});

it('removes a product from the pending lookups once it has an answer', () => {
  const pendingProduct = buildProduct({ lookupStatus: 'pending' });
  const stateBefore = buildCollection({ products: [pendingProduct] });

  const state = replaceRecord(stateBefore, 'product', pendingProduct, {
    ...pendingProduct,
    lookupStatus: 'found',
  });

  expect([stateBefore.pendingLookupIds.size, state.pendingLookupIds.size]).toEqual([1, 0]);
});

describe('a merged product', () => {
  const state = replaceRecord(collection, 'product', product, {
    ...TOMBSTONE,
    mergedIntoId: otherProduct.id,
  });

  it('resolves to the survivor', () => {
    expect(selectProduct(state, product.id)).toBe(otherProduct);
  });

  it('passes its purchases on to the survivor', () => {
    expect(selectPurchases(state, otherProduct.id)).toEqual([otherPurchase, purchase]);
  });
});
