import type { Artwork } from './artwork';
import products from './products.json';

export interface SampleProduct {
  barcode: string;
  brand: string;
  name: { en: string; de: string };
  quantity: string;
  isOrganic: boolean;
  /** With Open Food Facts' keys. */
  nutriments: Record<string, number>;
  ingredients: { en: string; de: string };
  artwork: Artwork;
}

export type SampleProductKey = keyof typeof products;

/** Invented products, which the Open Food Facts stand-in knows. */
export const SAMPLE_PRODUCTS: Record<SampleProductKey, SampleProduct> = products;

export function getNutritionBasis({ quantity }: SampleProduct): '100g' | '100ml' {
  return quantity.endsWith('l') ? '100ml' : '100g';
}

export function buildImageUrl(standInsUrl: string, barcode: string): string {
  return `${standInsUrl}/images/products/${barcode}.jpg`;
}
