import { hex as getContrastRatio } from 'wcag-contrast';

import { darkColors, lightColors } from './colors';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const SOFT_FILLS = ['primarySoft', 'greenSoft', 'yellowSoft', 'redSoft'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(['text', 'textMuted', 'primary'], [...SURFACES, ...SOFT_FILLS]),
  ...listPairs(['greenText'], [...SURFACES, 'greenSoft']),
  ...listPairs(['yellowText'], [...SURFACES, 'yellowSoft']),
  ...listPairs(['redText'], [...SURFACES, 'redSoft']),
  ...listPairs(['onInverse', 'inversePrimary'], ['inverse']),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onGreen', 'green'],
  ['onYellow', 'yellow'],
  ['onRed', 'red'],
  ['onApple', 'apple'],
  ['onGoogle', 'google'],
  ['onCamera', 'cameraBackground'],
];

const GRAPHIC_PAIRS = listPairs(
  ['borderStrong', 'series1', 'series2', 'series3', 'series4'],
  ['background', 'surface'],
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('meets WCAG AA for %s graphics on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
