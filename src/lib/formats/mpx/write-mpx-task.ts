import { getBaselineSpans } from '../../analysis/baseline-variance';
import { calculateAssignmentCost } from '../../analysis/cost';
import { toEpochDay } from '../../calendar/epoch-day';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import { getOutline, getWbsCodes } from '../../model/outline';
import { isFinishConstraint } from '../../model/records';
import type { BaselineTask, ConstraintType, Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import type { Clock, ClockTime } from '../shared/clock/clock-time';
import { formatDecimal } from '../shared/format-decimal';
import { formatPredecessor } from '../shared/terms/format-predecessor';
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
import { RECORD, STATUS_DATE_MARK, type TaskField } from './mpx-fields';

export interface WriteContext {
  project: Project;
  clock: Clock;
  /** Incoming, by task index. */
  links: Link[][];
  taskCosts: number[];
  baselinesByTaskId: Map<string, BaselineTask>;
  /** The file's ID of each work resource. */
  resourceIds: Map<string, number>;
}

type TaskValues = Partial<Record<TaskField, string | number>>;

export const WRITTEN_TASK_FIELDS: TaskField[] = [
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
  'Work',
  'Cost',
  'Fixed Cost',
  'Actual Cost',
  'Baseline Start',
  'Baseline Finish',
  'Baseline Duration',
  'Baseline Cost',
  'Text1',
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

/** Formats the start or the end of the working time of `day`. */
function formatDayBoundary(clock: Clock, day: number, isEnd: boolean): string {
  return formatDateTime(isEnd ? clock.getFinishTime(Infinity, day) : clock.getStartTime(-Infinity, day));
}

function getConstraintValues({ clock }: WriteContext, { task, driver }: ScheduledTask, start: ClockTime): TaskValues {
  // MPX has no rule that moves work behind the status date, so other programs need a constraint in its place.
  if (driver.kind === 'status-date' && task.constraintType === 'ASAP') {
    return {
      'Constraint Type': CONSTRAINT_NAMES.SNET,
      'Constraint Date': formatDateTime(start),
      Text1: STATUS_DATE_MARK,
    };
  }
  const { constraintType, constraintDate } = task;
  return {
    'Constraint Type': CONSTRAINT_NAMES[constraintType],
    'Constraint Date':
      constraintDate === null
        ? undefined
        : formatDayBoundary(clock, toEpochDay(constraintDate), isFinishConstraint(constraintType)),
  };
}

/** A leveling delay is stored as the elapsed time that ends at the task's start. */
function formatDelay({ project, clock }: WriteContext, node: ScheduledTask, start: ClockTime): string | undefined {
  const delayMinutes = getSchedule(project).workingTime.toMinutes(node.task.levelingDelayDays);
  if (delayMinutes === 0) return undefined;
  return `${formatDecimal((start - clock.getStartTime(clock.toOffset(start) - delayMinutes)) / MINUTES_PER_DAY)}ed`;
}

function getBaselineValues({ project, clock, baselinesByTaskId }: WriteContext, node: ScheduledTask): TaskValues {
  const span = getBaselineSpans(project)[node.index];
  if (span === null) return {};
  const saved = node.isSummary ? undefined : baselinesByTaskId.get(node.task.id);
  return {
    'Baseline Start': formatDayBoundary(clock, span.startDay, false),
    'Baseline Finish': formatDayBoundary(clock, span.finishDay, saved?.durationDays !== 0),
    'Baseline Duration': saved && formatDuration(saved.durationDays),
    'Baseline Cost': saved && formatMoney(saved.cost, project.currency),
  };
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
  let fixedCost = 0;
  let totalActualCost: number | null = null;
  for (const assignment of getTaskAssignments(project, node.task.id)) {
    const { resourceId, units, actualCost } = assignment;
    const cost = calculateAssignmentCost(getResource(project, resourceId), assignment, node.durationMinutes);
    if (actualCost !== null) totalActualCost = (totalActualCost ?? 0) + actualCost;
    const id = resourceIds.get(resourceId);
    if (id === undefined) {
      fixedCost += cost;
      continue;
    }
    const minutes = node.durationMinutes * units;
    workMinutes += minutes;
    const work = [formatWork(minutes), undefined, formatWork((minutes * node.percentComplete) / 100), undefined];
    const costs = [formatAmount(cost), undefined, formatAmount(actualCost)];
    rows.push([
      RECORD.assignment,
      id,
      formatDecimal(units),
      ...work,
      ...costs,
      dates.Start,
      dates.Finish,
      undefined,
      id,
    ]);
  }
  const values = {
    Work: node.isSummary ? undefined : formatWork(workMinutes),
    Cost: formatAmount(context.taskCosts[node.index]),
    'Fixed Cost': formatAmount(fixedCost),
    'Actual Cost': formatAmount(totalActualCost),
  };
  return { rows, values };
}

/** Returns the task's record, followed by those of its notes and assignments. */
export function buildTaskRows(context: WriteContext, node: ScheduledTask): MpxRow[] {
  const { project, clock, links } = context;
  const { index, task, isSummary, totalFloatMinutes } = node;
  const { toDays } = getSchedule(project).workingTime;
  const { start, finish } = clock.getTaskTimes(node);
  const dates = { Start: formatDateTime(start), Finish: formatDateTime(finish) };
  const assignments = buildAssignments(context, node, dates);
  const values: TaskValues = {
    ID: index + 1,
    'Unique ID': index + 1,
    Name: formatText(task.name),
    WBS: getWbsCodes(project.tasks)[index],
    'Outline Level': getOutline(project.tasks).levels[index],
    Summary: formatBoolean(isSummary),
    Milestone: formatBoolean(task.type === 'milestone'),
    // A fixed duration keeps other programs from deriving it from the assigned work.
    Fixed: formatBoolean(true),
    Duration: formatDuration(isSummary ? toDays(node.durationMinutes) : task.durationDays),
    ...dates,
    Predecessors: links[index].map(formatPredecessor).join(SEPARATOR),
    ...getConstraintValues(context, node, start),
    Delay: formatDelay(context, node, start),
    'Total Slack': formatDuration(toDays(totalFloatMinutes ?? 0)),
    Critical: formatBoolean(node.isCritical),
    '% Complete': `${node.percentComplete}%`,
    'Actual Start': task.actualStart === null ? undefined : dates.Start,
    'Actual Finish': task.actualFinish === null ? undefined : dates.Finish,
    ...assignments.values,
    ...getBaselineValues(context, node),
  };
  const notesRows = task.notes === '' ? [] : [[RECORD.taskNotes, formatText(task.notes)]];
  return [[RECORD.task, ...WRITTEN_TASK_FIELDS.map((field) => values[field])], ...notesRows, ...assignments.rows];
}
