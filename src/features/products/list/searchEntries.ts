import { uniq } from 'es-toolkit';

import { toGtin14 } from '../../../lib/gtin';
import { parseBarcode } from '../../scanner/parseBarcode';
import type { ListEntry } from './listEntry';
import { getSearchText, splitQuery } from './searchText';

// A shorter number, such as the 70 of "Dark chocolate 70%", occurs in too many barcodes.
const BARCODE_FRAGMENT = /^\d{4,}$/;

/** Keeps the entries that contain every word of `query`, in any field and any order. */
export function searchEntries(entries: readonly ListEntry[], query: string): readonly ListEntry[] {
  return parseTerms(query).reduce((matches, term) => matches.filter(buildMatcher(term)), entries);
}

function parseTerms(query: string): string[] {
  const words = splitQuery(query);
  // Groups of digits are one barcode, typed as it is printed.
  if (BARCODE_FRAGMENT.test(words.join(''))) return [words.join(' ')];
  // The longest word usually leaves the fewest entries for the others to test.
  return uniq(words).sort((first, second) => second.length - first.length);
}

function buildMatcher(term: string): (entry: ListEntry) => boolean {
  const matchesText = (entry: ListEntry): boolean => getSearchText(entry).includes(term);
  const digits = term.replaceAll(' ', '');
  if (!BARCODE_FRAGMENT.test(digits)) return matchesText;

  const expandedUpcE = findExpandedUpcE(digits);
  return (entry) => {
    const gtin14 = entry.product.barcode ? toGtin14(entry.product.barcode) : '';
    return gtin14.includes(digits) || gtin14 === expandedUpcE || matchesText(entry);
  };
}

/** UPC-E is the only spelling of a barcode that is not a substring of its GTIN-14. */
function findExpandedUpcE(digits: string): string | undefined {
  const barcode = parseBarcode(digits, 'upc-e');
  return 'error' in barcode ? undefined : barcode.gtin14;
}
