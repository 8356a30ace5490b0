import { useState, type ReactNode } from 'react';

import { getUncutDays, type DurationCut } from '@/lib/forecast/duration-cuts';
import type { RecoveryOption, RecoveryOptions } from '@/lib/forecast/recovery-options';
import { getTaskIndex } from '@/lib/model/outline';
import { getDistinctName } from '@/lib/text/distinct-name';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { CutRow } from './CutRow';

interface RecoveryListProps {
  cuts: readonly DurationCut[];
  /** The latest result, which lags behind `cuts` while the next one is calculated. */
  options: RecoveryOptions;
  onChangeCut(cut: DurationCut): void;
  onShowMore(): void;
}

/** Returns `order` followed by the items of `indexes` that it lacks; `order` itself when there are none. */
function extendOrder(order: number[], indexes: number[]): number[] {
  const newIndexes = [...new Set(indexes)].filter((index) => !order.includes(index));
  return newIndexes.length === 0 ? order : [...order, ...newIndexes];
}

export function RecoveryList({ cuts, options, onChangeCut, onShowMore }: RecoveryListProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const { gainingOptions, parallelOptions, cutGainDays, hasMore } = options;
  const cutIndexes = cuts.map(({ taskId }) => getTaskIndex(project, taskId));
  // A row keeps its position once it is shown, so that its buttons do not move between taps.
  const [previousOrder, setOrder] = useState<number[]>([]);
  const order = extendOrder(previousOrder, [...cutIndexes, ...gainingOptions.map(({ taskIndex }) => taskIndex)]);
  if (order !== previousOrder) setOrder(order);
  const getName = (taskIndex: number): string => getDistinctName(project, taskIndex);

  function describeOption({ gainDays, nextTaskIndex }: RecoveryOption, isCut: boolean): string {
    if (gainDays === 0) return `Cut it together with ${getName(nextTaskIndex!)}`;
    const gainText = isCut ? `${format.formatNumber(gainDays)} more to give` : `Can give ${formatDays(gainDays)}`;
    return nextTaskIndex === null ? gainText : `${gainText}, then ${getName(nextTaskIndex)} drives`;
  }

  function describeTask(taskIndex: number): string {
    const cutIndex = cutIndexes.indexOf(taskIndex);
    const option = [...gainingOptions, ...parallelOptions].find((candidate) => candidate.taskIndex === taskIndex);
    if (cutIndex === -1) return option === undefined ? 'No gain now' : describeOption(option, false);
    const uncutDays = getUncutDays(project, taskIndex, today);
    const parts = [`${format.formatNumber(uncutDays)} → ${formatDays(uncutDays - cuts[cutIndex].days)}`];
    if (cutGainDays[cutIndex] > 0) parts.push(`gains ${format.formatNumber(cutGainDays[cutIndex])}`);
    if (option !== undefined) parts.push(describeOption(option, true));
    return parts.join(' · ');
  }

  function renderRow(taskIndex: number): ReactNode {
    return (
      <CutRow
        key={taskIndex}
        taskIndex={taskIndex}
        cutDays={cuts[cutIndexes.indexOf(taskIndex)]?.days ?? 0}
        subtitle={describeTask(taskIndex)}
        onChange={(days) => onChangeCut({ taskId: project.tasks[taskIndex].id, days })}
      />
    );
  }

  const parallelIndexes = parallelOptions.map(({ taskIndex }) => taskIndex).filter((index) => !order.includes(index));
  if (order.length === 0 && parallelIndexes.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        title="No task can gain time"
        message="This date is held by a constraint, a pinned task, or work with no more than a day left. “Why?” on the Gantt shows which."
      />
    );
  }
  return (
    <>
      {order.length > 0 && <SectionHeader title="Where time can be gained" />}
      {order.map(renderRow)}
      {hasMore && <ListRow title="Look at more tasks" titleColor="accent" icon="chevron-down" onPress={onShowMore} />}
      {parallelIndexes.length > 0 && <SectionHeader title="No gain alone" detail="parallel paths" />}
      <PagedRows items={parallelIndexes} initialRowCount={4} renderRow={renderRow} />
    </>
  );
}
