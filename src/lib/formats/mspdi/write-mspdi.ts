import { scaleProgress, type Job } from '../../jobs/job';
import { getMinorDigits } from '../../model/money';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { countWorkedMinutes, createDayIntervals } from '../shared/clock/clock-calendar';
import { createClock } from '../shared/clock/clock-time';
import { listFormatLosses } from '../shared/losses/list-losses';
import type { ProjectWriter } from '../shared/project-writer';
import { buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
import { DURATION_FORMAT, formatDateTime, formatFlag, formatTimeOfDay } from './mspdi-values';
import { buildCalendarFields } from './write-calendar';
import { PROJECT_CALENDAR_UID, type WriteContext } from './write-context';
import { buildAssignments, buildResources } from './write-resources';
import { buildTasks, FIXED_DURATION_TYPE, formatDayStart } from './write-tasks';

/** Project 2010, the first version with the `Active` and `Manual` elements. */
const SAVE_VERSION = 14;
const MARKUP_PATHS = [
  'Project.Calendars.Calendar.Exceptions',
  'Project.Tasks',
  'Project.Resources',
  'Project.Assignments',
];

function getProjectFields({ project, schedule, clock }: WriteContext): XmlFields {
  const { name, currency, calendar, assignments } = project;
  const dayIntervals = createDayIntervals(calendar.hoursPerDay);
  const { weekdayIntervals } = clock.clockCalendar;
  return {
    '@xmlns': 'http://schemas.microsoft.com/project',
    SaveVersion: SAVE_VERSION,
    Name: name,
    Title: name,
    ScheduleFromStart: 1,
    StartDate: formatDayStart(clock, project.start),
    FinishDate: formatDateTime(clock.getFinishTime(schedule.finishOffset, schedule.finishDay)),
    CurrencyDigits: Math.min(2, getMinorDigits(currency)),
    CurrencySymbol: currency,
    CurrencyCode: currency,
    CalendarUID: PROJECT_CALENDAR_UID,
    DefaultStartTime: formatTimeOfDay(dayIntervals[0].start),
    DefaultFinishTime: formatTimeOfDay(dayIntervals[dayIntervals.length - 1].end),
    MinutesPerDay: schedule.workingTime.minutesPerDay,
    MinutesPerWeek: weekdayIntervals.reduce((total, intervals) => total + countWorkedMinutes(intervals), 0),
    DaysPerMonth: 4 * calendar.workingDays.length,
    DefaultTaskType: FIXED_DURATION_TYPE,
    DurationFormat: DURATION_FORMAT.days,
    EditableActualCosts: formatFlag(assignments.some(({ actualCost }) => actualCost !== null)),
    HonorConstraints: 1,
    SplitsInProgressTasks: 1,
    StatusDate: formatDayStart(clock, project.statusDate),
  };
}

function* writeMspdi(project: Project): Job<Uint8Array> {
  const context = { project, schedule: getSchedule(project), clock: createClock(project.calendar) };
  const fields = {
    ...getProjectFields(context),
    Calendars: { Calendar: yield* scaleProgress(buildCalendarFields(context.clock.clockCalendar), 0, 0.05) },
    Tasks: yield* scaleProgress(buildTasks(context), 0.05, 0.6),
    Resources: yield* scaleProgress(buildResources(context), 0.6, 0.65),
    Assignments: yield* scaleProgress(buildAssignments(context), 0.65, 1),
  };
  return buildXmlDocument({ Project: fields }, MARKUP_PATHS);
}

export const mspdiWriter: ProjectWriter = {
  listLosses: (project) =>
    listFormatLosses(project, { unsupportedFeatures: ['deleted-baseline-tasks', 'control-characters'] }),
  write: writeMspdi,
};
