import { useState, type ReactNode } from 'react';

import { removeTime, toEpochDay } from '@/lib/calendar/epoch-day';
import { getMidnight, toStartInstant } from '@/lib/calendar/instant';
import { isMidDay } from '@/lib/calendar/visible-times';
import type { WorkingTime } from '@/lib/calendar/working-time';
import type { IsoDate, StoredDate } from '@/lib/model/types';
import { useDisplayFormat, useToday } from '@/state/hooks';

import { DatePicker } from './DatePicker';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';

interface DateRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error' | 'isDisabled'> {
  value: StoredDate | null;
  /** Picking the day of `value` again keeps its time. */
  onChange(date: StoredDate): void;
  /** Adds a clear button while a date is set. */
  onClear?(): void;
  /** Shown while no date is set. */
  placeholder?: string;
  /** The date that the picker opens on while none is set; today by default. */
  initialDate?: IsoDate;
  /** With it, a time of `value` that divides its working day is shown too. */
  workingTime?: WorkingTime;
}

export function DateRow({
  value,
  onChange,
  onClear,
  placeholder = 'None',
  initialDate,
  workingTime,
  ...rowProps
}: DateRowProps): ReactNode {
  const { formatDay, formatTime } = useDisplayFormat();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const clearLabel = `Clear ${rowProps.title.toLowerCase()}`;

  function formatDate(date: StoredDate): string {
    const day = toEpochDay(date);
    const instant = toStartInstant(date);
    const isTimeShown = workingTime !== undefined && isMidDay(workingTime, instant, day);
    return isTimeShown ? `${formatDay(day)}, ${formatTime(instant - getMidnight(day))}` : formatDay(day);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={value === null ? placeholder : formatDate(value)}
        onPress={() => setIsPicking(true)}
        trailingControl={
          onClear &&
          value !== null && (
            <IconButton icon="close-circle-outline" label={clearLabel} color="textSecondary" onPress={onClear} />
          )
        }
      />
      {isPicking && (
        <DatePicker
          title={rowProps.title}
          value={removeTime(value ?? initialDate ?? today)}
          onSelect={(date) => onChange(value !== null && removeTime(value) === date ? value : date)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
