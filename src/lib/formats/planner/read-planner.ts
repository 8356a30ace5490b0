import { toDays } from '../../calendar/durations';
import { toIsoDate } from '../../calendar/epoch-day';
import { getStartDay, isMidnight, toStoredDate, type Instant } from '../../calendar/instant';
import type { WorkingTime } from '../../calendar/working-time';
import { addToGroup } from '../../collections';
import { mapInBatches } from '../../jobs/job';
import { listInheritedCalendars } from '../../model/calendars';
import { isLinkFromFinish } from '../../model/records';
import type { CustomField, StoredDate } from '../../model/types';
import type { DraftAssignment, DraftDependency, DraftTask } from '../shared/draft';
import { createDraftTime } from '../shared/draft-time';
import type { ProjectReader } from '../shared/format-types';
import { createReaderWarnings } from '../shared/reader-warnings';
import { parseDependencyType } from '../shared/terms/keywords';
import { getKey, parseNestedDocument, type NestedTask } from '../shared/xml/nested-tasks';
import { mapRecords } from '../shared/xml/split-records';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { CONSTRAINT_NAMES, parsePlannerTime, PLANNER_CONSTRAINT_TYPES, PRICE_PROPERTY } from './planner-values';
import { readPlannerCalendars } from './read-planner-calendars';
import { readPlannerResources } from './read-planner-resources';

interface ReadContext {
  hoursPerDay: number;
  /** The project's calendar. */
  workingTime: WorkingTime;
  elementsByKey: Map<string, XmlElement>;
  assignmentsByKey: Map<string, DraftAssignment[]>;
  /** The task properties that hold numbers. Planner writes 0 for one that was never entered. */
  numericProperties: Set<string>;
}

function readTime(element: XmlElement | undefined, attribute: string): Instant | undefined {
  return parsePlannerTime(getText(element, attribute));
}

/** Planner stores a date that the user selected as its midnight. */
function toPickedDate(instant: Instant): StoredDate {
  return isMidnight(instant) ? toIsoDate(getStartDay(instant)) : toStoredDate(instant);
}

function readSeconds(element: XmlElement, attribute: string): number | undefined {
  const seconds = getNumber(element, attribute);
  return seconds !== undefined && seconds >= 0 ? seconds : undefined;
}

function sumUnits(assignments: DraftAssignment[]): number {
  return assignments.reduce((sum, { units, quantity }) => sum + (units ?? quantity ?? 0), 0);
}

function isFixedDuration(element: XmlElement): boolean {
  return getText(element, '@scheduling') === 'fixed-duration';
}

function readDurationDays(element: XmlElement, context: ReadContext): number | undefined {
  const work = readSeconds(element, '@work');
  const seconds =
    isFixedDuration(element) || work === undefined
      ? (readSeconds(element, '@duration') ?? work)
      : work / (sumUnits(context.assignmentsByKey.get(getKey(element)) ?? []) || 1);
  return seconds === undefined ? undefined : toDays(context, Math.round(seconds / 60));
}

/** The units of a fixed-duration task are rounded to whole percentages, so they are scaled to give its work. */
function scaleUnitsToWork(element: XmlElement, assignments: DraftAssignment[]): DraftAssignment[] {
  const [work, duration] = [readSeconds(element, '@work'), readSeconds(element, '@duration')];
  const totalUnits = sumUnits(assignments.filter(({ units }) => units !== undefined));
  if (!isFixedDuration(element) || !work || !duration || totalUnits <= 0) return assignments;
  const allocatedWork = duration * totalUnits;
  if (Math.round(allocatedWork) === work) return assignments;
  const factor = work / allocatedWork;
  return assignments.map((assignment) =>
    assignment.units === undefined ? assignment : { ...assignment, units: assignment.units * factor },
  );
}

/** Old files have no `work-start`, only the earliest allowed instant. */
function readWorkStart(element: XmlElement | undefined, { workingTime }: ReadContext): Instant | undefined {
  const start = readTime(element, '@start');
  if (start === undefined || getText(element, '@type') === 'milestone') return start;
  return readTime(element, '@work-start') ?? workingTime.getStartInstant(workingTime.toOffset(start));
}

function readDates(element: XmlElement, isMilestone: boolean, context: ReadContext): Partial<DraftTask> {
  const start = readWorkStart(element, context);
  if (start === undefined) return {};
  if (isMilestone) return { start: toPickedDate(start), finish: toPickedDate(start) };
  const finish = readTime(element, '@end');
  return { start: toStoredDate(start), finish: finish === undefined ? undefined : toStoredDate(finish) };
}

function readConstraint(element: XmlElement): Partial<DraftTask> {
  const constraint = getChild(element, 'constraint');
  const name = getText(constraint, '@type');
  const constraintType = PLANNER_CONSTRAINT_TYPES.find((type) => CONSTRAINT_NAMES[type] === name);
  const time = readTime(constraint, '@time');
  return constraintType && time !== undefined ? { constraintType, constraintDate: toPickedDate(time) } : {};
}

function readProperties(element: XmlElement, { numericProperties }: ReadContext): Partial<DraftTask> {
  const values: [string, string][] = [];
  let fixedCost: number | undefined;
  for (const property of getChildren(getChild(element, 'properties'), 'property')) {
    const name = getKey(property, '@name');
    const value = getText(property, '@value');
    if (name === PRICE_PROPERTY) fixedCost = getNumber(property, '@value');
    else if (value !== undefined && !(numericProperties.has(name) && Number(value) === 0)) values.push([name, value]);
  }
  return { fixedCost, customValues: Object.fromEntries(values) };
}

function readTask({ element, outlineLevel, isSummary }: NestedTask, context: ReadContext): DraftTask {
  const isMilestone = !isSummary && getText(element, '@type') === 'milestone';
  const task: DraftTask = {
    key: getKey(element),
    name: getText(element, '@name') ?? '',
    outlineLevel,
    notes: getText(element, '@note'),
    ...readDates(element, isMilestone, context),
    ...readProperties(element, context),
  };
  // Planner keeps a constraint on a task that has become a summary, but no longer applies it.
  if (isSummary) return task;
  return {
    ...task,
    ...readConstraint(element),
    isMilestone,
    durationDays: isMilestone ? 0 : readDurationDays(element, context),
    percentComplete: getNumber(element, '@percent-complete'),
  };
}

/**
 * Planner counts a lag from a start from the earliest allowed instant, which can lie days before the work starts.
 * Where that gives another date, the lag is shortened by the difference.
 */
function convertStartLag(lagMinutes: number, predecessor: XmlElement | undefined, context: ReadContext): number {
  const start = readTime(predecessor, '@start');
  const workStart = readWorkStart(predecessor, context);
  if (start === undefined || workStart === undefined || lagMinutes === 0) return lagMinutes;
  const isSameDate = context.workingTime.countMinutes(start + lagMinutes, workStart + lagMinutes) === 0;
  return isSameDate ? lagMinutes : lagMinutes - (workStart - start);
}

function readDependency(link: XmlElement, successor: XmlElement, context: ReadContext): DraftDependency {
  const predecessorKey = getKey(link, '@predecessor-id');
  const type = parseDependencyType(getText(link, '@type') ?? '') ?? 'FS';
  const dependency = { predecessorKey, successorKey: getKey(successor), type };
  const fileMinutes = Math.round((getNumber(link, '@lag') ?? 0) / 60);
  const minutes = isLinkFromFinish(type)
    ? fileMinutes
    : convertStartLag(fileMinutes, context.elementsByKey.get(predecessorKey), context);
  if (minutes === 0) return dependency;
  return { ...dependency, lag: { unit: 'elapsed-days', value: toDays(context, minutes, true) } };
}

function listTaskProperties(root: XmlElement): XmlElement[] {
  return getChildren(root, 'properties')
    .flatMap((properties) => getChildren(properties, 'property'))
    .filter((property) => getText(property, '@owner') === 'task' && getKey(property, '@name') !== PRICE_PROPERTY);
}

function toCustomField(property: XmlElement): CustomField {
  const id = getKey(property, '@name');
  return { id, name: getText(property, '@label') ?? id, externalId: null };
}

export const readPlanner: ProjectReader = function* (bytes, { encoding }) {
  const recordNames = ['resource', 'allocation'] as const;
  const {
    root,
    records,
    tasks: nestedTasks,
  } = yield* parseNestedDocument(bytes, { linkName: 'predecessor', recordNames, encoding });
  const warnings = createReaderWarnings();
  const fileCalendars = readPlannerCalendars(root);
  const resourceElements = yield* mapRecords(records.resource, (element) => element);
  const { resources, calendars } = readPlannerResources(
    resourceElements,
    fileCalendars.map(({ calendar }) => calendar),
    warnings,
  );

  const materialKeys = new Set(resources.filter(({ type }) => type === 'material').map(({ key }) => key));
  const assignmentsByKey = new Map<string, DraftAssignment[]>();
  const readAllocation = (element: XmlElement): void => {
    const keys = { taskKey: getKey(element, '@task-id'), resourceKey: getKey(element, '@resource-id') };
    const units = (getNumber(element, '@units') ?? 100) / 100;
    const amount = materialKeys.has(keys.resourceKey) ? { quantity: units } : { units };
    addToGroup(assignmentsByKey, keys.taskKey, { ...keys, ...amount });
  };
  yield* mapRecords(records.allocation, readAllocation);

  const properties = listTaskProperties(root);
  const numericProperties = properties.filter((property) => ['int', 'float'].includes(getKey(property, '@type')));
  const context: ReadContext = {
    hoursPerDay: fileCalendars[0].hoursPerDay,
    workingTime: createDraftTime(listInheritedCalendars(calendars, calendars[0]) ?? [calendars[0]]),
    elementsByKey: new Map(nestedTasks.map(({ element }) => [getKey(element), element])),
    assignmentsByKey,
    numericProperties: new Set(numericProperties.map((property) => getKey(property, '@name'))),
  };
  const dependencies: DraftDependency[] = [];
  const readTaskAndLinks = (task: NestedTask): DraftTask => {
    const { element } = task;
    for (const link of getChildren(getChild(element, 'predecessors'), 'predecessor')) {
      dependencies.push(readDependency(link, element, context));
    }
    assignmentsByKey.set(getKey(element), scaleUnitsToWork(element, assignmentsByKey.get(getKey(element)) ?? []));
    return readTask(task, context);
  };
  const tasks = yield* mapInBatches(nestedTasks, readTaskAndLinks);

  const start = readTime(root, '@project-start');
  return {
    name: getText(root, '@name'),
    start: start === undefined ? undefined : toPickedDate(start),
    hoursPerDay: context.hoursPerDay,
    calendars,
    customFields: properties.map(toCustomField),
    tasks,
    dependencies,
    resources,
    assignments: [...assignmentsByKey.values()].flat(),
    warnings: warnings.list(),
  };
};
