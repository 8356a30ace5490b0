import type { Assignment, Project, Resource, Task } from '../../../model/types';
import { getOutline } from '../../../model/outline';
import { formatCount } from '../../../text/quantities';
import { removeControlCharacters } from '../text-codec';
import type { WarningText } from '../warning-collector';

export interface FeatureLoss extends WarningText {
  /** Names each task, resource or date that uses the feature. */
  findSubjects(project: Project): string[];
}

type SubjectFinder = FeatureLoss['findSubjects'];

export function findTasks(isAffected: (task: Task) => boolean): SubjectFinder {
  return ({ tasks }) => tasks.filter(isAffected).map(({ name }) => name);
}

function findResources(isAffected: (resource: Resource) => boolean): SubjectFinder {
  return ({ resources }) => resources.filter(isAffected).map(({ name }) => name);
}

function getTaskNames({ tasks }: Project, taskIds: string[]): string[] {
  const { indexById } = getOutline(tasks);
  return taskIds.filter((id) => indexById.has(id)).map((id) => tasks[indexById.get(id)!].name);
}

function findAssignedTasks(isAffected: (assignment: Assignment) => boolean): SubjectFinder {
  return (project) => {
    const taskIds = project.assignments.filter(isAffected).map(({ taskId }) => taskId);
    return getTaskNames(project, taskIds);
  };
}

function findDeletedBaselineTasks({ tasks, baseline }: Project): string[] {
  const { indexById } = getOutline(tasks);
  const entries = baseline?.tasks.filter(({ taskId }) => !indexById.has(taskId)) ?? [];
  return entries.map(({ start, finish }) => `${start} to ${finish}`);
}

function hasControlCharacters(text: string): boolean {
  return removeControlCharacters(text) !== text;
}

/** Describes a loss as "Leaves out 3 deadlines". */
function describeOmission(singular: string, detail: string, findSubjects: SubjectFinder): FeatureLoss {
  return { getMessage: (count) => `Leaves out ${formatCount(count, singular)}`, detail, findSubjects };
}

/** Describes the loss of something that a project has at most one of. */
function describeSetting(message: string, detail: string, isUsed: (project: Project) => boolean): FeatureLoss {
  return { getMessage: () => message, detail, findSubjects: (project) => (isUsed(project) ? [project.name] : []) };
}

export const FEATURE_LOSSES = {
  deadlines: describeOmission(
    'deadline',
    'The tasks keep their dates',
    findTasks(({ deadline }) => deadline !== null),
  ),
  'leveling-delays': describeOmission(
    'leveling delay',
    'Those tasks can move earlier when the plan is recalculated',
    findTasks(({ levelingDelayDays }) => levelingDelayDays > 0),
  ),
  'summary-constraints': describeOmission(
    'summary constraint',
    'The tasks in those summaries can move when the plan is recalculated',
    findTasks(({ type, constraintType }) => type === 'summary' && constraintType !== 'ASAP'),
  ),
  'actual-dates': {
    getMessage: (count) => `Leaves out the actual dates of ${formatCount(count, 'task')}`,
    detail: 'Percent complete is kept',
    findSubjects: findTasks(({ actualStart }) => actualStart !== null),
  },
  'control-characters': {
    getMessage: (count) => `Removes invisible control characters from ${formatCount(count, 'task')}`,
    detail: 'The visible text is kept',
    findSubjects: findTasks(({ name, notes }) => hasControlCharacters(name + notes)),
  },
  'status-date': describeSetting(
    'Leaves out the status date',
    'Unfinished work can move earlier when the plan is recalculated',
    ({ statusDate }) => statusDate !== null,
  ),
  baseline: describeSetting(
    'Leaves out the baseline',
    'Variances and earned value need it',
    ({ baseline }) => baseline !== null,
  ),
  'baseline-costs': describeSetting(
    'Leaves out the baseline costs',
    'Earned value needs them',
    ({ baseline }) => baseline?.tasks.some(({ cost }) => cost > 0) ?? false,
  ),
  'deleted-baseline-tasks': {
    getMessage: (count) => `Leaves out the baseline of ${formatCount(count, 'deleted task')}`,
    detail: 'The planned value of the project can be lower',
    findSubjects: findDeletedBaselineTasks,
  },
  'working-days': describeSetting(
    'Leaves out the working week',
    'Durations can be counted on other days when the file is opened',
    ({ calendar: { workingDays } }) => workingDays.length !== 5 || workingDays.includes(0) || workingDays.includes(6),
  ),
  'hours-per-day': describeSetting(
    'Leaves out the length of the working day',
    'Work and cost can be counted at 8 hours a day',
    ({ calendar }) => calendar.hoursPerDay !== 8,
  ),
  'weekday-hours': describeSetting(
    'Leaves out the hours of individual weekdays',
    'Every working day gets the same length',
    ({ calendar }) => calendar.weekdayHours.length > 0,
  ),
  holidays: describeOmission('holiday', 'Each counts as a working day', ({ calendar }) => calendar.holidays),
  'calendar-exceptions': describeOmission('special working day', 'The normal week applies instead', ({ calendar }) =>
    calendar.exceptions.map(({ date }) => date),
  ),
  'exception-hours': {
    getMessage: (count) => `Leaves out the hours of ${formatCount(count, 'special working day')}`,
    detail: 'Each becomes a full working day',
    findSubjects: ({ calendar }) =>
      calendar.exceptions.filter(({ hours }) => hours !== calendar.hoursPerDay).map(({ date }) => date),
  },
  'unassigned-resources': {
    getMessage: (count) => `Leaves out ${formatCount(count, 'unassigned resource')}`,
    detail: 'Resources are only named beside their tasks',
    findSubjects({ resources, assignments }) {
      const assignedIds = new Set(assignments.map(({ resourceId }) => resourceId));
      return resources.filter(({ id }) => !assignedIds.has(id)).map(({ name }) => name);
    },
  },
  'max-units': {
    getMessage: (count) => `Leaves out the availability of ${formatCount(count, 'resource')}`,
    detail: 'Each counts as one full-time unit',
    findSubjects: findResources(({ type, maxUnits }) => type === 'work' && maxUnits !== 1),
  },
  'cost-per-use': {
    getMessage: (count) => `Leaves out the cost per use of ${formatCount(count, 'resource')}`,
    detail: 'The plan costs less in the file',
    findSubjects: findResources(({ costPerUse }) => costPerUse > 0),
  },
  'actual-costs': describeOmission(
    'actual cost',
    'The cost performance index needs them',
    findAssignedTasks(({ actualCost }) => actualCost !== null),
  ),
} satisfies Record<string, FeatureLoss>;

export type ProjectFeature = keyof typeof FEATURE_LOSSES;
