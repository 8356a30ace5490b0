import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../types';

const EXPO_MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    languageTag,
    currency: currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    // expo-localization numbers the weekdays from 1 for Sunday.
    weekStart: (firstWeekday ?? EXPO_MONDAY) - 1,
  };
}

export const appVersion = Constants.expoConfig?.version ?? 'unknown';
