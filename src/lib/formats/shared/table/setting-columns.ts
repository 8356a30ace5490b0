import type { OutputCell, OutputTable } from './output-table';
import { isFilled, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

export type SettingTable = Table<'setting' | 'value'>;

/** A setting's label and its value. */
export type Setting = [label: string, value: OutputCell];

export const SETTING_LABELS = {
  name: 'Name',
  start: 'Start',
  finishBy: 'Finish by',
  statusDate: 'Status date',
  currency: 'Currency',
  hoursPerDay: 'Hours per day',
  calendarName: 'Calendar',
  workingTime: 'Working time',
  baselineName: 'Baseline name',
  lagCalendar: 'Lag calendar',
  retainsLogic: 'Retained logic',
  constraintsOverrideLinks: 'Constraints override links',
  alapFloat: 'ALAP float',
  finishesAfterBreaks: 'Finishes after breaks',
};

export const DEFAULT_BASELINE_NAME = 'Baseline';

const HEADER_PREFIX = 'Setting: ';

function isSettingHeader(header: string): boolean {
  return header.toLowerCase().startsWith(HEADER_PREFIX.toLowerCase());
}

/** Gives a file of one table a column for each of `settings`, with the value in the first row. */
export function appendSettingColumns(table: OutputTable, settings: Setting[]): OutputTable {
  const columns = settings.map(([label]) => ({ header: HEADER_PREFIX + label, width: 16 }));
  const rows = table.rows.map((row, index) => row.concat(settings.map(([, value]) => (index === 0 ? value : null))));
  return { ...table, columns: table.columns.concat(columns), rows };
}

/** Reverses `appendSettingColumns`, also after the rows were sorted. */
export function extractSettings(table: Table<TableField>): {
  tasks: Table<TableField>;
  settings: SettingTable | null;
} {
  const { sheet, headers } = table;
  const indexes = headers.flatMap((header, index) => (isSettingHeader(header) ? [index] : []));
  if (indexes.length === 0) return { tasks: table, settings: null };
  const settingRows = indexes.flatMap((index): Row[] => {
    const row = table.rows.find(({ cells }) => isFilled(cells[index]));
    return row ? [{ number: row.number, cells: [headers[index].slice(HEADER_PREFIX.length), row.cells[index]] }] : [];
  });
  const rows = table.rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell, index) => (indexes.includes(index) ? undefined : cell)),
  }));
  return {
    tasks: { ...table, rows },
    settings: { sheet, headers: [], rows: settingRows, columnIndexes: { setting: 0, value: 1 } },
  };
}
