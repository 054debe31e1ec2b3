import { buildProduct } from '../../../dev/testing/factories';
import { getDismissalChanges, getLookupChanges } from './lookupChanges';

const FETCHED_AT = '2027-01-08T09:41:00.000Z';

it('fills only the fields that the product lacks', () => {
  const product = buildProduct({ brand: 'Typed brand' });
  const data = { name: 'Oat drink barista', brand: 'Nordhafer', packageQuantity: '1 l' };

  expect(getLookupChanges(product, { status: 'found', data, fetchedAt: FETCHED_AT })).toEqual({
    packageQuantity: '1 l',
    lookupStatus: 'found',
    lookupBrand: 'Nordhafer',
    offFetchedAt: FETCHED_AT,
  });
});

it('records that the barcode is unknown', () => {
  expect(getLookupChanges(buildProduct(), { status: 'notFound', cause: 'unknown' })).toEqual({
    lookupStatus: 'notFound',
  });
});

it.each(['offline', 'timeout', 'busy'])('changes nothing when the cause is "%s"', (cause) => {
  expect(getLookupChanges(buildProduct(), { status: 'notFound', cause })).toEqual({});
});

describe('a dismissal', () => {
  it('removes the brand that the lookup filled in', () => {
    const product = buildProduct({ brand: 'Nordhafer', lookupBrand: 'Nordhafer' });

    expect(getDismissalChanges(product)).toHaveProperty('brand', null);
  });

  it('keeps a brand that the user typed', () => {
    const product = buildProduct({ brand: 'Typed brand', lookupBrand: 'Nordhafer' });

    expect(getDismissalChanges(product)).not.toHaveProperty('brand');
  });
});
