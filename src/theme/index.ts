export type { ColorName } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
export { useIsNarrowLayout } from './useIsNarrowLayout';
