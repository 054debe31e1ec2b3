import Papa from 'papaparse';

import {
  buildCollection,
  buildProduct,
  buildPurchase,
  buildTag,
} from '../../../dev/testing/factories';
import { createI18n } from '../../i18n/createI18n';
import { buildProductsCsv, buildPurchasesCsv } from './csvExports';

const { t } = createI18n('en');

function exportProduct(fields, tags = []) {
  const state = buildCollection({ products: [buildProduct(fields)], tags });
  return Papa.parse(buildProductsCsv(state, t, 'en'), { header: true }).data[0];
}

it.each([
  [
    'en',
    '"Product","Brand","Barcode","Date","Store","Price","Currency","Quantity"',
    '"Käse","","","2025-03-01","Süd","1299.50","EUR","0,5 kg"',
  ],
  [
    'de',
    '"Produkt";"Marke";"Barcode";"Datum";"Geschäft";"Preis";"Währung";"Menge"',
    '"Käse";"";"";"2025-03-01";"Süd";"1299,50";"EUR";"0,5 kg"',
  ],
])('writes the byte order mark, delimiter and decimal mark for %s', (language, header, row) => {
  const product = buildProduct({ name: 'Käse' });
  const purchase = buildPurchase({
    productId: product.id,
    store: 'Süd',
    price: '1299.50',
    date: '2025-03-01',
    quantityLabel: '0,5 kg',
  });
  const state = buildCollection({ products: [product], purchases: [purchase] });

  expect(buildPurchasesCsv(state, createI18n(language).t, language)).toBe(
    `\ufeff${header}\r\n${row}`,
  );
});

it('omits the purchases of a deleted product', () => {
  const state = buildCollection({ purchases: [buildPurchase()] });

  expect(Papa.parse(buildPurchasesCsv(state, t, 'en'), { header: true }).data).toEqual([]);
});

it('writes the rating and the live tags in words', () => {
  const tags = [buildTag({ name: 'snacks' }), buildTag({ name: 'kids' })];
  const tagIds = [...tags.map(({ id }) => id), 'deleted'];

  expect(exportProduct({ rating: 'red', tagIds }, tags)).toMatchObject({
    Rating: 'Never again',
    Tags: 'snacks, kids',
  });
});

it.each([
  ['4012345678901', '4 012345 678901'],
  ['0042100005264', '0 42100 00526 4'],
  ['00123457', '0012 3457'],
])('writes the barcode %s as text', (barcode, expectedCell) => {
  expect(exportProduct({ barcode }).Barcode).toBe(expectedCell);
});

it.each(['First line\nsecond; "third", fourth', '<b>', "'; --", '🍫'.repeat(120), '1664'])(
  'keeps the note %j unchanged',
  (notes) => {
    expect(exportProduct({ notes }).Notes).toBe(notes);
  },
);

it.each([
  '=SUM(A1)',
  '=SUM(A1)\nsecond line',
  '+1+1',
  '-1+1',
  '@SUM(A1)',
  '\t=1+1',
  '007',
  '1/2',
  '4012345678901',
])('marks the note %j as text', (notes) => {
  expect(exportProduct({ notes }).Notes).toBe(`'${notes}`);
});

it.each([buildProductsCsv, buildPurchasesCsv])(
  '%p escapes a formula in every text field',
  (buildContent) => {
    const formula = '=1+1';
    const tag = buildTag({ name: formula });
    const product = buildProduct({
      name: formula,
      brand: formula,
      packageQuantity: formula,
      tagIds: [tag.id],
    });
    const purchase = buildPurchase({
      productId: product.id,
      store: formula,
      quantityLabel: formula,
    });
    const state = buildCollection({ tags: [tag], products: [product], purchases: [purchase] });

    const [, cells] = Papa.parse(buildContent(state, t, 'en')).data;

    expect(cells.filter((cell) => cell.includes(formula))).toEqual(Array(4).fill(`'${formula}`));
  },
);
