import { hasTime, toEpochDay } from '../calendar/epoch-day';
import { getStartDay, toFinishInstant, type Instant } from '../calendar/instant';
import type { StoredDate } from '../model/types';
import type { Extent } from '../schedule/types';

/** Returns whether work with the dates `span` should be finished by `cutoffInstant`. A milestone at it is not due yet. */
export function isDueBy({ startInstant, finishInstant, finishDay }: Extent, cutoffInstant: Instant): boolean {
  return finishDay < getStartDay(cutoffInstant) || (startInstant < cutoffInstant && finishInstant <= cutoffInstant);
}

/** Returns whether `span` ends after the time of `date` or, when that has none, after its day. */
export function isFinishAfter(span: Pick<Extent, 'finishInstant' | 'finishDay'>, date: StoredDate): boolean {
  return hasTime(date) ? span.finishInstant > toFinishInstant(date) : span.finishDay > toEpochDay(date);
}
