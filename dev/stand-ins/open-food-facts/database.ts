import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Artwork } from '../../sample-data/artwork';
import {
  getNutritionBasis,
  SAMPLE_PRODUCTS,
  type SampleProduct,
} from '../../sample-data/sampleProducts';

/** Product fields under Open Food Facts' names. */
export type ProductFields = Record<string, unknown>;

/** Applies to every read and write of one barcode. */
export interface Fault {
  delayMs?: number;
  /** Answers with this HTTP status and an HTML body. */
  status?: number;
}

export interface RecordedWrite {
  path: string;
  headers: Record<string, unknown>;
  fields: Record<string, string>;
  files: { fieldName: string; fileName: string; size: number }[];
}

/** Everything that the stand-in holds for one barcode. */
export interface Entry {
  product?: ProductFields;
  /** The front image, unless `uploads` has one. */
  artwork?: Artwork;
  uploads: Buffer[];
  fault: Fault;
  writes: RecordedWrite[];
}

export interface ProductDatabase {
  getEntry(code: string): Entry;
}

const FIXTURE_ARTWORK: Artwork = { shape: 'box', color: '#7C8B84', accentColor: '#E0B04C' };

export function normalizeCode(code: string): string {
  const digits = getSignificantDigits(code);
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

export function isValidCode(code: string): boolean {
  const { length } = getSignificantDigits(code);
  return length >= 4 && length <= 40;
}

function getSignificantDigits(code: string): string {
  return code.replace(/\D/g, '').replace(/^0+/, '');
}

export function buildProductFields(sample: SampleProduct): ProductFields {
  return {
    lang: 'de',
    product_name: sample.name.de,
    product_name_de: sample.name.de,
    product_name_en: sample.name.en,
    brands: sample.brand,
    quantity: sample.quantity,
    nutriments: sample.nutriments,
    nutrition_data_per: getNutritionBasis(sample),
    ingredients_text: sample.ingredients.de,
    ingredients_text_de: sample.ingredients.de,
    ingredients_text_en: sample.ingredients.en,
    labels_tags: sample.isOrganic ? ['en:organic', 'en:eu-organic'] : [],
  };
}

/** Holds the sample products and those of the `<barcode>.json` replies in `fixtureDirectory`. */
export function createProductDatabase(fixtureDirectory?: string): ProductDatabase {
  const entries = new Map<string, Entry>();

  function getEntry(code: string): Entry {
    const key = normalizeCode(code);
    const entry = entries.get(key) ?? { uploads: [], fault: {}, writes: [] };
    entries.set(key, entry);
    return entry;
  }

  for (const sample of Object.values(SAMPLE_PRODUCTS)) {
    const entry = getEntry(sample.barcode);
    entry.product = buildProductFields(sample);
    entry.artwork = sample.artwork;
  }
  if (fixtureDirectory) {
    for (const fileName of readdirSync(fixtureDirectory).filter((name) => name.endsWith('.json'))) {
      const entry = getEntry(path.basename(fileName, '.json'));
      entry.product = JSON.parse(
        readFileSync(path.join(fixtureDirectory, fileName), 'utf8'),
      ).product;
      entry.artwork = entry.product?.image_front_url ? FIXTURE_ARTWORK : undefined;
    }
  }
  return { getEntry };
}
