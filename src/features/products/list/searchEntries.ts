import { maxBy, uniq } from 'es-toolkit';

import { parseBarcode } from '../../scanner/parseBarcode';
import type { ListEntry } from './listEntry';
import { indexEntry, splitQuery } from './searchText';

type Matcher = (entry: ListEntry) => boolean;

// A shorter number, such as the 70 of "Dark chocolate 70%", occurs in too many barcodes.
const BARCODE_FRAGMENT = /^\d{4,}$/;

/** Keeps the entries that contain every word of `query`, in any field and any order. */
export function searchEntries(entries: readonly ListEntry[], query: string): readonly ListEntry[] {
  return buildMatchers(splitQuery(query)).reduce(
    (matches, isMatch) => matches.filter(isMatch),
    entries,
  );
}

function buildMatchers(words: string[]): Matcher[] {
  // A query of only digits is one barcode, typed in its printed groups.
  if (BARCODE_FRAGMENT.test(words.join(''))) return [buildNumberMatcher(words)];

  // The longest word usually leaves the fewest entries for the others to test.
  return uniq(words)
    .sort((first, second) => second.length - first.length)
    .map((word) =>
      BARCODE_FRAGMENT.test(word) ? buildNumberMatcher([word]) : buildTextMatcher(word),
    );
}

function buildTextMatcher(text: string): Matcher {
  return (entry) => (entry.searchText ?? indexEntry(entry)).includes(text);
}

/** Matches a barcode that contains the digits, and a text that contains each group. */
function buildNumberMatcher(digitGroups: string[]): Matcher {
  const digits = digitGroups.join('');
  const storedCodes = listStoredCodes(digits);
  const groupMatchers = digitGroups.map(buildTextMatcher);
  // This one test rules out nearly every entry, at a fraction of the cost of the loop.
  const hasLongestGroup = buildTextMatcher(maxBy(digitGroups, ({ length }) => length) ?? '');
  return (entry) => {
    const barcode = entry.product.barcode ?? '';
    if (barcode.includes(digits) || storedCodes.includes(barcode)) return true;
    return hasLongestGroup(entry) && groupMatchers.every((hasGroup) => hasGroup(entry));
  };
}

/** How a complete barcode is stored, which differs from `digits` for UPC-E and for zero padding. */
function listStoredCodes(digits: string): string[] {
  return [parseBarcode(digits), parseBarcode(digits, 'upc-e')].flatMap((barcode) =>
    'error' in barcode ? [] : barcode.lookupCode,
  );
}
