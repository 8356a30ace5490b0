import { memoizeByReference } from '../memoize';
import { createDayIntervals, WEEKDAYS } from '../model/calendars';
import type { EpochDay } from './epoch-day';
import { getMidnight, getStartDay, type Instant } from './instant';
import { buildSegments, getWeeklyOffset, getWeekTable, MINUTES_PER_WEEK, type WorkingOffset } from './time-tables';
import { getDayIntervals, type WorkPattern } from './work-pattern';

export type { WorkingOffset };

/** The three conversions that the rest of `WorkingTime` follows from. Infinities convert to themselves. */
interface Conversions {
  toOffset(instant: Instant): WorkingOffset;
  /** Returns the latest instant at `offset`: in a break, when work resumes. */
  getStartInstant(offset: WorkingOffset): Instant;
  /** Returns the earliest instant at `offset`: in a break, when work stopped. */
  getFinishInstant(offset: WorkingOffset): Instant;
}

/** Converts between days, instants and working offsets on one calendar. */
export interface WorkingTime extends Conversions {
  pattern: WorkPattern;
  /** Counts the working minutes from `start` to `finish`; negative when `finish` is earlier. */
  countMinutes(start: Instant, finish: Instant): number;
  /** Returns 0 for a non-working day. */
  getDayMinutes(day: EpochDay): number;
  getDayStartOffset(day: EpochDay): WorkingOffset;
  getDayEndOffset(day: EpochDay): WorkingOffset;
  /** Returns when work starts on `day`; 08:00 on a non-working day. */
  getDayStartInstant(day: EpochDay): Instant;
  /** Returns when work ends on `day`; 17:00 on a non-working day. */
  getDayEndInstant(day: EpochDay): Instant;
  /** Returns the day shown for a start at `offset`: on a day boundary, the next working day. */
  getStartDay(offset: WorkingOffset): EpochDay;
  /** Returns the day shown for a finish at `offset`: on a day boundary, the previous working day. */
  getFinishDay(offset: WorkingOffset): EpochDay;
  /** Returns `day` if it is a working day, and otherwise the next one. */
  roundDayUp(day: EpochDay): EpochDay;
  /** Returns `day` if it is a working day, and otherwise the previous one. */
  roundDayDown(day: EpochDay): EpochDay;
}

// Hermes looks a global up on every use.
const { floor } = Math;
const { isFinite } = Number;
const NOMINAL_INTERVALS = createDayIntervals(8);

/** Returns how many of the ascending `values` are at most `limit`. */
export function countAtMost(values: readonly number[], limit: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

function createConversions(pattern: WorkPattern): Conversions {
  const weekTable = getWeekTable(pattern.week);
  const { weekMinutes, idleMinutesByOffset } = weekTable;
  const { kinds, instants, offsets, shifts } = buildSegments(pattern);
  // Consecutive conversions are usually close together, so the last segment is tried before a search.
  let index = 0;
  // Sibling tasks convert the same bound in turn.
  let lastInstant = Infinity;
  let lastOffset = Infinity;

  function toOffset(instant: Instant): WorkingOffset {
    if (instant === lastInstant) return lastOffset;
    if (!(instant > instants[index] && instant < instants[index + 1])) {
      if (!isFinite(instant)) return instant;
      index = countAtMost(instants, instant) - 1;
    }
    const kind = kinds[index];
    lastInstant = instant;
    if (kind === 'weekly') lastOffset = getWeeklyOffset(weekTable, instant) + shifts[index];
    else lastOffset = kind === 'idle' ? offsets[index] : offsets[index] + instant - instants[index];
    return lastOffset;
  }

  function getStartInstant(offset: WorkingOffset): Instant {
    if (!(offset > offsets[index] && offset < offsets[index + 1])) {
      if (!isFinite(offset)) return offset;
      index = countAtMost(offsets, offset) - 1;
    }
    if (kinds[index] === 'working') return instants[index] + offset - offsets[index];
    const weeklyOffset = offset - shifts[index];
    const weekIndex = floor(weeklyOffset / weekMinutes);
    const offsetInWeek = weeklyOffset - weekIndex * weekMinutes;
    return weekIndex * MINUTES_PER_WEEK + offsetInWeek + idleMinutesByOffset[offsetInWeek];
  }

  return { toOffset, getStartInstant, getFinishInstant: (offset) => getStartInstant(offset - 1) + 1 };
}

function createWorkingTime(pattern: WorkPattern, conversions: Conversions): WorkingTime {
  const { toOffset, getStartInstant, getFinishInstant } = conversions;
  const getDayStartOffset = (day: EpochDay): WorkingOffset => toOffset(getMidnight(day));
  function getShownIntervals(day: EpochDay): WorkPattern['week'][number] {
    const intervals = getDayIntervals(pattern, day);
    return intervals.length > 0 ? intervals : NOMINAL_INTERVALS;
  }
  return {
    toOffset,
    getStartInstant,
    getFinishInstant,
    pattern,
    countMinutes: (start, finish) => toOffset(finish) - toOffset(start),
    getDayMinutes: (day) => getDayStartOffset(day + 1) - getDayStartOffset(day),
    getDayStartOffset,
    getDayEndOffset: (day) => getDayStartOffset(day + 1),
    getDayStartInstant: (day) => getMidnight(day) + getShownIntervals(day)[0].start,
    getDayEndInstant(day) {
      const intervals = getShownIntervals(day);
      return getMidnight(day) + intervals[intervals.length - 1].end;
    },
    getStartDay: (offset) => getStartDay(getStartInstant(offset)),
    getFinishDay: (offset) => getStartDay(getStartInstant(offset - 1)),
    roundDayUp: (day) => getStartDay(getStartInstant(getDayStartOffset(day))),
    roundDayDown: (day) => getStartDay(getStartInstant(getDayStartOffset(day + 1) - 1)),
  };
}

/** `pattern` must have a working week. */
export const getWorkingTime = memoizeByReference((pattern: WorkPattern): WorkingTime =>
  createWorkingTime(pattern, createConversions(pattern)),
);

const getSameValue = (value: number): number => value;

/** 24 hours a day, every day. Its offsets are instants. */
export const ELAPSED_TIME = createWorkingTime(
  { week: WEEKDAYS.map(() => createDayIntervals(24)), dates: new Map() },
  { toOffset: getSameValue, getStartInstant: getSameValue, getFinishInstant: getSameValue },
);
