import type {
  Assignment,
  Baseline,
  BaselineTask,
  Calendar,
  CalendarException,
  Dependency,
  Project,
  Resource,
  Task,
} from '../../../model/types';
import { CALENDAR_LOSSES } from './calendar-losses';
import { PROJECT_LOSSES } from './project-losses';
import { RESOURCE_LOSSES } from './resource-losses';
import { TASK_LOSSES } from './task-losses';

export const FEATURE_LOSSES = { ...TASK_LOSSES, ...RESOURCE_LOSSES, ...CALENDAR_LOSSES, ...PROJECT_LOSSES };

export type ProjectFeature = keyof typeof FEATURE_LOSSES;

/** Every format holds the field. */
const ALWAYS_WRITTEN: [] = [];
/** The field is an identifier, a timestamp, a label or undo state that no date, cost or task text depends on. */
const BOOKKEEPING: [] = [];

/** For each field of `Model`, the features whose checks report its loss. */
type FieldFeatures<Model> = Record<keyof Model, readonly ProjectFeature[]>;

// A new model field does not compile until it has a row here. No format lists a new feature as supported, so every
// export reports its loss until the format's writer carries it.

const PROJECT_FIELDS: FieldFeatures<Project> = {
  id: BOOKKEEPING,
  originId: BOOKKEEPING,
  changeStamps: BOOKKEEPING,
  name: ALWAYS_WRITTEN,
  start: ['project-start'],
  finishBy: ['finish-by'],
  statusDate: ['status-date'],
  statusTime: ['status-time'],
  isStatusDateApplied: ['status-date'],
  importedStatus: BOOKKEEPING,
  currency: ['currency'],
  createdAt: BOOKKEEPING,
  updatedAt: BOOKKEEPING,
  hoursPerDay: ['hours-per-day'],
  calendarId: ALWAYS_WRITTEN,
  calendars: ['other-calendars'],
  options: ['schedule-options'],
  durationCertainty: BOOKKEEPING,
  customFields: ['custom-fields'],
  tasks: ALWAYS_WRITTEN,
  dependencies: ['parallel-links'],
  resources: ['unassigned-resources'],
  assignments: ALWAYS_WRITTEN,
  baselines: ['baseline', 'other-baselines'],
  activeBaselineId: ['other-baselines'],
  log: ['log'],
  history: ['history'],
};

const TASK_FIELDS: FieldFeatures<Task> = {
  id: BOOKKEEPING,
  parentId: ALWAYS_WRITTEN,
  name: ['control-characters'],
  type: ALWAYS_WRITTEN,
  durationDays: ALWAYS_WRITTEN,
  isElapsed: ['elapsed-durations'],
  durationRange: ['duration-ranges'],
  isStartMilestone: ['start-milestones'],
  calendarId: ['task-calendars'],
  ignoresResourceCalendars: ['ignored-resource-calendars'],
  constraintType: ['constraints', 'summary-constraints'],
  constraintDate: ['constraints', 'times-of-day'],
  secondConstraint: ['second-constraints'],
  deadline: ['deadlines'],
  pinnedDates: ['pinned-dates'],
  spanKind: ['spanning-tasks'],
  isRecurring: BOOKKEEPING,
  isActive: ['inactive-tasks'],
  levelingDelayDays: ['leveling-delays'],
  percentComplete: ALWAYS_WRITTEN,
  actualStart: ['actual-dates'],
  actualFinish: ['actual-dates'],
  remainingWork: ['remaining-work'],
  progressBeforeDone: BOOKKEEPING,
  durationBeforeSummary: BOOKKEEPING,
  fixedCost: ['fixed-costs'],
  actualFixedCost: ['actual-fixed-costs'],
  externalId: ['task-ids'],
  code: ['task-codes'],
  customValues: ['custom-fields'],
  notes: ['control-characters'],
};

const DEPENDENCY_FIELDS: FieldFeatures<Dependency> = {
  id: BOOKKEEPING,
  predecessorId: ALWAYS_WRITTEN,
  successorId: ALWAYS_WRITTEN,
  type: ALWAYS_WRITTEN,
  lagDays: ALWAYS_WRITTEN,
  isElapsed: ['elapsed-lags'],
};

const RESOURCE_FIELDS: FieldFeatures<Resource> = {
  id: BOOKKEEPING,
  name: ALWAYS_WRITTEN,
  type: ['material-resources', 'cost-resources'],
  maxUnits: ['max-units'],
  stdRate: ALWAYS_WRITTEN,
  rateUnit: ['daily-rates'],
  costPerUse: ['cost-per-use'],
  materialLabel: ['material-resources'],
  calendar: ['resource-calendars'],
  managesOwnLabor: ['own-labor'],
  externalId: ['resource-ids'],
};

const ASSIGNMENT_FIELDS: FieldFeatures<Assignment> = {
  id: BOOKKEEPING,
  taskId: ALWAYS_WRITTEN,
  resourceId: ALWAYS_WRITTEN,
  units: ALWAYS_WRITTEN,
  workHours: ['assignment-work'],
  quantity: ['material-resources'],
  costAmount: ['cost-resources'],
  actualCost: ['actual-costs'],
  externalId: BOOKKEEPING,
};

const CALENDAR_FIELDS: FieldFeatures<Calendar> = {
  id: BOOKKEEPING,
  name: BOOKKEEPING,
  baseId: ['calendar-bases'],
  week: ['working-days', 'weekday-hours', 'shifts'],
  exceptions: ['holidays', 'calendar-exceptions'],
  externalId: BOOKKEEPING,
};

const EXCEPTION_FIELDS: FieldFeatures<CalendarException> = {
  name: ['exception-names'],
  start: ['holidays', 'calendar-exceptions'],
  finish: ['holidays', 'calendar-exceptions'],
  intervals: ['exception-hours', 'shifts'],
};

const BASELINE_FIELDS: FieldFeatures<Baseline> = {
  id: BOOKKEEPING,
  name: BOOKKEEPING,
  savedAt: BOOKKEEPING,
  tasks: ['baseline'],
  externalId: BOOKKEEPING,
};

const BASELINE_TASK_FIELDS: FieldFeatures<BaselineTask> = {
  taskId: ['deleted-baseline-tasks'],
  start: ['baseline'],
  finish: ['baseline'],
  durationDays: ['baseline'],
  cost: ['baseline-costs'],
  deletedTaskName: ['deleted-baseline-tasks'],
};

/** Each feature of a model field, once, in the order in which its loss is listed. */
export const PROJECT_FEATURES: readonly ProjectFeature[] = [
  ...new Set(
    [
      TASK_FIELDS,
      DEPENDENCY_FIELDS,
      PROJECT_FIELDS,
      CALENDAR_FIELDS,
      EXCEPTION_FIELDS,
      RESOURCE_FIELDS,
      ASSIGNMENT_FIELDS,
      BASELINE_FIELDS,
      BASELINE_TASK_FIELDS,
    ].flatMap((fields) => Object.values<readonly ProjectFeature[]>(fields).flat()),
  ),
];

/** A feature that is part of another is not listed when the format lacks that other. */
export const ENCLOSING_FEATURES: Partial<Record<ProjectFeature, ProjectFeature>> = {
  'status-time': 'status-date',
  'other-baselines': 'baseline',
  'baseline-costs': 'baseline',
  'deleted-baseline-tasks': 'baseline',
  'calendar-bases': 'other-calendars',
  'exception-hours': 'calendar-exceptions',
  'exception-names': 'holidays',
};
