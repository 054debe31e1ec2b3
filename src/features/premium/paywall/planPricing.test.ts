import { computeMonthlyEquivalent, computeYearlySavingPercent } from './planPricing';

const MONTHLY_PLAN = { id: 'monthly', priceMicros: 1_990_000 };
const YEARLY_PLAN = { id: 'yearly', priceMicros: 14_990_000 };

it('divides the yearly price into months', () => {
  expect(computeMonthlyEquivalent(YEARLY_PLAN)).toBe('1.25');
});

it('compares a year with twelve months', () => {
  expect(computeYearlySavingPercent([MONTHLY_PLAN, YEARLY_PLAN])).toBe(37);
});

it('reports no saving when the year costs more', () => {
  const yearlyPlan = { id: 'yearly', priceMicros: 29_990_000 };

  expect(computeYearlySavingPercent([MONTHLY_PLAN, yearlyPlan])).toBe(0);
});

it('reports no saving without a monthly plan', () => {
  expect(computeYearlySavingPercent([YEARLY_PLAN])).toBe(0);
});
