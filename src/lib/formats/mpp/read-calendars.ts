import { mapInBatches, type Job } from '../../jobs/job';
import { MINUTES_PER_DAY, WEEKDAYS } from '../../model/calendars';
import type { TimeInterval } from '../../model/types';
import { TENTHS_PER_MINUTE } from '../shared/microsoft-project/codes';
import type {
  CalendarRecord,
  ExceptionRecord,
  ProjectRecords,
  RecurrenceRecord,
  WeekRecord,
  WorkWeekRecord,
} from '../shared/microsoft-project/records';
import { refuseMpp } from './mpp-errors';
import type { MppStorage } from './mpp-storage';
import { readTable, type Row } from './mpp-table';
import { decodeInteger, decodeString, sliceView, toDate } from './mpp-values';

type CalendarData = Pick<CalendarRecord, 'week' | 'exceptions' | 'workWeeks'>;

const CALENDAR_TABLE = { storageName: 'TBkndCal', number: 0x16, uidField: 9 };
const FIELD = { name: 1, baseUid: 6, data: 8 };
const PROJECT_CALENDAR_NAME_KEY = 0x0240000e;
const DEFAULT_WEEK_KEY = 0x02401388;

// Byte offsets. An exception and a work week each end with the length of their name, which follows them.
const DAY = { isInherited: 0, shiftCount: 2, starts: 8, lengths: 20, byteCount: 60 };
const EXCEPTION = { period: 0, day: 12, recurrence: 72, byteCount: 92 };
const WORK_WEEK = { period: 420, byteCount: 436 };
const WEEK_BYTE_COUNT = 7 * DAY.byteCount;
const MAX_SHIFT_COUNT = 5;

function readShifts(day: DataView): TimeInterval[] {
  const shiftCount = day.getUint16(DAY.shiftCount, true);
  if (shiftCount > MAX_SHIFT_COUNT) refuseMpp('damaged');
  return Array.from({ length: shiftCount }, (_, index) => {
    const start = Math.round(day.getUint16(DAY.starts + 2 * index, true) / TENTHS_PER_MINUTE);
    const length = Math.round(day.getUint32(DAY.lengths + 4 * index, true) / TENTHS_PER_MINUTE);
    return { start: start % MINUTES_PER_DAY, end: (start + length) % MINUTES_PER_DAY };
  });
}

function readWeek(data: DataView): WeekRecord['week'] {
  return WEEKDAYS.map((weekday) => {
    const day = sliceView(data, weekday * DAY.byteCount, DAY.byteCount);
    return day.getUint16(DAY.isInherited, true) === 1 ? undefined : readShifts(day);
  });
}

/** The four bytes after the type have a layout for each type. `RecurrenceRecord` lists the codes. */
function readRecurrence(data: DataView): RecurrenceRecord {
  const type = data.getUint16(0, true);
  const [first, second, third] = [4, 5, 6].map((offset) => data.getUint8(offset));
  const period = data.getUint16(6, true);
  switch (type) {
    case 2:
      return { type, month: first, monthDay: second };
    case 3:
      return { type, month: first, monthPosition: second, monthItem: third };
    case 4:
      return { type, monthDay: first, period };
    case 5:
      return { type, monthPosition: first, monthItem: second, period };
    case 6:
      return { type, weekdayBits: first, period };
    case 7:
      return { type, period: data.getUint16(4, true) };
    default:
      return { type };
  }
}

/** Reads a count at `startOffset`, and that many records of `byteCount`, each followed by its padded name. */
function readNamedRecords(data: DataView, startOffset: number, byteCount: number) {
  const records: { name: string | undefined; record: DataView }[] = [];
  let offset = startOffset + 4;
  for (let count = offset > data.byteLength ? 0 : data.getUint16(startOffset, true); count > 0; count--) {
    const record = sliceView(data, offset, byteCount);
    const nameByteCount = record.getUint32(byteCount - 4, true);
    records.push({ name: decodeString(sliceView(data, offset + byteCount, nameByteCount)), record });
    offset += byteCount + Math.ceil(nameByteCount / 4) * 4;
  }
  return { records, endOffset: offset };
}

function readPeriod(record: DataView, offset: number): { fromDate: string; toDate: string } {
  return { fromDate: toDate(record.getUint16(offset, true)), toDate: toDate(record.getUint16(offset + 2, true)) };
}

function readCalendarData(data: DataView | undefined): CalendarData {
  if (data === undefined) return { week: [], exceptions: [], workWeeks: [] };
  const exceptions = readNamedRecords(data, WEEK_BYTE_COUNT, EXCEPTION.byteCount);
  const workWeeks = readNamedRecords(data, exceptions.endOffset, WORK_WEEK.byteCount);
  return {
    week: readWeek(data),
    exceptions: exceptions.records.map(({ name, record }): ExceptionRecord => ({
      name,
      ...readPeriod(record, EXCEPTION.period),
      intervals: readShifts(sliceView(record, EXCEPTION.day)),
      recurrence: readRecurrence(sliceView(record, EXCEPTION.recurrence)),
    })),
    workWeeks: workWeeks.records.map(({ name, record }): WorkWeekRecord => ({
      name,
      ...readPeriod(record, WORK_WEEK.period),
      week: readWeek(record),
    })),
  };
}

function readCalendar(row: Row): CalendarRecord {
  const baseUid = decodeInteger(row.getValue(FIELD.baseUid)) ?? 0;
  return {
    uid: row.uid,
    name: decodeString(row.getValue(FIELD.name)),
    baseUid: baseUid > 0 && baseUid !== row.uid ? baseUid : undefined,
    ...readCalendarData(row.getValue(FIELD.data)),
  };
}

function checkBaseLoops(calendars: CalendarRecord[]): void {
  const baseUids = new Map(calendars.map(({ uid, baseUid }) => [uid, baseUid]));
  for (const calendar of calendars) {
    const chainUids = new Set<number>();
    for (let uid: number | undefined = calendar.uid; uid !== undefined; uid = baseUids.get(uid)) {
      if (chainUids.has(uid)) refuseMpp('calendarLoop');
      chainUids.add(uid);
    }
    // These lead to no loop, so later chains can end at them.
    for (const uid of chainUids) baseUids.delete(uid);
  }
}

export function* readCalendars(storage: MppStorage): Job<Pick<ProjectRecords, 'calendars' | 'calendarUid'>> {
  const defaultData = storage.props.get(DEFAULT_WEEK_KEY);
  const defaultWeek = defaultData === undefined ? [] : readWeek(defaultData);
  const { rows } = yield* readTable(storage, CALENDAR_TABLE);
  const records = yield* mapInBatches(rows, readCalendar);
  checkBaseLoops(records);
  const baseRecords = records.filter(({ name, baseUid }) => name !== undefined && baseUid === undefined);
  const calendarName = decodeString(storage.props.get(PROJECT_CALENDAR_NAME_KEY));
  const calendarUid = (baseRecords.find(({ name }) => name === calendarName) ?? baseRecords[0])?.uid;
  const calendars = records.map((record) => {
    if (record.baseUid !== undefined) return record;
    // The calendar of a material or cost resource has neither a name nor a base.
    if (record.name === undefined && calendarUid !== undefined) return { ...record, baseUid: calendarUid };
    return { ...record, week: WEEKDAYS.map((weekday) => record.week[weekday] ?? defaultWeek[weekday]) };
  });
  return { calendars, calendarUid };
}
