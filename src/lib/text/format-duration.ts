import { getMinutesPerDay, toMinutes } from '../calendar/durations';
import { formatCount, formatDays, formatDecimal, formatShortDays } from './quantities';

type DayLength = Parameters<typeof toMinutes>[0];

/** A length is written in days when it is a multiple of 0.05 days, which two decimals hold exactly. */
const STEPS_PER_DAY = 20;

/** Returns a length that reads back to the same minute: "2.5 days", "1 hour", "20 min" or "2d 1h". */
export function formatLength(dayLength: DayLength, days: number, isElapsed = false): string {
  const minutesPerDay = getMinutesPerDay(dayLength, isElapsed);
  const minutes = Math.abs(toMinutes(dayLength, days, isElapsed));
  const isPartDay = minutes > 0 && minutes < minutesPerDay;
  if (!isPartDay && (minutes * STEPS_PER_DAY) % minutesPerDay === 0) return formatDays(days);

  const sign = days < 0 ? '−' : '';
  if (minutes < 60) return `${sign}${minutes} min`;
  if (isPartDay && minutes % 60 === 0) return `${sign}${formatCount(minutes / 60, 'hour')}`;
  const partMinutes = minutes % minutesPerDay;
  const amounts = { d: Math.floor(minutes / minutesPerDay), h: Math.floor(partMinutes / 60), min: partMinutes % 60 };
  const terms = Object.entries(amounts).flatMap(([unit, amount]) => (amount > 0 ? [`${amount}${unit}`] : []));
  return sign + terms.join(' ');
}

/** For narrow spaces: "2.5d" or, under a day, "1h", "1.5h" or "20min". */
export function formatShortLength(dayLength: DayLength, days: number, isElapsed = false): string {
  const minutes = toMinutes(dayLength, days, isElapsed);
  if (minutes === 0 || Math.abs(days) >= 1) return formatShortDays(days);
  return Math.abs(minutes) < 60 ? `${formatDecimal(minutes)}min` : `${formatDecimal(minutes / 60)}h`;
}

/** `formatLength`, which also says when the time is elapsed: "3 calendar days" or "12 hours on the clock". */
export function formatDuration(dayLength: DayLength, days: number, isElapsed = false): string {
  const length = formatLength(dayLength, days, isElapsed);
  if (!isElapsed) return length;
  return length.includes(' day') ? length.replace(' day', ' calendar day') : `${length} on the clock`;
}
