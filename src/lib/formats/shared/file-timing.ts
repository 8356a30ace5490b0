import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { getFinishDay, getMidnight, getStartDay, type Instant } from '../../calendar/instant';
import { getAssignmentTime, getCalendarTime } from '../../calendar/project-calendars';
import type { WorkingTime } from '../../calendar/working-time';
import { listTaskWorkResources } from '../../model/assignment-index';
import { isFinishConstraint } from '../../model/records';
import type { ConstraintType, DatedConstraint, Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getConstraintInstant } from '../../schedule/constraint-bounds';
import type { ScheduledTask } from '../../schedule/types';
import { formatCount } from '../../text/quantities';
import type { FeatureLoss } from './losses/describe-loss';

// MPX and Planner have calendars for resources but none for tasks, and write every date with a time.

/** Returns the calendars that `task` works on in such a file: those of its work resources, or else the project's. */
export function listFileTimes(project: Project, task: Task): WorkingTime[] {
  const fileTask = { ...task, calendarId: null, ignoresResourceCalendars: false };
  const times = listTaskWorkResources(project, task.id).map((resource) =>
    getAssignmentTime(project, fileTask, resource),
  );
  return times.length > 0 ? times : [getCalendarTime(project)];
}

/** Returns the duration that takes `node` from its start to its finish on `times`. */
export function countSpanMinutes(times: readonly WorkingTime[], node: ScheduledTask): number {
  const spans = times.map(({ countMinutes }) => countMinutes(node.startInstant, node.finishInstant));
  // Dates that enclose no working time would otherwise turn the task into a milestone.
  return Math.min(...spans) || node.durationMinutes;
}

/** Returns the start of `node`. A milestone at the midnight that ends its day is a minute earlier, to stay on that day. */
export function getWrittenStart({ startInstant, startDay }: ScheduledTask): Instant {
  return Math.min(startInstant, getMidnight(startDay + 1) - 1);
}

/** Returns the finish of `node`. One at the midnight that starts its day is a minute later, to stay on that day. */
export function getWrittenFinish(node: ScheduledTask): Instant {
  if (node.finishInstant === node.startInstant) return getWrittenStart(node);
  return Math.max(node.finishInstant, getMidnight(node.finishDay) + 1);
}

/** Returns the instant at which `constraint` has the same effect on `node` as its date alone. */
export function getWrittenConstraint(node: ScheduledTask, constraint: DatedConstraint): Instant {
  const { type, date } = constraint;
  if (hasTime(date)) return getConstraintInstant(node, constraint);
  const day = toEpochDay(date);
  if (node.durationMinutes === 0)
    return node.startDay === day ? getWrittenStart(node) : getConstraintInstant(node, constraint);
  // Work cannot start on a day off, so an earliest start there needs no rounding.
  const { workingTime } = node.timing;
  const isDayOff = workingTime.getDayMinutes(day) === 0 && node.timing.axis === workingTime;
  return type === 'SNET' && isDayOff ? workingTime.getDayStartInstant(day) : getConstraintInstant(node, constraint);
}

/** Describes the constraints of `types` that `getWrittenConstraint` moves to another date. */
export function describeRoundedConstraints(types: readonly ConstraintType[]): FeatureLoss {
  function isRounded(node: ScheduledTask): boolean {
    const { constraintType: type, constraintDate: date } = node.task;
    if (date === null || hasTime(date) || !types.includes(type)) return false;
    const instant = getWrittenConstraint(node, { type, date });
    const day = toEpochDay(date);
    const isOwnStart = instant === getWrittenStart(node);
    return (isFinishConstraint(type) && !isOwnStart ? getFinishDay(instant) : getStartDay(instant)) !== day;
  }
  return {
    getMessage: (count) => `Moves ${formatCount(count, 'constraint')} from a day off to a working day`,
    detail: 'The tasks keep their dates',
    findSubjects: (project) =>
      getSchedule(project)
        .tasks.filter(isRounded)
        .map(({ task }) => task.name),
  };
}
