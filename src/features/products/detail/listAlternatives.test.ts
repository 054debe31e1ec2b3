import { buildCollection, buildProduct, buildTag } from '../../../../dev/testing/factories';
import { listAlternatives } from './listAlternatives';

const snacks = buildTag({ name: 'snacks' });
const salty = buildTag({ name: 'salty' });
const crisps = buildProduct({ rating: 'red', tagIds: [snacks.id, salty.id] });

function listAlternativesAmong(products, product = crisps, tags = [snacks, salty]) {
  return listAlternatives(buildCollection({ products: [product, ...products], tags }), product);
}

it('lists only green products that share a tag', () => {
  const pretzels = buildProduct({ rating: 'green', tagIds: [snacks.id] });
  const crackers = buildProduct({ rating: 'yellow', tagIds: [snacks.id] });
  const oatDrink = buildProduct({ rating: 'green', tagIds: [] });

  expect(listAlternativesAmong([pretzels, crackers, oatDrink])).toEqual([pretzels]);
});

it('ranks by the number of shared tags', () => {
  const chocolate = buildProduct({ tagIds: [snacks.id] });
  const pretzels = buildProduct({ tagIds: [snacks.id, salty.id] });

  expect(listAlternativesAmong([chocolate, pretzels])).toEqual([pretzels, chocolate]);
});

it('lists at most three products', () => {
  const products = Array.from({ length: 5 }, () => buildProduct({ tagIds: [snacks.id] }));

  expect(listAlternativesAmong(products)).toHaveLength(3);
});

it('lists nothing for a green product', () => {
  const pretzels = buildProduct({ tagIds: [snacks.id] });

  expect(listAlternativesAmong([pretzels], { ...crisps, rating: 'green' })).toEqual([]);
});

it('ignores a deleted tag', () => {
  const pretzels = buildProduct({ tagIds: [salty.id] });

  expect(listAlternativesAmong([pretzels], crisps, [snacks])).toEqual([]);
});
