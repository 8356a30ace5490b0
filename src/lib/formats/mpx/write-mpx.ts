import Papa from 'papaparse';

import { getCosts } from '../../analysis/cost';
import { toEpochDay } from '../../calendar/epoch-day';
import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { getMinorDigits } from '../../model/money';
import type { IsoDate, Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getDurationStyle } from '../../text/parse-duration';
import { MINUTES_PER_DAY, type ClockCalendar, type ClockInterval } from '../shared/clock/clock-calendar';
import { createClock, type Clock } from '../shared/clock/clock-time';
import { listTaskLinks } from '../shared/file-links';
import { formatDecimal } from '../shared/format-decimal';
import { listFormatLosses } from '../shared/losses/list-losses';
import type { ProjectWriter } from '../shared/project-writer';
import {
  formatDate,
  formatDateTime,
  formatMoney,
  formatText,
  formatTimeOfDay,
  SEPARATOR,
  type MpxRow,
} from './format-mpx-values';
import { PROGRAM_NAME, RECORD, RESOURCE_FIELDS, TASK_FIELDS, type ResourceField } from './mpx-fields';
import { MPX_CAPABILITIES, selectProjectCodePage } from './mpx-losses';
import { buildTaskRows, WRITTEN_TASK_FIELDS, type WriteContext } from './write-mpx-task';

const LINE_END = '\r\n';
const CALENDAR_NAME = 'Standard';
const WRITTEN_RESOURCE_FIELDS: ResourceField[] = [
  'ID',
  'Unique ID',
  'Name',
  'Max Units',
  'Standard Rate',
  'Cost Per Use',
];

// The codes of the settings records.
const SYMBOL_BEFORE_WITH_SPACE = 3;
const DAYS = 2;
const HOURS = 1;
const DAY_MONTH_YEAR = 1;
const CLOCK_24_HOURS = 1;
const DEFAULT_TIME_MINUTES = 480;
const FOUR_DIGIT_YEAR = 20;
const SCHEDULE_FROM_START = 0;

function formatRows(rows: MpxRow[]): string {
  return Papa.unparse(rows, { delimiter: SEPARATOR, newline: LINE_END }) + LINE_END;
}

function buildSettingsRows({ currency, calendar }: Project): MpxRow[] {
  const { hoursPerDay, daysPerWeek } = getDurationStyle(calendar);
  const hours = [hoursPerDay, hoursPerDay * daysPerWeek].map(formatDecimal);
  return [
    [RECORD.currency, currency, SYMBOL_BEFORE_WITH_SPACE, getMinorDigits(currency), ',', '.'],
    [RECORD.defaults, DAYS, 1, HOURS, ...hours, '0/h', '0/h', 1, 1],
    [
      RECORD.dateFormat,
      DAY_MONTH_YEAR,
      CLOCK_24_HOURS,
      DEFAULT_TIME_MINUTES,
      '/',
      ':',
      'am',
      'pm',
      FOUR_DIGIT_YEAR,
      FOUR_DIGIT_YEAR,
    ],
  ];
}

function buildCalendarRows({ weekdayIntervals, dateIntervals }: ClockCalendar): MpxRow[] {
  const getWorkingFlag = (intervals: ClockInterval[]) => (intervals.length > 0 ? 1 : 0);
  const formatIntervals = (intervals: ClockInterval[]) =>
    intervals.flatMap(({ start, end }) => [formatTimeOfDay(start), formatTimeOfDay(end)]);
  return [
    [RECORD.calendar, CALENDAR_NAME, ...weekdayIntervals.map(getWorkingFlag)],
    ...weekdayIntervals.map((intervals, weekday) => [RECORD.calendarHours, weekday + 1, ...formatIntervals(intervals)]),
    ...[...dateIntervals]
      .sort(([firstDay], [secondDay]) => firstDay - secondDay)
      .map(([day, intervals]) => {
        const date = formatDate(day * MINUTES_PER_DAY);
        return [RECORD.calendarException, date, date, getWorkingFlag(intervals), ...formatIntervals(intervals)];
      }),
  ];
}

function buildProjectRow(project: Project, clock: Clock): MpxRow {
  const { finishOffset, finishDay } = getSchedule(project);
  const formatDayStart = (date: IsoDate) => formatDateTime(clock.getStartTime(-Infinity, toEpochDay(date)));
  return [
    RECORD.project,
    formatText(project.name),
    undefined,
    undefined,
    CALENDAR_NAME,
    formatDayStart(project.start),
    formatDateTime(clock.getFinishTime(finishOffset, finishDay)),
    SCHEDULE_FROM_START,
    project.statusDate === null ? undefined : formatDayStart(project.statusDate),
  ];
}

function buildResourceRow({ name, maxUnits, stdRate, costPerUse }: Resource, id: number, currency: string): MpxRow {
  const rate = `${formatMoney(stdRate, currency)}/h`;
  return [RECORD.resource, id, id, formatText(name), formatDecimal(maxUnits), rate, formatMoney(costPerUse, currency)];
}

function* writeMpx(project: Project): Job<Uint8Array> {
  const schedule = getSchedule(project);
  yield 0;
  const codePage = selectProjectCodePage(project);
  const { taskCosts } = getCosts(project);
  yield 0.02;
  const clock = createClock(project.calendar);
  const resources = project.resources.filter(({ type }) => type === 'work');
  const context: WriteContext = {
    project,
    clock,
    links: listTaskLinks(schedule, 'successor'),
    taskCosts,
    baselinesByTaskId: new Map(project.baseline?.tasks.map((saved) => [saved.taskId, saved])),
    resourceIds: new Map(resources.map(({ id }, index) => [id, index + 1])),
  };
  yield 0.05;
  const header = formatRows([
    ['MPX', PROGRAM_NAME, '4.0', codePage.name],
    ...buildSettingsRows(project),
    ...buildCalendarRows(clock.clockCalendar),
    buildProjectRow(project, clock),
    [RECORD.resourceFieldNames, ...WRITTEN_RESOURCE_FIELDS],
    [RECORD.resourceFieldNumbers, ...WRITTEN_RESOURCE_FIELDS.map((field) => RESOURCE_FIELDS[field])],
    ...resources.map((resource, index) => buildResourceRow(resource, index + 1, project.currency)),
    [RECORD.taskFieldNames, ...WRITTEN_TASK_FIELDS],
    [RECORD.taskFieldNumbers, ...WRITTEN_TASK_FIELDS.map((field) => TASK_FIELDS[field])],
  ]);
  yield 0.1;
  const taskJob = mapInBatches(schedule.tasks, (node) => formatRows(buildTaskRows(context, node)));
  const taskLines = yield* scaleProgress(taskJob, 0.1, 0.95);
  return codePage.encode(header + taskLines.join(''));
}

export const mpxWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, MPX_CAPABILITIES),
  write: writeMpx,
};
