import type { ReactNode } from 'react';

import { canRepeatTask } from '@/lib/edits/repeat-task';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes } from '@/theme';

import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import type { ActionButtonProps } from './ActionButton';
import { countStepRows, TaskStepRows } from './TaskStepRows';
import { useTaskActions } from './use-task-actions';

/** Why, Outdent, Indent, Move to, Duplicate, Select several and Delete. */
const FIXED_ROW_COUNT = 7;
/** Update progress and Assign a resource. */
const LEAF_ROW_COUNT = 2;

interface TaskMenuProps {
  node: ScheduledTask;
  /** Outdent and Indent. */
  outlineActions: ActionButtonProps[];
  onShowOutline?(): void;
  onShowWhy(): void;
  onStartMove(): void;
  onStartRepeat(): void;
  onSelectTask(taskId: string | null): void;
  onStartMultiSelect(): void;
  onClose(): void;
}

/** The rest of a task's actions. The paired buttons keep the sheet open, so that they can be tapped repeatedly. */
export function TaskMenu(props: TaskMenuProps): ReactNode {
  const { node, outlineActions, onShowOutline, onShowWhy, onSelectTask, onStartMultiSelect, onClose } = props;
  const { onStartMove, onStartRepeat } = props;
  const project = useProject();
  const format = useDisplayFormat();
  const actions = useTaskActions();
  const { id, name } = node.task;
  const rowCount =
    FIXED_ROW_COUNT + countStepRows(node.task) + (node.isSummary ? 0 : LEAF_ROW_COUNT) + Number(canRepeatTask(node));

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
        <>
          <ListRow
            title="Update progress"
            icon="checkmark-circle-outline"
            onPress={closeAndRun(() => actions.openProgress(id))}
          />
          <ListRow
            title="Assign a resource"
            icon="person-add-outline"
            onPress={closeAndRun(() => actions.openNewAssignment(id))}
          />
        </>
      )}
      <TaskStepRows project={project} node={node} onShowOutline={onShowOutline} />
      {outlineActions.map(({ label, icon, isDisabled, onPress }) => (
        <ListRow key={label} title={label} icon={icon} isDisabled={isDisabled} onPress={closeAndRun(onPress)} />
      ))}
      <ListRow title="Move to…" icon="folder-outline" onPress={closeAndRun(onStartMove)} />
      {canRepeatTask(node) && <ListRow title="Repeat…" icon="repeat" onPress={onStartRepeat} />}
      <ListRow
        title="Duplicate"
        icon="copy-outline"
        onPress={closeAndRun(() => onSelectTask(actions.duplicateTask(id) ?? id))}
      />
      <ListRow title="Select several tasks" icon="checkmark-done-outline" onPress={closeAndRun(onStartMultiSelect)} />
      <ListRow
        title="Delete"
        titleColor="red"
        icon="trash-outline"
        onPress={closeAndRun(() => actions.deleteTasks([id], () => onSelectTask(null)))}
      />
    </Sheet>
  );
}
