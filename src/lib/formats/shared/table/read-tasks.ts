import { mapInBatches, type Job } from '../../../jobs/job';
import type { TimeSpan } from '../../../text/parse-duration';
import type { DraftBaseline, DraftTask } from '../draft';
import { parseBoolean, parseConstraintType } from '../terms/keywords';
import { createTermLookup } from '../../../text/term-index';
import { findRangeMaximum, parseDurationCell, parseMoneyCell, scaleAmount } from './cell-parsers';
import { createCellReader, type CellParser, type ReadContext } from './cell-reader';
import { getMoneyFactor } from './detect-number-style';
import { getHeaderStyle } from './match-headers';
import type { OutlineEntry } from './read-outline';
import { createProgressReader } from './read-progress';
import type { RowDates } from './read-row-dates';
import { getTaskTiming, toDraftDate } from './read-task-timing';
import type { TaskRow } from './select-task-rows';
import { getCell, getCellText, getFieldText, getHeader, isFilled, type Cell, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

export const findRowType = createTermLookup([
  ['milestone', 'Milestone, Start milestone, Finish milestone, Meilenstein, Jalon, Hito, Marco, Cardine'],
  ['task', 'Task'],
  ['project', 'Project'],
] as const);

/** The key of the task in the row at `rowIndex`. The file's own IDs can be missing or repeated. */
export function getTaskKey(rowIndex: number): string {
  return String(rowIndex);
}

function createDurationParser(table: Table<TableField>, field: TableField, { style }: ReadContext) {
  const columnStyle = { ...style, ...getHeaderStyle(getHeader(table, field)) };
  // A plan repeats a few durations many times.
  const spansByCell = new Map<Cell, TimeSpan | null>();
  return (cell: Cell) => {
    if (!spansByCell.has(cell)) spansByCell.set(cell, parseDurationCell(findRangeMaximum(cell) ?? cell, columnStyle));
    return spansByCell.get(cell);
  };
}

function createMoneyParser(table: Table<TableField>, field: TableField): CellParser<number> {
  const factor = getMoneyFactor(getHeader(table, field));
  return (cell, style) => scaleAmount(parseMoneyCell(cell, style), factor);
}

/** Returns a task for each entry of `outline`. `fixedCost` and `actualFixedCost` still hold the whole of its costs. */
export function* readTasks(
  table: Table<TableField>,
  rows: TaskRow[],
  datesByRow: RowDates[],
  outline: OutlineEntry[],
  context: ReadContext,
): Job<DraftTask[]> {
  const { style } = context;
  const reader = createCellReader(table, context);
  const { readValue, reportCell } = reader;
  const readProgress = createProgressReader(table, rows, reader, context);
  const parseDuration = createDurationParser(table, 'duration', context);
  const parseLevelingDelay = createDurationParser(table, 'levelingDelay', context);
  const parseBaselineDuration = createDurationParser(table, 'baselineDuration', context);
  const parseCost = createMoneyParser(table, 'cost');
  const parseActualCost = createMoneyParser(table, 'actualCost');
  const parseBaselineCost = createMoneyParser(table, 'baselineCost');

  function readDuration(row: Row): TimeSpan | undefined {
    const duration = readValue(row, 'duration', parseDuration);
    const text = getFieldText(table, row, 'duration');
    if (duration && findRangeMaximum(text) !== null) reportCell('duration-range', row, 'duration', text);
    return duration;
  }

  function readBaseline(row: Row, dates: RowDates): DraftBaseline | undefined {
    const start = dates.baselineStart?.date;
    const finish = dates.baselineFinish?.date;
    if (start === undefined || finish === undefined) return undefined;
    const durationDays = readValue(row, 'baselineDuration', parseBaselineDuration)?.value;
    return { start, finish, durationDays, cost: readValue(row, 'baselineCost', parseBaselineCost) };
  }

  function readIsMilestone(row: Row): boolean | undefined {
    const rowType = findRowType(getFieldText(table, row, 'type'));
    if (readValue(row, 'milestone', (cell) => parseBoolean(getCellText(cell))) || rowType === 'milestone') return true;
    return rowType === 'task' ? false : undefined;
  }

  return yield* mapInBatches(outline, ({ rowIndex, level }, index): DraftTask => {
    const row = rows[rowIndex];
    const dates = datesByRow[rowIndex];
    const { start, finish, durationDays } = getTaskTiming(dates.start, dates.finish, readDuration(row), style);
    for (const field of dates.invalidFields) reportCell('invalid-cell', row, field, getFieldText(table, row, field));
    const constraintType = readValue(row, 'constraintType', (cell) => parseConstraintType(getCellText(cell)));
    const constraintDate = toDraftDate(dates.constraintDate, style);
    const deadline = dates.deadline?.date;
    const notes = getCell(table, row, 'notes');
    return {
      key: getTaskKey(rowIndex),
      name: row.name,
      outlineLevel: level,
      isMilestone: readIsMilestone(row),
      start,
      finish,
      areDatesUncertain: dates.isUncertain,
      durationDays,
      constraintType: constraintType ?? (constraintDate && 'SNET'),
      constraintDate,
      deadline: deadline === undefined ? undefined : { date: deadline },
      levelingDelayDays: readValue(row, 'levelingDelay', parseLevelingDelay)?.value,
      percentComplete: outline[index + 1]?.level > level ? undefined : readProgress(row, dates),
      actualStart: toDraftDate(dates.actualStart, style),
      actualFinish: toDraftDate(dates.actualFinish, style),
      notes: isFilled(notes) ? String(notes) : undefined,
      fixedCost: readValue(row, 'cost', parseCost),
      actualFixedCost: readValue(row, 'actualCost', parseActualCost),
      baseline: readBaseline(row, dates),
    };
  });
}

/** Puts a summary above each run of top-level tasks with one `groupName`. */
export function insertGroupSummaries(rows: TaskRow[], outline: OutlineEntry[], tasks: DraftTask[]): DraftTask[] {
  let currentGroup = '';
  return tasks.flatMap((task, index) => {
    const group = (task.outlineLevel === 1 && rows[outline[index].rowIndex].groupName) || currentGroup;
    const summaries = group === currentGroup ? [] : [{ key: `group-${index}`, name: group, outlineLevel: 1 }];
    currentGroup = group;
    return [...summaries, group === '' ? task : { ...task, outlineLevel: task.outlineLevel + 1 }];
  });
}
