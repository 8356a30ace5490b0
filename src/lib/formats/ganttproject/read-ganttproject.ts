import { MAX_DAY, toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getWorkingDays, type WorkingDays } from '../../calendar/working-days';
import { addToGroup } from '../../collections';
import { mapInBatches, mapJobs, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import type { CustomField, IsoDate } from '../../model/types';
import {
  joinNotes,
  type DraftAssignment,
  type DraftBaseline,
  type DraftBaselineEntry,
  type DraftDependency,
  type DraftResource,
  type DraftTask,
} from '../shared/draft';
import { createDraftTime } from '../shared/draft-time';
import type { ProjectReader } from '../shared/format-types';
import { createReaderWarnings, type ReaderWarnings } from '../shared/reader-warnings';
import { parseDate } from '../shared/terms/parse-date';
import { getKey, parseNestedDocument, type NestedTask } from '../shared/xml/nested-tasks';
import { mapRecords, splitRecords } from '../shared/xml/split-records';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { readGanttProjectCalendar } from './ganttproject-calendar';
import { EARLIEST_START, HOURS_PER_DAY, LINK_TYPES, MILESTONE_DATE } from './ganttproject-keywords';
import { coversDayOff, toDaysOffCalendar, type Vacation } from './ganttproject-vacations';

interface ReadContext {
  workingDays: WorkingDays;
  baselineEntriesByKey: Map<string, DraftBaselineEntry[]>;
  /** The days off of each task's resources. */
  vacationsByKey: Map<string, Vacation[]>;
  /** The value of each custom property on a task that has none of its own. */
  defaultValues: [string, string][];
}

/** The start and length of a task or baseline entry. */
interface Span {
  start?: IsoDate;
  durationDays?: number;
}

// Yearly holidays are listed this far past the last start, for the work that follows it and for delays.
const EXTRA_YEAR_COUNT = 2;
const MIN_WORKING_DAYS_PER_YEAR = 200;
const RECORD_NAMES = ['resource', 'allocation', 'previous-tasks'] as const;
const ENCODED_SCHEME = /^\w+%3A/i;
const ENCODED_ASCII = /%[0-7][\dA-F]/gi;
const INDENTED_START = /^ *\r?\n {8}/;

function readDate(element: XmlElement, attribute: string): IsoDate | undefined {
  // Version 1 wrote the day first; later versions write ISO dates.
  return parseDate(getText(element, attribute) ?? '', 'dmy')?.date;
}

function readSpan(element: XmlElement): Span {
  const durationDays = getBoolean(element, '@meeting') ? 0 : getNumber(element, '@duration');
  return { start: readDate(element, '@start'), durationDays };
}

function findFinish({ start, durationDays }: Span, workingDays: WorkingDays): IsoDate | undefined {
  if (start === undefined || durationDays === undefined || durationDays < 0) return undefined;
  if (durationDays === 0) return start;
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

/** Some versions percent-encode the whole address, and write a bare scheme for a task that has none. */
function readWebLink(element: XmlElement): string | undefined {
  const address = getText(element, '@webLink')?.trim() ?? '';
  const decodedAddress = ENCODED_SCHEME.test(address) ? address.replace(ENCODED_ASCII, decodeURIComponent) : address;
  return decodedAddress.endsWith('://') ? undefined : decodedAddress;
}

function readCustomValues(element: XmlElement, { defaultValues }: ReadContext): Record<string, string> {
  const ownValues = getChildren(element, 'customproperty').map((property): [string, string] => [
    getKey(property, '@taskproperty-id'),
    getText(property, '@value') ?? '',
  ]);
  return Object.fromEntries([...defaultValues, ...ownValues]);
}

/** A cost entered manually replaces the cost of the task's resources and descendants. */
function readTotalCost(element: XmlElement): number | undefined {
  return getBoolean(element, '@cost-calculated') === false ? getNumber(element, '@cost-manual-value') : undefined;
}

function readTask({ element, outlineLevel, isSummary }: NestedTask, span: Span, context: ReadContext): DraftTask {
  const key = getKey(element);
  const finish = findFinish(span, context.workingDays);
  const task: DraftTask = {
    key,
    name: getText(element, '@name') ?? '',
    outlineLevel,
    externalId: key,
    notes: joinNotes(readNotes(element), readWebLink(element)),
    start: span.start,
    finish,
    totalCost: readTotalCost(element),
    customValues: readCustomValues(element, context),
  };
  if (isSummary) return task;

  const hasEarliestStart = getNumber(element, '@thirdDate-constraint') === EARLIEST_START;
  const earliestStart = hasEarliestStart ? readDate(element, '@thirdDate') : undefined;
  const isMilestone = span.durationDays === 0;
  const ownDate = isMilestone ? readDate(element, MILESTONE_DATE) : undefined;
  const vacations = context.vacationsByKey.get(key) ?? [];
  return {
    ...task,
    ...(ownDate && { start: ownDate, finish: ownDate }),
    ...(earliestStart && { constraintType: 'SNET', constraintDate: earliestStart }),
    isMilestone,
    isStartMilestone: isMilestone && ownDate === undefined,
    ignoresResourceCalendars: !isMilestone && finish !== undefined && coversDayOff(vacations, span.start!, finish),
    durationDays: span.durationDays,
    percentComplete: getNumber(element, '@complete'),
    baselineEntries: context.baselineEntriesByKey.get(key),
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

/** Returns the days off by resource key. A vacation's `end` is the day after it. */
function readVacations(root: XmlElement): Map<string, Vacation[]> {
  const vacationsByKey = new Map<string, Vacation[]>();
  for (const element of getChildren(getChild(root, 'vacations'), 'vacation')) {
    const [start, end] = [readDate(element, '@start'), readDate(element, '@end')];
    if (start === undefined || end === undefined) continue;
    const finish = end > start ? toIsoDate(toEpochDay(end) - 1) : start;
    addToGroup(vacationsByKey, getKey(element, '@resourceid'), { start, finish });
  }
  return vacationsByKey;
}

function readResource(element: XmlElement, vacations: Vacation[] | undefined, warnings: ReaderWarnings): DraftResource {
  const key = getKey(element);
  const name = getText(element, '@name') ?? '';
  if (getText(element, '@contacts') ?? getText(element, '@phone') ?? getChild(element, 'custom-property')) {
    warnings.add('resource-details', name);
  }
  const stdRate = getNumber(getChild(element, 'rate'), '@value');
  const rate = stdRate ? { stdRate, rateUnit: 'day' as const } : {};
  return { key, name, externalId: key, ...rate, calendar: vacations && toDaysOffCalendar(vacations) };
}

function readAllocation(element: XmlElement): DraftAssignment {
  return {
    taskKey: getKey(element, '@task-id'),
    resourceKey: getKey(element, '@resource-id'),
    units: (getNumber(element, '@load') ?? 100) / 100,
  };
}

/** Returns the baselines with the latest first, and their entries by task key. */
function* readBaselines(
  records: string[],
  workingDays: WorkingDays,
): Job<{ baselines: DraftBaseline[]; entriesByKey: Map<string, DraftBaselineEntry[]> }> {
  const baselines: DraftBaseline[] = [];
  const entriesByKey = new Map<string, DraftBaselineEntry[]>();
  function* readBaseline(markup: string, baselineKey: string): Job<void> {
    const baseline = yield* splitRecords(markup, ['previous-task']);
    baselines.unshift({ key: baselineKey, name: getText(baseline.root, '@name') ?? '' });
    yield* mapRecords(baseline.records['previous-task'], (entry) => {
      const span = readSpan(entry);
      const finish = findFinish(span, workingDays);
      if (finish === undefined) return;
      addToGroup(entriesByKey, getKey(entry), { baselineKey, ...span, start: span.start!, finish });
    });
  }
  yield* mapJobs(records, (markup, index) => readBaseline(markup, String(index)));
  return { baselines, entriesByKey };
}

function listCustomProperties(root: XmlElement): XmlElement[] {
  const properties = getChildren(getChild(getChild(root, 'tasks'), 'taskproperties'), 'taskproperty');
  return properties.filter((property) => getText(property, '@type') === 'custom');
}

function toCustomField(property: XmlElement): CustomField {
  return { id: getKey(property), name: getText(property, '@name') ?? '', externalId: null };
}

export const readGanttProject: ProjectReader = function* (bytes, { encoding }) {
  const {
    root,
    records,
    tasks: nestedTasks,
  } = yield* parseNestedDocument(bytes, { linkName: 'depend', recordNames: RECORD_NAMES, encoding });
  const warnings = createReaderWarnings();
  const spans = yield* mapInBatches(nestedTasks, ({ element }) => readSpan(element));
  const calendar = readGanttProjectCalendar(root, listPlanYears(spans));
  const workingDays = getWorkingDays(createDraftTime([calendar]));

  const vacations = readVacations(root);
  const resources = yield* mapRecords(records.resource, (element) =>
    readResource(element, vacations.get(getKey(element)), warnings),
  );
  const assignments = yield* mapRecords(records.allocation, readAllocation);
  const vacationsByKey = new Map<string, Vacation[]>();
  for (const { taskKey, resourceKey } of assignments) {
    for (const vacation of vacations.get(resourceKey) ?? []) addToGroup(vacationsByKey, taskKey, vacation);
  }
  const { baselines, entriesByKey } = yield* readBaselines(records['previous-tasks'], workingDays);

  const properties = listCustomProperties(root);
  const context: ReadContext = {
    workingDays,
    baselineEntriesByKey: entriesByKey,
    vacationsByKey,
    defaultValues: properties.map((property) => [getKey(property), getText(property, '@defaultvalue') ?? '']),
  };
  const dependencies: DraftDependency[] = [];
  const readTaskAndLinks = (task: NestedTask, index: number): DraftTask => {
    for (const link of getChildren(task.element, 'depend')) dependencies.push(readDependency(link, task.element));
    return readTask(task, spans[index], context);
  };
  return {
    name: getText(root, '@name'),
    hoursPerDay: HOURS_PER_DAY,
    calendars: [calendar],
    customFields: properties.map(toCustomField),
    baselines,
    tasks: yield* mapInBatches(nestedTasks, readTaskAndLinks),
    dependencies,
    resources,
    assignments,
    warnings: warnings.list(),
  };
};
