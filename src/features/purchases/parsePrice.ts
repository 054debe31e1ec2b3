import { CURRENCY_CODES } from './currencies';
import { toPrice } from './money';

export type PriceError =
  'empty' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLow' | 'tooHigh';

const MAX_CENTS = 999_999;

// Signs for a fraction of a currency (ct, p, ¢) are absent, so that "99 ct" is not read as 99.00.
const CURRENCY_MARK = `[€$£¥₹₺₩]|euros?|zł|kč|[fk]r\\.?|${CURRENCY_CODES.join('|')}`;
const OUTER_CURRENCY_MARK = new RegExp(`^(?:${CURRENCY_MARK}) ?| ?(?:${CURRENCY_MARK})$`, 'i');

// Each pattern captures the whole part and the fraction.
const NUMBER_PATTERNS = [
  /^(\d*)(?: ?[.,] ?(\d*))?$/, // 2 or 1,99 or .99
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.299,00
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/, // 1,299.00
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 299,00 or 1’299.00
];

/** Reads a price in German or English notation, whichever language the app is set to. */
export function parsePrice(text: string): { price: string } | { error: PriceError } {
  const number = text
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(OUTER_CURRENCY_MARK, '')
    // Price tags write a dash for zero: "2,-" and "-,99".
    .replace(/^[-–](?=[.,])/, '0')
    .replace(/([.,])[-–—]{1,2}$/, '$1');

  if (number === '') return { error: 'empty' };
  if (/^[-−]\d/.test(number)) return { error: 'tooLow' };
  if (/^[1-9][.,]\d{3}$/.test(number)) return { error: 'ambiguous' };

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) return { error: 'invalid' };

  const [, wholePart = '', fraction = ''] = match;
  if (fraction.length > 2) return { error: 'tooManyDecimals' };

  const cents = Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (cents === 0) return { error: 'tooLow' };
  if (cents > MAX_CENTS) return { error: 'tooHigh' };
  return { price: toPrice(cents) };
}
