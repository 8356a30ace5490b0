import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLoad, getFirstCountedDay, getLoadContributions, getResourceLoads } from '@/lib/analysis/resource-load';
import type { LoadContribution } from '@/lib/analysis/resource-load';
import { formatUnits } from '@/lib/analysis/resource-text';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { clamp } from '@/lib/clamp';
import { describeFloat } from '@/lib/explain/float-sentences';
import type { IsoDate, Project, Resource } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { Sheet } from '../common/Sheet';
import { openProjectScreen } from '../navigation/routes';
import { measureCell, type CellLoad } from './cell-load';
import type { CellAddress, DayRange } from './grid-layout';
import { describePastPeriod, formatColumnDays, formatHours } from './load-text';

const TASK_ROW_HEIGHT = 61;
const MAX_VISIBLE_ROW_COUNT = 5.5;
/** A smaller excess would read as 0. */
const MIN_SHOWN_EXCESS = 0.005;

interface LoadCellSheetProps {
  cell: CellAddress;
  /** The week of `cell`, in the week view. */
  week?: DayRange;
  onClose(): void;
}

function describeTask(project: Project, node: ScheduledTask, format: DisplayFormat): string {
  const { actualStart, actualFinish } = node.task;
  const state = actualStart === null ? describeFloat(project, node) : actualFinish === null ? 'in progress' : 'done';
  return [format.formatShortDayRange(node.startDay, node.finishDay), state].filter(Boolean).join(' · ');
}

/** Returns each assignment's load on its busiest day of `range`, largest first. */
function listPeakContributions(
  project: Project,
  resourceId: string,
  range: DayRange,
  today: IsoDate,
): LoadContribution[] {
  const peaks = new Map<string, LoadContribution>();
  for (let day = range.startDay; day <= range.finishDay; day++) {
    for (const contribution of getLoadContributions(project, resourceId, day, today)) {
      const { id } = contribution.assignment;
      if (contribution.units > (peaks.get(id)?.units ?? 0)) peaks.set(id, contribution);
    }
  }
  return [...peaks.values()].sort((first, second) => second.units - first.units);
}

function describeLoad(
  project: Project,
  resource: Resource,
  cell: CellLoad,
  isWeek: boolean,
  format: DisplayFormat,
): string {
  const { needed, available } =
    cell.overload === 'none'
      ? { needed: formatUnits(cell.peakUnits, format), available: formatUnits(resource.maxUnits, format) }
      : formatLoad(cell.peakUnits, resource.maxUnits, format);
  const capacityText = resource.managesOwnLabor ? 'manages own labour' : `${available} available`;
  const parts = [`${isWeek ? 'Up to ' : ''}${needed} needed, ${capacityText}`];
  if (isWeek) parts.push(formatHours(cell.workHours, format));
  if (cell.overload === 'past') parts.push(describePastPeriod(project));
  return parts.join(' · ');
}

/** Returns the names that the resource gave to its days off in `range`. */
function describeDaysOff({ calendar }: Resource, { startDay, finishDay }: DayRange): string {
  const exceptions = (calendar?.exceptions ?? []).filter(
    ({ start, finish, intervals }) =>
      intervals.length === 0 && toEpochDay(start) <= finishDay && toEpochDay(finish) >= startDay,
  );
  return [...new Set(exceptions.map(({ name }) => name))].filter(Boolean).join(', ');
}

/** The tasks that load one resource on one day or in one week. It is empty when `cell` names no work resource. */
export function LoadCellSheet({ cell: { resourceId, day }, week, onClose }: LoadCellSheetProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const load = getResourceLoads(project, today).find(({ resource }) => resource.id === resourceId);
  if (load === undefined) return null;

  const { resource } = load;
  const range = week ?? { startDay: day, finishDay: day };
  const isWeek = week !== undefined;
  const cell = measureCell(project, load, range, getFirstCountedDay(project, today));
  const contributions = listPeakContributions(project, resourceId, range, today);
  const excessUnits = cell.peakUnits - resource.maxUnits;
  const rowCount = contributions.length + (cell.dayOffCount > 0 ? 1 : 0);

  function previewFix(): void {
    onClose();
    openProjectScreen(project.id, 'leveling', { resourceId });
  }

  return (
    <Sheet
      title={`${resource.name} · ${formatColumnDays(range, format)}`}
      subtitle={cell.peakUnits > 0 ? describeLoad(project, resource, cell, isWeek, format) : undefined}
      accessory={
        cell.overload === 'none' ? undefined : (
          <View style={styles.badge}>
            <Badge
              label={excessUnits < MIN_SHOWN_EXCESS ? 'Just over' : `${formatUnits(excessUnits, format)} over`}
              tone="red"
            />
          </View>
        )
      }
      contentHeight={clamp(rowCount, 1, MAX_VISIBLE_ROW_COUNT) * TASK_ROW_HEIGHT}
      footer={
        cell.overload === 'current' && (
          <Button label="Preview a fix" icon="git-compare-outline" variant="secondary" onPress={previewFix} />
        )
      }
      onClose={onClose}
    >
      {cell.dayOffCount > 0 && (
        <ListRow
          title={isWeek ? `${formatCount(cell.dayOffCount, 'day')} off` : 'Day off'}
          subtitle={describeDaysOff(resource, range)}
          icon="sunny-outline"
          iconColor="amber"
          hasChevron
          onPress={() => openProjectScreen(project.id, `resource/${resourceId}`)}
        />
      )}
      {rowCount === 0 && (
        <ListRow title={isWeek ? 'No tasks in this week' : 'No tasks on this day'} titleColor="textSecondary" />
      )}
      <PagedRows
        items={contributions}
        renderRow={({ assignment, node, units }) => (
          <ListRow
            key={assignment.id}
            title={node.task.name}
            subtitle={describeTask(project, node, format)}
            accessory={<AppText variant="bodyStrong">{formatUnits(units, format)}</AppText>}
            accessibilityLabel={`${node.task.name}, ${describeTask(project, node, format)}, ${formatUnits(units, format)}`}
            hasChevron
            onPress={() => openProjectScreen(project.id, `task/${node.task.id}`)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { marginRight: spacing.sm },
});
