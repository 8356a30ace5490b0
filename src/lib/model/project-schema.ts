import { z } from 'zod';

import { findIntegrityViolation } from './project-integrity';
import { findLimitViolation } from './project-limits';
import { calendarSchema, hoursPerDaySchema, minuteOfDaySchema } from './calendar-schemas';
import {
  assignmentSchema,
  baselineSchema,
  customFieldSchema,
  historyRecordSchema,
  logEntrySchema,
  scheduleOptionsSchema,
  dependencySchema,
  resourceSchema,
} from './record-schemas';
import { taskSchema } from './task-schema';
import { currencySchema, dateSchema, storedDateSchema, idSchema, nameSchema, timestampSchema } from './value-schemas';
import { DURATION_CERTAINTIES, type Project } from './types';

/** The project's own fields, without its record lists. */
export const projectFieldsSchema = z.object({
  id: idSchema,
  originId: idSchema,
  changeStamps: z.record(z.string(), z.record(z.string(), z.number())).default({}),
  name: nameSchema,
  start: storedDateSchema,
  finishBy: storedDateSchema.nullable(),
  statusDate: dateSchema.nullable(),
  statusTime: minuteOfDaySchema,
  isStatusDateApplied: z.boolean(),
  importedStatus: z.object({ statusDate: dateSchema, statusTime: minuteOfDaySchema }).nullable().default(null),
  currency: currencySchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  hoursPerDay: hoursPerDaySchema,
  calendarId: idSchema,
  calendars: z.array(calendarSchema),
  options: scheduleOptionsSchema,
  durationCertainty: z.enum(DURATION_CERTAINTIES).default('typical'),
  customFields: z.array(customFieldSchema),
});

export const projectSchema = projectFieldsSchema
  .extend({
    tasks: z.array(taskSchema),
    dependencies: z.array(dependencySchema),
    resources: z.array(resourceSchema),
    assignments: z.array(assignmentSchema),
    baselines: z.array(baselineSchema),
    activeBaselineId: idSchema.nullable(),
    log: z.array(logEntrySchema).default([]),
    history: z.array(historyRecordSchema).default([]),
  })
  .check(({ value: project, issues }) => {
    const message = findLimitViolation(project) ?? findIntegrityViolation(project);
    if (message !== null) issues.push({ code: 'custom', message, input: project });
  }) satisfies z.ZodType<Project>;
