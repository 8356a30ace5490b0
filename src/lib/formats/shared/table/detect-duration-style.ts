import { countIntervalMinutes, WEEKDAYS } from '../../../model/calendars';
import type { Calendar } from '../../../model/types';
import type { DurationStyle } from '../../../text/parse-duration';
import type { ProjectDraft } from '../draft';

const STANDARD_HOURS_PER_DAY = 8;

function listDayHours({ week }: Calendar): number[] {
  return week.map((intervals) => countIntervalMinutes(intervals ?? []) / 60);
}

export function listWorkingWeekdays(calendar: Calendar): number[] {
  const dayHours = listDayHours(calendar);
  return WEEKDAYS.filter((weekday) => dayHours[weekday] > 0);
}

/**
 * Returns the length of a day and a week: as the file states them, or else as `defaultCalendar` has them. With
 * `hasRates`, a day is 8 hours, so that costs do not depend on the phone's settings.
 */
export function detectDurationStyle(
  {
    hoursPerDay: statedHours,
    calendars = [],
    calendarId,
  }: Pick<ProjectDraft, 'hoursPerDay' | 'calendars' | 'calendarId'>,
  defaultCalendar: Calendar,
  hasRates: boolean,
): DurationStyle {
  const calendar = calendars.find(({ id }) => id === calendarId) ?? calendars[0];
  const defaultHours = calendar || hasRates ? STANDARD_HOURS_PER_DAY : Math.max(...listDayHours(defaultCalendar));
  const hoursPerDay = statedHours ?? defaultHours;
  const weekHours = calendar ? listDayHours(calendar).reduce((sum, hours) => sum + hours) : 0;
  return { hoursPerDay, daysPerWeek: weekHours / hoursPerDay || listWorkingWeekdays(defaultCalendar).length };
}
