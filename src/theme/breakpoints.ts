import { useWindowDimensions } from 'react-native';

/** The least width of each layout at the default text size. Only large text falls below `small`. */
const MIN_WIDTHS = { small: 300, medium: 360, large: 375 };
const MIN_HEIGHT = 700;

/** True when the window is too narrow for `layout` at the user's text size. */
export function useIsNarrowLayout(layout: keyof typeof MIN_WIDTHS = 'small'): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_WIDTHS[layout] * fontScale;
}

/** True when the window is too short for a screen's regular layout at the user's text size. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_HEIGHT * fontScale;
}
