import { MAX_DAY, MIN_DAY, type EpochDay } from '../../calendar/epoch-day';
import { createDayIntervals, normalizeIntervals, WEEKDAYS, type ClockInterval } from '../shared/clock/clock-calendar';
import { createFileClock, type FileClock } from '../shared/clock/file-clock';
import type { ReaderWarnings } from '../shared/reader-warnings';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { RECORD } from './mpx-fields';
import { findDetails, type MpxDocument, type MpxRecord } from './mpx-records';
import type { ValueReaders } from './mpx-values';

const SUBJECT = 'Calendar';
const STANDARD_HOURS = 8;
const STANDARD_CALENDAR: MpxRecord = {
  number: RECORD.calendar,
  values: ['Standard', '0', '1', '1', '1', '1', '1', '0'],
  details: [],
};

export function findProjectCalendar(document: MpxDocument): MpxRecord {
  const calendars = document.listRecords(RECORD.calendar);
  const name = document.getValues(RECORD.project)[3] || STANDARD_CALENDAR.values[0];
  return calendars.find(({ values }) => values[0] === name) ?? calendars[0] ?? STANDARD_CALENDAR;
}

/** Reads pairs of times. A working day that lists none has the standard hours. */
function readWorkingIntervals(times: MpxRecord['values'], { readTimeOfDay }: ValueReaders): ClockInterval[] {
  const intervals: ClockInterval[] = [];
  for (let index = 0; index < times.length; index += 2) {
    const start = readTimeOfDay(times[index], SUBJECT);
    const end = readTimeOfDay(times[index + 1], SUBJECT);
    if (start !== undefined && end !== undefined) intervals.push({ start, end });
  }
  return intervals.length > 0 ? normalizeIntervals(intervals) : createDayIntervals(STANDARD_HOURS);
}

function readWeek(calendar: MpxRecord, readers: ValueReaders): ClockInterval[][] {
  const hoursRecords = findDetails(calendar, RECORD.calendarHours);
  return WEEKDAYS.map((weekday) => {
    const ownFlag = calendar.values[weekday + 1]?.trim();
    const flag = ownFlag === '0' || ownFlag === '1' ? ownFlag : STANDARD_CALENDAR.values[weekday + 1];
    const hours = hoursRecords.find(({ values }) => Number(values[0]) === weekday + 1);
    return flag === '1' ? readWorkingIntervals(hours?.values.slice(1) ?? [], readers) : [];
  });
}

function readExceptions(calendar: MpxRecord, readers: ValueReaders): Map<EpochDay, ClockInterval[]> {
  const dateIntervals = new Map<EpochDay, ClockInterval[]>();
  let dayCount = 0;
  for (const { values } of findDetails(calendar, RECORD.calendarException)) {
    const [fromText, toText, workingFlag, ...times] = values;
    const fromDay = readers.readDate(fromText, SUBJECT)?.day;
    if (fromDay === undefined) continue;
    const toDay = Math.min(readers.readDate(toText, SUBJECT)?.day ?? fromDay, MAX_DAY);
    const intervals = Number(workingFlag) === 1 ? readWorkingIntervals(times, readers) : [];
    for (let day = Math.max(fromDay, MIN_DAY); day <= toDay; day++) {
      if (++dayCount > MAX_DAY)
        throw new UnreadableFileError('Its calendar lists more days than lie from 1970 to 2199.');
      dateIntervals.set(day, intervals);
    }
  }
  return dateIntervals;
}

export function readMpxCalendar(document: MpxDocument, readers: ValueReaders, warnings: ReaderWarnings): FileClock {
  const calendar = findProjectCalendar(document);
  const clockCalendar = {
    weekdayIntervals: readWeek(calendar, readers),
    dateIntervals: readExceptions(calendar, readers),
  };
  return createFileClock(clockCalendar, readers.style.hoursPerDay, warnings);
}
