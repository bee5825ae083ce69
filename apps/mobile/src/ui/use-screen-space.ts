import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_WIDTH = 360;

/** True when the phone's text size leaves no room for two labels side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

export function useIsSmallScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** True on a small screen, and when larger text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
