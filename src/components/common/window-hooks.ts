import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MAX_CONTROL_WIDTH_SCALE } from '@/theme';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

/** True at text sizes where a title and its value no longer fit side by side on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}

/** Returns the factor by which an input in a row widens with the text size. */
export function useControlWidthScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CONTROL_WIDTH_SCALE);
}

/** True where the window is too short to fit the tab bar under the chart. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
}
