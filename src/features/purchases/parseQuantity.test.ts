import * as fc from 'fast-check';

import { parseQuantity } from './parseQuantity';

it.each([
  ['500 g', 500, 'g'],
  ['500G', 500, 'g'],
  ['0,5kg', 500, 'g'],
  ['1/2 kg', 500, 'g'],
  ['1.000 g', 1000, 'g'],
  ['1,250 kg', 1250, 'g'],
  ['ca. 350 g', 350, 'g'],
  ['400 g ℮', 400, 'g'],
  ['250-g-Packung', 250, 'g'],
  ['4×125 g', 500, 'g'],
  ['125g x 4', 500, 'g'],
  ['1 Pfund', 500, 'g'],
  ['16 oz (454 g)', 453.592, 'g'],
  ['6 x 1,5 l', 9000, 'ml'],
  ['75 cl', 750, 'ml'],
  ['½ Liter', 500, 'ml'],
  ['1½ l', 1500, 'ml'],
  ['12 fl. oz.', 354.882, 'ml'],
  ['10 Stück', 10, 'piece'],
  ['6er-Pack', 6, 'piece'],
  ['12 pcs', 12, 'piece'],
])('reads %j as %d %s', (label, amount, unit) => {
  expect(parseQuantity(label)).toEqual({ amount, unit });
});

it.each([
  '',
  'family pack',
  '500',
  '0 g',
  '1/0 kg',
  '1¼ kg',
  '3 lemons',
  '1 lb 4 oz',
  '500 g + 50 g gratis',
  '10 Stück à 25 g',
])('finds no quantity in %j', (label) => {
  expect(parseQuantity(label)).toBeNull();
});

it('reads a weight alike in grams and in kilograms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), fc.constantFrom('.', ','), (grams, mark) => {
      const kilograms = (grams / 1000).toFixed(3).replace('.', mark);

      expect(parseQuantity(`${kilograms} kg`)).toEqual({ amount: grams, unit: 'g' });
    }),
    { seed: 1, numRuns: 500 },
  );
});
