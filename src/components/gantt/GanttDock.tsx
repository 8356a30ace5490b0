import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DEFAULT_ROW_QUERY, isOutlineOrder, NO_CONDITIONS } from '@/lib/gantt/row-query';
import { getTask } from '@/lib/model/outline';
import { useGanttView } from '@/state/hooks';
import { radii, spacing } from '@/theme';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { MoveSheet } from '../task-actions/MoveSheet';
import { MultiSelectBar } from '../task-actions/MultiSelectBar';
import { TaskActionCard } from '../task-actions/TaskActionCard';
import { DockNotice } from './DockNotice';
import type { Gantt } from './use-gantt';

/** The controls of the current mode, which float over the bottom of the chart. */
export function GanttDock({ gantt: { project, selection } }: { gantt: Gantt }): ReactNode {
  const styles = useStyles();
  const { query, updateQuery } = useGanttView();
  const { mode, setMode, showTask, leaveMode } = selection;

  switch (mode.kind) {
    case 'compose':
      return null;
    case 'idle':
      return (
        <Pressable
          role="button"
          aria-label="Add task"
          onPress={() => setMode({ kind: 'compose', taskId: null })}
          style={({ pressed }) => [styles.addButton, pressed && styles.pressed]}
        >
          <Icon name="add" size={28} color="onAccent" />
        </Pressable>
      );
    case 'multiple':
      return <MultiSelectBar taskIds={mode.taskIds} onDone={leaveMode} />;
    case 'move':
      return <MoveSheet taskIds={[mode.taskId]} onClose={leaveMode} />;
    case 'link':
      return (
        <DockNotice
          icon="link-outline"
          iconColor="accent"
          title={`Link from ${getTask(project, mode.taskId).name}`}
          detail="Tap the task that comes after it"
        >
          <Button label="Cancel" variant="plain" isCompact onPress={leaveMode} />
        </DockNotice>
      );
    case 'task':
      return (
        <TaskActionCard
          taskId={mode.taskId}
          onSelectTask={(taskId) => (taskId === null ? leaveMode() : showTask(taskId))}
          onAddBelow={() => setMode({ ...mode, kind: 'compose' })}
          onStartLink={() => setMode({ ...mode, kind: 'link' })}
          onStartMove={() => setMode({ ...mode, kind: 'move' })}
          onStartMultiSelect={() => setMode({ kind: 'multiple', taskIds: [mode.taskId] })}
          isJustAdded={selection.addedTaskIds.includes(mode.taskId)}
          isChainShown={query.chainTaskId === mode.taskId}
          onShowChainChange={(isShown) =>
            updateQuery(isShown ? { ...NO_CONDITIONS, chainTaskId: mode.taskId } : { chainTaskId: null })
          }
          isFocused={query.focusTaskId === mode.taskId}
          onFocusChange={(isFocused) => updateQuery({ focusTaskId: isFocused ? mode.taskId : null })}
          onShowOutline={
            isOutlineOrder(query)
              ? undefined
              : () => updateQuery({ ...DEFAULT_ROW_QUERY, focusTaskId: query.focusTaskId })
          }
        />
      );
  }
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    addButton: {
      width: 52,
      height: 52,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      margin: spacing.lg,
      marginTop: 0,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
      boxShadow: `0 3px 12px ${colors.shadow}`,
    },
    pressed: { opacity: 0.7 },
  }),
);
