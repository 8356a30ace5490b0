import { mapInBatches, type Job } from '../../../jobs/job';
import type { TimeSpan } from '../../../text/parse-duration';
import type { DraftBaseline, DraftTask } from '../draft';
import { parseBoolean, parseConstraintType } from '../terms/keywords';
import { createTermLookup } from '../../../text/term-index';
import { parseDurationCell, parseMoneyCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import { getHeaderStyle } from './match-headers';
import type { OutlineEntry } from './read-outline';
import { createProgressReader } from './read-progress';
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
    if (!spansByCell.has(cell)) spansByCell.set(cell, parseDurationCell(cell, columnStyle));
    return spansByCell.get(cell);
  };
}

/** Returns a task for each entry of `outline`. `fixedCost` and `actualFixedCost` still hold the whole of its costs. */
export function* readTasks(
  table: Table<TableField>,
  rows: TaskRow[],
  outline: OutlineEntry[],
  context: ReadContext,
): Job<DraftTask[]> {
  const { style } = context;
  const reader = createCellReader(table, context);
  const { readValue, readDate } = reader;
  const readProgress = createProgressReader(table, rows, reader, context);
  const parseDuration = createDurationParser(table, 'duration', context);
  const parseLevelingDelay = createDurationParser(table, 'levelingDelay', context);
  const parseBaselineDuration = createDurationParser(table, 'baselineDuration', context);

  function readBaseline(row: Row): DraftBaseline | undefined {
    const start = readDate(row, 'baselineStart')?.date;
    const finish = readDate(row, 'baselineFinish')?.date;
    if (start === undefined || finish === undefined) return undefined;
    const durationDays = readValue(row, 'baselineDuration', parseBaselineDuration)?.value;
    return { start, finish, durationDays, cost: readValue(row, 'baselineCost', parseMoneyCell) };
  }

  function readIsMilestone(row: Row): boolean | undefined {
    const rowType = findRowType(getFieldText(table, row, 'type'));
    if (readValue(row, 'milestone', (cell) => parseBoolean(getCellText(cell))) || rowType === 'milestone') return true;
    return rowType === 'task' ? false : undefined;
  }

  return yield* mapInBatches(outline, ({ rowIndex, level }): DraftTask => {
    const row = rows[rowIndex];
    const duration = readValue(row, 'duration', parseDuration);
    const { start, finish, durationDays } = getTaskTiming(
      readDate(row, 'start'),
      readDate(row, 'finish'),
      duration,
      style,
    );
    const constraintType = readValue(row, 'constraintType', (cell) => parseConstraintType(getCellText(cell)));
    const constraintDate = toDraftDate(readDate(row, 'constraintDate'), style);
    const deadline = readDate(row, 'deadline')?.date;
    const notes = getCell(table, row, 'notes');
    return {
      key: getTaskKey(rowIndex),
      name: row.name,
      outlineLevel: level,
      isMilestone: readIsMilestone(row),
      start,
      finish,
      durationDays,
      constraintType: constraintType ?? (constraintDate && 'SNET'),
      constraintDate,
      deadline: deadline === undefined ? undefined : { date: deadline },
      levelingDelayDays: readValue(row, 'levelingDelay', parseLevelingDelay)?.value,
      percentComplete: readProgress(row),
      actualStart: toDraftDate(readDate(row, 'actualStart'), style),
      actualFinish: toDraftDate(readDate(row, 'actualFinish'), style),
      notes: isFilled(notes) ? String(notes) : undefined,
      fixedCost: readValue(row, 'cost', parseMoneyCell),
      actualFixedCost: readValue(row, 'actualCost', parseMoneyCell),
      baseline: readBaseline(row),
    };
  });
}

/** Puts a summary above each run of top-level tasks with one value in the group column. An empty cell continues a run. */
export function insertGroupSummaries(
  table: Table<TableField>,
  rows: TaskRow[],
  outline: OutlineEntry[],
  tasks: DraftTask[],
): DraftTask[] {
  if (!('group' in table.columnIndexes)) return tasks;
  let currentGroup = '';
  return tasks.flatMap((task, index) => {
    const group =
      (task.outlineLevel === 1 && getFieldText(table, rows[outline[index].rowIndex], 'group')) || currentGroup;
    const summaries = group === currentGroup ? [] : [{ key: `group-${index}`, name: group, outlineLevel: 1 }];
    currentGroup = group;
    return [...summaries, group === '' ? task : { ...task, outlineLevel: task.outlineLevel + 1 }];
  });
}
