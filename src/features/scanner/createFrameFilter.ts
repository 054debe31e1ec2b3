import type { ScannedCode } from '../../services/camera';
import { parseBarcode, type ParsedBarcode } from './parseBarcode';

/** One to two seconds. Blur and glare hide a code for shorter runs while its pack stays in view. */
export const MAX_MISSED_FRAME_COUNT = 30;

/** Takes the codes of each frame in turn, and returns a barcode when that frame completes a scan. */
type FrameFilter = (codes: ScannedCode[]) => ParsedBarcode | undefined;

/**
 * A misread can pass the check digit, so a code must appear in two consecutive frames. It is then
 * not accepted again until it has left the view or another code has been accepted.
 */
export function createFrameFilter(): FrameFilter {
  let previousGtins: string[] = [];
  let acceptedGtin: string | undefined;
  let missedFrameCount = 0;

  return function filterFrame(codes) {
    const barcodes = codes
      .map(({ text, symbology }) => parseBarcode(text, symbology))
      .filter((result) => 'gtin14' in result);

    // This also ignores the neighbouring packs on a shelf while the accepted one is in the frame.
    if (barcodes.some(({ gtin14 }) => gtin14 === acceptedGtin)) {
      previousGtins = [];
      missedFrameCount = 0;
      return undefined;
    }

    const repeatedBarcode = barcodes.find(({ gtin14 }) => previousGtins.includes(gtin14));
    previousGtins = barcodes.map(({ gtin14 }) => gtin14);
    missedFrameCount += 1;
    if (repeatedBarcode || missedFrameCount > MAX_MISSED_FRAME_COUNT) {
      acceptedGtin = repeatedBarcode?.gtin14;
      missedFrameCount = 0;
    }
    return repeatedBarcode;
  };
}
