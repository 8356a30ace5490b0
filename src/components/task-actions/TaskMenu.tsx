import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { canReorderTask } from '@/lib/edits/reorder-task';
import { getWbsCodes } from '@/lib/model/outline';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes } from '@/theme';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useTaskActions } from './use-task-actions';

const MAX_ROW_COUNT = 8;

interface TaskMenuProps {
  node: ScheduledTask;
  onShowWhy(): void;
  onSelectTask(taskId: string | null): void;
  onStartMultiSelect(): void;
  onClose(): void;
}

/** The rest of a task's actions. The paired buttons keep the sheet open, so that they can be tapped repeatedly. */
export function TaskMenu({ node, onShowWhy, onSelectTask, onStartMultiSelect, onClose }: TaskMenuProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const actions = useTaskActions();
  const { id, name, type, durationDays, actualStart, actualFinish } = node.task;
  const canMove = actualStart === null;
  const canResize = type === 'task' && actualFinish === null;
  const rowCount = MAX_ROW_COUNT - [node.isSummary, !canMove, !canResize].filter(Boolean).length;

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet
      title={name}
      subtitle={format.formatDayRange(node.startDay, node.finishDay)}
      contentHeight={rowCount * (sizes.row + 1)}
      onClose={onClose}
    >
      <ListRow title="Why these dates?" icon="help-circle-outline" onPress={onShowWhy} />
      {!node.isSummary && (
        <ListRow
          title="Update progress"
          icon="checkmark-circle-outline"
          onPress={closeAndRun(() => actions.openProgress(id))}
        />
      )}
      {canMove && (
        <ListRow
          title="Start"
          icon="calendar-outline"
          value={format.formatShortDay(node.startDay)}
          trailingControl={
            <View style={styles.pair}>
              <IconButton
                icon="arrow-back"
                label="Move a day earlier"
                variant="outlined"
                onPress={() => actions.moveByDays(id, -1)}
              />
              <IconButton
                icon="arrow-forward"
                label="Move a day later"
                variant="outlined"
                onPress={() => actions.moveByDays(id, 1)}
              />
            </View>
          }
        />
      )}
      {canResize && (
        <ListRow
          title="Duration"
          icon="hourglass-outline"
          value={formatDays(durationDays)}
          trailingControl={
            <View style={styles.pair}>
              <IconButton
                icon="remove"
                label="Make a day shorter"
                variant="outlined"
                isDisabled={durationDays <= 1}
                onPress={() => actions.resizeByDays(id, -1)}
              />
              <IconButton
                icon="add"
                label="Make a day longer"
                variant="outlined"
                onPress={() => actions.resizeByDays(id, 1)}
              />
            </View>
          }
        />
      )}
      <ListRow
        title="Order"
        icon="list-outline"
        value={getWbsCodes(project.tasks)[node.index]}
        trailingControl={
          <View style={styles.pair}>
            <IconButton
              icon="arrow-up"
              label="Move up"
              variant="outlined"
              isDisabled={!canReorderTask(project, id, 'up')}
              onPress={() => actions.reorder(id, 'up')}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              variant="outlined"
              isDisabled={!canReorderTask(project, id, 'down')}
              onPress={() => actions.reorder(id, 'down')}
            />
          </View>
        }
      />
      <ListRow
        title="Duplicate"
        icon="copy-outline"
        onPress={closeAndRun(() => onSelectTask(actions.duplicate(id) ?? id))}
      />
      <ListRow title="Select several" icon="checkmark-done-outline" onPress={closeAndRun(onStartMultiSelect)} />
      <ListRow
        title="Delete"
        titleColor="red"
        icon="trash-outline"
        onPress={closeAndRun(() => actions.remove([id], () => onSelectTask(null)))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
});
