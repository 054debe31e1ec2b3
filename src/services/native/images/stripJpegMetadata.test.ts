import { stripJpegMetadata } from './stripJpegMetadata';

function buildSegment(marker: number, payload: string): number[] {
  const length = payload.length + 2;
  return [0xff, marker, length >> 8, length & 0xff, ...Buffer.from(payload, 'latin1')];
}

function buildJpeg(...segments: number[][]): Uint8Array {
  const imageData = [...buildSegment(0xda, 'header'), 0x12, 0xff, 0x00, 0xff, 0xd9];
  return Uint8Array.from([0xff, 0xd8, ...segments.flat(), ...imageData]);
}

const JFIF = buildSegment(0xe0, 'JFIF');
const COLOR_PROFILE = buildSegment(0xe2, 'ICC_PROFILE');

describe('stripJpegMetadata', () => {
  it.each([
    ['EXIF', buildSegment(0xe1, 'Exif'.padEnd(300))],
    ['EXIF with an embedded thumbnail', buildSegment(0xe1, 'Exif\xff\xd8\xff\xda\xff\xd9')],
    ['IPTC', buildSegment(0xed, 'Photoshop 3.0')],
  ])('removes %s', (_, metadata) => {
    const jpeg = buildJpeg(JFIF, metadata, COLOR_PROFILE);

    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg(JFIF, COLOR_PROFILE));
  });

  it('leaves a JPEG without metadata unchanged', () => {
    expect(stripJpegMetadata(buildJpeg(JFIF))).toEqual(buildJpeg(JFIF));
  });

  it('throws on a JPEG that ends before its image data', () => {
    const truncatedJpeg = buildJpeg(JFIF).subarray(0, 8);

    expect(() => stripJpegMetadata(truncatedJpeg)).toThrow(RangeError);
  });
});
