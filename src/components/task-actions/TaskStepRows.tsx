import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { canReorderTask } from '@/lib/edits/reorder-task';
import { getWbsCodes } from '@/lib/model/outline';
import type { Project, Task } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatDuration } from '@/lib/text/format-duration';
import { useDisplayFormat } from '@/state/hooks';

import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { useTaskActions } from './use-task-actions';

interface StepRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'value'> {
  buttons: { icon: IconName; label: string; isDisabled?: boolean; onPress(): void }[];
}

function StepRow({ buttons, ...rowProps }: StepRowProps): ReactNode {
  const controls = buttons.map((button) => <IconButton key={button.label} variant="outlined" {...button} />);
  return <ListRow {...rowProps} trailingControl={<View style={styles.buttons}>{controls}</View>} />;
}

function canMove({ actualStart, spanKind }: Task): boolean {
  return actualStart === null && spanKind === null;
}

function canResize({ type, actualFinish, spanKind }: Task): boolean {
  return type === 'task' && actualFinish === null && spanKind === null;
}

export function countStepRows(task: Task): number {
  return 1 + Number(canMove(task)) + Number(canResize(task));
}

interface TaskStepRowsProps {
  project: Project;
  node: ScheduledTask;
  /** Given while a sort, grouping or filter would hide a change of order. It replaces the Order buttons. */
  onShowOutline?(): void;
}

/** Buttons that move, resize and reorder a task one step at a time. */
export function TaskStepRows({ project, node, onShowOutline }: TaskStepRowsProps): ReactNode {
  const { task } = node;
  const format = useDisplayFormat();
  const actions = useTaskActions();

  return (
    <>
      {canMove(task) && (
        <StepRow
          title="Start"
          icon="calendar-outline"
          value={format.formatShortDay(node.startDay)}
          buttons={[
            { icon: 'arrow-back', label: 'Move a day earlier', onPress: () => actions.moveByDays(task.id, -1) },
            { icon: 'arrow-forward', label: 'Move a day later', onPress: () => actions.moveByDays(task.id, 1) },
          ]}
        />
      )}
      {canResize(task) && (
        <StepRow
          title="Duration"
          icon="hourglass-outline"
          value={formatDuration(project, task.durationDays, task.isElapsed)}
          buttons={[
            {
              icon: 'remove',
              label: 'Make a day shorter',
              isDisabled: task.durationDays <= 1,
              onPress: () => actions.resizeByDays(task.id, -1),
            },
            { icon: 'add', label: 'Make a day longer', onPress: () => actions.resizeByDays(task.id, 1) },
          ]}
        />
      )}
      {onShowOutline ? (
        <ListRow
          title="Order"
          subtitle="Show the whole outline to reorder"
          icon="list-outline"
          hasChevron
          onPress={onShowOutline}
        />
      ) : (
        <StepRow
          title="Order"
          icon="list-outline"
          value={getWbsCodes(project.tasks)[node.index]}
          buttons={(['up', 'down'] as const).map((direction) => ({
            icon: `arrow-${direction}`,
            label: `Move ${direction}`,
            isDisabled: !canReorderTask(project, task.id, direction),
            onPress: () => actions.reorderTask(task.id, direction),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
