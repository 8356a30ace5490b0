import { TextInput } from 'react-native';

import { addDays } from '@/lib/calendar/epoch-day';
import { encodeUtf8 } from '@/lib/formats/shared/text-codec';
import type { IsoDate } from '@/lib/model/types';
import type { DeviceBackup, DeviceLocale, OutgoingFile, PdfPrinter, PickedFile, Services } from '@/services/types';

import { createSequentialIds } from '../builders/build-project';
import { FakeConfirmDialog, FakeDatePicker } from './fake-dialogs';
import { createFakeStorage } from './fake-storage';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  return { name, readByteCount: async () => bytes.length, readBytes: async () => bytes };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeClock() {
  const midnights = createEmitter<void>();
  let today: IsoDate = '2027-01-04';
  let readCount = 0;
  return {
    getToday: () => today,
    // Each reading is a second later, so that changes have an order.
    getTimestamp: () => new Date(Date.parse(`${today}T09:00:00Z`) + 1000 * readCount++).toISOString(),
    subscribeToMidnight: midnights.subscribe,
    /** Notifies no subscriber, as when the date changes while the app is in the background. */
    setToday(date: IsoDate) {
      today = date;
    },
    passMidnight() {
      today = addDays(today, 1);
      midnights.emit();
    },
  };
}

function createDefaultFakes() {
  const incomingFiles = createEmitter<PickedFile>();
  const foreground = createEmitter<boolean>();
  const sharedTexts: string[] = [];
  const sharedFiles: OutgoingFile[] = [];
  const printedDocuments: Parameters<PdfPrinter['printHtml']>[0][] = [];
  const playedEffects: string[] = [];
  const filePicker = {
    /** What each pick returns; null is a cancel. */
    nextFile: null as PickedFile | null,
    pickFile: async (): Promise<PickedFile | null> => filePicker.nextFile,
  };
  const appearance = {
    preference: 'system',
    setPreference(preference: string) {
      appearance.preference = preference;
    },
  };

  return {
    storage: createFakeStorage(),
    backup: { kind: 'apple' } as DeviceBackup,
    filePicker,
    incomingFiles: { subscribe: incomingFiles.subscribe, openFile: incomingFiles.emit },
    shareSheet: {
      sharedFiles,
      sharedTexts,
      shareText: async (text: string) => void sharedTexts.push(text),
      shareFile: async (file: OutgoingFile) => void sharedFiles.push(file),
    },
    pdfPrinter: {
      printedDocuments,
      async printHtml(document: (typeof printedDocuments)[number]) {
        printedDocuments.push(document);
        return encodeUtf8('%PDF-1.4');
      },
    },
    viewCapture: { capturePng: async (): Promise<Uint8Array> => Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
    clock: createFakeClock(),
    createId: createSequentialIds(),
    haptics: {
      playedEffects,
      playSelection: () => void playedEffects.push('selection'),
      playSuccess: () => void playedEffects.push('success'),
      playWarning: () => void playedEffects.push('warning'),
    },
    screenReader: { focusView: () => {} },
    appearance,
    foreground: { subscribe: foreground.subscribe, setForeground: foreground.emit },
    locale: { languageTag: 'en-GB', currency: 'GBP', decimalSeparator: '.', weekStart: 1 } as DeviceLocale,
    appVersion: '1.0.0',
    DatePicker: FakeDatePicker,
    ConfirmDialog: FakeConfirmDialog,
    SheetTextInput: TextInput,
  };
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
): FakeServices & Overrides {
  return Object.assign(createDefaultFakes(), overrides);
}
