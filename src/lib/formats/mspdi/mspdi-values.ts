import { toEpochDay } from '../../calendar/epoch-day';
import { toMajorUnits } from '../../model/money';
import type { ConstraintType, DependencyType } from '../../model/types';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { splitClockTime, type ClockTime } from '../shared/clock/clock-time';
import { isValidDate } from '../shared/date-validity';
import { getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

/** Indexed by the file's code. */
export const CONSTRAINT_TYPE_CODES: ConstraintType[] = ['ASAP', 'ALAP', 'MSO', 'MFO', 'SNET', 'SNLT', 'FNET', 'FNLT'];
export const DEPENDENCY_TYPE_CODES: DependencyType[] = ['FF', 'FS', 'SF', 'SS'];

export const DURATION_FORMAT = { days: 7, elapsedDays: 8, percent: 19, elapsedPercent: 20 };
export const UNASSIGNED_RESOURCE_UID = -65535;
/** Lags, slack and delays are stored in tenths of a minute. */
export const TENTHS_PER_MINUTE = 10;

const ESTIMATED_FLAG = 32;
const ELAPSED_FORMATS = [4, 6, 8, 10, 12];

/** Returns the unit of the `DurationFormat` or `LagFormat` element `name`. */
export function getUnit(element: XmlElement, name: string): 'working' | 'elapsed' | 'percent' {
  const format = (getNumber(element, name) ?? DURATION_FORMAT.days) % ESTIMATED_FLAG;
  if (format === DURATION_FORMAT.percent || format === DURATION_FORMAT.elapsedPercent) return 'percent';
  return ELAPSED_FORMATS.includes(format) ? 'elapsed' : 'working';
}

const TIME_OF_DAY = /(\d\d?):(\d\d)/;

export function parseTimeOfDay(text: string | undefined): number | undefined {
  const match = TIME_OF_DAY.exec(text ?? '');
  return match === null ? undefined : Number(match[1]) * 60 + Number(match[2]);
}

export function formatTimeOfDay(time: ClockTime): string {
  const { hour, minute } = splitClockTime(time);
  return `${hour}:${minute}:00`;
}

export function formatDateTime(time: ClockTime): string {
  const { year, month, day } = splitClockTime(time);
  return `${year}-${month}-${day}T${formatTimeOfDay(time)}`;
}

/** A date-time as written. `time` is undefined when there is no time of day, or when `date` does not exist. */
export interface DateTime {
  date: string;
  time?: ClockTime;
}

// What writers store for "no date": Project's own text, and the zero dates of Java and .NET.
const EMPTY_DATE = /^(NA$|1970-01-01|1969-12-31|0001-01-01)/;

export function getDateTime(element: XmlElement | undefined, name: string): DateTime | undefined {
  const text = getText(element, name)?.trim();
  if (!text || EMPTY_DATE.test(text)) return undefined;
  const date = text.slice(0, 10);
  const minuteOfDay = parseTimeOfDay(text.slice(11, 16));
  const isTimed = minuteOfDay !== undefined && isValidDate(date);
  return { date, time: isTimed ? toEpochDay(date) * MINUTES_PER_DAY + minuteOfDay : undefined };
}

const ISO_DURATION = /^(-?)P(?:0Y)?(?:0M)?(?:([\d.]+)D)?(?:T(?:(-?[\d.]+)H)?(?:(-?[\d.]+)M)?(?:(-?[\d.]+)S)?)?$/;

/** Reads a duration such as `PT40H0M0S`, in which a day is `minutesPerDay`. */
export function getMinutes(element: XmlElement | undefined, name: string, minutesPerDay: number): number | undefined {
  const match = ISO_DURATION.exec(getText(element, name)?.trim() ?? '');
  if (match === null) return undefined;
  const [, sign, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  const total = Number(days) * minutesPerDay + Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  return sign === '-' ? -total : total;
}

export function formatDuration(minutes: number): string {
  const seconds = Math.round(minutes * 60);
  return `PT${Math.floor(seconds / 3600)}H${Math.floor(seconds / 60) % 60}M${seconds % 60}S`;
}

/** Reads a cost, which is stored in hundredths whatever the currency, as whole currency units. */
export function getCost(element: XmlElement | undefined, name: string): number | undefined {
  const hundredths = getNumber(element, name);
  return hundredths === undefined ? undefined : hundredths / 100;
}

export function formatCost(minorUnits: number, currency: string): number {
  return toMajorUnits(minorUnits * 100, currency);
}

export function formatFlag(value: boolean): number {
  return value ? 1 : 0;
}
