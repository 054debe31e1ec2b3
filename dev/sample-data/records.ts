import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { components } from '../../src/api/schema';
import {
  buildImageUrl,
  getNutritionBasis,
  SAMPLE_PRODUCTS,
  type SampleProductKey,
} from './sampleProducts';

export type Schemas = components['schemas'];

/** A record to push. `updatedAt` defaults to the time of the push. */
type Seed<Fields> = Partial<Fields> & { id: string; updatedAt?: string };

export type SeedProduct = Seed<Schemas['ProductFields']> & { name: string };
export type SeedTag = Seed<Schemas['TagFields']> & { name: string };
export type SeedPurchase = Seed<Schemas['PurchaseFields']>;

export interface SeedRecords {
  products?: SeedProduct[];
  tags?: SeedTag[];
  purchases?: SeedPurchase[];
  profile?: Partial<Schemas['ProfileFields']>;
}

function buildIdentity(): { id: string; createdAt: string } {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}

export function buildProduct(overrides: Partial<SeedProduct> = {}): SeedProduct {
  return { ...buildIdentity(), name: 'Oat drink', rating: 'green', ...overrides };
}

export function buildTag(name: string): SeedTag {
  return { ...buildIdentity(), name };
}

export function buildPurchase(
  product: SeedProduct,
  overrides: Partial<SeedPurchase> = {},
): SeedPurchase {
  return {
    ...buildIdentity(),
    productId: product.id,
    store: 'Frischeck',
    price: '1.99',
    currency: 'EUR',
    date: dayjs().format('YYYY-MM-DD'),
    ...overrides,
  };
}

/** The sample product `key` as the app stores it after a lookup in English. */
export function buildLookedUpProduct(
  standInsUrl: string,
  key: SampleProductKey,
  overrides: Partial<SeedProduct> = {},
): SeedProduct {
  const sample = SAMPLE_PRODUCTS[key];
  const { nutriments } = sample;
  const nutrition = {
    energyKcal100g: nutriments['energy-kcal_100g'] ?? null,
    fat100g: nutriments.fat_100g ?? null,
    saturatedFat100g: nutriments['saturated-fat_100g'] ?? null,
    carbs100g: nutriments.carbohydrates_100g ?? null,
    sugars100g: nutriments.sugars_100g ?? null,
    protein100g: nutriments.proteins_100g ?? null,
    salt100g: nutriments.salt_100g ?? null,
  };
  const hasNutrition = Object.keys(nutriments).length > 0;

  return buildProduct({
    barcode: sample.barcode,
    name: sample.name.en,
    brand: sample.brand,
    imageUrlRemote: buildImageUrl(standInsUrl, sample.barcode),
    packageQuantity: sample.quantity,
    ingredientsText: sample.ingredients.en,
    isOrganic: sample.isOrganic,
    lookupStatus: 'found',
    offFetchedAt: new Date().toISOString(),
    ...(hasNutrition && { nutrition, nutritionBasis: getNutritionBasis(sample) }),
    ...overrides,
  });
}
