import { hasTime, toIsoDate } from '../../calendar/epoch-day';
import { getCalendarTime } from '../../calendar/project-calendars';
import { createCalendar, getCalendar } from '../../model/calendars';
import { getActiveBaseline, listDatedConstraints } from '../../model/records';
import type { CalendarRules, Project, StoredDate } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import { listOptionalSettings } from '../shared/table/list-settings';
import { toDateCell } from '../shared/table/output-table';
import { SETTING_LABELS, type Setting } from '../shared/table/setting-columns';
import { formatWorkingTime } from '../shared/table/working-time-text';

const STANDARD_TIME = /T(?:08|17):00$/;

/** Returns the project's calendar, with what it inherits written out. */
function getIndependentRules(project: Project): CalendarRules {
  const calendar = getCalendar(project, project.calendarId);
  if (calendar.baseId === null) return calendar;
  const { week, dates } = getCalendarTime(project).pattern;
  const exceptions = [...dates].map(([day, intervals]) => ({
    name: '',
    start: toIsoDate(day),
    finish: toIsoDate(day),
    intervals: [...intervals],
  }));
  return { ...calendar, baseId: null, week: week.map((intervals) => [...intervals]), exceptions };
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

/** Returns the settings of `project` that an import could not tell from its tasks. */
export function listCsvSettings(project: Project): Setting[] {
  const settings = listOptionalSettings(project);
  const isUsed = (feature: keyof typeof FEATURE_LOSSES): boolean =>
    FEATURE_LOSSES[feature].findSubjects(project).length > 0;
  if (isUsed('project-start')) settings.push([SETTING_LABELS.start, toDateCell(project.start)]);
  if (isUsed('hours-per-day')) settings.push([SETTING_LABELS.hoursPerDay, project.hoursPerDay]);
  const workingTime = formatWorkingTime(getIndependentRules(project));
  if (workingTime !== formatWorkingTime(createCalendar()) || isUsed('hours-per-day') || needsStatedCalendar(project)) {
    settings.push([SETTING_LABELS.workingTime, workingTime]);
  }
  return settings;
}
