import { isVariableMeasure } from './isVariableMeasure';

it.each([
  ['an EAN-13 with prefix 24', '2406024003177', true],
  ['a UPC-A with number system 2', '212345003992', true],
  ['the same UPC-A as an EAN-13', '0212345003992', true],
  ['an ordinary EAN-13', '5901234123457', false],
  ["a discounter's EAN-8 that starts with 2", '20123451', false],
  ['a GTIN-14 with packaging level 2', '25901234123451', false],
])('classifies %s', (_description, barcode, expected) => {
  expect(isVariableMeasure(barcode)).toBe(expected);
});
