import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { IsoDate } from '@/lib/model/types';
import { listEarlierUpdates } from '@/lib/reports/weekly/report-period';
import type { WeeklyReport } from '@/lib/reports/weekly/weekly-report';
import { useDisplayFormat } from '@/state/hooks';

import { ChoiceRow } from '../common/ChoiceRow';

const MAX_CHOICE_COUNT = 31;

/** Chooses the update that the report follows. With fewer than two there is nothing to choose. */
export function ReportPeriodRow({
  report,
  onChange,
}: {
  report: WeeklyReport;
  onChange(sinceDate: IsoDate): void;
}): ReactNode {
  const format = useDisplayFormat();
  const { project, options, period } = report;
  const updates = listEarlierUpdates(project, options.today).slice(0, MAX_CHOICE_COUNT);
  if (updates.length < 2 || period.previousUpdate === null) return null;
  return (
    <ChoiceRow
      icon="calendar-outline"
      title="Since the update of"
      choices={updates.map(({ statusDate }) => ({
        value: statusDate,
        label: format.formatDay(toEpochDay(statusDate)),
      }))}
      value={period.previousUpdate.statusDate}
      onChange={onChange}
    />
  );
}
