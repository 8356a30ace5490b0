import type { Instant } from '../calendar/instant';
import { getAssignmentTime, getCalendarTime } from '../calendar/project-calendars';
import { ELAPSED_TIME, type WorkingOffset, type WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getOutline } from '../model/outline';
import type { Project, Resource, Task } from '../model/types';
import { getAppliedCutoff } from './reference-date';
import type { Timing } from './types';

/** The shared timings of the tasks on one calendar. */
interface CalendarTimings {
  ordinary: Timing;
  /** For started work under retained logic, whose links need `getLinkInstant`. */
  retained: Timing;
  elapsed: Timing;
  getAssignmentTiming(workingTime: WorkingTime): Timing;
}

function createTiming(
  cutoffInstant: Instant,
  calendarTime: WorkingTime,
  workingTime: WorkingTime,
  axis: WorkingTime,
  assignmentTimes: WorkingTime[] | null = null,
): Timing {
  return {
    calendarTime,
    workingTime,
    assignmentTimes,
    axis,
    isLagOnAxis: false,
    cutoffOffset: axis.toOffset(cutoffInstant),
  };
}

function createCalendarTimings(project: Project, calendarTime: WorkingTime): CalendarTimings {
  const { lagCalendar } = project.options;
  const cutoffInstant = getAppliedCutoff(project);
  const isLagOnAxis = lagCalendar === 'project' ? calendarTime === getCalendarTime(project) : lagCalendar !== 'elapsed';
  return {
    ordinary: { ...createTiming(cutoffInstant, calendarTime, calendarTime, calendarTime), isLagOnAxis },
    retained: createTiming(cutoffInstant, calendarTime, calendarTime, calendarTime),
    elapsed: createTiming(cutoffInstant, calendarTime, calendarTime, ELAPSED_TIME),
    getAssignmentTiming: memoizeByReference((workingTime: WorkingTime) =>
      createTiming(cutoffInstant, calendarTime, workingTime, workingTime),
    ),
  };
}

/** Returns, by task index, the work resources assigned to each task; an empty list when no resource has a calendar. */
function listWorkResources({ tasks, resources, assignments }: Project): (Resource[] | undefined)[] {
  if (resources.every(({ calendar }) => calendar === null)) return [];
  const { indexById } = getOutline(tasks);
  const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));
  const taskResources = new Array<Resource[] | undefined>(tasks.length).fill(undefined);
  for (let index = 0, count = assignments.length; index < count; index++) {
    const resource = resourcesById.get(assignments[index].resourceId)!;
    if (resource.type !== 'work') continue;
    const taskIndex = indexById.get(assignments[index].taskId)!;
    taskResources[taskIndex] = taskResources[taskIndex]?.concat(resource) ?? [resource];
  }
  return taskResources;
}

/** Returns the distinct calendars on which `resources` work on `task`, whose own is `calendarTime`. */
function listAssignmentTimes(
  project: Project,
  task: Task,
  calendarTime: WorkingTime,
  resources: Resource[],
): WorkingTime[] {
  const times: WorkingTime[] = [];
  for (let index = 0, count = resources.length; index < count; index++) {
    const time = resources[index].calendar === null ? calendarTime : getAssignmentTime(project, task, resources[index]);
    if (index === 0 || !times.includes(time)) times.push(time);
  }
  return times;
}

/** Returns a function that gives each task of `project` its timing. */
export function createTimingResolver(
  project: Project,
): (task: Task, taskIndex: number, durationMinutes: number) => Timing {
  const getTimings = memoizeByReference((time: WorkingTime) => createCalendarTimings(project, time));
  const timingsById = new Map(project.calendars.map(({ id }) => [id, getTimings(getCalendarTime(project, id))]));
  const projectTimings = timingsById.get(project.calendarId)!;
  const taskResources = listWorkResources(project);
  const hasResourceCalendars = taskResources.length > 0;
  const { retainsLogic } = project.options;
  const cutoffInstant = getAppliedCutoff(project);

  return (task, taskIndex, durationMinutes) => {
    const timings = task.calendarId === null ? projectTimings : timingsById.get(task.calendarId)!;
    if (durationMinutes === 0 || task.isElapsed) return timings.elapsed;
    const resources = hasResourceCalendars && !task.ignoresResourceCalendars ? taskResources[taskIndex] : undefined;
    if (resources !== undefined && (resources.length > 1 || resources[0].calendar !== null)) {
      const { calendarTime } = timings.ordinary;
      const times = listAssignmentTimes(project, task, calendarTime, resources);
      if (times.length > 1) return createTiming(cutoffInstant, calendarTime, calendarTime, ELAPSED_TIME, times);
      if (times[0] !== calendarTime) return timings.getAssignmentTiming(times[0]);
    }
    return retainsLogic && task.actualStart !== null ? timings.retained : timings.ordinary;
  };
}

/** Returns when `minutes` of work that may begin at `startOffset` end. With several calendars, that is the latest. */
export function getFinishOffset(timing: Timing, startOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return startOffset + minutes;
  let finish = startOffset;
  for (let index = 0, count = times.length; index < count; index++) {
    const instant = times[index].getFinishInstant(times[index].toOffset(startOffset) + minutes);
    if (instant > finish) finish = instant;
  }
  return finish;
}

/** Returns the latest instant that an FF or SF link can reach and still let `minutes` of work begin at `startOffset`. */
export function getFinishLimit(timing: Timing, startOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return startOffset + minutes;
  let limit = startOffset;
  for (let index = 0, count = times.length; index < count; index++) {
    const instant = times[index].getStartInstant(times[index].toOffset(startOffset) + minutes);
    if (instant > limit) limit = instant;
  }
  return limit;
}

/** Returns the latest start from which `minutes` of work end by `finishOffset`. */
export function getStartOffset(timing: Timing, finishOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return finishOffset - minutes;
  let start = Infinity;
  for (let index = 0, count = times.length; index < count; index++) {
    const instant = times[index].getStartInstant(times[index].toOffset(finishOffset) - minutes);
    if (instant < start) start = instant;
  }
  return start;
}

/** Returns when work that may begin at `startOffset` does begin. */
export function getWorkStartInstant(timing: Timing, startOffset: WorkingOffset): Instant {
  return timing.assignmentTimes === null
    ? timing.axis.getStartInstant(startOffset)
    : getStartOffset(timing, startOffset, 0);
}

/** Moves `offset` by `minutes` of `timing.workingTime`, to an instant at which work can start. */
export function addWorkingMinutes(
  { axis, workingTime }: Timing,
  offset: WorkingOffset,
  minutes: number,
): WorkingOffset {
  return axis === workingTime ? offset + minutes : workingTime.getStartInstant(workingTime.toOffset(offset) + minutes);
}

/** Counts the minutes of `timing.workingTime` between two offsets. */
export function countWorkingMinutes({ axis, workingTime }: Timing, from: WorkingOffset, to: WorkingOffset): number {
  return axis === workingTime ? to - from : workingTime.countMinutes(from, to);
}
