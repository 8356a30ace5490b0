import { toDays } from '../../../calendar/durations';
import { toEpochDay } from '../../../calendar/epoch-day';
import type { Job } from '../../../jobs/job';
import { getOutline, getWbsCodes } from '../../../model/outline';
import type { DateRange, Project, SpanKind, Task, TaskType } from '../../../model/types';
import { getSchedule } from '../../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../../schedule/types';
import { CONSTRAINT_LABELS } from '../../../text/labels';
import { formatFileDecimal, listTaskLinks } from '../file-values';
import { formatPredecessor } from '../terms/predecessor-text';
import { getCalendarNames } from './build-calendar-table';
import { listBaselineColumns, listCostColumns, listResourceColumns } from './build-cost-columns';
import { listCustomHeaders } from './custom-columns';
import {
  buildOutputTable,
  DATE_WIDTH,
  roundCellNumber,
  toDateCell,
  toFlagCell,
  type OutputCell,
  type OutputColumn,
  type OutputTable,
} from './output-table';

type TaskColumn = OutputColumn<ScheduledTask>;

const TYPE_LABELS: Record<TaskType, string> = { task: 'Task', milestone: 'Milestone', summary: 'Summary' };
const SPAN_LABELS: Record<SpanKind, string> = { links: 'Level of effort', parent: 'WBS summary' };

/** Returns the predecessor list of each task, by task index. */
export function formatPredecessorLists(project: Project): string[] {
  return listTaskLinks(getSchedule(project), 'successor').map((links) => links.map(formatPredecessor).join(';'));
}

/** Returns the pinned dates of a task that shows them, and null when it has none or progress has moved it. */
export function findShownPinnedDates({ task: { pinnedDates }, startDay, finishDay }: ScheduledTask): DateRange | null {
  const isShown =
    pinnedDates !== null && toEpochDay(pinnedDates.start) === startDay && toEpochDay(pinnedDates.finish) === finishDay;
  return isShown ? pinnedDates : null;
}

function getTypeLabel({ type, spanKind, isStartMilestone }: Task): string {
  if (type === 'milestone' && isStartMilestone) return 'Start milestone';
  return spanKind === null ? TYPE_LABELS[type] : SPAN_LABELS[spanKind];
}

function toDurationCell(days: number, { isElapsed }: Task): OutputCell {
  return isElapsed && days > 0 ? `${formatFileDecimal(days)} edays` : roundCellNumber(days);
}

function listScheduleColumns(project: Project): TaskColumn[] {
  const { levels } = getOutline(project.tasks);
  const predecessorLists = formatPredecessorLists(project);
  const wbsCodes = getWbsCodes(project.tasks);
  const toDaysCell = (minutes: number | null): OutputCell =>
    minutes === null ? null : roundCellNumber(toDays(project, minutes));
  return [
    { header: 'ID', width: 8, getCell: ({ index }) => index + 1 },
    { header: 'WBS', width: 9, getCell: ({ index }) => wbsCodes[index] },
    { header: 'Code', width: 12, isOptional: true, getCell: ({ task }) => task.code },
    { header: 'Name', width: 44, isIndented: true, getCell: ({ task }) => task.name },
    {
      header: 'Duration (days)',
      width: 12,
      getCell: ({ task, isSummary, durationMinutes }) =>
        isSummary ? toDaysCell(durationMinutes) : toDurationCell(task.durationDays, task),
    },
    {
      header: 'Start',
      width: DATE_WIDTH,
      getCell: (node) => toDateCell(findShownPinnedDates(node)?.start ?? node.startDay),
    },
    {
      header: 'Finish',
      width: DATE_WIDTH,
      getCell: (node) => toDateCell(findShownPinnedDates(node)?.finish ?? node.finishDay),
    },
    { header: 'Predecessors', width: 16, getCell: ({ index }) => predecessorLists[index] || null },
    {
      header: '% Complete',
      width: 14,
      getCell: ({ percentComplete }) => ({ kind: 'percent', value: percentComplete / 100 }),
    },
    { header: 'Type', width: 15, getCell: ({ task }) => getTypeLabel(task) },
    { header: 'Outline Level', width: 10, getCell: ({ index }) => levels[index] },
    { header: 'Total Float (days)', width: 12, getCell: ({ totalFloatMinutes }) => toDaysCell(totalFloatMinutes) },
    { header: 'Critical', width: 10, getCell: ({ isCritical }) => (isCritical ? 'Yes' : 'No') },
  ];
}

const CONSTRAINT_AND_PROGRESS_COLUMNS: TaskColumn[] = [
  { header: 'Pinned', width: 10, getCell: ({ task }) => toFlagCell(task.pinnedDates !== null) },
  { header: 'Active', width: 10, getCell: ({ task }) => (task.isActive ? null : 'No') },
  {
    header: 'Constraint Type',
    width: 22,
    getCell: ({ task }) => (task.constraintType === 'ASAP' ? null : CONSTRAINT_LABELS[task.constraintType]),
  },
  { header: 'Constraint Date', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.constraintDate) },
  {
    header: 'Second Constraint Type',
    width: 22,
    getCell: ({ task }) => task.secondConstraint && CONSTRAINT_LABELS[task.secondConstraint.type],
  },
  {
    header: 'Second Constraint Date',
    width: DATE_WIDTH,
    getCell: ({ task }) => toDateCell(task.secondConstraint?.date),
  },
  { header: 'Deadline', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.deadline) },
  {
    header: 'Leveling Delay (days)',
    width: 14,
    getCell: ({ task }) => roundCellNumber(task.levelingDelayDays) || null,
  },
  { header: 'Actual Start', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.actualStart) },
  { header: 'Actual Finish', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.actualFinish) },
  {
    header: 'Remaining Duration (days)',
    width: 14,
    getCell: ({ task }) => task.remainingWork && toDurationCell(task.remainingWork.days, task),
  },
  { header: 'Remaining From', width: DATE_WIDTH, getCell: ({ task }) => toDateCell(task.remainingWork?.from) },
  { header: 'Ignore Resource Calendars', width: 16, getCell: ({ task }) => toFlagCell(task.ignoresResourceCalendars) },
];

function createCalendarColumn(project: Project): TaskColumn {
  const namesById = getCalendarNames(project);
  return { header: 'Task Calendar', width: 20, getCell: ({ task }) => namesById.get(task.calendarId ?? '') ?? null };
}

/** A field with no values keeps its column, under a header that an import recognizes as a custom field. */
function listCustomColumns({ customFields, tasks }: Project): TaskColumn[] {
  const headers = listCustomHeaders(customFields, tasks);
  return customFields.map(({ id }, index) => ({
    header: headers[index],
    width: 20,
    getCell: ({ task }) => task.customValues[id] ?? null,
  }));
}

/** Returns one row for each task. `isOnlyTable` is for a file with no tables of resources and assignments. */
export function* buildTaskTable(project: Project, { isOnlyTable }: { isOnlyTable: boolean }): Job<OutputTable> {
  const { tasks } = getSchedule(project);
  yield;
  const optionalColumns: TaskColumn[] = [
    ...CONSTRAINT_AND_PROGRESS_COLUMNS,
    createCalendarColumn(project),
    ...listResourceColumns(project, isOnlyTable),
    ...listCostColumns(project),
    ...listBaselineColumns(project),
    { header: 'External ID', width: 12, getCell: ({ task }) => task.externalId },
    { header: 'Notes', width: 50, getCell: ({ task }) => task.notes || null },
  ];
  const columns = [
    ...listScheduleColumns(project),
    ...optionalColumns.map((column) => ({ isOptional: true, ...column })),
    ...listCustomColumns(project),
  ];
  const table = yield* buildOutputTable('Tasks', columns, tasks);
  return { ...table, outlineLevels: getOutline(project.tasks).levels };
}
