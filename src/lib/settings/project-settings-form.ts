import { changeCurrency } from '../edits/change-currency';
import { EditError, validateRecord, type FieldErrors } from '../edits/edit-error';
import { projectFieldsSchema } from '../model/project-schema';
import type { Calendar, IsoDate, Project } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import type { SpecialDays } from './special-days';
import { formatWorkingHours, parseWorkingHours } from './working-week';

export interface ProjectSettingsForm {
  name: string;
  start: IsoDate;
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

/** Days of the standard length are left blank, so that they stay full days when the hours per day change. */
export function createProjectSettingsForm(project: Project, decimalSeparator: DecimalSeparator): ProjectSettingsForm {
  const { workingDays, hoursPerDay, weekdayHours, holidays, exceptions } = project.calendar;
  const weekdayHoursTexts = Array<string>(7).fill('');
  for (const { weekday, hours } of weekdayHours) {
    if (hours !== hoursPerDay) weekdayHoursTexts[weekday] = formatWorkingHours(hours, decimalSeparator);
  }
  const extraDays = exceptions.map(({ date, hours }) => ({ date, hours: hours === hoursPerDay ? null : hours }));
  return {
    name: project.name,
    start: project.start,
    currency: project.currency,
    workingDays,
    hoursPerDayText: formatWorkingHours(hoursPerDay, decimalSeparator),
    weekdayHoursTexts,
    specialDays: { holidays, extraDays },
  };
}

function readCalendar({ workingDays, hoursPerDayText, weekdayHoursTexts, specialDays }: ProjectSettingsForm): Calendar {
  const fieldErrors: FieldErrors = {};
  function readHours(field: string, text: string): number {
    const { hours = NaN, error } = parseWorkingHours(text);
    if (error !== undefined) fieldErrors[field] = error;
    return hours;
  }

  const hoursPerDay = readHours('hoursPerDay', hoursPerDayText);
  const weekdayHours = workingDays
    .filter((weekday) => weekdayHoursTexts[weekday].trim() !== '')
    .map((weekday) => ({ weekday, hours: readHours(getWeekdayField(weekday), weekdayHoursTexts[weekday]) }));
  const [firstError] = Object.values(fieldErrors);
  if (firstError !== undefined) throw new EditError(firstError, { fieldErrors });

  const exceptions = specialDays.extraDays.map(({ date, hours }) => ({ date, hours: hours ?? hoursPerDay }));
  return { workingDays, hoursPerDay, weekdayHours, holidays: specialDays.holidays, exceptions };
}

/** Durations and lags keep their length in days, and amounts keep their figures. Throws `EditError`. */
export function applyProjectSettings(project: Project, form: ProjectSettingsForm): Project {
  const changes = { name: form.name.trim(), start: form.start, calendar: readCalendar(form) };
  validateRecord(projectFieldsSchema, { ...project, ...changes, currency: form.currency });
  return changeCurrency({ ...project, ...changes }, form.currency);
}
