import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { canIndentTasks } from '@/lib/edits/indent-tasks';
import { describeBarState, getBarLabel } from '@/lib/gantt/row-text';
import { findTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getFirstDriverStep } from '@/lib/explain/driver-chain';
import { formatDriverStepLabel } from '@/lib/explain/driver-sentences';
import { describeFloat } from '@/lib/explain/float-sentences';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ActionBar } from './ActionBar';
import type { ActionButtonProps } from './ActionButton';
import { RepeatSheet } from './RepeatSheet';
import { TaskMenu } from './TaskMenu';
import { useTaskActions } from './use-task-actions';
import { WhySheet } from './WhySheet';

interface TaskActionCardProps {
  taskId: string;
  onSelectTask(taskId: string | null): void;
  onAddBelow(): void;
  onStartLink(): void;
  onStartMove(): void;
  onStartMultiSelect(): void;
  /** A new task is usually put in the outline next, so Outdent and Indent come first. */
  isJustAdded: boolean;
  isChainShown: boolean;
  onShowChainChange(isChainShown: boolean): void;
  /** True while the chart shows only this summary and its descendants. */
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
  /** Given while the rows are not in outline order. */
  onShowOutline?(): void;
}

/** The selected task's name, dates, driver and float over its most used actions. */
export function TaskActionCard(props: TaskActionCardProps): ReactNode {
  const { taskId, onSelectTask, onAddBelow, onStartLink, onStartMultiSelect, isChainShown, onShowChainChange } = props;
  const { isJustAdded, isFocused, onFocusChange, onShowOutline, onStartMove } = props;
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const actions = useTaskActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'why' | 'repeat' | null>(null);

  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return null;
  const node = getSchedule(project).tasks[taskIndex];
  const { name } = node.task;
  const facts = [
    format.formatShortDayRange(node.startDay, node.finishDay),
    describeBarState(project, node, format, today),
    node.percentComplete > 0 && `${node.percentComplete}%`,
    getBarLabel(project, node),
  ]
    .filter(Boolean)
    .join(' · ');
  const driverText = formatDriverStepLabel(project, getFirstDriverStep(node), format);
  const caption = [driverText, describeFloat(project, node)].filter(Boolean).join(' · ');

  const outlineActions: ActionButtonProps[] = [
    {
      label: 'Outdent',
      icon: 'chevron-back',
      isDisabled: node.parent === null,
      onPress: () => actions.outdentTasks([taskId]),
    },
    {
      label: 'Indent',
      icon: 'chevron-forward',
      isDisabled: !canIndentTasks(project, [taskId]),
      onPress: () => actions.indentTasks([taskId]),
    },
  ];
  const trackingActions: ActionButtonProps[] = [
    node.isSummary
      ? { label: isFocused ? 'Show all' : 'Focus', icon: 'scan-outline', onPress: () => onFocusChange(!isFocused) }
      : { label: 'Progress', icon: 'checkmark-circle-outline', onPress: () => actions.openProgress(taskId) },
    { label: 'Why?', icon: 'help-circle-outline', onPress: () => setOpenSheet('why') },
  ];

  return (
    <>
      <ActionBar
        onDeselect={() => onSelectTask(null)}
        actions={[
          ...(isJustAdded ? outlineActions : trackingActions),
          { label: 'Link', icon: 'link-outline', isDisabled: project.tasks.length < 2, onPress: onStartLink },
          { label: 'Add below', icon: 'add-circle-outline', onPress: onAddBelow },
          { label: 'More', icon: 'ellipsis-horizontal', onPress: () => setOpenSheet('menu') },
        ]}
      >
        <Pressable
          role="button"
          aria-label={`Edit ${name}`}
          accessibilityHint={`${facts}. ${caption}`}
          onPress={() => actions.openEditor(taskId)}
          style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
        >
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2} isCompact>
              {name}
            </AppText>
            <View style={styles.facts}>
              <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact style={styles.factsText}>
                {facts}
              </AppText>
              {node.isCritical && (
                <AppText variant="captionStrong" color="red" isCompact>
                  Critical
                </AppText>
              )}
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" isCompact>
              {caption}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={17} color="textSecondary" />
        </Pressable>
      </ActionBar>
      {openSheet === 'menu' && (
        <TaskMenu
          node={node}
          outlineActions={outlineActions}
          onShowOutline={onShowOutline}
          onShowWhy={() => setOpenSheet('why')}
          onStartMove={onStartMove}
          onStartRepeat={() => setOpenSheet('repeat')}
          onSelectTask={onSelectTask}
          onStartMultiSelect={onStartMultiSelect}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'repeat' && (
        <RepeatSheet node={node} onRepeated={onSelectTask} onClose={() => setOpenSheet(null)} />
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
  facts: { flexDirection: 'row', gap: spacing.sm },
  factsText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
