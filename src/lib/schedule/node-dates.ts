import { hasTime, toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { getFinishDay, getStartDay, toStartInstant, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { MINUTES_PER_DAY } from '../model/calendars';
import type { StoredDate } from '../model/types';
import type { TaskNode } from './network';
import { getFinishOffset, getWorkStartInstant } from './timing';
import type { Driver } from './types';

const { floor } = Math;

// The passes set a date only through these functions, which keep its instant, offset and day consistent.

export function setStartInstant(node: TaskNode, instant: Instant, day: EpochDay = getStartDay(instant)): void {
  node.startInstant = instant;
  node.startOffset = node.timing.axis.toOffset(instant);
  node.startDay = day;
}

/** The finish is never before the start. */
export function setFinishInstant(node: TaskNode, instant: Instant, day: EpochDay = getFinishDay(instant)): void {
  node.finishInstant = Math.max(instant, node.startInstant);
  node.finishOffset = node.timing.axis.toOffset(node.finishInstant);
  node.finishDay = Math.max(day, node.startDay);
}

/** Starts `node` at its first working time from `offset`. */
export function setStartOffset(node: TaskNode, offset: WorkingOffset): void {
  const { timing } = node;
  const instant = getWorkStartInstant(timing, offset);
  node.startInstant = instant;
  node.startOffset = timing.assignmentTimes === null ? offset : instant;
  node.startDay = getStartDay(instant);
}

export function setFinishOffset(node: TaskNode, offset: WorkingOffset): void {
  if (offset <= node.startOffset) {
    setFinishInstant(node, node.startInstant);
    return;
  }
  const instant = node.timing.axis.getFinishInstant(offset);
  node.finishInstant = instant;
  node.finishOffset = offset;
  node.finishDay = getFinishDay(instant);
}

/** `setStartOffset`, then `setFinishOffset` after `minutes` of work. The passes spend most of their time here. */
export function setWorkDates(node: TaskNode, startOffset: WorkingOffset, minutes: number): void {
  const { timing } = node;
  if (timing.assignmentTimes !== null || minutes === 0) {
    setStartOffset(node, startOffset);
    setFinishOffset(node, getFinishOffset(timing, node.startOffset, minutes));
    return;
  }
  const { getStartInstant } = timing.axis;
  const startInstant = getStartInstant(startOffset);
  const lastWorkingMinute = getStartInstant(startOffset + minutes - 1);
  node.startOffset = startOffset;
  node.startInstant = startInstant;
  node.startDay = floor(startInstant / MINUTES_PER_DAY);
  node.finishOffset = startOffset + minutes;
  node.finishInstant = lastWorkingMinute + 1;
  node.finishDay = floor(lastWorkingMinute / MINUTES_PER_DAY);
}

/** A `date` with no time is the start of work on that day. */
export function setStartDate(node: TaskNode, date: StoredDate): void {
  const day = toEpochDay(date);
  setStartInstant(node, hasTime(date) ? toStartInstant(date) : node.timing.workingTime.getDayStartInstant(day), day);
}

/** A `date` with no time is the end of work on that day. */
export function setFinishDate(node: TaskNode, date: StoredDate): void {
  const day = toEpochDay(date);
  setFinishInstant(node, hasTime(date) ? toStartInstant(date) : node.timing.workingTime.getDayEndInstant(day), day);
}

/** Puts both ends of a milestone, whose offsets are instants, at `instant`. */
export function setMilestone(node: TaskNode, instant: Instant, day: EpochDay, driver: Driver): void {
  node.startInstant = node.finishInstant = node.resumeInstant = node.startOffset = node.finishOffset = instant;
  node.startDay = node.finishDay = day;
  node.driver = node.finishDriver = driver;
}
