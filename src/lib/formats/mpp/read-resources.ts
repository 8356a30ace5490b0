import { mapInBatches, type Job } from '../../jobs/job';
import { findCountViolation } from '../../model/project-limits';
import { RESOURCE_TYPE_CODES } from '../shared/microsoft-project/codes';
import type { AssignmentRecord, ProjectRecords, ResourceRecord } from '../shared/microsoft-project/records';
import { refuseViolation } from '../shared/unreadable-file-error';
import type { MppStorage } from './mpp-storage';
import { readTable, type Row } from './mpp-table';
import { decodeCost, decodeInteger, decodeNumber, decodeString, sliceView } from './mpp-values';

const RESOURCE_TABLE = { storageName: 'TBkndRsc', number: 0x15, uidField: 27 };
const RESOURCE_FIELD = {
  name: 1,
  maxUnits: 4,
  standardRate: 6,
  costPerUse: 18,
  id: 0,
  calendarUid: 56,
  standardRateFormat: 70,
  isWork: 298,
  materialLabel: 299,
  isCost: 735,
};
/** Cost rate tables A to E. Each row of one starts with its standard rate. */
const RATE_TABLE_FIELDS = [61, 62, 63, 64, 65];
const RATE_TABLE = { rows: 16, rowByteCount: 44 };

const ASSIGNMENT_TABLE = { storageName: 'TBkndAssn', number: 0x17, uidField: 0 };
const ASSIGNMENT_FIELD = { taskUid: 1, resourceUid: 2, units: 7, work: 8, cost: 26, actualCost: 28 };

/** The stored values of 100% and of one minute. */
const UNITS_SCALE = 10_000;
const WORK_SCALE = 1000;

function listRates(table: DataView | undefined): (number | undefined)[] {
  if (table === undefined) return [];
  return Array.from({ length: table.getUint16(0, true) }, (_, index) =>
    decodeNumber(sliceView(table, RATE_TABLE.rows + index * RATE_TABLE.rowByteCount)),
  );
}

function readResource(row: Row): ResourceRecord {
  const nonWorkType = row.getFlag(RESOURCE_FIELD.isCost) ? 'cost' : 'material';
  const rates = RATE_TABLE_FIELDS.flatMap((fieldId) => listRates(row.getValue(fieldId)));
  return {
    uid: row.uid,
    name: decodeString(row.getValue(RESOURCE_FIELD.name)),
    type: RESOURCE_TYPE_CODES.indexOf(row.getFlag(RESOURCE_FIELD.isWork) ? 'work' : nonWorkType),
    maxUnits: decodeNumber(row.getValue(RESOURCE_FIELD.maxUnits), UNITS_SCALE),
    standardRate: decodeNumber(row.getValue(RESOURCE_FIELD.standardRate)),
    standardRateFormat: decodeInteger(row.getValue(RESOURCE_FIELD.standardRateFormat)),
    hasSeveralRates: new Set(rates.filter(Boolean)).size > 1,
    costPerUse: decodeCost(row.getValue(RESOURCE_FIELD.costPerUse)),
    materialLabel: decodeString(row.getValue(RESOURCE_FIELD.materialLabel)),
    calendarUid: decodeInteger(row.getValue(RESOURCE_FIELD.calendarUid)),
  };
}

function readAssignment(row: Row): AssignmentRecord {
  return {
    uid: String(row.uid),
    taskUid: String(decodeInteger(row.getValue(ASSIGNMENT_FIELD.taskUid))),
    resourceUid: decodeInteger(row.getValue(ASSIGNMENT_FIELD.resourceUid)),
    units: decodeNumber(row.getValue(ASSIGNMENT_FIELD.units), UNITS_SCALE),
    workMinutes: decodeNumber(row.getValue(ASSIGNMENT_FIELD.work), WORK_SCALE),
    cost: decodeCost(row.getValue(ASSIGNMENT_FIELD.cost)),
    actualCost: decodeCost(row.getValue(ASSIGNMENT_FIELD.actualCost)),
  };
}

/** Returns the resources in row order, and their assignments to the tasks of `taskUids`. */
export function* readResources(
  storage: MppStorage,
  taskUids: Set<string | undefined>,
): Job<Pick<ProjectRecords, 'resources' | 'assignments'>> {
  const { rows } = yield* readTable(storage, RESOURCE_TABLE);
  // One row represents "unassigned".
  refuseViolation(findCountViolation({ resourceCount: rows.length - 1 }));
  const getId = (row: Row): number => decodeInteger(row.getValue(RESOURCE_FIELD.id)) ?? 0;
  rows.sort((first, second) => getId(first) - getId(second));
  const resources = yield* mapInBatches(rows, readResource);

  const assignmentTable = yield* readTable(storage, ASSIGNMENT_TABLE);
  const assignments = yield* mapInBatches(assignmentTable.rows, readAssignment);
  const resourceUids = new Set(resources.map(({ uid }) => uid));
  return {
    resources,
    // Project can keep the assignments of deleted tasks and resources.
    assignments: assignments.filter(
      ({ taskUid, resourceUid }) => taskUids.has(taskUid) && resourceUids.has(resourceUid),
    ),
  };
}
