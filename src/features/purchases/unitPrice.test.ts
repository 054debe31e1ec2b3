import { computeUnitPrice } from './unitPrice';

it.each([
  ['500 g', 398, 'g'],
  ['0,5kg', 398, 'g'],
  ['6 x 1,5 l', 22, 'ml'],
  ['10 Stück', 20, 'piece'],
])('prices 1.99 for %j at %d cents', (label, cents, unit) => {
  expect(computeUnitPrice('1.99', label)).toMatchObject({
    cents: expect.closeTo(cents, 0),
    quantity: { unit },
  });
});

it.each(['family pack', null])('has no unit price for the label %j', (label) => {
  expect(computeUnitPrice('1.99', label)).toBeNull();
});
