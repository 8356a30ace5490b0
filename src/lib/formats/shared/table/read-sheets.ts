import type { Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import type { ProjectDraft } from '../draft';
import type { DraftReadOptions } from '../format-types';
import { refuseViolation, UnreadableFileError } from '../unreadable-file-error';
import type { ReadContext } from './cell-reader';
import { createCustomColumnReader } from './custom-columns';
import { detectDateOrder } from './detect-date-order';
import { detectDurationStyle, listWorkingWeekdays } from './detect-duration-style';
import { detectCurrency, detectDecimalSeparator } from './detect-number-style';
import { fillMergedCells } from './fill-merged-cells';
import { flattenSections } from './flatten-sections';
import { inferCalendar } from './infer-calendar';
import { inheritParentDates } from './inherit-parent-dates';
import { mapTaskColumns } from './map-task-columns';
import { pinParentItems } from './pin-parent-items';
import { readAssignmentTable, readResourceColumns } from './read-assignments';
import { readCalendarTable } from './read-calendar-table';
import { readDependencies } from './read-dependencies';
import { readOutline } from './read-outline';
import { readResources } from './read-resources';
import { readRowDates } from './read-row-dates';
import { readSettings } from './read-settings';
import { readTaskCosts } from './read-task-costs';
import { BASELINE_KEY, findRowType, insertGroupSummaries, readTasks } from './read-tasks';
import { findRowsWithUnusedDates, isUnusedColumn, reportUnusedColumns } from './report-unused-columns';
import { selectTables } from './select-tables';
import { selectTaskRows, type TaskRow } from './select-task-rows';
import { DEFAULT_BASELINE_NAME } from './setting-columns';
import { getFieldText, type Sheet, type Table } from './sheet';
import type { TableField } from './table-fields';
import { createTableWarnings } from './table-warnings';
import { indexTaskReferences } from './task-references';

/** Recognizes Microsoft Project's row for the project itself: the only one at level 0, with ID or WBS code 0. */
function hasProjectSummaryRow(table: Table<TableField>, rows: TaskRow[]): boolean {
  const isZero = (row: TaskRow, field: TableField): boolean => getFieldText(table, row, field) === '0';
  const [firstRow, ...otherRows] = rows;
  if (otherRows.length === 0 || !(isZero(firstRow, 'id') || isZero(firstRow, 'wbs'))) return false;
  return isZero(firstRow, 'outlineLevel') && !otherRows.some((row) => isZero(row, 'outlineLevel'));
}

/** Maps the sheets of a workbook, or the one sheet of a CSV file, to a draft. */
export function* readSheets(sheets: Sheet[], options: DraftReadOptions): Job<ProjectDraft> {
  const warnings = createTableWarnings();
  const baseContext: Omit<ReadContext, 'style'> = { warnings, options, guesses: [] };
  const tables = yield* selectTables(sheets, baseContext);
  const { table: mappedTable, summary } = mapTaskColumns(flattenSections(tables.tasks), options.columnMapping);
  const table = fillMergedCells(mappedTable);
  const allRows = yield* selectTaskRows(table, warnings);
  const hasSummaryRow = hasProjectSummaryRow(table, allRows);
  const rows = hasSummaryRow ? allRows.slice(1) : allRows;
  refuseViolation(findCountViolation({ taskCount: rows.length }));
  // An export of an empty project has no tasks either, but it has settings.
  if (rows.length === 0 && tables.settings === null) throw new UnreadableFileError('It has no tasks under its header.');

  const dateOrder = options.dateOrder ?? (yield* detectDateOrder({ ...table, rows }, options.today));
  const fileStyle = { dateOrder, decimalSeparator: detectDecimalSeparator(table), currency: detectCurrency(table) };
  const { defaultCalendar } = options;
  const hasRates = tables.resources !== null || 'resourceRates' in table.columnIndexes;
  const settingContext = {
    ...baseContext,
    style: { ...fileStyle, ...detectDurationStyle({}, defaultCalendar, hasRates) },
  };
  const {
    baselineName = DEFAULT_BASELINE_NAME,
    workingTime,
    ...settings
  } = readSettings(tables.settings, settingContext);
  const calendarSheet = yield* readCalendarTable(tables.calendar, settingContext);
  const calendars = (workingTime ?? calendarSheet).calendars;
  const durationStyle = detectDurationStyle({ ...settings, calendars }, defaultCalendar, hasRates);
  const style = { ...fileStyle, ...durationStyle, hasWorkingTimes: calendars.length > 0 };
  const context: ReadContext = { ...baseContext, style };

  const references = yield* indexTaskReferences(table, rows);
  const outline = yield* readOutline(table, rows, references, context);
  const statedDates = yield* readRowDates(table, rows, context);
  const unusedColumns = summary.columns.filter(isUnusedColumn);
  // An unused column of dates can be the start or the finish that the table otherwise lacks.
  if (!statedDates.some(({ start }) => start) || !statedDates.some(({ finish }) => finish)) {
    for (const rowIndex of findRowsWithUnusedDates(unusedColumns, rows)) statedDates[rowIndex].isUncertain = true;
  }
  const datesByRow = inheritParentDates(rows, statedDates, outline, warnings);
  const { customFields, readCustomValues } = createCustomColumnReader(summary.columns);
  const tasks = yield* readTasks(table, { rows, datesByRow, outline, calendars, readCustomValues }, context);
  pinParentItems(table, tasks, warnings);
  const dependencies = yield* readDependencies(table, tables.links, { rows, datesByRow, references }, context);
  reportUnusedColumns(unusedColumns, { rows, references, outline, dependencies }, warnings);
  const registry = yield* readResources(tables, calendarSheet.rulesByResource, context);
  const listed = yield* readAssignmentTable(tables.assignments, references, registry, context);
  const named = yield* readResourceColumns(table, rows, registry, listed, context);
  const assignments = listed.concat(named);
  for (const resource of registry.resources) resource.calendar ??= workingTime?.rulesByResource.get(resource.name);
  yield* readTaskCosts(table, rows, { tasks, assignments }, context);
  if (calendars.length === 0) {
    calendars.push(yield* inferCalendar(tasks, listWorkingWeekdays(defaultCalendar), style.hoursPerDay, warnings));
  }

  const isFirstRowTheProject =
    hasSummaryRow || findRowType(rows[0] ? getFieldText(table, rows[0], 'type') : '') === 'project';
  return {
    ...settings,
    name: settings.name ?? (isFirstRowTheProject ? allRows[0].name : undefined),
    currency: settings.currency ?? style.currency,
    hoursPerDay: style.hoursPerDay,
    calendars,
    customFields,
    baselines: [{ key: BASELINE_KEY, name: baselineName }],
    tasks: insertGroupSummaries(rows, outline, tasks),
    dependencies,
    resources: registry.resources,
    assignments,
    warnings: warnings.list(),
    table: { ...summary, guesses: context.guesses },
  };
}
