import { AppState } from 'react-native';

import type { ForegroundState } from '../types';

export const foreground: ForegroundState = {
  subscribe(onChange) {
    // `inactive` counts as leaving: iOS can kill the app from the app switcher without a `background` event.
    const subscription = AppState.addEventListener('change', (status) => onChange(status === 'active'));
    return () => subscription.remove();
  },
};
