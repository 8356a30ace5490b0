import { parseMonthName } from './calendar-names';
import { splitDate } from './parse-date';

const MAX_TEXT_LENGTH = 160;
const DAY = /(\d{1,2})(?:st|nd|rd|th|\.)?/.source;
const MONTH_NAME = /[a-zà-ÿа-я]{3,}\.?/.source;
const SEPARATOR = /\s*(?:→|->|[–—~〜-])\s*|\s(?:to|until|through|bis|au|al|a|tot|t\/m)\s/.source;
const WEEKDAY = /(?:[a-z]{2,9}\.?,? )?/.source;
// "4-8 Jan 2027", "Mon 4 - Fri 8 Jan" and "4.-8.1.2027"
const DAYS_FIRST = new RegExp(
  `^${WEEKDAY}${DAY}(?:${SEPARATOR})${WEEKDAY}${DAY}(\\s*(?:de )?${MONTH_NAME}.*|\\.\\d{1,2}\\.\\d*)$`,
  'i',
);
// "Jan 11-22, 2027"
const MONTH_FIRST = new RegExp(`^(${MONTH_NAME})\\s*${DAY}(?:${SEPARATOR})${DAY}(,?\\s+\\d{4})?$`, 'i');
const TRAILING_TIME = /\s\d{1,2}:\d\d.*$/;
const TIME_ONLY = /^\d{1,2}:\d\d/;
// A plain hyphen is tried last, because dates contain it too.
const SEPARATOR_PATTERNS = [/→|->|[–—~〜]|\s(?:-|to|until|through|bis|au|al|a|tot|t\/m)\s/gi, /-/g];
const HYPHENATED_DATE = /^(?:\w+ )?\w+-\w+-\d+(?:$|[\sT*])/;

function listCandidates(text: string): [string, string][] {
  const daysFirst = DAYS_FIRST.exec(text);
  // In "Jan 4 - Feb 8" the words are months.
  if (daysFirst && !parseMonthName(text.split(' ')[0]))
    return [[daysFirst[1] + daysFirst[3], daysFirst[2] + daysFirst[3]]];
  const monthFirst = MONTH_FIRST.exec(text);
  if (monthFirst) {
    const [, month, firstDay, lastDay, year = ''] = monthFirst;
    return [[`${month} ${firstDay}${year}`, `${month} ${lastDay}${year}`]];
  }
  const patterns = HYPHENATED_DATE.test(text) ? SEPARATOR_PATTERNS.slice(0, 1) : SEPARATOR_PATTERNS;
  return patterns.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), ({ 0: separator, index }): [string, string] => {
      const first = text.slice(0, index).trim();
      const last = text.slice(index + separator.length).trim();
      return [first, TIME_ONLY.test(last) ? `${first.replace(TRAILING_TIME, '')} ${last}` : last];
    }),
  );
}

/** Returns the two dates of a text such as `4-8 Jan 2027` or `4/1/27 → 8/1/27`, or null. Either can lack its year. */
export function splitDateRange(text: string): [string, string] | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  return listCandidates(text).find((texts) => texts.every((dateText) => splitDate(dateText) !== null)) ?? null;
}
