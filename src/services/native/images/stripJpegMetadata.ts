const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xffda;
/** APP1 holds EXIF and XMP, and APP13 holds IPTC. The colour profile is in APP2 and stays. */
const METADATA_MARKERS = [0xffe1, 0xffed];

/** Copies `jpeg` without its metadata segments. Throws a RangeError if it has no image data. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const output = new Uint8Array(jpeg.length);
  let outputLength = 0;

  function copyRange(start: number, end: number): void {
    output.set(jpeg.subarray(start, end), outputLength);
    outputLength += end - start;
  }

  let offset = MARKER_LENGTH;
  copyRange(0, offset);
  while (view.getUint16(offset) !== START_OF_SCAN) {
    const segmentEnd = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    if (!METADATA_MARKERS.includes(view.getUint16(offset))) copyRange(offset, segmentEnd);
    offset = segmentEnd;
  }
  copyRange(offset, jpeg.length);

  return output.slice(0, outputLength);
}
