import { buildCollection, type Collection } from '../../dev/sample-data/buildCollection';
import { buildLookedUpProduct, type SeedProduct } from '../../dev/sample-data/records';
import type { SampleProductKey } from '../../dev/sample-data/sampleProducts';
import { getEndpoints } from './endpoints';

/** A product with the barcode, picture, nutrition and ingredients of `SAMPLE_PRODUCTS[key]`. */
export function buildSampleProduct(
  key: SampleProductKey,
  overrides?: Partial<SeedProduct>,
): SeedProduct {
  return buildLookedUpProduct(getEndpoints().standInsUrl, key, overrides);
}

/** Up to 22 sample products with ratings, notes, tags and purchases. */
export function buildSampleCollection(productCount: number): Collection {
  return buildCollection(getEndpoints().standInsUrl, productCount);
}
