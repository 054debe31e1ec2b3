import { parseCodeInput } from './parseCodeInput';

it.each(['012345', '012 345', '012-345', ' 012345\n', '0 1 2 3 4 5', 'For 10 minutes: 012345.'])(
  'reads the pasted text %j',
  (text) => {
    expect(parseCodeInput(text, '')).toBe('012345');
  },
);

it('appends a typed digit', () => {
  expect(parseCodeInput('123', '12')).toBe('123');
});

it('removes a deleted digit', () => {
  expect(parseCodeInput('12', '123')).toBe('12');
});

it('ignores a typed letter', () => {
  expect(parseCodeInput('12a', '12')).toBe('12');
});

it('ignores a seventh digit', () => {
  expect(parseCodeInput('1234567', '123456')).toBe('123456');
});

it('replaces typed digits with a pasted code', () => {
  expect(parseCodeInput('99123 456', '99')).toBe('123456');
});

it('accepts an autofilled code that starts with the typed digits', () => {
  expect(parseCodeInput('123456', '12')).toBe('123456');
});
