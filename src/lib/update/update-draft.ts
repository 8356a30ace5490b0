import { z } from 'zod';

import { toStartInstant, type Instant } from '../calendar/instant';
import { START_OF_DAY } from '../model/calendars';
import { minuteOfDaySchema } from '../model/calendar-schemas';
import { dateSchema, storedDateSchema } from '../model/value-schemas';
import { DELAY_REASONS, type IsoDate, type Project } from '../model/types';
import { getStatusInstant } from '../schedule/reference-date';

const unfinishedProgressSchema = z.object({
  percentComplete: z.number(),
  actualStart: storedDateSchema.nullable(),
  remainingWork: z
    .object({ days: z.number(), from: storedDateSchema, minFinish: storedDateSchema.optional() })
    .nullable(),
});

const answerSchema = z.discriminatedUnion('kind', [
  /** `no-progress` is "Not started" for a task that had not started. */
  z.object({ kind: z.enum(['as-planned', 'no-progress']) }),
  z.object({ kind: z.literal('days-left'), daysLeft: z.number() }),
  /** The result of the full progress form. Notes and costs are present only when it changed them. */
  z.object({
    kind: z.literal('form'),
    fields: unfinishedProgressSchema.extend({
      actualFinish: storedDateSchema.nullable(),
      progressBeforeDone: unfinishedProgressSchema.nullable(),
      actualFixedCost: z.number().nullable().optional(),
      notes: z.string().optional(),
    }),
    /** By assignment ID. */
    actualCosts: z.record(z.string(), z.number().nullable()),
  }),
]);

const explanationSchema = z.object({ reason: z.enum(DELAY_REASONS).nullable(), note: z.string() });

export const updateDraftSchema = z.object({
  /** The project's status instant when the draft was last changed. */
  baseInstant: z.number().nullable(),
  statusDate: dateSchema,
  statusTime: minuteOfDaySchema,
  /** By task ID, as is `explanations`. */
  answers: z.record(z.string(), answerSchema),
  explanations: z.record(z.string(), explanationSchema),
  /** Whether the user has accepted the default answer of every task that has none. */
  isRestAsPlanned: z.boolean(),
});

export type Answer = z.infer<typeof answerSchema>;
export type DelayExplanation = z.infer<typeof explanationSchema>;
/** An update that is not saved yet. It is stored beside the project, so that it persists after a restart. */
export type UpdateDraft = z.infer<typeof updateDraftSchema>;
export type UpdateDate = Pick<UpdateDraft, 'statusDate' | 'statusTime'>;

export const NO_EXPLANATION: DelayExplanation = { reason: null, note: '' };

export function getDraftCutoff({ statusDate, statusTime }: UpdateDate): Instant {
  return toStartInstant(statusDate) + statusTime;
}

/** Returns an empty update to the start of `today`, or to the status date when that is later. */
export function createUpdateDraft(project: Project, today: IsoDate): UpdateDraft {
  const baseInstant = getStatusInstant(project);
  const isStatusDateAhead = baseInstant !== null && baseInstant > toStartInstant(today);
  return {
    baseInstant,
    statusDate: isStatusDateAhead ? project.statusDate! : today,
    statusTime: isStatusDateAhead ? project.statusTime : START_OF_DAY,
    answers: {},
    explanations: {},
    isRestAsPlanned: false,
  };
}

/** Saving adds a history record at the cutoff of `draft`. One that was there when the draft began does not count. */
function isDraftSaved({ history }: Project, draft: UpdateDraft): boolean {
  const cutoff = getDraftCutoff(draft);
  return cutoff !== draft.baseInstant && history.some((record) => getDraftCutoff(record) >= cutoff);
}

/**
 * Returns `storedDraft` until it is saved, and then an empty draft. After any other move of the status date, it keeps
 * its answers, and its date unless that is now before the status date.
 */
export function resolveUpdateDraft(
  project: Project,
  storedDraft: UpdateDraft | undefined,
  today: IsoDate,
): UpdateDraft {
  const baseInstant = getStatusInstant(project);
  if (storedDraft?.baseInstant === baseInstant) return storedDraft;
  const emptyDraft = createUpdateDraft(project, today);
  if (storedDraft === undefined || isDraftSaved(project, storedDraft)) return emptyDraft;
  const { statusDate, statusTime } =
    getDraftCutoff(storedDraft) >= (baseInstant ?? -Infinity) ? storedDraft : emptyDraft;
  return { ...storedDraft, baseInstant, statusDate, statusTime, isRestAsPlanned: false };
}
