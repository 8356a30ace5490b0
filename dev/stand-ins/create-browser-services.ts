import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { clock } from '@/services/device/clock';
import { appVersion, getDeviceLocale } from '@/services/device/device-info';
import type { ForegroundState, Services } from '@/services/types';

import { setUpChartTouches } from './browser-chart-touches';
import { preserveCoveredScreenLayout } from './browser-covered-screens';
import { browserFilePicker, browserPdfPrinter, browserShareSheet, browserViewCapture } from './browser-files';
import { preventSheetContainerScroll } from './browser-sheet-clipping';
import { createBrowserStorage } from './browser-storage';
import { BrowserConfirmDialog } from './BrowserConfirmDialog';
import { BrowserDatePicker } from './BrowserDatePicker';

const browserForeground: ForegroundState = {
  subscribe(onChange) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('visibilitychange', () => onChange(!document.hidden), options);
    // A reload fires this first, which gives pending saves the most time.
    window.addEventListener('beforeunload', () => onChange(false), options);
    return () => controller.abort();
  },
};

const doNothing = (): void => {};

export function createBrowserServices(): Services {
  // On a phone a multiline input grows with its text.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
  setUpChartTouches();
  preserveCoveredScreenLayout();
  preventSheetContainerScroll();
  return {
    storage: createBrowserStorage(),
    backup: { kind: 'apple' },
    filePicker: browserFilePicker,
    incomingFiles: { subscribe: () => doNothing },
    shareSheet: browserShareSheet,
    pdfPrinter: browserPdfPrinter,
    viewCapture: browserViewCapture,
    clock,
    createId: randomUUID,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    screenReader: { focusView: doNothing },
    appearance: {
      setPreference(preference) {
        document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
      },
    },
    foreground: browserForeground,
    locale: getDeviceLocale(),
    appVersion,
    DatePicker: BrowserDatePicker,
    ConfirmDialog: BrowserConfirmDialog,
    SheetTextInput: TextInput,
  };
}
