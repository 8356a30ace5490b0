import type { Instant } from '../calendar/instant';
import { getAssignmentTime, getCalendarTime } from '../calendar/project-calendars';
import { ELAPSED_TIME, type WorkingTime } from '../calendar/working-time';
import { createFilledArray } from '../collections';
import { memoizeByReference, memoizeByReferencePair } from '../memoize';
import { getOutline, type Outline } from '../model/outline';
import type { Assignment, Project, Resource, Task } from '../model/types';
import { getAppliedCutoff } from './reference-date';
import type { Timing } from './types';

/** The shared timings of the tasks that name one calendar. */
interface CalendarTimings {
  ordinary: Timing;
  /** For started work under retained logic, whose links need `getLinkInstant`. */
  retained: Timing;
  elapsed: Timing;
  /** Returns the timing of work by `resource` alone: `ordinary` when it works on the same calendar. */
  getResourceTiming(resource: Resource): Timing;
  createMixedTiming(assignmentTimes: WorkingTime[]): Timing;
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

function createOrdinaryTiming(project: Project, calendarTime: WorkingTime): Timing {
  const { lagCalendar } = project.options;
  const isLagOnAxis = lagCalendar === 'project' ? calendarTime === getCalendarTime(project) : lagCalendar !== 'elapsed';
  return { ...createTiming(getAppliedCutoff(project), calendarTime, calendarTime, calendarTime), isLagOnAxis };
}

function createCalendarTimings(project: Project, calendarId: string | null, ordinary: Timing): CalendarTimings {
  const cutoffInstant = getAppliedCutoff(project);
  const { calendarTime } = ordinary;
  return {
    ordinary,
    retained: createTiming(cutoffInstant, calendarTime, calendarTime, calendarTime),
    elapsed: createTiming(cutoffInstant, calendarTime, calendarTime, ELAPSED_TIME),
    getResourceTiming: memoizeByReference((resource: Resource) => {
      const time = getAssignmentTime(project, { calendarId, ignoresResourceCalendars: false }, resource);
      return time === calendarTime ? ordinary : createTiming(cutoffInstant, calendarTime, time, time);
    }),
    createMixedTiming: (times) => createTiming(cutoffInstant, calendarTime, calendarTime, ELAPSED_TIME, times),
  };
}

/** Returns the work resources of each task, by task index; an empty list when no resource has a calendar. */
function listTaskResources(
  { indexById }: Outline,
  resources: readonly Resource[],
  assignments: readonly Assignment[],
): (Resource[] | null)[] {
  if (resources.every(({ calendar }) => calendar === null)) return [];
  const taskResources = createFilledArray<Resource[] | null>(indexById.size, null);
  const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));
  for (let index = 0, count = assignments.length; index < count; index++) {
    const resource = resourcesById.get(assignments[index].resourceId)!;
    if (resource.type !== 'work') continue;
    const taskIndex = indexById.get(assignments[index].taskId)!;
    const list = taskResources[taskIndex];
    if (list === null) taskResources[taskIndex] = [resource];
    else list[list.length] = resource;
  }
  return taskResources;
}

/** `listTaskResources`, reused after an edit that changes none of its arguments. */
const getTaskResourceLister = memoizeByReference((outline: Outline) =>
  memoizeByReferencePair((resources: Resource[], assignments: Assignment[]) =>
    listTaskResources(outline, resources, assignments),
  ),
);

/** Returns the timing of work by all of `resources`. */
function getCombinedTiming({ getResourceTiming, createMixedTiming }: CalendarTimings, resources: Resource[]): Timing {
  const first = getResourceTiming(resources[0]);
  if (resources.length === 1) return first;
  const times = [first.axis];
  for (let index = 1, count = resources.length; index < count; index++) {
    const { axis } = getResourceTiming(resources[index]);
    if (!times.includes(axis)) times[times.length] = axis;
  }
  return times.length === 1 ? first : createMixedTiming(times);
}

/** Returns a function that gives each task of `project` its timing. */
export function createTimingResolver(
  project: Project,
): (task: Task, taskIndex: number, durationMinutes: number) => Timing {
  const getOrdinaryTiming = memoizeByReference((time: WorkingTime) => createOrdinaryTiming(project, time));
  const createTimings = (calendarId: string | null): CalendarTimings =>
    createCalendarTimings(project, calendarId, getOrdinaryTiming(getCalendarTime(project, calendarId)));
  const projectTimings = createTimings(null);
  const timingsById = new Map(project.calendars.map(({ id }) => [id, createTimings(id)]));
  const taskResources = getTaskResourceLister(getOutline(project.tasks))(project.resources, project.assignments);
  const hasResourceCalendars = taskResources.length > 0;
  const { retainsLogic } = project.options;

  return (task, taskIndex, durationMinutes) => {
    const timings = task.calendarId === null ? projectTimings : timingsById.get(task.calendarId)!;
    if (durationMinutes === 0 || task.isElapsed) return timings.elapsed;
    const resources = hasResourceCalendars ? taskResources[taskIndex] : null;
    if (resources !== null && !task.ignoresResourceCalendars) {
      const timing = getCombinedTiming(timings, resources);
      if (timing !== timings.ordinary) return timing;
    }
    return retainsLogic && task.actualStart !== null ? timings.retained : timings.ordinary;
  };
}
