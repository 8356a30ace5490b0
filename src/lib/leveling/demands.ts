import { getCapacityUnits } from '../analysis/resource-load';
import { toScaledUnits } from '../analysis/resource-load-spans';
import { listWorkPeriods } from '../analysis/work';
import type { Instant } from '../calendar/instant';
import { hasWorkingWeek, intersectPatterns } from '../calendar/work-pattern';
import type { WorkingTime } from '../calendar/working-time';
import { getResourceAssignments } from '../model/assignment-index';
import { getTaskIndex } from '../model/outline';
import type { Project, Resource } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Demand, ResourceCalendar } from './types';

export interface ProjectDemands {
  /** By task index. */
  demandLists: Demand[][];
  resourceCalendarCount: number;
}

function hasCommonTime(first: WorkingTime, second: WorkingTime): boolean {
  const intersection = intersectPatterns(first.pattern, second.pattern);
  return hasWorkingWeek(intersection) || [...intersection.dates.values()].some(({ length }) => length > 0);
}

/** Adds `workingTime` to the `calendars` of one resource. */
function addCalendar(calendars: ResourceCalendar[], workingTime: WorkingTime, index: number): ResourceCalendar {
  const overlappingCalendars = calendars.filter((other) => hasCommonTime(other.workingTime, workingTime));
  const calendar = { index, workingTime, overlappingCalendars };
  for (const other of overlappingCalendars) other.overlappingCalendars.push(calendar);
  calendars.push(calendar);
  return calendar;
}

/** Returns what the unfinished work of each task needs of `resources`. */
export function collectDemands(project: Project, resources: Resource[], cutoffInstant: Instant): ProjectDemands {
  const { tasks } = getSchedule(project);
  const demandLists = tasks.map((): Demand[] => []);
  let resourceCalendarCount = 0;
  resources.forEach((resource, resourceIndex) => {
    const capacity = toScaledUnits(getCapacityUnits(resource));
    // No delay can remove the overload of a resource with zero capacity.
    if (capacity === 0 || capacity === Infinity) return;
    const calendars: ResourceCalendar[] = [];
    for (const assignment of getResourceAssignments(project, resource.id)) {
      const node = tasks[getTaskIndex(project, assignment.taskId)];
      if (node.task.actualFinish !== null) continue;
      const period = listWorkPeriods(project, assignment, node, cutoffInstant).at(-1);
      if (period?.startInstant !== node.resumeInstant) continue;

      const { startInstant, finishInstant, workingTime } = period;
      const units = toScaledUnits(period.units);
      const demands = demandLists[node.index];
      const lastDemand = demands.at(-1);
      if (lastDemand?.resourceIndex === resourceIndex) {
        lastDemand.units += units;
        continue;
      }
      const calendar =
        calendars.find((candidate) => candidate.workingTime === workingTime) ??
        addCalendar(calendars, workingTime, resourceCalendarCount++);
      const minutes = workingTime.countMinutes(startInstant, finishInstant);
      demands.push({ resourceIndex, units, capacity, calendar, minutes });
    }
  });
  return { demandLists, resourceCalendarCount };
}
