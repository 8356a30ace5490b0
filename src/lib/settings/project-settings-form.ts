import { getCalendarTime } from '../calendar/project-calendars';
import { changeCurrency } from '../edits/change-currency';
import { EditError, validateRecord, type FieldErrors } from '../edits/edit-error';
import { countIntervalMinutes, createDayIntervals, getCalendar, WEEKDAYS } from '../model/calendars';
import { findIntegrityViolation } from '../model/project-integrity';
import { projectFieldsSchema } from '../model/project-schema';
import { workingDaysSchema } from '../model/record-schemas';
import type { Calendar, Project, StoredDate } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import { readSpecialDays, writeSpecialDays, type SpecialDays } from './special-days';
import { formatWorkingHours, parseWorkingHours } from './working-week';

export interface ProjectSettingsForm {
  name: string;
  start: StoredDate;
  currency: string;
  workingDays: number[];
  hoursPerDayText: string;
  /** Indexed by weekday. An empty text follows the hours per day. */
  weekdayHoursTexts: string[];
  specialDays: SpecialDays;
}

/** Returns the key of a weekday's hours in `FieldErrors`. */
export function getWeekdayField(weekday: number): string {
  return `weekdayHours.${weekday}`;
}

function listWeekdayHours(project: Project): number[] {
  return getCalendarTime(project).pattern.week.map((intervals) => countIntervalMinutes(intervals) / 60);
}

/** Days of the standard length are left blank, so that they stay full days when the hours per day change. */
export function createProjectSettingsForm(project: Project, decimalSeparator: DecimalSeparator): ProjectSettingsForm {
  const { name, start, currency, hoursPerDay } = project;
  const weekdayHours = listWeekdayHours(project);
  return {
    name,
    start,
    currency,
    workingDays: WEEKDAYS.filter((weekday) => weekdayHours[weekday] > 0),
    hoursPerDayText: formatWorkingHours(hoursPerDay, decimalSeparator),
    weekdayHoursTexts: weekdayHours.map((hours) =>
      hours === 0 || hours === hoursPerDay ? '' : formatWorkingHours(hours, decimalSeparator),
    ),
    specialDays: readSpecialDays(getCalendar(project, project.calendarId), hoursPerDay),
  };
}

function parseHours({ workingDays, hoursPerDayText, weekdayHoursTexts }: ProjectSettingsForm): {
  hoursPerDay: number;
  weekdayHours: number[];
} {
  const fieldErrors: FieldErrors = {};
  function readHours(field: string, text: string): number {
    const { hours = NaN, error } = parseWorkingHours(text);
    if (error !== undefined) fieldErrors[field] = error;
    return hours;
  }

  const workingDaysError = workingDaysSchema.safeParse(workingDays).error;
  if (workingDaysError !== undefined) fieldErrors.workingDays = workingDaysError.issues[0].message;
  const hoursPerDay = readHours('hoursPerDay', hoursPerDayText);
  const weekdayHours = weekdayHoursTexts.map((text, weekday) => {
    if (!workingDays.includes(weekday)) return 0;
    return text.trim() === '' ? hoursPerDay : readHours(getWeekdayField(weekday), text);
  });
  const [firstError] = Object.values(fieldErrors);
  if (firstError !== undefined) throw new EditError(firstError, { fieldErrors });
  return { hoursPerDay, weekdayHours };
}

/**
 * Durations and lags keep their length in days, amounts keep their figures, and a day whose length is unchanged keeps
 * its shifts. Throws `EditError`.
 */
export function applyProjectSettings(project: Project, form: ProjectSettingsForm): Project {
  const { hoursPerDay, weekdayHours } = parseHours(form);
  const savedHours = listWeekdayHours(project);
  const updateCalendar = (calendar: Calendar): Calendar => ({
    ...calendar,
    week: weekdayHours.map((hours, weekday) =>
      hours === savedHours[weekday] ? calendar.week[weekday] : createDayIntervals(hours),
    ),
    exceptions: writeSpecialDays(calendar, form.specialDays, hoursPerDay),
  });
  const calendars = project.calendars.map((calendar) =>
    calendar.id === project.calendarId ? updateCalendar(calendar) : calendar,
  );
  const editedProject = { ...project, name: form.name.trim(), start: form.start, hoursPerDay, calendars };
  validateRecord(projectFieldsSchema, { ...editedProject, currency: form.currency });
  const violation = findIntegrityViolation(editedProject);
  if (violation !== null) throw new EditError(violation);
  return changeCurrency(editedProject, form.currency);
}
