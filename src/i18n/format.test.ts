import { formatDate, formatPrice, formatRelativeTime } from './format';

it.each([
  ['en', '€1,299.00'],
  ['de', '1.299,00\u00a0€'],
])('formats a price in language %s', (language, expected) => {
  expect(formatPrice('1299.00', 'EUR', language)).toBe(expected);
});

it.each([
  ['en', '1 Mar 2027'],
  ['de', '1. März 2027'],
])('formats a date in language %s', (language, expected) => {
  expect(formatDate('2027-03-01', language)).toBe(expected);
});

it.each([
  ['en', '3 days ago'],
  ['de', 'vor 3 Tagen'],
])('formats a relative time in language %s', (language, expected) => {
  expect(formatRelativeTime('2027-03-01', '2027-03-04', language)).toBe(expected);
});
