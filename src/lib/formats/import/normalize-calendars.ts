import { getEarlierDate, getLaterDate } from '../../calendar/epoch-day';
import { countIntervalMinutes, listInheritedCalendars, normalizeIntervals, WEEKDAYS } from '../../model/calendars';
import { LIMITS } from '../../model/limits';
import type { Calendar, CalendarException, CalendarRules, Project, TimeInterval } from '../../model/types';
import { getDateValidity } from '../shared/date-validity';
import type { ProjectDraft } from '../shared/draft';
import type { ImportOptions } from './import-types';
import { toShortText, type ValueRepairs } from './value-repairs';

export interface NormalizedCalendars extends Pick<Project, 'hoursPerDay' | 'calendarId' | 'calendars'> {
  /** By the `id` that the draft gives a calendar. */
  idByKey: Map<string, string>;
}

const HOURS_RANGE = { min: LIMITS.minHoursPerDay, max: LIMITS.maxHoursPerDay };

function repairIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const rounded = intervals.map(({ start, end }) => ({ start: Math.round(start), end: Math.round(end) }));
  return normalizeIntervals(rounded.filter(({ start, end }) => start >= 0 && end >= 0));
}

/** Days outside the supported years are dropped without a warning, because they cannot affect any task. */
function repairException({ name, start, finish, intervals }: CalendarException): CalendarException[] {
  if (getDateValidity(start) === 'invalid' || getDateValidity(finish) === 'invalid') return [];
  const range = { start: getLaterDate(start, LIMITS.minDate), finish: getEarlierDate(finish, LIMITS.maxDate) };
  if (range.finish < range.start) return [];
  return [{ name: toShortText(name) ?? '', ...range, intervals: repairIntervals(intervals) }];
}

/** Repairs the intervals and exceptions of `rules`, and replaces its `baseId` through `idByKey`. */
export function normalizeRules(rules: CalendarRules, idByKey: Map<string, string>): CalendarRules {
  return {
    baseId: rules.baseId === null ? null : (idByKey.get(rules.baseId) ?? null),
    week: WEEKDAYS.map((weekday) => (rules.week[weekday] ? repairIntervals(rules.week[weekday]) : null)),
    exceptions: rules.exceptions.flatMap(repairException),
    externalId: toShortText(rules.externalId),
  };
}

function listDayMinutes(inheritedCalendars: Calendar[]): number[] {
  return WEEKDAYS.map((weekday) =>
    countIntervalMinutes(inheritedCalendars.find(({ week }) => week[weekday] !== null)?.week[weekday] ?? []),
  );
}

/** Removes the base of each calendar that inherits from itself, and gives a week with no work that of `fallback`. */
function repairInheritance(calendars: Calendar[], fallback: Calendar, { warnings }: ValueRepairs): void {
  for (const calendar of calendars) {
    if (listInheritedCalendars(calendars, calendar) === null) calendar.baseId = null;
  }
  const countBases = (calendar: Calendar): number => listInheritedCalendars(calendars, calendar)!.length;
  for (const calendar of [...calendars].sort((first, second) => countBases(first) - countBases(second))) {
    if (listDayMinutes(listInheritedCalendars(calendars, calendar)!).some((minutes) => minutes > 0)) continue;
    warnings.add('no-working-days', calendar.name);
    calendar.week = fallback.week;
  }
}

export function normalizeCalendars(
  draft: ProjectDraft,
  { defaultCalendar, createId }: ImportOptions,
  repairs: ValueRepairs,
): NormalizedCalendars {
  const draftCalendars = draft.calendars?.length ? draft.calendars : [defaultCalendar];
  const ids = draftCalendars.map(() => createId());
  // Of two calendars with one key, the first is the one referred to.
  const idByKey = new Map(draftCalendars.map(({ id }, index) => [id, ids[index]] as const).reverse());
  const calendars = draftCalendars.map((calendar, index) => ({
    id: ids[index],
    name: toShortText(calendar.name) ?? `Calendar ${index + 1}`,
    ...normalizeRules(calendar, idByKey),
  }));
  repairInheritance(calendars, defaultCalendar, repairs);

  const calendar = calendars.find(({ id }) => id === idByKey.get(draft.calendarId ?? '')) ?? calendars[0];
  const longestDayHours = Math.max(...listDayMinutes(listInheritedCalendars(calendars, calendar)!)) / 60;
  const hoursPerDay = repairs.repairNumber(draft.hoursPerDay ?? longestDayHours, HOURS_RANGE, 'Working hours');
  return { hoursPerDay, calendarId: calendar.id, calendars, idByKey };
}
