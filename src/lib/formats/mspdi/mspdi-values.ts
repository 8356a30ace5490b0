import { toIsoDate, type EpochDay } from '../../calendar/epoch-day';
import { formatMinuteOfDay, getMidnight, getStartDay, type Instant } from '../../calendar/instant';
import { MINUTES_PER_DAY } from '../../model/calendars';
import { toMajorUnits } from '../../model/money';
import type { StoredDate } from '../../model/types';
import { getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

const TIME_OF_DAY = /(\d\d?):(\d\d)/;
// What writers store for "no date": Project's own text, and the zero dates of Java and .NET.
const EMPTY_DATE = /^(NA$|1970-01-01|1969-12-31|0001-01-01)/;

export function parseTimeOfDay(text: string | undefined): number | undefined {
  const match = TIME_OF_DAY.exec(text ?? '');
  return match === null ? undefined : Number(match[1]) * 60 + Number(match[2]);
}

/** Reads a date-time to the minute. Normalization reports one that does not exist. */
export function getDate(element: XmlElement | undefined, name: string): StoredDate | undefined {
  const text = getText(element, name)?.trim();
  if (!text || EMPTY_DATE.test(text)) return undefined;
  return text[10] === ' ' ? `${text.slice(0, 10)}T${text.slice(11, 16)}` : text.slice(0, 16);
}

/** Reads a cost, which is stored in hundredths whatever the currency, as whole currency units. */
export function getCost(element: XmlElement | undefined, name: string): number | undefined {
  const hundredths = getNumber(element, name);
  return hundredths === undefined ? undefined : hundredths / 100;
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return `${formatMinuteOfDay(minuteOfDay % MINUTES_PER_DAY)}:00`;
}

export function formatInstant(instant: Instant): string {
  const day = getStartDay(instant);
  return `${toIsoDate(day)}T${formatTimeOfDay(instant - getMidnight(day))}`;
}

/** Formats an instant that is not a finish, and that must read as on `day`: the end of that day becomes 23:59. */
export function formatInstantOnDay(instant: Instant, day: EpochDay): string {
  return formatInstant(Math.min(instant, getMidnight(day + 1) - 1));
}

export function formatCost(minorUnits: number, currency: string): number {
  return toMajorUnits(minorUnits * 100, currency);
}

export function formatFlag(value: boolean): number {
  return value ? 1 : 0;
}
