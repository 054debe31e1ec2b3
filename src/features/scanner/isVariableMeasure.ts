import { toGtin14 } from '../../lib/gtin';

/**
 * True for the GS1 prefixes 02 and 20 to 29, which stores assign to weighed goods. Such a code
 * includes the pack's price or weight, and means another product at another chain.
 */
export function isVariableMeasure(barcode: string): boolean {
  return /^00?2/.test(toGtin14(barcode));
}
