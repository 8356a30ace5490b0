import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { canIndentTasks } from '@/lib/edits/indent-tasks';
import { canOutdentTasks } from '@/lib/edits/outdent-tasks';
import { findTaskIndex } from '@/lib/model/outline';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ActionBar } from './ActionBar';
import { MultiSelectMenu } from './MultiSelectMenu';
import { useTaskActions } from './use-task-actions';

interface MultiSelectBarProps {
  taskIds: readonly string[];
  onDone(): void;
}

export function MultiSelectBar({ taskIds, onDone }: MultiSelectBarProps): ReactNode {
  const project = useProject();
  const actions = useTaskActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // An undo can remove tasks that are still selected.
  const selectedIds = taskIds.filter((taskId) => findTaskIndex(project, taskId) !== undefined);

  return (
    <ActionBar
      actions={[
        {
          label: 'Link in order',
          icon: 'link-outline',
          isDisabled: selectedIds.length < 2,
          onPress: () => actions.linkTasksInSequence(selectedIds),
        },
        {
          label: 'Outdent',
          icon: 'chevron-back',
          isDisabled: !canOutdentTasks(project, selectedIds),
          onPress: () => actions.outdentTasks(selectedIds),
        },
        {
          label: 'Indent',
          icon: 'chevron-forward',
          isDisabled: !canIndentTasks(project, selectedIds),
          onPress: () => actions.indentTasks(selectedIds),
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          isDisabled: selectedIds.length === 0,
          onPress: () => actions.deleteTasks(selectedIds, onDone),
        },
        {
          label: 'More',
          icon: 'ellipsis-horizontal',
          isDisabled: selectedIds.length === 0,
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" aria-live="polite" isCompact style={styles.count}>
          {selectedIds.length === 0
            ? 'Tap tasks to select them'
            : `${formatCount(selectedIds.length, 'task')} selected`}
        </AppText>
        <Button label="Done" variant="plain" onPress={onDone} />
      </View>
      {isMenuOpen && <MultiSelectMenu taskIds={selectedIds} onClose={() => setIsMenuOpen(false)} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 2,
  },
  count: { flex: 1 },
});
