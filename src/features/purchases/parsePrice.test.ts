import * as fc from 'fast-check';

import { formatPrice } from '../../i18n/format';
import { toPrice } from './money';
import { parsePrice } from './parsePrice';

it.each([
  ['1,99', '1.99'],
  ['1.99', '1.99'],
  ['1,99 €', '1.99'],
  ['€1.99', '1.99'],
  [' 1, 99 ', '1.99'],
  ['1,99 Euro', '1.99'],
  ['CHF 4.50', '4.50'],
  ['Fr. 4.50', '4.50'],
  ['2', '2.00'],
  ['2,', '2.00'],
  ['2,-', '2.00'],
  ['-,99', '0.99'],
  ['.5', '0.50'],
  ['01,50', '1.50'],
  ['1.299,00', '1299.00'],
  ['1,299.00', '1299.00'],
  ['1.299,-', '1299.00'],
  ['1 299,00', '1299.00'],
  ['1’299.00', '1299.00'],
  ['１．９９', '1.99'],
  ['0,01', '0.01'],
  ['9999,99', '9999.99'],
])('reads %j as %s', (text, price) => {
  expect(parsePrice(text)).toEqual({ price });
});

it.each([
  ['', 'empty'],
  [' € ', 'empty'],
  ['1,999', 'ambiguous'],
  ['1.299', 'ambiguous'],
  ['0,999', 'tooManyDecimals'],
  ['12,999', 'tooManyDecimals'],
  ['1,9,9', 'invalid'],
  ['1 99', 'invalid'],
  [',', 'invalid'],
  ['1e3', 'invalid'],
  ['99 ct', 'invalid'],
  ['99¢', 'invalid'],
  ['0', 'tooLow'],
  ['-1,99', 'tooLow'],
  ['10000', 'tooHigh'],
  ['10.000,00', 'tooHigh'],
])('refuses %j as %s', (text, error) => {
  expect(parsePrice(text)).toEqual({ error });
});

it('reads back every price that the app displays', () => {
  const prices = fc.integer({ min: 1, max: 999_999 }).map(toPrice);
  const currencies = fc.constantFrom('EUR', 'USD', 'GBP', 'CHF', 'PLN');

  fc.assert(
    fc.property(prices, currencies, fc.constantFrom('de', 'en'), (price, currency, language) => {
      expect(parsePrice(formatPrice(price, currency, language))).toEqual({ price });
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('returns only prices that the server accepts', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- €'), maxLength: 10 });

  fc.assert(
    fc.property(texts, (text) => {
      const { price } = parsePrice(text);
      fc.pre(price !== undefined);
      expect(price).toMatch(/^(?!0\.00)(0|[1-9]\d{0,3})\.\d{2}$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
