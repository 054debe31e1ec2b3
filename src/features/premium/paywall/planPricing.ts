import type { Plan } from '../../../services/billing';
import { toPrice } from '../../purchases/money';

const MONTHS_PER_YEAR = 12;
const MICROS_PER_CENT = 10_000;

export function computeMonthlyEquivalent(yearlyPlan: Plan): string {
  return toPrice(Math.round(yearlyPlan.priceMicros / MONTHS_PER_YEAR / MICROS_PER_CENT));
}

/** What a year saves against twelve months. Rounded down, so that it never overstates. */
export function computeYearlySavingPercent(plans: Plan[]): number {
  const monthly = plans.find((plan) => plan.id === 'monthly');
  const yearly = plans.find((plan) => plan.id === 'yearly');
  if (!monthly || !yearly) return 0;
  const twelveMonthsMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = Math.max(0, twelveMonthsMicros - yearly.priceMicros);
  return Math.floor((savingMicros * 100) / twelveMonthsMicros);
}
