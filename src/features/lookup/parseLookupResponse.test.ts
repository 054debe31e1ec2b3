import * as fc from 'fast-check';

import { countCharacters } from '../../lib/text';
import { MAX_LENGTHS } from '../shared/fieldLimits';
import { parseLookupResponse, REQUESTED_FIELDS } from './parseLookupResponse';

function parseProduct(product, language = 'en') {
  return parseLookupResponse({ status: 1, product }, language);
}

it('maps a complete reply to product fields', () => {
  const data = parseProduct({
    product_name: 'Oat drink',
    brands: 'Nordhafer',
    quantity: '1 l',
    image_front_url: 'https://images.example.com/front.jpg',
    ingredients_text: 'Water, oats',
    labels_tags: ['en:vegan', 'en:organic'],
    nutrition_data_per: '100ml',
    nutriments: {
      'energy-kcal_100g': 46,
      fat_100g: 1.5,
      'saturated-fat_100g': 0.2,
      carbohydrates_100g: 6.7,
      sugars_100g: 4.1,
      proteins_100g: 1,
      salt_100g: 0.1,
    },
  });

  expect(data).toEqual({
    name: 'Oat drink',
    brand: 'Nordhafer',
    packageQuantity: '1 l',
    imageUrlRemote: 'https://images.example.com/front.jpg',
    ingredientsText: 'Water, oats',
    isOrganic: true,
    nutritionBasis: '100ml',
    nutrition: {
      energyKcal100g: 46,
      fat100g: 1.5,
      saturatedFat100g: 0.2,
      carbs100g: 6.7,
      sugars100g: 4.1,
      protein100g: 1,
      salt100g: 0.1,
    },
  });
});

it.each([[{ status: 0 }], [{ status: 1 }], ['<html></html>'], [null]])(
  'returns null for %j',
  (body) => {
    expect(parseLookupResponse(body, 'en')).toBeNull();
  },
);

describe('name', () => {
  it.each([
    [
      'German',
      { product_name: 'Peanut butter', product_name_de: 'Erdnussbutter' },
      'Erdnussbutter',
    ],
    ['main', { product_name_de: ' ', product_name: 'Beurre', product_name_en: 'Butter' }, 'Beurre'],
    ['English', { product_name: '', product_name_en: 'Butter', generic_name: 'Fat' }, 'Butter'],
    ['generic', { generic_name: 'Spread', generic_name_de: 'Aufstrich' }, 'Aufstrich'],
  ])('is the %s name when a German app finds no better one', (_source, product, expected) => {
    expect(parseProduct(product, 'de').name).toBe(expected);
  });

  it('is null when the record has none', () => {
    expect(parseProduct({ brands: 'Nordhafer' }).name).toBeNull();
  });

  it('accepts a number', () => {
    expect(parseProduct({ product_name: 1848 }).name).toBe('1848');
  });

  it('has its HTML entities decoded', () => {
    expect(parseProduct({ product_name: '&quot;Mild&quot; &lt;1%' }).name).toBe('"Mild" <1%');
  });

  it('is cut to 120 characters without splitting an emoji', () => {
    expect(parseProduct({ product_name: '🍫'.repeat(121) }).name).toBe('🍫'.repeat(120));
  });
});

it('takes the first of several brands', () => {
  expect(parseProduct({ brands: ' ,Nordhafer,Marktkorb' }).brand).toBe('Nordhafer');
});

it('removes the allergen marks from ingredients', () => {
  const data = parseProduct({ ingredients_text: 'Zucker, _Milch_pulver, __Soja__' });

  expect(data.ingredientsText).toBe('Zucker, Milchpulver, Soja');
});

it.each([[['en:non-organic']], [[]], [undefined]])('leaves isOrganic null for %j', (labels) => {
  expect(parseProduct({ labels_tags: labels }).isOrganic).toBeNull();
});

it.each([
  ['240 g\n\nThe sachet says 30 g', '240 g'],
  ['A selection box with a total weight of 1250 g', null],
])('reads the quantity %j as %j', (quantity, expected) => {
  expect(parseProduct({ quantity }).packageQuantity).toBe(expected);
});

it('drops an image URL that is not HTTP', () => {
  expect(parseProduct({ image_front_url: 'file:///front.jpg' }).imageUrlRemote).toBeNull();
});

describe('nutrition', () => {
  it.each([[undefined], [{}], [{ alcohol_100g: 12 }], [{ fat_100g: '' }], [{ fat_100g: null }]])(
    'is null for nutriments %j',
    (nutriments) => {
      expect(parseProduct({ nutriments })).toMatchObject({ nutrition: null, nutritionBasis: null });
    },
  );

  it.each([
    ['keeps 0 apart from a missing value', { salt_100g: 0 }, { salt100g: 0, fat100g: null }],
    ['converts kJ to kcal', { energy_100g: 418.4 }, { energyKcal100g: expect.closeTo(100) }],
    ['prefers stated kcal', { energy_100g: 900, 'energy-kcal_100g': 0 }, { energyKcal100g: 0 }],
    ['converts sodium to salt', { sodium_100g: 0.4 }, { salt100g: 1 }],
    [
      'reads numeric strings',
      { fat_100g: '3.5', salt_100g: '0,2' },
      { fat100g: 3.5, salt100g: 0.2 },
    ],
    ['drops more than 100 g', { fat_100g: 350, salt_100g: 1 }, { fat100g: null }],
    ['drops a negative amount', { fat_100g: -1, salt_100g: 1 }, { fat100g: null }],
  ])('%s', (_title, nutriments, expected) => {
    expect(parseProduct({ nutriments }).nutrition).toMatchObject(expected);
  });

  it('is labelled as prepared when the record has only prepared values', () => {
    const data = parseProduct({
      nutriments: { fat_prepared_100g: 2 },
      nutrition_data_prepared_per: '100ml',
    });

    expect(data).toMatchObject({ nutrition: { fat100g: 2 }, nutritionBasis: 'prepared100ml' });
  });

  it('does not mix prepared values into the values as sold', () => {
    const data = parseProduct({ nutriments: { fat_100g: 20, salt_prepared_100g: 1 } });

    expect(data.nutrition).toMatchObject({ fat100g: 20, salt100g: null });
  });

  it('is per 100 g when the label was entered per serving', () => {
    const data = parseProduct({ nutriments: { fat_100g: 2 }, nutrition_data_per: 'serving' });

    expect(data.nutritionBasis).toBe('100g');
  });
});

describe('for arbitrary replies', () => {
  const PARAMETERS = { seed: 20270108, numRuns: 500 };
  const fragment = fc.constantFrom(...'a ,_\n\0🍫', '\ud83c', '\u0085', '&lt;', 'https://');
  const text = fc
    .tuple(fc.string({ unit: fragment }), fc.constantFrom(1, 30, 3000))
    .map(([unit, count]) => unit.repeat(count));
  const nutriments = fc.dictionary(
    fc.constantFrom('energy_100g', 'fat_100g', 'sodium_100g', 'salt_prepared_100g'),
    fc.oneof(fc.double(), fc.double().map(String), fc.jsonValue()),
  );
  const product = fc.record(
    {
      ...Object.fromEntries(REQUESTED_FIELDS.map((name) => [name, fc.oneof(text, fc.jsonValue())])),
      nutriments: fc.oneof(nutriments, fc.jsonValue()),
    },
    { requiredKeys: [] },
  );
  const lookupData = fc
    .tuple(product, fc.constantFrom('de', 'en'))
    .map(([fields, language]) => parseProduct(fields, language));

  it('returns only text that the server stores', () => {
    const property = fc.property(lookupData, (data) => {
      for (const [field, maxLength] of Object.entries(MAX_LENGTHS.product)) {
        if (data[field] == null) continue;
        expect(data[field]).toMatch(/^(?!\p{White_Space})[^\0\p{Surrogate}]+$/u);
        expect(countCharacters(data[field])).toBeLessThanOrEqual(maxLength);
      }
    });

    fc.assert(property, PARAMETERS);
  });

  it('returns only finite amounts', () => {
    const property = fc.property(lookupData, ({ nutrition }) =>
      Object.values(nutrition ?? {}).every((amount) => amount === null || Number.isFinite(amount)),
    );

    fc.assert(property, PARAMETERS);
  });
});
