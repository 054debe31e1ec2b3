import * as fc from 'fast-check';

import { formatBarcode } from './formatBarcode';
import { parseBarcode } from './parseBarcode';

const SEED = 20270108;

function appendCheckDigit(payloadDigits) {
  const weightedSum = [...payloadDigits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return [...payloadDigits, (10 - (weightedSum % 10)) % 10].join('');
}

function buildGtinArbitrary(...lengths) {
  return fc
    .constantFrom(...lengths)
    .chain((length) => fc.array(fc.nat(9), { minLength: length - 1, maxLength: length - 1 }))
    .filter((payloadDigits) => payloadDigits.some(Boolean))
    .map(appendCheckDigit);
}

it.each([
  ['5901234123457', 'ean-13', '05901234123457', '5901234123457'],
  ['96385074', 'ean-8', '00000096385074', '96385074'],
  ['036000291452', 'upc-a', '00036000291452', '0036000291452'],
  ['15901234123454', undefined, '15901234123454', '15901234123454'],
])('parses %s with symbology %s', (text, symbology, gtin14, lookupCode) => {
  expect(parseBarcode(text, symbology)).toEqual({ gtin14, lookupCode });
});

it('gives a UPC-A code the same result on Android and iOS', () => {
  expect(parseBarcode('737628064502', 'upc-a')).toEqual(parseBarcode('0737628064502', 'ean-13'));
});

it.each([
  ['04252614', '042100005264'],
  ['06543236', '065400000326'],
  ['06543240', '065430000020'],
  ['06543273', '065432000073'],
])('expands UPC-E %s to the product of typed %s', (upcE, upcA) => {
  expect(parseBarcode(upcE, 'upc-e')).toEqual({ ...parseBarcode(upcA), gtin14: `00${upcA}`, upcE });
});

it.each([
  ['spaces', ' 5 901234 123457\n'],
  ['dashes', '5-901234–123457'],
  ['direction marks', '\u202a5901234123457\u202c'],
  ['full-width digits', '５９０１２３４１２３４５７'],
])('accepts a number with %s', (_description, text) => {
  expect(parseBarcode(text)).toMatchObject({ gtin14: '05901234123457' });
});

it('returns both readings of eight typed digits that are valid as UPC-E and EAN-8', () => {
  expect(parseBarcode('06543273')).toMatchObject({
    gtin14: '00065432000073',
    alternativeGtin14: '00000006543273',
  });
});

it('returns only the reading of the symbology for eight scanned digits', () => {
  expect(parseBarcode('06543273', 'ean-8')).toEqual({
    gtin14: '00000006543273',
    lookupCode: '06543273',
  });
});

it.each([
  [' ', undefined, 'empty'],
  ['59O1234123457', undefined, 'invalid_character'],
  ['5901234123', undefined, 'invalid_length'],
  ['5901234123450', undefined, 'invalid_check_digit'],
  ['0000000000000', undefined, 'all_zeros'],
  ['96385074', 'upc-e', 'invalid_number_system'],
])('rejects "%s" with symbology %s as %s', (text, symbology, error) => {
  expect(parseBarcode(text, symbology)).toEqual({ error });
});

it('accepts every valid GTIN as formatBarcode displays it', () => {
  fc.assert(
    fc.property(buildGtinArbitrary(8, 12, 13, 14), (gtin) => {
      const { gtin14, alternativeGtin14 } = parseBarcode(formatBarcode(gtin));

      expect([gtin14, alternativeGtin14]).toContain(gtin.padStart(14, '0'));
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

it('rejects every GTIN of 12 to 14 digits with one wrong digit', () => {
  const offsetArbitrary = fc.integer({ min: 1, max: 9 });

  fc.assert(
    fc.property(
      buildGtinArbitrary(12, 13, 14),
      fc.nat(),
      offsetArbitrary,
      (gtin, position, offset) => {
        const digits = Array.from(gtin, Number);
        const index = position % digits.length;
        digits[index] = (digits[index] + offset) % 10;

        expect(parseBarcode(digits.join(''))).toHaveProperty('error');
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});
