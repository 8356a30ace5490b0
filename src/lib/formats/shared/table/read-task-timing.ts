import { addDays } from '../../../calendar/epoch-day';
import { LIMITS } from '../../../model/limits';
import type { DurationStyle, TimeSpan } from '../../../text/parse-duration';
import { countWorkedMinutes, createDayIntervals } from '../clock/clock-calendar';
import type { DraftDate, DraftTask } from '../draft';
import type { ParsedDate } from '../terms/parse-date';

type TaskTiming = Pick<DraftTask, 'start' | 'finish' | 'durationDays'>;

// A table states no working hours, and offices open from 7:00 to 9:30 and close from 16:00 on.
const LATEST_OPENING_MINUTE = 9.5 * 60;
const EARLIEST_CLOSING_MINUTE = 16 * 60;

/** Midnight counts as no time of day, because spreadsheets and scripts write it for a plain date. */
export function toDraftDate(parsedDate: ParsedDate | undefined, { hoursPerDay }: DurationStyle): DraftDate | undefined {
  if (parsedDate === undefined) return undefined;
  const { date, minuteOfDay } = parsedDate;
  if (!minuteOfDay) return { date };
  if (minuteOfDay <= LATEST_OPENING_MINUTE) return { date, workedMinutes: 0 };
  if (minuteOfDay >= EARLIEST_CLOSING_MINUTE) return { date, workedMinutes: hoursPerDay * 60 };
  return { date, workedMinutes: countWorkedMinutes(createDayIntervals(hoursPerDay), minuteOfDay) };
}

/** Combines the start, finish and duration cells of a row. */
export function getTaskTiming(
  parsedStart: ParsedDate | undefined,
  parsedFinish: ParsedDate | undefined,
  duration: TimeSpan | undefined,
  style: DurationStyle,
): TaskTiming {
  const start = toDraftDate(parsedStart, style);
  const finish = toDraftDate(parsedFinish, style);
  if (duration?.unit === 'elapsed-days' && duration.value > 0 && duration.value <= LIMITS.durationDays) {
    if (start === undefined) return { finish, durationDays: (duration.value * style.daysPerWeek) / 7 };
    return { start, finish: finish ?? { date: addDays(start.date, Math.ceil(duration.value) - 1) } };
  }
  const durationDays = duration?.value;
  const isOneWorkingInstant = start?.workedMinutes !== undefined && start.workedMinutes === finish?.workedMinutes;
  if (!isOneWorkingInstant || start.date !== finish.date || durationDays === 0) return { start, finish, durationDays };

  const minutes = Math.max(0, parsedFinish!.minuteOfDay! - parsedStart!.minuteOfDay!);
  if (minutes === 0 && durationDays === undefined) return { start, finish, durationDays: 0 };
  // The task lies outside the assumed working hours, so only its day is kept.
  const day = { date: start.date };
  return { start: day, finish: day, durationDays: durationDays ?? Math.min(1, minutes / 60 / style.hoursPerDay) };
}
