import { buildPurchase } from '../../../../dev/testing/factories';
import { findBestPrice, findBestUnitPrice, groupByStore } from './priceStatistics';

describe('findBestPrice', () => {
  it('compares prices as numbers', () => {
    const lower = buildPurchase({ price: '9.99' });

    expect(findBestPrice([buildPurchase({ price: '10.00' }), lower], 'EUR')).toBe(lower);
  });

  it('resolves a tie in favour of the later date', () => {
    const [first, latest, last] = ['2026-03-05', '2026-08-20', '2026-05-12'].map((date) =>
      buildPurchase({ date }),
    );

    expect(findBestPrice([first, latest, last], 'EUR')).toBe(latest);
  });

  it('ignores other currencies', () => {
    const inEuros = buildPurchase({ price: '1.99', currency: 'EUR' });
    const inPounds = buildPurchase({ price: '0.99', currency: 'GBP' });

    expect(findBestPrice([inPounds, inEuros], 'EUR')).toBe(inEuros);
  });
});

describe('findBestUnitPrice', () => {
  const smallPack = buildPurchase({ price: '1.99', quantityLabel: '250 g' });

  it('finds the pack that costs less per kilogram', () => {
    const largePack = buildPurchase({ price: '5.99', quantityLabel: '1 kg' });

    expect(findBestUnitPrice([smallPack, largePack], 'EUR')).toBe(largePack);
  });

  it('has no result when all packs have one size', () => {
    const samePack = buildPurchase({ price: '1.49', quantityLabel: '0,25 kg' });

    expect(findBestUnitPrice([smallPack, samePack], 'EUR')).toBeUndefined();
  });

  it('does not compare pieces with kilograms', () => {
    const countedPack = buildPurchase({ price: '1.99', quantityLabel: '10 pieces' });

    expect(findBestUnitPrice([smallPack, countedPack], 'EUR')).toBeUndefined();
  });
});

describe('groupByStore', () => {
  it('joins two spellings of a store', () => {
    const purchases = [buildPurchase({ store: 'REWE' }), buildPurchase({ store: 'Rewe ' })];

    expect(groupByStore(purchases, 'EUR')).toMatchObject([{ purchases }]);
  });

  it('gives the latest purchase of a store, not its cheapest', () => {
    const cheapest = buildPurchase({ price: '0.99', date: '2026-01-01' });
    const latest = buildPurchase({ price: '1.99', date: '2026-12-01' });

    expect(groupByStore([cheapest, latest], 'EUR')[0].latestPurchase).toBe(latest);
  });

  it('ignores other currencies', () => {
    expect(groupByStore([buildPurchase({ currency: 'GBP' })], 'EUR')).toEqual([]);
  });
});
