import type { Product } from '../../db/records';
import { isVariableMeasure } from '../scanner/isVariableMeasure';

type DisabledReason = 'noBarcode' | 'variableMeasure' | 'optedOut';

/** Why `product` cannot be contributed, or null. A reason that opting in would not lift comes first. */
export function getDisabledReason(product: Product, hasOptedIn: boolean): DisabledReason | null {
  if (!product.barcode) return 'noBarcode';
  if (isVariableMeasure(product.barcode)) return 'variableMeasure';
  return hasOptedIn ? null : 'optedOut';
}
