import { sum } from 'es-toolkit';

/** Appends the check digit to `itemNumber`, which has 12 digits. */
export function buildEan13(itemNumber: number): string {
  const digits = Array.from(String(itemNumber), Number);
  const weightedSum = sum(digits.map((digit, index) => digit * (index % 2 ? 3 : 1)));
  return `${itemNumber}${(10 - (weightedSum % 10)) % 10}`;
}
