import { buildCollection, buildProduct, buildTag } from '../../../dev/testing/factories';
import { listMostUsedTags, searchTagUsages, selectTagUsages } from './tagUsage';

const sweet = buildTag({ name: 'Süß' });
const kids = buildTag({ name: 'kids' });

it('lists the tags by name with their product counts', () => {
  const products = [buildProduct({ tagIds: [sweet.id] }), buildProduct({ tagIds: [sweet.id] })];
  const state = buildCollection({ tags: [sweet, kids], products });

  expect(selectTagUsages(state)).toEqual([
    { tag: kids, productCount: 0 },
    { tag: sweet, productCount: 2 },
  ]);
});

it('follows a change of the counts', () => {
  const state = buildCollection({
    tags: [sweet],
    products: [buildProduct({ tagIds: [sweet.id] })],
  });
  selectTagUsages(state);

  expect(selectTagUsages({ ...state, productCountsByTagId: new Map() })).toEqual([
    { tag: sweet, productCount: 0 },
  ]);
});

describe('lists of usages', () => {
  const usages = [
    { tag: buildTag({ name: 'unused' }), productCount: 0 },
    { tag: kids, productCount: 1 },
    { tag: sweet, productCount: 2 },
  ];

  it('lists the used tags, the most used first', () => {
    expect(listMostUsedTags(usages, 5)).toEqual([sweet, kids]);
  });

  it('lists at most maxCount tags', () => {
    expect(listMostUsedTags(usages, 1)).toEqual([sweet]);
  });

  it.each(['süß', 'SUESS', 'suss'])('finds a tag by the spelling %j', (query) => {
    expect(searchTagUsages(usages, query).map(({ tag }) => tag)).toEqual([sweet]);
  });
});
