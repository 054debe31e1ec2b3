import { foldText } from './foldText';

const NUMBER_WIDTH = 8;
const LEADING_PUNCTUATION = /^["'„“‚‘’«»(#]+/;

/**
 * A key that orders names as a German or English dictionary does, and numbers by their value.
 * On Hermes, each comparison through Intl.Collator would be a native call.
 */
export function toSortKey(name: string): string {
  return foldText(name)
    .replace(LEADING_PUNCTUATION, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByName<T extends { name: string }>(records: Iterable<T>): T[] {
  return Array.from(records, (record) => ({ record, key: toSortKey(record.name) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ record }) => record);
}
