import type {
  Calendar,
  CalendarRules,
  ConstraintType,
  CustomField,
  DatedConstraint,
  DependencyType,
  RateUnit,
  RemainingWork,
  ResourceType,
  ScheduleOptions,
  SpanKind,
  StoredDate,
} from '../../model/types';
import type { TimeSpan } from '../../text/parse-duration';
import type { TableSummary } from './table/table-fields';

// A date in a draft is `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM`, as the file has it. Normalization turns a finish at 00:00
// into the end of the day before. An omitted field is one that the file does not state.

export interface DraftBaselineEntry {
  /** The `key` of one of `ProjectDraft.baselines`. */
  baselineKey: string;
  start: StoredDate;
  finish: StoredDate;
  durationDays?: number;
  /** For a summary, the total with its descendants. */
  cost?: number;
}

export interface DraftBaseline {
  key: string;
  name: string;
  externalId?: string;
  savedAt?: StoredDate;
}

export interface DraftTask {
  /** The file's own identifier, which dependencies and assignments refer to. */
  key: string;
  name: string;
  /** 1 for a top-level task. With the order of the tasks, it gives the outline. */
  outlineLevel: number;
  /** Set only when the file's identifier is stable between its revisions, as a UID is and a row number is not. */
  externalId?: string;
  code?: string;
  isMilestone?: boolean;
  isStartMilestone?: boolean;
  /** Days of `ProjectDraft.hoursPerDay`, or of 24 hours with `isElapsed`. When omitted, it comes from the dates. */
  durationDays?: number;
  isElapsed?: boolean;
  /** The `id` of one of `ProjectDraft.calendars`. */
  calendarId?: string;
  ignoresResourceCalendars?: boolean;
  /** The dates stored in the file. */
  start?: StoredDate;
  finish?: StoredDate;
  /** True when the reader inferred `start` or `finish`, or could not read them. They never count as matching. */
  areDatesUncertain?: boolean;
  /** Pins the task to `start` and `finish`. */
  isPinned?: boolean;
  isActive?: boolean;
  spanKind?: SpanKind;
  constraintType?: ConstraintType;
  constraintDate?: StoredDate;
  secondConstraint?: DatedConstraint;
  deadline?: StoredDate;
  levelingDelayDays?: number;
  /** The delay as the clock time that precedes `start`, in place of `levelingDelayDays`. */
  elapsedLevelingDelayMinutes?: number;
  percentComplete?: number;
  actualStart?: StoredDate;
  actualFinish?: StoredDate;
  /** Normalization drops it from a started task whose percent gives the same remainder and finish. */
  remainingWork?: RemainingWork;
  notes?: string;
  fixedCost?: number;
  /** The total stored in the file, with a summary's descendants. What rates do not explain becomes the price. */
  totalCost?: number;
  /** The part of the task's actual cost that belongs to no assignment. */
  actualFixedCost?: number;
  /** As `totalCost`, for the money spent. What no assignment explains becomes `actualFixedCost`. */
  totalActualCost?: number;
  /** By the `id` of one of `ProjectDraft.customFields`. */
  customValues?: Record<string, string>;
  baselineEntries?: DraftBaselineEntry[];
}

export type DraftLag = TimeSpan;

export interface DraftDependency {
  predecessorKey: string;
  successorKey: string;
  type: DependencyType;
  lag?: DraftLag;
}

export interface DraftResource {
  key: string;
  name: string;
  externalId?: string;
  type?: ResourceType;
  maxUnits?: number;
  /** Per `rateUnit`, by default an hour. */
  stdRate?: number;
  rateUnit?: RateUnit;
  costPerUse?: number;
  materialLabel?: string;
  /** Its `baseId` is the `id` of one of `ProjectDraft.calendars`, or null for the project's. */
  calendar?: CalendarRules;
  managesOwnLabor?: boolean;
}

export interface DraftAssignment {
  taskKey: string;
  resourceKey: string;
  externalId?: string;
  units?: number;
  /** Normalization keeps it only when it differs from units × duration. */
  workHours?: number;
  quantity?: number;
  costAmount?: number;
  actualCost?: number;
}

/** Something that an import skipped or changed, or that an export cannot hold. Its texts are written for users. */
export interface FileWarning {
  code: string;
  /** The headline, with the count: "3 resources were paid at several rates". */
  message: string;
  /** The consequence: "The standard rate is used throughout". */
  detail: string;
  count: number;
  /** The affected tasks, resources or cells. */
  subjects: string[];
}

/** One of the projects of a file. */
export interface ProjectChoice {
  /** The value for `ReadOptions.projectKey`. */
  key: string;
  name: string;
  code: string | undefined;
  taskCount: number;
}

export interface ProjectSelection {
  /** The project that was read. */
  key: string;
  choices: ProjectChoice[];
}

/**
 * What a reader found in a file, unvalidated: shared normalization repairs it and builds the project.
 * Money is in whole currency units, not minor units.
 */
export interface ProjectDraft {
  name?: string;
  start?: StoredDate;
  finishBy?: StoredDate;
  /** With no time, it means the start of that day. `T24:00` is its end. */
  statusDate?: StoredDate;
  /** An ISO 4217 code. */
  currency?: string;
  /** The fixed cost of the row that represents the whole project. */
  fixedCost?: number;
  hoursPerDay?: number;
  /** Each `id` is the file's own key. Normalization repairs intervals, missing bases and weeks with no work. */
  calendars?: Calendar[];
  /** By default, the first of `calendars`. */
  calendarId?: string;
  options?: Partial<ScheduleOptions>;
  /** Each `id` is the file's own key. */
  customFields?: CustomField[];
  /** The first that has an entry becomes the active one. */
  baselines?: DraftBaseline[];
  tasks: DraftTask[];
  dependencies: DraftDependency[];
  resources: DraftResource[];
  assignments: DraftAssignment[];
  warnings: FileWarning[];
  /** How the columns of a CSV or xlsx file were read. */
  table?: TableSummary;
  /** Set by the formats whose files can hold several projects. */
  projectSelection?: ProjectSelection;
}

/** Joins the `texts` that are not empty as paragraphs of one note. */
export function joinNotes(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join('\n\n');
}
