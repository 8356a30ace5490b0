import { addDays, hasTime, removeTime } from '../../calendar/epoch-day';
import { clamp } from '../../clamp';
import { LIMITS, YEAR_RANGE_TEXT } from '../../model/limits';
import { toMinorUnits } from '../../model/money';
import type { StoredDate } from '../../model/types';
import { truncateText } from '../../text/text-window';
import { getDateValidity } from '../shared/date-validity';
import type { RepairCode } from '../shared/repair-warnings';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import type { WarningCollector } from '../shared/warning-collector';

export interface NumberRange {
  min: number;
  max: number;
  /** The warning for a value outside the range. */
  code?: RepairCode;
}

/** Each function returns a value that the schema accepts, and reports any change against `subject`. */
export interface ValueRepairs {
  warnings: WarningCollector<RepairCode>;
  repairName(name: string | undefined): string;
  /** Returns undefined for a date that does not exist. Throws `UnreadableFileError` outside the supported years. */
  repairDate(date: StoredDate | undefined, subject: string): StoredDate | undefined;
  /** `repairDate`, with 00:00 as the end of the day before unless `start` is the same instant. */
  repairFinishDate(date: StoredDate | undefined, subject: string, start?: StoredDate): StoredDate | undefined;
  repairNumber(value: number, range: NumberRange, subject: string): number;
  /** Converts whole currency units to minor units. */
  repairMoney(amount: number | undefined, subject: string): number;
  /** `repairMoney` for an amount that can be negative. */
  repairSignedMoney(amount: number | undefined, subject: string): number;
  /** Limits a calculated price, in minor units, to the range of `repairSignedMoney`. */
  repairPrice(minorUnits: number, subject: string): number;
}

export const UNTITLED_NAME = 'Untitled';
/** Stays a safe integer in minor units of every currency. */
const MAX_AMOUNT = 1e12;

const TIME_SUFFIX = /^T(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** Returns `text` trimmed and truncated to the length of a name, or null when it is blank. */
export function toShortText(text: string | null | undefined): string | null {
  if (!text) return null;
  const trimmed = text.trim();
  return truncateText(trimmed, LIMITS.nameLength) || null;
}

export function createValueRepairs(warnings: WarningCollector<RepairCode>, currency: string): ValueRepairs {
  function repairNumber(
    value: number,
    { min, max, code = 'number-out-of-range' }: NumberRange,
    subject: string,
  ): number {
    if (value >= min && value <= max) return value;
    warnings.add(code, subject);
    return clamp(value || 0, min, max);
  }

  function repairDate(date: StoredDate | undefined, subject: string): StoredDate | undefined {
    if (date === undefined) return undefined;
    const day = removeTime(date);
    const validity = getDateValidity(day);
    if (validity === 'valid') return hasTime(date) && !TIME_SUFFIX.test(date.slice(day.length)) ? day : date;
    if (validity === 'out-of-range') {
      throw new UnreadableFileError(`Dates must be ${YEAR_RANGE_TEXT}, but “${subject}” has ${day}.`);
    }
    warnings.add('invalid-date', subject);
    return undefined;
  }

  const maxPrice = toMinorUnits(MAX_AMOUNT, currency);
  return {
    warnings,
    repairNumber,
    repairName(text = '') {
      const name = toShortText(text);
      if (name === null) warnings.add('missing-name');
      else if (name.length < text.trim().length) warnings.add('long-name', name);
      return name ?? UNTITLED_NAME;
    },
    repairDate,
    repairFinishDate(text, subject, start) {
      const date = repairDate(text, subject);
      const isMidnight = date?.endsWith('T00:00') && date !== start && removeTime(date) > LIMITS.minDate;
      return isMidnight ? `${addDays(date!, -1)}T24:00` : date;
    },
    repairSignedMoney: (amount, subject) =>
      amount ? toMinorUnits(repairNumber(amount, { min: -MAX_AMOUNT, max: MAX_AMOUNT }, subject), currency) || 0 : 0,
    repairPrice: (minorUnits, subject) => repairNumber(minorUnits, { min: -maxPrice, max: maxPrice }, subject),
    repairMoney: (amount, subject) =>
      amount ? toMinorUnits(repairNumber(amount, { min: 0, max: MAX_AMOUNT }, subject), currency) : 0,
  };
}
