import { groupBy } from '../../collections';
import { countIntervalMinutes, normalizeIntervals, WEEKDAYS } from '../../model/calendars';
import { LIMITS } from '../../model/limits';
import type { Calendar } from '../../model/types';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { indexById, type P6Activity, type P6File } from './p6-records';

const TIME_OF_DAY = /^\s*(\d\d?):(\d\d)/;
const DEFAULT_HOURS_PER_DAY = 8;
/** What P6 works on a calendar that has no week, even one with a base: Monday to Friday, 08:00 to 16:00. */
const DEFAULT_WEEK = WEEKDAYS.map((weekday) => (weekday >= 1 && weekday <= 5 ? [{ start: 8 * 60, end: 16 * 60 }] : []));

export function parseMinuteOfDay(text = ''): number | undefined {
  const match = TIME_OF_DAY.exec(text);
  return match === null ? undefined : Number(match[1]) * 60 + Number(match[2]);
}

/** Returns the calendar of the file that most of `activities` use. */
export function findMostUsedCalendarId(file: P6File, activities: readonly P6Activity[]): string | undefined {
  const records = indexById(file.calendars);
  const groups = [...groupBy(activities, ({ calendarId }) => calendarId)].filter(([id]) => records.has(id));
  return groups.sort(([, first], [, second]) => second.length - first.length)[0]?.[0];
}

/** Reads the calendars of `usedIds` that the file holds, and their bases. Throws when the bases form a loop. */
export function readCalendars(file: P6File, usedIds: readonly (string | undefined)[]): Calendar[] {
  const records = indexById(file.calendars);
  const calendars = new Map<string | undefined, Calendar>();
  for (const usedId of new Set(usedIds)) {
    const inheritedIds = new Set<string | undefined>();
    for (let record = records.get(usedId); record !== undefined; record = records.get(record.baseId)) {
      const { id = '', name = '', baseId } = record;
      if (inheritedIds.has(id)) throw new UnreadableFileError(`Its calendar “${name}” is based on itself.`);
      if (calendars.has(id)) break;
      inheritedIds.add(id);
      const { week = DEFAULT_WEEK, exceptions } = file.readWorkTimes(record);
      calendars.set(id, { id, name, week, exceptions, baseId: records.get(baseId)?.id ?? null, externalId: null });
      if (calendars.size > LIMITS.calendarCount) {
        throw new UnreadableFileError(`A project can have up to ${LIMITS.calendarCount} calendars.`);
      }
    }
  }
  return [...calendars.values()];
}

/** Files from before P6 7 store no hours per day, so the longest day of the week is the fallback. */
export function getHoursPerDay(file: P6File, calendar: Calendar | undefined): number {
  const storedHours = indexById(file.calendars).get(calendar?.id)?.hoursPerDay ?? 0;
  if (storedHours >= 1 && storedHours <= 24) return storedHours;
  const dayMinutes = (calendar?.week ?? []).map((day) => countIntervalMinutes(normalizeIntervals(day ?? [])));
  const longestHours = Math.max(0, ...dayMinutes) / 60;
  return longestHours >= 1 ? longestHours : DEFAULT_HOURS_PER_DAY;
}
