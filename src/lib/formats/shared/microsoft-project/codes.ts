import { MINUTES_PER_DAY } from '../../../model/calendars';
import type { ConstraintType, DependencyType, ResourceType, StoredDate } from '../../../model/types';

// Each list is indexed by Microsoft Project's code.
export const CONSTRAINT_TYPE_CODES: ConstraintType[] = ['ASAP', 'ALAP', 'MSO', 'MFO', 'SNET', 'SNLT', 'FNET', 'FNLT'];
export const DEPENDENCY_TYPE_CODES: DependencyType[] = ['FF', 'FS', 'SF', 'SS'];
export const RESOURCE_TYPE_CODES: ResourceType[] = ['material', 'work', 'cost'];

export const DURATION_FORMAT = { days: 7, elapsedDays: 8, percent: 19, elapsedPercent: 20 };
export const RATE_FORMAT = { perHour: 2, perDay: 3, perUnit: 8 };
export const LAST_BASELINE_NUMBER = 10;
/** Lags, slack and delays are stored in tenths of a minute. */
export const TENTHS_PER_MINUTE = 10;

const ESTIMATED_FLAG = 32;
const ELAPSED_FORMATS = [4, 6, 8, 10, 12];
const DEFAULT_MINUTES_PER_DAY = 480;

/** Returns what a duration or lag in `format` counts. */
export function getFormatUnit(format: number = DURATION_FORMAT.days): 'working' | 'elapsed' | 'percent' {
  const code = format % ESTIMATED_FLAG;
  if (code === DURATION_FORMAT.percent || code === DURATION_FORMAT.elapsedPercent) return 'percent';
  return ELAPSED_FORMATS.includes(code) ? 'elapsed' : 'working';
}

/** Returns a stored lag as minutes or, for a percent `lagFormat`, as a percentage. */
export function toLag(storedLag: number | undefined, lagFormat: number | undefined): number {
  return (storedLag ?? 0) / (getFormatUnit(lagFormat) === 'percent' ? 1 : TENTHS_PER_MINUTE);
}

/** Project cannot store 24:00 on its own day, so where the day matters its last minute represents that. */
export function resolveLastMinute(date: StoredDate | undefined): StoredDate | undefined {
  return date?.replace('T23:59', 'T24:00');
}

/** Returns `minutesPerDay`, or Project's default when it is missing or cannot be a day. */
export function resolveMinutesPerDay(minutesPerDay = 0): number {
  return minutesPerDay >= 15 && minutesPerDay <= MINUTES_PER_DAY ? minutesPerDay : DEFAULT_MINUTES_PER_DAY;
}
