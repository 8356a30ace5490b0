import { toEpochDay, toIsoDate, type EpochDay } from '../calendar/epoch-day';
import { memoizeByValue } from '../memoize';
import { MINUTES_PER_DAY, MS_PER_DAY } from '../model/calendars';
import { getMinorDigits, toMajorUnits } from '../model/money';
import type { IsoDate } from '../model/types';

type DayFormatter = (day: EpochDay) => string;

/** Formats dates, numbers and money for the screen in one locale. The examples are en-GB. */
export interface DisplayFormat {
  /** "Wed 10 Mar", with the year when it is not the current one. */
  formatDay: DayFormatter;
  /** "10 Mar", with the year when it is not the current one. */
  formatShortDay: DayFormatter;
  /** "Wed 10 March", with the year when it is not the current one. */
  formatLongDay: DayFormatter;
  /** "10 Mar 2027" */
  formatDayWithYear: DayFormatter;
  /** "Mon 15 – Fri 19 Mar" */
  formatDayRange(startDay: EpochDay, finishDay: EpochDay): string;
  /** "15–19 Mar" */
  formatShortDayRange(startDay: EpochDay, finishDay: EpochDay): string;
  /** "29 Dec–2 Jan", for where something else shows the year. */
  formatDayRangeWithoutYear(startDay: EpochDay, finishDay: EpochDay): string;
  /** "March 2027" */
  formatMonthWithYear: DayFormatter;
  /** "Mar" */
  formatShortMonth: DayFormatter;
  /** "Wed" */
  formatShortWeekday: DayFormatter;
  /** "W" */
  formatNarrowWeekday: DayFormatter;
  /** "Wednesday" */
  formatLongWeekday: DayFormatter;
  /** "13:00" or "1:00 PM", from minutes since midnight. The end of the day is "midnight". */
  formatTime(minuteOfDay: number): string;
  /** With exactly `fractionDigits` decimals, or by default with up to two. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** "£1,850" or "£12.50": decimals only when the amount has them. */
  formatMoney(minorUnits: number, currency: string): string;
}

const MS_PER_MINUTE = 60_000;

/** Returns a formatter of milliseconds since the epoch, in UTC. */
function createDateTimeFormatter(locale: string, options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
  // Constructing and calling an Intl formatter are both slow on Hermes.
  let formatter: Intl.DateTimeFormat | undefined;
  return memoizeByValue((timeMs: number) => {
    // The chart's months are Gregorian, whereas a locale's default calendar can be Persian or Buddhist.
    formatter ??= new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
    return formatter.format(timeMs);
  });
}

function createDayFormatter(locale: string, options: Intl.DateTimeFormatOptions): DayFormatter {
  const formatDateTime = createDateTimeFormatter(locale, options);
  return (day) => formatDateTime(day * MS_PER_DAY);
}

function createTimeFormatter(locale: string): DisplayFormat['formatTime'] {
  const formatDateTime = createDateTimeFormatter(locale, { hour: 'numeric', minute: '2-digit' });
  return (minuteOfDay) => (minuteOfDay === MINUTES_PER_DAY ? 'midnight' : formatDateTime(minuteOfDay * MS_PER_MINUTE));
}

function createNumberFormats(locale: string): Pick<DisplayFormat, 'formatNumber' | 'formatMoney'> {
  const formatters = new Map<string, Intl.NumberFormat>();

  function formatValue(value: number, minDigits: number, maxDigits: number, currency?: string): string {
    const key = `${minDigits} ${maxDigits} ${currency}`;
    if (!formatters.has(key)) {
      const digitOptions = { minimumFractionDigits: minDigits, maximumFractionDigits: maxDigits };
      const options = currency === undefined ? digitOptions : { ...digitOptions, style: 'currency' as const, currency };
      formatters.set(key, new Intl.NumberFormat(locale, options));
    }
    return formatters.get(key)!.format(value);
  }

  return {
    formatNumber: (value, fractionDigits) => formatValue(value, fractionDigits ?? 0, fractionDigits ?? 2),
    formatMoney(minorUnits, currency) {
      const amount = toMajorUnits(minorUnits, currency);
      const digits = Number.isInteger(amount) ? 0 : getMinorDigits(currency);
      return formatValue(amount, digits, digits, currency);
    },
  };
}

export function getDayOfMonth(day: EpochDay): number {
  return Number(toIsoDate(day).slice(8));
}

export function createDisplayFormat(locale: string, today: IsoDate): DisplayFormat {
  const isCurrentYear = (day: EpochDay): boolean => toIsoDate(day).slice(0, 4) === today.slice(0, 4);
  const isSameMonth = (first: EpochDay, second: EpochDay): boolean =>
    toIsoDate(first).slice(0, 7) === toIsoDate(second).slice(0, 7);

  function createRelativeFormatter(options: Intl.DateTimeFormatOptions): DayFormatter {
    const formatWithoutYear = createDayFormatter(locale, options);
    const formatWithYear = createDayFormatter(locale, { ...options, year: 'numeric' });
    return (day) => (isCurrentYear(day) ? formatWithoutYear(day) : formatWithYear(day));
  }

  const formatDay = createRelativeFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatShortDay = createRelativeFormatter({ day: 'numeric', month: 'short' });
  const formatDayAndMonth = createDayFormatter(locale, { day: 'numeric', month: 'short' });
  const formatDayWithYear = createDayFormatter(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatShortWeekday = createDayFormatter(locale, { weekday: 'short' });

  // Hermes has no formatRange, so a sample date shows on which side of the month this locale writes the day.
  const sampleText = formatDayAndMonth(toEpochDay('2000-11-22'));
  const isDayFirst = sampleText.startsWith('22');
  const isDayLast = sampleText.endsWith('22');

  function formatDayRangeWithoutYear(startDay: EpochDay, finishDay: EpochDay): string {
    const [startText, finishText] = [formatDayAndMonth(startDay), formatDayAndMonth(finishDay)];
    if (startDay === finishDay) return startText;
    if (isDayFirst && isSameMonth(startDay, finishDay)) return `${getDayOfMonth(startDay)}–${finishText}`;
    if (isDayLast && isSameMonth(startDay, finishDay)) return `${startText}–${getDayOfMonth(finishDay)}`;
    return `${startText}–${finishText}`;
  }

  return {
    formatDay,
    formatShortDay,
    formatLongDay: createRelativeFormatter({ weekday: 'short', day: 'numeric', month: 'long' }),
    formatDayWithYear,
    formatDayRange(startDay, finishDay) {
      if (startDay === finishDay) return formatDay(startDay);
      const canOmitMonth = isDayFirst && isSameMonth(startDay, finishDay);
      const startText = canOmitMonth
        ? `${formatShortWeekday(startDay)} ${getDayOfMonth(startDay)}`
        : formatDay(startDay);
      return `${startText} – ${formatDay(finishDay)}`;
    },
    formatShortDayRange(startDay, finishDay) {
      if (isCurrentYear(startDay) && isCurrentYear(finishDay)) return formatDayRangeWithoutYear(startDay, finishDay);
      if (startDay === finishDay) return formatShortDay(startDay);
      if (isDayFirst && isSameMonth(startDay, finishDay))
        return `${getDayOfMonth(startDay)}–${formatShortDay(finishDay)}`;
      const isSameYear = toIsoDate(startDay).slice(0, 4) === toIsoDate(finishDay).slice(0, 4);
      // A year on the finish alone would read as the start's year too.
      const formatStart = isSameYear ? formatDayAndMonth : formatDayWithYear;
      return `${formatStart(startDay)}–${formatShortDay(finishDay)}`;
    },
    formatDayRangeWithoutYear,
    formatMonthWithYear: createDayFormatter(locale, { month: 'long', year: 'numeric' }),
    formatShortMonth: createDayFormatter(locale, { month: 'short' }),
    formatShortWeekday,
    formatNarrowWeekday: createDayFormatter(locale, { weekday: 'narrow' }),
    formatLongWeekday: createDayFormatter(locale, { weekday: 'long' }),
    formatTime: createTimeFormatter(locale),
    ...createNumberFormats(locale),
  };
}
