import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { findCountViolation } from '../../model/project-limits';
import { fromClockCalendar, MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { createClock } from '../shared/clock/clock-time';
import { findCurrency } from '../shared/currency-symbol';
import type { DraftAssignment, DraftResource, DraftTask, ProjectDraft } from '../shared/draft';
import type { ReadOptions } from '../shared/project-reader';
import { refuseViolation, UnreadableFileError } from '../shared/unreadable-file-error';
import { createWarningCollector } from '../shared/warning-collector';
import { decodeXml } from '../shared/xml/parse-xml';
import { mapRecords, splitRecords } from '../shared/xml/split-records';
import { getBoolean, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { getDateTime } from './mspdi-values';
import { findDefiningCalendar, readClockCalendar, type CalendarElements } from './read-calendar';
import { MSPDI_WARNINGS, type ReadContext } from './read-context';
import { readAssignment, readResource } from './read-resources';
import { readTask, type TaskRecord } from './read-task';

const RECORD_NAMES = ['Calendar', 'Task', 'Resource', 'Assignment'] as const;
const DEFAULT_MINUTES_PER_DAY = 480;

// These look at unparsed records, so that a limit or the calendar is known before the time to parse them is spent.
const PLACEHOLDER_ROW = /<IsNull>1<|<UID>0<|<OutlineLevel>0</;
const TASK_CALENDAR_UID = /<CalendarUID>(\d+)</;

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

/** A plan has one calendar: the project's, unless most of the tasks name the same other one. */
function* selectCalendarUid(
  root: XmlElement,
  taskRecords: string[],
  calendars: CalendarElements,
): Job<number | undefined> {
  const uids = yield* mapInBatches(taskRecords, (record) => Number(TASK_CALENDAR_UID.exec(record)?.[1]));
  const taskCounts = new Map<number, number>();
  for (const uid of uids) taskCounts.set(uid, (taskCounts.get(uid) ?? 0) + 1);
  const majorityUid = [...taskCounts].find(([uid, count]) => calendars.has(uid) && count > uids.length / 2)?.[0];
  const projectUid = getNumber(root, 'CalendarUID');
  return majorityUid ?? (calendars.has(projectUid) ? projectUid : [...calendars.keys()][0]);
}

function readProjectName(root: XmlElement): string | undefined {
  const names = [getText(root, 'Title'), getText(root, 'Name')?.replace(/\.(xml|mpp)$/i, '')];
  // A name that the program gave says less than the name of the file.
  return names.find((name) => name?.trim() && !/^project\d*$/i.test(name));
}

/** Attributes to the task itself the part of its totals that no assignment explains. */
function addUnassignedCosts(taskRecords: TaskRecord[], assignments: DraftAssignment[]): DraftTask[] {
  const assignedActualCosts = new Map<string, number>();
  for (const { taskKey, actualCost = 0 } of assignments) {
    assignedActualCosts.set(taskKey, (assignedActualCosts.get(taskKey) ?? 0) + actualCost);
  }
  return taskRecords.map(({ task, cost, actualCost }, index) => {
    const isSummary = taskRecords[index + 1]?.task.outlineLevel > task.outlineLevel;
    const assignedActualCost = assignedActualCosts.get(task.key);
    const fixedCost = task.fixedCost || (assignedActualCost === undefined ? cost : 0);
    if (isSummary || (!fixedCost && assignedActualCost !== undefined)) return task;
    const actualFixedCost = actualCost - (assignedActualCost ?? 0);
    return { ...task, fixedCost, actualFixedCost: actualFixedCost >= 0.005 ? actualFixedCost : undefined };
  });
}

/** Smartsheet gives each unassigned task its own resource, with neither name nor rate. */
function removePlaceholderResources(
  resources: DraftResource[],
  assignments: DraftAssignment[],
): Pick<ProjectDraft, 'resources' | 'assignments'> {
  const placeholders = resources.filter(
    ({ name, type, stdRate, costPerUse }) => !name && type === 'work' && !stdRate && !costPerUse,
  );
  const placeholderKeys = new Set(placeholders.map(({ key }) => key));
  return {
    resources: resources.filter(({ key }) => !placeholderKeys.has(key)),
    assignments: assignments.filter(({ resourceKey }) => !placeholderKeys.has(resourceKey)),
  };
}

export function* readMspdi(bytes: Uint8Array, options: ReadOptions): Job<ProjectDraft> {
  const text = decodeXml(bytes, options.encoding);
  const { root, records } = yield* scaleProgress(splitRecords(text, RECORD_NAMES), 0, 0.1);
  if (root.Tasks === undefined && root.StartDate === undefined) {
    throw new UnreadableFileError('It is an XML file, but not a Microsoft Project plan.');
  }
  checkRecordCounts(records.Task, records.Resource);
  yield* scaleProgress(checkLinkCount(records.Task), 0.1, 0.1);

  const calendarJob = mapRecords(records.Calendar, (record) => [getNumber(record, 'UID'), record] as const);
  const calendars: CalendarElements = new Map(yield* scaleProgress(calendarJob, 0.1, 0.12));
  const calendarUid = yield* scaleProgress(selectCalendarUid(root, records.Task, calendars), 0.12, 0.13);
  const storedMinutesPerDay = getNumber(root, 'MinutesPerDay') ?? 0;
  const isUsable = storedMinutesPerDay >= 15 && storedMinutesPerDay <= MINUTES_PER_DAY;
  const minutesPerDay = isUsable ? storedMinutesPerDay : DEFAULT_MINUTES_PER_DAY;
  const clockCalendar = yield* scaleProgress(readClockCalendar(calendars, calendarUid, minutesPerDay / 60), 0.13, 0.15);
  const calendar = fromClockCalendar(clockCalendar, minutesPerDay / 60);
  const definingCalendar = findDefiningCalendar(calendars, calendarUid);
  const context: ReadContext = {
    clock: createClock(calendar, clockCalendar),
    minutesPerDay,
    warnings: createWarningCollector(MSPDI_WARNINGS),
    isOtherCalendar(uid) {
      const ownUid = calendars.has(uid) ? uid : getNumber(root, 'CalendarUID');
      return calendars.has(ownUid) && findDefiningCalendar(calendars, ownUid) !== definingCalendar;
    },
  };
  if (getBoolean(root, 'ScheduleFromStart') === false) context.warnings.add('scheduled-from-finish');

  const taskJob = mapRecords(records.Task, (record, index) => readTask(record, index, context));
  const taskRecords = (yield* scaleProgress(taskJob, 0.15, 0.65)).filter((record) => record !== null);
  const resourceJob = mapRecords(records.Resource, (record) => readResource(record, context));
  const resources = (yield* scaleProgress(resourceJob, 0.65, 0.7)).filter((resource) => resource !== null);
  const assignmentContext = {
    ...context,
    taskByKey: new Map(taskRecords.map(({ task }) => [task.key, task])),
    resourceByKey: new Map(resources.map((resource) => [resource.key, resource])),
    areActualCostsEntered: getBoolean(root, 'EditableActualCosts') === true,
  };
  const assignmentJob = mapRecords(records.Assignment, (record) => readAssignment(record, assignmentContext));
  const assignments = (yield* scaleProgress(assignmentJob, 0.7, 1)).filter((assignment) => assignment !== null);
  const namedRecords = removePlaceholderResources(resources, assignments);

  return {
    name: readProjectName(root),
    start: getDateTime(root, 'StartDate')?.date,
    statusDate: getDateTime(root, 'StatusDate')?.date,
    currency: getText(root, 'CurrencyCode') ?? findCurrency(getText(root, 'CurrencySymbol')),
    calendar,
    tasks: addUnassignedCosts(taskRecords, namedRecords.assignments),
    dependencies: taskRecords.flatMap(({ dependencies }) => dependencies),
    ...namedRecords,
    warnings: context.warnings.list(),
  };
}
