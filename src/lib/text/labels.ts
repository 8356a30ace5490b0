import { formatMinuteOfDay } from '../calendar/instant';
import { END_OF_DAY, START_OF_DAY } from '../model/calendars';
import type { ConstraintType, DependencyType, TimeInterval } from '../model/types';

export const CONSTRAINT_LABELS: Record<ConstraintType, string> = {
  ASAP: 'As soon as possible',
  ALAP: 'As late as possible',
  SNET: 'Start no earlier than',
  SNLT: 'Start no later than',
  FNET: 'Finish no earlier than',
  FNLT: 'Finish no later than',
  MSO: 'Must start on',
  MFO: 'Must finish on',
};

export const DEPENDENCY_LABELS: Record<DependencyType, string> = {
  FS: 'Finish to start',
  SS: 'Start to start',
  FF: 'Finish to finish',
  SF: 'Start to finish',
};

/** Returns "start of day", "end of day" or an imported time such as "13:00". */
export function describeStatusTime(statusTime: number): string {
  if (statusTime === START_OF_DAY) return 'start of day';
  return statusTime === END_OF_DAY ? 'end of day' : formatMinuteOfDay(statusTime);
}

/** Returns "08:00–12:00, 13:00–17:00". */
export function formatShifts(intervals: readonly TimeInterval[]): string {
  return intervals.map(({ start, end }) => `${formatMinuteOfDay(start)}–${formatMinuteOfDay(end)}`).join(', ');
}
