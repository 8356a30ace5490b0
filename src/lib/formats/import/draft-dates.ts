import { MAX_DAY, MIN_DAY, removeTime, toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import { toFinishInstant, toStartInstant } from '../../calendar/instant';
import type { WorkingTime } from '../../calendar/working-time';
import { clamp } from '../../clamp';
import type { IsoDate, StoredDate } from '../../model/types';
import type { DraftTask } from '../shared/draft';

/** Counts the working minutes from the start of `start` to the end of `finish`. */
export function countSpanMinutes(workingTime: WorkingTime, start: StoredDate, finish: StoredDate): number {
  return Math.max(0, workingTime.countMinutes(toStartInstant(start), toFinishInstant(finish)));
}

/** Returns whether the file describes `task` as a single instant. */
export function isPointInTime({ durationDays, isMilestone, start, finish }: DraftTask): boolean {
  const hasNoDuration = durationDays === undefined ? isMilestone === true : durationDays <= 0;
  return hasNoDuration && (start === undefined || finish === undefined || removeTime(start) >= removeTime(finish));
}

/** Formats `day`, which a calculation may have taken past the supported years. */
export function toSupportedDate(day: EpochDay): IsoDate {
  return toIsoDate(clamp(day, MIN_DAY, MAX_DAY));
}
