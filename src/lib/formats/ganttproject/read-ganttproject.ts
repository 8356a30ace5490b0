import { MAX_DAY, toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { mapInBatches, scaleProgress, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import type { Calendar, IsoDate } from '../../model/types';
import type { DraftAssignment, DraftBaseline, DraftDependency, DraftResource, DraftTask } from '../shared/draft';
import type { ProjectReader } from '../shared/project-reader';
import { createReaderWarnings, type ReaderWarnings } from '../shared/reader-warnings';
import { parseDate } from '../shared/terms/parse-date';
import {
  getKey,
  hasCustomValue,
  listNestedTasks,
  parseNestedDocument,
  type NestedTask,
} from '../shared/xml/nested-tasks';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { readGanttProjectCalendar } from './ganttproject-calendar';
import { EARLIEST_START, LINK_TYPES } from './ganttproject-keywords';
import { constrainClosingMilestones, redateStartedMilestones } from './started-milestones';

interface ReadContext {
  calendar: Calendar;
  warnings: ReaderWarnings;
  baselineEntriesByKey: Map<string, XmlElement>;
  /** What each task's resources cost for one day. */
  dailyCostsByKey: Map<string, number>;
}

/** The start and length of a task or baseline entry. */
interface Span {
  start?: IsoDate;
  durationDays?: number;
}

// Yearly holidays are listed this far past the last start, for the work that follows it and for delays.
const EXTRA_YEAR_COUNT = 2;
const MIN_WORKING_DAYS_PER_YEAR = 200;
const COST_TOLERANCE = 0.005;
const INDENTED_START = /^ *\r?\n {8}/;

function readDate(element: XmlElement, attribute: string): IsoDate | undefined {
  // Version 1 wrote the day first; later versions write ISO dates.
  return parseDate(getText(element, attribute) ?? '', 'dmy')?.date;
}

function readSpan(element: XmlElement): Span {
  const durationDays = getBoolean(element, '@meeting') ? 0 : getNumber(element, '@duration');
  return { start: readDate(element, '@start'), durationDays };
}

function findFinish({ start, durationDays }: Span, calendar: Calendar): IsoDate | undefined {
  if (start === undefined || durationDays === undefined || durationDays < 0) return undefined;
  if (durationDays === 0) return start;
  const workingDays = getWorkingDays(calendar);
  const finishIndex = workingDays.getIndex(toEpochDay(start)) + Math.ceil(durationDays) - 1;
  return finishIndex > workingDays.getIndex(MAX_DAY) ? undefined : toIsoDate(workingDays.getDay(finishIndex));
}

function listPlanYears(spans: Span[]): number[] {
  let firstYear = Infinity;
  let lastYear = -Infinity;
  for (const { start, durationDays = 0 } of spans) {
    if (start === undefined || start < LIMITS.minDate) continue;
    const year = parseInt(start, 10);
    firstYear = Math.min(firstYear, year);
    lastYear = Math.max(lastYear, year + Math.floor(durationDays / MIN_WORKING_DAYS_PER_YEAR) + EXTRA_YEAR_COUNT);
  }
  const yearCount = Math.max(0, Math.min(lastYear, parseInt(LIMITS.maxDate, 10)) - firstYear + 1);
  return Array.from({ length: yearCount }, (_item, index) => firstYear + index);
}

/** Some versions put the text on an indented line of its own. */
function readNotes(element: XmlElement): string {
  const notes = getText(element, 'notes') ?? '';
  return INDENTED_START.test(notes) ? notes.trim() : notes;
}

function readBaseline(entry: XmlElement | undefined, calendar: Calendar): DraftBaseline | undefined {
  if (entry === undefined) return undefined;
  const span = readSpan(entry);
  const finish = findFinish(span, calendar);
  return finish === undefined ? undefined : { start: span.start!, finish, durationDays: span.durationDays };
}

/** A cost entered by hand replaces the cost of the task's resources, so only the part above that is a fixed cost. */
function readFixedCost(element: XmlElement, durationDays: number, context: ReadContext): number | undefined {
  const manualCost = getNumber(element, '@cost-manual-value');
  if (manualCost === undefined || getBoolean(element, '@cost-calculated') !== false) return undefined;
  const fixedCost = manualCost - durationDays * (context.dailyCostsByKey.get(getKey(element)) ?? 0);
  if (fixedCost < -COST_TOLERANCE) context.warnings.add('overridden-cost', getText(element, '@name'));
  return fixedCost > COST_TOLERANCE ? fixedCost : undefined;
}

function readTask({ element, outlineLevel, isSummary }: NestedTask, span: Span, context: ReadContext): DraftTask {
  const { calendar, warnings, baselineEntriesByKey } = context;
  const key = getKey(element);
  const name = getText(element, '@name') ?? '';
  if (hasCustomValue(getChildren(element, 'customproperty'))) warnings.add('custom-field', name);
  const finish = findFinish(span, calendar);
  const isMilestone = !isSummary && span.durationDays === 0;
  // A milestone is at the start of its day.
  const workedMinutes = isMilestone ? 0 : undefined;
  const task: DraftTask = {
    key,
    name,
    outlineLevel,
    notes: readNotes(element),
    start: span.start === undefined ? undefined : { date: span.start, workedMinutes },
    finish: finish === undefined ? undefined : { date: finish, workedMinutes },
    fixedCost: readFixedCost(element, span.durationDays ?? 0, context),
  };
  if (isSummary) return task;

  const hasEarliestStart = getNumber(element, '@thirdDate-constraint') === EARLIEST_START;
  const earliestStart = hasEarliestStart ? readDate(element, '@thirdDate') : undefined;
  return {
    ...task,
    ...(earliestStart && { constraintType: 'SNET', constraintDate: { date: earliestStart } }),
    isMilestone,
    durationDays: span.durationDays,
    percentComplete: getNumber(element, '@complete'),
    baseline: readBaseline(baselineEntriesByKey.get(key), calendar),
  };
}

function readDependency(link: XmlElement, predecessor: XmlElement): DraftDependency {
  return {
    predecessorKey: getKey(predecessor),
    successorKey: getKey(link),
    type: LINK_TYPES[(getNumber(link, '@type') ?? 0) - 1] ?? 'FS',
    lag: { unit: 'days', value: getNumber(link, '@difference') ?? 0 },
  };
}

function readResources(root: XmlElement, { hoursPerDay }: Calendar, warnings: ReaderWarnings): DraftResource[] {
  const vacations = getChildren(getChild(root, 'vacations'), 'vacation');
  const absentKeys = new Set(vacations.map((vacation) => getKey(vacation, '@resourceid')));
  return getChildren(getChild(root, 'resources'), 'resource').map((element) => {
    const key = getKey(element);
    const name = getText(element, '@name') ?? '';
    if (absentKeys.has(key)) warnings.add('resource-calendar', name);
    if (getText(element, '@contacts') ?? getText(element, '@phone')) warnings.add('resource-details', name);
    const dailyRate = getNumber(getChild(element, 'rate'), '@value') ?? 0;
    return { key, name, stdRate: dailyRate / hoursPerDay };
  });
}

function readAssignments(root: XmlElement): Job<DraftAssignment[]> {
  return mapInBatches(getChildren(getChild(root, 'allocations'), 'allocation'), (element) => ({
    taskKey: getKey(element, '@task-id'),
    resourceKey: getKey(element, '@resource-id'),
    units: (getNumber(element, '@load') ?? 100) / 100,
  }));
}

function sumDailyCosts(
  assignments: DraftAssignment[],
  resources: DraftResource[],
  calendar: Calendar,
): Map<string, number> {
  const ratesByKey = new Map(resources.map(({ key, stdRate }) => [key, stdRate]));
  const dailyCosts = new Map<string, number>();
  for (const { taskKey, resourceKey, units = 1 } of assignments) {
    const dailyCost = (ratesByKey.get(resourceKey) ?? 0) * calendar.hoursPerDay * units;
    dailyCosts.set(taskKey, (dailyCosts.get(taskKey) ?? 0) + dailyCost);
  }
  return dailyCosts;
}

function indexLatestBaseline(root: XmlElement, warnings: ReaderWarnings): Map<string, XmlElement> {
  const baselines = getChildren(getChild(root, 'previous'), 'previous-tasks');
  const entries = getChildren(baselines.pop(), 'previous-task');
  for (const baseline of baselines) warnings.add('earlier-baseline', getText(baseline, '@name'));
  return new Map(entries.map((entry) => [getKey(entry), entry]));
}

export const readGanttProject: ProjectReader = function* (bytes, { encoding }) {
  const root = yield* scaleProgress(parseNestedDocument(bytes, 'depend', encoding), 0, 0.7);
  const warnings = createReaderWarnings();
  const nestedTasks = listNestedTasks(root);
  const spanJob = mapInBatches(nestedTasks, ({ element }) => readSpan(element));
  const spans = yield* scaleProgress(spanJob, 0.7, 0.8);
  const calendar = readGanttProjectCalendar(root, listPlanYears(spans), warnings);
  const resources = readResources(root, calendar, warnings);
  const assignments = yield* scaleProgress(readAssignments(root), 0.8, 0.85);

  const context: ReadContext = {
    calendar,
    warnings,
    baselineEntriesByKey: indexLatestBaseline(root, warnings),
    dailyCostsByKey: sumDailyCosts(assignments, resources, calendar),
  };
  const dependencies: DraftDependency[] = [];
  const readTaskAndLinks = (task: NestedTask, index: number): DraftTask => {
    for (const link of getChildren(task.element, 'depend')) dependencies.push(readDependency(link, task.element));
    return readTask(task, spans[index], context);
  };
  const storedTasks = yield* scaleProgress(mapInBatches(nestedTasks, readTaskAndLinks), 0.85, 1);
  const tasks = constrainClosingMilestones(redateStartedMilestones(storedTasks, dependencies, calendar));
  const name = getText(root, '@name');
  return { name, calendar, tasks, dependencies, resources, assignments, warnings: warnings.list() };
};
