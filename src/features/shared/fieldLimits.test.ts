import { readFileSync } from 'node:fs';

import { capitalize, mapValues } from 'es-toolkit';

import { MAX_LENGTHS, MAX_TAGS_PER_PRODUCT } from './fieldLimits';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;

it.each(Object.keys(MAX_LENGTHS))('limits the text of a %s as the server does', (entity) => {
  const { properties } = schemas[`${capitalize(entity)}Fields`];

  const serverLimits = mapValues(properties, (field) => (field.anyOf?.[0] ?? field).maxLength);

  expect(serverLimits).toMatchObject(MAX_LENGTHS[entity]);
});

it('limits the tags of a product as the server does', () => {
  expect(schemas.ProductFields.properties.tagIds.maxItems).toBe(MAX_TAGS_PER_PRODUCT);
});
