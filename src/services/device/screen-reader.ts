import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../types';

export const screenReader: ScreenReader = {
  focusView(viewRef) {
    if (viewRef.current !== null) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  },
};
