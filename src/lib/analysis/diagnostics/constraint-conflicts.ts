import { toDays } from '../../calendar/durations';
import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { getFinishDay, getStartDay, toFinishInstant } from '../../calendar/instant';
import { memoizeByReference } from '../../memoize';
import { isFinishConstraint, isLowerBoundConstraint, listDatedConstraints } from '../../model/records';
import type { DatedConstraint, Project, StoredDate } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getConstraintInstant, getConstraintStartOffset } from '../../schedule/constraint-bounds';
import { getLinkOffset } from '../../schedule/link-bounds';
import { countWorkingMinutes, getFinishOffset } from '../../schedule/timing';
import type { Extent, Schedule, ScheduledTask } from '../../schedule/types';
import { getSlipDays } from '../baseline-variance';
import { isFinishAfter } from '../due-dates';
import type { ConstraintConflict, DateLimit } from './types';

type Overrun = Pick<ConstraintConflict, 'overrunDays' | 'cause'>;
type Finish = Pick<Extent, 'finishInstant' | 'finishDay'>;

/** Returns by how many working days `finish`, a date of `node`, is after `date`; null when it is not. */
function findDaysAfter(schedule: Schedule, node: ScheduledTask, finish: Finish, date: StoredDate): number | null {
  if (!isFinishAfter(finish, date)) return null;
  const { workingTime } = node.timing;
  const minutes = workingTime.countMinutes(toFinishInstant(date), finish.finishInstant);
  // A milestone meets a date anywhere in that day, so it misses by whole days.
  const isWholeDays = minutes === 0 || (node.durationMinutes === 0 && !hasTime(date));
  return isWholeDays ? getSlipDays(workingTime, toEpochDay(date), finish.finishDay) : toDays(schedule, minutes);
}

function findFinishOverrun(schedule: Schedule, node: ScheduledTask, date: StoredDate): Overrun | null {
  const overrunDays = findDaysAfter(schedule, node, node, date);
  return overrunDays === null ? null : { overrunDays, cause: node.finishDriver };
}

function findMilestoneOverrun(schedule: Schedule, node: ScheduledTask, constraint: DatedConstraint): Overrun | null {
  const { boundOffset: boundInstant, boundDriver } = node;
  // "Must start on" a non-working day is met on the next working day.
  if (Math.max(boundInstant, node.startInstant) <= getConstraintInstant(node, constraint)) return null;
  if (node.startInstant > boundInstant) return findFinishOverrun(schedule, node, constraint.date);
  const isAtFinish = boundDriver.kind === 'link' && boundDriver.isFromFinish;
  const bound = { finishInstant: boundInstant, finishDay: (isAtFinish ? getFinishDay : getStartDay)(boundInstant) };
  const overrunDays = findDaysAfter(schedule, node, bound, constraint.date);
  return overrunDays === null ? null : { overrunDays, cause: boundDriver };
}

/** Returns the link that would take the started `node` furthest past its finish `constraint`, which overrides it. */
function findOverriddenLink(schedule: Schedule, node: ScheduledTask, constraint: DatedConstraint): Overrun | null {
  const { timing, remainingMinutes } = node;
  const capOffset = timing.axis.toOffset(getConstraintInstant(node, constraint));
  let overrun: Overrun | null = null;
  for (const link of schedule.graph.drivingLinks[node.index]) {
    if (!link.isToFinish && !schedule.options.retainsLogic) continue;
    const offset = getLinkOffset(schedule, link, node);
    const finishOffset = link.isToFinish ? offset : getFinishOffset(timing, offset, remainingMinutes);
    const overrunDays = toDays(schedule, countWorkingMinutes(timing, capOffset, finishOffset));
    if (overrunDays > (overrun?.overrunDays ?? 0)) overrun = { overrunDays, cause: link };
  }
  return overrun;
}

function findConstraintOverrun(schedule: Schedule, node: ScheduledTask, constraint: DatedConstraint): Overrun | null {
  if (node.isSummary || node.task.actualStart !== null) {
    // A summary has no start constraint of this kind, and one no longer applies to started work.
    if (!isFinishConstraint(constraint.type)) return null;
    const overrun = findFinishOverrun(schedule, node, constraint.date);
    return overrun ?? (node.isSummary ? null : findOverriddenLink(schedule, node, constraint));
  }
  if (node.durationMinutes === 0) return findMilestoneOverrun(schedule, node, constraint);

  // The constraint can override the links, so the overrun is in the start that they would have given.
  const startOffset = Math.max(node.startOffset, node.boundOffset);
  const capOffset = getConstraintStartOffset(node, constraint, node.remainingMinutes);
  if (startOffset <= capOffset) return null;
  return {
    overrunDays: toDays(schedule, countWorkingMinutes(node.timing, capOffset, startOffset)),
    cause: node.startOffset > node.boundOffset ? node.driver : node.boundDriver,
  };
}

/** Returns the unfinished task or pinned summary that ends last. */
function findLastNode({ tasks, graph }: Schedule): ScheduledTask | null {
  let lastNode: ScheduledTask | null = null;
  for (const node of tasks) {
    const setsOwnDates = graph.drivingFlags[node.index] && node.finishDriver.kind !== 'child';
    if (!setsOwnDates || node.percentComplete === 100) continue;
    if (lastNode === null || node.finishInstant >= lastNode.finishInstant) lastNode = node;
  }
  return lastNode;
}

/** Returns one conflict for each date that unfinished work cannot meet: "Finish by" first, then in outline order. */
export const getConstraintConflicts = memoizeByReference((project: Project): ConstraintConflict[] => {
  const schedule = getSchedule(project);
  const conflicts: ConstraintConflict[] = [];
  function addConflict(node: ScheduledTask, limit: DateLimit, overrun: Overrun | null): void {
    if (overrun !== null) conflicts.push({ code: 'constraint-conflict', severity: 'error', node, limit, ...overrun });
  }

  const { finishBy } = project;
  const lastNode = finishBy === null ? null : findLastNode(schedule);
  if (finishBy !== null && lastNode !== null) {
    addConflict(lastNode, { type: 'finish-by', date: finishBy }, findFinishOverrun(schedule, lastNode, finishBy));
  }
  const { tasks } = schedule;
  for (let index = 0; index < tasks.length; index++) {
    const node = tasks[index];
    const { task } = node;
    if (node.percentComplete === 100 || !node.isActive) continue;
    const isConstrained = task.constraintDate !== null || task.secondConstraint !== null;
    if (isConstrained && task.pinnedDates === null && task.spanKind === null) {
      for (const constraint of listDatedConstraints(task)) {
        if (isLowerBoundConstraint(constraint.type)) continue;
        addConflict(node, constraint, findConstraintOverrun(schedule, node, constraint));
      }
    }
    if (task.deadline !== null) {
      addConflict(node, { type: 'deadline', date: task.deadline }, findFinishOverrun(schedule, node, task.deadline));
    }
  }
  return conflicts;
});
