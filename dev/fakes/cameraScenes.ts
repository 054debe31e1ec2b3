import { drawPackage } from '../sample-data/artwork';

/** The 95 modules of one EAN-13 symbol; 1 is a bar. */
const BARCODE_MODULES =
  '10100011010110011001001101111010011101011100101010101000010001001001000111010011100101100110101';

/** SVG markup of a barcode label on a dark shelf. */
export function drawBarcodeScene(isTorchOn: boolean): string {
  const bars = [...BARCODE_MODULES.matchAll(/1+/g)]
    .map((run) => `<rect x="${run.index}" width="${run[0].length}" height="54"/>`)
    .join('');
  return `<svg viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
    <defs>
      <radialGradient id="light" cx="50%" cy="50%" r="65%">
        <stop offset="0" stop-color="${isTorchOn ? '#C9CCBF' : '#868A80'}"/>
        <stop offset="1" stop-color="#1B1E1A"/>
      </radialGradient>
    </defs>
    <rect width="390" height="844" fill="url(#light)"/>
    <g transform="translate(195 422) rotate(-3)">
      <rect x="-86" y="-52" width="172" height="104" rx="6" fill="#F5F2EA"/>
      <g transform="translate(-64 -36) scale(1.35)" fill="#1D1F1B">${bars}</g>
    </g>
  </svg>`;
}

/** SVG markup of a jar on a table, at the size of a phone camera's photo. */
export function drawPhotoScene(): string {
  const jar = drawPackage({ shape: 'jar', color: '#C2562F', accentColor: '#2F4A3C' });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" viewBox="0 0 150 200" preserveAspectRatio="xMidYMid slice">
    <rect width="150" height="200" fill="#DAD5C8"/>
    <rect y="122" width="150" height="78" fill="#B08D62"/>
    <ellipse cx="75" cy="136" rx="31" ry="4" fill="#8F7049"/>
    <g transform="translate(25 48)">${jar}</g>
  </svg>`;
}
