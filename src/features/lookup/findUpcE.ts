import { toGtin14 } from '../../lib/gtin';
import { parseBarcode } from '../scanner/parseBarcode';

/** Recovers the eight printed digits of a UPC-E code, which a product stores expanded. */
export function findUpcE(barcode: string): string | undefined {
  if (barcode.length === 8) return undefined;

  const gtin14 = toGtin14(barcode);
  const upcA = gtin14.slice(2);
  const checkDigit = upcA.charAt(11);
  // One candidate for each position at which UPC-E can omit zeros.
  const candidates = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}${checkDigit}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3${checkDigit}`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4${checkDigit}`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}${checkDigit}`,
  ];
  return candidates.find((candidate) => {
    const result = parseBarcode(candidate, 'upc-e');
    return 'gtin14' in result && result.gtin14 === gtin14;
  });
}
