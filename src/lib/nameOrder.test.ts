import { sortByName } from './nameOrder';

it.each([
  ['case and umlauts', ['Äpfel', 'butter', 'Öl', 'Zucker']],
  ['accents and ß', ['Éclair', 'Eis', 'Soße', 'Sosuke']],
  ['numbers', ['Tea 2', 'Tea 10', 'Tea 100']],
  ['leading punctuation', ['Nudeln', '„Omas“ Kuchen', '"Pesto"', 'Quark']],
])('orders names with %s', (_kind, expectedNames) => {
  const records = [...expectedNames].reverse().map((name) => ({ name }));

  expect(sortByName(records).map(({ name }) => name)).toEqual(expectedNames);
});
