import { toCents } from './money';
import { parseQuantity, type Quantity, type QuantityUnit } from './parseQuantity';

/** A unit price refers to a kilogram, a litre or one piece. */
const REFERENCE_AMOUNTS: Record<QuantityUnit, number> = { g: 1000, ml: 1000, piece: 1 };

export interface UnitPrice {
  /** Not rounded, so that two close unit prices compare correctly. */
  cents: number;
  quantity: Quantity;
}

export function computeUnitPrice(
  price: string,
  quantityLabel: string | null | undefined,
): UnitPrice | null {
  const quantity = quantityLabel ? parseQuantity(quantityLabel) : null;
  if (!quantity) return null;
  return { cents: (toCents(price) * REFERENCE_AMOUNTS[quantity.unit]) / quantity.amount, quantity };
}
