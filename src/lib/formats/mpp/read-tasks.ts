import { mapInBatches, type Job } from '../../jobs/job';
import { findCountViolation } from '../../model/project-limits';
import type { BaselineRecord, TaskRecord } from '../shared/microsoft-project/records';
import { refuseViolation } from '../shared/unreadable-file-error';
import type { MppStorage } from './mpp-storage';
import { readTable, type Row } from './mpp-table';
import {
  decodeCost,
  decodeDateTime,
  decodeInteger,
  decodeMinutes,
  decodeNumber,
  decodeString,
  toBytes,
} from './mpp-values';
import { createCustomValueReader } from './read-custom-fields';
import { readLinks } from './read-links';
import { extractRtfText } from './rtf-text';

const TASK_TABLE = { storageName: 'TBkndTask', number: 0x14, uidField: 86 };
const FIELD = {
  cost: 5,
  actualCost: 7,
  fixedCost: 8,
  name: 14,
  notes: 15,
  wbs: 16,
  constraintType: 17,
  constraintDate: 18,
  levelingDelay: 20,
  id: 23,
  isMilestone: 24,
  duration: 29,
  remainingDuration: 31,
  percentComplete: 32,
  start: 35,
  finish: 36,
  actualStart: 41,
  actualFinish: 42,
  isSummary: 92,
  resume: 99,
  stop: 100,
  durationFormat: 181,
  isGhost: 232,
  outlineLevel: 249,
  ignoresResourceCalendar: 399,
  calendarUid: 401,
  deadline: 437,
  /** Only the row of an inserted project has one. */
  subprojectUidOffset: 458,
  sortKey: 1145,
  isActive: 1279,
  isManual: 1280,
  manualStart: 1283,
  manualFinish: 1284,
  manualDuration: 1288,
  manualDurationFormat: 1289,
};

/** Indexed by baseline number. */
const BASELINE_FIELDS = [
  { start: 43, finish: 44, cost: 6, duration: 27, durationFormat: 179 },
  ...[482, 493, 504, 515, 526, 544, 555, 566, 577, 588].map((start) => ({
    start,
    finish: start + 1,
    cost: start + 2,
    duration: start + 5,
    durationFormat: start + 6,
  })),
];

function readBaselines(row: Row): BaselineRecord[] {
  const baselines: BaselineRecord[] = [];
  BASELINE_FIELDS.forEach((fields, number) => {
    const start = decodeDateTime(row.getValue(fields.start));
    if (start === undefined) return;
    baselines.push({
      number,
      start,
      finish: decodeDateTime(row.getValue(fields.finish)),
      durationMinutes: decodeMinutes(row.getValue(fields.duration)),
      durationFormat: decodeInteger(row.getValue(fields.durationFormat)),
      cost: decodeCost(row.getValue(fields.cost)),
    });
  });
  return baselines;
}

/** A manual task shows the values that its author typed, and the calculated ones where there are none. */
function readTiming(row: Row): Partial<TaskRecord> {
  const isManual = row.getFlag(FIELD.isManual);
  const getManualValue = (fieldId: number): DataView | undefined => (isManual ? row.getValue(fieldId) : undefined);
  const manualMinutes = decodeMinutes(getManualValue(FIELD.manualDuration));
  const formatField = manualMinutes === undefined ? FIELD.durationFormat : FIELD.manualDurationFormat;
  return {
    isManual,
    start: decodeDateTime(getManualValue(FIELD.manualStart)) ?? decodeDateTime(row.getValue(FIELD.start)),
    finish: decodeDateTime(getManualValue(FIELD.manualFinish)) ?? decodeDateTime(row.getValue(FIELD.finish)),
    durationMinutes: manualMinutes ?? decodeMinutes(row.getValue(FIELD.duration)),
    durationFormat: decodeInteger(row.getValue(formatField)),
  };
}

function readProgress(row: Row): Partial<TaskRecord> {
  const actualStart = decodeDateTime(row.getValue(FIELD.actualStart));
  const stop = decodeDateTime(row.getValue(FIELD.stop));
  // A percent that was typed on a task need not reach its assignments. `stop` then stays at the actual start, and
  // Project schedules the whole duration from `resume`.
  const remainingField = stop !== undefined && stop === actualStart ? FIELD.duration : FIELD.remainingDuration;
  return {
    percentComplete: decodeInteger(row.getValue(FIELD.percentComplete)),
    actualStart,
    actualFinish: decodeDateTime(row.getValue(FIELD.actualFinish)),
    remainingMinutes: decodeMinutes(row.getValue(remainingField)),
    stop,
    resume: decodeDateTime(row.getValue(FIELD.resume)),
  };
}

function readTask(row: Row): Omit<TaskRecord, 'links' | 'customValues'> {
  const notes = row.getValue(FIELD.notes);
  return {
    uid: String(row.uid),
    id: decodeInteger(row.getValue(FIELD.id)),
    name: decodeString(row.getValue(FIELD.name)),
    outlineLevel: decodeInteger(row.getValue(FIELD.outlineLevel)),
    wbs: decodeString(row.getValue(FIELD.wbs)),
    isSummary: row.getFlag(FIELD.isSummary),
    isMilestone: row.getFlag(FIELD.isMilestone),
    isActive: row.getFlag(FIELD.isActive),
    isExternal: Boolean(decodeInteger(row.getValue(FIELD.subprojectUidOffset))),
    ...readTiming(row),
    calendarUid: decodeInteger(row.getValue(FIELD.calendarUid)),
    ignoresResourceCalendar: row.getFlag(FIELD.ignoresResourceCalendar),
    constraintType: decodeInteger(row.getValue(FIELD.constraintType)),
    constraintDate: decodeDateTime(row.getValue(FIELD.constraintDate)),
    deadline: decodeDateTime(row.getValue(FIELD.deadline)),
    levelingDelayMinutes: decodeMinutes(row.getValue(FIELD.levelingDelay)),
    ...readProgress(row),
    fixedCost: decodeCost(row.getValue(FIELD.fixedCost)),
    cost: decodeCost(row.getValue(FIELD.cost)),
    actualCost: decodeCost(row.getValue(FIELD.actualCost)),
    notes: notes && extractRtfText(toBytes(notes)),
    baselines: readBaselines(row),
  };
}

/** The stored ID can be stale, so it only breaks ties. */
function sortRows(rows: Row[]): Row[] {
  return rows
    .map((row) => ({
      row,
      sortKey: decodeNumber(row.getValue(FIELD.sortKey)) ?? 0,
      id: decodeInteger(row.getValue(FIELD.id)) ?? 0,
    }))
    .sort((first, second) => first.sortKey - second.sortKey || first.id - second.id)
    .map(({ row }) => row);
}

/** Returns the tasks in row order, without the external rows that represent linked tasks of other projects. */
export function* readTasks(storage: MppStorage): Job<TaskRecord[]> {
  const table = yield* readTable(storage, TASK_TABLE);
  const rows = table.rows.filter((row) => !row.getFlag(FIELD.isGhost));
  // One row represents the project.
  refuseViolation(findCountViolation({ taskCount: rows.length - 1 }));
  const linksByUid = yield* readLinks(storage);
  const readCustomValues = yield* createCustomValueReader(storage, table);
  return yield* mapInBatches(sortRows(rows), (row) => ({
    ...readTask(row),
    links: linksByUid.get(row.uid) ?? [],
    customValues: readCustomValues(row),
  }));
}
