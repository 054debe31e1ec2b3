import { selectPurchases, selectTags } from '../../store/collectionSelectors';
import type { CollectionState } from '../../store/collectionState';

const FORMAT_VERSION = 1;

/** Every record of the account. Each `tagIds` entry and `productId` names a record in the file. */
export function buildJsonExport(state: CollectionState, exportedAt: Date): string {
  const products = [...state.products.values()];
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    profile: state.profile,
    tags: [...state.tags.values()],
    products: products.map((product) => ({
      ...product,
      tagIds: selectTags(state, product.tagIds).map((tag) => tag.id),
    })),
    purchases: products.flatMap(({ id }) =>
      selectPurchases(state, id).map((purchase) => ({ ...purchase, productId: id })),
    ),
  };
  return JSON.stringify(content, null, 2);
}
