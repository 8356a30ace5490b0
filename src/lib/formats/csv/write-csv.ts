import Papa from 'papaparse';

import { toIsoDate } from '../../calendar/epoch-day';
import { toStoredDate } from '../../calendar/instant';
import { mapInBatches } from '../../jobs/job';
import type { Project } from '../../model/types';
import { assignDistinctNames } from '../shared/file-ids';
import type { ProjectWriter } from '../shared/format-types';
import { listFormatLosses } from '../shared/losses/list-losses';
import { buildTaskTable } from '../shared/table/build-task-table';
import { guardFormula } from '../shared/table/formula-guard';
import { formatPercent, type OutputCell } from '../shared/table/output-table';
import { toResourceNameKey } from '../shared/table/read-resources';
import { appendSettingColumns } from '../shared/table/setting-columns';
import { encodeInChunks } from '../shared/text-codec';
import { CSV_CAPABILITIES } from './csv-losses';
import { listCsvSettings } from './list-csv-settings';

// Without it, Excel reads UTF-8 in the system's code page.
const BYTE_ORDER_MARK = '\ufeff';
// Spreadsheets in many locales split at these too.
const OTHER_DELIMITERS = /[;\t]/;
// One of these makes programs detect the file as binary.
const NULL_CHARACTERS = /\0/g;

function formatCell(cell: OutputCell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return guardFormula(cell.replace(NULL_CHARACTERS, ''));
  if (typeof cell === 'number') return String(cell);
  if (cell.kind === 'date') return toIsoDate(cell.value);
  if (cell.kind === 'time') return toStoredDate(cell.value).replace('T', ' ');
  return cell.kind === 'percent' ? formatPercent(cell.value) : String(cell.value);
}

function formatRow(cells: OutputCell[]): string {
  return `${Papa.unparse([cells.map(formatCell)], { quotes: (text: string) => OTHER_DELIMITERS.test(text) })}\r\n`;
}

/** A CSV file identifies resources by name, so two with one name would share the first one's rate. */
function renameDuplicateResources(project: Project): Project {
  const namesById = assignDistinctNames(project.resources, toResourceNameKey);
  if (project.resources.every(({ id, name }) => namesById.get(id) === name)) return project;
  return { ...project, resources: project.resources.map((item) => ({ ...item, name: namesById.get(item.id)! })) };
}

export const csvWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, CSV_CAPABILITIES),
  *write(sourceProject) {
    const project = renameDuplicateResources(sourceProject);
    const taskTable = yield* buildTaskTable(project, { isOnlyTable: true });
    const { columns, rows } = appendSettingColumns(taskTable, listCsvSettings(project));
    const lines = yield* mapInBatches(rows, formatRow);
    return yield* encodeInChunks(BYTE_ORDER_MARK + formatRow(columns.map(({ header }) => header)) + lines.join(''));
  },
};
