import { getWeekday, toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { applyRules } from '../calendar/work-pattern';
import { EditError } from '../edits/edit-error';
import { countIntervalMinutes, createDayIntervals } from '../model/calendars';
import type { CalendarException, CalendarRules, IsoDate } from '../model/types';

const MAX_RANGE_DAY_COUNT = 366;

export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** A calendar's holidays and extra working days while they are edited. */
export interface SpecialDays {
  holidays: IsoDate[];
  /** `hours` is null for a full day, which follows the project's hours per day. */
  extraDays: { date: IsoDate; hours: number | null }[];
}

/** Consecutive dates with equal hours. */
export interface SpecialDayRun extends DateRange {
  hours: number | null;
}

function getHoursByDate(rules: CalendarRules): Map<IsoDate, number> {
  const entries = [...applyRules(rules).dates];
  return new Map(entries.map(([day, intervals]) => [toIsoDate(day), countIntervalMinutes(intervals) / 60]));
}

export function readSpecialDays(rules: CalendarRules, hoursPerDay: number): SpecialDays {
  const days = [...getHoursByDate(rules)].map(([date, hours]) => ({ date, hours }));
  return {
    holidays: days
      .filter(({ hours }) => hours === 0)
      .map(({ date }) => date)
      .sort(),
    extraDays: days
      .filter(({ hours }) => hours > 0)
      .map(({ date, hours }) => ({ date, hours: hours === hoursPerDay ? null : hours })),
  };
}

/** Returns the exceptions that give `days`. Those of `rules` stay, with their names, wherever their hours do. */
export function writeSpecialDays(rules: CalendarRules, days: SpecialDays, hoursPerDay: number): CalendarException[] {
  const savedHours = getHoursByDate(rules);
  const newHours = new Map([
    ...days.holidays.map((date) => [date, 0] as const),
    ...days.extraDays.map(({ date, hours }) => [date, hours ?? hoursPerDay] as const),
  ]);
  const changedDates = [...savedHours.keys()].filter((date) => savedHours.get(date) !== newHours.get(date));
  const savedIntervals = applyRules(rules).dates;
  const keptExceptions = rules.exceptions.flatMap((exception) => {
    const range = { firstDate: exception.start, lastDate: exception.finish };
    if (changedDates.every((date) => isOutside(date, range))) return [exception];
    return [...newHours.keys()]
      .filter((date) => !isOutside(date, range) && savedHours.get(date) === newHours.get(date))
      .map((date) => ({
        ...exception,
        start: date,
        finish: date,
        intervals: [...savedIntervals.get(toEpochDay(date))!],
      }));
  });
  const addedExceptions = [...newHours]
    .filter(([date, hours]) => savedHours.get(date) !== hours)
    .map(([date, hours]) => ({ name: '', start: date, finish: date, intervals: createDayIntervals(hours) }));
  return [...keptExceptions, ...addedExceptions];
}

function listDates({ firstDate, lastDate }: DateRange): IsoDate[] {
  const dayCount = toEpochDay(lastDate) - toEpochDay(firstDate) + 1;
  if (dayCount < 1) throw new EditError('The last day cannot be before the first day');
  if (dayCount > MAX_RANGE_DAY_COUNT) throw new EditError('A range can be up to a year long');
  return Array.from({ length: dayCount }, (_, offset) => toIsoDate(toEpochDay(firstDate) + offset));
}

const isOutside = (date: IsoDate, { firstDate, lastDate }: DateRange): boolean => date < firstDate || date > lastDate;

export function removeHolidays(days: SpecialDays, range: DateRange): SpecialDays {
  return { ...days, holidays: days.holidays.filter((date) => isOutside(date, range)) };
}

export function removeExtraDays(days: SpecialDays, range: DateRange): SpecialDays {
  return { ...days, extraDays: days.extraDays.filter(({ date }) => isOutside(date, range)) };
}

/** Makes every date in `range` a holiday, replacing extra working days. Throws `EditError`. */
export function addHolidays(days: SpecialDays, range: DateRange): SpecialDays {
  const { holidays, extraDays } = removeHolidays(removeExtraDays(days, range), range);
  return { holidays: [...holidays, ...listDates(range)].sort(), extraDays };
}

/**
 * Makes every date in `range` a working day, replacing holidays. With null `hours`, the ordinary `workingDays` in the
 * range keep their own hours. Throws `EditError`.
 */
export function addExtraDays(
  days: SpecialDays,
  range: DateRange,
  hours: number | null,
  workingDays: number[],
): SpecialDays {
  const dates = listDates(range).filter(
    (date) => hours !== null || !workingDays.includes(getWeekday(toEpochDay(date))),
  );
  const { holidays, extraDays } = removeHolidays(removeExtraDays(days, range), range);
  if (dates.length === 0 && holidays.length === days.holidays.length && extraDays.length === days.extraDays.length) {
    throw new EditError('That is already working time. Choose a day off, or enter different hours.');
  }
  return { holidays, extraDays: [...extraDays, ...dates.map((date) => ({ date, hours }))] };
}

export function groupIntoRuns(days: SpecialDays['extraDays']): SpecialDayRun[] {
  const runs: SpecialDayRun[] = [];
  for (const { date, hours } of [...days].sort((first, second) => (first.date < second.date ? -1 : 1))) {
    const run = runs.at(-1);
    if (run?.hours === hours && toEpochDay(date) - toEpochDay(run.lastDate) <= 1) run.lastDate = date;
    else runs.push({ firstDate: date, lastDate: date, hours });
  }
  return runs;
}
