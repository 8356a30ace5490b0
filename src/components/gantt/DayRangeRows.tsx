import type { ReactNode } from 'react';

import { toEpochDay, toIsoDate } from '@/lib/calendar/epoch-day';
import type { DayRange } from '@/lib/gantt/date-window';

import { DateRow } from '../common/DateRow';

interface DayRangeRowsProps {
  range: DayRange;
  onChange(range: DayRange): void;
}

/** The two ends of a range. Moving one end past the other sets both to that day. */
export function DayRangeRows({ range: { firstDay, lastDay }, onChange }: DayRangeRowsProps): ReactNode {
  return (
    <>
      <DateRow
        icon="calendar-outline"
        title="From"
        value={toIsoDate(firstDay)}
        onChange={(date) => onChange({ firstDay: toEpochDay(date), lastDay: Math.max(lastDay, toEpochDay(date)) })}
      />
      <DateRow
        icon="flag-outline"
        title="To"
        value={toIsoDate(lastDay)}
        onChange={(date) => onChange({ firstDay: Math.min(firstDay, toEpochDay(date)), lastDay: toEpochDay(date) })}
      />
    </>
  );
}
