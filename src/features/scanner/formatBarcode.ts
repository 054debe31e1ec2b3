const DIGIT_GROUPS: Record<number, RegExp> = {
  8: /(\d{4})(\d{4})/,
  12: /(\d)(\d{5})(\d{5})(\d)/,
  13: /(\d)(\d{6})(\d{6})/,
  14: /(\d)(\d{2})(\d{5})(\d{5})(\d)/,
};

/** Groups the digits as they are printed under the bars, such as "4 012345 678901". */
export function formatBarcode(barcode: string): string {
  // A UPC-A code is stored with a leading zero that its pack does not show.
  const digits = barcode.replace(/^0(?=\d{12}$)/, '');
  return DIGIT_GROUPS[digits.length]?.exec(digits)?.slice(1).join(' ') ?? barcode;
}
