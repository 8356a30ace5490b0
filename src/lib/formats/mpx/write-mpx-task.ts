import { getBaselineSpans } from '../../analysis/baseline-variance';
import { toDays, toMinutes } from '../../calendar/durations';
import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { toStartInstant } from '../../calendar/instant';
import { getOutline, getWbsCodes } from '../../model/outline';
import type { ConstraintType, Project, StoredDate, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../schedule/types';
import {
  countSpanMinutes,
  getWrittenConstraint,
  getWrittenFinish,
  getWrittenStart,
  listFileTimes,
} from '../shared/file-timing';
import { formatPredecessor } from '../shared/terms/predecessor-text';
import {
  formatBoolean,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatText,
  SEPARATOR,
  type MpxRow,
} from './format-mpx-values';
import { RECORD, STATUS_DATE_FLAG } from './mpx-fields';
import type { TaskValues, WriteContext } from './write-context';
import { buildAssignments } from './write-mpx-assignments';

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

function getBaselineValues(
  { project, baselinesByTaskId, baselineCosts }: WriteContext,
  node: ScheduledTask,
): TaskValues {
  if (node.isSummary) {
    const span = getBaselineSpans(project)[node.index];
    const { getDayStartInstant, getDayEndInstant } = node.timing.workingTime;
    const saved = baselinesByTaskId.get(node.task.id);
    return span === null
      ? {}
      : {
          'Baseline Start': formatDateTime(getDayStartInstant(span.startDay)),
          'Baseline Finish': formatDateTime(getDayEndInstant(span.finishDay)),
          'Baseline Cost': saved && formatMoney(baselineCosts[node.index], project.currency),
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
