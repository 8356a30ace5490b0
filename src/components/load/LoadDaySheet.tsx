import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstCountedDay, getLoadContributions, getResourceLoads } from '@/lib/analysis/resource-load';
import { findLoadSpan } from '@/lib/analysis/resource-load-spans';
import { clamp } from '@/lib/clamp';
import type { Project } from '@/lib/model/types';
import { describeFloat } from '@/lib/explain/float-sentences';
import type { ScheduledTask } from '@/lib/schedule/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { Sheet } from '../common/Sheet';
import { openProjectScreen } from '../navigation/project-routes';
import { formatUnits } from '../resources/resource-text';
import type { CellAddress } from './grid-layout';

const TASK_ROW_HEIGHT = 61;
const MAX_VISIBLE_ROW_COUNT = 5.5;

interface LoadDaySheetProps {
  cell: CellAddress;
  onClose(): void;
}

function describeTask(project: Project, node: ScheduledTask, format: DisplayFormat): string {
  const isInProgress = node.task.actualStart !== null && node.task.actualFinish === null;
  const state = isInProgress ? 'in progress' : (describeFloat(project, node) ?? 'done');
  return `${format.formatShortDayRange(node.startDay, node.finishDay)} · ${state}`;
}

/** The tasks that load one resource on one day. It is empty when `cell` names no work resource. */
export function LoadDaySheet({ cell: { resourceId, day }, onClose }: LoadDaySheetProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const load = getResourceLoads(project, today).find(({ resource }) => resource.id === resourceId);
  if (load === undefined) return null;

  const { resource, spans } = load;
  const contributions = getLoadContributions(project, resource.id, day, today);
  const { units, isOverloaded } = findLoadSpan(spans, day) ?? { units: 0, isOverloaded: false };
  const isPast = day < getFirstCountedDay(project, today);
  const loadText = `${formatUnits(units, format)} needed, ${formatUnits(resource.maxUnits, format)} available`;

  function previewFix(): void {
    onClose();
    openProjectScreen(project.id, 'leveling', { resourceId });
  }

  return (
    <Sheet
      title={`${resource.name} · ${format.formatDay(day)}`}
      subtitle={isOverloaded && isPast ? `${loadText} · before the status date` : loadText}
      accessory={
        isOverloaded ? (
          <View style={styles.badge}>
            <Badge label={`${formatUnits(units - resource.maxUnits, format)} over`} tone="red" />
          </View>
        ) : undefined
      }
      contentHeight={clamp(contributions.length, 1, MAX_VISIBLE_ROW_COUNT) * TASK_ROW_HEIGHT}
      footer={
        isOverloaded &&
        !isPast && <Button label="Preview a fix" icon="git-compare-outline" variant="secondary" onPress={previewFix} />
      }
      onClose={onClose}
    >
      {contributions.length === 0 && <ListRow title="No tasks on this day" titleColor="textSecondary" />}
      <PagedRows
        items={contributions}
        renderRow={({ assignment, node, units: taskUnits }) => (
          <ListRow
            key={assignment.id}
            title={node.task.name}
            subtitle={describeTask(project, node, format)}
            accessory={<AppText variant="bodyStrong">{formatUnits(taskUnits, format)}</AppText>}
            accessibilityLabel={`${node.task.name}, ${describeTask(project, node, format)}, ${formatUnits(taskUnits, format)}`}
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
