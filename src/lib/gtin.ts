/** The form in which two barcodes are compared. `gtin` has 8, 12, 13 or 14 digits. */
export function toGtin14(gtin: string): string {
  return gtin.padStart(14, '0');
}
