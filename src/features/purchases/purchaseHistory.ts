import type { Product, Purchase } from '../../db/records';
import { isVariableMeasure } from '../scanner/isVariableMeasure';

/** Of two purchases on one day, the one entered later counts as newer. */
export function compareNewestFirst(first: Purchase, second: Purchase): number {
  if (first.date !== second.date) return first.date > second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return 0;
}

export function sortNewestFirst(purchases: readonly Purchase[]): Purchase[] {
  return [...purchases].sort(compareNewestFirst);
}

/** The label of the latest purchase that has one, or else the pack size from the lookup. */
export function getDefaultQuantityLabel(product: Product, purchases: readonly Purchase[]): string {
  // Each pack of weighed goods has its own weight, so the last one would give a wrong unit price.
  if (product.barcode && isVariableMeasure(product.barcode)) return '';
  const labelledPurchase = sortNewestFirst(purchases).find((purchase) => purchase.quantityLabel);
  return labelledPurchase?.quantityLabel ?? product.packageQuantity ?? '';
}
