import { removeTime } from '../../calendar/epoch-day';
import { createCalendar, createDayIntervals, createDerivedRules, WEEKDAYS } from '../../model/calendars';
import type { Calendar, CalendarException, CalendarRules, TimeInterval } from '../../model/types';
import { DAY_FLAG, RECORD } from './mpx-fields';
import { findDetails, restoreLineBreaks, type MpxRecord } from './mpx-records';
import type { ReadContext } from './read-context';

const SUBJECT = 'Calendar';
const STANDARD_HOURS = 8;
const STANDARD_CALENDAR = createCalendar({ id: 'Standard' });

/** Reads pairs of times. A working day that lists none has the standard hours. */
function readWorkingIntervals(times: MpxRecord['values'], { readTimeOfDay }: ReadContext): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  for (let index = 0; index < times.length; index += 2) {
    const start = readTimeOfDay(times[index], SUBJECT);
    const end = readTimeOfDay(times[index + 1], SUBJECT);
    if (start !== undefined && end !== undefined) intervals.push({ start, end });
  }
  return intervals.length > 0 ? intervals : createDayIntervals(STANDARD_HOURS);
}

/** `values` are those of the calendar's record: a name, then a flag for each weekday. */
function readWeek(values: MpxRecord['values'], hoursRecords: MpxRecord[], context: ReadContext): CalendarRules['week'] {
  return WEEKDAYS.map((weekday) => {
    const flag = values[weekday + 1]?.trim();
    if (flag !== DAY_FLAG.working) return flag === DAY_FLAG.nonWorking ? [] : null;
    const hours = hoursRecords.find((record) => Number(record.values[0]) === weekday + 1);
    return readWorkingIntervals(hours?.values.slice(1) ?? [], context);
  });
}

function readExceptions(records: MpxRecord[], context: ReadContext): CalendarException[] {
  return records.flatMap(({ values: [fromText, toText, flag, ...times] }) => {
    const start = context.readDate(fromText, SUBJECT);
    if (start === undefined) return [];
    const finish = context.readDate(toText, SUBJECT) ?? start;
    const intervals = flag?.trim() === DAY_FLAG.working ? readWorkingIntervals(times, context) : [];
    return { name: '', start: removeTime(start), finish: removeTime(finish), intervals };
  });
}

function readCalendar(record: MpxRecord, context: ReadContext): Calendar {
  const id = record.values[0] || STANDARD_CALENDAR.id;
  const week = readWeek(record.values, findDetails(record, RECORD.calendarHours), context);
  return createCalendar({
    id,
    name: restoreLineBreaks(id),
    week: week.map((intervals, weekday) => intervals ?? STANDARD_CALENDAR.week[weekday]),
    exceptions: readExceptions(findDetails(record, RECORD.calendarException), context),
  });
}

/** Returns the calendars with the project's first. The ID of each is its name in the file. */
export function readMpxCalendars(context: ReadContext): Calendar[] {
  const calendars = context.document.listRecords(RECORD.calendar).map((record) => readCalendar(record, context));
  const projectId = context.document.getValues(RECORD.project)[3] || STANDARD_CALENDAR.id;
  const projectCalendar = calendars.find(({ id }) => id === projectId) ?? calendars[0] ?? STANDARD_CALENDAR;
  return [projectCalendar, ...calendars.filter((calendar) => calendar !== projectCalendar)];
}

/** Returns undefined for a resource that works on the project's calendar, which is the first of `calendars`. */
export function readResourceCalendar(
  resource: MpxRecord,
  calendars: Calendar[],
  context: ReadContext,
): CalendarRules | undefined {
  const values = findDetails(resource, RECORD.resourceCalendar)[0]?.values ?? [];
  const baseId = calendars.slice(1).find(({ id }) => id === values[0])?.id ?? null;
  const week = readWeek(values, findDetails(resource, RECORD.resourceHours), context);
  const exceptions = readExceptions(findDetails(resource, RECORD.resourceException), context);
  const isInherited = baseId === null && exceptions.length === 0 && week.every((intervals) => intervals === null);
  return isInherited ? undefined : createDerivedRules({ baseId, week, exceptions });
}
