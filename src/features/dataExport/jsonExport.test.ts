import {
  buildCollection,
  buildProduct,
  buildPurchase,
  buildTag,
} from '../../../dev/testing/factories';
import { buildJsonExport } from './jsonExport';

const EXPORTED_AT = '2025-11-01T10:00:00.000Z';

function exportState(state) {
  return JSON.parse(buildJsonExport(state, new Date(EXPORTED_AT)));
}

it('holds every record unchanged', () => {
  const tag = buildTag();
  const product = buildProduct({ notes: '=SUM(A1)', tagIds: [tag.id], nutrition: { salt100g: 0 } });
  const records = {
    tags: [tag],
    products: [product],
    purchases: [buildPurchase({ productId: product.id })],
  };
  const state = buildCollection(records);

  expect(exportState(state)).toEqual({
    formatVersion: 1,
    exportedAt: EXPORTED_AT,
    profile: state.profile,
    ...records,
  });
});

it('omits references to deleted tags', () => {
  const state = buildCollection({ products: [buildProduct({ tagIds: ['deleted'] })] });

  expect(exportState(state).products[0].tagIds).toEqual([]);
});
