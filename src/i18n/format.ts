import dayjs from 'dayjs';
import 'dayjs/locale/de';
import relativeTime from 'dayjs/plugin/relativeTime';

import type { Language } from './resources';

dayjs.extend(relativeTime);

const DATE_PATTERNS = {
  full: { en: 'D MMM YYYY', de: 'D. MMM YYYY' },
  dayAndMonth: { en: 'D MMM', de: 'D. MMM' },
  monthAndYear: { en: 'MMM YYYY', de: 'MMM YYYY' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

// Constructing an Intl.NumberFormat costs far more than using one.
const priceFormats = new Map<string, Intl.NumberFormat>();

/** `price` is a decimal string such as "1.49". */
export function formatPrice(price: string, currency: string, language: Language): string {
  const key = `${language}:${currency}`;
  let priceFormat = priceFormats.get(key);
  if (!priceFormat) {
    priceFormat = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      maximumFractionDigits: 2,
    });
    priceFormats.set(key, priceFormat);
  }
  return priceFormat.format(Number(price));
}

/** `date` is a calendar day (YYYY-MM-DD), which reads the same in every time zone, or a timestamp. */
export function formatDate(date: string, language: Language, style: DateStyle = 'full'): string {
  return dayjs(date).locale(language).format(DATE_PATTERNS[style][language]);
}

/** Describes `time` as seen from `now`, such as "3 days ago". */
export function formatRelativeTime(time: string, now: string, language: Language): string {
  return dayjs(time).locale(language).from(now);
}
