import { toDays } from '../../calendar/durations';
import { getEarlierDate, hasTime, toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getStartDay, toFinishInstant, toStartInstant, toStoredDate, type Instant } from '../../calendar/instant';
import { resolveFinishInstant, resolveStartInstant } from '../../calendar/stored-dates';
import { ELAPSED_TIME } from '../../calendar/working-time';
import { LIMITS } from '../../model/limits';
import { isReversed } from '../../model/records';
import type { ConstraintType, DateRange, StoredDate } from '../../model/types';
import { getLagTime, getLinkOffset } from '../../schedule/link-bounds';
import type { Scenario } from '../../schedule/scenario';
import { getFinishOffset, getStartOffset, getWorkStartInstant } from '../../schedule/timing';
import type { ScheduledTask } from '../../schedule/types';
import { showsTargetFinish, showsTargetStart, type TargetDates } from './target-dates';

/** One change to a task that does not show `target`. It does nothing where it does not apply. */
type Adjustment = (scenario: Scenario, node: ScheduledTask, target: TargetDates) => void;

/** Returns the latest start from which `minutes` of work on `node` end by `finish`. */
function subtractWork({ timing }: ScheduledTask, finish: Instant, minutes: number): Instant {
  return getWorkStartInstant(timing, getStartOffset(timing, timing.axis.toOffset(finish), minutes));
}

/** Returns the most work on `node` that fits between two instants. */
function countWorkMinutes({ task, timing }: ScheduledTask, start: Instant, finish: Instant): number {
  const times = task.isElapsed ? [ELAPSED_TIME] : (timing.assignmentTimes ?? [timing.workingTime]);
  return Math.min(...times.map((time) => time.countMinutes(start, finish)));
}

/** Returns when `node` should start. A date with no time keeps the calculated time when that falls on it. */
function getRequiredStart(node: ScheduledTask, target: TargetDates): Instant {
  const { start, finish } = target;
  if (node.task.actualStart !== null) return node.startInstant;
  if (start === null)
    return subtractWork(node, resolveFinishInstant(node.timing.workingTime, finish!), node.durationMinutes);
  return !hasTime(start) && showsTargetStart(node, target)
    ? node.startInstant
    : resolveStartInstant(node.timing.workingTime, start);
}

/** Returns a negative number when `node` starts on a day before its target, and a positive one when after. */
function compareStartDay(node: ScheduledTask, target: TargetDates): number {
  if (node.task.actualStart !== null || (target.start !== null && showsTargetStart(node, target))) return 0;
  return node.startDay - getStartDay(getRequiredStart(node, target));
}

/** Gives an unstarted task the duration that takes it from `start` to its target finish. */
function fitDuration(scenario: Scenario, node: ScheduledTask, target: TargetDates, start: Instant): void {
  const { task, timing, durationMinutes } = node;
  if (target.start === null || target.finish === null || task.actualStart !== null) return;
  if (durationMinutes === 0 && target.start === target.finish) return;
  const finishOffset = getFinishOffset(timing, timing.axis.toOffset(start), node.remainingMinutes);
  const finishDay = timing.axis.getFinishDay(finishOffset);
  if (durationMinutes > 0 && finishDay === toEpochDay(target.finish)) return;
  const minutes = countWorkMinutes(node, start, resolveFinishInstant(node.timing.workingTime, target.finish));
  if (minutes <= 0) return;
  const days = Math.min(LIMITS.durationDays, toDays(scenario.network, minutes, task.isElapsed));
  const { remainingWork } = task;
  scenario.updateTask(
    node.index,
    remainingWork === null ? { type: 'task', durationDays: days } : { remainingWork: { ...remainingWork, days } },
  );
}

/** Reduces the lag of each link that does not let `node` run from `start` to `finish`. */
export function reduceLags(scenario: Scenario, node: ScheduledTask, start: Instant, finish: Instant): void {
  const { network } = scenario;
  const drivingLinks = network.graph.drivingLinks[node.index];
  for (const link of node.incomingLinks) {
    // An actual start already overrides the links to the start.
    if (!drivingLinks.includes(link) || (node.task.actualStart !== null && !link.isToFinish)) continue;
    const instant = link.isToFinish ? finish : start;
    const isMet = (): boolean => getLinkOffset(network, link, node) <= node.timing.axis.toOffset(instant);
    if (isMet()) continue;
    const { startInstant, finishInstant } = network.tasks[link.predecessorIndex];
    const sourceInstant = link.isFromFinish ? finishInstant : startInstant;
    const lagMinutes = getLagTime(network, link).countMinutes(sourceInstant, instant);
    const lagDays = toDays(network, lagMinutes, link.isElapsed);
    if (lagDays < -LIMITS.lagDays) continue;
    if (lagMinutes < link.lagMinutes) scenario.updateLink(link, { lagDays });
    // A lag in working time cannot end within a break, where an elapsed duration can.
    const elapsedDays = toDays(network, instant - sourceInstant, true);
    if (node.task.isElapsed && link.isToFinish && !isMet() && Math.abs(elapsedDays) <= LIMITS.lagDays) {
      scenario.updateLink(link, { lagDays: elapsedDays, isElapsed: true });
    }
  }
}

/** Replaces the constraint of `node`. A replaced FNLT becomes the deadline. */
export function replaceConstraint(
  scenario: Scenario,
  { task, index }: ScheduledTask,
  constraintType: ConstraintType,
  constraintDate: StoredDate | null,
): void {
  const deadline =
    task.constraintType === 'FNLT'
      ? getEarlierDate(task.constraintDate!, task.deadline ?? task.constraintDate!)
      : task.deadline;
  scenario.updateTask(index, { constraintType, constraintDate, deadline });
}

/** Returns the target start, with a time unless that is the start of the day's work. A date alone rounds off a day off. */
function getStartConstraintDate(node: ScheduledTask, target: TargetDates): StoredDate {
  const start = getRequiredStart(node, target);
  const day = target.start === null ? getStartDay(start) : toEpochDay(target.start);
  const { workingTime } = node.timing;
  const isWorkStart = workingTime.getDayMinutes(day) > 0 && start === workingTime.getDayStartInstant(day);
  return isWorkStart ? toIsoDate(day) : toStoredDate(start, day);
}

const moveMilestoneToWorkStart: Adjustment = (scenario, node, target) => {
  if (node.durationMinutes > 0 || compareStartDay(node, target) >= 0) return;
  const { workingTime } = node.timing;
  const workStartDay = workingTime.getStartDay(workingTime.toOffset(node.startInstant));
  if (workStartDay === getStartDay(getRequiredStart(node, target))) {
    scenario.updateTask(node.index, { isStartMilestone: true });
  }
};

const setTargetDuration: Adjustment = (scenario, node, target) => {
  if (target.start !== null)
    fitDuration(scenario, node, target, resolveStartInstant(node.timing.workingTime, target.start));
};

/** Makes started work end on its target finish, without changing its duration. */
const fitRemainingWork: Adjustment = (scenario, node, target) => {
  const { task, remainingMinutes, startInstant } = node;
  if (task.actualStart === null || target.finish === null || showsTargetFinish(node, target)) return;
  const finish = resolveFinishInstant(node.timing.workingTime, target.finish);
  const earliestResume = Math.max(startInstant, scenario.network.cutoffInstant);
  const minutes = Math.min(remainingMinutes, countWorkMinutes(node, earliestResume, finish));
  if (minutes <= 0) return;
  const days = toDays(scenario.network, minutes, task.isElapsed);
  scenario.updateTask(node.index, { remainingWork: { days, from: toStoredDate(subtractWork(node, finish, minutes)) } });
};

const refitLevelingDelay: Adjustment = (scenario, node, target) => {
  if (node.levelingDelayMinutes === 0) return;
  const missingMinutes = node.timing.workingTime.countMinutes(node.startInstant, getRequiredStart(node, target));
  const delayMinutes = Math.max(0, node.levelingDelayMinutes + missingMinutes);
  scenario.updateTask(node.index, { levelingDelayDays: toDays(scenario.network, delayMinutes) });
};

const dropOverridingConstraint: Adjustment = (scenario, node, target) => {
  const { finishDriver, task } = node;
  if (finishDriver.kind !== 'constraint' || finishDriver.owner !== node) return;
  if (task.actualStart === null && compareStartDay(node, target) <= 0) return;
  if (finishDriver.constraint === task.secondConstraint) scenario.updateTask(node.index, { secondConstraint: null });
  else replaceConstraint(scenario, node, 'ASAP', null);
};

const delayStart: Adjustment = (scenario, node, target) => {
  if (compareStartDay(node, target) < 0)
    replaceConstraint(scenario, node, 'SNET', getStartConstraintDate(node, target));
};

const advanceStart: Adjustment = (scenario, node, target) => {
  const { timing } = node;
  const start = getRequiredStart(node, target);
  const finish =
    target.finish === null
      ? timing.axis.getFinishInstant(getFinishOffset(timing, timing.axis.toOffset(start), node.durationMinutes))
      : resolveFinishInstant(node.timing.workingTime, target.finish);
  // A milestone whose date has no time may lie anywhere in that day.
  const isWholeDay = node.durationMinutes === 0 && target.finish !== null && !hasTime(target.finish);
  reduceLags(scenario, node, isWholeDay ? finish : start, finish);
};

const applyFixedStart: Adjustment = (scenario, node, target) => {
  const isAfterCutoff = getRequiredStart(node, target) >= scenario.network.cutoffInstant;
  if (isAfterCutoff && compareStartDay(node, target) > 0) {
    replaceConstraint(scenario, node, 'MSO', getStartConstraintDate(node, target));
  }
};

// A task can start on its target day at another time than the one that `setTargetDuration` counted from.
const extendToTargetFinish: Adjustment = (scenario, node, target) => {
  if (compareStartDay(node, target) === 0) fitDuration(scenario, node, target, node.startInstant);
};

/** From the change that keeps most of the plan's logic to the one that keeps least. */
export const ADJUSTMENTS: Adjustment[] = [
  moveMilestoneToWorkStart,
  setTargetDuration,
  refitLevelingDelay,
  dropOverridingConstraint,
  fitRemainingWork,
  delayStart,
  advanceStart,
  applyFixedStart,
  extendToTargetFinish,
  // Extending a task whose finish is driven by a link moves its start earlier instead.
  delayStart,
  extendToTargetFinish,
];

/** Returns the range from the target start to the target finish, with the duration of `node` supplying a missing end. */
function getPinnedDates(node: ScheduledTask, target: TargetDates): DateRange {
  const { timing, durationMinutes } = node;
  const startInstant = getRequiredStart(node, target);
  const start = target.start ?? (durationMinutes === 0 ? target.finish! : toStoredDate(startInstant));
  if (target.finish !== null) {
    // With no target start, `start` is the actual one, which can follow the target finish.
    return { start: isReversed(start, target.finish) ? target.finish : start, finish: target.finish };
  }
  if (durationMinutes === 0) return { start, finish: start };
  const finishOffset = getFinishOffset(timing, timing.axis.toOffset(startInstant), durationMinutes);
  const finish = toStoredDate(timing.axis.getFinishInstant(finishOffset), timing.axis.getFinishDay(finishOffset));
  return { start, finish };
}

/** Pins `node` to `target`. A milestone becomes a task when `target` spans several days. */
export function pinTask(scenario: Scenario, node: ScheduledTask, target: TargetDates): void {
  const pinnedDates = getPinnedDates(node, target);
  scenario.updateTask(node.index, { pinnedDates, remainingWork: null });
  if (node.durationMinutes > 0 || toEpochDay(pinnedDates.start) === toEpochDay(pinnedDates.finish)) return;
  const minutes = countWorkMinutes(node, toStartInstant(pinnedDates.start), toFinishInstant(pinnedDates.finish));
  const durationDays = Math.min(LIMITS.durationDays, toDays(scenario.network, minutes) || 1);
  scenario.updateTask(node.index, { type: 'task', durationDays });
}
