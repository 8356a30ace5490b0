import { z } from 'zod';

import { memoizeByValue } from '../memoize';
import { formatLimit, LIMITS, YEAR_RANGE_TEXT } from './limits';

// The messages in this file are shown to users, beside the field that each issue's path names.

export function createRangeSchema(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR');
export const nameSchema = z
  .string()
  .regex(/\S/, 'Enter a name')
  .max(LIMITS.nameLength, `A name can have up to ${LIMITS.nameLength} characters`);
export const dateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= LIMITS.minDate && date <= LIMITS.maxDate, `Dates must be ${YEAR_RANGE_TEXT}`);

const STORED_DATE = /^\d{4}-\d\d-\d\d(T(([01]\d|2[0-3]):[0-5]\d|24:00))?$/;
// Tasks share few dates, and this is the slowest check of opening a plan.
const listDateIssues = memoizeByValue((date: string) => dateSchema.safeParse(date).error?.issues ?? []);
export const storedDateSchema = z
  .string('Enter a valid date')
  .regex(STORED_DATE, { error: 'Enter a valid date', abort: true })
  .refine((date) => listDateIssues(date.slice(0, 10)).length === 0, {
    error: ({ input }) => listDateIssues(String(input).slice(0, 10))[0].message,
  });

/**
 * A calculated date that was stored in a baseline or as an actual date. In a released file its hour can exceed 24, such
 * as `T80:00`, which means the end of that day.
 */
export const recordedDateSchema = z
  .string('Enter a valid date')
  .transform((date) => (date.length > 16 || date.slice(11) > '24:00' ? date.replace(/T\d{2,}:\d\d$/, 'T24:00') : date))
  .pipe(storedDateSchema);

export const externalIdSchema = z.string().min(1).max(LIMITS.nameLength).nullable();

const MONEY_MESSAGE = 'Enter an amount of zero or more';
export const moneySchema = z.number(MONEY_MESSAGE).min(0, MONEY_MESSAGE).int('This amount is too large');
export const unitsSchema = createRangeSchema(0, LIMITS.units, `Units must be from 0 to ${formatLimit(LIMITS.units)}`);
export const signedMoneySchema = z.number('Enter an amount').int('This amount is too large');
export const durationSchema = createRangeSchema(
  0,
  LIMITS.durationDays,
  `Duration must be from 0 to ${LIMITS.durationDays} days`,
);
