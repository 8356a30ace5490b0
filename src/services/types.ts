import type { ComponentType, RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

import type { IdGenerator, IsoDate } from '@/lib/model/types';
import type { DecimalSeparator } from '@/lib/text/parse-number';

export type Unsubscribe = () => void;

export interface StoredFile {
  name: string;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** The app's private directory. No operation is atomic; `storage/document-store.ts` builds safe saves on them. */
export interface FileStorage {
  list(): Promise<StoredFile[]>;
  exists(name: string): Promise<boolean>;
  /** Resolves to null when the file does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `targetName` if it exists. */
  rename(sourceName: string, targetName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
}

/** The backup of the phone that the system makes for its user, as far as it holds this app's documents. */
export type DeviceBackup =
  { kind: 'apple' } | { kind: 'google'; quotaBytes: number; readByteCount(): Promise<number> } | { kind: 'none' };

export interface PickedFile {
  name: string;
  /** Resolves to null when the system does not report it. An Android mail provider can block the thread to answer. */
  readByteCount(): Promise<number | null>;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels, or while another pick is open. */
  pickFile(): Promise<PickedFile | null>;
}

export interface IncomingFiles {
  /** Calls the one subscriber for each file that another app opens in this one, including the file that launched it. */
  subscribe(onFile: (file: PickedFile) => void): Unsubscribe;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareSheet {
  /** Resolves alike whether the user shares or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Offers `text` as the body of a message, not as an attachment. */
  shareText(text: string): Promise<void>;
}

export interface PdfPrinter {
  /** The page size is in points. */
  printHtml(document: { html: string; pageWidth: number; pageHeight: number }): Promise<Uint8Array>;
}

export interface ViewCapture {
  capturePng(viewRef: RefObject<View | null>): Promise<Uint8Array>;
}

export interface Clock {
  /** The device's local date. */
  getToday(): IsoDate;
  /** The current instant in ISO 8601, UTC. */
  getTimestamp(): string;
  /** Calls `onMidnight` each time the local date changes while the app is running. */
  subscribeToMidnight(onMidnight: () => void): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface ScreenReader {
  /** Moves the screen reader's focus. Does nothing while no screen reader is running. */
  focusView(viewRef: RefObject<View | null>): void;
}

export type ColorScheme = 'light' | 'dark';

export interface AppearanceService {
  /** Makes native controls follow the user's choice. */
  setPreference(preference: ColorScheme | 'system'): void;
}

export interface ForegroundState {
  subscribe(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** A BCP 47 tag. */
  languageTag: string;
  currency: string | null;
  decimalSeparator: DecimalSeparator;
  /** 0 is Sunday. */
  weekStart: number;
}

/** Mounted while the picker is open. It calls exactly one of its callbacks. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  /** 0 is Sunday. iOS always follows the system setting. */
  weekStart?: number;
  colors: DialogColors;
  colorScheme: ColorScheme;
  onSelect(date: IsoDate): void;
  onDismiss(): void;
}

export interface DialogColors {
  surface: string;
  text: string;
  textSecondary: string;
  separator: string;
  accent: string;
  red: string;
  backdrop: string;
}

/** Keep it mounted until it calls back: it may finish closing first. */
export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
  /** Adds a link under the message, which calls `onShowDetails`. */
  detailsLabel?: string;
  colors: DialogColors;
  onConfirm(): void;
  onCancel(): void;
  onShowDetails(): void;
}

/** Everything that the app takes from the device. An entry point creates it once and passes it to `Root`. */
export interface Services {
  storage: FileStorage;
  backup: DeviceBackup;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
  clock: Clock;
  createId: IdGenerator;
  haptics: Haptics;
  screenReader: ScreenReader;
  appearance: AppearanceService;
  foreground: ForegroundState;
  locale: DeviceLocale;
  appVersion: string;
  DatePicker: ComponentType<DatePickerProps>;
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
