import type { EpochDay } from '../calendar/epoch-day';
import { hoursPerDaySchema } from '../model/calendar-schemas';
import type { DisplayFormat } from '../text/display-format';
import { parseTimeSpan } from '../text/parse-duration';
import type { DecimalSeparator } from '../text/parse-number';

const FIRST_SUNDAY: EpochDay = 3;

/** Returns the seven weekday numbers in the order in which the user's week runs. */
export function listWeekdays(weekStart: number): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => (weekStart + offset) % 7);
}

/** Returns a date that falls on `weekday`, for `DisplayFormat`'s weekday formatters. */
export function getSampleDay(weekday: number): EpochDay {
  return FIRST_SUNDAY + weekday;
}

/** Returns "Monday to Friday", "Mon, Wed, Fri" or "Every day". */
export function describeWorkingDays(workingDays: readonly number[], format: DisplayFormat): string {
  if (workingDays.length === 7) return 'Every day';
  const runStarts = workingDays.filter((weekday) => !workingDays.includes((weekday + 6) % 7));
  if (runStarts.length === 1 && workingDays.length > 1) {
    const firstDay = getSampleDay(runStarts[0]);
    return `${format.formatLongWeekday(firstDay)} to ${format.formatLongWeekday(firstDay + workingDays.length - 1)}`;
  }
  return listWeekdays(1)
    .filter((weekday) => workingDays.includes(weekday))
    .map((weekday) => format.formatShortWeekday(getSampleDay(weekday)))
    .join(', ');
}

const STANDARD_WEEKS = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6],
  [0, 1, 2, 3, 4, 5, 6],
];

/** Returns the working weeks offered for a new project: the user's default, then the standard ones that differ. */
export function listCalendarPresets(defaultWorkingDays: number[]): number[][] {
  const defaultKey = [...defaultWorkingDays].sort().join();
  return [defaultWorkingDays, ...STANDARD_WEEKS.filter((week) => week.join() !== defaultKey)];
}

export type ParsedHours = { hours: number; error?: undefined } | { hours?: undefined; error: string };

/** Parses the length of a working day, typed as `7.5`, `7,5`, `7:30` or `7h 30m`, to the minute. */
export function parseWorkingHours(text: string): ParsedHours {
  const span = parseTimeSpan(text, { hoursPerDay: 24, daysPerWeek: 7, defaultUnit: 'hour' });
  if (span?.unit !== 'days') return { error: 'Enter a number of hours, such as 8' };
  const result = hoursPerDaySchema.safeParse(Math.round(span.value * 24 * 60) / 60);
  return result.success ? { hours: result.data } : { error: result.error.issues[0].message };
}

/** Returns text that `parseWorkingHours` reads back to the same minute. */
export function formatWorkingHours(hours: number, decimalSeparator: DecimalSeparator): string {
  return String(Math.round(hours * 100) / 100).replace('.', decimalSeparator);
}
