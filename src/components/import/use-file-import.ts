import { useEffect, useState } from 'react';

import { checkFileSize, type ImportedFile } from '@/lib/formats/import/detect-format';
import { importFile, type FileImportResult } from '@/lib/formats/import/import-file';
import type { ReadOptions } from '@/lib/formats/shared/format-types';
import { UnreadableFileError } from '@/lib/formats/shared/unreadable-file-error';
import { createCalendar, createRulesFromDayLengths } from '@/lib/model/calendars';
import { useServices } from '@/services/services-context';
import type { PickedFile } from '@/services/types';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useStores } from '@/state/stores-context';
import { useJob } from '@/state/use-job';
import { yieldToUi } from '@/state/yield-to-ui';

export type ImportAttempt = { readOptions: ReadOptions } & (
  | { kind: 'read'; source: ImportedFile; result: FileImportResult }
  | { kind: 'refused'; source: ImportedFile | null; error: UnreadableFileError }
);

export interface FileImport {
  /** The latest finished attempt. It stays while the file is read again with other options. */
  attempt: ImportAttempt | null;
  isReading: boolean;
  progress: number;
  changeReadOptions(changes: ReadOptions): void;
}

async function loadFile(file: PickedFile): Promise<ImportedFile> {
  // Reading the size can block the thread, so the screen paints first.
  await yieldToUi();
  checkFileSize((await file.readByteCount()) ?? 0);
  const bytes = await file.readBytes().catch(() => {
    throw new UnreadableFileError('The phone could not open it. Save it to this phone, then choose it again.');
  });
  return { name: file.name, bytes };
}

function toUnreadableFileError(error: unknown): UnreadableFileError {
  if (error instanceof UnreadableFileError) return error;
  return new UnreadableFileError(`Something unexpected went wrong: ${error instanceof Error ? error.message : error}`);
}

/** Reads `file` in the background, and again whenever the user changes how it is read. */
export function useFileImport(file: PickedFile): FileImport {
  const { clock, createId, locale } = useServices();
  const { settings } = useStores();
  const { progress, runJob } = useJob();
  const [readOptions, setReadOptions] = useState<ReadOptions>({});
  const [attempt, setAttempt] = useState<ImportAttempt | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let source: ImportedFile | null = null;

    async function readFile(): Promise<void> {
      source = await loadFile(file);
      if (!isCurrent) return;
      const { currency, workingDays, hoursPerDay } = settings.getState().settings;
      const result = await runJob(
        importFile(source, {
          ...readOptions,
          languageTag: locale.languageTag,
          createId,
          today: clock.getToday(),
          timestamp: clock.getTimestamp(),
          defaultCurrency: currency,
          defaultCalendar: createCalendar(createRulesFromDayLengths({ workingDays, hoursPerDay })),
        }),
      );
      if (isCurrent && result !== CANCELLED) setAttempt({ kind: 'read', readOptions, source, result });
    }

    readFile().catch((error: unknown) => {
      if (isCurrent) setAttempt({ kind: 'refused', readOptions, source, error: toUnreadableFileError(error) });
    });
    return () => {
      isCurrent = false;
    };
  }, [file, readOptions, runJob, clock, createId, locale, settings]);

  return {
    attempt,
    isReading: attempt?.readOptions !== readOptions,
    progress: progress ?? 0,
    // The other answers describe the columns and cells of one sheet.
    changeReadOptions: (changes) => setReadOptions('sheetName' in changes ? changes : { ...readOptions, ...changes }),
  };
}
