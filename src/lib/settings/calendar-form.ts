import { getCalendarTime } from '../calendar/project-calendars';
import { createDayIntervals, WEEKDAYS } from '../model/calendars';
import type { Calendar, CalendarRules, Project, TimeInterval } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import { isSameIntervals } from './shifts-text';
import { createWeekForm, parseWeekForm, type WeekForm } from './week-form';

/** A calendar, or a resource's working time, while it is edited. */
export interface RulesForm extends Omit<CalendarRules, 'week'> {
  week: WeekForm;
  /** The base's week when the form was created; null for a calendar that has none. */
  inheritedWeek: WeekForm | null;
}

export type CalendarForm = RulesForm & Pick<Calendar, 'id' | 'name'>;

/** `baseId` is the calendar that `rules` inherit from, which for a resource can be the project's by default. */
export function createRulesForm(
  project: Project,
  rules: CalendarRules,
  baseId: string | null,
  decimalSeparator: DecimalSeparator,
): RulesForm {
  const baseWeek = baseId === null ? null : getCalendarTime(project, baseId).pattern.week;
  const week = rules.week.map((intervals, weekday) => intervals ?? baseWeek?.[weekday] ?? []);
  return {
    baseId: rules.baseId,
    externalId: rules.externalId,
    exceptions: rules.exceptions,
    week: createWeekForm(week, project.hoursPerDay, decimalSeparator),
    inheritedWeek: baseWeek && createWeekForm(baseWeek, project.hoursPerDay, decimalSeparator),
  };
}

/** Throws `EditError`. */
export function parseRulesForm(form: RulesForm, hoursPerDay: number): CalendarRules {
  const { baseId, externalId, exceptions, week, inheritedWeek } = form;
  return { baseId, externalId, exceptions, week: parseWeekForm(week, hoursPerDay, inheritedWeek) };
}

/** Keeps each full day of `rules` a full day when the hours per day change. */
export function resizeFullDays<Rules extends CalendarRules>(rules: Rules, fromHours: number, toHours: number): Rules {
  if (fromHours === toHours) return rules;
  const resizeDay = (intervals: TimeInterval[]): TimeInterval[] =>
    isSameIntervals(intervals, createDayIntervals(fromHours)) ? createDayIntervals(toHours) : intervals;
  return {
    ...rules,
    week: rules.week.map((intervals) => intervals && resizeDay(intervals)),
    exceptions: rules.exceptions.map((exception) => ({ ...exception, intervals: resizeDay(exception.intervals) })),
  };
}

export interface CalendarPreset {
  name: string;
  week: WeekForm;
  /** Whether it starts with the project's holidays. */
  hasHolidays: boolean;
}

function createPreset(name: string, workingDays: number[], commonText = ''): CalendarPreset {
  return { name, week: { workingDays, commonText, dayTexts: WEEKDAYS.map(() => '') }, hasHolidays: commonText === '' };
}

export const CALENDAR_PRESETS = [
  createPreset('Five days', [1, 2, 3, 4, 5]),
  createPreset('Six days', [1, 2, 3, 4, 5, 6]),
  createPreset('Every day', WEEKDAYS),
  createPreset('24 hours', WEEKDAYS, '24'),
];

/** Returns a new calendar with a name that none of `calendars` has. */
export function createPresetForm(
  { name, week, hasHolidays }: CalendarPreset,
  id: string,
  calendars: readonly CalendarForm[],
  projectCalendarId: string,
): CalendarForm {
  let uniqueName = name;
  for (let count = 2; calendars.some((calendar) => calendar.name === uniqueName); count++)
    uniqueName = `${name} ${count}`;
  const baseId = hasHolidays ? projectCalendarId : null;
  return { id, name: uniqueName, baseId, externalId: null, exceptions: [], week, inheritedWeek: null };
}
