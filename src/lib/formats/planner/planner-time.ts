import { toEpochDay } from '../../calendar/epoch-day';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { splitClockTime, type ClockTime } from '../shared/clock/clock-time';
import { getDateValidity } from '../shared/date-validity';

// The `Z` notwithstanding, Planner shows these digits as they are in every time zone.
const PLANNER_TIME = /^\s*(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?Z?)?\s*$/;

/** Parses `20270104T080000Z` or `20270104`, to the nearest minute. */
export function parsePlannerTime(text: string | undefined): ClockTime | undefined {
  const match = PLANNER_TIME.exec(text ?? '');
  if (match === null) return undefined;
  const [, year, month, day, hour = '0', minute = '0', second = '0'] = match;
  const date = `${year}-${month}-${day}`;
  if (getDateValidity(date) === 'invalid') return undefined;
  return toEpochDay(date) * MINUTES_PER_DAY + Number(hour) * 60 + Number(minute) + Math.round(Number(second) / 60);
}

export function formatPlannerTime(time: ClockTime): string {
  const { year, month, day, hour, minute } = splitClockTime(time);
  return `${year}${month}${day}T${hour}${minute}00Z`;
}
