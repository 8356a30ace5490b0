import { formatLoad, type Overload } from '@/lib/analysis/resource-load';
import type { Project } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';

import type { DayRange } from './grid-layout';

/** Returns "Wed 10 – Thu 11 Mar · 3.0 of 2.0". */
export function describeOverload(
  { resource, startDay, finishDay, peakUnits }: Overload,
  format: DisplayFormat,
): string {
  const { needed, available } = formatLoad(peakUnits, resource.maxUnits, format);
  return `${format.formatDayRange(startDay, finishDay)} · ${needed} of ${available}`;
}

export function getOverloadKey({ resource, startDay }: Overload): string {
  return `${resource.id} ${startDay}`;
}

/** Returns "Wed 10 Mar" for a day, and "8–14 Mar" for a week. */
export function formatColumnDays({ startDay, finishDay }: DayRange, format: DisplayFormat): string {
  return startDay === finishDay ? format.formatDay(startDay) : format.formatShortDayRange(startDay, finishDay);
}

/** Returns "40 h", with decimals only below 10. */
export function formatHours(hours: number, format: DisplayFormat): string {
  return `${format.formatNumber(hours < 10 ? Math.round(hours * 10) / 10 : Math.round(hours))} h`;
}

/** Returns "before the status date", or with none "in the past". */
export function describePastPeriod({ statusDate }: Project): string {
  return statusDate === null ? 'in the past' : 'before the status date';
}
