import { z } from 'zod';

import { LIMITS } from './limits';
import { isDatedConstraint } from './records';
import {
  CONSTRAINT_TYPES,
  DEPENDENCY_TYPES,
  RESOURCE_TYPES,
  SUMMARY_CONSTRAINT_TYPES,
  TASK_TYPES,
  type Assignment,
  type Baseline,
  type Calendar,
  type Dependency,
  type Resource,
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
  .refine((date) => date >= LIMITS.minDate && date <= LIMITS.maxDate, 'Dates must be from 1970 to 2199');

const MONEY_MESSAGE = 'Enter an amount of zero or more';
const moneySchema = z.number(MONEY_MESSAGE).min(0, MONEY_MESSAGE).int('This amount is too large');
const unitsSchema = createRangeSchema(0, 100_000, 'Units must be from 0 to 100,000');
const weekdaySchema = z.int().min(0).max(6);
const hoursSchema = createRangeSchema(0.25, 24, 'A working day must be from 0.25 to 24 hours');

export const calendarSchema = z.object({
  workingDays: z.array(weekdaySchema).min(1, 'Choose at least one working day'),
  hoursPerDay: hoursSchema,
  weekdayHours: z.array(z.object({ weekday: weekdaySchema, hours: hoursSchema })),
  holidays: z.array(dateSchema),
  exceptions: z.array(z.object({ date: dateSchema, hours: hoursSchema })),
}) satisfies z.ZodType<Calendar>;

type IssueReporter = (field: keyof Task, message: string) => void;

function checkTaskType(task: Task, reportIssue: IssueReporter): void {
  if (task.type === 'milestone' && task.durationDays !== 0) reportIssue('durationDays', 'A milestone has no duration');
  if (task.type !== 'summary') return;
  if (task.durationDays !== 0) reportIssue('durationDays', 'A summary takes its duration from its tasks');
  if (task.actualStart !== null) reportIssue('percentComplete', 'A summary takes its progress from its tasks');
  if (task.levelingDelayDays !== 0) reportIssue('levelingDelayDays', 'A summary cannot have a leveling delay');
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
  } else if (actualStart !== null && actualFinish < actualStart) {
    reportIssue('actualFinish', 'Actual finish cannot be earlier than actual start');
  } else if (percentComplete !== 100) {
    reportIssue('actualFinish', 'An actual finish needs 100% complete');
  }
}

export const taskSchema = z
  .object({
    id: idSchema,
    parentId: idSchema.nullable(),
    name: nameSchema,
    type: z.enum(TASK_TYPES),
    durationDays: createRangeSchema(0, LIMITS.durationDays, `Duration must be from 0 to ${LIMITS.durationDays} days`),
    constraintType: z.enum(CONSTRAINT_TYPES),
    constraintDate: dateSchema.nullable(),
    deadline: dateSchema.nullable(),
    levelingDelayDays: z.number().min(0),
    percentComplete: createRangeSchema(0, 100, 'Percent complete must be from 0 to 100').int('Enter a whole percent'),
    actualStart: dateSchema.nullable(),
    actualFinish: dateSchema.nullable(),
    notes: z.string(),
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
  type: z.enum(DEPENDENCY_TYPES),
  lagDays: createRangeSchema(
    -LIMITS.lagDays,
    LIMITS.lagDays,
    `Lag must be between −${LIMITS.lagDays} and ${LIMITS.lagDays} days`,
  ),
}) satisfies z.ZodType<Dependency>;

export const resourceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(RESOURCE_TYPES),
  maxUnits: unitsSchema,
  stdRate: moneySchema,
  costPerUse: moneySchema,
  materialLabel: nameSchema.nullable(),
}) satisfies z.ZodType<Resource>;

export const assignmentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  resourceId: idSchema,
  units: unitsSchema,
  quantity: createRangeSchema(0, 1e9, 'Quantity must be from 0 to 1,000,000,000'),
  costAmount: moneySchema,
  actualCost: moneySchema.nullable(),
}) satisfies z.ZodType<Assignment>;

export const baselineSchema = z.object({
  savedAt: timestampSchema,
  tasks: z.array(
    z.object({
      taskId: idSchema,
      start: dateSchema,
      finish: dateSchema,
      durationDays: z.number().min(0),
      cost: moneySchema,
    }),
  ),
}) satisfies z.ZodType<Baseline>;
