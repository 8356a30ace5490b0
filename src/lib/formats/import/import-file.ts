import { estimateProgress, type Job } from '../../jobs/job';
import { readProject } from '../gan/gan-document';
import { FORMAT_LABELS, type FormatId } from '../shared/format-labels';
import type { DraftReader } from '../shared/format-types';
import { decodeInChunks } from '../shared/text-codec';
import { detectFormat, type ImportedFile } from './detect-format';
import { DRAFT_READERS } from './draft-readers';
import { importDraft, listScheduleWarnings } from './import-draft';
import type { ImportOptions, ImportResult } from './import-types';

export interface FileImportResult extends ImportResult {
  format: FormatId;
  formatLabel: string;
  /** Whether the preview offers the list of encodings. */
  canChooseEncoding: boolean;
}

/** How much of a typical file one step of its import handles. Only the progress bar depends on it. */
const BYTES_PER_STEP: Record<FormatId, number> = {
  gan: 60_000,
  mpp: 16_000,
  mspdi: 4000,
  xer: 3000,
  p6xml: 2000,
  mpx: 2000,
  planner: 1800,
  ganttproject: 1400,
  csv: 300,
  xlsx: 60,
};
const EXTENSION = /(\.ganttproject)?\.\w{1,8}$/i;

/** The copy gets a new project ID, and keeps the `originId` and task IDs that Merge matches on. */
function* importNativeFile(bytes: Uint8Array, { createId, encoding }: ImportOptions): Job<ImportResult> {
  const text = yield* decodeInChunks(bytes, encoding);
  const storedProject = yield* readProject(text);
  const project = { ...storedProject, id: createId() };
  const dateReport = { matchCount: project.tasks.length, adjustedCount: 0, differences: [], uncertainTaskNames: [] };
  const outcome = { project, dateReport, warnings: listScheduleWarnings(storedProject) };
  return { outcomes: { keep: outcome, recalculate: outcome }, doModesDiffer: false };
}

function* importForeignFile(
  { name, bytes }: ImportedFile,
  readDraft: DraftReader,
  options: ImportOptions,
): Job<ImportResult> {
  const draft = yield* readDraft(bytes, options);
  const namedDraft = { ...draft, name: draft.name?.trim() || name.replace(EXTENSION, '') };
  return yield* importDraft(namedDraft, options);
}

/** Imports a file of any supported format. Throws `UnreadableFileError`, or a subclass that asks the user a question. */
export function* importFile(file: ImportedFile, options: ImportOptions): Job<FileImportResult> {
  const format = detectFormat(file);
  // Lets the progress screen paint before the first library call.
  yield;
  const job =
    format === 'gan' ? importNativeFile(file.bytes, options) : importForeignFile(file, DRAFT_READERS[format], options);
  const result = yield* estimateProgress(job, file.bytes.length / BYTES_PER_STEP[format]);
  const canChooseEncoding = ['csv', 'mpx', 'xer'].includes(format) || options.encoding !== undefined;
  return { ...result, format, formatLabel: FORMAT_LABELS[format], canChooseEncoding };
}
