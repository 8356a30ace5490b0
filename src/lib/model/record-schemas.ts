import { z } from 'zod';

import { calendarRulesSchema, minuteOfDaySchema } from './calendar-schemas';
import { END_OF_DAY } from './calendars';
import { formatLimit, LIMITS } from './limits';
import { ASSIGNMENT_DEFAULTS, DEPENDENCY_DEFAULTS } from './records';
import {
  DELAY_REASONS,
  DEPENDENCY_TYPES,
  LAG_CALENDARS,
  RATE_UNITS,
  RESOURCE_TYPES,
  type Assignment,
  type Baseline,
  type CustomField,
  type Dependency,
  type HistoryRecord,
  type LogEntry,
  type Resource,
  type ScheduleOptions,
} from './types';
import {
  createRangeSchema,
  dateSchema,
  externalIdSchema,
  idSchema,
  moneySchema,
  nameSchema,
  signedMoneySchema,
  recordedDateSchema,
  storedDateSchema,
  timestampSchema,
  unitsSchema,
} from './value-schemas';

// The messages in this file are shown to users, beside the field that each issue's path names.

export const scheduleOptionsSchema = z
  .object({
    lagCalendar: z.enum(LAG_CALENDARS),
    retainsLogic: z.boolean(),
    constraintsOverrideLinks: z.boolean(),
    alapFloat: z.enum(['total', 'free']),
    finishesAfterBreaks: z.boolean().optional(),
  })
  // A file without `finishesAfterBreaks` was scheduled by that rule exactly when its links override constraints.
  .transform((options) => ({
    ...options,
    finishesAfterBreaks: options.finishesAfterBreaks ?? !options.constraintsOverrideLinks,
  })) satisfies z.ZodType<ScheduleOptions>;

export const customFieldSchema = z.object({
  id: idSchema,
  name: nameSchema,
  externalId: externalIdSchema,
}) satisfies z.ZodType<CustomField>;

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
  workHours: createRangeSchema(0, LIMITS.workHours, `Work must be from 0 to ${formatLimit(LIMITS.workHours)} hours`)
    .nullable()
    .default(ASSIGNMENT_DEFAULTS.workHours),
  quantity: createRangeSchema(0, LIMITS.quantity, `Quantity must be from 0 to ${formatLimit(LIMITS.quantity)}`).default(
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
      start: recordedDateSchema,
      finish: recordedDateSchema,
      durationDays: z.number().min(0),
      cost: signedMoneySchema,
      deletedTaskName: nameSchema.optional(),
    }),
  ),
  externalId: externalIdSchema,
}) satisfies z.ZodType<Baseline>;

const lostDaysSchema = createRangeSchema(0, LIMITS.lostDays, 'Enter a number of days, zero or more');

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
  recordedIds: z.array(idSchema).nullable().default(null),
}) satisfies z.ZodType<HistoryRecord>;
