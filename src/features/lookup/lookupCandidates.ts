import type { Product } from '../../db/records';
import type { CollectionState } from '../../store/collectionState';

export type ProductWithBarcode = Product & { barcode: string };

export function hasBarcode(product: Product): product is ProductWithBarcode {
  return product.barcode !== null;
}

export function listPendingProducts(state: CollectionState): ProductWithBarcode[] {
  return [...state.pendingLookupIds]
    .flatMap((id) => state.products.get(id) ?? [])
    .filter(hasBarcode);
}
