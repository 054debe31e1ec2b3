import { chunk, compact, delay, uniq } from 'es-toolkit';

import type { Tag } from '../../../db/records';
import { foldText } from '../../../lib/foldText';
import type { ListEntry } from './listEntry';

const INDEXING_BATCH_SIZE = 100;
// A point or comma before a digit is a decimal mark, and separates nothing.
const WORD_SEPARATORS = /[\s"„“”()/&+;:!?\u200b-\u2015\u202a-\u202e-]|[.,](?!\d)/;
const SPACE_BEFORE_UNIT = /(\d)\s(?=%|(?:k?g|[cm]?l)\b)/g;
const APOSTROPHES_AND_HYPHENS = /['`´‘’\u00ad\u2010-\u2015-]/g;

const tagSearchTexts = new WeakMap<Tag, string>();

/** The words of `query`, in the form in which a search text contains them. */
export function splitQuery(query: string): string[] {
  return compact(query.normalize('NFC').split(WORD_SEPARATORS).map(foldSearchText));
}

export function getTagSearchText(tag: Tag): string {
  const searchText = tagSearchTexts.get(tag) ?? buildSearchText(tag.name);
  tagSearchTexts.set(tag, searchText);
  return searchText;
}

/** Returns the entry's search text, which the first call builds and stores. */
export function indexEntry(entry: ListEntry): string {
  return (entry.searchText ??= buildEntrySearchText(entry));
}

/** Builds the missing search texts in short tasks, so that the first keystroke finds them ready. */
export async function indexEntries(
  entries: readonly ListEntry[],
  signal?: AbortSignal,
): Promise<void> {
  const pendingEntries = entries.filter((entry) => entry.searchText === null);
  for (const batch of chunk(pendingEntries, INDEXING_BATCH_SIZE)) {
    await delay(0);
    if (signal?.aborted) return;
    batch.forEach(indexEntry);
  }
}

function buildEntrySearchText({ product, tags }: ListEntry): string {
  const fields = compact([product.name, product.brand, product.notes]);
  return [...fields.map(buildSearchText), ...tags.map(getTagSearchText)].join('\n');
}

/** Holds `text` in each spelling of an umlaut, so that "käse", "kaese" and "kase" all match. */
function buildSearchText(text: string): string {
  const foldedText = foldSearchText(text);
  const expandedText = foldSearchText(text.normalize('NFC').replace(/[äöüø]/gi, '$&e'));
  // `foldedText` stays, because not every such pair is an umlaut: "Mangoeis" contains "eis".
  const contractedText = foldedText.replace(/([aou])e/g, '$1');
  return uniq([foldedText, expandedText, contractedText]).join('\n');
}

function foldSearchText(text: string): string {
  return foldText(text)
    .replace(APOSTROPHES_AND_HYPHENS, '')
    .replace(SPACE_BEFORE_UNIT, '$1')
    .replaceAll(',', '.');
}
