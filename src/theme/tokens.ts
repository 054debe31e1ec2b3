import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 };

export const sizes = { control: 52, touchTarget: 44 };

/** In milliseconds. Reanimated skips animations under the system's Reduce Motion setting. */
export const durations = { fast: 120, medium: 220, slow: 320 };

export const shadows = { floating: '0 6px 20px #0000002E' };

export const typography = {
  amount: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1 },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.1 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodySmall: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  axis: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
  eyebrow: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
