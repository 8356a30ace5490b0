import { getMinutesPerDay } from '../../calendar/durations';
import { hasTime, toEpochDay } from '../../calendar/epoch-day';
import { resolveStartInstant } from '../../calendar/stored-dates';
import type { Job } from '../../jobs/job';
import { countIntervalMinutes } from '../../model/calendars';
import { getMinorDigits } from '../../model/money';
import type { Project } from '../../model/types';
import { getStatusInstant } from '../../schedule/reference-date';
import type { ProjectWriter } from '../shared/format-types';
import { DURATION_FORMAT } from '../shared/microsoft-project/codes';
import type { XmlFields } from '../shared/xml/build-xml';
import { encodeElement, joinXmlDocument } from '../shared/xml/encode-xml';
import { listMspdiLosses } from './mspdi-losses';
import { formatFlag, formatInstant, formatInstantOnDay, formatTimeOfDay } from './mspdi-values';
import { encodeCalendars } from './write-calendars';
import { createWriteContext, type WriteContext } from './write-context';
import { findEarliestStartOnDay } from './write-dates';
import { encodeAssignments, encodeResources } from './write-resources';
import { encodeTasks, FIXED_DURATION_TYPE } from './write-tasks';

/** Project 2010, the first version with the `Active` and `Manual` elements. */
const SAVE_VERSION = 14;

function formatProjectStart({ project, schedule }: WriteContext): string {
  const start = resolveStartInstant(schedule.workingTime, project.start);
  return formatInstant(hasTime(project.start) ? start : findEarliestStartOnDay(start, schedule.tasks));
}

function getCustomFieldDefinitions({ taskFields }: WriteContext): XmlFields | undefined {
  const definitions = [...taskFields].map(([{ name: alias }, { fieldId, name }]) => ({
    FieldID: fieldId,
    FieldName: name,
    Alias: alias === name ? undefined : alias,
  }));
  return definitions.length > 0 ? { ExtendedAttribute: definitions } : undefined;
}

function getProjectFields(context: WriteContext): XmlFields {
  const { project, schedule, calendarUids } = context;
  const { name, currency, assignments, tasks, statusDate } = project;
  const workingDays = schedule.workingTime.pattern.week.filter((intervals) => intervals.length > 0);
  const [dayIntervals] = workingDays;
  const hasActualCosts =
    assignments.some(({ actualCost }) => actualCost !== null) ||
    tasks.some(({ actualFixedCost }) => actualFixedCost !== null);
  return {
    '@xmlns': 'http://schemas.microsoft.com/project',
    SaveVersion: SAVE_VERSION,
    Name: name,
    Title: name,
    ScheduleFromStart: 1,
    StartDate: formatProjectStart(context),
    FinishDate: formatInstant(schedule.finishInstant),
    CurrencyDigits: Math.min(2, getMinorDigits(currency)),
    CurrencySymbol: currency,
    CurrencyCode: currency,
    CalendarUID: calendarUids.get(project.calendarId),
    DefaultStartTime: formatTimeOfDay(dayIntervals[0].start),
    DefaultFinishTime: formatTimeOfDay(dayIntervals[dayIntervals.length - 1].end),
    MinutesPerDay: getMinutesPerDay(project),
    MinutesPerWeek: countIntervalMinutes(workingDays.flat()),
    DaysPerMonth: 4 * workingDays.length,
    DefaultTaskType: FIXED_DURATION_TYPE,
    DurationFormat: DURATION_FORMAT.days,
    EditableActualCosts: formatFlag(hasActualCosts),
    HonorConstraints: 1,
    SplitsInProgressTasks: 1,
    StatusDate:
      statusDate === null ? undefined : formatInstantOnDay(getStatusInstant(project)!, toEpochDay(statusDate)),
    ExtendedAttributes: getCustomFieldDefinitions(context),
  };
}

function* writeMspdi(project: Project): Job<Uint8Array> {
  const context = createWriteContext(project);
  yield;
  const sections = [
    encodeElement('Calendars', {}, yield* encodeCalendars(context)),
    encodeElement('Tasks', {}, yield* encodeTasks(context)),
    encodeElement('Resources', {}, yield* encodeResources(context)),
    encodeElement('Assignments', {}, yield* encodeAssignments(context)),
  ];
  return joinXmlDocument(encodeElement('Project', getProjectFields(context), sections.flat()));
}

export const mspdiWriter: ProjectWriter = { listLosses: listMspdiLosses, write: writeMspdi };
