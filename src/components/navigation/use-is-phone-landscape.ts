import { useWindowDimensions } from 'react-native';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

/** True where the window is too short to fit the tab bar under the chart. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
}
