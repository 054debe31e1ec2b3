import Papa from 'papaparse';

import type { Language } from '../../i18n/resources';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  de: { delimiter: ';', decimalMark: ',' },
};

const FORMULA_PATTERN = /^\s*[=+\-@]/;
// A spreadsheet drops leading zeros, abbreviates 12 digits, and reads "1/2" or "3.5" as a date.
const CONVERTED_NUMBER_PATTERN = /^(0\d+|\d{12,}|\d+([./:e-]\d+)+\.?)$/i;

export function buildCsv(rows: string[][], language: Language): string {
  const { delimiter } = DIALECTS[language];
  // LibreOffice splits on both commas and semicolons by default, so every cell needs quotes.
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, quotes: true });
}

/** Puts an apostrophe before text that a spreadsheet would evaluate or convert. */
export function toTextCell(text: string | null): string {
  if (text === null) return '';
  return FORMULA_PATTERN.test(text) || CONVERTED_NUMBER_PATTERN.test(text) ? `'${text}` : text;
}

/** `decimal` is a string such as "1.49". */
export function toDecimalCell(decimal: string, language: Language): string {
  return decimal.replace('.', DIALECTS[language].decimalMark);
}
