/** The number that starts each kind of record. */
export const RECORD = {
  comment: 0,
  currency: 10,
  defaults: 11,
  dateFormat: 12,
  calendar: 20,
  calendarHours: 25,
  calendarException: 26,
  project: 30,
  resourceFieldNames: 40,
  resourceFieldNumbers: 41,
  resource: 50,
  resourceNotes: 51,
  resourceCalendar: 55,
  resourceHours: 56,
  resourceException: 57,
  taskFieldNames: 60,
  taskFieldNumbers: 61,
  task: 70,
  taskNotes: 71,
  recurrence: 72,
  assignment: 75,
} as const;

/** Each field's number, by its English name. */
export const TASK_FIELDS = {
  Name: 1,
  WBS: 2,
  'Outline Level': 3,
  Text1: 4,
  Text2: 5,
  Text3: 6,
  Text4: 7,
  Text5: 8,
  Text6: 9,
  Text7: 10,
  Text8: 11,
  Text9: 12,
  Text10: 13,
  Notes: 14,
  Work: 20,
  Cost: 30,
  'Baseline Cost': 31,
  'Actual Cost': 32,
  'Fixed Cost': 35,
  Duration: 40,
  'Baseline Duration': 41,
  'Remaining Duration': 43,
  '% Complete': 44,
  Start: 50,
  Finish: 51,
  'Early Start': 52,
  'Early Finish': 53,
  'Baseline Start': 56,
  'Baseline Finish': 57,
  'Actual Start': 58,
  'Actual Finish': 59,
  'Constraint Date': 68,
  Predecessors: 70,
  Successors: 71,
  'Resource Names': 72,
  'Unique ID Predecessors': 74,
  'Unique ID Successors': 75,
  Fixed: 80,
  Milestone: 81,
  Critical: 82,
  ID: 90,
  'Constraint Type': 91,
  Delay: 92,
  'Total Slack': 94,
  'Unique ID': 98,
  'Outline Number': 99,
  Flag10: 119,
  Summary: 120,
  Resume: 151,
} as const;

export const RESOURCE_FIELDS = {
  Name: 1,
  'Email Address': 11,
  ID: 40,
  'Max Units': 41,
  'Standard Rate': 42,
  'Cost Per Use': 44,
  'Unique ID': 49,
} as const;

export type TaskField = keyof typeof TASK_FIELDS;
export type ResourceField = keyof typeof RESOURCE_FIELDS;

export const CUSTOM_TEXT_FIELDS = (Object.keys(TASK_FIELDS) as TaskField[]).filter((field) => field.startsWith('Text'));

/** Represents a line break inside a field. */
export const LINE_BREAK = '\x7f';

/** Named in the first record of the files that this app writes. */
export const PROGRAM_NAME = 'Ganttfold';

/**
 * The first value of comment records in this app's files. `encoding` directly follows the first record and names the
 * code page. A file that has it ends with `end`.
 */
export const COMMENT_KEY = { encoding: 'Encoding', end: 'End of file' } as const;
/** In this app's files, it marks a constraint that was written only to keep the task after the status date. */
export const STATUS_DATE_FLAG: TaskField = 'Flag10';

/** Version 1 of this app marked such a constraint with this `Text1`. */
export const STATUS_DATE_MARK = 'Moved to the status date';

/** The flags of a weekday in a calendar record. */
export const DAY_FLAG = { nonWorking: '0', working: '1', inherited: '2' } as const;

/** The most working periods that a record holds for one day. */
export const MAX_INTERVAL_COUNT = 3;

export const MIN_UNIQUE_ID = 1;
