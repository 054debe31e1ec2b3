import { buildPurchase } from '../../../dev/testing/factories';
import { getDefaultStore, getKnownSpelling, listRecentStores, suggestStores } from './recentStores';

const STORES = [
  { name: 'REWE', lastPurchaseDate: '2027-01-08' },
  { name: 'Frischeck', lastPurchaseDate: '2027-01-02' },
];

describe('listRecentStores', () => {
  it('puts the most recently visited store first', () => {
    const purchasesByProductId = new Map([
      ['first', [buildPurchase({ store: 'Frischeck', date: '2027-01-02' })]],
      ['second', [buildPurchase({ store: 'REWE', date: '2027-01-08' })]],
    ]);

    expect(listRecentStores(purchasesByProductId)).toEqual(STORES);
  });

  it('lists two spellings of a store once', () => {
    const purchases = [buildPurchase({ store: 'REWE' }), buildPurchase({ store: 'Rewe ' })];

    expect(listRecentStores(new Map([['first', purchases]]))).toHaveLength(1);
  });
});

describe('getDefaultStore', () => {
  it('preselects the store last used today', () => {
    expect(getDefaultStore(STORES, '2027-01-08')).toBe('REWE');
  });

  it('preselects nothing on a new day', () => {
    expect(getDefaultStore(STORES, '2027-01-09')).toBe('');
  });
});

describe('getKnownSpelling', () => {
  it.each([
    ['rewe', 'REWE'],
    ['Marktkorb', 'Marktkorb'],
  ])('spells %j as %j', (name, expected) => {
    expect(getKnownSpelling(STORES, name)).toBe(expected);
  });
});

describe('suggestStores', () => {
  it('narrows the stores by a part of the name', () => {
    expect(suggestStores(STORES, 'frisch')).toEqual([STORES[1]]);
  });

  it('keeps every store once one is chosen', () => {
    expect(suggestStores(STORES, 'REWE')).toEqual(STORES);
  });
});
