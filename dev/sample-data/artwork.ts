export interface Artwork {
  /** A key of `SHAPES`. */
  shape: string;
  color: string;
  accentColor: string;
}

const LABEL = 'fill="#FBF6E9"';
const HIGHLIGHT = 'fill="#FFFFFF" fill-opacity="0.3"';
const SHADOW = 'fill="#000000" fill-opacity="0.16"';

function drawLeaf(x: number, y: number, color: string): string {
  return `<path transform="translate(${x} ${y})" d="M-6 6C-7-3-1-7 6-6 7 2 2 7-6 6Z" fill="${color}"/>`;
}

const SHAPES: Record<string, (color: string, accentColor: string) => string> = {
  carton: (color, accentColor) => `
    <path d="M37 8h26v7l7 12v62a3 3 0 0 1-3 3H33a3 3 0 0 1-3-3V27l7-12Z" fill="${color}"/>
    <path d="M37 8h26v7H37Z" ${SHADOW}/>
    <path d="M37 15h26l7 12H30Z" ${HIGHLIGHT}/>
    <circle cx="50" cy="53" r="13" ${LABEL}/>
    ${drawLeaf(50, 53, accentColor)}
    <rect x="38" y="73" width="24" height="3.5" rx="1.75" ${LABEL}/>
    <rect x="42" y="80" width="16" height="3" rx="1.5" ${LABEL}/>`,
  bag: (color, accentColor) => `
    <path d="M23 11h54l-3 11q6 28 0 56l3 11H23l3-11q-6-28 0-56Z" fill="${color}"/>
    <path d="M23 11h54l-1.4 5H24.4ZM24.4 84h51.2l1.4 5H23Z" ${SHADOW}/>
    <rect x="34" y="28" width="32" height="7" rx="3.5" ${LABEL}/>
    <ellipse cx="50" cy="58" rx="17" ry="13" fill="${accentColor}"/>
    <ellipse cx="45" cy="54" rx="7" ry="4" ${HIGHLIGHT}/>`,
  jar: (color, accentColor) => `
    <rect x="26" y="26" width="48" height="62" rx="11" fill="${color}"/>
    <rect x="29" y="14" width="42" height="14" rx="4" fill="${accentColor}"/>
    <rect x="26" y="44" width="48" height="29" ${LABEL}/>
    <rect x="31" y="32" width="4" height="9" rx="2" ${HIGHLIGHT}/>
    ${drawLeaf(50, 55, color)}
    <rect x="39" y="65" width="22" height="3" rx="1.5" fill="${accentColor}"/>`,
  bar: (color, accentColor) => `
    <g transform="rotate(-12 50 50)">
      <rect x="30" y="11" width="40" height="40" rx="3" fill="${accentColor}"/>
      <path d="M42.5 11h1.5v24h-1.5ZM56 11h1.5v24H56ZM30 22h40v1.5H30Z" ${SHADOW}/>
      <path d="M29 34h42v52a3 3 0 0 1-3 3H32a3 3 0 0 1-3-3Z" fill="${color}"/>
      <rect x="29" y="34" width="42" height="4" ${HIGHLIGHT}/>
      <circle cx="50" cy="58" r="11" fill="#F3DDAE"/>
      <rect x="39" y="76" width="22" height="3.5" rx="1.75" ${LABEL}/>
    </g>`,
  cup: (color, accentColor) => `
    <path d="M22 31h56l-6 46a4 4 0 0 1-4 3H32a4 4 0 0 1-4-3Z" fill="#FFFFFF"/>
    <rect x="18" y="23" width="64" height="9" rx="3" fill="${color}"/>
    <path d="M23.7 44h52.6l-3.3 25H27Z" fill="${color}"/>
    <circle cx="50" cy="56.5" r="8" fill="${accentColor}"/>`,
  bottle: (color, accentColor) => `
    <path d="M44 13h12v13c0 8 10 10 10 21v40a6 6 0 0 1-6 6H40a6 6 0 0 1-6-6V47c0-11 10-13 10-21Z" fill="${color}"/>
    <rect x="42.5" y="7" width="15" height="10" rx="2" fill="${accentColor}"/>
    <rect x="34" y="53" width="32" height="28" ${LABEL}/>
    <rect x="38" y="42" width="3.5" height="8" rx="1.75" ${HIGHLIGHT}/>
    ${drawLeaf(50, 67, accentColor)}`,
  box: (color, accentColor) => `
    <rect x="25" y="11" width="50" height="78" rx="3" fill="${color}"/>
    <path d="M68 11h4a3 3 0 0 1 3 3v72a3 3 0 0 1-3 3h-4Z" ${SHADOW}/>
    <rect x="32" y="22" width="29" height="6" rx="3" ${LABEL}/>
    <rect x="37" y="32" width="19" height="3" rx="1.5" ${HIGHLIGHT}/>
    <path d="M34 63a6 6 0 0 1 6-8 7 7 0 0 1 13 0 6 6 0 0 1 6 8Z" fill="${accentColor}"/>
    <path d="M31 62h31a15.5 15.5 0 0 1-31 0Z" ${LABEL}/>`,
  can: (color, accentColor) => `
    <rect x="27" y="21" width="46" height="59" fill="${color}"/>
    <rect x="25" y="16" width="50" height="7" rx="3" fill="#B9BEC0"/>
    <rect x="25" y="78" width="50" height="7" rx="3" fill="#B9BEC0"/>
    <rect x="66" y="23" width="7" height="55" ${SHADOW}/>
    <circle cx="49" cy="50" r="14" ${LABEL}/>
    <circle cx="49" cy="50" r="8" fill="${accentColor}"/>`,
};

/** SVG elements of a package, within a square of 100 units. */
export function drawPackage({ shape, color, accentColor }: Artwork): string {
  const drawShape = SHAPES[shape];
  if (!drawShape) throw new Error(`Unknown artwork shape "${shape}"`);
  return drawShape(color, accentColor);
}

/** An SVG document of 400 px, the size of Open Food Facts' front images. */
export function drawProductImage(artwork: Artwork): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="-5 -5 110 110">
    <rect x="-5" y="-5" width="110" height="110" fill="#EFEEE8"/>
    ${drawPackage(artwork)}
  </svg>`;
}
