import { parseEmail } from './parseEmail';

it.each([
  ['a clean address', 'anna@example.com'],
  ['capital letters', 'Anna@Example.COM'],
  ['surrounding white space', ' anna@example.com\n'],
  ['the spaces that a keyboard adds after a word', 'anna @example. com'],
  ['the full stop of a double space', 'anna@example.com. '],
  ['a copied link', 'mailto:anna@example.com'],
  ['a copied contact', 'Anna Beispiel <anna@example.com>'],
  ['invisible format characters', '\u202aanna@example.com\u202c'],
  ['a full-width @', 'anna＠example.com'],
])('reads %s', (_description, text) => {
  expect(parseEmail(text)).toEqual({ email: 'anna@example.com' });
});

it.each(['anna.b+shop@mail.example.com', "o'brien@example.com", 'anna@müller.example'])(
  'keeps %s unchanged',
  (email) => {
    expect(parseEmail(email)).toEqual({ email });
  },
);

it('reads a typographic apostrophe as a plain one', () => {
  expect(parseEmail('o’brien@example.com')).toEqual({ email: "o'brien@example.com" });
});

it.each([
  ['  ', 'empty'],
  ['anna.example.com', 'missingAt'],
  ['anna b@example.com', 'containsSpace'],
  ['anna@example,com', 'containsComma'],
  ['anna@', 'incomplete'],
  ['@example.com', 'incomplete'],
  ['anna@example', 'incomplete'],
  ['anna@example..com', 'incomplete'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseEmail(text)).toEqual({ error });
});

it.each([
  ['anna@@example.com', '@'],
  ['jörg@example.com', 'ö'],
  ['anna🙂@example.com', '🙂'],
])('names the invalid character in %s', (text, character) => {
  expect(parseEmail(text)).toEqual({ error: 'invalidCharacter', character });
});
