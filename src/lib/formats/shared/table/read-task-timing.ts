import { addDays } from '../../../calendar/epoch-day';
import { formatMinuteOfDay } from '../../../calendar/instant';
import { createDayIntervals } from '../../../model/calendars';
import { LIMITS } from '../../../model/limits';
import type { StoredDate } from '../../../model/types';
import type { TimeSpan } from '../../../text/parse-duration';
import type { DraftTask } from '../draft';
import type { ParsedDate } from '../terms/parse-date';
import type { CellStyle } from './cell-parsers';

type TaskTiming = Pick<DraftTask, 'start' | 'finish' | 'durationDays' | 'isElapsed'>;

// Most tables state no working hours, and offices open from 7:00 to 9:30 and close from 16:00 on.
const LATEST_OPENING_MINUTE = 9.5 * 60;
const EARLIEST_CLOSING_MINUTE = 16 * 60;

/** Midnight counts as no time of day, because spreadsheets and scripts write it for a plain date. */
export function formatParsedDate({ date, minuteOfDay }: ParsedDate): StoredDate {
  return minuteOfDay ? `${date}T${formatMinuteOfDay(minuteOfDay)}` : date;
}

/** Unless the file states its working times, an opening or closing time becomes that of the assumed working day. */
export function toDraftDate(parsedDate: ParsedDate | undefined, style: CellStyle): StoredDate | undefined {
  if (parsedDate === undefined) return undefined;
  const { date, minuteOfDay } = parsedDate;
  if (!minuteOfDay || style.hasWorkingTimes) return formatParsedDate(parsedDate);
  const intervals = createDayIntervals(style.hoursPerDay);
  if (minuteOfDay <= LATEST_OPENING_MINUTE) return formatParsedDate({ date, minuteOfDay: intervals[0].start });
  const closingMinute = intervals[intervals.length - 1].end;
  return formatParsedDate({ date, minuteOfDay: minuteOfDay >= EARLIEST_CLOSING_MINUTE ? closingMinute : minuteOfDay });
}

/**
 * Combines the start, finish and duration cells of a row. With `countsWholeDays`, as under the header "Calendar days",
 * an elapsed duration counts the days from the start to the finish, both included.
 */
export function getTaskTiming(
  { start: parsedStart, finish: parsedFinish }: { start?: ParsedDate; finish?: ParsedDate },
  duration: TimeSpan | undefined,
  countsWholeDays: boolean,
  style: CellStyle,
): TaskTiming {
  const start = toDraftDate(parsedStart, style);
  const finish = toDraftDate(parsedFinish, style);
  const durationDays = duration?.value;
  if (duration?.unit === 'elapsed-days' && duration.value > 0 && duration.value <= LIMITS.durationDays) {
    if (!countsWholeDays || parsedStart === undefined) return { start, finish, durationDays, isElapsed: true };
    return { start, finish: finish ?? addDays(parsedStart.date, Math.ceil(duration.value) - 1) };
  }
  if (!parsedStart?.minuteOfDay || start !== finish || durationDays === 0) return { start, finish, durationDays };

  const minutes = Math.max(0, parsedFinish!.minuteOfDay! - parsedStart.minuteOfDay);
  if (minutes === 0 && durationDays === undefined) return { start, finish, durationDays: 0 };
  // The task lies outside the assumed working hours, so only its day is kept.
  const { date } = parsedStart;
  return { start: date, finish: date, durationDays: durationDays ?? Math.min(1, minutes / 60 / style.hoursPerDay) };
}
