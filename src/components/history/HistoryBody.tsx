import { useMemo, useState, type ReactNode } from 'react';

import { describeFinishVariance } from '@/lib/analysis/baseline-variance';
import { getEarnedValue } from '@/lib/analysis/earned-value';
import { listTrendSeries, type TrendSeries } from '@/lib/analysis/finish-trend';
import { formatIndex } from '@/lib/analysis/health';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { HistoryRecord } from '@/lib/model/types';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ValueChart } from '../baseline/ValueChart';
import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { TrendChart } from './TrendChart';

function describeTrend({ baselineDay, slipDays }: TrendSeries): string {
  if (baselineDay !== null) return describeFinishVariance(slipDays);
  if (slipDays === 0) return 'As first forecast';
  return `${formatDays(Math.abs(slipDays))} ${slipDays > 0 ? 'later' : 'earlier'} than first forecast`;
}

function HistoryRow({ record }: { record: HistoryRecord }): ReactNode {
  const format = useDisplayFormat();
  const { statusDate, finish, percentComplete, pv, ev, ac } = record;
  const facts = [
    `Finish ${format.formatShortDay(toEpochDay(finish))}`,
    pv > 0 && `SPI ${formatIndex(ev / pv, format)}`,
    ac > 0 && `CPI ${formatIndex(ev / ac, format)}`,
  ];
  return (
    <ListRow
      title={format.formatDay(toEpochDay(statusDate))}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={`${percentComplete}% done`}
    />
  );
}

/** The project's history must not be empty. */
export function HistoryBody(): ReactNode {
  const project = useProject();
  const { formatDay, formatNumber } = useDisplayFormat();
  const earnedValue = getEarnedValue(project, useToday())?.project;
  const allSeries = useMemo(() => listTrendSeries(project), [project]);
  const [taskId, setTaskId] = useState<string | null>(null);
  const series = allSeries.find((candidate) => candidate.taskId === taskId) ?? allSeries[0];

  return (
    <ScreenScrollView>
      {allSeries.length > 1 && (
        <ChoiceRow
          title="Trend of"
          icon="flag-outline"
          choices={allSeries.map((choice) => ({
            value: choice.taskId,
            label: choice.name,
            subtitle: describeTrend(choice),
          }))}
          value={series.taskId}
          onChange={setTaskId}
        />
      )}
      <SectionHeader
        title={`Forecast ${formatDay(series.points.at(-1)!.forecastDay)}`}
        detail={describeTrend(series)}
      />
      <TrendChart series={series} />
      {earnedValue !== undefined && earnedValue.bac > 0 && (
        <>
          <SectionHeader title="Earned value" />
          <ValueChart earnedValue={earnedValue} />
        </>
      )}
      <SectionHeader title="Updates" detail={formatNumber(project.history.length)} />
      <PagedRows
        items={project.history.slice().reverse()}
        renderRow={(record) => <HistoryRow key={record.statusDate} record={record} />}
      />
    </ScreenScrollView>
  );
}
