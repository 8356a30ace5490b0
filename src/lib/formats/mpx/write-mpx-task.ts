import { getBaselineSpans } from '../../analysis/baseline-variance';
import { getAssignmentCost } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { toDays, toMinutes } from '../../calendar/durations';
import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { toStartInstant } from '../../calendar/instant';
import { getTaskAssignments } from '../../model/assignment-index';
import { getOutline, getWbsCodes } from '../../model/outline';
import { getActiveBaseline } from '../../model/records';
import type { BaselineTask, ConstraintType, CustomField, Project, StoredDate, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { assignFileIds } from '../shared/file-ids';
import {
  countSpanMinutes,
  getWrittenConstraint,
  getWrittenFinish,
  getWrittenStart,
  listFileTimes,
} from '../shared/file-timing';
import { formatFileDecimal, getFileCosts, listTaskLinks } from '../shared/file-values';
import { formatPredecessor } from '../shared/terms/predecessor-text';
import {
  formatBoolean,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatText,
  formatWork,
  SEPARATOR,
  type MpxRow,
} from './format-mpx-values';
import { CUSTOM_TEXT_FIELDS, MIN_UNIQUE_ID, RECORD, STATUS_DATE_FLAG, type TaskField } from './mpx-fields';

/** The file's IDs of each work resource, by resource ID. */
type ResourceIds = Map<string, { id: number; uniqueId: number }>;

interface WriteContext {
  project: Project;
  /** The columns of the task table. */
  fields: TaskField[];
  textFields: { field: TaskField; customField: CustomField }[];
  /** Incoming, by task index. */
  links: (readonly Link[])[];
  uniqueIds: number[];
  baselinesByTaskId: Map<string, BaselineTask>;
  resourceIds: ResourceIds;
}

type TaskValues = Partial<Record<TaskField, string | number>>;

const WRITTEN_TASK_FIELDS: TaskField[] = [
  'ID',
  'Unique ID',
  'Name',
  'WBS',
  'Outline Level',
  'Summary',
  'Milestone',
  'Fixed',
  'Duration',
  'Start',
  'Finish',
  'Predecessors',
  'Constraint Type',
  'Constraint Date',
  'Delay',
  'Total Slack',
  'Critical',
  '% Complete',
  'Actual Start',
  'Actual Finish',
  'Remaining Duration',
  'Resume',
  'Work',
  'Cost',
  'Fixed Cost',
  'Actual Cost',
  'Baseline Start',
  'Baseline Finish',
  'Baseline Duration',
  'Baseline Cost',
  STATUS_DATE_FLAG,
];

const CONSTRAINT_NAMES: Record<ConstraintType, string> = {
  ASAP: 'As Soon As Possible',
  ALAP: 'As Late As Possible',
  SNET: 'Start No Earlier Than',
  SNLT: 'Start No Later Than',
  FNET: 'Finish No Earlier Than',
  FNLT: 'Finish No Later Than',
  MSO: 'Must Start On',
  MFO: 'Must Finish On',
};

export function createWriteContext(project: Project, resourceIds: ResourceIds): WriteContext {
  const textFields = project.customFields
    .slice(0, CUSTOM_TEXT_FIELDS.length)
    .map((customField, index) => ({ field: CUSTOM_TEXT_FIELDS[index], customField }));
  return {
    project,
    fields: [...WRITTEN_TASK_FIELDS, ...textFields.map(({ field }) => field)],
    textFields,
    links: listTaskLinks(getSchedule(project), 'successor'),
    uniqueIds: assignFileIds(project.tasks, MIN_UNIQUE_ID),
    baselinesByTaskId: new Map(getActiveBaseline(project)?.tasks.map((saved) => [saved.taskId, saved])),
    resourceIds,
  };
}

/** A `date` with no time is written at the start or the end of the working time of its day. */
function formatStoredDate({ timing: { workingTime } }: ScheduledTask, date: StoredDate, isEnd: boolean): string {
  if (hasTime(date)) return formatDateTime(toStartInstant(date));
  return formatDateTime((isEnd ? workingTime.getDayEndInstant : workingTime.getDayStartInstant)(toEpochDay(date)));
}

/** Returns false for a task that MPX would put on other calendars, or whose dates do not follow from its duration. */
export function keepsDuration(task: Task): boolean {
  if (task.isElapsed || task.type === 'milestone') return true;
  return (
    task.calendarId === null && !task.ignoresResourceCalendars && task.spanKind === null && task.pinnedDates === null
  );
}

/** Returns the task's own duration, or else the one that gives it the same dates. */
function getDurationDays(project: Project, node: ScheduledTask): number {
  if (node.isSummary) return toDays(project, node.durationMinutes);
  if (keepsDuration(node.task)) return node.task.durationDays;
  return toDays(project, countSpanMinutes(listFileTimes(project, node.task), node));
}

/** Where a rule that MPX lacks sets the start, other programs need a constraint in its place. */
function getConstraintValues(node: ScheduledTask): TaskValues {
  const { task, driver, isSummary } = node;
  const start = formatDateTime(getWrittenStart(node));
  if (!isSummary && (driver.kind === 'span' || (task.pinnedDates !== null && task.actualStart === null))) {
    return { 'Constraint Type': CONSTRAINT_NAMES.MSO, 'Constraint Date': start };
  }
  if (driver.kind === 'status-date' && task.constraintType === 'ASAP') {
    return {
      'Constraint Type': CONSTRAINT_NAMES.SNET,
      'Constraint Date': start,
      [STATUS_DATE_FLAG]: formatBoolean(true),
    };
  }
  const { constraintType: type, constraintDate: date } = task;
  return {
    'Constraint Type': CONSTRAINT_NAMES[type],
    'Constraint Date': date === null ? undefined : formatDateTime(getWrittenConstraint(node, { type, date })),
  };
}

/** A leveling delay is stored as the elapsed time that ends at the task's start. */
function formatDelay(project: Project, { task, startInstant }: ScheduledTask): string | undefined {
  const delayMinutes = toMinutes(project, task.levelingDelayDays);
  if (delayMinutes === 0) return undefined;
  const { toOffset, getStartInstant } = getSchedule(project).workingTime;
  const elapsedMinutes = startInstant - getStartInstant(toOffset(startInstant) - delayMinutes);
  return formatDuration(toDays(project, elapsedMinutes, true), true);
}

function getRemainingWorkValues(node: ScheduledTask): TaskValues {
  const { remainingWork, isElapsed } = node.task;
  if (remainingWork === null || !keepsDuration(node.task)) return {};
  return {
    'Remaining Duration': formatDuration(remainingWork.days, isElapsed),
    Resume: formatDateTime(toStartInstant(remainingWork.from)),
  };
}

function getBaselineValues({ project, baselinesByTaskId }: WriteContext, node: ScheduledTask): TaskValues {
  if (node.isSummary) {
    const span = getBaselineSpans(project)[node.index];
    const { getDayStartInstant, getDayEndInstant } = node.timing.workingTime;
    const saved = baselinesByTaskId.get(node.task.id);
    return span === null
      ? {}
      : {
          'Baseline Start': formatDateTime(getDayStartInstant(span.startDay)),
          'Baseline Finish': formatDateTime(getDayEndInstant(span.finishDay)),
          'Baseline Cost': saved && formatMoney(sumBaselineCosts(project, baselinesByTaskId, node), project.currency),
        };
  }
  const saved = baselinesByTaskId.get(node.task.id);
  if (saved === undefined) return {};
  return {
    'Baseline Start': formatStoredDate(node, saved.start, false),
    'Baseline Finish': formatStoredDate(node, saved.finish, saved.durationDays !== 0),
    'Baseline Duration': formatDuration(saved.durationDays),
    'Baseline Cost': formatMoney(saved.cost, project.currency),
  };
}

function sumBaselineCosts({ tasks }: Project, entries: Map<string, BaselineTask>, { index }: ScheduledTask): number {
  const subtree = tasks.slice(index, getOutline(tasks).subtreeEndIndexes[index]);
  return subtree.reduce((total, { id }) => total + (entries.get(id)?.cost ?? 0), 0);
}

/** Returns the assignment records of work resources. What other resources cost becomes the task's fixed cost. */
function buildAssignments(
  context: WriteContext,
  node: ScheduledTask,
  dates: TaskValues,
): { rows: MpxRow[]; values: TaskValues } {
  const { project, resourceIds } = context;
  const formatAmount = (amount: number | null) => (amount === null ? undefined : formatMoney(amount, project.currency));
  const rows: MpxRow[] = [];
  let workMinutes = 0;
  let { fixedCost, actualFixedCost: totalActualCost } = node.task;
  for (const assignment of getTaskAssignments(project, node.task.id)) {
    const { resourceId, units, actualCost } = assignment;
    const cost = getAssignmentCost(project, assignment);
    if (actualCost !== null) totalActualCost = (totalActualCost ?? 0) + actualCost;
    const ids = resourceIds.get(resourceId);
    if (ids === undefined) {
      fixedCost += cost;
      continue;
    }
    const minutes = getWorkMinutes(project, assignment);
    workMinutes += minutes;
    const work = [formatWork(minutes), undefined, formatWork((minutes * node.percentComplete) / 100), undefined];
    const costs = [formatAmount(cost), undefined, formatAmount(actualCost)];
    rows.push([
      RECORD.assignment,
      ids.id,
      formatFileDecimal(units),
      ...work,
      ...costs,
      dates.Start,
      dates.Finish,
      undefined,
      ids.uniqueId,
    ]);
  }
  const values = {
    Work: node.isSummary ? undefined : formatWork(workMinutes),
    Cost: formatAmount(getFileCosts(project)[node.index]),
    'Fixed Cost': formatAmount(fixedCost),
    'Actual Cost': formatAmount(totalActualCost),
  };
  return { rows, values };
}

/** Returns the task's record, followed by those of its notes and assignments. */
export function buildTaskRows(context: WriteContext, node: ScheduledTask): MpxRow[] {
  const { project, links } = context;
  const { index, task, isSummary, totalFloatMinutes } = node;
  const dates = { Start: formatDateTime(getWrittenStart(node)), Finish: formatDateTime(getWrittenFinish(node)) };
  const assignments = buildAssignments(context, node, dates);
  const values: TaskValues = {
    ID: index + 1,
    'Unique ID': context.uniqueIds[index],
    Name: formatText(task.name),
    WBS: task.code === null ? getWbsCodes(project.tasks)[index] : formatText(task.code),
    'Outline Level': getOutline(project.tasks).levels[index],
    Summary: formatBoolean(isSummary),
    Milestone: formatBoolean(task.type === 'milestone'),
    // A fixed duration keeps other programs from deriving it from the assigned work.
    Fixed: formatBoolean(true),
    Duration: formatDuration(getDurationDays(project, node), task.isElapsed),
    ...dates,
    Predecessors: links[index].map(formatPredecessor).join(SEPARATOR),
    ...getConstraintValues(node),
    Delay: formatDelay(project, node),
    'Total Slack': formatDuration(toDays(project, totalFloatMinutes ?? 0)),
    Critical: formatBoolean(node.isCritical),
    '% Complete': `${node.percentComplete}%`,
    'Actual Start': task.actualStart === null ? undefined : dates.Start,
    'Actual Finish': task.actualFinish === null ? undefined : dates.Finish,
    ...getRemainingWorkValues(node),
    ...assignments.values,
    ...getBaselineValues(context, node),
  };
  for (const { field, customField } of context.textFields)
    values[field] = formatText(task.customValues[customField.id] ?? '');
  const notesRows = task.notes === '' ? [] : [[RECORD.taskNotes, formatText(task.notes)]];
  return [[RECORD.task, ...context.fields.map((field) => values[field])], ...notesRows, ...assignments.rows];
}
