import type { Instant } from '../calendar/instant';
import { getAssignmentTime, getCalendarTime } from '../calendar/project-calendars';
import { ELAPSED_TIME, type WorkingOffset, type WorkingTime } from '../calendar/working-time';
import { memoizeByReference } from '../memoize';
import { getResource, getTaskAssignments } from '../model/assignment-index';
import type { Project, Task } from '../model/types';
import type { Timing } from './types';

/** The shared timings of the tasks on one calendar. */
interface CalendarTimings {
  ordinary: Timing;
  /** For started work under retained logic, whose links need `getLinkInstant`. */
  retained: Timing;
  elapsed: Timing;
  getAssignmentTiming(workingTime: WorkingTime): Timing;
}

function createCalendarTimings(project: Project, calendarTime: WorkingTime): CalendarTimings {
  const { lagCalendar } = project.options;
  const isLagOnAxis = lagCalendar === 'project' ? calendarTime === getCalendarTime(project) : lagCalendar !== 'elapsed';
  const createTiming = (workingTime: WorkingTime, axis: WorkingTime): Timing => ({
    calendarTime,
    workingTime,
    assignmentTimes: null,
    axis,
    isLagOnAxis: false,
  });
  return {
    ordinary: { ...createTiming(calendarTime, calendarTime), isLagOnAxis },
    retained: createTiming(calendarTime, calendarTime),
    elapsed: createTiming(calendarTime, ELAPSED_TIME),
    getAssignmentTiming: memoizeByReference((workingTime: WorkingTime) => createTiming(workingTime, workingTime)),
  };
}

/** Returns the distinct calendars of the work resources on `task`. */
function listAssignmentTimes(project: Project, task: Task): WorkingTime[] {
  const times: WorkingTime[] = [];
  const assignments = getTaskAssignments(project, task.id);
  for (let index = 0; index < assignments.length; index++) {
    const resource = getResource(project, assignments[index].resourceId);
    if (resource.type !== 'work') continue;
    const time = getAssignmentTime(project, task, resource);
    if (!times.includes(time)) times.push(time);
  }
  return times;
}

/** Returns a function that gives each task of `project` its timing. */
export function createTimingResolver(project: Project): (task: Task, durationMinutes: number) => Timing {
  const getTimings = memoizeByReference((time: WorkingTime) => createCalendarTimings(project, time));
  const timingsById = new Map(project.calendars.map(({ id }) => [id, getTimings(getCalendarTime(project, id))]));
  const projectTimings = timingsById.get(project.calendarId)!;
  const hasResourceCalendars = project.resources.some(({ calendar }) => calendar !== null);
  const { retainsLogic } = project.options;

  return (task, durationMinutes) => {
    const timings = task.calendarId === null ? projectTimings : timingsById.get(task.calendarId)!;
    if (durationMinutes === 0 || task.isElapsed) return timings.elapsed;
    if (hasResourceCalendars && !task.ignoresResourceCalendars) {
      const times = listAssignmentTimes(project, task);
      if (times.length > 1) return { ...timings.elapsed, assignmentTimes: times };
      if (times.length === 1 && times[0] !== timings.ordinary.axis) return timings.getAssignmentTiming(times[0]);
    }
    return retainsLogic && task.actualStart !== null ? timings.retained : timings.ordinary;
  };
}

/** Returns when `minutes` of work that may begin at `startOffset` end. With several calendars, that is the latest. */
export function getFinishOffset(timing: Timing, startOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return startOffset + minutes;
  let finish = startOffset;
  for (let index = 0; index < times.length; index++) {
    const instant = times[index].getFinishInstant(times[index].toOffset(startOffset) + minutes);
    if (instant > finish) finish = instant;
  }
  return finish;
}

/** Returns the latest instant that an FF or SF link can reach and still let `minutes` of work begin at `startOffset`. */
export function getFinishLimit(timing: Timing, startOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return startOffset + minutes;
  return Math.max(...times.map((time) => time.getStartInstant(time.toOffset(startOffset) + minutes)));
}

/** Returns the latest start from which `minutes` of work end by `finishOffset`. */
export function getStartOffset(timing: Timing, finishOffset: WorkingOffset, minutes: number): WorkingOffset {
  const times = timing.assignmentTimes;
  if (times === null) return finishOffset - minutes;
  let start = Infinity;
  for (let index = 0; index < times.length; index++) {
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
