import { formatMinuteOfDay } from '../../calendar/instant';
import { memoizeByValue } from '../../memoize';
import { LIMITS } from '../../model/limits';
import { findCurrency } from '../../model/money';
import type { RateUnit, StoredDate } from '../../model/types';
import { parseTimeSpan, type DurationStyle, type TimeSpan } from '../../text/parse-duration';
import { parseNumber, type DecimalSeparator } from '../../text/parse-number';
import type { TimeUnit, UnitLanguage } from '../../text/time-units';
import type { DateOrder } from '../shared/format-types';
import type { ReaderWarnings } from '../shared/reader-warnings';
import { DateOrderError, type DateOrderExample } from '../shared/table/table-errors';
import { isEmptyValue } from '../shared/terms/keywords';
import { parseDate, parseTimeOfDay, type DateFieldOrder } from '../shared/terms/parse-date';
import { RECORD, type TaskField } from './mpx-fields';
import type { FieldReader, MpxDocument } from './mpx-records';

export interface Rate {
  stdRate: number;
  rateUnit: RateUnit;
}

/** Returns undefined for an empty value, and for one that cannot be read, which it reports under `subject`. */
export type ValueReader<Value> = (text: string | undefined, subject: string) => Value | undefined;

/** Reads values as the settings records of one file spell them. */
export interface ValueReaders {
  style: DurationStyle;
  /** An ISO 4217 code, when the symbol names one. */
  currency?: string;
  readNumber: ValueReader<number>;
  /** Reads `0.5` or `50%` as 0.5. */
  readUnits: ValueReader<number>;
  /** A rate for a day or longer becomes daily, and any other hourly. */
  readRate: ValueReader<Rate>;
  readTimeSpan: ValueReader<TimeSpan>;
  readDate: ValueReader<StoredDate>;
  readTimeOfDay: ValueReader<number>;
}

const DATE_ORDERS: DateFieldOrder[] = ['mdy', 'dmy', 'ymd'];
const DURATION_UNITS: TimeUnit[] = ['minute', 'hour', 'day', 'week'];
const ITALIAN_DURATION = /\d\s*t?[gor]$/;

/** The language matters only where it changes the meaning of a unit. */
function detectUnitLanguage(document: MpxDocument, getField: FieldReader<TaskField>): UnitLanguage | undefined {
  const fieldNames = document.getValues(RECORD.taskFieldNames);
  const tasks = document.listRecords(RECORD.task);
  if (fieldNames.includes('Varaktighet') || tasks[0]?.values.includes('Nej')) return 'sv';
  const isItalian =
    fieldNames.includes('Durata') || tasks.some((task) => ITALIAN_DURATION.test(getField(task, 'Duration')));
  return isItalian ? 'it' : undefined;
}

/** For a file without a date format record. Throws `DateOrderError` when its dates allow both orders. */
function inferDateOrder(document: MpxDocument, getField: FieldReader<TaskField>): DateOrder {
  const texts = new Set([document.getValues(RECORD.project)[4] ?? '']);
  for (const task of document.listRecords(RECORD.task))
    texts.add(getField(task, 'Start')).add(getField(task, 'Finish'));
  const examples: DateOrderExample[] = [];
  for (const text of texts) {
    const dmy = parseDate(text, 'dmy')?.date;
    const mdy = parseDate(text, 'mdy')?.date;
    if (dmy === mdy) continue;
    if (dmy === undefined || mdy === undefined) return dmy === undefined ? 'mdy' : 'dmy';
    examples.push({ text, dmy, mdy });
  }
  if (examples.length > 0) throw new DateOrderError(examples.slice(0, 3));
  return 'mdy';
}

function readDurationStyle(document: MpxDocument, language?: UnitLanguage): DurationStyle {
  const declaredSeparator = document.getValues(RECORD.currency)[4];
  const decimalSeparator: DecimalSeparator = declaredSeparator?.trim() === ',' ? ',' : '.';
  const [dayHours, weekHours] = [3, 4].map(
    (index) => parseNumber(document.getValues(RECORD.defaults)[index] ?? '', decimalSeparator) ?? 0,
  );
  const hoursPerDay = dayHours >= LIMITS.minHoursPerDay && dayHours <= LIMITS.maxHoursPerDay ? dayHours : 8;
  const daysPerWeek = weekHours > 0 ? weekHours / hoursPerDay : 5;
  const defaultUnit = DURATION_UNITS[parseInt(document.getValues(RECORD.defaults)[0] ?? '', 10)];
  return { hoursPerDay, daysPerWeek, decimalSeparator, language, defaultUnit };
}

export function createValueReaders(
  document: MpxDocument,
  getTaskField: FieldReader<TaskField>,
  chosenDateOrder: DateOrder | undefined,
  warnings: ReaderWarnings,
): ValueReaders {
  const style = readDurationStyle(document, detectUnitLanguage(document, getTaskField));
  const symbol = document.getValues(RECORD.currency)[0]?.trim() ?? '';
  const [orderCode, , , , , amText, pmText] = document.getValues(RECORD.dateFormat);
  const dateOrder =
    DATE_ORDERS[parseInt(orderCode ?? '', 10)] ?? chosenDateOrder ?? inferDateOrder(document, getTaskField);

  /** Values repeat throughout a file, so each distinct text is parsed once. */
  function createReader<Value>(parseValue: (text: string) => Value | null): ValueReader<Value> {
    const parseOnce = memoizeByValue((text: string) => ({
      value: isEmptyValue(text) ? undefined : parseValue(text.trim()),
    }));
    return (text, subject) => {
      if (!text) return undefined;
      const { value } = parseOnce(text);
      if (value === null) warnings.add('unreadable-value', `${subject}: ${text}`);
      return value ?? undefined;
    };
  }

  function parseAmount(text: string): number | null {
    return parseNumber(text.replace(symbol, '').replace('%', ''), style.decimalSeparator);
  }

  function translateMeridiem(text: string): string {
    if (amText && text.endsWith(amText)) return `${text.slice(0, -amText.length)} am`;
    return pmText && text.endsWith(pmText) ? `${text.slice(0, -pmText.length)} pm` : text;
  }

  return {
    style,
    currency: findCurrency(symbol),
    readNumber: createReader(parseAmount),
    readUnits: createReader((text) => {
      const amount = parseAmount(text);
      return amount !== null && text.endsWith('%') ? amount / 100 : amount;
    }),
    readRate: createReader((text): Rate | null => {
      const [amountText, unit = 'h'] = text.replace(symbol, '').split('/');
      const amount = parseAmount(amountText);
      const period = parseTimeSpan(`1${unit}`, style);
      if (amount === null || period?.unit !== 'days') return null;
      const dailyRate = amount / period.value;
      return period.value >= 1
        ? { stdRate: dailyRate, rateUnit: 'day' }
        : { stdRate: dailyRate / style.hoursPerDay, rateUnit: 'hour' };
    }),
    readTimeSpan: createReader((text) => parseTimeSpan(text, style)),
    readDate: createReader((text) => {
      const parsed = parseDate(translateMeridiem(text), dateOrder);
      if (parsed?.minuteOfDay === undefined) return parsed?.date ?? null;
      return `${parsed.date}T${formatMinuteOfDay(parsed.minuteOfDay)}`;
    }),
    readTimeOfDay: createReader((text) => parseTimeOfDay(translateMeridiem(text))),
  };
}
