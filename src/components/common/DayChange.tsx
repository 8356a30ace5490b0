import type { ReactNode } from 'react';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import { useDisplayFormat } from '@/state/hooks';

import { AppText } from './AppText';

/** Two dates with their years are longer than this, and fit a 320 pt card only in smaller type. */
const MAX_LARGE_LENGTH = 19;
const NO_BREAK_SPACE = '\u00a0';

/** "26 Apr → 10 May" in large type, or one date when both are equal. A line breaks only at the arrow. */
export function DayChange({ fromDay, toDay }: { fromDay: EpochDay; toDay: EpochDay }): ReactNode {
  const { formatShortDay } = useDisplayFormat();
  const text = [...new Set([fromDay, toDay])]
    .map((day) => formatShortDay(day).replaceAll(' ', NO_BREAK_SPACE))
    .join(' → ');
  return <AppText variant={text.length > MAX_LARGE_LENGTH ? 'subheading' : 'metric'}>{text}</AppText>;
}
