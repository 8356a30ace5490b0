import { groupBy } from '../../collections';
import { createDerivedRules } from '../../model/calendars';
import type { StoredDate } from '../../model/types';
import type { DraftAssignment, DraftResource } from '../shared/draft';
import { parseActivityType, parseResourceType } from './p6-keywords';
import type { P6Plan } from './p6-projects';
import { indexById, type P6File, type P6Record } from './p6-records';
import type { P6Warnings } from './p6-warnings';

type P6Assignment = P6Record<'assignments'>;
type P6Rate = P6Record<'rates'>;

/** An activity's cost at completion, and the part of its actual cost that no named resource has. */
export interface ActivityCost {
  totalCost: number;
  actualFixedCost: number;
}

function getActualCost({ regularCost = 0, overtimeCost = 0 }: P6Assignment): number {
  return regularCost + overtimeCost;
}

/** Sums the assignments and expenses of every activity in the file, by activity ID. */
export function sumActivityCosts(file: P6File): Map<string | undefined, ActivityCost> {
  const resources = indexById(file.resources);
  const costs = new Map<string | undefined, ActivityCost>();
  function addCost(activityId: string | undefined, totalCost: number, actualFixedCost: number): void {
    const sum = costs.get(activityId) ?? { totalCost: 0, actualFixedCost: 0 };
    costs.set(activityId, {
      totalCost: sum.totalCost + totalCost,
      actualFixedCost: sum.actualFixedCost + actualFixedCost,
    });
  }
  for (const assignment of file.assignments) {
    const { activityId, resourceId, remainingCost = 0 } = assignment;
    const actualCost = getActualCost(assignment);
    addCost(activityId, actualCost + remainingCost, resources.has(resourceId) ? 0 : actualCost);
  }
  for (const { activityId, actualCost = 0, remainingCost = 0 } of file.expenses) {
    addCost(activityId, actualCost + remainingCost, actualCost);
  }
  return costs;
}

/** Returns the rate in effect at `date`, or else the first. */
function selectRate(rates: P6Rate[], date: StoredDate = ''): P6Rate | undefined {
  const sortedRates = [...rates].sort(({ start: first = '' }, { start: second = '' }) => (first < second ? -1 : 1));
  return sortedRates.findLast(({ start = '' }) => start <= date) ?? sortedRates[0];
}

function readAssignment(assignment: P6Assignment, isMaterial: boolean, isStarted: boolean): DraftAssignment {
  const {
    activityId = '',
    resourceId = '',
    regularQuantity = 0,
    overtimeQuantity = 0,
    remainingQuantity = 0,
  } = assignment;
  const quantity = regularQuantity + overtimeQuantity + remainingQuantity;
  const actualCost = getActualCost(assignment);
  return {
    taskKey: activityId,
    resourceKey: resourceId,
    ...(isMaterial ? { quantity } : { units: assignment.unitsPerHour || undefined, workHours: quantity }),
    actualCost: isStarted || actualCost !== 0 ? actualCost : undefined,
  };
}

/** Reads the assignments of `plan`, and the resources that they name. The file lists their unassigned parents too. */
export function readResources(
  file: P6File,
  plan: P6Plan,
  warnings: P6Warnings,
): { resources: DraftResource[]; assignments: DraftAssignment[] } {
  const activities = indexById(plan.activities);
  const records = indexById(file.resources);
  const assignments: DraftAssignment[] = [];
  const roleActivityIds = new Set<string | undefined>();
  const drivingResourceIds = new Set<string | undefined>();
  for (const assignment of file.assignments) {
    const activity = activities.get(assignment.activityId);
    const record = records.get(assignment.resourceId);
    if (activity === undefined) continue;
    if (record === undefined) {
      roleActivityIds.add(activity.id);
      continue;
    }
    if (parseActivityType(activity.type) === 'resource-dependent') drivingResourceIds.add(record.id);
    const isMaterial = parseResourceType(record.type) === 'material';
    assignments.push(readAssignment(assignment, isMaterial, activity.actualStart !== undefined));
  }
  for (const id of roleActivityIds) warnings.add('role-assignment', activities.get(id)!.name);

  const assignedIds = new Set(assignments.map(({ resourceKey }) => resourceKey));
  const rateGroups = groupBy(file.rates, ({ resourceId }) => resourceId);
  const units = indexById(file.units);
  const resources = [...records.values()]
    .filter(({ id }) => assignedIds.has(id!))
    .map(({ id, code, name = code ?? '', type, calendarId, unitId }): DraftResource => {
      const rates = rateGroups.get(id) ?? [];
      if (new Set(rates.map(({ price }) => price)).size > 1) warnings.add('several-rates', name);
      const rate = selectRate(rates, plan.project.dataDate);
      const resource = { key: id!, name, externalId: code, stdRate: rate?.price };
      if (parseResourceType(type) === 'material') {
        return { ...resource, type: 'material', materialLabel: units.get(unitId)?.name };
      }
      // A resource's calendar has an effect only on resource-dependent activities.
      const hasCalendar = calendarId !== undefined && drivingResourceIds.has(id);
      const calendar = hasCalendar ? createDerivedRules({ baseId: calendarId }) : undefined;
      return { ...resource, type: 'work', maxUnits: rate?.maxUnits || undefined, calendar };
    });
  return { resources, assignments };
}
