import { getAssignmentFinish } from '../../analysis/work';
import { getWeekday, type EpochDay } from '../../calendar/epoch-day';
import { getFinishDay, getMidnight, type Instant } from '../../calendar/instant';
import { getAssignmentTime, getResourcePattern } from '../../calendar/project-calendars';
import { getDayIntervals, type WorkPattern } from '../../calendar/work-pattern';
import { ELAPSED_TIME, type WorkingTime } from '../../calendar/working-time';
import { getWindowRange, type DayRange } from '../../gantt/date-window';
import { listDayRuns, type DaySpan } from '../../gantt/time-scale';
import type { IsoDate, Project, Resource, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getCutoffInstant } from '../../schedule/reference-date';
import type { ScheduledTask } from '../../schedule/types';
import { getFirstWorkDay, listUpcomingNodes } from '../upcoming-work';
import { createScopeFilter, findScopeResource, getScopeName, type Scope } from './scopes';

export const WEEK_COUNTS = [1, 3, 6] as const;

export interface LookAhead {
  project: Project;
  scope: Scope;
  name: string;
  /** Set for the scope of a work resource, whose own calendar then applies. */
  worker: Resource | null;
  cutoffInstant: Instant;
  range: DayRange;
  days: EpochDay[];
  /** In order of start. Unfinished work whose dates have passed is included. */
  nodes: ScheduledTask[];
  isInScope(task: Task): boolean;
}

/** `idle` is a working day on which the task has no work, `day-off` a calendar exception, and `weekend` a weekly one. */
export type DayKind = 'work' | 'milestone' | 'idle' | 'day-off' | 'weekend';

/** The weeks start on the first working day after the cutoff, or with the project when that is later. */
export function buildLookAhead(project: Project, scope: Scope, weekCount: number, today: IsoDate): LookAhead {
  const cutoffInstant = getCutoffInstant(project, today);
  const firstDay = Math.max(getFirstWorkDay(project, cutoffInstant), getSchedule(project).startDay);
  const range = getWindowRange({ weekCount }, firstDay);
  const isInScope = createScopeFilter(project, scope);
  const resource = findScopeResource(project, scope);
  return {
    project,
    scope,
    name: getScopeName(project, scope),
    worker: resource?.type === 'work' ? resource : null,
    cutoffInstant,
    range,
    days: Array.from({ length: 7 * weekCount }, (_value, index) => firstDay + index),
    nodes: listUpcomingNodes(project, range).filter(({ task }) => isInScope(task)),
    isInScope,
  };
}

function listWorkingTimes({ project, worker }: LookAhead, { task, timing }: ScheduledTask): readonly WorkingTime[] {
  if (task.isElapsed && task.type === 'task') return [ELAPSED_TIME];
  return worker === null
    ? (timing.assignmentTimes ?? [timing.workingTime])
    : [getAssignmentTime(project, task, worker)];
}

/** Returns the task's dates or, where its resources work on different calendars, those of the worker's own part. */
export function getWorkRange(lookAhead: LookAhead, node: ScheduledTask): DayRange {
  const taskRange = { firstDay: node.startDay, lastDay: node.finishDay };
  if (lookAhead.worker === null || node.timing.assignmentTimes === null || node.task.type !== 'task') return taskRange;
  const [time] = listWorkingTimes(lookAhead, node);
  const firstDay = time.getStartDay(time.toOffset(node.startInstant));
  const lastDay = getFinishDay(getAssignmentFinish(node, time));
  return firstDay <= lastDay ? { firstDay, lastDay } : taskRange;
}

function isDayOff(pattern: WorkPattern, day: EpochDay): boolean {
  return getDayIntervals(pattern, day).length === 0 && pattern.week[getWeekday(day)].length > 0;
}

function hasRemainingWork(node: ScheduledTask, time: WorkingTime, day: EpochDay): boolean {
  const startInstant = Math.max(node.resumeInstant, getMidnight(day));
  return time.countMinutes(startInstant, Math.min(getAssignmentFinish(node, time), getMidnight(day + 1))) > 0;
}

/** Returns one kind for each of `lookAhead.days`. */
export function listDayKinds(lookAhead: LookAhead, node: ScheduledTask): DayKind[] {
  const times = listWorkingTimes(lookAhead, node);
  return lookAhead.days.map((day) => {
    if (node.task.type === 'milestone' && day === node.finishDay) return 'milestone';
    if (times.some((time) => hasRemainingWork(node, time, day))) return 'work';
    if (times.some((time) => time.getDayMinutes(day) > 0)) return 'idle';
    return times.some(({ pattern }) => isDayOff(pattern, day)) ? 'day-off' : 'weekend';
  });
}

/** Returns the holidays and leave of the worker or, with none, of the project. */
export function listDaysOff({ project, worker, range }: LookAhead): DaySpan[] {
  const pattern = worker === null ? getSchedule(project).workingTime.pattern : getResourcePattern(project, worker);
  return listDayRuns({ startDay: range.firstDay, endDay: range.lastDay + 1 }, (day) => isDayOff(pattern, day));
}
