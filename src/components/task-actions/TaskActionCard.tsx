import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { canIndentTasks } from '@/lib/edits/indent-tasks';
import { findTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getFirstDriverStep } from '@/lib/explain/driver-chain';
import { describeDriverStepBriefly } from '@/lib/explain/driver-sentences';
import { describeFloat } from '@/lib/explain/float-sentences';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ActionBar } from './ActionBar';
import { ScheduleBadge } from './ScheduleBadge';
import { TaskMenu } from './TaskMenu';
import { useTaskActions } from './use-task-actions';
import { WhySheet } from './WhySheet';

interface TaskActionCardProps {
  taskId: string;
  onSelectTask(taskId: string | null): void;
  onAddBelow(): void;
  onStartLink(): void;
  onStartMultiSelect(): void;
  isChainShown: boolean;
  onShowChainChange(isChainShown: boolean): void;
}

/** The selected task's name, driver and float over its most used actions. */
export function TaskActionCard(props: TaskActionCardProps): ReactNode {
  const { taskId, onSelectTask, onAddBelow, onStartLink, onStartMultiSelect, isChainShown, onShowChainChange } = props;
  const project = useProject();
  const format = useDisplayFormat();
  const actions = useTaskActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'why' | null>(null);

  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return null;
  const node = getSchedule(project).tasks[taskIndex];
  const { name, parentId } = node.task;
  const driverText = describeDriverStepBriefly(project, getFirstDriverStep(node), format);
  const caption = [driverText, describeFloat(project, node)].filter(Boolean).join(' · ');

  return (
    <>
      <ActionBar
        onDeselect={() => onSelectTask(null)}
        actions={[
          { label: 'Add below', icon: 'add-circle-outline', onPress: onAddBelow },
          { label: 'Link', icon: 'link-outline', isDisabled: project.tasks.length < 2, onPress: onStartLink },
          {
            label: 'Outdent',
            icon: 'chevron-back',
            isDisabled: parentId === null,
            onPress: () => actions.outdent([taskId]),
          },
          {
            label: 'Indent',
            icon: 'chevron-forward',
            isDisabled: !canIndentTasks(project, [taskId]),
            onPress: () => actions.indent([taskId]),
          },
          { label: 'More', icon: 'ellipsis-horizontal', onPress: () => setOpenSheet('menu') },
        ]}
      >
        <Pressable
          role="button"
          aria-label={`Edit ${name}`}
          accessibilityHint={caption}
          onPress={() => actions.openEditor(taskId)}
          style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
        >
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2} isCompact>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2} isCompact>
              {caption}
            </AppText>
          </View>
          <ScheduleBadge node={node} />
          <Icon name="chevron-forward" size={17} color="textSecondary" />
        </Pressable>
      </ActionBar>
      {openSheet === 'menu' && (
        <TaskMenu
          node={node}
          onShowWhy={() => setOpenSheet('why')}
          onSelectTask={onSelectTask}
          onStartMultiSelect={onStartMultiSelect}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'why' && (
        <WhySheet
          project={project}
          taskId={taskId}
          chainSwitch={{ isOn: isChainShown, onChange: onShowChainChange }}
          onSelectTask={onSelectTask}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1 },
  pressed: { opacity: 0.6 },
});
