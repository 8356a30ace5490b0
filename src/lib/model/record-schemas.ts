import { z } from 'zod';

import { memoizeByValue } from '../memoize';
import { END_OF_DAY, MINUTES_PER_DAY } from './calendars';
import { LIMITS, YEAR_RANGE_TEXT } from './limits';
import { ASSIGNMENT_DEFAULTS, DEPENDENCY_DEFAULTS, isDatedConstraint, TASK_DEFAULTS } from './records';
import {
  CONSTRAINT_TYPES,
  DELAY_REASONS,
  DEPENDENCY_TYPES,
  LAG_CALENDARS,
  RATE_UNITS,
  RESOURCE_TYPES,
  SPAN_KINDS,
  SUMMARY_CONSTRAINT_TYPES,
  TASK_TYPES,
  type Assignment,
  type Baseline,
  type Calendar,
  type CustomField,
  type Dependency,
  type HistoryRecord,
  type LogEntry,
  type Resource,
  type ScheduleOptions,
  type StoredDate,
  type Task,
} from './types';

// The messages in this file are shown to users, beside the field that each issue's path names.

function createRangeSchema(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR');
export const nameSchema = z
  .string()
  .regex(/\S/, 'Enter a name')
  .max(LIMITS.nameLength, `A name can have up to ${LIMITS.nameLength} characters`);
export const dateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= LIMITS.minDate && date <= LIMITS.maxDate, `Dates must be ${YEAR_RANGE_TEXT}`);

const STORED_DATE = /^\d{4}-\d\d-\d\d(T(([01]\d|2[0-3]):[0-5]\d|24:00))?$/;
// Tasks share few dates, and this is the slowest check of opening a plan.
const listDateIssues = memoizeByValue((date: string) => dateSchema.safeParse(date).error?.issues ?? []);
export const storedDateSchema = z
  .string('Enter a valid date')
  .regex(STORED_DATE, { error: 'Enter a valid date', abort: true })
  .refine((date) => listDateIssues(date.slice(0, 10)).length === 0, {
    error: ({ input }) => listDateIssues(String(input).slice(0, 10))[0].message,
  });

/** A date with no time is not before any time on that date. */
function isBefore(first: StoredDate, second: StoredDate): boolean {
  return first < second.slice(0, first.length);
}

const externalIdSchema = z.string().min(1).max(LIMITS.nameLength).nullable();

const MONEY_MESSAGE = 'Enter an amount of zero or more';
const moneySchema = z.number(MONEY_MESSAGE).min(0, MONEY_MESSAGE).int('This amount is too large');
const unitsSchema = createRangeSchema(0, LIMITS.units, 'Units must be from 0 to 100,000');
const signedMoneySchema = z.number('Enter an amount').int('This amount is too large');
const durationSchema = createRangeSchema(
  0,
  LIMITS.durationDays,
  `Duration must be from 0 to ${LIMITS.durationDays} days`,
);

export const workingDaysSchema = z.array(z.int().min(0).max(6)).min(1, 'Choose at least one working day');
export const hoursPerDaySchema = createRangeSchema(
  LIMITS.minHoursPerDay,
  LIMITS.maxHoursPerDay,
  `A working day must be from ${LIMITS.minHoursPerDay} to ${LIMITS.maxHoursPerDay} hours`,
);
export const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

const intervalsSchema = z
  .array(z.object({ start: minuteOfDaySchema, end: minuteOfDaySchema }))
  .refine((intervals) => intervals.every(({ start, end }) => start < end), 'A shift must end after it starts')
  .refine(
    (intervals) => intervals.every(({ start }, index) => index === 0 || start >= intervals[index - 1].end),
    'Shifts cannot overlap',
  );

const calendarRulesSchema = z.object({
  baseId: idSchema.nullable(),
  week: z.array(intervalsSchema.nullable()).length(7),
  exceptions: z.array(
    z
      .object({
        name: z.string().max(LIMITS.nameLength, `A name can have up to ${LIMITS.nameLength} characters`),
        start: dateSchema,
        finish: dateSchema,
        intervals: intervalsSchema,
      })
      .refine(({ start, finish }) => start <= finish, {
        path: ['finish'],
        error: 'The last day cannot be before the first',
      }),
  ),
  externalId: externalIdSchema,
});

export const calendarSchema = calendarRulesSchema.extend({
  id: idSchema,
  name: nameSchema,
}) satisfies z.ZodType<Calendar>;

export const scheduleOptionsSchema = z.object({
  lagCalendar: z.enum(LAG_CALENDARS),
  retainsLogic: z.boolean(),
  constraintsOverrideLinks: z.boolean(),
  alapFloat: z.enum(['total', 'free']),
}) satisfies z.ZodType<ScheduleOptions>;

export const customFieldSchema = z.object({
  id: idSchema,
  name: nameSchema,
  externalId: externalIdSchema,
}) satisfies z.ZodType<CustomField>;

type IssueReporter = (field: keyof Task, message: string) => void;

function checkTaskType(task: Task, reportIssue: IssueReporter): void {
  if (task.type === 'milestone' && task.durationDays !== 0) reportIssue('durationDays', 'A milestone has no duration');
  if (task.type !== 'summary') return;
  if (task.durationDays !== 0) reportIssue('durationDays', 'A summary takes its duration from its tasks');
  if (task.actualStart !== null) reportIssue('percentComplete', 'A summary takes its progress from its tasks');
  if (task.levelingDelayDays !== 0) reportIssue('levelingDelayDays', 'A summary cannot have a leveling delay');
  if (task.remainingWork !== null) reportIssue('remainingWork', 'A summary takes its progress from its tasks');
  if (task.spanKind !== null) reportIssue('spanKind', 'A summary spans its tasks');
  if (task.secondConstraint !== null) reportIssue('secondConstraint', 'A summary can have one constraint');
  if (!SUMMARY_CONSTRAINT_TYPES.includes(task.constraintType)) {
    reportIssue('constraintType', 'A summary cannot have this constraint');
  }
}

function checkTaskConstraint({ constraintType, constraintDate }: Task, reportIssue: IssueReporter): void {
  if (isDatedConstraint(constraintType) === (constraintDate !== null)) return;
  reportIssue('constraintDate', constraintDate === null ? 'Choose a date' : 'This constraint takes no date');
}

function checkTaskProgress({ percentComplete, actualStart, actualFinish }: Task, reportIssue: IssueReporter): void {
  if (percentComplete > 0 && actualStart === null)
    reportIssue('actualStart', 'Work with progress needs an actual start');
  if (actualFinish === null) {
    if (percentComplete === 100) reportIssue('actualFinish', 'Finished work needs an actual finish');
  } else if (actualStart !== null && isBefore(actualFinish, actualStart)) {
    reportIssue('actualFinish', 'Actual finish cannot be earlier than actual start');
  } else if (percentComplete !== 100) {
    reportIssue('actualFinish', 'An actual finish needs 100% complete');
  }
}

const percentSchema = createRangeSchema(0, 100, 'Percent complete must be from 0 to 100').int('Enter a whole percent');
const datedConstraintSchema = z.object({
  type: z.enum(CONSTRAINT_TYPES).refine(isDatedConstraint),
  date: storedDateSchema,
});
const remainingWorkSchema = z.object({ days: durationSchema, from: storedDateSchema });
const unfinishedProgressSchema = z.object({
  percentComplete: z.int().min(0).max(99),
  actualStart: storedDateSchema.nullable(),
  remainingWork: remainingWorkSchema.nullable(),
});
const durationRangeSchema = z
  .object({ bestDays: durationSchema, worstDays: durationSchema })
  .refine(({ bestDays, worstDays }) => bestDays <= worstDays, 'The worst case cannot be shorter than the best');
const dateRangeSchema = z
  .object({ start: storedDateSchema, finish: storedDateSchema })
  .refine(({ start, finish }) => !isBefore(finish, start), 'The finish cannot be earlier than the start');

export const taskSchema = z
  .object({
    id: idSchema,
    parentId: idSchema.nullable().default(TASK_DEFAULTS.parentId),
    name: nameSchema,
    type: z.enum(TASK_TYPES).default(TASK_DEFAULTS.type),
    durationDays: durationSchema,
    isElapsed: z.boolean().default(TASK_DEFAULTS.isElapsed),
    durationRange: durationRangeSchema.nullable().default(TASK_DEFAULTS.durationRange),
    isStartMilestone: z.boolean().default(TASK_DEFAULTS.isStartMilestone),
    calendarId: idSchema.nullable().default(TASK_DEFAULTS.calendarId),
    ignoresResourceCalendars: z.boolean().default(TASK_DEFAULTS.ignoresResourceCalendars),
    constraintType: z.enum(CONSTRAINT_TYPES).default(TASK_DEFAULTS.constraintType),
    constraintDate: storedDateSchema.nullable().default(TASK_DEFAULTS.constraintDate),
    secondConstraint: datedConstraintSchema.nullable().default(TASK_DEFAULTS.secondConstraint),
    deadline: storedDateSchema.nullable().default(TASK_DEFAULTS.deadline),
    pinnedDates: dateRangeSchema.nullable().default(TASK_DEFAULTS.pinnedDates),
    spanKind: z.enum(SPAN_KINDS).nullable().default(TASK_DEFAULTS.spanKind),
    isRecurring: z.boolean().default(TASK_DEFAULTS.isRecurring),
    isActive: z.boolean().default(TASK_DEFAULTS.isActive),
    levelingDelayDays: z.number().min(0).default(TASK_DEFAULTS.levelingDelayDays),
    percentComplete: percentSchema.default(TASK_DEFAULTS.percentComplete),
    actualStart: storedDateSchema.nullable().default(TASK_DEFAULTS.actualStart),
    actualFinish: storedDateSchema.nullable().default(TASK_DEFAULTS.actualFinish),
    remainingWork: remainingWorkSchema.nullable().default(TASK_DEFAULTS.remainingWork),
    progressBeforeDone: unfinishedProgressSchema.nullable().default(TASK_DEFAULTS.progressBeforeDone),
    durationBeforeSummary: z
      .object({ durationDays: durationSchema, isElapsed: z.boolean() })
      .nullable()
      .default(TASK_DEFAULTS.durationBeforeSummary),
    fixedCost: signedMoneySchema.default(TASK_DEFAULTS.fixedCost),
    actualFixedCost: signedMoneySchema.nullable().default(TASK_DEFAULTS.actualFixedCost),
    externalId: externalIdSchema.default(TASK_DEFAULTS.externalId),
    code: nameSchema.nullable().default(TASK_DEFAULTS.code),
    customValues: z.record(idSchema, z.string().min(1)).default(TASK_DEFAULTS.customValues),
    notes: z.string().default(TASK_DEFAULTS.notes),
  })
  .check(({ value: task, issues }) => {
    const reportIssue: IssueReporter = (field, message) =>
      issues.push({ code: 'custom', path: [field], message, input: task });
    checkTaskType(task, reportIssue);
    checkTaskConstraint(task, reportIssue);
    checkTaskProgress(task, reportIssue);
  }) satisfies z.ZodType<Task>;

export const dependencySchema = z.object({
  id: idSchema,
  predecessorId: idSchema,
  successorId: idSchema,
  type: z.enum(DEPENDENCY_TYPES).default(DEPENDENCY_DEFAULTS.type),
  lagDays: createRangeSchema(
    -LIMITS.lagDays,
    LIMITS.lagDays,
    `Lag must be between −${LIMITS.lagDays} and ${LIMITS.lagDays} days`,
  ).default(DEPENDENCY_DEFAULTS.lagDays),
  isElapsed: z.boolean().default(DEPENDENCY_DEFAULTS.isElapsed),
}) satisfies z.ZodType<Dependency>;

export const resourceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(RESOURCE_TYPES),
  maxUnits: unitsSchema,
  stdRate: moneySchema,
  rateUnit: z.enum(RATE_UNITS),
  costPerUse: moneySchema,
  materialLabel: nameSchema.nullable(),
  calendar: calendarRulesSchema.nullable(),
  managesOwnLabor: z.boolean(),
  externalId: externalIdSchema,
}) satisfies z.ZodType<Resource>;

export const assignmentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  resourceId: idSchema,
  units: unitsSchema.default(ASSIGNMENT_DEFAULTS.units),
  workHours: createRangeSchema(0, LIMITS.workHours, 'Work must be from 0 to 1,000,000,000 hours')
    .nullable()
    .default(ASSIGNMENT_DEFAULTS.workHours),
  quantity: createRangeSchema(0, LIMITS.quantity, 'Quantity must be from 0 to 1,000,000,000').default(
    ASSIGNMENT_DEFAULTS.quantity,
  ),
  costAmount: moneySchema.default(ASSIGNMENT_DEFAULTS.costAmount),
  actualCost: moneySchema.nullable().default(ASSIGNMENT_DEFAULTS.actualCost),
  externalId: externalIdSchema.default(ASSIGNMENT_DEFAULTS.externalId),
}) satisfies z.ZodType<Assignment>;

export const baselineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  savedAt: timestampSchema,
  tasks: z.array(
    z.object({
      taskId: idSchema,
      start: storedDateSchema,
      finish: storedDateSchema,
      durationDays: z.number().min(0),
      cost: signedMoneySchema,
      deletedTaskName: nameSchema.optional(),
    }),
  ),
  externalId: externalIdSchema,
}) satisfies z.ZodType<Baseline>;

const lostDaysSchema = createRangeSchema(0, 100_000, 'Enter a number of days, zero or more');

export const logEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  taskId: idSchema.nullable(),
  taskName: nameSchema.nullable(),
  reason: z.enum(DELAY_REASONS).nullable(),
  note: z.string(),
  taskLostDays: lostDaysSchema,
  projectLostDays: lostDaysSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<LogEntry>;

export const historyRecordSchema = z.object({
  statusDate: dateSchema,
  statusTime: minuteOfDaySchema.default(END_OF_DAY),
  finish: dateSchema,
  milestoneDates: z.record(idSchema, storedDateSchema),
  percentComplete: z.number().min(0).max(100),
  pv: z.number(),
  ev: z.number(),
  ac: z.number(),
}) satisfies z.ZodType<HistoryRecord>;
