// A price is stored as a decimal string such as "1.49" and computed with as whole cents.

export function toCents(price: string): number {
  return Number(price.replace('.', ''));
}

export function toPrice(cents: number): string {
  return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}
