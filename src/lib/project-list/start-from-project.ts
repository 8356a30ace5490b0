import { MAX_DAY, MIN_DAY, removeTime, toEpochDay, toIsoDate, type EpochDay } from '../calendar/epoch-day';
import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { getCalendarTime } from '../calendar/project-calendars';
import { getWorkingDays } from '../calendar/working-days';
import { clamp } from '../clamp';
import { START_OF_DAY } from '../model/calendars';
import type {
  Assignment,
  Calendar,
  CalendarRules,
  CustomField,
  DateRange,
  Dependency,
  IsoDate,
  Project,
  Resource,
  StoredDate,
  Task,
} from '../model/types';

interface NewProjectFields {
  id: string;
  name: string;
  start: IsoDate;
  createdAt: string;
}

interface CopyContext extends NewProjectFields {
  shiftDate(date: StoredDate): StoredDate;
}

/** How each field of `Model` is copied. The keys are required, so a field without a rule does not compile. */
type CopyRules<Model> = {
  [Key in keyof Required<Model>]: 'keep' | ((value: Model[Key], context: CopyContext) => Model[Key]);
};

function copyRecord<Model extends object>(record: Model, rules: CopyRules<Model>, context: CopyContext): Model {
  const copy = { ...record };
  for (const key in record) {
    const rule = rules[key];
    if (typeof rule === 'function') copy[key] = rule(record[key], context);
  }
  return copy;
}

function createListRule<Model extends object>(rules: CopyRules<Model>) {
  return (records: Model[], context: CopyContext): Model[] =>
    records.map((record) => copyRecord(record, rules, context));
}

function shiftOptionalDate(date: StoredDate | null, { shiftDate }: CopyContext): StoredDate | null {
  return date === null ? null : shiftDate(date);
}

function shiftRange(range: DateRange | null, { shiftDate }: CopyContext): DateRange | null {
  if (range === null) return null;
  const start = shiftDate(range.start);
  const finish = shiftDate(range.finish);
  // Two dates can map to one day, where their times may be in descending order.
  return { start, finish: toFinishInstant(finish) < toStartInstant(start) ? removeTime(finish) : finish };
}

const CALENDAR_RULES: CopyRules<CalendarRules> = {
  baseId: 'keep',
  week: 'keep',
  // Exceptions are fixed calendar dates, so they are not shifted.
  exceptions: 'keep',
  externalId: () => null,
};

const TASK_RULES: CopyRules<Task> = {
  id: 'keep',
  parentId: 'keep',
  name: 'keep',
  type: 'keep',
  durationDays: 'keep',
  isElapsed: 'keep',
  durationRange: 'keep',
  isStartMilestone: 'keep',
  calendarId: 'keep',
  ignoresResourceCalendars: 'keep',
  constraintType: 'keep',
  constraintDate: shiftOptionalDate,
  secondConstraint: (constraint, { shiftDate }) => constraint && { ...constraint, date: shiftDate(constraint.date) },
  deadline: shiftOptionalDate,
  pinnedDates: shiftRange,
  spanKind: 'keep',
  isActive: 'keep',
  isRecurring: 'keep',
  durationBeforeSummary: 'keep',
  levelingDelayDays: 'keep',
  percentComplete: () => 0,
  actualStart: () => null,
  actualFinish: () => null,
  remainingWork: () => null,
  progressBeforeDone: () => null,
  fixedCost: 'keep',
  actualFixedCost: () => null,
  externalId: () => null,
  code: 'keep',
  customValues: 'keep',
  notes: 'keep',
};

const DEPENDENCY_RULES: CopyRules<Dependency> = {
  id: 'keep',
  predecessorId: 'keep',
  successorId: 'keep',
  type: 'keep',
  lagDays: 'keep',
  isElapsed: 'keep',
};

const RESOURCE_RULES: CopyRules<Resource> = {
  id: 'keep',
  name: 'keep',
  type: 'keep',
  maxUnits: 'keep',
  stdRate: 'keep',
  rateUnit: 'keep',
  costPerUse: 'keep',
  materialLabel: 'keep',
  calendar: (calendar, context) => calendar && copyRecord(calendar, CALENDAR_RULES, context),
  managesOwnLabor: 'keep',
  externalId: () => null,
};

const ASSIGNMENT_RULES: CopyRules<Assignment> = {
  id: 'keep',
  taskId: 'keep',
  resourceId: 'keep',
  units: 'keep',
  workHours: 'keep',
  quantity: 'keep',
  costAmount: 'keep',
  actualCost: () => null,
  externalId: () => null,
};

const PROJECT_RULES: CopyRules<Project> = {
  id: (_, { id }) => id,
  originId: (_, { id }) => id,
  changeStamps: () => ({}),
  name: (_, { name }) => name,
  start: (_, { start }) => start,
  finishBy: shiftOptionalDate,
  statusDate: () => null,
  statusTime: () => START_OF_DAY,
  isStatusDateApplied: () => true,
  importedStatus: () => null,
  currency: 'keep',
  createdAt: (_, { createdAt }) => createdAt,
  updatedAt: (_, { createdAt }) => createdAt,
  hoursPerDay: 'keep',
  calendarId: 'keep',
  calendars: createListRule<Calendar>({ ...CALENDAR_RULES, id: 'keep', name: 'keep' }),
  options: 'keep',
  durationCertainty: 'keep',
  customFields: createListRule<CustomField>({ id: 'keep', name: 'keep', externalId: () => null }),
  tasks: createListRule(TASK_RULES),
  dependencies: createListRule(DEPENDENCY_RULES),
  resources: createListRule(RESOURCE_RULES),
  assignments: createListRule(ASSIGNMENT_RULES),
  baselines: () => [],
  activeBaselineId: () => null,
  log: () => [],
  history: () => [],
};

/** Returns a function that keeps a date's time, and its distance from the project start in working days. */
function createDateShifter(source: Project, newStart: IsoDate): CopyContext['shiftDate'] {
  const { getIndex, getDay } = getWorkingDays(getCalendarTime(source));
  const indexOffset = getIndex(toEpochDay(newStart)) - getIndex(toEpochDay(source.start));

  /** A non-working day keeps its distance from the previous working day, as far as the next one allows. */
  function shiftDay(day: EpochDay): EpochDay {
    const index = getIndex(day + 1) - 1;
    return Math.min(getDay(index + indexOffset) + (day - getDay(index)), getDay(index + indexOffset + 1));
  }

  return (date) => date.replace(removeTime(date), toIsoDate(clamp(shiftDay(toEpochDay(date)), MIN_DAY, MAX_DAY)));
}

/** Returns an unstarted copy of `source` with a new origin, whose dates are shifted to `fields.start`. */
export function startFromProject(source: Project, fields: NewProjectFields): Project {
  return copyRecord(source, PROJECT_RULES, { ...fields, shiftDate: createDateShifter(source, fields.start) });
}
