import type { EpochDay } from '../calendar/epoch-day';
import { getFinishDay, getMidnight, getStartDay, type Instant } from '../calendar/instant';
import { getCalendarTime } from '../calendar/project-calendars';
import { getWorkingDays } from '../calendar/working-days';
import type { WorkingTime } from '../calendar/working-time';
import { getResource, getResourceAssignments } from '../model/assignment-index';
import { getTaskIndex } from '../model/outline';
import type { Assignment, IsoDate, Project, Resource } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { memoizeByReferenceDate } from './memoize-by-reference-date';
import { buildLoadSpans, clipLoadSpan, toScaledUnits, type LoadSpan } from './resource-load-spans';
import { getTaskIndexes } from './task-indexes';
import { addWorkPeriods, listWorkPeriods, type WorkPeriod } from './work';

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
  /** In date order, before the cutoff too. */
  spans: LoadSpan[];
  /** Of unfinished work from the cutoff on. Only these count for diagnostics, health and leveling. */
  overloads: Overload[];
}

export interface LoadContribution {
  assignment: Assignment;
  node: ScheduledTask;
  /** The assignment's units times the fraction of the day that it occupies. */
  units: number;
}

/** Returns the units above which the work resource `resource` is overloaded. */
export function getCapacityUnits({ managesOwnLabor, maxUnits }: Resource): number {
  return managesOwnLabor ? Infinity : maxUnits;
}

function listResourcePeriods(project: Project, resource: Resource, cutoffInstant: Instant): WorkPeriod[] {
  const { tasks } = getSchedule(project);
  const assignments = getResourceAssignments(project, resource.id);
  const taskIndexes = getTaskIndexes(project, assignments);
  const periods: WorkPeriod[] = [];
  for (let index = 0; index < assignments.length; index++) {
    addWorkPeriods(periods, project, assignments[index], tasks[taskIndexes[index]], cutoffInstant);
  }
  return periods;
}

/** Returns the load of `resource` that can be an overload: that of unfinished work from `cutoffInstant` on. */
function listCountedSpans(project: Project, resource: Resource, cutoffInstant: Instant): LoadSpan[] {
  if (resource.type !== 'work' || resource.managesOwnLabor) return [];
  return buildLoadSpans(listResourcePeriods(project, resource, cutoffInstant), resource.maxUnits, cutoffInstant);
}

/** Counts from `startDay` to `finishDay`, which is a working day. */
function countWorkingDays(workingTime: WorkingTime, startDay: EpochDay, finishDay: EpochDay): number {
  return startDay === finishDay ? 1 : getWorkingDays(workingTime).countDays(startDay, finishDay);
}

function collectOverloads(resource: Resource, spans: readonly LoadSpan[]): Overload[] {
  const overloads: Overload[] = [];
  let overload: Overload | null = null;
  for (let index = 0; index < spans.length; index++) {
    const { startDay, finishDay, workingTime, units, isOverloaded } = spans[index];
    if (!isOverloaded) {
      overload = null;
      continue;
    }
    if (overload === null || countWorkingDays(workingTime, overload.finishDay + 1, startDay) > 1) {
      overload = { resource, startDay, finishDay, dayCount: 0, peakUnits: 0 };
      overloads.push(overload);
    }
    overload.finishDay = finishDay;
    overload.dayCount += countWorkingDays(workingTime, startDay, finishDay);
    if (units > overload.peakUnits) overload.peakUnits = units;
  }
  return overloads;
}

/** Returns the first day on which an overload counts: the cutoff's, or the next when the work of that day is over. */
export function getFirstCountedDay(project: Project, today: IsoDate): EpochDay {
  const cutoffInstant = getCutoffInstant(project, today);
  const day = getStartDay(cutoffInstant);
  return cutoffInstant < getCalendarTime(project).getDayEndInstant(day) ? day : day + 1;
}

/** Omits the periods within `maxUnits` that share no day with another: the majority, which cannot overload. */
function removeIsolatedPeriods(periods: readonly WorkPeriod[], maxUnits: number): WorkPeriod[] {
  const sortedPeriods = periods.slice().sort((first, second) => first.startInstant - second.startInstant);
  const keptPeriods: WorkPeriod[] = [];
  let latestFinishDay = -Infinity;
  for (let index = 0; index < sortedPeriods.length; index++) {
    const period = sortedPeriods[index];
    const finishDay = getFinishDay(period.finishInstant);
    const nextStartDay = getStartDay(sortedPeriods[index + 1]?.startInstant ?? Infinity);
    const isIsolated = latestFinishDay < getStartDay(period.startInstant) && finishDay < nextStartDay;
    if (!isIsolated || period.units > maxUnits) keptPeriods.push(period);
    if (finishDay > latestFinishDay) latestFinishDay = finishDay;
  }
  return keptPeriods;
}

/** Returns spans that include every overloaded day from the cutoff on. Parallel to `project.resources`. */
export const getCountedSpanLists = memoizeByReferenceDate((project, referenceDate): LoadSpan[][] => {
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  return project.resources.map((resource) => {
    if (resource.type !== 'work' || resource.managesOwnLabor) return [];
    const periods = removeIsolatedPeriods(listResourcePeriods(project, resource, cutoffInstant), resource.maxUnits);
    return buildLoadSpans(periods, resource.maxUnits, cutoffInstant);
  });
});

/** Parallel to `project.resources`. */
const getOverloadLists = memoizeByReferenceDate((project, referenceDate): Overload[][] =>
  getCountedSpanLists(project, referenceDate).map((spans, index) => collectOverloads(project.resources[index], spans)),
);

/** Returns the load of each work resource, in the order of `project.resources`. */
export const getResourceLoads = memoizeByReferenceDate((project, referenceDate): ResourceLoad[] => {
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const overloadLists = getOverloadLists(project, referenceDate);
  return project.resources.flatMap((resource, index) => {
    if (resource.type !== 'work') return [];
    const spans = buildLoadSpans(listResourcePeriods(project, resource, cutoffInstant), getCapacityUnits(resource));
    return { resource, spans, overloads: overloadLists[index] };
  });
});

/** Returns the overloads of every resource from the cutoff on, earliest first. */
export const getOverloads = memoizeByReferenceDate((project, referenceDate): Overload[] =>
  getOverloadLists(project, referenceDate)
    .flat()
    .sort((first, second) => first.startDay - second.startDay),
);

export function listOverloadedResources(project: Project, today: IsoDate): Resource[] {
  const overloadLists = getOverloadLists(project, today);
  return project.resources.filter((_resource, index) => overloadLists[index].length > 0);
}

export function countOverloadedDays(overloads: readonly Overload[]): number {
  return overloads.reduce((total, { dayCount }) => total + dayCount, 0);
}

/** Returns the overloads of the resource of `assignment`, clipped to the days of its unfinished work. */
export function getTaskOverloads(project: Project, assignment: Assignment, today: IsoDate): Overload[] {
  const cutoffInstant = getCutoffInstant(project, today);
  const node = getSchedule(project).tasks[getTaskIndex(project, assignment.taskId)];
  const period = listWorkPeriods(project, assignment, node, cutoffInstant).at(-1);
  if (period === undefined || period.finishInstant <= cutoffInstant) return [];

  const resource = getResource(project, assignment.resourceId);
  const spans = listCountedSpans(project, resource, cutoffInstant).flatMap(
    (span) => clipLoadSpan(span, getStartDay(period.startInstant), getFinishDay(period.finishInstant)) ?? [],
  );
  return collectOverloads(resource, spans);
}

function getDayUnits({ startInstant, finishInstant, workingTime, units }: WorkPeriod, day: EpochDay): number {
  const start = Math.max(startInstant, getMidnight(day));
  const finish = Math.min(finishInstant, getMidnight(day + 1));
  const minutes = finish > start ? workingTime.countMinutes(start, finish) : 0;
  return minutes === 0 ? 0 : (units * minutes) / workingTime.getDayMinutes(day);
}

/** Returns the tasks that load the work resource `resourceId` on `day`, in descending order of load. */
export function getLoadContributions(
  project: Project,
  resourceId: string,
  day: EpochDay,
  today: IsoDate,
): LoadContribution[] {
  const { tasks } = getSchedule(project);
  const cutoffInstant = getCutoffInstant(project, today);
  const contributions: LoadContribution[] = [];
  for (const assignment of getResourceAssignments(project, resourceId)) {
    const node = tasks[getTaskIndex(project, assignment.taskId)];
    if (day < node.startDay || day > node.finishDay) continue;
    const periods = listWorkPeriods(project, assignment, node, cutoffInstant);
    const units = periods.reduce((total, period) => total + getDayUnits(period, day), 0);
    if (units > 0) contributions.push({ assignment, node, units });
  }
  return contributions.sort((first, second) => second.units - first.units || first.node.index - second.node.index);
}

const MAX_LOAD_FRACTION_DIGITS = 4;

/** Formats a load and its capacity with one decimal, or with the minimum that shows an overload: "1.004". */
export function formatLoad(
  units: number,
  maxUnits: number,
  format: DisplayFormat,
): { needed: string; available: string } {
  const isOverloaded = toScaledUnits(units) > toScaledUnits(maxUnits);
  const isExact = (value: number, digits: number): boolean => Number(value.toFixed(digits)) === value;
  let digits = isExact(maxUnits, 1) ? 1 : 2;
  while (isOverloaded && digits < MAX_LOAD_FRACTION_DIGITS && units.toFixed(digits) === maxUnits.toFixed(digits)) {
    digits++;
  }
  // An excess too small for the last digit is rounded up to it.
  const shownUnits = isOverloaded ? Math.max(units, maxUnits + 10 ** -digits) : units;
  return { needed: format.formatNumber(shownUnits, digits), available: format.formatNumber(maxUnits, digits) };
}
