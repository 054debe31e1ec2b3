import { useWindowDimensions } from 'react-native';

/** The least width of each layout at the default text size. Only large text falls below `small`. */
const MIN_WIDTHS = { small: 300, medium: 360, large: 375 };

/** True when the window is too narrow for `layout` at the user's text size. */
export function useIsNarrowLayout(layout: keyof typeof MIN_WIDTHS = 'small'): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_WIDTHS[layout] * fontScale;
}
