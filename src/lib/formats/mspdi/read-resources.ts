import type { ResourceType } from '../../model/types';
import type { DraftAssignment, DraftResource, DraftTask } from '../shared/draft';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { getCost, getMinutes } from './mspdi-values';
import type { ReadContext } from './read-context';

export interface AssignmentContext extends ReadContext {
  taskByKey: Map<string, DraftTask>;
  resourceByKey: Map<string, DraftResource>;
  /** False when Project calculates actual costs, and writes 0 wherever there is none yet. */
  areActualCostsEntered: boolean;
}

const RESOURCE_TYPE_CODES: ResourceType[] = ['material', 'work', 'cost'];
/** The relative difference that rounding in the file can explain. */
const WORK_TOLERANCE = 0.01;

/** UID 0 and negative UIDs stand for "unassigned". */
function readResourceKey(record: XmlElement, name: string): string | undefined {
  const uid = getNumber(record, name) ?? 0;
  return uid > 0 ? String(uid) : undefined;
}

/** Returns null for a row that is not a resource. */
export function readResource(record: XmlElement, { warnings, isOtherCalendar }: ReadContext): DraftResource | null {
  const key = readResourceKey(record, 'UID');
  if (key === undefined || getBoolean(record, 'IsNull')) return null;
  const name = getText(record, 'Name') ?? '';
  const type = getBoolean(record, 'IsCostResource')
    ? 'cost'
    : (RESOURCE_TYPE_CODES[getNumber(record, 'Type') ?? -1] ?? 'work');
  const rates = getChildren(getChild(record, 'Rates'), 'Rate');
  const rateValues = new Set(rates.map((rate) => getNumber(rate, 'StandardRate')).filter(Boolean));
  if (rateValues.size > 1) warnings.add('rate-table', name);
  if (type === 'work' && isOtherCalendar(getNumber(record, 'CalendarUID'))) warnings.add('resource-calendar', name);
  return {
    key,
    name,
    type,
    maxUnits: getNumber(record, 'MaxUnits'),
    stdRate: getNumber(record, 'StandardRate') ?? getNumber(rates[0], 'StandardRate'),
    costPerUse: getCost(record, 'CostPerUse') ?? getCost(rates[0], 'CostPerUse'),
    materialLabel: getText(record, 'MaterialLabel'),
  };
}

function isClose(first: number, second: number): boolean {
  return Math.abs(first - second) <= WORK_TOLERANCE * Math.max(first, second);
}

/** `Work` holds the total as hours, also where `Units` is a rate of use such as 2 a day. */
function readQuantity(units: number | undefined, workMinutes: number | undefined): number | undefined {
  if (!workMinutes) return units;
  return units !== undefined && isClose(units, workMinutes / 60) ? units : workMinutes / 60;
}

/** Returns null for the placeholder that carries the work of an unassigned task. */
export function readAssignment(record: XmlElement, context: AssignmentContext): DraftAssignment | null {
  const resourceKey = readResourceKey(record, 'ResourceUID');
  if (resourceKey === undefined) return null;
  const taskKey = getText(record, 'TaskUID')?.trim() ?? '';
  const units = getNumber(record, 'Units');
  const workMinutes = getMinutes(record, 'Work', context.minutesPerDay);
  const storedActualCost = getCost(record, 'ActualCost');
  const actualCost = context.areActualCostsEntered ? storedActualCost : storedActualCost || undefined;
  const assignment = { taskKey, resourceKey, actualCost };

  const type = context.resourceByKey.get(resourceKey)?.type;
  if (type === 'cost') return { ...assignment, costAmount: getCost(record, 'Cost') };
  if (type === 'material') return { ...assignment, quantity: readQuantity(units, workMinutes) };
  const task = context.taskByKey.get(taskKey);
  const evenMinutes = (task?.durationDays ?? 0) * context.minutesPerDay * (units ?? 1);
  if (workMinutes && evenMinutes && !isClose(workMinutes, evenMinutes)) context.warnings.add('uneven-work', task?.name);
  return { ...assignment, units };
}
