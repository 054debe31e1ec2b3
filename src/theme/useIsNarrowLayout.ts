import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 300;

/**
 * True when controls that sit side by side must be stacked instead: the window is narrower than
 * `minWidth`, which grows with the user's text size.
 */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
