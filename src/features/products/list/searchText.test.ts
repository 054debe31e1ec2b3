import { range } from 'es-toolkit';

import { buildCollection, buildProduct } from '../../../../dev/testing/factories';
import { createEntriesSelector } from './entriesSelector';
import { indexEntries } from './searchText';

function buildEntries(entryCount) {
  const products = range(entryCount).map(() => buildProduct());
  return createEntriesSelector()(buildCollection({ products }), 'updated');
}

function countIndexedEntries(entries) {
  return entries.filter((entry) => entry.searchText !== null).length;
}

it('indexes every entry, but none in the calling task', async () => {
  const entries = buildEntries(250);

  const indexing = indexEntries(entries);
  expect(countIndexedEntries(entries)).toBe(0);
  await indexing;

  expect(countIndexedEntries(entries)).toBe(250);
});

it('stops indexing when its signal aborts', async () => {
  const entries = buildEntries(250);

  await indexEntries(entries, AbortSignal.abort());

  expect(countIndexedEntries(entries)).toBe(0);
});
