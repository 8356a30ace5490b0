import { hasTime } from '../../../calendar/epoch-day';
import { listDuplicates } from '../../../collections';
import { getTask, getWbsCodes } from '../../../model/outline';
import type { Project, Task } from '../../../model/types';
import { formatCount } from '../../../text/quantities';
import { removeControlCharacters } from '../text-codec';
import { describeOmission, describePartOmission, findSuccessors, findTasks, type FeatureLoss } from './describe-loss';

const CAN_MOVE = 'Those tasks can move when the plan is recalculated';

function hasTimeOfDay(task: Task): boolean {
  const { constraintDate, secondConstraint, deadline, pinnedDates, actualStart, actualFinish, remainingWork } = task;
  const dates = [constraintDate, secondConstraint?.date, deadline, actualStart, actualFinish, remainingWork?.from];
  return [...dates, pinnedDates?.start, pinnedDates?.finish].some((date) => hasTime(date ?? ''));
}

/** A code that equals the task's WBS code follows from the outline. */
function findCodedTasks({ tasks }: Project): string[] {
  const wbsCodes = getWbsCodes(tasks);
  return tasks.filter(({ code }, index) => code !== null && code !== wbsCodes[index]).map(({ name }) => name);
}

function findParallelLinks(project: Project): string[] {
  const links = listDuplicates(project.dependencies, (link) => `${link.predecessorId}\n${link.successorId}`);
  return links.map(({ successorId }) => getTask(project, successorId).name);
}

/** The checks of the fields of `Task` and `Dependency`. */
export const TASK_LOSSES = {
  constraints: describeOmission(
    'constraint',
    CAN_MOVE,
    findTasks(({ constraintType }) => constraintType !== 'ASAP'),
  ),
  'summary-constraints': describeOmission(
    'summary constraint',
    'The tasks in those summaries can move when the plan is recalculated',
    findTasks(({ type, constraintType }) => type === 'summary' && constraintType !== 'ASAP'),
  ),
  'second-constraints': describeOmission(
    'second constraint',
    CAN_MOVE,
    findTasks(({ secondConstraint }) => secondConstraint !== null),
  ),
  deadlines: describeOmission(
    'deadline',
    'The tasks keep their dates',
    findTasks(({ deadline }) => deadline !== null),
  ),
  'times-of-day': describePartOmission('the times of day', 'task', 'The dates are kept', findTasks(hasTimeOfDay)),
  'elapsed-durations': {
    getMessage: (count) => `Changes ${formatCount(count, 'duration')} from calendar days to working days`,
    detail: 'The tasks keep their dates',
    findSubjects: findTasks(({ isElapsed, durationDays }) => isElapsed && durationDays > 0),
  },
  'duration-ranges': describePartOmission(
    'the best and worst case',
    'task',
    'They affect only Finish confidence',
    findTasks(({ durationRange }) => durationRange !== null),
  ),
  'start-milestones': {
    getMessage: (count) => `Changes ${formatCount(count, 'start milestone')} to the ordinary kind`,
    detail: 'Each can move to the day on which the work before it ends',
    findSubjects: findTasks(({ isStartMilestone, type }) => isStartMilestone && type === 'milestone'),
  },
  'task-calendars': describePartOmission(
    'the calendar',
    'task',
    'Those tasks work on the project calendar',
    findTasks(({ calendarId }, project) => calendarId !== null && calendarId !== project.calendarId),
  ),
  'ignored-resource-calendars': {
    getMessage: (count) => `Makes ${formatCount(count, 'task')} follow the calendars of the assigned resources`,
    detail: CAN_MOVE,
    findSubjects: findTasks(({ ignoresResourceCalendars }) => ignoresResourceCalendars),
  },
  'pinned-dates': {
    getMessage: (count) => `Unpins ${formatCount(count, 'task')}`,
    detail: CAN_MOVE,
    findSubjects: findTasks(({ pinnedDates }) => pinnedDates !== null),
  },
  'spanning-tasks': {
    getMessage: (count) => `Gives ${formatCount(count, 'spanning task')} a fixed duration`,
    detail: 'Those tasks no longer stretch with the work that they span',
    findSubjects: findTasks(({ spanKind }) => spanKind !== null),
  },
  'inactive-tasks': {
    getMessage: (count) => `Makes ${formatCount(count, 'inactive task')} active`,
    detail: 'They count towards dates and costs again',
    findSubjects: findTasks(({ isActive }) => !isActive),
  },
  'leveling-delays': describeOmission(
    'leveling delay',
    'Those tasks can move earlier when the plan is recalculated',
    findTasks(({ levelingDelayDays }) => levelingDelayDays > 0),
  ),
  'actual-dates': describePartOmission(
    'the actual dates',
    'task',
    'Percent complete is kept',
    findTasks(({ actualStart }) => actualStart !== null),
  ),
  'remaining-work': describePartOmission(
    'the days left',
    'task',
    'They follow from percent complete instead',
    findTasks(({ remainingWork }) => remainingWork !== null),
  ),
  'fixed-costs': describeOmission(
    'task price',
    'The plan’s cost differs in the file',
    findTasks(({ fixedCost }) => fixedCost !== 0),
  ),
  'actual-fixed-costs': describePartOmission(
    'the actual price',
    'task',
    'The cost performance index needs it',
    findTasks(({ actualFixedCost }) => actualFixedCost !== null),
  ),
  'task-codes': describeOmission('task code', 'The tasks are numbered by the outline', findCodedTasks),
  'task-ids': describePartOmission(
    'the original ID',
    'task',
    'The program that the plan came from will treat them as new tasks',
    findTasks(({ externalId }) => externalId !== null),
  ),
  'control-characters': {
    getMessage: (count) => `Removes invisible control characters from ${formatCount(count, 'task')}`,
    detail: 'The visible text is kept',
    findSubjects: findTasks(({ name, notes, code, customValues }) => {
      const text = [name, notes, code, ...Object.values(customValues)].join('');
      return removeControlCharacters(text) !== text;
    }),
  },
  'elapsed-lags': {
    getMessage: (count) => `Changes ${formatCount(count, 'lag')} from calendar days to working days`,
    detail: CAN_MOVE,
    findSubjects: findSuccessors(({ isElapsed, lagDays }) => isElapsed && lagDays !== 0),
  },
  'parallel-links': describeOmission('second link', 'Two tasks can be joined by only one link', findParallelLinks),
} satisfies Record<string, FeatureLoss>;
