import { globSync, readFileSync } from 'node:fs';

import { de } from './de';
import { en } from './en';

function listEntries(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function mapKeysToPlaceholders(translation) {
  return Object.fromEntries(
    listEntries(translation).map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(mapKeysToPlaceholders(de)).toEqual(mapKeysToPlaceholders(en));
});

it('has no key that the source does not use', () => {
  const source = globSync('src/**/*.{ts,tsx}')
    .filter((path) => !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  // A key counts as used when it appears in full, or when a template literal computes its last part.
  const isUsed = (key) =>
    source.includes(`'${key}'`) || source.includes('`' + key.replace(/\w+$/, '') + '${');

  const keys = listEntries(en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
