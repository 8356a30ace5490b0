import { mapInBatches, type Job } from '../../../jobs/job';
import type { DraftAssignment, DraftResource, ProjectDraft } from '../draft';
import type { BuildContext } from './build-tasks';
import { getFormatUnit, RATE_FORMAT, RESOURCE_TYPE_CODES } from './codes';
import type { AssignmentRecord, ProjectRecords, ResourceRecord } from './records';

/** The relative difference that rounding in the file can explain. */
const QUANTITY_TOLERANCE = 0.01;

/** UID 0 and negative UIDs represent "unassigned". */
function isResourceUid(uid: number | undefined): boolean {
  return uid !== undefined && uid > 0;
}

/** Smartsheet gives each unassigned task its own resource, with neither name nor rate. */
function isPlaceholder({ name, type = 1, standardRate, costPerUse }: ResourceRecord): boolean {
  return !name && RESOURCE_TYPE_CODES[type] === 'work' && !standardRate && !costPerUse;
}

function buildResource(record: ResourceRecord, { minutesPerDay, calendars, warnings }: BuildContext): DraftResource {
  const { name = '', standardRate = 0 } = record;
  const type = RESOURCE_TYPE_CODES[record.type ?? -1] ?? 'work';
  const isDailyRate = type === 'work' && standardRate > 0 && record.standardRateFormat === RATE_FORMAT.perDay;
  if (record.hasSeveralRates) warnings.add('rate-table', name);
  if (record.hasDetails) warnings.add('resource-details', name);
  return {
    key: String(record.uid),
    name,
    externalId: String(record.uid),
    type,
    maxUnits: record.maxUnits,
    stdRate: isDailyRate ? (standardRate * minutesPerDay) / 60 : standardRate,
    rateUnit: isDailyRate ? 'day' : 'hour',
    costPerUse: record.costPerUse,
    materialLabel: record.materialLabel,
    calendar: calendars.findResourceRules(record.calendarUid),
  };
}

/** The work holds the total as hours, also where the units are a rate of use such as 2 a day. */
function getQuantity({ units, workMinutes }: AssignmentRecord): number | undefined {
  if (!workMinutes) return units;
  const hours = workMinutes / 60;
  return units !== undefined && Math.abs(units - hours) <= QUANTITY_TOLERANCE * Math.max(units, hours) ? units : hours;
}

export function* buildResources(
  records: ProjectRecords,
  context: BuildContext,
): Job<Pick<ProjectDraft, 'resources' | 'assignments'>> {
  const rows = records.resources.filter(({ uid, isNull }) => isResourceUid(uid) && !isNull);
  const placeholderUids = new Set(rows.filter(isPlaceholder).map(({ uid }) => uid));
  const resources = rows.filter((row) => !isPlaceholder(row)).map((row) => buildResource(row, context));
  const typeByKey = new Map(resources.map(({ key, type }) => [key, type]));
  // Programs that calculate no work write 0 for every assignment.
  const hasWork = records.assignments.some(({ workMinutes }) => workMinutes);
  // The work of a task whose duration is "in percent" follows from that wrong duration.
  const faultyTasks = records.tasks.filter(({ durationFormat }) => getFormatUnit(durationFormat) === 'percent');
  const faultyUids = new Set(faultyTasks.map(({ uid }) => uid));

  const assignmentRows = records.assignments.filter(
    ({ resourceUid }) => isResourceUid(resourceUid) && !placeholderUids.has(resourceUid),
  );
  const assignments = yield* mapInBatches(assignmentRows, (record): DraftAssignment => {
    const { uid: externalId, taskUid: taskKey, units, workMinutes } = record;
    const resourceKey = String(record.resourceUid);
    const actualCost = records.areActualCostsEntered ? record.actualCost : record.actualCost || undefined;
    const type = typeByKey.get(resourceKey);
    if (type === 'cost') return { taskKey, resourceKey, externalId, actualCost, costAmount: record.cost };
    if (type === 'material') return { taskKey, resourceKey, externalId, actualCost, quantity: getQuantity(record) };
    const workHours = hasWork && !faultyUids.has(taskKey) && workMinutes !== undefined ? workMinutes / 60 : undefined;
    return { taskKey, resourceKey, externalId, actualCost, units, workHours };
  });
  return { resources, assignments };
}
