import { getMinorDigits, toMajorUnits } from '../model/money';
import { parseMoney, parseNumber, type DecimalSeparator } from '../text/parse-number';
import { EditError, type FieldErrors } from './edit-error';

/** How the user writes numbers and money. */
export interface AmountNotation {
  currency: string;
  decimalSeparator: DecimalSeparator;
}

/** An empty `money` field is zero, and an empty `optional-money` or `optional-hours` field is null. */
export type AmountKind = 'units' | 'quantity' | 'money' | 'optional-money' | 'optional-hours';

type ParsedAmount = { value: number | null } | { error: string };

const PERCENT_SUFFIX = /\s*%\s*$/;

/** Returns the text to edit for a stored value. Parsing it gives the same value. */
export function formatAmountField(value: number | null, kind: AmountKind, notation: AmountNotation): string {
  if (value === null || (kind === 'money' && value === 0)) return '';
  const { currency, decimalSeparator } = notation;
  const isMoney = kind === 'money' || kind === 'optional-money';
  const amount = isMoney ? toMajorUnits(value, currency) : value;
  const text = isMoney && !Number.isInteger(amount) ? amount.toFixed(getMinorDigits(currency)) : String(amount);
  return text.replace('.', decimalSeparator);
}

function parseMoneyField(text: string, { currency, decimalSeparator }: AmountNotation): ParsedAmount {
  const value = parseMoney(text, currency, decimalSeparator);
  if (value !== null) return { value };
  if (parseNumber(text, decimalSeparator) === null) return { error: 'Enter an amount, such as 1200' };
  const digitCount = getMinorDigits(currency);
  return { error: `${currency} amounts have ${digitCount === 0 ? 'no' : `up to ${digitCount}`} decimals` };
}

export function parseAmountField(text: string, kind: AmountKind, notation: AmountNotation): ParsedAmount {
  if (kind === 'money' || kind === 'optional-money') {
    return text.trim() === '' ? { value: kind === 'money' ? 0 : null } : parseMoneyField(text, notation);
  }
  if (kind === 'optional-hours' && text.trim() === '') return { value: null };
  const isPercent = kind === 'units' && PERCENT_SUFFIX.test(text);
  const value = parseNumber(isPercent ? text.replace(PERCENT_SUFFIX, '') : text, notation.decimalSeparator);
  if (value === null) return { error: `Enter a number, such as 2 or 0${notation.decimalSeparator}5` };
  return { value: isPercent ? value / 100 : value };
}

/** Returns `record` with each field of `kinds` parsed from `texts`. Throws an `EditError` for the unreadable ones. */
export function applyAmountFields<Field extends string, Item extends Record<Field, number | null>>(
  record: Item,
  kinds: Partial<Record<Field, AmountKind>>,
  texts: Record<Field, string>,
  notation: AmountNotation,
): Item {
  const values: Partial<Record<Field, number | null>> = {};
  const fieldErrors: FieldErrors = {};
  for (const [field, kind] of Object.entries(kinds) as [Field, AmountKind][]) {
    const parsed = parseAmountField(texts[field], kind, notation);
    if ('error' in parsed) fieldErrors[field] = parsed.error;
    else values[field] = parsed.value;
  }
  const [firstError] = Object.values(fieldErrors);
  if (firstError !== undefined) throw new EditError(firstError, { fieldErrors });
  return { ...record, ...values };
}
