import { mapInBatches, type Job } from '../../../jobs/job';
import type { Calendar, ConstraintType } from '../../../model/types';
import type { TimeSpan } from '../../../text/parse-duration';
import { createTermLookup } from '../../../text/term-index';
import type { DraftBaselineEntry, DraftTask } from '../draft';
import { isEmptyValue, parseConstraintType, parsePinnedText } from '../terms/keywords';
import { findRangeMaximum, parseBooleanCell, parseDurationCell } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import { getHeaderStyle } from './match-headers';
import type { OutlineEntry } from './read-outline';
import { createProgressReader } from './read-progress';
import type { RowDates } from './read-row-dates';
import { createMoneyReader } from './read-task-costs';
import { getTaskTiming, toDraftDate } from './read-task-timing';
import type { TaskRow } from './select-task-rows';
import { getCell, getFieldText, getHeader, isFilled, type Cell, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

/** What the other readers found for the task rows. */
interface TaskSources {
  rows: TaskRow[];
  datesByRow: RowDates[];
  outline: OutlineEntry[];
  calendars: Calendar[];
  readCustomValues(row: Row): Record<string, string>;
}

export const BASELINE_KEY = 'baseline';

// An ID such as "A1010" is a code, and a long number comes from a database. A short one only numbers the rows.
const CODE_ID = /^[a-z][\w.-]*\d[\w.-]*/i;
const DATABASE_ID = /^\d{5,}$/;

export const findRowType = createTermLookup([
  ['milestone', 'Milestone, Finish milestone, Meilenstein, Jalon, Hito, Marco, Cardine'],
  ['start-milestone', 'Start milestone'],
  ['task', 'Task'],
  ['links', 'Level of effort, Hammock'],
  ['parent', 'WBS summary'],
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

/** Returns a task for each entry of `outline`, without its costs. */
export function* readTasks(table: Table<TableField>, sources: TaskSources, context: ReadContext): Job<DraftTask[]> {
  const { rows, datesByRow, outline, calendars, readCustomValues } = sources;
  const { style } = context;
  const reader = createCellReader(table, context);
  const { readValue, reportCell } = reader;
  const readProgress = createProgressReader(table, rows, reader, context);
  const readBaselineCost = createMoneyReader(table, 'baselineCost', context);
  const parseDuration = createDurationParser(table, 'duration', context);
  const parseRemainingDuration = createDurationParser(table, 'remainingDuration', context);
  const parseLevelingDelay = createDurationParser(table, 'levelingDelay', context);
  const parseBaselineDuration = createDurationParser(table, 'baselineDuration', context);
  const countsWholeDays = getHeaderStyle(getHeader(table, 'duration')).isElapsedByDefault ?? false;
  const calendarIds = new Set(calendars.map(({ id }) => id));

  function readDuration(row: Row): TimeSpan | undefined {
    const duration = readValue(row, 'duration', parseDuration);
    const text = getFieldText(table, row, 'duration');
    if (duration && findRangeMaximum(text) !== null) reportCell('duration-range', row, 'duration', text);
    return duration;
  }

  function readIdentifiers(row: Row): Pick<DraftTask, 'code' | 'externalId'> {
    const id = getFieldText(table, row, 'id');
    return {
      code: getFieldText(table, row, 'code') || CODE_ID.exec(id)?.[0],
      externalId: getFieldText(table, row, 'externalId') || DATABASE_ID.exec(id)?.[0],
    };
  }

  function readKind(row: Row): Pick<DraftTask, 'isMilestone' | 'isStartMilestone' | 'spanKind'> {
    const rowType = findRowType(getFieldText(table, row, 'type'));
    if (readValue(row, 'milestone', parseBooleanCell) || rowType === 'milestone') return { isMilestone: true };
    if (rowType === 'start-milestone') return { isMilestone: true, isStartMilestone: true };
    if (rowType === 'links' || rowType === 'parent') return { isMilestone: false, spanKind: rowType };
    return { isMilestone: rowType === 'task' ? false : undefined };
  }

  function readCalendarId(row: Row): string | undefined {
    const name = getFieldText(table, row, 'calendar');
    if (calendarIds.has(name)) return name;
    if (!isEmptyValue(name)) reportCell('unknown-calendar', row, 'calendar', name);
    return undefined;
  }

  function readConstraints(
    row: Row,
    dates: RowDates,
  ): Pick<DraftTask, 'constraintType' | 'constraintDate' | 'secondConstraint'> {
    const readType = (field: TableField): ConstraintType | undefined =>
      readValue(row, field, (cell) => parseConstraintType(String(cell)));
    const constraintDate = toDraftDate(dates.constraintDate, style);
    const type = readType('secondConstraintType');
    const date = toDraftDate(dates.secondConstraintDate, style);
    return {
      constraintType: readType('constraintType') ?? (constraintDate === undefined ? undefined : 'SNET'),
      constraintDate,
      secondConstraint: type === undefined || date === undefined ? undefined : { type, date },
    };
  }

  function readBaselineEntries(row: Row, dates: RowDates): DraftBaselineEntry[] | undefined {
    const start = toDraftDate(dates.baselineStart, style);
    const finish = toDraftDate(dates.baselineFinish, style);
    if (start === undefined || finish === undefined) return undefined;
    const durationDays = readValue(row, 'baselineDuration', parseBaselineDuration)?.value;
    return [{ baselineKey: BASELINE_KEY, start, finish, durationDays, cost: readBaselineCost(row) }];
  }

  return yield* mapInBatches(outline, ({ rowIndex, level }, index): DraftTask => {
    const row = rows[rowIndex];
    const dates = datesByRow[rowIndex];
    const isSummary = outline[index + 1]?.level > level;
    const timing = getTaskTiming(dates, readDuration(row), countsWholeDays, style);
    for (const field of dates.invalidFields) reportCell('invalid-cell', row, field, getFieldText(table, row, field));
    const remainingDays = readValue(row, 'remainingDuration', parseRemainingDuration)?.value;
    const from = toDraftDate(dates.remainingFrom, style);
    const remainingFraction =
      remainingDays !== undefined && timing.durationDays ? remainingDays / timing.durationDays : undefined;
    const kind = readKind(row);
    // The percent of a spanning task with no actual start is calculated, as that of a summary is.
    const isPercentCalculated = isSummary || (kind.spanKind !== undefined && dates.actualStart === undefined);
    const notes = getCell(table, row, 'notes');
    return {
      key: getTaskKey(rowIndex),
      name: row.name,
      outlineLevel: level,
      ...readIdentifiers(row),
      ...kind,
      ...timing,
      ...readConstraints(row, dates),
      areDatesUncertain: dates.isUncertain,
      isPinned: readValue(row, 'pinned', (cell) => parsePinnedText(String(cell))),
      isActive: readValue(row, 'active', parseBooleanCell),
      calendarId: readCalendarId(row),
      ignoresResourceCalendars: readValue(row, 'ignoresResourceCalendars', parseBooleanCell),
      deadline: toDraftDate(dates.deadline, style),
      levelingDelayDays: readValue(row, 'levelingDelay', parseLevelingDelay)?.value,
      percentComplete: isPercentCalculated ? undefined : readProgress(row, dates, remainingFraction),
      actualStart: toDraftDate(dates.actualStart, style),
      actualFinish: toDraftDate(dates.actualFinish, style),
      remainingWork: remainingDays === undefined || from === undefined ? undefined : { days: remainingDays, from },
      notes: isFilled(notes) ? String(notes) : undefined,
      customValues: readCustomValues(row),
      baselineEntries: readBaselineEntries(row, dates),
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
