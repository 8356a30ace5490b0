import { useState, type ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { DateRange, SpecialDayRun } from '@/lib/settings/special-days';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { DateRangeForm } from './DateRangeForm';

/** About a year of holidays. An imported calendar can hold decades of them. */
const INITIAL_ROW_COUNT = 20;

const KINDS = {
  holidays: { title: 'Holidays', addLabel: 'Add holidays', icon: 'sunny-outline', sheetHeight: 220 },
  extraDays: { title: 'Extra working days', addLabel: 'Add working days', icon: 'hammer-outline', sheetHeight: 285 },
} as const;

interface SpecialDaysSectionProps {
  kind: keyof typeof KINDS;
  runs: SpecialDayRun[];
  onAdd(range: DateRange, hours: number | null): void;
  onRemove(range: DateRange): void;
}

export function SpecialDaysSection({ kind, runs, onAdd, onRemove }: SpecialDaysSectionProps): ReactNode {
  const { title, addLabel, icon, sheetHeight } = KINDS[kind];
  const { formatDayRange, formatNumber } = useDisplayFormat();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);

  function addRange(range: DateRange, hours: number | null): void {
    onAdd(range, hours);
    setIsAdding(false);
  }

  function renderRun(run: SpecialDayRun): ReactNode {
    const [firstDay, lastDay] = [toEpochDay(run.firstDate), toEpochDay(run.lastDate)];
    const dates = formatDayRange(firstDay, lastDay);
    const length = formatCount(lastDay - firstDay + 1, 'day');
    return (
      <ListRow
        key={run.firstDate}
        icon={icon}
        title={dates}
        subtitle={run.hours === null ? length : `${length} of ${formatNumber(run.hours)} h`}
        trailingControl={
          <IconButton
            icon="trash-outline"
            label={`Remove ${dates}`}
            color="textSecondary"
            onPress={() => onRemove(run)}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={title} detail={runs.length > 0 ? `${runs.length}` : undefined} />
      <PagedRows items={runs} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRun} />
      <ListRow icon="add" title={addLabel} titleColor="accent" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <Sheet
          title={addLabel}
          subtitle="One day, or a range"
          contentHeight={sheetHeight}
          onClose={() => setIsAdding(false)}
        >
          <DateRangeForm initialDate={today} hasHours={kind === 'extraDays'} onAdd={addRange} />
        </Sheet>
      )}
    </>
  );
}
