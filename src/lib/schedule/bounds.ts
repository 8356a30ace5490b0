import { toEpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { isFinishConstraint } from '../model/records';
import type { ConstraintType, Task } from '../model/types';
import type { Link } from './types';

/** Returns the instant before which `link` does not let its successor start or, for FF and SF, finish. */
export function getLinkOffset({ predecessor, isFromFinish, lagMinutes }: Link): WorkingOffset {
  return (isFromFinish ? predecessor.finishOffset : predecessor.startOffset) + lagMinutes;
}

/** Returns the earliest start that `link` allows a successor lasting `durationMinutes`. */
export function getLinkStartOffset(link: Link, durationMinutes: number): WorkingOffset {
  return link.isToFinish ? getLinkOffset(link) - durationMinutes : getLinkOffset(link);
}

/** Returns the start that puts a task lasting `durationMinutes` exactly on its dated constraint. */
export function getConstraintStartOffset(workingTime: WorkingTime, task: Task, durationMinutes: number): WorkingOffset {
  const day = toEpochDay(task.constraintDate!);
  return isFinishConstraint(task.constraintType)
    ? workingTime.getDayEndOffset(day) - durationMinutes
    : workingTime.getDayStartOffset(day);
}

export function isLowerBoundConstraint(type: ConstraintType): boolean {
  return type === 'SNET' || type === 'FNET';
}

export function isFixedConstraint(type: ConstraintType): boolean {
  return type === 'MSO' || type === 'MFO';
}

/** Returns the latest start that an MSO, MFO, SNLT or FNLT constraint allows; Infinity for any other type. */
export function getStartCapOffset(workingTime: WorkingTime, task: Task, durationMinutes: number): WorkingOffset {
  if (task.constraintDate === null || isLowerBoundConstraint(task.constraintType)) return Infinity;
  return getConstraintStartOffset(workingTime, task, durationMinutes);
}

/** Returns the end of the task's deadline day, or Infinity when it has none. */
export function getDeadlineOffset(workingTime: WorkingTime, { deadline }: Task): WorkingOffset {
  return deadline === null ? Infinity : workingTime.getDayEndOffset(toEpochDay(deadline));
}
