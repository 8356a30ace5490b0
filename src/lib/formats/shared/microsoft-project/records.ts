import type { StoredDate, TimeInterval } from '../../../model/types';

// What a Microsoft Project file stores, whatever its encoding. A reader fills these in with no interpretation, and
// `buildDraft` interprets them. Codes are Project's own, as `codes.ts` lists them. Money is in whole currency
// units, and durations, work and lags are in minutes. An omitted field is one that the file does not state.

export interface WeekRecord {
  /** Indexed by weekday; 0 is Sunday. A missing entry is inherited, and `default` works at the default times. */
  week: (TimeInterval[] | 'default' | undefined)[];
}

export interface PeriodRecord {
  name?: string;
  /** Both days are included. */
  fromDate?: StoredDate;
  toDate?: StoredDate;
}

export interface RecurrenceRecord {
  /** 1 or 7 daily, 2 and 3 yearly by date and position, 4 and 5 monthly likewise, 6 weekly, 8 on weekdays. */
  type?: number;
  /** Every how many days, weeks or months. */
  period?: number;
  /** Bit 0 is Sunday. */
  weekdayBits?: number;
  /** 0 is January. */
  month?: number;
  monthDay?: number;
  /** 0 day, 1 weekday, 2 weekend day, 3 to 9 Sunday to Saturday. */
  monthItem?: number;
  /** 0 to 3 first to fourth, 4 last. */
  monthPosition?: number;
}

export interface ExceptionRecord extends PeriodRecord {
  /** Empty for days off. */
  intervals: TimeInterval[] | 'default';
  recurrence?: RecurrenceRecord;
}

export type WorkWeekRecord = PeriodRecord & WeekRecord;

export interface CalendarRecord extends WeekRecord {
  uid: number;
  name?: string;
  /** Omitted for a base calendar. */
  baseUid?: number;
  exceptions: ExceptionRecord[];
  workWeeks: WorkWeekRecord[];
}

export interface LinkRecord {
  predecessorUid: string;
  type?: number;
  /** A percentage for a percent `lagFormat`. */
  lag?: number;
  lagFormat?: number;
}

export interface BaselineRecord {
  /** 0 for the main baseline, up to 10. */
  number: number;
  start?: StoredDate;
  finish?: StoredDate;
  durationMinutes?: number;
  durationFormat?: number;
  cost?: number;
}

export interface CustomFieldRecord {
  /** Such as 188743731 for Text1. */
  fieldId: number;
  name?: string;
  alias?: string;
}

export interface CustomValueRecord {
  fieldId: number;
  /** As MSPDI writes it: a cost in hundredths, a flag as 0 or 1, a duration or date in ISO 8601. */
  value: string;
}

/** Includes the row that represents the project, and blank rows. */
export interface TaskRecord {
  uid?: string;
  id?: number;
  name?: string;
  isNull?: boolean;
  outlineLevel?: number;
  wbs?: string;
  isSummary?: boolean;
  isMilestone?: boolean;
  isManual?: boolean;
  isActive?: boolean;
  /** A task of another project, or a whole inserted project. */
  isExternal?: boolean;
  start?: StoredDate;
  finish?: StoredDate;
  durationMinutes?: number;
  durationFormat?: number;
  calendarUid?: number;
  ignoresResourceCalendar?: boolean;
  constraintType?: number;
  constraintDate?: StoredDate;
  deadline?: StoredDate;
  /** In elapsed minutes. */
  levelingDelayMinutes?: number;
  percentComplete?: number;
  actualStart?: StoredDate;
  actualFinish?: StoredDate;
  remainingMinutes?: number;
  stop?: StoredDate;
  resume?: StoredDate;
  fixedCost?: number;
  /** The totals, with the task's assignments and descendants. */
  cost?: number;
  actualCost?: number;
  notes?: string;
  links: LinkRecord[];
  baselines: BaselineRecord[];
  customValues: CustomValueRecord[];
}

export interface ResourceRecord {
  uid?: number;
  name?: string;
  isNull?: boolean;
  /** 0 material, 1 work, 2 cost. */
  type?: number;
  maxUnits?: number;
  /** Per hour or per unit of material, whatever `standardRateFormat` shows it in. */
  standardRate?: number;
  standardRateFormat?: number;
  /** Whether its rate tables hold more than one rate. */
  hasSeveralRates?: boolean;
  /** Whether it has notes or an email address. */
  hasDetails?: boolean;
  costPerUse?: number;
  materialLabel?: string;
  calendarUid?: number;
}

export interface AssignmentRecord {
  uid?: string;
  taskUid: string;
  resourceUid?: number;
  /** 1 is 100%. */
  units?: number;
  workMinutes?: number;
  cost?: number;
  actualCost?: number;
}

export interface ProjectRecords {
  title?: string;
  name?: string;
  start?: StoredDate;
  statusDate?: StoredDate;
  isScheduledFromStart?: boolean;
  currencyCode?: string;
  currencySymbol?: string;
  minutesPerDay?: number;
  calendarUid?: number;
  /** False when Project calculates actual costs, and stores 0 wherever there is none yet. */
  areActualCostsEntered?: boolean;
  calendars: CalendarRecord[];
  customFields: CustomFieldRecord[];
  /** In row order. */
  tasks: TaskRecord[];
  resources: ResourceRecord[];
  assignments: AssignmentRecord[];
}
