import { toMinutes } from '../../calendar/durations';
import { runJobSync } from '../../jobs/job';
import { memoizeByReference } from '../../memoize';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { formatCount } from '../../text/quantities';
import { describeRoundedConstraints } from '../shared/file-timing';
import { listTaskLinks } from '../shared/file-values';
import { describeOmission, describeSetting, findResources, type FeatureLoss } from '../shared/losses/describe-loss';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import { describeConstraintLoss, type FormatCapabilities } from '../shared/losses/list-losses';
import { calculateEffort } from './planner-effort';
import {
  calculatePlannerTiming,
  getElapsedLagMinutes,
  getPlannerProjectStart,
  getProjectStartInstant,
} from './planner-timing';
import { PLANNER_CONSTRAINT_TYPES } from './planner-values';

const getTiming = memoizeByReference((project: Project) => runJobSync(calculatePlannerTiming(project)));

const getEfforts = memoizeByReference((project: Project) =>
  getSchedule(project).tasks.map((node) =>
    calculateEffort(project, node, getTiming(project).tasks[node.index].durationMinutes),
  ),
);

function findTasksByIndex(
  isAffected: (project: Project, index: number) => boolean | undefined,
): FeatureLoss['findSubjects'] {
  return (project) => project.tasks.filter((_task, index) => isAffected(project, index)).map(({ name }) => name);
}

function hasChangedDuration(project: Project, index: number): boolean {
  const { type, durationDays, isElapsed } = project.tasks[index];
  const { durationMinutes } = getTiming(project).tasks[index];
  return type === 'task' && !isElapsed && durationMinutes !== toMinutes(project, durationDays);
}

function hasChangedUnits(project: Project, index: number): boolean {
  return getEfforts(project)[index].allocations.some(
    ({ assignment, resource, percent }) =>
      percent / 100 !== (resource.type === 'material' ? assignment.quantity : assignment.units),
  );
}

function findChangedLags(project: Project): string[] {
  return listTaskLinks(getSchedule(project), 'successor')
    .flat()
    .filter(
      (link) =>
        link.lagMinutes !== 0 &&
        (!link.isElapsed || getElapsedLagMinutes(getTiming(project), link) !== link.lagMinutes),
    )
    .map(({ successorIndex }) => project.tasks[successorIndex].name);
}

export const PLANNER_CAPABILITIES: FormatCapabilities = {
  supportedFeatures: [
    'times-of-day',
    'elapsed-lags',
    'custom-fields',
    'other-calendars',
    'calendar-bases',
    'working-days',
    'hours-per-day',
    'weekday-hours',
    'shifts',
    'holidays',
    'calendar-exceptions',
    'exception-hours',
    'unassigned-resources',
    'resource-calendars',
  ],
  otherLosses: {
    constraints: describeConstraintLoss(PLANNER_CONSTRAINT_TYPES),
    'rounded-constraints': describeRoundedConstraints(PLANNER_CONSTRAINT_TYPES),
    'parallel-links': {
      getMessage: (count) => `Planner will drop ${formatCount(count, 'second link')} between two tasks`,
      detail: 'The tasks keep their dates',
      findSubjects: FEATURE_LOSSES['parallel-links'].findSubjects,
    },
    'changed-durations': {
      getMessage: (count) =>
        `Changes ${formatCount(count, 'duration')} to the time from the task’s start to its finish`,
      detail: 'The tasks keep their dates, work and cost',
      findSubjects: findTasksByIndex(hasChangedDuration),
    },
    'changed-lags': {
      getMessage: (count) => `Changes ${formatCount(count, 'lag')} to the calendar time between the tasks`,
      detail: 'The tasks keep their dates',
      findSubjects: findChangedLags,
    },
    'added-constraints': {
      getMessage: (count) => `Adds a start constraint to ${formatCount(count, 'task')}`,
      detail: 'This keeps the dates in Planner',
      findSubjects: findTasksByIndex((project, index) => getTiming(project).tasks[index].isConstraintAdded),
    },
    'ignored-links': {
      getMessage: (count) => `Planner will drop the links to the finish of ${formatCount(count, 'task')}`,
      detail: 'It cannot combine them with other links or constraints. The tasks keep their dates',
      findSubjects: findTasksByIndex((project, index) => getTiming(project).tasks[index].hasIgnoredLinks),
    },
    'project-start': describeSetting(
      'Starts the project with its first task',
      'The tasks keep their dates',
      (project) => getPlannerProjectStart(project) !== getProjectStartInstant(project),
    ),
    'fixed-costs': {
      getMessage: (count) => `Writes part of the cost of ${formatCount(count, 'task')} in a field “Price”`,
      detail: 'Planner does not add it to its own totals. Ganttfold does',
      findSubjects: findTasksByIndex((project, index) => getEfforts(project)[index].price !== 0),
    },
    'material-resources': describeOmission(
      'material unit',
      'Planner charges a material by the hour, so its cost differs there',
      findResources(
        ({ type, materialLabel, stdRate }) => type === 'material' && (materialLabel !== null || stdRate > 0),
      ),
    ),
    'assignment-work': {
      getMessage: (count) => `Changes the assigned units of ${formatCount(count, 'task')}`,
      detail: 'Planner stores whole percentages of the task’s duration',
      findSubjects: findTasksByIndex(hasChangedUnits),
    },
  },
};
