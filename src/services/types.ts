import type { ComponentType, RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

import type { IdGenerator, IsoDate } from '@/lib/model/types';

export type Unsubscribe = () => void;

export interface PickedFile {
  name: string;
  /** Null when the system does not report it. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels, or while another pick is open. */
  pickFile(): Promise<PickedFile | null>;
}

export interface IncomingFiles {
  /** Calls `onFile` for each file that another app opens in this one, including the file that launched it. */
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
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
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
  decimalSeparator: string;
  /** 0 is Sunday. */
  weekStart: number;
}

/** Mounted while the picker is open. It calls exactly one of its callbacks. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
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

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
  colors: DialogColors;
  onConfirm(): void;
  onCancel(): void;
}

/** Everything that the app takes from the device. An entry point creates it once and hands it to `Root`. */
export interface Services {
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
  clock: Clock;
  createId: IdGenerator;
  haptics: Haptics;
  appearance: AppearanceService;
  foreground: ForegroundState;
  locale: DeviceLocale;
  DatePicker: ComponentType<DatePickerProps>;
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
