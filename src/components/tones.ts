import type { ColorName } from '../theme';

/** Pairs of a fill and the content colour that is legible on it. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', content: 'textMuted' },
  primary: { fill: 'primarySoft', content: 'primary' },
  accent: { fill: 'accent', content: 'onAccent' },
  success: { fill: 'greenSoft', content: 'greenText' },
  warning: { fill: 'yellowSoft', content: 'yellowText' },
  danger: { fill: 'redSoft', content: 'redText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
