import { memoizeByReference, memoizeByReferencePair } from '../memoize';
import { listInheritedCalendars } from '../model/calendars';
import type { Calendar, CalendarRules, Project, Resource, Task } from '../model/types';
import { applyRules, hasWorkingWeek, intersectPatterns, type WorkPattern } from './work-pattern';
import { getWorkingTime, type WorkingTime } from './working-time';

type ProjectCalendars = Pick<Project, 'calendars' | 'calendarId'>;
type TaskCalendar = Pick<Task, 'calendarId' | 'ignoresResourceCalendars'>;

const getRootPattern = memoizeByReference((rules: CalendarRules) => applyRules(rules));

const getDerivedPattern = memoizeByReferencePair((base: WorkPattern, rules: CalendarRules) => applyRules(rules, base));
const getIntersection = memoizeByReferencePair(intersectPatterns);

const getPatternsById = memoizeByReference((calendars: readonly Calendar[]) => {
  const patterns = new Map<string, WorkPattern>();
  for (const calendar of calendars) {
    const [root, ...derived] = listInheritedCalendars(calendars, calendar)!.reverse();
    patterns.set(
      calendar.id,
      derived.reduce((base, rules) => getDerivedPattern(base, rules), getRootPattern(root)),
    );
  }
  return patterns;
});

function getCalendarPattern(project: ProjectCalendars, calendarId: string | null): WorkPattern {
  const pattern = getPatternsById(project.calendars).get(calendarId ?? project.calendarId);
  if (pattern === undefined) throw new RangeError(`calendarId ${calendarId} is not in the project`);
  return pattern;
}

/** Returns the working time of the calendar `calendarId`; by default, of the project's. */
export function getCalendarTime(project: ProjectCalendars, calendarId: string | null = null): WorkingTime {
  return getWorkingTime(getCalendarPattern(project, calendarId));
}

/** Returns when `resource` works by its own calendar, or else by the project's. Its week can be empty. */
export function getResourcePattern(project: ProjectCalendars, { calendar }: Pick<Resource, 'calendar'>): WorkPattern {
  const base = getCalendarPattern(project, calendar?.baseId ?? null);
  return calendar === null ? base : getDerivedPattern(base, calendar);
}

function getAssignmentPattern(project: ProjectCalendars, task: TaskCalendar, resource: Resource): WorkPattern {
  const taskPattern = getCalendarPattern(project, task.calendarId);
  if (resource.calendar === null || resource.type !== 'work' || task.ignoresResourceCalendars) return taskPattern;
  const resourcePattern = getResourcePattern(project, resource);
  const isUnrestricted = task.calendarId === null || resourcePattern === taskPattern;
  return isUnrestricted ? resourcePattern : getIntersection(taskPattern, resourcePattern);
}

/** Returns whether the calendars of `task` and `resource` have working time in common every week. */
export function sharesWorkingTime(project: ProjectCalendars, task: TaskCalendar, resource: Resource): boolean {
  return hasWorkingWeek(getAssignmentPattern(project, task, resource));
}

/** Returns the calendar that `resource` works on `task` by. When they share no time, it is the task's. */
export function getAssignmentTime(project: ProjectCalendars, task: TaskCalendar, resource: Resource): WorkingTime {
  const pattern = getAssignmentPattern(project, task, resource);
  return hasWorkingWeek(pattern) ? getWorkingTime(pattern) : getCalendarTime(project, task.calendarId);
}
