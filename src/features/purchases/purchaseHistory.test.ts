import { buildProduct, buildPurchase } from '../../../dev/testing/factories';
import { getDefaultQuantityLabel, sortNewestFirst } from './purchaseHistory';

describe('sortNewestFirst', () => {
  it('orders by purchase date, not by entry time', () => {
    const backdated = buildPurchase({ date: '2026-10-01', createdAt: '2026-12-02T09:00:00.000Z' });
    const recent = buildPurchase({ date: '2026-12-01', createdAt: '2026-12-01T09:00:00.000Z' });

    expect(sortNewestFirst([backdated, recent])).toEqual([recent, backdated]);
  });

  it('orders the purchases of one day by entry time', () => {
    const morning = buildPurchase({ createdAt: '2026-12-01T09:00:00.000Z' });
    const evening = buildPurchase({ createdAt: '2026-12-01T19:00:00.000Z' });

    expect(sortNewestFirst([morning, evening])).toEqual([evening, morning]);
  });
});

describe('getDefaultQuantityLabel', () => {
  const product = buildProduct({ packageQuantity: '1 l' });

  it('starts from the pack size', () => {
    expect(getDefaultQuantityLabel(product, [])).toBe('1 l');
  });

  it('prefers the latest label', () => {
    const purchases = [
      buildPurchase({ date: '2026-10-01', quantityLabel: '2 l' }),
      buildPurchase({ date: '2026-11-01', quantityLabel: '6 x 1 l' }),
      buildPurchase({ date: '2026-12-01', quantityLabel: null }),
    ];

    expect(getDefaultQuantityLabel(product, purchases)).toBe('6 x 1 l');
  });

  it('is empty for weighed goods', () => {
    const cheese = buildProduct({ barcode: '2406024003177' });

    expect(getDefaultQuantityLabel(cheese, [buildPurchase({ quantityLabel: '212 g' })])).toBe('');
  });
});
