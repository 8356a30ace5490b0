import { mapInBatches, type Job } from '../../jobs/job';
import type { DraftAssignment, DraftResource, DraftTask } from '../shared/draft';
import { RECORD, RESOURCE_FIELDS, type TaskField } from './mpx-fields';
import { createFieldReader, findDetails, restoreLineBreaks, type MpxRecord } from './mpx-records';
import type { ReadContext } from './read-context';
import { findProjectCalendar } from './read-mpx-calendar';

export interface ResourceTable {
  resources: DraftResource[];
  byId: Map<string, DraftResource>;
  byUniqueId: Map<string, DraftResource>;
  byName: Map<string, DraftResource>;
}

export interface TaskCosts extends Pick<DraftTask, 'fixedCost' | 'actualFixedCost'> {
  assignments: DraftAssignment[];
}

// Positions in an assignment record.
const ASSIGNMENT = { resourceId: 0, units: 1, cost: 6, actualCost: 8, resourceUniqueId: 12 };
const INHERITED_DAY = '2';
const NAME_WITH_UNITS = /^(.*)\[([^\]]*)\]$/;
// Other programs round each stored amount separately, so a smaller remainder is no cost of its own.
const COST_TOLERANCE = 0.05;
const OWN_COST_TOLERANCE = 0.0001;

function hasOwnWorkingTime(resource: MpxRecord, projectCalendarName: string | undefined): boolean {
  return resource.details.some(({ number, values: [baseName, ...flags] }) =>
    number === RECORD.resourceCalendar
      ? (!!baseName && baseName !== projectCalendarName) || flags.some((flag) => flag && flag !== INHERITED_DAY)
      : number !== RECORD.resourceNotes && flags.length > 0,
  );
}

export function* readResourceTable({ document, warnings, ...readers }: ReadContext): Job<ResourceTable> {
  const numbers = document.getValues(RECORD.resourceFieldNumbers);
  const getField = createFieldReader(RESOURCE_FIELDS, numbers, document.getValues(RECORD.resourceFieldNames));
  const calendarName = findProjectCalendar(document).values[0];
  const table: ResourceTable = { resources: [], byId: new Map(), byUniqueId: new Map(), byName: new Map() };

  yield* mapInBatches(document.listRecords(RECORD.resource), (record, index) => {
    const key = getField(record, 'ID').trim() || String(index + 1);
    const name = restoreLineBreaks(getField(record, 'Name'));
    if (key === '0') return;
    if (hasOwnWorkingTime(record, calendarName)) warnings.add('resource-calendar', name);
    if (getField(record, 'Email Address') || findDetails(record, RECORD.resourceNotes).length > 0) {
      warnings.add('resource-details', name);
    }
    const resource: DraftResource = {
      key,
      name,
      maxUnits: readers.readUnits(getField(record, 'Max Units'), name),
      stdRate: readers.readHourlyRate(getField(record, 'Standard Rate'), name),
      costPerUse: readers.readNumber(getField(record, 'Cost Per Use'), name),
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

/** Reads a task's assignments. The part of its cost that no resource's rates explain becomes its fixed cost. */
export function readTaskCosts(
  record: MpxRecord,
  task: DraftTask,
  isSummary: boolean,
  table: ResourceTable,
  context: ReadContext,
): TaskCosts {
  const { getField, readNumber, readUnits, isOwnFile } = context;
  const details = findDetails(record, RECORD.assignment);
  const assignments = details.length === 0 ? readNamedAssignments(record, task, table, context) : [];
  // NaN once an assignment states no cost.
  let ratedCost = assignments.length === 0 ? 0 : NaN;
  let unratedCost = 0;
  let assignedActualCost = 0;

  for (const { values } of details) {
    const id = values[ASSIGNMENT.resourceId]?.trim() ?? '';
    const resource = table.byUniqueId.get(values[ASSIGNMENT.resourceUniqueId]?.trim() ?? '') ?? table.byId.get(id);
    // A placeholder that carries the progress of an unassigned task.
    if (resource === undefined && Number(id) <= 0) continue;
    const cost = readNumber(values[ASSIGNMENT.cost], task.name);
    if (resource?.stdRate || resource?.costPerUse) ratedCost += cost ?? NaN;
    else unratedCost += cost ?? 0;
    const actualCost = readNumber(values[ASSIGNMENT.actualCost], task.name);
    assignedActualCost += actualCost ?? 0;
    assignments.push({
      taskKey: task.key,
      resourceKey: resource?.key ?? id,
      units: readUnits(values[ASSIGNMENT.units], task.name),
      // Other programs write 0 where nothing was entered.
      actualCost: isOwnFile ? actualCost : actualCost || undefined,
    });
  }

  const statedFixedCost = readNumber(getField(record, 'Fixed Cost'), task.name);
  if (isSummary) return { assignments, fixedCost: statedFixedCost };
  const readRemainder = (field: TaskField, assignedAmount: number): number | undefined => {
    const remainder = (readNumber(getField(record, field), task.name) ?? 0) - assignedAmount;
    return remainder > (isOwnFile ? OWN_COST_TOLERANCE : COST_TOLERANCE) ? remainder : undefined;
  };
  const fixedCost = (statedFixedCost ?? readRemainder('Cost', ratedCost + unratedCost) ?? 0) + unratedCost;
  return { assignments, fixedCost, actualFixedCost: readRemainder('Actual Cost', assignedActualCost) };
}
