// The sample builders, with picture URLs that name this run's stand-ins.
import type { SampleProductKey } from '../../dev/sample-data/sampleProducts';
import * as samples from '../../dev/sample-data/sampleRecords';
import type { RecordLists } from '../../dev/testing/factories';
import type { Product } from '../../src/db/records';
import { getEndpoints } from './endpoints';

/** A product with the barcode, picture, nutrition and ingredients of `SAMPLE_PRODUCTS[key]`. */
export function buildSampleProduct(key: SampleProductKey, overrides?: Partial<Product>): Product {
  return samples.buildSampleProduct(getEndpoints().standInsUrl, key, overrides);
}

/** Up to 22 sample products with ratings, notes, tags and purchases. */
export function buildSampleRecords(productCount: number): Required<RecordLists> {
  return samples.buildSampleRecords(getEndpoints().standInsUrl, productCount);
}
