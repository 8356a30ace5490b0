import { scaleProgress, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import { createCalendar } from '../../../model/records';
import { getDurationStyle } from '../../../text/parse-duration';
import type { ProjectDraft } from '../draft';
import type { DraftReadOptions } from '../project-reader';
import { refuseViolation, UnreadableFileError } from '../unreadable-file-error';
import type { ReadContext } from './cell-reader';
import { detectDateOrder } from './detect-date-order';
import { detectCurrency, detectDecimalSeparator } from './detect-number-style';
import { fillMergedCells } from './fill-merged-cells';
import { flattenSections } from './flatten-sections';
import { inheritParentDates } from './inherit-parent-dates';
import { inferCalendar } from './infer-calendar';
import { mapTaskColumns } from './map-task-columns';
import { readAssignmentTable, readResourceColumns } from './read-assignments';
import { readDependencies } from './read-dependencies';
import { readOutline } from './read-outline';
import { readProjectTables } from './read-project-tables';
import { readResources } from './read-resources';
import { readRowDates } from './read-row-dates';
import { findRowsWithUnusedDates, reportUnusedColumns } from './report-unused-columns';
import { findRowType, insertGroupSummaries, readTasks } from './read-tasks';
import { selectTables } from './select-tables';
import { selectTaskRows, type TaskRow } from './select-task-rows';
import { deduplicateTaskCosts } from './deduplicate-task-costs';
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
  const allRows = yield* scaleProgress(selectTaskRows(table, warnings), 0, 0.1);
  const hasSummaryRow = hasProjectSummaryRow(table, allRows);
  const rows = hasSummaryRow ? allRows.slice(1) : allRows;
  refuseViolation(findCountViolation({ taskCount: rows.length }));
  // An export of an empty project has no tasks either, but it has settings.
  if (rows.length === 0 && tables.settings === null) throw new UnreadableFileError('It has no tasks under its header.');

  const dateOrder =
    options.dateOrder ?? (yield* scaleProgress(detectDateOrder({ ...table, rows }, options.today), 0.1, 0.2));
  const fileStyle = { dateOrder, decimalSeparator: detectDecimalSeparator(table), currency: detectCurrency(table) };
  const standardStyle = { ...fileStyle, ...getDurationStyle(createCalendar()) };
  const project = readProjectTables(tables, { ...baseContext, style: standardStyle });
  const style = project.calendar ? { ...fileStyle, ...getDurationStyle(project.calendar) } : standardStyle;
  const context: ReadContext = { ...baseContext, style };

  const references = yield* scaleProgress(indexTaskReferences(table, rows), 0.2, 0.2);
  const outline = yield* scaleProgress(readOutline(table, rows, references, context), 0.3, 0.3);
  const statedDates = yield* scaleProgress(readRowDates(table, rows, context), 0.3, 0.4);
  const unusedColumns = summary.columns.filter(({ field }) => field === null);
  // An unused column of dates can be the start or the finish that the table otherwise lacks.
  if (!statedDates.some(({ start }) => start) || !statedDates.some(({ finish }) => finish)) {
    for (const rowIndex of findRowsWithUnusedDates(unusedColumns, rows)) statedDates[rowIndex].isUncertain = true;
  }
  const datesByRow = inheritParentDates(rows, statedDates, outline, warnings);
  const tasks = yield* scaleProgress(readTasks(table, rows, datesByRow, outline, context), 0.4, 0.6);
  const linkJob = readDependencies(table, tables.links, { rows, datesByRow, references }, context);
  const dependencies = yield* scaleProgress(linkJob, 0.6, 0.8);
  reportUnusedColumns(unusedColumns, { rows, references, outline, dependencies }, warnings);
  const registry = yield* scaleProgress(readResources(tables, context), 0.8, 0.8);
  const listed = yield* scaleProgress(readAssignmentTable(tables.assignments, references, registry, context), 0.8, 0.9);
  const named = yield* scaleProgress(readResourceColumns(table, rows, registry, listed, context), 0.9, 0.9);
  const calendar = project.calendar ?? (yield* scaleProgress(inferCalendar(tasks, warnings), 0.95, 0.95));

  const isFirstRowTheProject =
    hasSummaryRow || findRowType(rows[0] ? getFieldText(table, rows[0], 'type') : '') === 'project';
  const draft: ProjectDraft = {
    ...project,
    name: project.name ?? (isFirstRowTheProject ? allRows[0].name : undefined),
    currency: project.currency ?? style.currency,
    calendar,
    tasks: insertGroupSummaries(rows, outline, tasks),
    dependencies,
    resources: registry.resources,
    assignments: listed.concat(named),
    warnings: warnings.list(),
    table: { ...summary, guesses: context.guesses },
  };
  deduplicateTaskCosts(draft);
  return draft;
}
