import { randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { EXPORT_FORMATS, findExportFormat } from '../../src/lib/formats/export/export-formats';
import { checkFileSize } from '../../src/lib/formats/import/detect-format';
import { importFile, type FileImportResult } from '../../src/lib/formats/import/import-file';
import { UnreadableFileError } from '../../src/lib/formats/shared/unreadable-file-error';
import { runJobSync } from '../../src/lib/jobs/job';
import { createCalendar } from '../../src/lib/model/calendars';
import { levelProject } from '../../src/lib/leveling/level-project';
import { buildReport, formatWarning } from './build-report';
import { parseArguments, USAGE, UsageError, type CliArguments } from './parse-arguments';

export interface CliResult {
  /** 1 for a file that is refused or inaccessible, 2 for wrong arguments. */
  exitCode: number;
  stdout: string;
  stderr: string;
}

function importPath({ paths: [path], readOptions, today }: CliArguments): FileImportResult {
  checkFileSize(statSync(path).size);
  const options = {
    ...readOptions,
    createId: randomUUID,
    today,
    timestamp: new Date().toISOString(),
    defaultCurrency: 'USD',
    defaultCalendar: createCalendar(),
  };
  return runJobSync(importFile({ name: basename(path), bytes: readFileSync(path) }, options));
}

function runConvert(cliArguments: CliArguments): CliResult {
  const outputPath = cliArguments.paths[1];
  const exportFormat = findExportFormat(outputPath);
  if (exportFormat === undefined) {
    const extensions = EXPORT_FORMATS.map(({ extension }) => `.${extension}`).join(', ');
    throw new UsageError(`OUTPUT must end in one of ${extensions}, received "${outputPath}"`);
  }
  const { project, warnings } = importPath(cliArguments).outcomes[cliArguments.dateMode];
  writeFileSync(outputPath, runJobSync(exportFormat.writer.write(project)));
  const lines = [...warnings, ...exportFormat.writer.listLosses(project)].map(formatWarning);
  return { exitCode: 0, stdout: '', stderr: lines.join('\n') };
}

function runReport(cliArguments: CliArguments): CliResult {
  const { format, outcomes } = importPath(cliArguments);
  const outcome = outcomes[cliArguments.dateMode];
  const project =
    cliArguments.command === 'level'
      ? runJobSync(levelProject(outcome.project, cliArguments.today)).project
      : outcome.project;
  const report = buildReport(format, { ...outcome, project }, cliArguments.today);
  return { exitCode: 0, stdout: JSON.stringify(report, null, 2), stderr: '' };
}

function isFileSystemError(error: unknown): error is NodeJS.ErrnoException {
  return typeof error === 'object' && error !== null && 'syscall' in error;
}

export function runCli(args: string[]): CliResult {
  const createFailure = (exitCode: number, message: string) => ({ exitCode, stdout: '', stderr: message });
  try {
    const cliArguments = parseArguments(args);
    return cliArguments.command === 'convert' ? runConvert(cliArguments) : runReport(cliArguments);
  } catch (error) {
    if (error instanceof UnreadableFileError) return createFailure(1, `${error.message}. ${error.reason}`);
    if (isFileSystemError(error)) return createFailure(1, error.message);
    if (error instanceof UsageError) return createFailure(2, `${error.message}\n\n${USAGE}`);
    throw error;
  }
}
