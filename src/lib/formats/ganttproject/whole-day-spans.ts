import type { EpochDay } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { getWorkingTime, type WorkingTime } from '../../calendar/working-time';
import { memoizeByReference } from '../../memoize';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getLinkInstant } from '../../schedule/link-bounds';
import type { Link, Schedule, ScheduledTask } from '../../schedule/types';
import { FULL_DAY } from './ganttproject-keywords';

// GanttProject counts whole working days. Each task is written over the days that it touches, and lags are changed
// where that is needed for the links to allow those days.

export interface DaySpan {
  /** The date written as the start. */
  startDay: EpochDay;
  /** Working-day indexes; the end is exclusive, so a milestone's equals its start. */
  startIndex: number;
  endIndex: number;
}

export interface WholeDayLink {
  lagDays: number;
  /** True when the link alone sets its successor's date. */
  isDriving: boolean;
}

/** Returns the days off of the project's calendar on which a task starts or finishes. */
export const listAddedWorkingDays = memoizeByReference((project: Project): EpochDay[] => {
  const { tasks, workingTime } = getSchedule(project);
  const days = new Set(tasks.flatMap(({ isSummary, startDay, finishDay }) => (isSummary ? [] : [startDay, finishDay])));
  return [...days].filter((day) => workingTime.getDayMinutes(day) === 0);
});

/** Returns the calendar of the file. GanttProject would move a task off a day off, so those that tasks need work. */
export const getFileTime = memoizeByReference((project: Project): WorkingTime => {
  const { week, dates } = getSchedule(project).workingTime.pattern;
  const addedDates = listAddedWorkingDays(project).map((day) => [day, FULL_DAY] as const);
  return getWorkingTime({ week, dates: new Map([...dates, ...addedDates]) });
});

/** Returns whether no working time of `node` lies between what `link` allows and the date that `node` has. */
function isLinkTight(schedule: Schedule, link: Link, node: ScheduledTask): boolean {
  const instant = link.isToFinish ? node.finishInstant : node.startInstant;
  return node.timing.workingTime.countMinutes(getLinkInstant(schedule, link), instant) === 0;
}

/** GanttProject dates a milestone that follows a finish on the next working day. */
function isNextDayMilestone(schedule: Schedule, node: ScheduledTask): boolean {
  if (node.startInstant <= node.timing.workingTime.getDayStartInstant(node.startDay)) return false;
  for (let owner: ScheduledTask | null = node; owner !== null; owner = owner.parent) {
    if (owner.incomingLinks.some((link) => link.isFromFinish && isLinkTight(schedule, link, node))) return true;
  }
  return false;
}

/** By task index. */
export const getDaySpans = memoizeByReference((project: Project): DaySpan[] => {
  const schedule = getSchedule(project);
  const { getIndex, getDay } = getWorkingDays(getFileTime(project));
  const spans = new Array<DaySpan>(schedule.tasks.length);

  function getSpan(node: ScheduledTask): DaySpan {
    if (node.isSummary) {
      const span = { ...spans[node.children[0].index] };
      for (const { index } of node.children) {
        span.startDay = Math.min(span.startDay, spans[index].startDay);
        span.startIndex = Math.min(span.startIndex, spans[index].startIndex);
        span.endIndex = Math.max(span.endIndex, spans[index].endIndex);
      }
      return span;
    }
    const isMilestone = node.durationMinutes === 0;
    const isNextDay = isMilestone && !node.task.isStartMilestone && isNextDayMilestone(schedule, node);
    const startDay = isNextDay ? getDay(getIndex(node.startDay + 1)) : node.startDay;
    const startIndex = getIndex(startDay);
    return { startDay, startIndex, endIndex: isMilestone ? startIndex : getIndex(node.finishDay + 1) };
  }

  for (let index = spans.length - 1; index >= 0; index--) spans[index] = getSpan(schedule.tasks[index]);
  return spans;
});

export function getWholeDayLink(project: Project, link: Link): WholeDayLink {
  const schedule = getSchedule(project);
  const spans = getDaySpans(project);
  const [predecessor, successor] = [spans[link.predecessorIndex], spans[link.successorIndex]];
  const gapDays =
    (link.isToFinish ? successor.endIndex : successor.startIndex) -
    (link.isFromFinish ? predecessor.endIndex : predecessor.startIndex);
  const isTight = isLinkTight(schedule, link, schedule.tasks[link.successorIndex]);
  const lagDays = isTight ? gapDays : Math.min(gapDays, Math.round(link.dependency.lagDays));
  return { lagDays, isDriving: lagDays === gapDays };
}
