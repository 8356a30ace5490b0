import { getCosts, sumEnteredCosts } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { getMinutesPerDay, toMinutes } from '../../calendar/durations';
import type { Job } from '../../jobs/job';
import { getTaskAssignments, listTaskWorkResources } from '../../model/assignment-index';
import { getOutline, getWbsCodes } from '../../model/outline';
import type { Project, Task } from '../../model/types';
import { getFreeFloatMinutes } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { listTaskLinks } from '../shared/file-values';
import {
  CONSTRAINT_TYPE_CODES,
  DEPENDENCY_TYPE_CODES,
  DURATION_FORMAT,
  TENTHS_PER_MINUTE,
} from '../shared/microsoft-project/codes';
import { formatIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { XmlFields } from '../shared/xml/build-xml';
import { encodeRecords, type XmlChunks } from '../shared/xml/encode-xml';
import { formatCost, formatFlag } from './mspdi-values';
import { buildBaselineFields } from './write-baselines';
import type { WriteContext } from './write-context';
import { formatConstraintDate, formatDeadline, formatSplit, formatTaskDates } from './write-dates';

/** Durations here never follow the assignments, which is Project's "fixed duration" without "effort driven". */
export const FIXED_DURATION_TYPE = 1;

function getDurationFormat(isElapsed: boolean): number {
  return isElapsed ? DURATION_FORMAT.elapsedDays : DURATION_FORMAT.days;
}

function getLinkFields({ taskUids }: WriteContext, link: Link): XmlFields {
  return {
    PredecessorUID: taskUids[link.predecessorIndex],
    Type: DEPENDENCY_TYPE_CODES.indexOf(link.dependency.type),
    LinkLag: link.lagMinutes * TENTHS_PER_MINUTE,
    LagFormat: getDurationFormat(link.isElapsed),
  };
}

/** Project measures the delay in elapsed time. */
function getLevelingFields(
  project: Project,
  { task, timing: { workingTime }, startInstant }: ScheduledTask,
): XmlFields {
  if (task.levelingDelayDays === 0) return {};
  const undelayedOffset = workingTime.toOffset(startInstant) - toMinutes(project, task.levelingDelayDays);
  return {
    LevelingDelay: (startInstant - workingTime.getStartInstant(undelayedOffset)) * TENTHS_PER_MINUTE,
    LevelingDelayFormat: DURATION_FORMAT.elapsedDays,
  };
}

/** Project gives every resource a calendar, so a flag must make it ignore those of resources that have none here. */
function ignoresResourceCalendars(project: Project, task: Task): boolean {
  if (task.ignoresResourceCalendars || task.calendarId === null) return task.ignoresResourceCalendars;
  const resources = listTaskWorkResources(project, task.id);
  return resources.length > 0 && resources.every(({ calendar }) => calendar === null);
}

function getCalendarUid({ project, calendarUids }: WriteContext, task: Task): number | undefined {
  // Project ignores resource calendars only for a task that has a calendar.
  const needsCalendar =
    task.ignoresResourceCalendars && listTaskWorkResources(project, task.id).some(({ calendar }) => calendar !== null);
  const calendarId = task.calendarId ?? (needsCalendar ? project.calendarId : null);
  return calendarId === null ? undefined : calendarUids.get(calendarId);
}

function getCustomValueFields({ project, taskFields }: WriteContext, { customValues }: Task): XmlFields[] {
  return [...taskFields].flatMap(([{ id }, { fieldId, codec }]) => {
    const text = customValues[id];
    return text === undefined ? [] : [{ FieldID: fieldId, Value: codec.toValue(text, getMinutesPerDay(project)) }];
  });
}

/** Sums `getAmount` over each task and its active descendants, by task index. */
function sumActiveSubtrees({ schedule: { tasks } }: WriteContext, getAmount: (task: Task) => number): number[] {
  const totals = tasks.map(({ task }) => getAmount(task));
  for (let index = tasks.length - 1; index >= 0; index--) {
    const { parent, task } = tasks[index];
    if (parent !== null && task.isActive) totals[parent.index] += totals[index];
  }
  return totals;
}

/** The schema fixes the order of a task's fields. */
export function* encodeTasks(context: WriteContext): Job<XmlChunks> {
  const { project, schedule, taskUids } = context;
  const { currency } = project;
  const baselines = yield* buildBaselineFields(context);
  const { taskCosts } = getCosts(project);
  const actualCosts = sumActiveSubtrees(context, (task) => sumEnteredCosts(project, task) ?? 0);
  yield;
  const workMinutes = sumActiveSubtrees(context, ({ id }) =>
    getTaskAssignments(project, id).reduce((total, assignment) => total + getWorkMinutes(project, assignment), 0),
  );
  const { levels } = getOutline(project.tasks);
  const wbsCodes = getWbsCodes(project.tasks);
  const links = listTaskLinks(schedule, 'successor');
  yield;
  const freeFloatMinutes = getFreeFloatMinutes(project);
  yield;

  return yield* encodeRecords('Task', schedule.tasks, (node, index) => {
    const { task, durationMinutes, percentComplete } = node;
    const dates = formatTaskDates(node);
    const duration = formatIsoDuration(durationMinutes);
    const isPinned = task.pinnedDates !== null;
    const hasOwnProgress = task.actualStart !== null;
    const remainingMinutes = hasOwnProgress ? node.remainingMinutes : (durationMinutes * (100 - percentComplete)) / 100;
    return {
      UID: taskUids[index],
      ID: index + 1,
      Name: task.name,
      Active: formatFlag(task.isActive),
      Manual: formatFlag(isPinned),
      Type: FIXED_DURATION_TYPE,
      WBS: task.code ?? wbsCodes[index],
      OutlineNumber: wbsCodes[index],
      OutlineLevel: levels[index],
      Start: dates.start,
      Finish: dates.finish,
      Duration: duration,
      ManualStart: isPinned ? dates.start : undefined,
      ManualFinish: isPinned ? dates.finish : undefined,
      ManualDuration: isPinned ? duration : undefined,
      DurationFormat: getDurationFormat(task.isElapsed && task.spanKind === null),
      Work: workMinutes[index] > 0 ? formatIsoDuration(workMinutes[index]) : undefined,
      ...formatSplit(node, dates),
      EffortDriven: 0,
      Estimated: 0,
      Milestone: formatFlag(task.type === 'milestone'),
      Summary: formatFlag(node.isSummary),
      Critical: formatFlag(node.isCritical),
      FreeSlack: (freeFloatMinutes[index] ?? 0) * TENTHS_PER_MINUTE,
      TotalSlack: (node.totalFloatMinutes ?? 0) * TENTHS_PER_MINUTE,
      FixedCost: task.fixedCost === 0 ? undefined : formatCost(task.fixedCost, currency),
      PercentComplete: percentComplete,
      Cost: formatCost(taskCosts[index], currency),
      ActualStart: dates.actualStart,
      ActualFinish: dates.actualFinish,
      ActualDuration: formatIsoDuration(Math.max(0, durationMinutes - remainingMinutes)),
      ActualCost: actualCosts[index] === 0 ? undefined : formatCost(actualCosts[index], currency),
      RemainingDuration: formatIsoDuration(remainingMinutes),
      ConstraintType: CONSTRAINT_TYPE_CODES.indexOf(task.constraintType),
      CalendarUID: getCalendarUid(context, task),
      ConstraintDate: formatConstraintDate(node),
      Deadline: formatDeadline(node),
      ...getLevelingFields(project, node),
      IgnoreResourceCalendar: ignoresResourceCalendars(project, task) ? 1 : undefined,
      Notes: task.notes || undefined,
      PredecessorLink: links[index].map((link) => getLinkFields(context, link)),
      ExtendedAttribute: getCustomValueFields(context, task),
      Baseline: baselines[index],
    };
  });
}
