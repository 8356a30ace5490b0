import { z } from 'zod';

import { MINUTES_PER_DAY } from './calendars';
import { LIMITS } from './limits';
import type { Calendar } from './types';
import { createRangeSchema, dateSchema, externalIdSchema, idSchema, nameSchema } from './value-schemas';

// The messages in this file are shown to users, beside the field that each issue's path names.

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

export const calendarRulesSchema = z.object({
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
