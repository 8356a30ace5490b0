import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { getStartDay, toStartInstant, type Instant } from '../../calendar/instant';
import type { WorkingTime } from '../../calendar/working-time';
import type { Job } from '../../jobs/job';
import { MINUTES_PER_DAY } from '../../model/calendars';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getLagTime } from '../../schedule/link-bounds';
import type { Link, Schedule, ScheduledTask } from '../../schedule/types';
import {
  countSpanMinutes,
  getWrittenConstraint,
  getWrittenFinish,
  getWrittenStart,
  listFileTimes,
} from '../shared/file-timing';
import type { PlannerConstraintType } from './planner-values';

// Planner recalculates a file when it opens it, from the project start, the links and two kinds of constraint. This
// module follows that calculation, and adds a constraint wherever it would give another date than the app shows.

export interface PlannerConstraint {
  type: PlannerConstraintType;
  time: Instant;
}

export interface TaskTiming {
  /** The earliest allowed instant, which Planner counts SS and SF lags from. */
  start: Instant;
  workStart: Instant;
  end: Instant;
  durationMinutes: number;
  constraint?: PlannerConstraint;
  /** True when `constraint` is not the task's own. */
  isConstraintAdded?: boolean;
  /** True when Planner does not follow one of the task's FF or SF links. */
  hasIgnoredLinks?: boolean;
}

export interface PlannerTiming {
  schedule: Schedule;
  projectStart: Instant;
  /** By task index. */
  tasks: TaskTiming[];
}

const STEPS_PER_YIELD = 50;

export function getProjectStartInstant(project: Project): Instant {
  const { start } = project;
  return hasTime(start)
    ? toStartInstant(start)
    : getSchedule(project).workingTime.getDayStartInstant(toEpochDay(start));
}

/** Planner starts nothing before the project start, so that must not follow the first task. */
export function getPlannerProjectStart(project: Project): Instant {
  const starts = getSchedule(project).tasks.map(getWrittenStart);
  return starts.reduce((first, second) => Math.min(first, second), getProjectStartInstant(project));
}

function getLinkOrigin({ tasks }: PlannerTiming, { predecessorIndex, isFromFinish }: Link): Instant {
  return isFromFinish ? tasks[predecessorIndex].end : tasks[predecessorIndex].start;
}

/** Returns the elapsed minutes that hold the link's lag: whole days, where those end in the right break. */
export function getElapsedLagMinutes(timing: PlannerTiming, link: Link): number {
  const { lagMinutes, isFromFinish } = link;
  if (lagMinutes === 0) return 0;
  const { schedule } = timing;
  const origin = getLinkOrigin(timing, link);
  const predecessor = schedule.tasks[link.predecessorIndex];
  const source = isFromFinish ? predecessor.finishInstant : predecessor.startInstant;
  if (link.isElapsed && schedule.workingTime.countMinutes(origin + lagMinutes, source + lagMinutes) === 0) {
    return lagMinutes;
  }
  const lagTime = getLagTime(schedule, link);
  const offset = lagTime.toOffset(source) + lagMinutes;
  const shortestLag = lagTime.getFinishInstant(offset) - origin;
  const longestLag = lagTime.getStartInstant(offset) - origin;
  const lag = isFromFinish
    ? Math.ceil(shortestLag / MINUTES_PER_DAY) * MINUTES_PER_DAY
    : Math.floor(longestLag / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  const isMilestone = schedule.tasks[link.successorIndex].durationMinutes === 0;
  if (!isMilestone && lag >= shortestLag && lag <= longestLag) return lag;
  return isFromFinish ? shortestLag : longestLag;
}

/** Returns the earliest start that `links` allow a task lasting `durationMinutes`; -Infinity when there are none. */
function getLinkedStart(
  timing: PlannerTiming,
  links: readonly Link[],
  durationMinutes: number,
  { toOffset, getStartInstant }: WorkingTime,
): Instant {
  let start = -Infinity;
  for (const link of links) {
    const time = getLinkOrigin(timing, link) + getElapsedLagMinutes(timing, link);
    const isBeforeFinish = link.isToFinish && durationMinutes > 0;
    start = Math.max(start, isBeforeFinish ? getStartInstant(toOffset(time) - durationMinutes) : time);
  }
  return start;
}

function getInheritedStart({ projectStart, tasks }: PlannerTiming, { parent }: ScheduledTask): Instant {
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

function getOwnConstraint(node: ScheduledTask): PlannerConstraint | undefined {
  const { constraintType: type, constraintDate: date } = node.task;
  if (type !== 'SNET' && type !== 'MSO') return undefined;
  return { type, time: getWrittenConstraint(node, { type, date: date! }) };
}

/** Returns whether a task that may start at `start` gets the start that `node` has. */
function isStartReproduced(node: ScheduledTask, times: WorkingTime[], start: Instant): boolean {
  const workStart = getWrittenStart(node);
  if (times.some(({ countMinutes }) => countMinutes(start, workStart) !== 0)) return false;
  return node.durationMinutes === 0 ? getStartDay(start) === node.startDay : start <= workStart;
}

function calculateTaskTiming(project: Project, timing: PlannerTiming, node: ScheduledTask): TaskTiming {
  const [workStart, end] = [getWrittenStart(node), getWrittenFinish(node)];
  const times = listFileTimes(project, node.task);
  const durationMinutes = countSpanMinutes(times, node);
  const inheritedStart = getInheritedStart(timing, node);
  const { incomingLinks } = node;
  const followedLinks = isFinishLinkFollowed(node) ? incomingLinks : incomingLinks.filter((link) => !link.isToFinish);
  const constraint = getOwnConstraint(node);
  const start =
    constraint?.type === 'MSO'
      ? constraint.time
      : Math.max(
          inheritedStart,
          getLinkedStart(timing, followedLinks, durationMinutes, times[0]),
          constraint?.time ?? -Infinity,
        );
  const hasIgnoredLinks = followedLinks.length < incomingLinks.length;
  // With nothing else on the task, Planner would keep one of those links and misplace the task by it.
  const isMisplaced = hasIgnoredLinks && followedLinks.length === 0 && constraint === undefined;

  if (!isMisplaced && isStartReproduced(node, times, start)) {
    const shownStart = durationMinutes === 0 ? workStart : start;
    return { start: shownStart, workStart, end, durationMinutes, constraint, hasIgnoredLinks };
  }
  const linkedStart = Math.max(inheritedStart, getLinkedStart(timing, incomingLinks, durationMinutes, times[0]));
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
  const schedule = getSchedule(project);
  const {
    tasks,
    graph: { steps },
    workingTime,
  } = schedule;
  const projectStart = getPlannerProjectStart(project);
  const timing: PlannerTiming = { schedule, projectStart, tasks: new Array(tasks.length) };
  for (let index = 0; index < steps.length; index++) {
    if (index % STEPS_PER_YIELD === 0) yield;
    const { kind, taskIndex } = steps[index];
    const node = tasks[taskIndex];
    if (kind === 'task') {
      timing.tasks[node.index] = calculateTaskTiming(project, timing, node);
    } else if (kind === 'bound') {
      const start = Math.max(
        getInheritedStart(timing, node),
        getLinkedStart(timing, node.incomingLinks, 0, workingTime),
      );
      timing.tasks[node.index] = { start, workStart: start, end: start, durationMinutes: 0 };
    } else {
      timing.tasks[node.index] = calculateSummaryTiming(timing, node);
    }
  }
  return timing;
}
