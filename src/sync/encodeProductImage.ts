import type { ImageResizer } from '../services/images';

const MAX_SIDE_PIXELS = 1200;
const MAX_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

/** Encodes the picture at `uri` at the highest quality that the server's limits allow. */
export async function encodeProductImage(resizer: ImageResizer, uri: string): Promise<Uint8Array> {
  for (const quality of JPEG_QUALITIES) {
    const bytes = await resizer.encodeJpeg(uri, { maxSide: MAX_SIDE_PIXELS, quality });
    if (bytes.byteLength <= MAX_BYTES) return bytes;
  }
  throw new Error(`The JPEG exceeds ${MAX_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}.`);
}
