import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appearance } from './appearance';
import { getDeviceBackup } from './backup';
import { clock } from './clock';
import { appVersion, getDeviceLocale } from './device-info';
import { DeviceConfirmDialog } from './DeviceConfirmDialog';
import { createFilePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { foreground } from './foreground';
import { haptics } from './haptics';
import { incomingFiles } from './incoming-files';
import { IosDatePicker } from './IosDatePicker';
import { pdfPrinter } from './pdf-printer';
import { screenReader } from './screen-reader';
import { createShareSheet } from './share-sheet';
import { viewCapture } from './view-capture';

export function createDeviceServices(): Services {
  return {
    storage: fileStorage,
    backup: getDeviceBackup(),
    filePicker: createFilePicker(),
    incomingFiles,
    shareSheet: createShareSheet(),
    pdfPrinter,
    viewCapture,
    clock,
    createId: randomUUID,
    haptics,
    screenReader,
    appearance,
    foreground,
    locale: getDeviceLocale(),
    appVersion,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    ConfirmDialog: DeviceConfirmDialog,
    SheetTextInput: BottomSheetTextInput,
  };
}
