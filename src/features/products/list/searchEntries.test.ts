import * as fc from 'fast-check';

import { buildCollection, buildProduct, buildTag } from '../../../../dev/testing/factories';
import { createEntriesSelector } from './entriesSelector';
import { searchEntries } from './searchEntries';

function isMatch(query, fields, tags = []) {
  const product = buildProduct({ ...fields, tagIds: tags.map(({ id }) => id) });
  const entries = createEntriesSelector()(buildCollection({ products: [product], tags }), 'name');
  return searchEntries(entries, query).length === 1;
}

it.each([
  ['kase', 'Bergkäse'],
  ['kaese', 'Bergkäse'],
  ['KÄSE', 'Bergkäse'],
  ['ka\u0308se', 'Bergkäse'],
  ['kaese', 'Bergka\u0308se'],
  ['käse', 'Bergkaese'],
  ['musli', 'Muesli'],
  ['aepfel', 'ÄPFEL'],
  ['eis', 'Mangoeis'],
  ['creme', 'Crème fraîche'],
  ['créme', 'Creme fraiche'],
  ['spiess', 'Spieß'],
  ['spieß', 'SPIESS'],
  ['smoerrebroed', 'Smørrebrød'],
  ['kielbasa', 'Kiełbasa'],
  ['incir', 'İncir'],
  ['ЙОГУРТ', 'Йогурт'],
  ['jerry’s', "Ben & Jerry's"],
  ['ben&jerrys', 'Ben & Jerry’s'],
  ['cocacola', 'Coca-Cola'],
  ['coca-cola', 'Coca Cola'],
  ['dr.oetker', 'Dr. Oetker'],
  ['3.5%', 'Milch 3,5%'],
  ['3,5%', 'Milch 3,5 %'],
  ['500g', 'Penne 500 g'],
  ['500 g', 'Penne 500g'],
  ['50/50', 'Toast 50/50'],
  ['hafer milch', 'Hafermilch'],
  ['  oat   drink ', 'Oat drink'],
  ['🍫', 'Schokolade 🍫'],
  ['<b>', 'Bold <b> beans'],
  ['=SUM(A1)', '=SUM(A1)'],
])('finds with %j the name %j', (query, name) => {
  expect(isMatch(query, { name })).toBe(true);
});

it.each([
  ['oat rice', 'Oat drink'],
  ['3,5', 'Penne 350 g'],
  ['[a-z]*', 'Oat drink'],
  ['null', 'Oat drink'],
])('does not find with %j the name %j', (query, name) => {
  expect(isMatch(query, { name })).toBe(false);
});

it('matches words across name, brand, notes and tags in any order', () => {
  const fields = { name: 'Barista drink', brand: 'Nordhafer', notes: 'Foams well' };

  expect(isMatch('fruehst nordhafer foam barista', fields, [buildTag({ name: 'Frühstück' })])).toBe(
    true,
  );
});

it('does not match a word that spans two fields', () => {
  expect(isMatch('oatly', { name: 'Oat', brand: 'Lyon' })).toBe(false);
});

it('keeps a product listed at every keystroke of its name', () => {
  const characters = fc.constantFrom(...'aeouAäÖüßéøœ gl%0159.,-’&(');
  fc.assert(
    fc.property(fc.string({ unit: characters }), fc.nat(12), (name, typedLength) =>
      isMatch(name.slice(0, typedLength), { name }),
    ),
    { seed: 1, numRuns: 5000 },
  );
});

describe('barcodes', () => {
  it.each([
    ['EAN-13', '4012345678901', '4012345678901'],
    ['printed groups', '4 012345 678901', '4012345678901'],
    ['dashes', '4-012345-678901', '4012345678901'],
    ['last digits', '8901', '4012345678901'],
    ['UPC-A', '737628064502', '0737628064502'],
    ['GTIN-14', '00737628064502', '0737628064502'],
    ['EAN-8 with padding', '0000040111216', '40111216'],
    ['UPC-E', '04252614', '0042100005264'],
    ['a name and digits', 'oat 678901', '4012345678901'],
  ])('finds a product by %s', (_spelling, query, barcode) => {
    expect(isMatch(query, { name: 'Oat drink', barcode })).toBe(true);
  });

  it('does not look for a short number in barcodes', () => {
    expect(isMatch('45', { barcode: '4012345678901' })).toBe(false);
  });

  it('does not match the groups of another barcode in a different order', () => {
    expect(isMatch('4 678901 012345', { barcode: '4012345678901' })).toBe(false);
  });

  it('still finds a long number in a name', () => {
    expect(isMatch('1664', { name: 'Lager 1664' })).toBe(true);
  });
});
