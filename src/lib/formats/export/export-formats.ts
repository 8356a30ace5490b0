import { estimateProgress, type Job } from '../../jobs/job';
import type { Project } from '../../model/types';
import { csvWriter } from '../csv/write-csv';
import { ganWriter } from '../gan/gan-document';
import { ganttProjectWriter } from '../ganttproject/write-ganttproject';
import { mpxWriter } from '../mpx/write-mpx';
import { mspdiWriter } from '../mspdi/write-mspdi';
import { plannerWriter } from '../planner/write-planner';
import { FORMAT_LABELS, type FormatId } from '../shared/format-labels';
import type { ProjectWriter } from '../shared/format-types';
import { xlsxWriter } from '../xlsx/write-xlsx';

/** The formats that are written as well as read. */
export type ExportFormatId = Exclude<FormatId, 'mpp' | 'xer' | 'p6xml'>;

export interface ExportFormat {
  id: ExportFormatId;
  label: string;
  /** Without the leading dot. */
  extension: string;
  mimeType: string;
  writer: ProjectWriter;
}

function defineFormat(id: ExportFormatId, extension: string, mimeType: string, writer: ProjectWriter): ExportFormat {
  return { id, label: FORMAT_LABELS[id], extension, mimeType, writer };
}

export const EXPORT_FORMATS: readonly ExportFormat[] = [
  defineFormat('gan', 'gan', 'application/octet-stream', ganWriter),
  defineFormat('mspdi', 'xml', 'application/xml', mspdiWriter),
  defineFormat('mpx', 'mpx', 'application/x-project', mpxWriter),
  defineFormat('planner', 'planner', 'application/x-planner', plannerWriter),
  defineFormat('ganttproject', 'ganttproject.gan', 'application/x-ganttproject', ganttProjectWriter),
  defineFormat('xlsx', 'xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', xlsxWriter),
  defineFormat('csv', 'csv', 'text/csv', csvWriter),
];

/** How many tasks of a typical plan one step of its export handles. Only the progress bar depends on it. */
const TASKS_PER_STEP: Record<ExportFormatId, number> = {
  gan: 100,
  mspdi: 5,
  mpx: 45,
  planner: 12,
  ganttproject: 16,
  xlsx: 4,
  csv: 16,
};

export function exportFile(project: Project, { id, writer }: ExportFormat): Job<Uint8Array> {
  return estimateProgress(writer.write(project), project.tasks.length / TASKS_PER_STEP[id]);
}

/** Returns the format with the longest extension that `fileName` ends in, or undefined. */
export function findExportFormat(fileName: string): ExportFormat | undefined {
  return EXPORT_FORMATS.filter(({ extension }) => fileName.toLowerCase().endsWith(`.${extension}`)).sort(
    (first, second) => second.extension.length - first.extension.length,
  )[0];
}
