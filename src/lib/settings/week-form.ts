import type { WorkPattern } from '../calendar/work-pattern';
import { EditError, type FieldErrors } from '../edits/edit-error';
import { MINUTES_PER_DAY, normalizeIntervals, WEEKDAYS } from '../model/calendars';
import { workingDaysSchema } from '../model/calendar-schemas';
import type { CalendarRules, TimeInterval } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import { formatDayText, parseDayText } from './shifts-text';

/** A working week as it is typed. Each text is read by `parseDayText`. */
export interface WeekForm {
  workingDays: number[];
  /** For each working day that has no text of its own. */
  commonText: string;
  /** Indexed by weekday. */
  dayTexts: string[];
}

export const WORKING_DAYS_FIELD = 'workingDays';
export const COMMON_TEXT_FIELD = 'commonText';

/** Returns the key of a weekday's text in `FieldErrors`. */
export function getWeekdayField(weekday: number): string {
  return `dayTexts.${weekday}`;
}

/** Standard days are left blank, so that they stay full days when the hours per day change. */
export function createWeekForm(
  week: WorkPattern['week'],
  hoursPerDay: number,
  decimalSeparator: DecimalSeparator,
): WeekForm {
  const workingDays = WEEKDAYS.filter((weekday) => week[weekday].length > 0);
  const dayTexts = week.map((intervals) => formatDayText(intervals, hoursPerDay, decimalSeparator));
  const [firstText = '', ...otherTexts] = workingDays.map((weekday) => dayTexts[weekday]);
  return otherTexts.every((text) => text === firstText)
    ? { workingDays, commonText: firstText, dayTexts: WEEKDAYS.map(() => '') }
    : { workingDays, commonText: '', dayTexts };
}

/** Returns null for a non-working day. */
function getDayText({ workingDays, commonText, dayTexts }: WeekForm, weekday: number): string | null {
  return workingDays.includes(weekday) ? dayTexts[weekday].trim() || commonText.trim() : null;
}

function parseDays(form: WeekForm, hoursPerDay: number): TimeInterval[][] {
  const fieldErrors: FieldErrors = {};
  const workingDaysError = workingDaysSchema.safeParse(form.workingDays).error;
  if (workingDaysError !== undefined) fieldErrors[WORKING_DAYS_FIELD] = workingDaysError.issues[0].message;
  const days = WEEKDAYS.map((weekday) => {
    const text = getDayText(form, weekday);
    if (text === null) return [];
    const { intervals = [], error } = parseDayText(text, hoursPerDay);
    const field = form.dayTexts[weekday].trim() === '' ? COMMON_TEXT_FIELD : getWeekdayField(weekday);
    if (error !== undefined) fieldErrors[field] = error;
    return intervals;
  });
  const [firstError] = Object.values(fieldErrors);
  if (firstError !== undefined) throw new EditError(firstError, { fieldErrors });
  return days;
}

/**
 * Returns the week of `form`. The part of a shift after midnight goes to the next weekday. A weekday that is as in
 * `inheritedForm` inherits. Throws `EditError`.
 */
export function parseWeekForm(
  form: WeekForm,
  hoursPerDay: number,
  inheritedForm: WeekForm | null,
): CalendarRules['week'] {
  const days = parseDays(form, hoursPerDay);
  return days.map((intervals, weekday) => {
    const overflowEnd = (days[(weekday + 6) % 7].at(-1)?.end ?? 0) - MINUTES_PER_DAY;
    if (overflowEnd > 0) return normalizeIntervals([{ start: 0, end: overflowEnd }, ...intervals]);
    const isInherited = inheritedForm !== null && getDayText(inheritedForm, weekday) === getDayText(form, weekday);
    return isInherited ? null : normalizeIntervals(intervals);
  });
}
