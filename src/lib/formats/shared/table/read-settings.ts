import { LAG_CALENDARS, type ScheduleOptions, type StoredDate } from '../../../model/types';
import { normalizeTerm } from '../../../text/term-index';
import type { ProjectDraft } from '../draft';
import { parseBooleanCell, parseNumberCell } from './cell-parsers';
import { createCellReader, type CellParser, type ReadContext } from './cell-reader';
import { formatParsedDate } from './read-task-timing';
import { SETTING_LABELS, type SettingTable } from './setting-columns';
import { getFieldText, type Cell, type Row } from './sheet';
import { parseWorkingTime, type FileCalendars } from './working-time-text';

type SettingName = keyof typeof SETTING_LABELS;

type FileSettings = Pick<
  ProjectDraft,
  'name' | 'start' | 'finishBy' | 'statusDate' | 'currency' | 'hoursPerDay' | 'calendarId' | 'options'
> & { baselineName?: string; workingTime?: FileCalendars };

const MISSING_ROW: Row = { number: 0, cells: [] };

function createChoiceParser<Value extends string>(values: readonly Value[]): CellParser<Value> {
  return (cell: Cell) => values.find((value) => value === String(cell).toLowerCase());
}

/** Reads the Project sheet of an exported workbook, or the setting columns of an exported CSV file. */
export function readSettings(table: SettingTable | null, context: ReadContext): FileSettings {
  if (table === null) return {};
  const reader = createCellReader(table, context);
  const rowsByLabel = new Map(table.rows.map((row) => [normalizeTerm(getFieldText(table, row, 'setting')), row]));
  const getRow = (name: SettingName): Row => rowsByLabel.get(normalizeTerm(SETTING_LABELS[name])) ?? MISSING_ROW;
  const readText = (name: SettingName): string | undefined => getFieldText(table, getRow(name), 'value') || undefined;
  const readValue = <Value>(name: SettingName, parseCell: CellParser<Value>): Value | undefined =>
    reader.readValue(getRow(name), 'value', parseCell);
  function readDate(name: SettingName): StoredDate | undefined {
    const parsedDate = reader.readDate(getRow(name), 'value');
    return parsedDate && formatParsedDate(parsedDate);
  }

  const options: Partial<ScheduleOptions> = {
    lagCalendar: readValue('lagCalendar', createChoiceParser(LAG_CALENDARS)),
    retainsLogic: readValue('retainsLogic', parseBooleanCell),
    constraintsOverrideLinks: readValue('constraintsOverrideLinks', parseBooleanCell),
    alapFloat: readValue('alapFloat', createChoiceParser(['total', 'free'] as const)),
    finishesAfterBreaks: readValue('finishesAfterBreaks', parseBooleanCell),
  };
  // The same default as in `scheduleOptionsSchema`.
  if (options.constraintsOverrideLinks === false) options.finishesAfterBreaks ??= true;
  return {
    name: readText('name'),
    start: readDate('start'),
    finishBy: readDate('finishBy'),
    statusDate: readDate('statusDate'),
    currency: readText('currency'),
    hoursPerDay: readValue('hoursPerDay', (cell, style) => {
      const hours = parseNumberCell(cell, style);
      return hours !== null && hours > 0 && hours <= 24 ? hours : null;
    }),
    workingTime: readValue('workingTime', () => parseWorkingTime(readText('workingTime')!)),
    calendarId: readText('calendarName'),
    options: Object.fromEntries(Object.entries(options).filter(([, value]) => value !== undefined)),
    baselineName: readText('baselineName'),
  };
}
