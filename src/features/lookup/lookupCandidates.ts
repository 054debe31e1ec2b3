import type { Product } from '../../db/records';
import type { CollectionState } from '../../store/collectionState';

export type ProductWithBarcode = Product & { barcode: string };

export function hasBarcode(product: Product): product is ProductWithBarcode {
  return product.barcode !== null;
}

/** The products that were saved before their lookup had an answer. */
export function listPendingProducts({ products }: CollectionState): ProductWithBarcode[] {
  return [...products.values()]
    .filter((product) => product.lookupStatus === 'pending')
    .filter(hasBarcode);
}
