import { MAX_DAY, MIN_DAY, toEpochDay } from '../../calendar/epoch-day';
import { applyRules, hasWorkingWeek, type WorkPattern } from '../../calendar/work-pattern';
import { getWorkingTime, type WorkingTime } from '../../calendar/working-time';
import { createCalendar, normalizeIntervals } from '../../model/calendars';
import { LIMITS } from '../../model/limits';
import type { CalendarRules } from '../../model/types';

/** Leaves out the exceptions that lie outside the supported years or past the limit on their days. */
function toUsableRules(rules: CalendarRules): CalendarRules {
  let dayCount = 0;
  const exceptions = rules.exceptions.filter(({ start, finish }) => {
    const [startDay, finishDay] = [toEpochDay(start), toEpochDay(finish)];
    if (!(startDay >= MIN_DAY && finishDay >= startDay && finishDay <= MAX_DAY)) return false;
    dayCount += finishDay - startDay + 1;
    return dayCount <= LIMITS.exceptionDayCount;
  });
  return {
    ...rules,
    week: rules.week.map((intervals) => intervals && normalizeIntervals(intervals)),
    exceptions: exceptions.map((exception) => ({ ...exception, intervals: normalizeIntervals(exception.intervals) })),
  };
}

/**
 * Returns the working time of a calendar that normalization has not yet repaired, for a reader that must count on it.
 * `inheritedRules` lists the calendar and its bases, nearest first. A week with no work becomes the standard week.
 */
export function createDraftTime(inheritedRules: readonly CalendarRules[]): WorkingTime {
  const standardPattern = applyRules(createCalendar());
  const pattern = inheritedRules.reduceRight<WorkPattern>(
    (base, rules) => applyRules(toUsableRules(rules), base),
    standardPattern,
  );
  return getWorkingTime(hasWorkingWeek(pattern) ? pattern : { ...pattern, week: standardPattern.week });
}
