import { useState, type ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { DateRange, SpecialDayRun } from '@/lib/settings/special-days';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { DateRangeForm } from './DateRangeForm';

/** An imported calendar can hold decades of holidays, so rows are added a page at a time. */
const PAGE_SIZE = 20;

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
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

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
      <SectionHeader title={title} />
      {runs.slice(0, shownCount).map(renderRun)}
      {runs.length > shownCount && (
        <ListRow
          icon="chevron-down"
          title="Show more"
          value={`${runs.length - shownCount}`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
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
