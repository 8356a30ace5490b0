import Papa from 'papaparse';

import { toEpochDay } from '../../calendar/epoch-day';
import { getMidnight } from '../../calendar/instant';
import { resolveStartInstant } from '../../calendar/stored-dates';
import { concatenateBytes } from '../../collections';
import { mapInBatches, type Job } from '../../jobs/job';
import { END_OF_DAY } from '../../model/calendars';
import { getMinorDigits } from '../../model/money';
import type { Project, Resource } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getDurationStyle } from '../../text/parse-duration';
import { assignFileIds } from '../shared/file-ids';
import { formatFileDecimal } from '../shared/file-values';
import type { ProjectWriter } from '../shared/format-types';
import { listFormatLosses } from '../shared/losses/list-losses';
import { formatDateTime, formatMoney, formatText, SEPARATOR, type MpxRow } from './format-mpx-values';
import {
  COMMENT_KEY,
  MIN_UNIQUE_ID,
  PROGRAM_NAME,
  RECORD,
  RESOURCE_FIELDS,
  TASK_FIELDS,
  type ResourceField,
} from './mpx-fields';
import { MPX_CAPABILITIES, selectProjectCodePage } from './mpx-losses';
import { createWriteContext } from './write-context';
import { buildCalendarRows, buildResourceCalendarRows, getCalendarNames } from './write-mpx-calendar';
import { buildTaskRows } from './write-mpx-task';

const LINE_END = '\r\n';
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

function buildSettingsRows(project: Project): MpxRow[] {
  const { currency } = project;
  const { hoursPerDay, daysPerWeek } = getDurationStyle(project);
  const hours = [hoursPerDay, hoursPerDay * daysPerWeek].map(formatFileDecimal);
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

function buildProjectRow(project: Project): MpxRow {
  const { name, calendarId, start, statusDate, statusTime } = project;
  const { finishInstant, workingTime } = getSchedule(project);
  return [
    RECORD.project,
    formatText(name),
    undefined,
    undefined,
    getCalendarNames(project.calendars).get(calendarId),
    formatDateTime(resolveStartInstant(workingTime, start)),
    formatDateTime(finishInstant),
    SCHEDULE_FROM_START,
    statusDate === null
      ? undefined
      : formatDateTime(getMidnight(toEpochDay(statusDate)) + Math.min(statusTime, END_OF_DAY - 1)),
  ];
}

function buildResourceRows(project: Project, resource: Resource, id: number, uniqueId: number): MpxRow[] {
  const { name, maxUnits, stdRate, rateUnit, costPerUse, calendar } = resource;
  const rate = `${formatMoney(stdRate, project.currency)}/${rateUnit === 'day' ? 'd' : 'h'}`;
  const costs = [rate, formatMoney(costPerUse, project.currency)];
  return [
    [RECORD.resource, id, uniqueId, formatText(name), formatFileDecimal(maxUnits), ...costs],
    ...buildResourceCalendarRows(project, calendar),
  ];
}

function* writeMpx(project: Project): Job<Uint8Array> {
  const schedule = getSchedule(project);
  yield;
  const codePage = selectProjectCodePage(project);
  yield;
  const resources = project.resources.filter(({ type }) => type === 'work');
  const uniqueIds = assignFileIds(resources, MIN_UNIQUE_ID);
  const context = createWriteContext(
    project,
    new Map(resources.map(({ id }, index) => [id, { id: index + 1, uniqueId: uniqueIds[index] }])),
  );
  yield;
  const header = formatRows([
    ['MPX', PROGRAM_NAME, '4.0', codePage.name],
    [RECORD.comment, COMMENT_KEY.encoding, codePage.label],
    // MPX has no names for text fields.
    ...context.textFields.map(({ field, customField }) => [RECORD.comment, field, formatText(customField.name)]),
    ...buildSettingsRows(project),
    ...buildCalendarRows(project),
    buildProjectRow(project),
    [RECORD.resourceFieldNames, ...WRITTEN_RESOURCE_FIELDS],
    [RECORD.resourceFieldNumbers, ...WRITTEN_RESOURCE_FIELDS.map((field) => RESOURCE_FIELDS[field])],
    ...resources.flatMap((resource, index) => buildResourceRows(project, resource, index + 1, uniqueIds[index])),
    [RECORD.taskFieldNames, ...context.fields],
    [RECORD.taskFieldNumbers, ...context.fields.map((field) => TASK_FIELDS[field])],
  ]);
  yield;
  const taskLines = yield* mapInBatches(schedule.tasks, (node) =>
    codePage.encode(formatRows(buildTaskRows(context, node))),
  );
  const footer = formatRows([[RECORD.comment, COMMENT_KEY.end]]);
  return concatenateBytes([codePage.encode(header)].concat(taskLines, codePage.encode(footer)));
}

export const mpxWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, MPX_CAPABILITIES),
  write: writeMpx,
};
