import { pickBy } from 'es-toolkit';

import type { Product, ProductChanges } from '../../db/records';
import type { LookupResult } from './lookupClient';

/** Clears every field that only a lookup fills, and keeps background lookups from refilling them. */
export const DISMISSED_LOOKUP_FIELDS: ProductChanges = {
  lookupStatus: 'dismissed',
  lookupBrand: null,
  offFetchedAt: null,
  imageUrlRemote: null,
  nutrition: null,
  nutritionBasis: null,
  ingredientsText: null,
  isOrganic: null,
  packageQuantity: null,
};

/** Also removes the brand, unless the user has typed another. The name stays, as it is required. */
export function getDismissalChanges({ brand, lookupBrand }: Product): ProductChanges {
  return brand === lookupBrand
    ? { ...DISMISSED_LOOKUP_FIELDS, brand: null }
    : DISMISSED_LOOKUP_FIELDS;
}

/** Whether Open Food Facts said that it has the product, or that it does not. */
export function isAnswered(result: LookupResult): boolean {
  return result.status === 'found' || result.cause === 'unknown';
}

/** The changes that record `result` on `product`. Only fields without a value are filled. */
export function getLookupChanges(product: ProductChanges, result: LookupResult): ProductChanges {
  if (result.status === 'notFound') return isAnswered(result) ? { lookupStatus: 'notFound' } : {};

  // A product always has a name.
  const { name, ...optionalFields } = result.data;
  return {
    ...pickBy(optionalFields, (value, field) => value !== null && product[field] == null),
    lookupStatus: 'found',
    lookupBrand: result.data.brand,
    offFetchedAt: result.fetchedAt,
  };
}
