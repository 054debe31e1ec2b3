import { buildCollection, buildProduct, buildTag } from '../../../../dev/testing/factories';
import { createEntriesSelector } from './entriesSelector';
import { filterEntries } from './filterEntries';

const snacks = buildTag({ name: 'snacks' });
const kids = buildTag({ name: 'kids' });
const state = buildCollection({
  tags: [snacks, kids],
  products: [
    buildProduct({ name: 'Apple rings', rating: 'green', tagIds: [snacks.id, kids.id] }),
    buildProduct({ name: 'Apple vinegar', rating: 'yellow' }),
    buildProduct({ name: 'Crisps', rating: 'red', tagIds: [snacks.id] }),
  ],
});

function applyFilter(filter) {
  const allEntries = createEntriesSelector()(state, 'name');
  const { entries, ratingCounts } = filterEntries(allEntries, {
    query: '',
    ratings: [],
    tags: [],
    ...filter,
  });
  return { names: entries.map(({ product }) => product.name), ratingCounts };
}

it('keeps the products with any selected rating', () => {
  expect(applyFilter({ ratings: ['red', 'green'] }).names).toEqual(['Apple rings', 'Crisps']);
});

it('keeps the products with every selected tag', () => {
  expect(applyFilter({ tags: [snacks, kids] }).names).toEqual(['Apple rings']);
});

it('combines the query with the chips', () => {
  expect(applyFilter({ query: 'apple', tags: [snacks] }).names).toEqual(['Apple rings']);
});

it('counts the ratings of the matches before the rating filter', () => {
  const { ratingCounts } = applyFilter({ query: 'apple', ratings: ['red'] });

  expect(ratingCounts).toEqual({ green: 1, yellow: 1, red: 0 });
});
