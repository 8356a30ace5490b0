import { toEpochDay } from '../calendar/epoch-day';
import { getFinishDay, getStartDay, toStartInstant, type Instant } from '../calendar/instant';
import { getAssignmentTime } from '../calendar/project-calendars';
import type { WorkingTime } from '../calendar/working-time';
import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getCalendar } from '../model/calendars';
import type { Project, Resource } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getLinkInstant } from '../schedule/link-bounds';
import type { Schedule, ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatNameList } from '../text/quantities';

/** From when a task could have started to when it finishes. */
interface TimeRange {
  start: Instant;
  finish: Instant;
}

/** Returns when the driver of `node` would let it start, if every hour were working time. */
function getReadyInstant(schedule: Schedule, node: ScheduledTask): Instant {
  const { driver } = node;
  switch (driver.kind) {
    case 'link':
      return getLinkInstant(schedule, driver);
    case 'constraint':
      return toStartInstant(driver.constraint.date);
    case 'project-start':
      return schedule.projectStartInstant;
    case 'status-date':
      return schedule.cutoffInstant;
    default:
      return node.startInstant;
  }
}

function hasSameMinutes(first: WorkingTime, second: WorkingTime, { start, finish }: TimeRange): boolean {
  return first.countMinutes(start, finish) === second.countMinutes(start, finish);
}

function describeResourceTime({ name, calendar }: Resource, range: TimeRange, format: DisplayFormat): string {
  const daysOff = (calendar?.exceptions ?? [])
    .filter(({ intervals }) => intervals.length === 0)
    .map(({ start, finish }) => ({ startDay: toEpochDay(start), finishDay: toEpochDay(finish) }))
    .filter(
      ({ startDay, finishDay }) => startDay <= getFinishDay(range.finish) && finishDay >= getStartDay(range.start),
    )
    .sort((first, second) => first.startDay - second.startDay)
    .map(({ startDay, finishDay }) => format.formatShortDayRange(startDay, finishDay));
  return daysOff.length > 0 ? `${name} is off ${formatNameList(daysOff)}` : `${name} has different working hours`;
}

/** Returns a sentence for each calendar that gives `node` other dates than the project's calendar would. */
export function listCalendarSentences(project: Project, node: ScheduledTask, format: DisplayFormat): string[] {
  const { task, timing } = node;
  if (node.isSummary || task.actualFinish !== null || node.finishDriver.kind === 'pinned') return [];
  if (task.isElapsed) return ['Runs in calendar days, through nights and days off'];

  const schedule = getSchedule(project);
  const range = { start: Math.min(getReadyInstant(schedule, node), node.startInstant), finish: node.finishInstant };
  const sentences = getTaskAssignments(project, task.id)
    .map(({ resourceId }) => getResource(project, resourceId))
    .filter((resource) => !hasSameMinutes(getAssignmentTime(project, task, resource), timing.calendarTime, range))
    .map((resource) => describeResourceTime(resource, range, format));
  if (task.calendarId !== null && !hasSameMinutes(timing.calendarTime, schedule.workingTime, range)) {
    sentences.unshift(`Works on the calendar ${getCalendar(project, task.calendarId).name}`);
  }
  return sentences;
}
