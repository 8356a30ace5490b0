import { useState, type ReactNode } from 'react';

import type { Calendar } from '@/lib/model/types';
import { parseDurationDays } from '@/lib/text/parse-duration';
import { formatDays } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';

import { ListRow, type ListRowProps } from './ListRow';
import { Stepper } from './Stepper';

interface DaysRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
  calendar: Calendar;
  /** NaN while the typed text is not a duration, which every schema refuses. */
  days: number;
  onChange(days: number): void;
  /** Returns the value after a press on minus or plus. */
  getSteppedDays(days: number, direction: -1 | 1): number;
}

/** A duration or lag in working days, which can be stepped or typed as "3d", "4h" or "2w". */
export function DaysRow({ calendar, days, onChange, getSteppedDays, error, ...rowProps }: DaysRowProps): ReactNode {
  const { locale } = useServices();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isUnreadable = Number.isNaN(days);
  const unreadableError = isFocused ? undefined : 'Enter a length such as 3d, 4h or 2w';

  return (
    <ListRow
      {...rowProps}
      error={isUnreadable ? unreadableError : error}
      isTitleOnControl
      trailingControl={
        <Stepper
          label={rowProps.title}
          value={typedText ?? (isUnreadable ? '' : formatDays(days))}
          onChangeText={(text) => {
            setTypedText(text);
            onChange(parseDurationDays(text, calendar, locale.decimalSeparator) ?? NaN);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (!isUnreadable) setTypedText(null);
          }}
          onStep={(direction) => {
            setTypedText(null);
            onChange(getSteppedDays(isUnreadable ? 0 : days, direction));
          }}
        />
      }
    />
  );
}
