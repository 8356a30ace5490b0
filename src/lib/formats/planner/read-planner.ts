import { toIsoDate } from '../../calendar/epoch-day';
import { getWorkingTime } from '../../calendar/working-time';
import { mapInBatches, scaleProgress } from '../../jobs/job';
import { isLinkFromFinish } from '../../model/records';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { getClockDay, type ClockTime } from '../shared/clock/clock-time';
import type { FileClock } from '../shared/clock/file-clock';
import type { DraftAssignment, DraftDependency, DraftResource, DraftTask } from '../shared/draft';
import type { ProjectReader } from '../shared/project-reader';
import { createReaderWarnings, type ReaderWarnings } from '../shared/reader-warnings';
import { parseDependencyType } from '../shared/terms/keywords';
import {
  getKey,
  hasCustomValue,
  listNestedTasks,
  parseNestedDocument,
  type NestedTask,
} from '../shared/xml/nested-tasks';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { readPlannerCalendar } from './planner-calendar';
import { CONSTRAINT_NAMES, MATERIAL_RESOURCE, PLANNER_CONSTRAINT_TYPES } from './planner-keywords';
import { parsePlannerTime } from './planner-time';

interface ReadContext extends FileClock {
  warnings: ReaderWarnings;
  elementsByKey: Map<string, XmlElement>;
  /** The sum of each task's allocations; 1 is full time. */
  unitsByKey: Map<string, number>;
}

// A century. A longer lag is out of range for the importer, and could not be converted to a date.
const MAX_LAG_MINUTES = 36_500 * MINUTES_PER_DAY;

function readTime(element: XmlElement | undefined, attribute: string): ClockTime | undefined {
  return parsePlannerTime(getText(element, attribute));
}

function readSeconds(element: XmlElement, attribute: string): number | undefined {
  const seconds = getNumber(element, attribute);
  return seconds !== undefined && seconds >= 0 ? seconds : undefined;
}

function readDurationDays(element: XmlElement, { calendar, unitsByKey }: ReadContext): number | undefined {
  const work = readSeconds(element, '@work');
  const duration = readSeconds(element, '@duration');
  const seconds =
    getText(element, '@scheduling') === 'fixed-duration' || work === undefined
      ? (duration ?? work)
      : work / (unitsByKey.get(getKey(element)) || 1);
  return seconds === undefined ? undefined : getWorkingTime(calendar).toDays(Math.round(seconds / 60));
}

function readDates(element: XmlElement, isMilestone: boolean, { clock }: ReadContext): Partial<DraftTask> {
  const earliestStart = readTime(element, '@start');
  if (earliestStart === undefined) return {};
  if (isMilestone) return { start: clock.toDraftDate(earliestStart), finish: clock.toDraftDate(earliestStart) };
  const start = readTime(element, '@work-start') ?? clock.getStartTime(clock.toOffset(earliestStart));
  const finish = readTime(element, '@end');
  return { start: clock.toDraftDate(start), finish: finish === undefined ? undefined : clock.toDraftFinish(finish) };
}

function readConstraint(element: XmlElement, { clock }: ReadContext): Partial<DraftTask> {
  const constraint = getChild(element, 'constraint');
  const name = getText(constraint, '@type');
  const constraintType = PLANNER_CONSTRAINT_TYPES.find((type) => CONSTRAINT_NAMES[type] === name);
  const time = readTime(constraint, '@time');
  return constraintType && time !== undefined ? { constraintType, constraintDate: clock.toDraftDate(time) } : {};
}

function readTask({ element, outlineLevel, isSummary }: NestedTask, context: ReadContext): DraftTask {
  const name = getText(element, '@name') ?? '';
  const isMilestone = !isSummary && getText(element, '@type') === 'milestone';
  const properties = getChildren(getChild(element, 'properties'), 'property');
  if (hasCustomValue(properties)) context.warnings.add('custom-field', name);
  const task: DraftTask = {
    key: getKey(element),
    name,
    outlineLevel,
    notes: getText(element, '@note'),
    ...readDates(element, isMilestone, context),
  };
  // Planner keeps a constraint on a task that has become a summary, but no longer applies it.
  if (isSummary) return task;
  return {
    ...task,
    ...readConstraint(element, context),
    isMilestone,
    durationDays: isMilestone ? 0 : readDurationDays(element, context),
    percentComplete: getNumber(element, '@percent-complete'),
  };
}

/**
 * A lag is elapsed time from the predecessor's `end`, or from its `start`, which can lie days before the start that the
 * draft holds. So it is converted here, with the file's times of day.
 */
function readDependency(link: XmlElement, successor: XmlElement, context: ReadContext): DraftDependency {
  const { calendar, clock, elementsByKey, warnings } = context;
  const predecessorKey = getKey(link, '@predecessor-id');
  const type = parseDependencyType(getText(link, '@type') ?? '') ?? 'FS';
  const dependency = { predecessorKey, successorKey: getKey(successor), type };
  const elapsedMinutes = Math.round((getNumber(link, '@lag') ?? 0) / 60);
  if (elapsedMinutes === 0) return dependency;

  const origin = readTime(elementsByKey.get(predecessorKey), isLinkFromFinish(type) ? '@end' : '@start');
  if (origin === undefined || Math.abs(elapsedMinutes) > MAX_LAG_MINUTES) {
    return { ...dependency, lag: { unit: 'elapsed-days', value: elapsedMinutes / MINUTES_PER_DAY } };
  }
  warnings.add('elapsed-lag', getText(successor, '@name'));
  const workingMinutes = clock.toOffset(origin + elapsedMinutes) - clock.toOffset(origin);
  return { ...dependency, lag: { unit: 'days', value: getWorkingTime(calendar).toDays(workingMinutes) } };
}

function readResource(element: XmlElement, root: XmlElement, warnings: ReaderWarnings): DraftResource {
  const name = getText(element, '@name') ?? '';
  const calendarId = getNumber(element, '@calendar');
  if (calendarId && calendarId !== getNumber(root, '@calendar')) warnings.add('resource-calendar', name);
  if (getText(element, '@email') ?? getText(element, '@note')) warnings.add('resource-details', name);
  const type = getNumber(element, '@type') === MATERIAL_RESOURCE ? 'material' : 'work';
  return { key: getKey(element), name, type, stdRate: getNumber(element, '@std-rate') };
}

export const readPlanner: ProjectReader = function* (bytes, { encoding }) {
  const root = yield* scaleProgress(parseNestedDocument(bytes, 'predecessor', encoding), 0, 0.7);
  const warnings = createReaderWarnings();
  const { calendar, clock } = readPlannerCalendar(root, warnings);
  const resources = getChildren(getChild(root, 'resources'), 'resource').map((element) =>
    readResource(element, root, warnings),
  );
  const materialKeys = new Set(resources.filter(({ type }) => type === 'material').map(({ key }) => key));

  const unitsByKey = new Map<string, number>();
  const readAllocation = (element: XmlElement): DraftAssignment => {
    const taskKey = getKey(element, '@task-id');
    const resourceKey = getKey(element, '@resource-id');
    const units = (getNumber(element, '@units') ?? 100) / 100;
    unitsByKey.set(taskKey, (unitsByKey.get(taskKey) ?? 0) + units);
    return materialKeys.has(resourceKey) ? { taskKey, resourceKey, quantity: units } : { taskKey, resourceKey, units };
  };
  const allocations = getChildren(getChild(root, 'allocations'), 'allocation');
  const assignments = yield* scaleProgress(mapInBatches(allocations, readAllocation), 0.7, 0.75);

  const nestedTasks = listNestedTasks(root);
  const elementsByKey = new Map(nestedTasks.map(({ element }) => [getKey(element), element]));
  const context: ReadContext = { calendar, clock, warnings, elementsByKey, unitsByKey };
  const dependencies: DraftDependency[] = [];
  const readTaskAndLinks = (task: NestedTask): DraftTask => {
    for (const link of getChildren(getChild(task.element, 'predecessors'), 'predecessor')) {
      dependencies.push(readDependency(link, task.element, context));
    }
    return readTask(task, context);
  };
  const tasks = yield* scaleProgress(mapInBatches(nestedTasks, readTaskAndLinks), 0.75, 1);

  const startTime = readTime(root, '@project-start');
  const start = startTime === undefined ? undefined : toIsoDate(getClockDay(startTime));
  const name = getText(root, '@name');
  return { name, start, calendar, tasks, dependencies, resources, assignments, warnings: warnings.list() };
};
