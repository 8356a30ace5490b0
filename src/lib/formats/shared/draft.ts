import type { Calendar, ConstraintType, DependencyType, IsoDate, ResourceType } from '../../model/types';
import type { TimeSpan } from '../../text/parse-duration';
import type { TableSummary } from './table/table-fields';

/** A date as a file stores it. */
export interface DraftDate {
  date: IsoDate;
  /**
   * The working minutes of that day that lie before the stored time: 0 at or before the start of work, the day's
   * length at or after its end. Omitted when the file has no time of day.
   */
  workedMinutes?: number;
}

export interface DraftBaseline {
  start: IsoDate;
  finish: IsoDate;
  durationDays?: number;
  cost?: number;
}

/** An omitted field is one that the file does not state. */
export interface DraftTask {
  /** The file's own identifier, which dependencies and assignments refer to. */
  key: string;
  name: string;
  /** 1 for a top-level task. With the order of the tasks, it gives the outline. */
  outlineLevel: number;
  isMilestone?: boolean;
  /** Working days. When omitted, it comes from `start` and `finish`. */
  durationDays?: number;
  /** The dates that the sender saw. */
  start?: DraftDate;
  finish?: DraftDate;
  /** True when the reader guessed at `start` or `finish`, or could not read them. They never count as matching. */
  areDatesUncertain?: boolean;
  constraintType?: ConstraintType;
  constraintDate?: DraftDate;
  deadline?: DraftDate;
  levelingDelayDays?: number;
  percentComplete?: number;
  actualStart?: DraftDate;
  actualFinish?: DraftDate;
  notes?: string;
  fixedCost?: number;
  /** The part of the task's actual cost that belongs to no assignment. */
  actualFixedCost?: number;
  baseline?: DraftBaseline;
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
  type?: ResourceType;
  maxUnits?: number;
  stdRate?: number;
  costPerUse?: number;
  materialLabel?: string;
}

export interface DraftAssignment {
  taskKey: string;
  resourceKey: string;
  units?: number;
  quantity?: number;
  costAmount?: number;
  actualCost?: number;
}

/** Something that an import skipped or changed, or that an export cannot hold. Its texts are written for users. */
export interface FileWarning {
  code: string;
  /** The headline, with the count: "3 tasks had their own calendar". */
  message: string;
  /** The consequence: "The project calendar applies instead". */
  detail: string;
  count: number;
  /** The affected tasks, resources or cells. */
  subjects: string[];
}

/**
 * What a reader found in a file, unvalidated: shared normalization repairs it and builds the project.
 * Money is in whole currency units, not minor units.
 */
export interface ProjectDraft {
  name?: string;
  start?: IsoDate;
  statusDate?: IsoDate;
  /** An ISO 4217 code. */
  currency?: string;
  calendar?: Calendar;
  tasks: DraftTask[];
  dependencies: DraftDependency[];
  resources: DraftResource[];
  assignments: DraftAssignment[];
  warnings: FileWarning[];
  /** How the columns of a CSV or xlsx file were read. */
  table?: TableSummary;
}
