import { getMinutesPerDay } from '../calendar/durations';
import { MAX_DAY } from '../calendar/epoch-day';
import { getMidnight, type Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import type { Job } from '../jobs/job';
import { getResourceAssignments } from '../model/assignment-index';
import { countIntervalMinutes } from '../model/calendars';
import { getTaskIndex } from '../model/outline';
import type { Project, Resource } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getLagTime, getLinkInstant } from '../schedule/link-bounds';
import { createScenario } from '../schedule/scenario';
import type { Schedule, ScheduledTask, Step } from '../schedule/types';
import { collectDemands } from './demands';
import { calculateLatestDates, getEarliestLeaf, isDelayable, type LatestDates } from './latest-starts';
import type { LevelingGoal } from './leveling-goal';
import { convertSpanningDemands } from './spanning-demands';
import type { Activity, ActivityGraph, Demand } from './types';

/** By task index, for the tasks that can move. Both lists hold the same activity for a task that is not a summary. */
interface TaskActivities {
  entries: (Activity | undefined)[];
  exits: (Activity | undefined)[];
}

/** Returns the finish of `node` without its spanning tasks, which drive nothing. */
function getDrivingFinish({ graph }: Schedule, node: ScheduledTask): Instant {
  if (!node.isSummary || node.task.pinnedDates !== null || graph.spanningIndexes.length === 0) {
    return node.finishInstant;
  }
  let finishInstant = -Infinity;
  const pendingNodes = [...node.children];
  for (let child = pendingNodes.pop(); child !== undefined; child = pendingNodes.pop()) {
    if (!graph.drivingFlags[child.index]) continue;
    if (child.isSummary && child.task.pinnedDates === null) pendingNodes.push(...child.children);
    else finishInstant = Math.max(finishInstant, child.finishInstant);
  }
  return finishInstant;
}

/** A summary becomes two instants: the bound that it passes to its descendants, and its finish. */
function getStartRange(schedule: Schedule, { starts, finishes }: LatestDates, step: Step): [Instant, Instant] {
  const node = schedule.tasks[step.taskIndex];
  if (step.kind === 'bound') return [node.boundOffset, starts[node.index]];
  if (step.kind === 'roll-up') return [getDrivingFinish(schedule, node), finishes[node.index]];
  return [node.resumeInstant, isDelayable(schedule, node) ? starts[node.index] : node.resumeInstant];
}

/** Leaves out the steps that can neither move nor load a resource. */
function createActivities(schedule: Schedule, latestDates: LatestDates, demandLists: Demand[][]): Activity[] {
  const { toOffset } = schedule.workingTime;
  const activities: Activity[] = [];
  for (const step of schedule.graph.steps) {
    const node = schedule.tasks[step.taskIndex];
    const demands = demandLists[node.index];
    if (demands.length === 0 && !isDelayable(schedule, node)) continue;
    const [releaseInstant, latestStartInstant] = getStartRange(schedule, latestDates, step);
    const releaseOffset = toOffset(releaseInstant);
    activities.push({
      index: activities.length,
      step,
      node,
      durationMinutes: step.kind === 'task' ? toOffset(node.finishInstant) - releaseOffset : 0,
      releaseInstant,
      releaseOffset,
      latestStartInstant,
      latestStartOffset: toOffset(latestStartInstant),
      demands,
      predecessors: [],
      successors: [],
    });
  }
  return activities;
}

/** Adds the arc that gives `successor` the bound `requiredOffset` while `predecessor` stays where it is. */
function addArc(predecessor: Activity | undefined, successor: Activity | undefined, requiredOffset: number): void {
  if (predecessor === undefined || successor === undefined) return;
  // A bound that a constraint overrides must not get worse.
  const gapMinutes = Math.min(requiredOffset, successor.releaseOffset) - predecessor.releaseOffset;
  predecessor.successors.push({ activityIndex: successor.index, gapMinutes });
  successor.predecessors.push({ activityIndex: predecessor.index, gapMinutes });
}

function connectTask(schedule: Schedule, activities: TaskActivities, entry: Activity, isSingleCalendar: boolean): void {
  const { entries, exits } = activities;
  const { toOffset } = schedule.workingTime;
  const { index, parent } = entry.node;
  for (const link of schedule.graph.drivingLinks[index]) {
    const predecessor = schedule.tasks[link.predecessorIndex];
    // The scheduler, which the search runs on several calendars, reads a summary's start from its roll-up.
    const source = link.isFromFinish || !isSingleCalendar ? predecessor : getEarliestLeaf(schedule, predecessor);
    const linkOffset = toOffset(getLinkInstant(schedule, link));
    addArc(exits[source.index], entry, link.isToFinish ? linkOffset - entry.durationMinutes : linkOffset);
  }
  if (parent === null) return;
  const exit = exits[index]!;
  addArc(entries[parent.index], entry, toOffset(parent.boundOffset));
  addArc(exit, exits[parent.index], exit.releaseOffset + exit.durationMinutes);
}

/** Tasks that cannot move get no arcs: the releases and latest starts of the others already reflect them. */
function connectActivities(schedule: Schedule, activities: Activity[], isSingleCalendar: boolean): void {
  const entries = new Array<Activity | undefined>(schedule.tasks.length);
  const exits = new Array<Activity | undefined>(schedule.tasks.length);
  for (const activity of activities) {
    const { step, node } = activity;
    if (!isDelayable(schedule, node)) continue;
    if (step.kind !== 'roll-up') entries[node.index] = activity;
    if (step.kind !== 'bound') exits[node.index] = activity;
  }
  for (const entry of entries) {
    if (entry !== undefined) connectTask(schedule, { entries, exits }, entry, isSingleCalendar);
  }
}

function isOnProjectCalendar(schedule: Schedule, { node, demands }: Activity): boolean {
  const { workingTime, graph } = schedule;
  if (demands.some(({ calendar }) => calendar.workingTime !== workingTime)) return false;
  if (!isDelayable(schedule, node)) return true;
  const isInstantaneous = node.isSummary || node.durationMinutes === 0;
  return (
    (isInstantaneous ? node.timing.workingTime : node.timing.axis) === workingTime &&
    graph.drivingLinks[node.index].every((link) => link.lagMinutes === 0 || getLagTime(schedule, link) === workingTime)
  );
}

function hasPartialDays(schedule: Schedule, activities: Activity[], cutoffOffset: WorkingOffset): boolean {
  const minutesPerDay = getMinutesPerDay(schedule);
  const isPartial = (minutes: number): boolean => minutes % minutesPerDay !== 0;
  const { week, dates } = schedule.workingTime.pattern;
  return (
    [...week, ...dates.values()]
      .map(countIntervalMinutes)
      .some((minutes) => minutes > 0 && minutes !== minutesPerDay) ||
    isPartial(cutoffOffset) ||
    activities.some(
      ({ releaseOffset, durationMinutes, successors }) =>
        isPartial(releaseOffset) ||
        isPartial(durationMinutes) ||
        successors.some(({ gapMinutes }) => isPartial(gapMinutes)),
    )
  );
}

function listAssignedTaskIndexes(project: Project, resources: Resource[]): Set<number> {
  const assignments = resources.flatMap(({ id }) => getResourceAssignments(project, id));
  return new Set(assignments.map(({ taskId }) => getTaskIndex(project, taskId)));
}

/** Reduces the schedule of `project` to the problem of reaching `goal` without ending after `finishLimit`. */
export function* buildActivityGraph(
  goal: LevelingGoal,
  project: Project,
  finishLimit: Instant = goal.finishLimit,
): Job<ActivityGraph> {
  const { resources, fixedResources, cutoffInstant } = goal;
  const schedule = getSchedule(project);
  const { workingTime } = schedule;
  yield;
  const fixedIndexes = listAssignedTaskIndexes(project, fixedResources);
  const latestDates = calculateLatestDates(schedule, Math.min(finishLimit, getMidnight(MAX_DAY + 1)), fixedIndexes);
  yield;
  const { demandLists, resourceCalendarCount } = collectDemands(project, resources, cutoffInstant);
  yield;
  const activities = createActivities(schedule, latestDates, demandLists);
  const isSingleCalendar = activities.every((activity) => isOnProjectCalendar(schedule, activity));
  connectActivities(schedule, activities, isSingleCalendar);
  convertSpanningDemands(activities);
  yield;

  const scenario = createScenario(project);
  scenario.calculateEarlyDates();
  const cutoffOffset = workingTime.toOffset(cutoffInstant);
  return {
    project,
    scenario,
    activities,
    resourceCount: resources.length,
    resourceCalendarCount,
    workingTime,
    cutoffInstant,
    cutoffOffset,
    isSingleCalendar,
    hasPartialDays: !isSingleCalendar || hasPartialDays(schedule, activities, cutoffOffset),
    finishOffset: workingTime.toOffset(schedule.finishInstant),
  };
}
