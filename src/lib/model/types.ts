/** A calendar date written `YYYY-MM-DD`. It has no time zone. */
export type IsoDate = string;

/**
 * An `IsoDate`, optionally with a time: `2027-01-04T13:00`. Its date is always the day to show, so a finish at midnight
 * is written `T24:00`.
 */
export type StoredDate = string;

export const TASK_TYPES = ['task', 'milestone', 'summary'] as const;
export const CONSTRAINT_TYPES = ['ASAP', 'ALAP', 'SNET', 'SNLT', 'FNET', 'FNLT', 'MSO', 'MFO'] as const;
export const SUMMARY_CONSTRAINT_TYPES: readonly ConstraintType[] = ['ASAP', 'SNET', 'FNLT'];
export const SPAN_KINDS = ['links', 'parent'] as const;
export const DEPENDENCY_TYPES = ['FS', 'SS', 'FF', 'SF'] as const;
export const RESOURCE_TYPES = ['work', 'material', 'cost'] as const;
export const RATE_UNITS = ['hour', 'day'] as const;
export const DURATION_CERTAINTIES = ['firm', 'typical', 'rough'] as const;
export const LAG_CALENDARS = ['successor', 'predecessor', 'project', 'elapsed'] as const;
export const DELAY_REASONS = ['weather', 'materials', 'labor', 'design', 'client', 'other'] as const;

export type TaskType = (typeof TASK_TYPES)[number];
export type ConstraintType = (typeof CONSTRAINT_TYPES)[number];
export type SpanKind = (typeof SPAN_KINDS)[number];
export type DependencyType = (typeof DEPENDENCY_TYPES)[number];
export type ResourceType = (typeof RESOURCE_TYPES)[number];
export type RateUnit = (typeof RATE_UNITS)[number];
export type DurationCertainty = (typeof DURATION_CERTAINTIES)[number];
export type DelayReason = (typeof DELAY_REASONS)[number];
export type LagCalendar = (typeof LAG_CALENDARS)[number];

/** A working period, in minutes since midnight. A day's intervals are ascending and do not overlap. */
export interface TimeInterval {
  start: number;
  end: number;
}

/** Days from `start` to `finish`, both included, that differ from the week. With no intervals they are days off. */
export interface CalendarException {
  /** Can be empty. */
  name: string;
  start: IsoDate;
  finish: IsoDate;
  intervals: TimeInterval[];
}

export interface CalendarRules {
  /** The calendar that it inherits from. Null is none for a `Calendar`, and the project's for a resource. */
  baseId: string | null;
  /** Indexed by weekday; 0 is Sunday. Null inherits that weekday. */
  week: (TimeInterval[] | null)[];
  /** They override the base's. Where two overlap, the shorter applies, and of equal ones the later. */
  exceptions: CalendarException[];
  externalId: string | null;
}

export interface Calendar extends CalendarRules {
  id: string;
  name: string;
}

export interface DatedConstraint {
  type: ConstraintType;
  date: StoredDate;
}

export interface DateRange {
  start: StoredDate;
  finish: StoredDate;
}

export interface RemainingWork {
  /** In the unit of the task's duration. */
  days: number;
  /** The work runs from this or the cutoff, whichever is later. A date alone means its start. */
  from: StoredDate;
  /**
   * The work ends no earlier than this. Assignments on different calendars have different amounts left, of which `days`
   * is the least, so an update as planned records the finish of the others here.
   */
  minFinish?: StoredDate;
}

export type UnfinishedProgress = Pick<Task, 'percentComplete' | 'actualStart' | 'remainingWork'>;

export interface Task {
  id: string;
  parentId: string | null;
  name: string;
  /** `summary` exactly when the task has children. */
  type: TaskType;
  /** 0 for a milestone and for a summary, whose duration is derived. */
  durationDays: number;
  /** Whether `durationDays` counts 24-hour days, on no calendar. */
  isElapsed: boolean;
  /** The task's own best and worst case, in the unit of its duration, for Finish confidence. */
  durationRange: { bestDays: number; worstDays: number } | null;
  /** Whether a milestone lies at the next working start, rather than at the finish that drives it. */
  isStartMilestone: boolean;
  /** Null is the project's calendar. */
  calendarId: string | null;
  ignoresResourceCalendars: boolean;
  constraintType: ConstraintType;
  constraintDate: StoredDate | null;
  secondConstraint: DatedConstraint | null;
  deadline: StoredDate | null;
  /** Dates that links and constraints do not move. */
  pinnedDates: DateRange | null;
  /** What a level-of-effort task takes its dates from. Such a task drives nothing. */
  spanKind: SpanKind | null;
  /** Whether a summary's children are occurrences of one task, which its collapsed row draws instead of a bracket. */
  isRecurring: boolean;
  /** False also makes a summary's descendants inactive. */
  isActive: boolean;
  /** Working days after the start that links and constraints allow. */
  levelingDelayDays: number;
  percentComplete: number;
  actualStart: StoredDate | null;
  actualFinish: StoredDate | null;
  /** Null when the remaining work follows from `percentComplete`. */
  remainingWork: RemainingWork | null;
  /** The progress that unchecking a finished task restores. Nothing else reads it, and only a `.gan` holds it. */
  progressBeforeDone: UnfinishedProgress | null;
  /** The duration that is restored when a summary's last child is removed; null is one day. Only a `.gan` holds it. */
  durationBeforeSummary: Pick<Task, 'durationDays' | 'isElapsed'> | null;
  /** The task's own price, in minor units. A summary can have one. It is negative for a credit. */
  fixedCost: number;
  /** The money spent that belongs to no assignment. Null until entered; 0 is an entered value. */
  actualFixedCost: number | null;
  /** The identifier in the file that the task came from. */
  externalId: string | null;
  /** The user-visible code, such as an activity ID. */
  code: string | null;
  /** By `CustomField.id`. A field with no value has no entry. */
  customValues: Record<string, string>;
  notes: string;
}

export interface Dependency {
  id: string;
  predecessorId: string;
  successorId: string;
  type: DependencyType;
  lagDays: number;
  /** Whether `lagDays` counts 24-hour days, on no calendar. */
  isElapsed: boolean;
}

/** Money fields are integer minor units. */
export interface Resource {
  id: string;
  name: string;
  type: ResourceType;
  maxUnits: number;
  /** Per `rateUnit` for a work resource, per unit for a material. */
  stdRate: number;
  rateUnit: RateUnit;
  costPerUse: number;
  materialLabel: string | null;
  /** A work resource's week and days off. With null, it works whenever its task does. */
  calendar: CalendarRules | null;
  /** Such a resource is never overloaded. */
  managesOwnLabor: boolean;
  externalId: string | null;
}

/** The resource's type selects which of `units`, `quantity` and `costAmount` applies. */
export interface Assignment {
  id: string;
  taskId: string;
  resourceId: string;
  units: number;
  /** The total work of a work resource, spread evenly. With null, it is `units` × the task's duration. */
  workHours: number | null;
  quantity: number;
  costAmount: number;
  /** Null until entered; 0 is an entered value. */
  actualCost: number | null;
  externalId: string | null;
}

export interface BaselineTask {
  taskId: string;
  start: StoredDate;
  finish: StoredDate;
  durationDays: number;
  /** The task's own cost, without its descendants'. */
  cost: number;
  /** Set when the task is deleted. */
  deletedTaskName?: string;
}

export interface Baseline {
  id: string;
  name: string;
  savedAt: string;
  /** Tasks, milestones, and summaries with a price; other values are rolled up. The entry of a deleted task stays. */
  tasks: BaselineTask[];
  externalId: string | null;
}

export interface CustomField {
  id: string;
  name: string;
  externalId: string | null;
}

/** A dated note on a task or on the project, with the working days that it cost. */
export interface LogEntry {
  id: string;
  date: IsoDate;
  /** Null for the project. The entry stays when its task is deleted. */
  taskId: string | null;
  /** The name to show once the task is deleted. */
  taskName: string | null;
  reason: DelayReason | null;
  note: string;
  taskLostDays: number;
  projectLostDays: number;
  /** Decides between two copies of the entry in a merge. */
  updatedAt: string;
}

/** The state of the plan after a saved update. */
export interface HistoryRecord {
  statusDate: IsoDate;
  /** Minutes since midnight. */
  statusTime: number;
  finish: IsoDate;
  /** By task ID, for up to `LIMITS.historyMilestoneCount` milestones. */
  milestoneDates: Record<string, IsoDate>;
  percentComplete: number;
  /** In minor units. All three are 0 with no baseline. */
  pv: number;
  ev: number;
  ac: number;
  /**
   * The IDs of the finished tasks and the log entries that existed at this update and that no earlier record lists.
   * Null in a file that was saved without them.
   */
  recordedIds: string[] | null;
}

export interface ScheduleOptions {
  lagCalendar: LagCalendar;
  /** Whether the remainder of work that started out of sequence waits for its predecessors. */
  retainsLogic: boolean;
  /** Whether SNLT and FNLT move a task before its links. Otherwise they only make float negative. */
  constraintsOverrideLinks: boolean;
  /** The kind of float that an ALAP task consumes. */
  alapFloat: 'total' | 'free';
  /** Whether a finish that an FF or SF link or the cutoff holds into non-working time lies at the end of that time. */
  finishesAfterBreaks: boolean;
}

/** For each author that changed a value, the version of its latest change. */
export type VersionVector = Record<string, number>;

/** Immutable: an edit returns a new object and shares every unchanged record and array. */
export interface Project {
  id: string;
  /** Shared by every copy of a plan. */
  originId: string;
  /** Who changed each value that Merge exchanges, by the keys of `change-stamps.ts`. */
  changeStamps: Record<string, VersionVector>;
  name: string;
  start: StoredDate;
  /** A deadline on the whole project. */
  finishBy: StoredDate | null;
  statusDate: IsoDate | null;
  /** The cutoff within the status date, in minutes since midnight: `START_OF_DAY`, `END_OF_DAY` or an imported time. */
  statusTime: number;
  /** False while an imported status date is kept without moving unfinished work. */
  isStatusDateApplied: boolean;
  /** The status at which the imported file was scheduled. Its planned dates lie after it. Null for any other plan. */
  importedStatus: { statusDate: IsoDate; statusTime: number } | null;
  currency: string;
  createdAt: string;
  updatedAt: string;
  /** Converts days of duration, lag and float to working time, on every calendar. */
  hoursPerDay: number;
  calendarId: string;
  calendars: Calendar[];
  options: ScheduleOptions;
  /** How far Finish confidence varies the tasks that have no range of their own. */
  durationCertainty: DurationCertainty;
  customFields: CustomField[];
  /** In outline order: each summary is followed directly by its descendants. */
  tasks: Task[];
  dependencies: Dependency[];
  resources: Resource[];
  assignments: Assignment[];
  baselines: Baseline[];
  /** Null exactly when there is no baseline. */
  activeBaselineId: string | null;
  /** In the order of entry. */
  log: LogEntry[];
  /** Ascending, with one record for a status date. */
  history: HistoryRecord[];
}

/** Returns a new unique ID on each call. */
export type IdGenerator = () => string;
