import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from './device-info';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test('numbers the first weekday from 0 for Sunday', () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR', currencyCode: 'BRL', decimalSeparator: ',' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);

  expect(getDeviceLocale()).toEqual({ languageTag: 'pt-BR', currency: 'BRL', decimalSeparator: ',', weekStart: 0 });
});

test('uses defaults for the values that the system does not report', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null, decimalSeparator: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null }]);

  expect(getDeviceLocale()).toEqual({ languageTag: 'en', currency: null, decimalSeparator: '.', weekStart: 1 });
});
