import { toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getResource, getTaskAssignments } from '../../model/assignment-index';
import type { Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { ScheduledTask } from '../../schedule/types';
import { formatCount } from '../../text/quantities';
import { findReplacedIds } from '../shared/file-ids';
import { listTaskLinks } from '../shared/file-values';
import { listExceptionNames } from '../shared/losses/calendar-losses';
import { describePartOmission, findResources } from '../shared/losses/describe-loss';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import { describeConstraintLoss, type FormatCapabilities } from '../shared/losses/list-losses';
import { listBaselineEntries } from './ganttproject-baseline';
import { MIN_FILE_ID } from './ganttproject-keywords';
import { coversDayOff, listVacations } from './ganttproject-vacations';
import { getDaySpans, getFileTime, getWholeDayLink, listAddedWorkingDays } from './whole-day-spans';

function findChangedDurations(project: Project): string[] {
  const spans = getDaySpans(project);
  return project.tasks
    .filter(
      (task, index) => task.type !== 'summary' && task.durationDays !== spans[index].endIndex - spans[index].startIndex,
    )
    .map(({ name }) => name);
}

function findChangedLags(project: Project): string[] {
  return listTaskLinks(getSchedule(project), 'successor')
    .flat()
    .filter((link) => getWholeDayLink(project, link).lagDays !== link.dependency.lagDays)
    .map(({ successorIndex }) => project.tasks[successorIndex].name);
}

function findChangedBaselines(project: Project): string[] {
  const { getDayMinutes } = getFileTime(project);
  return project.baselines
    .flatMap((baseline) => listBaselineEntries(project, baseline))
    .filter(
      ({ saved, dayCount }) =>
        saved.durationDays !== dayCount || (dayCount > 0 && getDayMinutes(toEpochDay(saved.finish)) === 0),
    )
    .map(({ taskIndex }) => project.tasks[taskIndex].name);
}

function hasOwnWorkingHours({ calendar }: Resource, { calendarId }: Project): boolean {
  if (calendar === null) return false;
  const { baseId, week, exceptions } = calendar;
  const hasOwnWeek = (baseId ?? calendarId) !== calendarId || week.some((intervals) => intervals !== null);
  return hasOwnWeek || exceptions.some(({ intervals }) => intervals.length > 0);
}

/** An import lets a task ignore resource calendars exactly when it runs through a day off. */
function isIgnoringLost(project: Project, { task, startDay, finishDay }: ScheduledTask): boolean {
  if (!task.ignoresResourceCalendars) return false;
  const vacations = getTaskAssignments(project, task.id).flatMap(({ resourceId }) =>
    listVacations(getResource(project, resourceId)),
  );
  return !coversDayOff(vacations, toIsoDate(startDay), toIsoDate(finishDay));
}

export const GANTTPROJECT_CAPABILITIES: FormatCapabilities = {
  supportedFeatures: [
    'start-milestones',
    'fixed-costs',
    'custom-fields',
    'baseline',
    'other-baselines',
    'working-days',
    'holidays',
    'calendar-exceptions',
    'unassigned-resources',
  ],
  otherLosses: {
    constraints: describeConstraintLoss(['SNET']),
    'whole-day-durations': {
      getMessage: (count) => `Changes ${formatCount(count, 'duration')} to the whole days that the task covers`,
      detail: 'The tasks keep their dates, work and cost',
      findSubjects: findChangedDurations,
    },
    'whole-day-lags': {
      getMessage: (count) => `Changes ${formatCount(count, 'lag')} to the whole days between the tasks`,
      detail: 'The tasks keep their dates',
      findSubjects: findChangedLags,
    },
    'whole-day-baseline': {
      getMessage: (count) => `Changes the baseline of ${formatCount(count, 'task')} to whole working days`,
      detail: 'Its start dates are kept',
      findSubjects: findChangedBaselines,
    },
    'added-working-days': {
      getMessage: (count) => `Makes ${formatCount(count, 'day off', 'days off')} a working day`,
      detail: 'GanttProject would move the tasks that start or finish then',
      findSubjects: (project) => listAddedWorkingDays(project).map(toIsoDate),
    },
    'resource-calendars': describePartOmission(
      'the working hours',
      'resource',
      'Days off are kept',
      findResources(hasOwnWorkingHours),
    ),
    'ignored-resource-calendars': {
      ...FEATURE_LOSSES['ignored-resource-calendars'],
      findSubjects: (project) =>
        getSchedule(project)
          .tasks.filter((node) => isIgnoringLost(project, node))
          .map(({ task }) => task.name),
    },
    'exception-names': {
      ...FEATURE_LOSSES['exception-names'],
      findSubjects: ({ resources }) => listExceptionNames(resources.map(({ calendar }) => calendar)),
    },
    'daily-rates': {
      getMessage: (count) => `Changes ${formatCount(count, 'hourly rate')} to daily`,
      detail: 'The tasks keep their cost',
      findSubjects: findResources(
        ({ type, rateUnit, stdRate }) => type === 'work' && rateUnit === 'hour' && stdRate > 0,
      ),
    },
    'assignment-work': {
      ...FEATURE_LOSSES['assignment-work'],
      detail: 'Each becomes the load that gives the same work',
    },
    'task-ids': { ...FEATURE_LOSSES['task-ids'], findSubjects: ({ tasks }) => findReplacedIds(tasks, MIN_FILE_ID) },
    'resource-ids': {
      ...FEATURE_LOSSES['resource-ids'],
      findSubjects: ({ resources }) =>
        findReplacedIds(
          resources.filter(({ type }) => type === 'work'),
          MIN_FILE_ID,
        ),
    },
  },
};
