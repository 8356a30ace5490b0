import { changeCurrency } from '../edits/change-currency';
import { EditError, validateRecord } from '../edits/edit-error';
import { findIntegrityViolation } from '../model/project-integrity';
import { projectFieldsSchema } from '../model/project-schema';
import { calendarSchema } from '../model/calendar-schemas';
import type { Calendar, Project } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import { formatNameList } from '../text/quantities';
import { createRulesForm, parseRulesForm, resizeFullDays, type CalendarForm } from './calendar-form';
import { formatWorkingHours, parseWorkingHours } from './working-week';

export interface ProjectSettingsForm extends Pick<
  Project,
  'name' | 'start' | 'finishBy' | 'currency' | 'calendarId' | 'options'
> {
  hoursPerDayText: string;
  calendars: CalendarForm[];
}

export function createProjectSettingsForm(project: Project, decimalSeparator: DecimalSeparator): ProjectSettingsForm {
  const { name, start, finishBy, currency, calendarId, options } = project;
  return {
    name,
    start,
    finishBy,
    currency,
    calendarId,
    options,
    hoursPerDayText: formatWorkingHours(project.hoursPerDay, decimalSeparator),
    calendars: project.calendars.map((calendar) => ({
      ...createRulesForm(project, calendar, calendar.baseId, decimalSeparator),
      id: calendar.id,
      name: calendar.name,
    })),
  };
}

/** Throws `EditError`. */
export function parseCalendarForm(form: CalendarForm, hoursPerDay: number): Calendar {
  return validateRecord(calendarSchema, { ...parseRulesForm(form, hoursPerDay), id: form.id, name: form.name.trim() });
}

/** Returns the user's message when other records keep the calendar `calendarId` from being deleted, or null. */
export function findCalendarUse(project: Project, form: ProjectSettingsForm, calendarId: string): string | null {
  const userNames = [
    ...form.calendars.filter(({ baseId }) => baseId === calendarId),
    ...project.resources.filter(({ calendar }) => calendar?.baseId === calendarId),
    ...project.tasks.filter((task) => task.calendarId === calendarId),
  ].map(({ name }) => name);
  if (form.calendarId === calendarId) userNames.unshift('the project');
  return userNames.length === 0 ? null : `Used by ${formatNameList(userNames)}`;
}

/** Durations and lags keep their length in days, and amounts keep their figures. Throws `EditError`. */
export function applyProjectSettings(project: Project, form: ProjectSettingsForm): Project {
  const { hours: hoursPerDay, error } = parseWorkingHours(form.hoursPerDayText);
  if (hoursPerDay === undefined) throw new EditError(error, { fieldErrors: { hoursPerDay: error } });
  const calendars = form.calendars.map((calendarForm) => {
    const calendar = parseCalendarForm(calendarForm, hoursPerDay);
    return { ...calendar, exceptions: resizeFullDays(calendar, project.hoursPerDay, hoursPerDay).exceptions };
  });
  const resources =
    hoursPerDay === project.hoursPerDay
      ? project.resources
      : project.resources.map((resource) => ({
          ...resource,
          calendar: resource.calendar && resizeFullDays(resource.calendar, project.hoursPerDay, hoursPerDay),
        }));
  const { name, start, finishBy, calendarId, options, currency } = form;
  const fields = { name: name.trim(), start, finishBy, calendarId, options, hoursPerDay, calendars };
  const editedProject = { ...project, ...fields, resources };
  validateRecord(projectFieldsSchema, { ...editedProject, currency });
  const violation = findIntegrityViolation(editedProject);
  if (violation !== null) throw new EditError(violation);
  return changeCurrency(editedProject, currency);
}
