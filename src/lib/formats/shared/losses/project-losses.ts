import { toStartInstant } from '../../../calendar/instant';
import { END_OF_DAY, START_OF_DAY } from '../../../model/calendars';
import { getOutline } from '../../../model/outline';
import { DEFAULT_SCHEDULE_OPTIONS, getActiveBaseline } from '../../../model/records';
import type { Project, ScheduleOptions } from '../../../model/types';
import { getSchedule } from '../../../schedule/calculate-schedule';
import { describeOmission, describePartOmission, describeSetting, type FeatureLoss } from './describe-loss';

function findDeletedBaselineTasks({ tasks, baselines }: Project): string[] {
  const { indexById } = getOutline(tasks);
  return baselines
    .flatMap((baseline) => baseline.tasks.filter(({ taskId }) => !indexById.has(taskId)))
    .map(({ deletedTaskName, start, finish }) => deletedTaskName ?? `${start} to ${finish}`);
}

function hasAmounts({ tasks, resources, assignments, baselines }: Project): boolean {
  return (
    tasks.some(({ fixedCost, actualFixedCost }) => fixedCost !== 0 || Boolean(actualFixedCost)) ||
    resources.some(({ stdRate, costPerUse }) => stdRate > 0 || costPerUse > 0) ||
    assignments.some(({ costAmount, actualCost }) => costAmount > 0 || Boolean(actualCost)) ||
    baselines.some((baseline) => baseline.tasks.some(({ cost }) => cost !== 0))
  );
}

function startsWithFirstTask(project: Project): boolean {
  const { startInstant, workingTime } = getSchedule(project);
  return workingTime.countMinutes(toStartInstant(project.start), startInstant) === 0;
}

function hasCustomOptions({ options }: Project): boolean {
  const names = Object.keys(options) as (keyof ScheduleOptions)[];
  return names.some((name) => options[name] !== DEFAULT_SCHEDULE_OPTIONS[name]);
}

/** The checks of the fields of `Project` and `Baseline`. */
export const PROJECT_LOSSES = {
  'project-start': describeSetting(
    'Starts the project with its first task',
    'The tasks keep their dates',
    (project) => !startsWithFirstTask(project),
  ),
  'finish-by': describeSetting(
    'Leaves out the “Finish by” date',
    'Float is counted to the end of the last task',
    ({ finishBy }) => finishBy !== null,
  ),
  'status-date': describeSetting(
    'Leaves out the status date',
    'Unfinished work can move earlier when the plan is recalculated',
    ({ statusDate }) => statusDate !== null,
  ),
  'status-time': describeSetting(
    'Leaves out the time of the status date',
    'Its day is kept',
    ({ statusDate, statusTime }) => statusDate !== null && statusTime !== START_OF_DAY && statusTime !== END_OF_DAY,
  ),
  currency: {
    getMessage: (): string => 'Leaves out the currency',
    detail: 'Amounts are written as plain numbers',
    findSubjects: (project) => (hasAmounts(project) ? [project.currency] : []),
  },
  'schedule-options': describeSetting(
    'Leaves out the scheduling options',
    'Tasks can move when the plan is recalculated',
    hasCustomOptions,
  ),
  'custom-fields': describeOmission('custom field', 'The values are left out too', ({ customFields }) =>
    customFields.map(({ name }) => name),
  ),
  baseline: describeSetting(
    'Leaves out the baseline',
    'Variances and earned value need it',
    ({ baselines }) => baselines.length > 0,
  ),
  'other-baselines': describeOmission('other baseline', 'Only the active one can be kept', (project) =>
    project.baselines.filter(({ id }) => id !== project.activeBaselineId).map(({ name }) => name),
  ),
  'baseline-costs': describeSetting(
    'Leaves out the baseline costs',
    'Earned value needs them',
    (project) => getActiveBaseline(project)?.tasks.some(({ cost }) => cost !== 0) ?? false,
  ),
  'deleted-baseline-tasks': describePartOmission(
    'the baseline',
    'deleted task',
    'The planned value of the project can be lower',
    findDeletedBaselineTasks,
  ),
  log: describeSetting('Leaves out the log', 'The Log screen exports it for Excel', ({ log }) => log.length > 0),
  history: describeSetting(
    'Leaves out the history of updates',
    'The trend charts need it',
    ({ history }) => history.length > 0,
  ),
} satisfies Record<string, FeatureLoss>;
