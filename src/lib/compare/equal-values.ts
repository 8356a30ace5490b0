import { removeTime } from '../calendar/epoch-day';

const DATE_WITH_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

function isDateOf(date: string, dateWithTime: string): boolean {
  return DATE_WITH_TIME.test(dateWithTime) && removeTime(dateWithTime) === date;
}

/** Compares plain data by value. A date with no time equals any time on that date, which is how files write it. */
export function isEquivalentValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first === 'string' && typeof second === 'string')
    return isDateOf(first, second) || isDateOf(second, first);
  if (typeof first !== 'object' || typeof second !== 'object' || first === null || second === null) return false;
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) => isEquivalentValue(value, (second as Record<string, unknown>)[key]))
  );
}
