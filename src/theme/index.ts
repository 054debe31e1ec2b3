export * from './breakpoints';
export type { ColorName } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
