import type { IsoDate } from '../../../model/types';
import { foldText } from '../../../text/fold-text';
import { parseMonthName, parseWeekdayName } from './calendar-names';

export type DateFieldOrder = 'dmy' | 'mdy' | 'ymd';

export interface ParsedDate {
  date: IsoDate;
  /** Minutes since midnight. Omitted when the text has no time. */
  minuteOfDay?: number;
}

/** A date's text, split up before the order of its fields is known. */
export interface DateFields {
  /** Three numbers, or two beside `month`. A date with no year has one fewer. */
  numbers: string[];
  /** From a month name; 1 is January. */
  month?: number;
  /** From a weekday name; 0 is Sunday. */
  weekday?: number;
  minuteOfDay?: number;
}

const MAX_TEXT_LENGTH = 80;
const TIME = /(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?|\s*([ap])\.?m\b\.?)/;
const TIME_WITH_ZONE = new RegExp(`(?:^|[\\s,t])${TIME.source}\\s*(?:uhr|z|utc|gmt)?\\s*(?:[+-]\\d\\d:?(?:\\d\\d)?)?`);
const DOTTED_TIME = /(^|\s)(\d{1,2})\.(\d\d)(?:\.00)?(\s*[ap]m)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const NUMBERS = /\d+/g;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|er)\b/;
const WORDS = /[a-zа-я]+/g;
const BRACKETED_ZONE = /\((?:(?:gmt|utc)[\d:+-]*|[a-z]{1,4}t)\)/;
const EAST_ASIAN_MONTH = /^\d+月/;
const LEADING_MERIDIEM = /(?:(上午|午前)|下午|午後)\s*([\d:]+)/;
// Primavera marks an actual date with a trailing "A".
const FILLER_WORDS = new Set('of at the de del le den um feira a as las ore г года'.split(' '));

function convertToMinuteOfDay([, hourText, minuteText = '0', longMeridiem, shortMeridiem]: string[]): number | null {
  const meridiem = longMeridiem ?? shortMeridiem;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const minuteOfDay = hour * 60 + Number(minuteText);
  return Number(minuteText) < 60 && minuteOfDay <= 1440 ? minuteOfDay : null;
}

/** Parses `08:30`, `8.30` or `5:00 PM` as minutes since midnight. */
export function parseTimeOfDay(text: string): number | null {
  const match = TIME.exec(text.trim().toLowerCase().replace(DOTTED_TIME, '$1$2:$3$4'));
  return match && convertToMinuteOfDay(match);
}

/** Splits the text of a date. A time zone is ignored: the date is the one that the sender read. */
export function splitDate(text: string): DateFields | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  let dateText = foldText(text.trim())
    .replace(BRACKETED_ZONE, '')
    .replace(LEADING_MERIDIEM, (_, morning, time) => ` ${time} ${morning ? 'am' : 'pm'}`);
  if ((dateText.match(NUMBERS)?.length ?? 0) > 3) dateText = dateText.replace(DOTTED_TIME, '$1$2:$3$4');
  const timeMatch = TIME_WITH_ZONE.exec(dateText);
  const minuteOfDay = timeMatch ? convertToMinuteOfDay(timeMatch) : undefined;
  if (minuteOfDay === null) return null;
  if (timeMatch) dateText = dateText.replace(timeMatch[0], ' ').trim();

  const numbers = dateText.replace(COMPACT_DATE, '$1-$2-$3').match(NUMBERS) ?? [];
  if (numbers.length === 2 && EAST_ASIAN_MONTH.test(dateText))
    return { numbers: [numbers[1]], month: Number(numbers[0]), minuteOfDay };
  const allWords = dateText.replace(ORDINAL_SUFFIX, '$1').match(WORDS) ?? [];
  const words = allWords.filter((word) => !FILLER_WORDS.has(word));
  // "mar" is both a month and a Tuesday, so only the count of numbers determines whether a word names the month.
  const month = numbers.length < 3 ? parseMonthName(words[words.length - 1] ?? '') : undefined;
  if (month !== undefined) words.pop();
  const fieldCount = numbers.length + (month === undefined ? 0 : 1);
  if (fieldCount < 2 || fieldCount > 3 || words.length > 1) return null;
  const weekday = words.length > 0 ? parseWeekdayName(words[0]) : undefined;
  // An unknown word is a weekday in another language only beside a full date, and never when it names a month.
  if (words.length > 0 && weekday === undefined && (fieldCount < 3 || parseMonthName(words[0]))) return null;
  const fields = { numbers, month, weekday, minuteOfDay };
  return hasYear(fields) || numbers.every((number) => number.length <= 2) ? fields : null;
}

export function hasYear({ numbers, month }: DateFields): boolean {
  return numbers.length === (month === undefined ? 3 : 2);
}

/** Resolves `fields`, which have no year, in `year`. In the order `ymd` the month comes before the day. */
export function resolveDateInYear(fields: DateFields, order: DateFieldOrder, year: number): IsoDate | null {
  return resolveDate({ ...fields, numbers: [...fields.numbers, String(year)] }, order === 'dmy' ? 'dmy' : 'mdy');
}

function getMonthLength(year: number, month: number): number {
  if (month === 2) return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

function buildIsoDate(yearText: string, month: number, day: number): IsoDate | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const writtenYear = Number(yearText);
  const year = yearText.length === 4 ? writtenYear : writtenYear + (writtenYear < 70 ? 2000 : 1900);
  if (year < 1000 || month < 1 || month > 12 || day < 1 || day > getMonthLength(year, month)) return null;
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** Returns null when `fields` are no date in `order`. A month name or a leading four-digit year overrides `order`. */
export function resolveDate(fields: DateFields, order: DateFieldOrder): IsoDate | null {
  if (!hasYear(fields)) return null;
  const { numbers, month } = fields;
  const [first, second, third] = numbers;
  const isYearFirst = first.length === 4 || (order === 'ymd' && numbers[numbers.length - 1].length < 4);
  if (month !== undefined) {
    return isYearFirst ? buildIsoDate(first, month, Number(second)) : buildIsoDate(second, month, Number(first));
  }
  if (isYearFirst) return buildIsoDate(first, Number(second), Number(third));
  if (order === 'mdy') return buildIsoDate(third, Number(first), Number(second));
  return order === 'dmy' ? buildIsoDate(third, Number(second), Number(first)) : null;
}

/** Parses a date with an optional weekday and time: `Di 07.01.03`, `2/27/23, 8:00 AM`, `4 janv. 2027`. */
export function parseDate(text: string, order: DateFieldOrder): ParsedDate | null {
  const fields = splitDate(text);
  const date = fields && resolveDate(fields, order);
  return date ? { date, minuteOfDay: fields.minuteOfDay } : null;
}
