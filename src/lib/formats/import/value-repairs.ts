import { clamp } from '../../clamp';
import { LIMITS } from '../../model/limits';
import { toMinorUnits } from '../../model/money';
import type { IsoDate } from '../../model/types';
import { getDateValidity } from '../shared/date-validity';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import type { WarningCollector } from '../shared/warning-collector';
import type { RepairCode } from '../shared/repair-warnings';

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
  repairDate(date: IsoDate | undefined, subject: string): IsoDate | undefined;
  repairNumber(value: number, range: NumberRange, subject: string): number;
  /** Converts whole currency units to minor units. */
  repairMoney(amount: number | undefined, subject: string): number;
}

export const UNTITLED_NAME = 'Untitled';
/** Stays a safe integer in minor units of every currency. */
const MAX_AMOUNT = 1e12;

/** The half of an emoji that cutting a name leaves behind. */
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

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

  return {
    warnings,
    repairNumber,
    repairName(text = '') {
      const name = text.trim().slice(0, LIMITS.nameLength).replace(TRAILING_HIGH_SURROGATE, '');
      if (name === '') warnings.add('missing-name');
      else if (name.length < text.trim().length) warnings.add('long-name', name);
      return name || UNTITLED_NAME;
    },
    repairDate(date, subject) {
      if (date === undefined || getDateValidity(date) === 'valid') return date;
      if (getDateValidity(date) === 'out-of-range') {
        throw new UnreadableFileError(`Dates must be from 1970 to 2199, but “${subject}” has ${date}.`);
      }
      warnings.add('invalid-date', subject);
      return undefined;
    },
    repairMoney: (amount, subject) =>
      amount ? toMinorUnits(repairNumber(amount, { min: 0, max: MAX_AMOUNT }, subject), currency) : 0,
  };
}
