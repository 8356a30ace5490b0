import { Appearance } from 'react-native';

import type { AppearanceService } from '../types';

export const appearance: AppearanceService = {
  setPreference: (preference) => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
