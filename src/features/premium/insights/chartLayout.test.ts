import * as fc from 'fast-check';

import { buildPurchase } from '../../../../dev/testing/factories';
import { toPrice } from '../../purchases/money';
import { computeChartLayout, findNearestPoint } from './chartLayout';
import { groupByStore } from './priceStatistics';

const AREA = { left: 0, right: 151, top: 0, bottom: 100 };
const MAX_DATE_TICK_COUNT = 3;

function computeLayout(purchases) {
  const histories = groupByStore(purchases.map(buildPurchase), 'EUR');
  return computeChartLayout(histories, AREA, MAX_DATE_TICK_COUNT);
}

function assertForAnyLayout(assertion) {
  const purchase = fc.record({
    price: fc.integer({ min: 1, max: 999_999 }).map(toPrice),
    date: fc.nat(2000).map((day) => new Date(Date.UTC(2026, 0, day)).toISOString().slice(0, 10)),
  });
  const layouts = fc.array(purchase, { minLength: 2 }).map(computeLayout);
  fc.assert(fc.property(layouts, assertion), { seed: 1, numRuns: 300 });
}

it('puts all stores on one time axis', () => {
  const { series } = computeLayout([
    { store: 'A', date: '2026-01-01' },
    { store: 'A', date: '2026-02-01' },
    { store: 'B', date: '2026-06-01' },
  ]);

  expect(series.map((points) => points.map(({ x }) => Math.round(x)))).toEqual([[151], [31, 0]]);
});

it('centres purchases that share a day', () => {
  const { series } = computeLayout([{ price: '1.00' }, { price: '2.00' }]);

  expect(series.flat().map(({ x }) => x)).toEqual([75.5, 75.5]);
});

it('centres equal prices', () => {
  const { series } = computeLayout([
    { price: '2.00', date: '2026-01-01' },
    { price: '2.00', date: '2026-02-01' },
  ]);

  expect(series.flat().map(({ y }) => y)).toEqual([50, 50]);
});

it('labels the price axis in whole cents', () => {
  assertForAnyLayout(({ priceTicks }) => {
    expect(priceTicks.filter(({ price }) => !/^\d+\.\d\d$/.test(price))).toEqual([]);
  });
});

it('labels the time axis with no more dates than fit', () => {
  assertForAnyLayout(({ dateTicks }) => {
    expect([1, 2, MAX_DATE_TICK_COUNT]).toContain(dateTicks.length);
  });
});

it('finds the point nearest to a tap', () => {
  const nearPoint = { x: 60, y: 40 };

  expect(findNearestPoint([{ x: 50, y: 0 }, nearPoint], { x: 50, y: 50 })).toBe(nearPoint);
});
