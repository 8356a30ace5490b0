import { useState, type ReactNode } from 'react';

import { formatLength } from '@/lib/text/format-duration';
import { getDurationStyle, parseTimeSpan } from '@/lib/text/parse-duration';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

import { ListRow, type ListRowProps } from './ListRow';
import { Stepper } from './Stepper';

const ELAPSED_STYLE = { hoursPerDay: 24, daysPerWeek: 7 };

interface DaysRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
  /** NaN while the typed text is not a duration, which every schema refuses. */
  days: number;
  /** Whether `days` are 24-hour days. */
  isElapsed: boolean;
  /** Set when `onChange` can change the unit. Otherwise "3ed" is refused for working days. */
  canBecomeElapsed?: boolean;
  /** The calendar whose week "1w" means; by default, the project's. */
  calendarId?: string | null;
  /** `isElapsed` turns true for text such as "3ed". */
  onChange(days: number, isElapsed: boolean): void;
  /** Returns the value after a press on minus or plus. */
  getSteppedDays(days: number, direction: -1 | 1): number;
}

/** A duration or lag, which can be stepped or typed as "3d", "4h", "2w" or "3ed". */
export function DaysRow({
  days,
  isElapsed,
  canBecomeElapsed,
  calendarId,
  onChange,
  getSteppedDays,
  error,
  ...rowProps
}: DaysRowProps): ReactNode {
  const project = useProject();
  const { decimalSeparator } = useServices().locale;
  const [typed, setTyped] = useState<{ text: string; days: number; isWrongUnit: boolean } | null>(null);
  // A change of `days` by another control replaces the typed text.
  const typedText = typed !== null && Object.is(typed.days, days) ? typed.text : null;
  const [isFocused, setIsFocused] = useState(false);
  const isUnreadable = Number.isNaN(days);
  const syntaxError = isFocused ? undefined : 'Enter a length such as 3d, 4h or 2w';
  const unreadableError = typed?.isWrongUnit ? 'This task counts working days, not calendar days' : syntaxError;

  function changeText(text: string): void {
    const style = isElapsed ? ELAPSED_STYLE : getDurationStyle(project, calendarId);
    const span = parseTimeSpan(text, { ...style, decimalSeparator });
    const isTypedElapsed = isElapsed || span?.unit === 'elapsed-days';
    const isWrongUnit = isTypedElapsed && !isElapsed && !canBecomeElapsed;
    const typedDays = span === null || span.unit === 'percent' || isWrongUnit ? NaN : span.value;
    setTyped({ text, days: typedDays, isWrongUnit });
    onChange(typedDays, isTypedElapsed);
  }

  return (
    <ListRow
      {...rowProps}
      error={isUnreadable ? unreadableError : error}
      isTitleOnControl
      trailingControl={
        <Stepper
          label={rowProps.title}
          value={typedText ?? (isUnreadable ? '' : formatLength(project, days, isElapsed))}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (!isUnreadable) setTyped(null);
          }}
          onStep={(direction) => {
            setTyped(null);
            onChange(getSteppedDays(isUnreadable ? 0 : days, direction), isElapsed);
          }}
        />
      }
    />
  );
}
