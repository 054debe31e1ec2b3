export type QuantityUnit = 'g' | 'ml' | 'piece';

export interface Quantity {
  amount: number;
  unit: QuantityUnit;
}

// Pints and gallons are absent, because their size differs by a fifth between the UK and the US.
const UNITS: { names: string; size: number; unit: QuantityUnit }[] = [
  { names: 'kg|kilos?|kilogramm|kilograms?', size: 1000, unit: 'g' },
  { names: 'g|gr|gramm|grams?', size: 1, unit: 'g' },
  { names: 'pfund|pfd', size: 500, unit: 'g' },
  { names: 'lbs?|pounds?', size: 453.592, unit: 'g' },
  { names: 'oz|ounces?', size: 28.3495, unit: 'g' },
  { names: 'l|ltr|liters?|litres?', size: 1000, unit: 'ml' },
  { names: 'dl', size: 100, unit: 'ml' },
  { names: 'cl', size: 10, unit: 'ml' },
  { names: 'ml|milliliters?|millilitres?', size: 1, unit: 'ml' },
  { names: 'fl\\.? ?oz', size: 29.5735, unit: 'ml' },
  { names: 'stück|stueck|stck|stk|st|er|eier|rollen|beutel|kapseln', size: 1, unit: 'piece' },
  { names: 'pieces?|pcs?|ct|count|pack|pk|eggs|rolls|bags|pods|tabs|x', size: 1, unit: 'piece' },
];

const NUMBER = '\\d+/\\d+|\\d*[.,]?\\d+';

// Captures the count before, the number, and the count after: "6 x 1,5 l" or "125 g x 4". What
// follows may describe the pack, but holds a further number only in brackets: "16 oz (454 g)".
const UNIT_PATTERNS = UNITS.map(({ names, ...unit }) => ({
  ...unit,
  pattern: new RegExp(
    `^(?:ca\\.? ?)?(?:(\\d+) ?x ?)?(${NUMBER})[ -]?(?:${names})(?: ?x ?(\\d+))?` +
      `(?:[ .,℮-][^\\d(]*)?(?:\\(.*\\)\\D*)?$`,
  ),
}));

/** Reads the total content from a pack's label, or returns null when the label states none. */
export function parseQuantity(label: string): Quantity | null {
  const text = label
    .replace(/(\d) ?½/, '$1.5')
    .replace(/(\d)(?=[¼¾⅐-⅞])/, '$1 ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[×*]/g, 'x')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();

  for (const { pattern, size, unit } of UNIT_PATTERNS) {
    const [, countBefore = '1', number, countAfter = '1'] = pattern.exec(text) ?? [];
    if (number === undefined) continue;

    const total = Number(countBefore) * Number(countAfter) * parseNumber(number, size) * size;
    const amount = Math.round(total * 1000) / 1000;
    return amount > 0 && Number.isFinite(amount) ? { amount, unit } : null;
  }
  return null;
}

function parseNumber(text: string, unitSize: number): number {
  const [numerator, denominator] = text.split('/');
  if (denominator) return Number(numerator) / Number(denominator);

  // "1.000 g" is a thousand grams, while a scale's "1,250 kg" is a kilogram and a quarter.
  const hasGroupSeparator = unitSize === 1 && /^[1-9]\d?[.,]\d{3}$/.test(text);
  return Number(text.replace(/[.,]/, hasGroupSeparator ? '' : '.'));
}
