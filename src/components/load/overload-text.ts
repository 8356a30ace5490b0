import type { Overload } from '@/lib/analysis/resource-load';
import type { DisplayFormat } from '@/lib/text/display-format';

import { formatUnits } from '../resources/resource-text';

/** Returns "Wed 10 – Thu 11 Mar · 3.0 of 2.0". */
export function describeOverload(
  { resource, startDay, finishDay, peakUnits }: Overload,
  format: DisplayFormat,
): string {
  const units = `${formatUnits(peakUnits, format)} of ${formatUnits(resource.maxUnits, format)}`;
  return `${format.formatDayRange(startDay, finishDay)} · ${units}`;
}

export function getOverloadKey({ resource, startDay }: Overload): string {
  return `${resource.id} ${startDay}`;
}
