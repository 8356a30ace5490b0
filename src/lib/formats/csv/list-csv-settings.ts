import { hasTime } from '../../calendar/epoch-day';
import { createCalendar } from '../../model/calendars';
import { getActiveBaseline, listDatedConstraints } from '../../model/records';
import type { CalendarRules, Project, StoredDate } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import { getCalendarNames } from '../shared/table/build-calendar-table';
import { listOptionalSettings } from '../shared/table/list-settings';
import { toDateCell } from '../shared/table/output-table';
import { SETTING_LABELS, type Setting } from '../shared/table/setting-columns';
import { formatWorkingTime, type FileCalendars } from '../shared/table/working-time-text';

const STANDARD_TIME = /T(?:08|17):00$/;

function toFileCalendars(project: Pick<Project, 'calendars' | 'resources'>): FileCalendars {
  const namesById = getCalendarNames(project);
  const nameBase = <Rules extends CalendarRules>(rules: Rules): Rules => ({
    ...rules,
    baseId: namesById.get(rules.baseId ?? '') ?? null,
  });
  return {
    calendars: project.calendars.map((calendar) => ({ ...nameBase(calendar), name: namesById.get(calendar.id)! })),
    rulesByResource: new Map(
      project.resources.flatMap(({ name, calendar }) => (calendar ? [[name, nameBase(calendar)]] : [])),
    ),
  };
}

function listStoredDates(project: Project): (StoredDate | null | undefined)[] {
  const taskDates = project.tasks.flatMap((task) => [
    ...listDatedConstraints(task).map(({ date }) => date),
    ...[task.deadline, task.actualStart, task.actualFinish, task.remainingWork?.from],
    ...[task.pinnedDates?.start, task.pinnedDates?.finish],
  ]);
  return taskDates.concat(getActiveBaseline(project)?.tasks.flatMap(({ start, finish }) => [start, finish]) ?? []);
}

/** Returns whether an import with no stated calendar would move a time of day, or infer a week from a day off. */
function needsStatedCalendar(project: Project): boolean {
  const { tasks, workingTime } = getSchedule(project);
  return (
    tasks.some(
      ({ startDay, finishDay }) =>
        workingTime.getDayMinutes(startDay) === 0 || workingTime.getDayMinutes(finishDay) === 0,
    ) || listStoredDates(project).some((date) => date && hasTime(date) && !STANDARD_TIME.test(date))
  );
}

/** Returns the settings of `project` that an import could not infer from its tasks. */
export function listCsvSettings(project: Project): Setting[] {
  const settings = listOptionalSettings(project);
  const isUsed = (feature: keyof typeof FEATURE_LOSSES): boolean =>
    FEATURE_LOSSES[feature].findSubjects(project).length > 0;
  if (isUsed('project-start')) settings.push([SETTING_LABELS.start, toDateCell(project.start)]);
  if (isUsed('hours-per-day')) settings.push([SETTING_LABELS.hoursPerDay, project.hoursPerDay]);
  if (project.calendars[0].id !== project.calendarId) {
    settings.push([SETTING_LABELS.calendarName, getCalendarNames(project).get(project.calendarId)!]);
  }
  const workingTime = formatWorkingTime(toFileCalendars(project));
  const isStandard =
    workingTime === formatWorkingTime(toFileCalendars({ calendars: [createCalendar()], resources: [] }));
  if (
    !isStandard ||
    project.tasks.some(({ calendarId }) => calendarId !== null) ||
    isUsed('hours-per-day') ||
    needsStatedCalendar(project)
  ) {
    settings.push([SETTING_LABELS.workingTime, workingTime]);
  }
  return settings;
}
