import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getFinishVarianceDays, getProjectFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import {
  listSummaryValues,
  type DeletedTask,
  type EarnedValue,
  type EarnedValueReport,
} from '@/lib/analysis/earned-value';
import { getProjectProgress, getTaskProgresses } from '@/lib/analysis/planned-progress';
import { getOutline } from '@/lib/model/outline';
import type { Baseline, IsoDate, Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { VirtualList } from '../common/VirtualList';
import { useShowProjectTab } from '../navigation/routes';
import { BaselineRows } from './BaselineRows';
import { FigureHeader, FigureRow } from './FigureTable';
import { ProgressSummary } from './ProgressSummary';
import { listProgressFigures, listValueFigures, PROGRESS_COLUMNS, VALUE_COLUMNS } from './report-figures';
import { StatusDateRow } from './StatusDateRow';
import { ValueDetailSheet } from './ValueDetailSheet';
import { ValueSummary } from './ValueSummary';

const STICKY_INDEXES = [0];
const PROJECT_ROW = { name: 'Project', level: 0 };

interface ValueItem {
  kind: 'value';
  name: string;
  level: number;
  earnedValue: EarnedValue;
}

type ReportItem =
  | ValueItem
  | { kind: 'columns' | 'deleted-heading' }
  /** `taskIndex` is null for the project. */
  | { kind: 'progress'; name: string; level: number; taskIndex: number | null }
  | { kind: 'deleted'; deletedTask: DeletedTask };

function listValueItems(project: Project, report: EarnedValueReport, today: IsoDate): ReportItem[] {
  const { tasks } = project;
  const { levels } = getOutline(tasks);
  return [
    { kind: 'value', ...PROJECT_ROW, earnedValue: report.project },
    ...listSummaryValues(project, today).map(({ taskIndex, earnedValue }): ReportItem => ({
      kind: 'value',
      name: tasks[taskIndex].name,
      level: levels[taskIndex],
      earnedValue,
    })),
  ];
}

function listProgressItems(project: Project): ReportItem[] {
  const { levels } = getOutline(project.tasks);
  const nodes = getSchedule(project).tasks.filter(({ isActive }) => isActive);
  return [
    { kind: 'progress', ...PROJECT_ROW, taskIndex: null },
    ...nodes.map(({ task, index }): ReportItem => ({
      kind: 'progress',
      name: task.name,
      level: levels[index],
      taskIndex: index,
    })),
  ];
}

function buildItems(project: Project, report: EarnedValueReport, today: IsoDate): ReportItem[] {
  const rows = report.project.bac > 0 ? listValueItems(project, report, today) : listProgressItems(project);
  const items: ReportItem[] = [{ kind: 'columns' }, ...rows];
  if (report.deletedTasks.length > 0) items.push({ kind: 'deleted-heading' });
  return items.concat(report.deletedTasks.map((deletedTask) => ({ kind: 'deleted', deletedTask })));
}

interface BaselineReportProps {
  baseline: Baseline;
  report: EarnedValueReport;
}

/** The plan against its active baseline: in money or, when the baseline has no cost, in percent and days. */
export function BaselineReport({ baseline, report }: BaselineReportProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const showProjectTab = useShowProjectTab();
  const items = useMemo(() => buildItems(project, report, today), [project, report, today]);
  const [detailItem, setDetailItem] = useState<ValueItem | null>(null);
  const { currency } = project;
  const hasCosts = report.project.bac > 0;

  function renderItem({ item }: { item: ReportItem }): ReactElement {
    switch (item.kind) {
      case 'columns':
        return hasCosts ? (
          <FigureHeader title={`In ${currency}`} columns={VALUE_COLUMNS} />
        ) : (
          <FigureHeader title="Against the baseline" columns={PROGRESS_COLUMNS} />
        );
      case 'value':
        return (
          <FigureRow
            name={item.name}
            level={item.level}
            isGroup={item.level <= 1}
            columns={VALUE_COLUMNS}
            figures={listValueFigures(item.earnedValue, currency, format)}
            onPress={() => setDetailItem(item)}
          />
        );
      case 'progress': {
        const { taskIndex } = item;
        const task = taskIndex === null ? null : project.tasks[taskIndex];
        const figures =
          taskIndex === null
            ? listProgressFigures(getProjectProgress(project, today), getProjectFinishVarianceDays(project))
            : listProgressFigures(
                getTaskProgresses(project, today)[taskIndex],
                getFinishVarianceDays(project, taskIndex),
              );
        return (
          <FigureRow
            name={item.name}
            level={item.level}
            isGroup={task === null || task.type === 'summary'}
            columns={PROGRESS_COLUMNS}
            figures={figures}
            onPress={() => showProjectTab(project.id, 'gantt', { taskId: task?.id })}
          />
        );
      }
      case 'deleted-heading':
        return (
          <SectionHeader title="Deleted since the baseline" detail={format.formatNumber(report.deletedTasks.length)} />
        );
      case 'deleted': {
        const { entry, span, pv } = item.deletedTask;
        return (
          <ListRow
            title={entry.deletedTaskName ?? 'Deleted task'}
            subtitle={`Was planned for ${format.formatShortDayRange(span.startDay, span.finishDay)}`}
            value={hasCosts ? `PV ${format.formatMoney(pv, currency)}` : undefined}
          />
        );
      }
    }
  }

  return (
    <>
      <VirtualList
        data={items}
        stickyHeaderIndices={STICKY_INDEXES}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <StatusDateRow />
            <BaselineRows baseline={baseline} />
            {hasCosts ? (
              <ValueSummary earnedValue={report.project} />
            ) : (
              <ProgressSummary progress={getProjectProgress(project, today)} />
            )}
          </>
        }
      />
      {detailItem !== null && (
        <ValueDetailSheet
          name={detailItem.name}
          earnedValue={detailItem.earnedValue}
          currency={currency}
          onClose={() => setDetailItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
