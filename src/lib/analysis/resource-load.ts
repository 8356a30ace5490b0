import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { getWorkingDays, type WorkingDays } from '../calendar/working-days';
import { memoizeByReference } from '../memoize';
import { getResource, getResourceAssignments } from '../model/assignment-index';
import { getOutline, getTaskIndex } from '../model/outline';
import type { Assignment, Project, Resource } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { buildLoadSpans, createDayLookup, toScaledUnits, type LoadChange, type LoadSpan } from './resource-load-spans';

/** Consecutive working days on which one resource is overloaded. */
export interface Overload {
  resource: Resource;
  startDay: EpochDay;
  finishDay: EpochDay;
  /** Working days only. */
  dayCount: number;
  peakUnits: number;
}

export interface ResourceLoad {
  resource: Resource;
  /** In date order, before the status date too. */
  spans: LoadSpan[];
  /** From the status date on. Only these count for diagnostics, health and leveling. */
  overloads: Overload[];
}

export interface LoadContribution {
  assignment: Assignment;
  node: ScheduledTask;
  /** The assignment's units times the share of the day that the task occupies. */
  units: number;
}

function collectLoadChanges(project: Project, resource: Resource): LoadChange[] {
  const { tasks } = getSchedule(project);
  const { indexById } = getOutline(project.tasks);
  const changes: LoadChange[] = [];
  for (const { taskId, units } of getResourceAssignments(project, resource.id)) {
    const { startOffset, finishOffset } = tasks[indexById.get(taskId)!];
    if (finishOffset <= startOffset) continue;
    const scaledUnits = toScaledUnits(units);
    changes.push({ offset: startOffset, scaledUnits }, { offset: finishOffset, scaledUnits: -scaledUnits });
  }
  return changes.sort((first, second) => first.offset - second.offset);
}

function collectOverloads(
  resource: Resource,
  spans: LoadSpan[],
  workingDays: WorkingDays,
  firstDay: EpochDay,
): Overload[] {
  const overloads: Overload[] = [];
  let nextDayIndex = -Infinity;
  for (const { startDay: spanStartDay, finishDay, units, isOverloaded } of spans) {
    if (!isOverloaded || finishDay < firstDay) continue;
    const startDay = Math.max(spanStartDay, firstDay);
    const startIndex = workingDays.getIndex(startDay);
    if (startIndex !== nextDayIndex) overloads.push({ resource, startDay, finishDay, dayCount: 0, peakUnits: 0 });
    nextDayIndex = workingDays.getIndex(finishDay + 1);

    const overload = overloads[overloads.length - 1];
    overload.finishDay = finishDay;
    overload.dayCount += nextDayIndex - startIndex;
    overload.peakUnits = Math.max(overload.peakUnits, units);
  }
  return overloads;
}

/** Returns the first working day on which an overload counts; -Infinity when there is no status date. */
export function getFirstCountedDay({ calendar, statusDate }: Project): EpochDay {
  const workingDays = getWorkingDays(calendar);
  return statusDate === null ? -Infinity : workingDays.getDay(workingDays.getIndex(toEpochDay(statusDate)));
}

/** Returns the load of each work resource, in the order of `project.resources`. */
export const getResourceLoads = memoizeByReference((project: Project): ResourceLoad[] => {
  const getDayBounds = createDayLookup(getSchedule(project).workingTime);
  const workingDays = getWorkingDays(project.calendar);
  const firstDay = getFirstCountedDay(project);
  return project.resources
    .filter(({ type }) => type === 'work')
    .map((resource) => {
      const spans = buildLoadSpans(getDayBounds, collectLoadChanges(project, resource), resource.maxUnits);
      return { resource, spans, overloads: collectOverloads(resource, spans, workingDays, firstDay) };
    });
});

/** Returns the overloads of every resource from the status date on, earliest first. */
export const getOverloads = memoizeByReference((project: Project): Overload[] =>
  getResourceLoads(project)
    .flatMap(({ overloads }) => overloads)
    .sort((first, second) => first.startDay - second.startDay),
);

export function countOverloadedResources(project: Project): number {
  return getResourceLoads(project).filter(({ overloads }) => overloads.length > 0).length;
}

export function countOverloadedDays(overloads: readonly Overload[]): number {
  return overloads.reduce((total, { dayCount }) => total + dayCount, 0);
}

/** Returns the overloads of the resource of `assignment`, cut to the days of its task. */
export function getTaskOverloads(project: Project, { taskId, resourceId }: Assignment): Overload[] {
  const { tasks, workingTime } = getSchedule(project);
  const { startOffset, finishOffset } = tasks[getTaskIndex(project, taskId)];
  const resource = getResource(project, resourceId);
  if (resource.type !== 'work' || finishOffset <= startOffset) return [];

  const firstDay = Math.max(workingTime.getStartDay(startOffset), getFirstCountedDay(project));
  const lastDay = workingTime.getFinishDay(finishOffset);
  const spans = buildLoadSpans(createDayLookup(workingTime), collectLoadChanges(project, resource), resource.maxUnits)
    .filter(({ startDay }) => startDay <= lastDay)
    .map((span) => ({ ...span, finishDay: Math.min(span.finishDay, lastDay) }));
  return collectOverloads(resource, spans, getWorkingDays(project.calendar), firstDay);
}

/** Returns the tasks that load the work resource `resourceId` on `day`, largest share first. */
export function getLoadContributions(project: Project, resourceId: string, day: EpochDay): LoadContribution[] {
  const { tasks, workingTime } = getSchedule(project);
  const dayStartOffset = workingTime.getDayStartOffset(day);
  const dayEndOffset = workingTime.getDayEndOffset(day);
  const contributions: LoadContribution[] = [];
  for (const assignment of getResourceAssignments(project, resourceId)) {
    const node = tasks[getTaskIndex(project, assignment.taskId)];
    const minutes = Math.min(node.finishOffset, dayEndOffset) - Math.max(node.startOffset, dayStartOffset);
    if (minutes <= 0 || assignment.units === 0) continue;
    contributions.push({ assignment, node, units: (assignment.units * minutes) / (dayEndOffset - dayStartOffset) });
  }
  return contributions.sort((first, second) => second.units - first.units || first.node.index - second.node.index);
}
