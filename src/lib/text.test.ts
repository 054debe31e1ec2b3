import { countCharacters, normalizeLine, normalizeText, toNameKey } from './text';

describe('toNameKey', () => {
  it.each([
    ['REWE', 'Rewe '],
    ['Süß', 'süß'],
    ['Su\u0308ß', 'Süß'],
  ])('gives %j and %j the same key', (first, second) => {
    expect(toNameKey(first)).toBe(toNameKey(second));
  });

  it('keeps ß and ss apart', () => {
    expect(toNameKey('Maße')).not.toBe(toNameKey('Masse'));
  });
});

describe('countCharacters', () => {
  it('counts an emoji outside the basic plane once', () => {
    expect(countCharacters('Käse 🧀')).toBe(6);
  });
});

describe('normalizeText', () => {
  it('keeps line breaks and emoji', () => {
    expect(normalizeText(' good 🧀\ncheap ')).toBe('good 🧀\ncheap');
  });

  it('treats U+0085 as white space', () => {
    expect(normalizeText('\u0085')).toBe('');
  });

  it('removes NUL and lone surrogates', () => {
    expect(normalizeText('a\0b\ud83ec')).toBe('abc');
  });
});

describe('normalizeLine', () => {
  it('collapses white space', () => {
    expect(normalizeLine('Oat\u00a0 drink\n')).toBe('Oat drink');
  });
});
