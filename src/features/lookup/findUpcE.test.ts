import { findUpcE } from './findUpcE';

it.each([
  ['0042100005264', '04252614'],
  ['0012300000451', '01234531'],
  ['0012340000053', '01234543'],
  ['012345000065', '01234565'],
])('compresses %s to %s', (barcode, expected) => {
  expect(findUpcE(barcode)).toBe(expected);
});

it.each(['0036000291452', '4012345678901', '96385074'])('finds none for %s', (barcode) => {
  expect(findUpcE(barcode)).toBeUndefined();
});
