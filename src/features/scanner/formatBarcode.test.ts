import { formatBarcode } from './formatBarcode';

it.each([
  ['96385074', '9638 5074'],
  ['036000291452', '0 36000 29145 2'],
  ['0036000291452', '0 36000 29145 2'],
  ['5901234123457', '5 901234 123457'],
  ['15901234123454', '1 59 01234 12345 4'],
])('formats %s as %s', (barcode, expected) => {
  expect(formatBarcode(barcode)).toBe(expected);
});
