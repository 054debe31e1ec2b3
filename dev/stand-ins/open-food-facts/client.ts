import { randomInt } from 'node:crypto';

import axios from 'axios';

import { buildEan13 } from '../../sample-data/barcodes';
import type { SampleProduct } from '../../sample-data/sampleProducts';
import { buildProductFields, type Fault, type ProductFields, type RecordedWrite } from './database';

/** Tests share the stand-in, so each sets faults and writes only on a barcode of its own. */
export interface OpenFoodFactsClient {
  /** Stores `sample`, with `overrides`, under a new barcode and resolves to that barcode. */
  addProduct(sample: SampleProduct, overrides?: ProductFields): Promise<string>;
  /** An empty `fault` restores normal replies. */
  setFault(barcode: string, fault: Fault): Promise<void>;
  listWrites(barcode: string): Promise<RecordedWrite[]>;
}

/** A random valid EAN-13 that the stand-in does not know. */
export function generateBarcode(): string {
  return buildEan13(randomInt(420_000_000_000, 440_000_000_000));
}

export function createOpenFoodFactsClient(standInsUrl: string): OpenFoodFactsClient {
  const client = axios.create({ baseURL: `${standInsUrl}/control/open-food-facts` });
  return {
    async addProduct(sample, overrides) {
      const barcode = generateBarcode();
      const product = { ...buildProductFields(sample), ...overrides };
      await client.patch(barcode, { product, artwork: sample.artwork });
      return barcode;
    },
    async setFault(barcode, fault) {
      await client.patch(barcode, { fault });
    },
    listWrites: async (barcode) => (await client.get(`${barcode}/writes`)).data,
  };
}
