import { useState, type ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { countIntervalMinutes } from '@/lib/model/calendars';
import type { CalendarException } from '@/lib/model/types';
import { addExceptions, groupIntoRuns, type ExceptionRun } from '@/lib/settings/calendar-exceptions';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { ExceptionSheet } from './ExceptionSheet';

/** About a year of holidays. An imported calendar can hold decades of them. */
const INITIAL_ROW_COUNT = 12;

const KINDS = {
  holidays: { title: 'Holidays', addLabel: 'Add holidays', icon: 'sunny-outline', example: 'Summer shutdown' },
  daysOff: { title: 'Days off', addLabel: 'Add days off', icon: 'sunny-outline', example: 'Leave' },
  workingDays: {
    title: 'Extra working days',
    addLabel: 'Add working days',
    icon: 'hammer-outline',
    example: 'Road closure',
  },
} as const;

interface ExceptionsSectionProps {
  kind: keyof typeof KINDS;
  /** All of the calendar's exceptions. The section shows those of its kind. */
  exceptions: CalendarException[];
  /** Leaves out the title while there is nothing under it. */
  hidesEmptyTitle?: boolean;
  onChange(exceptions: CalendarException[]): void;
  /** Further rows at the end. */
  children?: ReactNode;
}

export function ExceptionsSection({
  kind,
  exceptions,
  hidesEmptyTitle,
  onChange,
  children,
}: ExceptionsSectionProps): ReactNode {
  const { title, addLabel, icon, example } = KINDS[kind];
  const { formatDayRange, formatNumber } = useDisplayFormat();
  const { hoursPerDay } = useProject();
  const [isAdding, setIsAdding] = useState(false);
  const isWorking = kind === 'workingDays';
  const runs = groupIntoRuns(exceptions.filter(({ intervals }) => intervals.length > 0 === isWorking));

  function renderRun({ name, start, finish, intervals, members }: ExceptionRun): ReactNode {
    const [firstDay, lastDay] = [toEpochDay(start), toEpochDay(finish)];
    const dates = formatDayRange(firstDay, lastDay);
    const dayCountText = formatCount(lastDay - firstDay + 1, 'day');
    const length = isWorking
      ? `${dayCountText} of ${formatNumber(countIntervalMinutes(intervals) / 60)} h`
      : dayCountText;
    const isNamedDay = name !== '' && start === finish && !isWorking;
    return (
      <ListRow
        key={exceptions.indexOf(members[0])}
        icon={icon}
        title={dates}
        subtitle={isNamedDay ? name : [name, length].filter(Boolean).join(' · ')}
        trailingControl={
          <IconButton
            icon="trash-outline"
            label={`Remove ${dates}`}
            color="textSecondary"
            onPress={() => onChange(exceptions.filter((exception) => !members.includes(exception)))}
          />
        }
      />
    );
  }

  return (
    <>
      {(runs.length > 0 || !hidesEmptyTitle) && (
        <SectionHeader title={title} detail={runs.length > 0 ? `${runs.length}` : undefined} />
      )}
      <PagedRows items={runs} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRun} />
      <ListRow title={addLabel} titleColor="accent" icon="add" iconColor="accent" onPress={() => setIsAdding(true)} />
      {children}
      {isAdding && (
        <ExceptionSheet
          title={addLabel}
          namePlaceholder={`Optional, such as ${example}`}
          isWorking={isWorking}
          hoursPerDay={hoursPerDay}
          onAdd={(exception) => onChange(addExceptions(exceptions, [exception]))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
