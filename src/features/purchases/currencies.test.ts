import { getCurrencyName } from './currencies';

it.each([
  ['EUR', 'en', 'Euro'],
  ['CHF', 'en', 'Swiss franc'],
  ['CHF', 'de', 'Schweizer Franken'],
])('names %s in language %s', (currency, language, expected) => {
  expect(getCurrencyName(currency, language)).toBe(expected);
});
