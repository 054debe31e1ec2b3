import { toGtin14 } from '../../lib/gtin';
import type { Symbology } from '../../services/camera';

export interface ParsedBarcode {
  /** The product's identity: every spelling of one code has the same GTIN-14. */
  gtin14: string;
  /** The form that is stored, shown and looked up: 8, 13 or 14 digits, with UPC-E expanded. */
  lookupCode: string;
  /** The other reading of eight typed digits that are valid both as EAN-8 and as UPC-E. */
  alternativeGtin14?: string;
  /** The eight printed digits of a UPC-E code. Open Food Facts may file the product under them. */
  upcE?: string;
}

export type BarcodeError =
  | 'empty'
  | 'invalid_character'
  | 'invalid_length'
  | 'invalid_number_system'
  | 'invalid_check_digit'
  | 'all_zeros';

const GTIN_LENGTHS = [8, 12, 13, 14];
// White space, dashes, and the invisible marks that come along when a number is pasted.
const SEPARATORS = /[\s\u200b-\u2015\u202a-\u202e-]/g;

/** `symbology` is the scanner's, and absent for typed text. */
export function parseBarcode(
  text: string,
  symbology?: Symbology | null,
): ParsedBarcode | { error: BarcodeError } {
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (digits === '') return { error: 'empty' };
  if (/\D/.test(digits)) return { error: 'invalid_character' };
  if (!GTIN_LENGTHS.includes(digits.length)) return { error: 'invalid_length' };
  if (/^0+$/.test(digits)) return { error: 'all_zeros' };
  if (symbology === 'upc-e' && !/^[01]/.test(digits)) return { error: 'invalid_number_system' };

  const [gtin, alternativeGtin] = listReadings(digits, symbology).filter(hasValidCheckDigit);
  if (!gtin) return { error: 'invalid_check_digit' };

  return {
    gtin14: toGtin14(gtin),
    lookupCode: toLookupCode(gtin),
    alternativeGtin14: alternativeGtin && toGtin14(alternativeGtin),
    upcE: gtin === digits ? undefined : digits,
  };
}

/** The GTINs that `digits` can stand for, the more likely one first. */
function listReadings(digits: string, symbology?: Symbology | null): string[] {
  if (digits.length !== 8 || symbology === 'ean-8') return [digits];
  if (symbology === 'upc-e') return [expandUpcE(digits)];
  if (digits.startsWith('0')) return [expandUpcE(digits), digits];
  if (digits.startsWith('1')) return [digits, expandUpcE(digits)];
  return [digits];
}

/** Restores the zeros that UPC-E omits. The seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const marker = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (marker <= '2') return `${digits.slice(0, 3)}${marker}0000${digits.slice(3, 6)}${checkDigit}`;
  if (marker === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (marker === '4') return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${marker}${checkDigit}`;
}

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = Array.from(toGtin14(gtin), Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

function toLookupCode(gtin: string): string {
  const significantDigits = gtin.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}
