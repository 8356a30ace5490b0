import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { findCountViolation } from '../../model/project-limits';
import type { ProjectDraft } from '../shared/draft';
import type { ReadOptions } from '../shared/format-types';
import { buildDraft } from '../shared/microsoft-project/build-draft';
import { resolveMinutesPerDay } from '../shared/microsoft-project/codes';
import type { CustomFieldRecord, ProjectRecords } from '../shared/microsoft-project/records';
import { refuseViolation, UnreadableFileError } from '../shared/unreadable-file-error';
import { decodeXml } from '../shared/xml/parse-xml';
import { mapRecords, splitRecords } from '../shared/xml/split-records';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { getDate } from './mspdi-values';
import { readCalendar } from './read-calendar';
import { ASSIGNMENT_FILTER, readAssignment, readResource } from './read-resources';
import { readTask, TASK_FILTER, type TaskContext } from './read-task';
import { addTimephasedProgress } from './timephased-progress';

const RECORD_NAMES = ['Calendar', 'Task', 'Resource', 'Assignment'] as const;

// This matches unparsed records, so that a limit is known before the time to parse them is spent.
const PLACEHOLDER_ROW = /<IsNull>1<|<UID>0<|<OutlineLevel>0</;

function countRows(records: string[], limit: number): number {
  return records.length <= limit ? records.length : records.filter((record) => !PLACEHOLDER_ROW.test(record)).length;
}

function checkRecordCounts(taskRecords: string[], resourceRecords: string[]): void {
  const taskCount = countRows(taskRecords, LIMITS.taskCount);
  refuseViolation(findCountViolation({ taskCount, resourceCount: countRows(resourceRecords, LIMITS.resourceCount) }));
}

function* checkLinkCount(taskRecords: string[]): Job<void> {
  const linkCounts = yield* mapInBatches(taskRecords, (record) => record.split('<PredecessorUID>').length - 1);
  refuseViolation(findCountViolation({ dependencyCount: linkCounts.reduce((total, count) => total + count, 0) }));
}

function listOutlineCodes(root: XmlElement): XmlElement[] {
  return getChildren(getChild(root, 'OutlineCodes'), 'OutlineCode');
}

function readCustomFields(root: XmlElement): CustomFieldRecord[] {
  const attributes = getChildren(getChild(root, 'ExtendedAttributes'), 'ExtendedAttribute');
  return [...listOutlineCodes(root), ...attributes].flatMap((element) => {
    const fieldId = getNumber(element, 'FieldID');
    return fieldId === undefined
      ? []
      : [{ fieldId, name: getText(element, 'FieldName'), alias: getText(element, 'Alias') }];
  });
}

function readLookupValues(root: XmlElement): TaskContext['lookupValues'] {
  const values = listOutlineCodes(root).flatMap((code) => getChildren(getChild(code, 'Values'), 'Value'));
  return new Map(values.map((value) => [getText(value, 'ValueID') ?? '', getText(value, 'Value')]));
}

function* readRecords(text: string): Job<ProjectRecords> {
  const { root, records } = yield* splitRecords(text, RECORD_NAMES);
  if (root.Tasks === undefined && root.StartDate === undefined) {
    throw new UnreadableFileError('It is an XML file, but not a Microsoft Project plan.');
  }
  checkRecordCounts(records.Task, records.Resource);
  yield* checkLinkCount(records.Task);

  const minutesPerDay = resolveMinutesPerDay(getNumber(root, 'MinutesPerDay'));
  const taskContext = { minutesPerDay, lookupValues: readLookupValues(root) };
  const tasks = yield* mapRecords(records.Task, (element) => readTask(element, taskContext), TASK_FILTER);
  return {
    title: getText(root, 'Title'),
    name: getText(root, 'Name'),
    start: getDate(root, 'StartDate'),
    statusDate: getDate(root, 'StatusDate'),
    isScheduledFromStart: getBoolean(root, 'ScheduleFromStart'),
    currencyCode: getText(root, 'CurrencyCode'),
    currencySymbol: getText(root, 'CurrencySymbol'),
    minutesPerDay,
    calendarUid: getNumber(root, 'CalendarUID'),
    areActualCostsEntered: getBoolean(root, 'EditableActualCosts'),
    customFields: readCustomFields(root),
    calendars: yield* mapRecords(records.Calendar, readCalendar),
    tasks: yield* addTimephasedProgress(tasks, records.Assignment, minutesPerDay),
    resources: yield* mapRecords(records.Resource, readResource),
    assignments: yield* mapRecords(
      records.Assignment,
      (element) => readAssignment(element, minutesPerDay),
      ASSIGNMENT_FILTER,
    ),
  };
}

export function* readMspdi(bytes: Uint8Array, options: ReadOptions): Job<ProjectDraft> {
  const records = yield* readRecords(yield* decodeXml(bytes, options.encoding));
  return yield* buildDraft(records);
}
