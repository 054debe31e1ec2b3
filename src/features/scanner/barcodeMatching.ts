import { orderBy } from 'es-toolkit';

import type { Product } from '../../db/records';
import { findProductByGtin14 } from '../../store/collectionSelectors';
import type { CollectionState } from '../../store/collectionState';
import { isVariableMeasure } from './isVariableMeasure';
import type { ParsedBarcode } from './parseBarcode';

// In a variable-measure GTIN-14: the padding zero, the GS1 prefix and the store's item number.
const ITEM_PREFIX_LENGTH = 7;

/** Tries both readings of eight typed digits, the more likely one first. */
export function findOwnedProduct(
  state: CollectionState,
  { gtin14, alternativeGtin14 }: ParsedBarcode,
): Product | undefined {
  const product = findProductByGtin14(state, gtin14);
  if (product || !alternativeGtin14) return product;
  return findProductByGtin14(state, alternativeGtin14);
}

/**
 * The products of which `barcode` may be another pack, most recently updated first. Stores reuse
 * item numbers, so only the user can tell whether one is the same product.
 */
export function listVariableMeasureCandidates(
  state: CollectionState,
  barcode: ParsedBarcode,
): Product[] {
  if (!isVariableMeasure(barcode.gtin14)) return [];
  const itemPrefix = barcode.gtin14.slice(0, ITEM_PREFIX_LENGTH);
  const candidates = [...state.productIdsByGtin14.keys()]
    .filter((gtin14) => gtin14.startsWith(itemPrefix))
    .flatMap((gtin14) => findProductByGtin14(state, gtin14) ?? []);
  return orderBy(candidates, ['updatedAt'], ['desc']);
}
