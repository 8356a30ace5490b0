import { mapInBatches, type Job } from '../../jobs/job';
import type { Calendar } from '../../model/types';
import type { DraftAssignment, DraftResource, DraftTask } from '../shared/draft';
import { RECORD, RESOURCE_FIELDS } from './mpx-fields';
import { createFieldReader, findDetails, restoreLineBreaks, type MpxRecord } from './mpx-records';
import type { ReadContext } from './read-context';
import { readResourceCalendar } from './read-mpx-calendar';

export interface ResourceTable {
  resources: DraftResource[];
  byId: Map<string, DraftResource>;
  byUniqueId: Map<string, DraftResource>;
  byName: Map<string, DraftResource>;
}

export interface TaskCosts extends Pick<DraftTask, 'fixedCost' | 'totalCost' | 'actualFixedCost'> {
  assignments: DraftAssignment[];
}

// Positions in an assignment record.
const ASSIGNMENT = { resourceId: 0, units: 1, work: 2, cost: 6, actualCost: 8, resourceUniqueId: 12 };
const COST_FIELDS = ['Fixed Cost', 'Cost', 'Actual Cost'] as const;
const NAME_WITH_UNITS = /^(.*)\[([^\]]*)\]$/;
// Other programs round each stored amount separately, so a smaller remainder is no cost of its own.
const COST_TOLERANCE = 0.05;
const OWN_COST_TOLERANCE = 0.0001;

export function* readResourceTable(context: ReadContext, calendars: Calendar[]): Job<ResourceTable> {
  const { document, warnings, ...readers } = context;
  const numbers = document.getValues(RECORD.resourceFieldNumbers);
  const getField = createFieldReader(RESOURCE_FIELDS, numbers, document.getValues(RECORD.resourceFieldNames));
  const table: ResourceTable = { resources: [], byId: new Map(), byUniqueId: new Map(), byName: new Map() };

  yield* mapInBatches(document.listRecords(RECORD.resource), (record, index) => {
    const key = getField(record, 'ID').trim() || String(index + 1);
    const name = restoreLineBreaks(getField(record, 'Name'));
    if (key === '0') return;
    if (getField(record, 'Email Address') || findDetails(record, RECORD.resourceNotes).length > 0) {
      warnings.add('resource-details', name);
    }
    const resource: DraftResource = {
      key,
      name,
      externalId: getField(record, 'Unique ID').trim() || undefined,
      maxUnits: readers.readUnits(getField(record, 'Max Units'), name),
      ...readers.readRate(getField(record, 'Standard Rate'), name),
      costPerUse: readers.readNumber(getField(record, 'Cost Per Use'), name),
      calendar: readResourceCalendar(record, calendars, context),
    };
    table.resources.push(resource);
    table.byId.set(key, resource);
    table.byUniqueId.set(getField(record, 'Unique ID').trim() || key, resource);
    table.byName.set(name, resource);
  });
  return table;
}

/** Reads `Ann,Bob[0.5]`, which some programs write in place of assignment records. Adds unknown names to `table`. */
function readNamedAssignments(
  record: MpxRecord,
  task: DraftTask,
  table: ResourceTable,
  context: ReadContext,
): DraftAssignment[] {
  const items = context.getField(record, 'Resource Names').split(context.document.separator);
  return items.flatMap((item) => {
    const [, name = item.trim(), unitsText] = NAME_WITH_UNITS.exec(item.trim()) ?? [];
    if (name === '') return [];
    if (!table.byName.has(name)) {
      const resource = { key: `name ${name}`, name };
      table.resources.push(resource);
      table.byName.set(name, resource);
    }
    return {
      taskKey: task.key,
      resourceKey: table.byName.get(name)!.key,
      units: context.readUnits(unitsText, task.name),
    };
  });
}

/** Reads a task's assignments and costs. What an assignment of a resource with no rate costs becomes a fixed cost. */
export function readTaskCosts(
  record: MpxRecord,
  task: DraftTask,
  isSummary: boolean,
  table: ResourceTable,
  context: ReadContext,
): TaskCosts {
  const { getField, readNumber, readUnits, readTimeSpan, style, isOwnFile } = context;
  const details = findDetails(record, RECORD.assignment);
  const assignments = details.length === 0 ? readNamedAssignments(record, task, table, context) : [];
  let unratedCost = 0;
  let assignedActualCost = 0;

  for (const { values } of details) {
    const id = values[ASSIGNMENT.resourceId]?.trim() ?? '';
    const resource = table.byUniqueId.get(values[ASSIGNMENT.resourceUniqueId]?.trim() ?? '') ?? table.byId.get(id);
    // A placeholder that carries the progress of an unassigned task.
    if (resource === undefined && Number(id) <= 0) continue;
    if (!resource?.stdRate && !resource?.costPerUse) unratedCost += readNumber(values[ASSIGNMENT.cost], task.name) ?? 0;
    const work = readTimeSpan(values[ASSIGNMENT.work], task.name);
    const actualCost = readNumber(values[ASSIGNMENT.actualCost], task.name);
    assignedActualCost += actualCost ?? 0;
    assignments.push({
      taskKey: task.key,
      resourceKey: resource?.key ?? id,
      units: readUnits(values[ASSIGNMENT.units], task.name),
      workHours: work?.unit === 'days' && (work.value > 0 || isOwnFile) ? work.value * style.hoursPerDay : undefined,
      // Other programs write 0 where nothing was entered.
      actualCost: isOwnFile ? actualCost : actualCost || undefined,
    });
  }

  const [fixedCost = 0, totalCost, actualCost] = COST_FIELDS.map((field) =>
    readNumber(getField(record, field), task.name),
  );
  const actualRemainder = (actualCost ?? 0) - assignedActualCost;
  if (isOwnFile) {
    const isEntered =
      actualCost !== undefined && assignments.every((assignment) => assignment.actualCost === undefined);
    const hasActualFixedCost = isEntered || Math.abs(actualRemainder) > OWN_COST_TOLERANCE;
    return { assignments, fixedCost, totalCost, actualFixedCost: hasActualFixedCost ? actualRemainder : undefined };
  }
  return {
    assignments,
    fixedCost: fixedCost + unratedCost,
    totalCost: totalCost || undefined,
    actualFixedCost: !isSummary && actualRemainder > COST_TOLERANCE ? actualRemainder : undefined,
  };
}
