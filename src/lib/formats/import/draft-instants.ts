import { MAX_DAY, MIN_DAY, toEpochDay, toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../../calendar/working-time';
import { clamp } from '../../clamp';
import type { IsoDate } from '../../model/types';
import type { DraftDate } from '../shared/draft';

/** A date of a file, resolved on the project calendar. */
export interface Instant {
  day: EpochDay;
  offset: WorkingOffset;
}

function getOffset(workingTime: WorkingTime, day: EpochDay, workedMinutes: number): WorkingOffset {
  const minutes = clamp(Math.round(workedMinutes) || 0, 0, workingTime.getDayMinutes(day));
  return workingTime.getDayStartOffset(day) + minutes;
}

/** Resolves the date of a milestone, which keeps its day at either end of the working time. */
export function resolvePoint(workingTime: WorkingTime, { date, workedMinutes = 0 }: DraftDate): Instant {
  const day = toEpochDay(date);
  return { day, offset: getOffset(workingTime, day, workedMinutes) };
}

/** Resolves a start. One at the end of a day's working time belongs to the next working day. */
export function resolveStart(workingTime: WorkingTime, draftDate: DraftDate): Instant {
  const { day, offset } = resolvePoint(workingTime, draftDate);
  return { day: workingTime.getDayMinutes(day) > 0 ? workingTime.getStartDay(offset) : day, offset };
}

/** Resolves a finish. One at the start of a day's working time belongs to the previous working day. */
export function resolveFinish(workingTime: WorkingTime, { date, workedMinutes = Infinity }: DraftDate): Instant {
  const { day, offset } = resolvePoint(workingTime, { date, workedMinutes });
  return { day: workingTime.getDayMinutes(day) > 0 ? workingTime.getFinishDay(offset) : day, offset };
}

/** Returns whether `instant` lies at the end of the working time of its day. */
export function isAtDayEnd(workingTime: WorkingTime, { day, offset }: Instant): boolean {
  return offset > workingTime.getDayStartOffset(day) && offset === workingTime.getDayEndOffset(day);
}

/** Formats `day`, which moving to a working day may have taken just past the supported years. */
export function toSupportedDate(day: EpochDay): IsoDate {
  return toIsoDate(clamp(day, MIN_DAY, MAX_DAY));
}
