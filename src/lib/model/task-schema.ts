import { z } from 'zod';

import { isDatedConstraint, isReversed, TASK_DEFAULTS } from './records';
import { CONSTRAINT_TYPES, SPAN_KINDS, SUMMARY_CONSTRAINT_TYPES, TASK_TYPES, type Task } from './types';
import {
  createRangeSchema,
  durationSchema,
  externalIdSchema,
  idSchema,
  nameSchema,
  signedMoneySchema,
  recordedDateSchema,
  storedDateSchema,
} from './value-schemas';

// The messages in this file are shown to users, beside the field that each issue's path names.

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
  } else if (actualStart !== null && isReversed(actualStart, actualFinish)) {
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
const remainingWorkSchema = z.object({
  days: durationSchema,
  from: storedDateSchema,
  minFinish: storedDateSchema.optional(),
});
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
  .refine(({ start, finish }) => !isReversed(start, finish), 'The finish cannot be earlier than the start');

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
    actualStart: recordedDateSchema.nullable().default(TASK_DEFAULTS.actualStart),
    actualFinish: recordedDateSchema.nullable().default(TASK_DEFAULTS.actualFinish),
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
