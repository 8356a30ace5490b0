import type { Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import type { Timing } from './types';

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
