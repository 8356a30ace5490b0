import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTask } from '@/lib/model/outline';
import { radii, sizes, spacing } from '@/theme';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { MultiSelectBar } from '../task-actions/MultiSelectBar';
import { TaskActionCard } from '../task-actions/TaskActionCard';
import { DockNotice } from './DockNotice';
import type { Gantt } from './use-gantt';
import { useRowQuery } from './use-row-query';

/** The controls of the current mode, which float over the bottom of the chart. */
export function GanttDock({ gantt: { project, selection } }: { gantt: Gantt }): ReactNode {
  const styles = useStyles();
  const { query, updateQuery } = useRowQuery();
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
    case 'link':
      return (
        <DockNotice
          icon="link-outline"
          iconColor="accent"
          title={`Link from ${getTask(project, mode.taskId).name}`}
          detail="Tap the task that comes after it"
        >
          <Button label="Cancel" variant="plain" onPress={leaveMode} />
        </DockNotice>
      );
    case 'task':
      return (
        <View style={styles.cardFrame}>
          <TaskActionCard
            taskId={mode.taskId}
            onSelectTask={(taskId) => (taskId === null ? leaveMode() : showTask(taskId))}
            onAddBelow={() => setMode({ ...mode, kind: 'compose' })}
            onStartLink={() => setMode({ ...mode, kind: 'link' })}
            onStartMultiSelect={() => setMode({ kind: 'multiple', taskIds: [mode.taskId] })}
            isChainShown={query.chainTaskId !== null}
            onShowChainChange={(isShown) => updateQuery({ chainTaskId: isShown ? mode.taskId : null })}
          />
          <Pressable
            role="button"
            aria-label="Deselect"
            onPress={leaveMode}
            style={({ pressed }) => [styles.deselectButton, pressed && styles.pressed]}
          >
            <View style={styles.deselectFace}>
              <Icon name="close" size={15} color="textSecondary" />
            </View>
          </Pressable>
        </View>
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
    cardFrame: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingTop: 14, pointerEvents: 'box-none' },
    deselectButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    deselectFace: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surfaceRaised,
    },
    pressed: { opacity: 0.7 },
  }),
);
