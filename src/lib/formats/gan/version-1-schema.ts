// The rules by which release 1.0.0 wrote its files. They are literals, and share nothing with `lib/model`, so that a
// change to the model cannot change which version 1 files are valid.
import { z } from 'zod';

const idSchema = z.string().min(1);
const nameSchema = z.string().regex(/\S/).max(255);
const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1970-01-01' && date <= '2199-12-31', 'Dates must be from 1970 to 2199');
const moneySchema = z.int().min(0);
const unitsSchema = z.number().min(0).max(100_000);
const weekdaySchema = z.int().min(0).max(6);
const hoursSchema = z.number().min(0.25).max(24);

const taskFieldsSchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  name: nameSchema,
  type: z.enum(['task', 'milestone', 'summary']),
  durationDays: z.number().min(0).max(3650),
  constraintType: z.enum(['ASAP', 'ALAP', 'SNET', 'SNLT', 'FNET', 'FNLT', 'MSO', 'MFO']),
  constraintDate: dateSchema.nullable(),
  deadline: dateSchema.nullable(),
  levelingDelayDays: z.number().min(0),
  percentComplete: z.int().min(0).max(100),
  actualStart: dateSchema.nullable(),
  actualFinish: dateSchema.nullable(),
  notes: z.string(),
});

type TaskFields = z.infer<typeof taskFieldsSchema>;

function hasFieldsOfType({ type, durationDays, actualStart, levelingDelayDays, constraintType }: TaskFields): boolean {
  if (type !== 'summary') return type === 'task' || durationDays === 0;
  const hasSummaryConstraint = ['ASAP', 'SNET', 'FNLT'].includes(constraintType);
  return hasSummaryConstraint && durationDays === 0 && actualStart === null && levelingDelayDays === 0;
}

function hasValidConstraintDate({ constraintType, constraintDate }: TaskFields): boolean {
  return ['ASAP', 'ALAP'].includes(constraintType) ? constraintDate === null : constraintDate !== null;
}

function hasValidActualDates({ percentComplete, actualStart, actualFinish }: TaskFields): boolean {
  if (actualStart === null) return percentComplete === 0 && actualFinish === null;
  return actualFinish === null ? percentComplete < 100 : percentComplete === 100 && actualFinish >= actualStart;
}

export const version1Schema = z.object({
  id: idSchema,
  originId: idSchema,
  name: nameSchema,
  start: dateSchema,
  statusDate: dateSchema.nullable(),
  isStatusDateApplied: z.boolean(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  calendar: z.object({
    workingDays: z.array(weekdaySchema).min(1),
    hoursPerDay: hoursSchema,
    weekdayHours: z.array(z.object({ weekday: weekdaySchema, hours: hoursSchema })),
    holidays: z.array(dateSchema),
    exceptions: z.array(z.object({ date: dateSchema, hours: hoursSchema })),
  }),
  tasks: z.array(
    taskFieldsSchema
      .refine(hasFieldsOfType, 'A task has a value that its type does not allow')
      .refine(hasValidConstraintDate, 'A task’s constraint does not match its date')
      .refine(hasValidActualDates, 'A task’s progress does not match its actual dates'),
  ),
  dependencies: z.array(
    z.object({
      id: idSchema,
      predecessorId: idSchema,
      successorId: idSchema,
      type: z.enum(['FS', 'SS', 'FF', 'SF']),
      lagDays: z.number().min(-365).max(365),
    }),
  ),
  resources: z.array(
    z.object({
      id: idSchema,
      name: nameSchema,
      type: z.enum(['work', 'material', 'cost']),
      maxUnits: unitsSchema,
      stdRate: moneySchema,
      costPerUse: moneySchema,
      materialLabel: nameSchema.nullable(),
    }),
  ),
  assignments: z.array(
    z.object({
      id: idSchema,
      taskId: idSchema,
      resourceId: idSchema,
      units: unitsSchema,
      quantity: z.number().min(0).max(1e9),
      costAmount: moneySchema,
      actualCost: moneySchema.nullable(),
    }),
  ),
  baseline: z
    .object({
      savedAt: z.iso.datetime(),
      tasks: z.array(
        z.object({
          taskId: idSchema,
          start: dateSchema,
          finish: dateSchema,
          durationDays: z.number().min(0),
          cost: moneySchema,
        }),
      ),
    })
    .nullable(),
});
