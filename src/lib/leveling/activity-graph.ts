import { getFirstCountedDay } from '../analysis/resource-load';
import { toScaledUnits } from '../analysis/resource-load-spans';
import { MAX_DAY } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { getResourceAssignments } from '../model/assignment-index';
import { getTaskIndex } from '../model/outline';
import type { Project, Resource } from '../model/types';
import { getDeadlineOffset, getLinkOffset, getLinkStartOffset, getStartCapOffset } from '../schedule/bounds';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Link, ScheduledTask, Step } from '../schedule/types';
import type { Activity, ActivityGraph } from './types';

/** By task index. Both lists hold the same activity for a task that is not a summary. */
interface TaskActivities {
  entries: Activity[];
  exits: Activity[];
}

/** Returns the latest start that the step's own progress, constraint and deadline allow. */
function getOwnLimit(workingTime: WorkingTime, { kind, node }: Step, durationMinutes: number): WorkingOffset {
  if (kind === 'bound') return Infinity;
  if (node.task.actualStart !== null) return node.startOffset;
  const deadlineLimit = getDeadlineOffset(workingTime, node.task) - durationMinutes;
  return Math.min(deadlineLimit, getStartCapOffset(workingTime, node.task, durationMinutes));
}

/** A summary becomes two instants: the bound that it passes to its descendants, and its finish. */
function createActivity(workingTime: WorkingTime, step: Step, index: number): Activity {
  const { kind, node } = step;
  const durationMinutes = kind === 'task' ? node.finishOffset - node.startOffset : 0;
  return {
    index,
    step,
    durationMinutes,
    releaseOffset: kind === 'bound' ? node.boundOffset : node.finishOffset - durationMinutes,
    latestStartOffset: getOwnLimit(workingTime, step, durationMinutes),
    demands: [],
    predecessors: [],
    successors: [],
  };
}

/** Adds the arc that gives `successor` the bound `requiredOffset` while `predecessor` stays where it is. */
function addArc(predecessor: Activity, successor: Activity, requiredOffset: WorkingOffset): void {
  // An actual start cancels a bound that it overrides. A bound that a constraint overrides must not get worse.
  if (requiredOffset > successor.releaseOffset && successor.step.node.task.actualStart !== null) return;
  const gapMinutes = Math.min(requiredOffset, successor.releaseOffset) - predecessor.releaseOffset;
  predecessor.successors.push({ activityIndex: successor.index, gapMinutes });
  successor.predecessors.push({ activityIndex: predecessor.index, gapMinutes });
}

function getEarliestLeaf(node: ScheduledTask): ScheduledTask {
  let leaf = node;
  while (leaf.driver.kind === 'child') leaf = leaf.driver.child;
  return leaf;
}

function getRequiredOffset(link: Link, { durationMinutes, releaseOffset }: Activity): WorkingOffset {
  const { task, durationMinutes: plannedMinutes } = link.successor;
  const requiredOffset = getLinkStartOffset(link, plannedMinutes);
  // An FF or SF link that cannot move the start of work in progress would still move its finish.
  const isFinishBound = link.isToFinish && task.actualFinish === null && requiredOffset > releaseOffset;
  return isFinishBound ? getLinkOffset(link) - durationMinutes : requiredOffset;
}

function connectTask({ entries, exits }: TaskActivities, node: ScheduledTask): void {
  const entry = entries[node.index];
  for (const link of node.incomingLinks) {
    const predecessor = link.isFromFinish ? link.predecessor : getEarliestLeaf(link.predecessor);
    addArc(exits[predecessor.index], entry, getRequiredOffset(link, entry));
  }
  if (node.parent === null) return;
  addArc(entries[node.parent.index], entry, node.parent.boundOffset);
  addArc(exits[node.index], exits[node.parent.index], node.finishOffset);
}

function addDemands(project: Project, resource: Resource, resourceIndex: number, entries: Activity[]): void {
  const capacity = toScaledUnits(resource.maxUnits);
  // No delay can help a resource that has no capacity.
  if (capacity === 0) return;
  for (const assignment of getResourceAssignments(project, resource.id)) {
    const { demands, durationMinutes } = entries[getTaskIndex(project, assignment.taskId)];
    const units = toScaledUnits(assignment.units);
    if (units === 0 || durationMinutes <= 0) continue;
    const lastDemand = demands[demands.length - 1];
    if (lastDemand?.resourceIndex === resourceIndex) lastDemand.units += units;
    else demands.push({ resourceIndex, units, capacity });
  }
}

/** Returns the latest start of each activity that keeps the limits of all later ones and ends by `finishOffset`. */
export function calculateLatestStarts(activities: Activity[], finishOffset: WorkingOffset): WorkingOffset[] {
  const latestStarts = new Array<WorkingOffset>(activities.length).fill(Infinity);
  for (let index = activities.length - 1; index >= 0; index--) {
    const { step, durationMinutes, releaseOffset, latestStartOffset, successors } = activities[index];
    let limit = step.kind === 'bound' ? latestStartOffset : Math.min(latestStartOffset, finishOffset - durationMinutes);
    for (const { activityIndex, gapMinutes } of successors) {
      limit = Math.min(limit, latestStarts[activityIndex] - gapMinutes);
    }
    latestStarts[index] = Math.max(limit, releaseOffset);
  }
  return latestStarts;
}

function hasPartialDays({ calendar }: Project, { minutesPerDay }: WorkingTime, activities: Activity[]): boolean {
  const isPartial = (minutes: number): boolean => minutes % minutesPerDay !== 0;
  return (
    [...calendar.weekdayHours, ...calendar.exceptions].some(({ hours }) => hours !== calendar.hoursPerDay) ||
    activities.some(
      ({ releaseOffset, durationMinutes, successors }) =>
        isPartial(releaseOffset) ||
        isPartial(durationMinutes) ||
        successors.some(({ gapMinutes }) => isPartial(gapMinutes)),
    )
  );
}

/** Reduces the schedule of `project` to the problem of leveling `resources` without ending after `finishLimit`. */
export function buildActivityGraph(project: Project, resources: Resource[], finishLimit: WorkingOffset): ActivityGraph {
  const { steps, tasks, workingTime, finishOffset } = getSchedule(project);
  const activities = steps.map((step, index) => createActivity(workingTime, step, index));
  const entries = new Array<Activity>(tasks.length);
  const exits = new Array<Activity>(tasks.length);
  for (const activity of activities) {
    const { kind, node } = activity.step;
    if (kind !== 'roll-up') entries[node.index] = activity;
    if (kind !== 'bound') exits[node.index] = activity;
  }
  for (const node of tasks) connectTask({ entries, exits }, node);
  resources.forEach((resource, resourceIndex) => addDemands(project, resource, resourceIndex, entries));

  const latestStarts = calculateLatestStarts(activities, Math.min(finishLimit, workingTime.getDayEndOffset(MAX_DAY)));
  for (const activity of activities) activity.latestStartOffset = latestStarts[activity.index];

  const firstCountedDay = getFirstCountedDay(project);
  return {
    activities,
    resourceCount: resources.length,
    workingTime,
    countedFromOffset: firstCountedDay === -Infinity ? -Infinity : workingTime.getDayStartOffset(firstCountedDay),
    hasPartialDays: hasPartialDays(project, workingTime, activities),
    finishOffset,
  };
}
