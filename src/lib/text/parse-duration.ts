import { toDays } from '../calendar/durations';
import { getCalendarTime } from '../calendar/project-calendars';
import { countIntervalMinutes } from '../model/calendars';
import type { Project } from '../model/types';
import { normalizeMinusSigns, parseNumber, type DecimalSeparator } from './parse-number';
import { parseTimeUnit, type TimeUnit, type UnitLanguage } from './time-units';

/** How one file or form writes durations. */
export interface DurationStyle {
  hoursPerDay: number;
  daysPerWeek: number;
  decimalSeparator?: DecimalSeparator;
  language?: UnitLanguage;
  /** The unit of a bare number; days when omitted. */
  defaultUnit?: TimeUnit;
  /** Whether a bare number is calendar time. */
  isElapsedByDefault?: boolean;
}

/** Working days, 24-hour days or a percentage. */
export interface TimeSpan {
  /** `percent` is of the predecessor's duration; `elapsed-days` are 24-hour days. */
  unit: 'days' | 'percent' | 'elapsed-days';
  value: number;
}

const ELAPSED_DAYS: Record<TimeUnit, number> = {
  minute: 1 / 1440,
  hour: 1 / 24,
  day: 1,
  week: 7,
  month: 30,
  year: 365,
  percent: 1,
};
const MAX_TEXT_LENGTH = 100;
const SIGN = /^[+-]\s*/;
const ESTIMATE_MARK = /\s*\?$/;
const HOURS_AND_MINUTES = /^(\d+)[:h]([0-5]\d)(?::00)?$/;
const AMOUNT_AND_UNIT = /^([.,]?\d(?:[.,'’\s]?\d)*)([^\d+-]*)/;

type ProjectTime = Pick<Project, 'hoursPerDay' | 'calendars' | 'calendarId'>;

/** A week is the working time of one on the calendar `calendarId`; by default, on the project's. */
export function getDurationStyle(project: ProjectTime, calendarId: string | null = null): DurationStyle {
  const weekMinutes = countIntervalMinutes(getCalendarTime(project, calendarId).pattern.week.flat());
  return { hoursPerDay: project.hoursPerDay, daysPerWeek: toDays(project, weekMinutes) };
}

function convertToWorkingDays(amount: number, unit: TimeUnit, { hoursPerDay, daysPerWeek }: DurationStyle): number {
  if (unit === 'minute') return amount / 60 / hoursPerDay;
  if (unit === 'hour') return amount / hoursPerDay;
  if (unit === 'week') return amount * daysPerWeek;
  if (unit === 'month') return amount * daysPerWeek * 4;
  return unit === 'year' ? amount * daysPerWeek * 52 : amount;
}

function parseTerm(amountText: string, unitText: string, style: DurationStyle): TimeSpan | null {
  // A point groups the digits of a duration only where the decimal separator is a comma.
  const amount = parseNumber(amountText, style.decimalSeparator ?? (amountText.includes('.') ? '.' : undefined));
  const parsedUnit =
    unitText === ''
      ? { unit: style.defaultUnit ?? 'day', isElapsed: style.isElapsedByDefault }
      : parseTimeUnit(unitText, style.language);
  if (amount === null || parsedUnit === null) return null;
  const { unit, isElapsed } = parsedUnit;
  if (unit === 'percent') return { unit, value: amount };
  if (isElapsed) return { unit: 'elapsed-days', value: amount * ELAPSED_DAYS[unit] };
  return { unit: 'days', value: convertToWorkingDays(amount, unit, style) };
}

/** Parses a signed duration or lag: `3`, `2,5 days`, `3w 2d`, `1:30`, `-2ed`, `25%`. Returns null for other text. */
export function parseTimeSpan(text: string, style: DurationStyle): TimeSpan | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const signedText = normalizeMinusSigns(text.trim());
  let remainingText = signedText.replace(SIGN, '').replace(ESTIMATE_MARK, '').replace(HOURS_AND_MINUTES, '$1h $2min');
  let span: TimeSpan | undefined;
  do {
    const match = AMOUNT_AND_UNIT.exec(remainingText);
    const term = match && parseTerm(match[1], match[2], style);
    if (!term || (span && (span.unit !== term.unit || match[2] === ''))) return null;
    span = { unit: term.unit, value: term.value + (span?.value ?? 0) };
    remainingText = remainingText.slice(match[0].length);
  } while (remainingText !== '');
  return signedText.startsWith('-') ? { unit: span.unit, value: 0 - span.value } : span;
}
