import dayjs from 'dayjs';
import { uniq } from 'es-toolkit';

import type { Nutrition, Product, Rating } from '../../src/db/records';
import { buildProduct, buildPurchase, buildTag, type RecordLists } from '../testing/factories';
import collection from './collection.json';
import {
  buildImageUrl,
  getNutritionBasis,
  SAMPLE_PRODUCTS,
  type SampleProduct,
  type SampleProductKey,
} from './sampleProducts';

const DAYS_BETWEEN_EDITS = 3;

/** The sample product `key` as the app stores it after a lookup in English. */
export function buildSampleProduct(
  standInsUrl: string,
  key: SampleProductKey,
  overrides: Partial<Product> = {},
): Product {
  const sample = SAMPLE_PRODUCTS[key];
  const nutrition = buildNutrition(sample);
  return buildProduct({
    barcode: sample.barcode,
    name: sample.name.en,
    brand: sample.brand,
    imageUrlRemote: buildImageUrl(standInsUrl, sample.barcode),
    packageQuantity: sample.quantity,
    nutrition,
    nutritionBasis: nutrition && getNutritionBasis(sample),
    ingredientsText: sample.ingredients.en.replaceAll('_', ''),
    isOrganic: sample.isOrganic,
    lookupStatus: 'found',
    lookupBrand: sample.brand,
    offFetchedAt: new Date().toISOString(),
    ...overrides,
  });
}

/** The first `productCount` products of collection.json, newest first, with tags and purchases. */
export function buildSampleRecords(
  standInsUrl: string,
  productCount: number,
): Required<RecordLists> {
  const entries = collection.slice(0, productCount);
  const tags = uniq(entries.flatMap((entry) => entry.tags)).map((name) => buildTag({ name }));
  const records: Required<RecordLists> = { tags, products: [], purchases: [] };

  for (const [index, entry] of entries.entries()) {
    const editedAt = dayjs().subtract(index * DAYS_BETWEEN_EDITS, 'day');
    const product = buildSampleProduct(standInsUrl, entry.key as SampleProductKey, {
      rating: entry.rating as Rating,
      notes: entry.notes,
      tagIds: tags.filter(({ name }) => entry.tags.includes(name)).map(({ id }) => id),
      updatedAt: editedAt.toISOString(),
    });
    records.products.push(product);
    for (const { store, price, daysAgo } of entry.purchases) {
      const date = dayjs().subtract(daysAgo, 'day');
      records.purchases.push(
        buildPurchase({
          productId: product.id,
          store,
          price,
          date: date.format('YYYY-MM-DD'),
          quantityLabel: product.packageQuantity,
          createdAt: date.toISOString(),
          updatedAt: date.toISOString(),
        }),
      );
    }
  }
  return records;
}

function buildNutrition({ nutriments }: SampleProduct): Nutrition | null {
  if (Object.keys(nutriments).length === 0) return null;
  return {
    energyKcal100g: nutriments['energy-kcal_100g'],
    fat100g: nutriments.fat_100g,
    saturatedFat100g: nutriments['saturated-fat_100g'],
    carbs100g: nutriments.carbohydrates_100g,
    sugars100g: nutriments.sugars_100g,
    protein100g: nutriments.proteins_100g,
    salt100g: nutriments.salt_100g,
  };
}
