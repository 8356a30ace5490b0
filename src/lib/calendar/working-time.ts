import { memoizeByReference } from '../memoize';
import { createDayIntervals, WEEKDAYS } from '../model/calendars';
import type { EpochDay } from './epoch-day';
import { getMidnight, getStartDay, type Instant } from './instant';
import { createBoundSearch } from './sorted-search';
import { buildSegments, getWeekTable, MINUTES_PER_WEEK, type WorkingOffset } from './time-tables';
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
  /** `toOffset`, memoized for the last `instant`. It suits a bound that many tasks share, such as the project start. */
  toMemoizedOffset(instant: Instant): WorkingOffset;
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
const NOMINAL_INTERVALS = createDayIntervals(8);

function createConversions(pattern: WorkPattern): Conversions {
  const { weekMinutes, offsetByMinute, minuteByOffset } = getWeekTable(pattern.week);
  const { kinds, instants, offsets, shifts } = buildSegments(pattern);
  const findSegmentByInstant = createBoundSearch(instants);
  const findSegmentByOffset = createBoundSearch(offsets);
  // The segment of the last conversion. Consecutive ones are usually close together, so it is tried before a search.
  let kind = kinds[0];
  let shift = 0;
  let startInstant = 0;
  let endInstant = 0;
  let startOffset = 0;
  let endOffset = 0;

  function selectSegment(index: number): void {
    kind = kinds[index];
    shift = shifts[index];
    startInstant = instants[index];
    endInstant = instants[index + 1];
    startOffset = offsets[index];
    endOffset = offsets[index + 1];
  }

  function toOffset(instant: Instant): WorkingOffset {
    if (instant <= startInstant || instant >= endInstant) {
      if (instant === Infinity || instant === -Infinity) return instant;
      selectSegment(findSegmentByInstant(instant));
    }
    if (kind !== 'weekly') return kind === 'idle' ? startOffset : startOffset + instant - startInstant;
    // `getWeeklyOffset` of time-tables.ts, inlined because each link between calendars runs it.
    const weekIndex = floor(instant / MINUTES_PER_WEEK);
    return weekIndex * weekMinutes + offsetByMinute[instant - weekIndex * MINUTES_PER_WEEK] + shift;
  }

  function getStartInstant(offset: WorkingOffset): Instant {
    if (offset <= startOffset || offset >= endOffset) {
      if (offset === Infinity || offset === -Infinity) return offset;
      selectSegment(findSegmentByOffset(offset));
    }
    if (kind === 'working') return startInstant + offset - startOffset;
    const weeklyOffset = offset - shift;
    const weekIndex = floor(weeklyOffset / weekMinutes);
    return weekIndex * MINUTES_PER_WEEK + minuteByOffset[weeklyOffset - weekIndex * weekMinutes];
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
  let lastInstant = Infinity;
  let lastOffset = Infinity;
  return {
    toOffset,
    toMemoizedOffset(instant) {
      if (instant !== lastInstant) {
        lastInstant = instant;
        lastOffset = toOffset(instant);
      }
      return lastOffset;
    },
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
