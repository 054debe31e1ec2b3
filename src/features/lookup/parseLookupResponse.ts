import { unescape } from 'es-toolkit';
import { z } from 'zod';

import type { Product } from '../../db/records';
import type { Language } from '../../i18n/resources';
import { countCharacters, normalizeLine, normalizeText } from '../../lib/text';
import { MAX_LENGTHS } from '../shared/fieldLimits';
import { parseNutriments } from './parseNutriments';

/** What Open Food Facts knows about a product. Each value fits the server's product schema. */
export interface LookupData extends Pick<
  Product,
  | 'brand'
  | 'imageUrlRemote'
  | 'nutrition'
  | 'nutritionBasis'
  | 'ingredientsText'
  | 'isOrganic'
  | 'packageQuantity'
> {
  name: string | null;
}

// Any field can be absent or of another type, which must not cost the other fields.
const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => normalizeText(unescape(String(value))))
  .catch('');

const productSchema = z.object({
  product_name: textSchema,
  product_name_de: textSchema,
  product_name_en: textSchema,
  generic_name: textSchema,
  generic_name_de: textSchema,
  generic_name_en: textSchema,
  ingredients_text: textSchema,
  ingredients_text_de: textSchema,
  ingredients_text_en: textSchema,
  brands: textSchema,
  quantity: textSchema,
  image_front_url: z
    .string()
    .regex(/^https?:\/\/[!-~]+$/)
    .max(MAX_LENGTHS.product.imageUrlRemote)
    .catch(''),
  labels_tags: z.array(z.unknown()).catch([]),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  nutrition_data_per: textSchema,
  nutrition_data_prepared_per: textSchema,
});

const responseSchema = z.object({ status: z.literal(1), product: productSchema });

type ProductRecord = z.infer<typeof productSchema>;

export const REQUESTED_FIELDS = Object.keys(productSchema.shape);

/** Returns null when `body` describes no product. */
export function parseLookupResponse(body: unknown, language: Language): LookupData | null {
  const product = responseSchema.safeParse(body).data?.product;
  if (!product) return null;

  const name =
    getLocalizedText(product, 'product_name', language) ||
    getLocalizedText(product, 'generic_name', language);
  const brand = product.brands.split(',').map(normalizeLine).find(Boolean) ?? '';
  // Underscores mark allergens, as in "_Milch_pulver".
  const ingredients = getLocalizedText(product, 'ingredients_text', language).replace(/_/g, '');

  return {
    name: truncateText(normalizeLine(name), MAX_LENGTHS.product.name),
    brand: truncateText(brand, MAX_LENGTHS.product.brand),
    imageUrlRemote: product.image_front_url || null,
    ingredientsText: truncateText(ingredients, MAX_LENGTHS.product.ingredientsText),
    // A record without the label is incomplete as often as the product is conventional.
    isOrganic: product.labels_tags.includes('en:organic') || null,
    packageQuantity: parsePackageQuantity(product.quantity),
    ...parseNutriments(product),
  };
}

/** The field without a suffix is in the product's main language, whatever the request asked for. */
function getLocalizedText(
  product: ProductRecord,
  field: 'product_name' | 'generic_name' | 'ingredients_text',
  language: Language,
): string {
  const otherLanguage = language === 'de' ? 'en' : 'de';
  return product[`${field}_${language}`] || product[field] || product[`${field}_${otherLanguage}`];
}

/** Further lines hold contributors' remarks. A cut could change the amount, so there is none. */
function parsePackageQuantity(quantity: string): string | null {
  const label = normalizeLine(quantity.split('\n')[0] ?? '');
  return label && countCharacters(label) <= MAX_LENGTHS.product.packageQuantity ? label : null;
}

function truncateText(text: string, maxLength: number): string | null {
  return Array.from(text).slice(0, maxLength).join('').trim() || null;
}
