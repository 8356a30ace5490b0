import { toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import type { Job } from '../../jobs/job';
import type { IsoDate, Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { createClock, getClockDay, type Clock, type ClockTime } from '../shared/clock/clock-time';
import type { PlannerConstraintType } from './planner-keywords';

// Planner recalculates a file when it opens it, from the project start, the links and two kinds of constraint. This
// module follows that calculation, and adds a constraint wherever it would give another date than the app shows.

export interface PlannerConstraint {
  type: PlannerConstraintType;
  time: ClockTime;
}

export interface TaskTiming {
  /** The earliest allowed instant, which Planner counts SS and SF lags from. */
  start: ClockTime;
  workStart: ClockTime;
  end: ClockTime;
  durationMinutes: number;
  constraint?: PlannerConstraint;
  /** True when `constraint` is not the task's own. */
  isConstraintAdded?: boolean;
  /** True when Planner does not follow one of the task's FF or SF links. */
  hasIgnoredLinks?: boolean;
}

export interface PlannerTiming {
  clock: Clock;
  projectStart: ClockTime;
  /** By task index. */
  tasks: TaskTiming[];
}

const STEPS_PER_YIELD = 50;

/** Planner starts nothing before the project start, so that must not follow the first task. */
export function getPlannerProjectStart(project: Project): IsoDate {
  return toIsoDate(Math.min(toEpochDay(project.start), getSchedule(project).startDay));
}

function getDayStartTime(clock: Clock, date: IsoDate): ClockTime {
  return clock.getStartTime(-Infinity, toEpochDay(date));
}

function getLinkOrigin({ tasks }: PlannerTiming, { predecessor, isFromFinish }: Link): ClockTime {
  return isFromFinish ? tasks[predecessor.index].end : tasks[predecessor.index].start;
}

/** Returns the elapsed minutes that hold the link's working lag: whole days, where those end in the right break. */
export function getElapsedLagMinutes(timing: PlannerTiming, link: Link): number {
  if (link.lagMinutes === 0) return 0;
  const { clock } = timing;
  const origin = getLinkOrigin(timing, link);
  const offset = clock.toOffset(origin) + link.lagMinutes;
  const shortestLag = clock.getFinishTime(offset) - origin;
  const longestLag = clock.getStartTime(offset) - origin;
  const lag = link.isFromFinish
    ? Math.ceil(shortestLag / MINUTES_PER_DAY) * MINUTES_PER_DAY
    : Math.floor(longestLag / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  if (lag >= shortestLag && lag <= longestLag) return lag;
  return link.isFromFinish ? shortestLag : longestLag;
}

/** Returns the earliest start that `links` allow a task lasting `durationMinutes`; -Infinity when there are none. */
function getLinkedStart(timing: PlannerTiming, links: Link[], durationMinutes: number): ClockTime {
  const { clock } = timing;
  let start = -Infinity;
  for (const link of links) {
    const time = getLinkOrigin(timing, link) + getElapsedLagMinutes(timing, link);
    const isBeforeFinish = link.isToFinish && durationMinutes > 0;
    start = Math.max(start, isBeforeFinish ? clock.getStartTime(clock.toOffset(time) - durationMinutes) : time);
  }
  return start;
}

function getInheritedStart({ projectStart, tasks }: PlannerTiming, { parent }: ScheduledTask): ClockTime {
  // Until its roll-up, a summary's `start` is the bound that it passes on.
  return parent === null ? projectStart : tasks[parent.index].start;
}

/**
 * Planner drops an FF or SF link unless it is a task's only link and the task has no SNET. The one that it keeps
 * overrides the project start, and takes the lag of an SF link from the wrong end.
 */
function isFinishLinkFollowed({ incomingLinks, driver, task }: ScheduledTask): boolean {
  const [link] = incomingLinks;
  const isOnlyDriver = incomingLinks.length === 1 && driver === link && task.constraintType !== 'SNET';
  return isOnlyDriver && (link.isFromFinish || link.lagMinutes === 0);
}

function getOwnConstraint(clock: Clock, { task }: ScheduledTask): PlannerConstraint | undefined {
  const type = task.constraintType;
  return type === 'SNET' || type === 'MSO' ? { type, time: getDayStartTime(clock, task.constraintDate!) } : undefined;
}

/** A milestone on a day boundary could be shown on either day. Returns true when Planner can tell which. */
function isDayReproduced(node: ScheduledTask, start: ClockTime, constraint?: PlannerConstraint): boolean {
  const { driver } = node;
  if (node.durationMinutes > 0 || getClockDay(start) === node.startDay) return true;
  if (driver.kind === 'constraint') return driver.owner === node && constraint !== undefined;
  return driver.kind === 'link' || driver.kind === 'project-start';
}

function calculateTaskTiming(timing: PlannerTiming, node: ScheduledTask): TaskTiming {
  const { clock } = timing;
  const { start: workStart, finish: end } = clock.getTaskTimes(node);
  // Actual dates that enclose no working time would otherwise turn the task into a milestone.
  const durationMinutes = node.finishOffset - node.startOffset || node.durationMinutes;
  const inheritedStart = getInheritedStart(timing, node);
  const { incomingLinks } = node;
  const followedLinks = isFinishLinkFollowed(node) ? incomingLinks : incomingLinks.filter((link) => !link.isToFinish);
  const constraint = getOwnConstraint(clock, node);
  const start =
    constraint?.type === 'MSO'
      ? constraint.time
      : Math.max(inheritedStart, getLinkedStart(timing, followedLinks, durationMinutes), constraint?.time ?? -Infinity);
  const hasIgnoredLinks = followedLinks.length < incomingLinks.length;
  // With nothing else on the task, Planner would keep one of those links and misplace the task by it.
  const isMisplaced = hasIgnoredLinks && followedLinks.length === 0 && constraint === undefined;

  if (!isMisplaced && clock.toOffset(start) === node.startOffset && isDayReproduced(node, start, constraint)) {
    const shownStart = durationMinutes === 0 ? workStart : Math.min(start, workStart);
    return { start: shownStart, workStart, end, durationMinutes, constraint, hasIgnoredLinks };
  }
  const linkedStart = Math.max(inheritedStart, getLinkedStart(timing, incomingLinks, durationMinutes));
  const addedConstraint: PlannerConstraint = { type: workStart >= linkedStart ? 'SNET' : 'MSO', time: workStart };
  return {
    start: workStart,
    workStart,
    end,
    durationMinutes,
    constraint: addedConstraint,
    hasIgnoredLinks,
    isConstraintAdded: true,
  };
}

function calculateSummaryTiming({ tasks }: PlannerTiming, { children, durationMinutes }: ScheduledTask): TaskTiming {
  const summary = { start: Infinity, workStart: Infinity, end: -Infinity, durationMinutes };
  for (const { index } of children) {
    summary.start = Math.min(summary.start, tasks[index].start);
    summary.workStart = Math.min(summary.workStart, tasks[index].workStart);
    summary.end = Math.max(summary.end, tasks[index].end);
  }
  return summary;
}

export function* calculatePlannerTiming(project: Project): Job<PlannerTiming> {
  const { steps, tasks } = getSchedule(project);
  const clock = createClock(project.calendar);
  const projectStart = getDayStartTime(clock, getPlannerProjectStart(project));
  const timing: PlannerTiming = { clock, projectStart, tasks: new Array(tasks.length) };
  for (let index = 0; index < steps.length; index++) {
    if (index % STEPS_PER_YIELD === 0) yield index / steps.length;
    const { kind, node } = steps[index];
    if (kind === 'task') {
      timing.tasks[node.index] = calculateTaskTiming(timing, node);
    } else if (kind === 'bound') {
      const start = Math.max(getInheritedStart(timing, node), getLinkedStart(timing, node.incomingLinks, 0));
      timing.tasks[node.index] = { start, workStart: start, end: start, durationMinutes: 0 };
    } else {
      timing.tasks[node.index] = calculateSummaryTiming(timing, node);
    }
  }
  return timing;
}
