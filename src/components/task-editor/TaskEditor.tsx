import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { getWbsCodes } from '@/lib/model/outline';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { LinksSection } from '../dependencies/LinksSection';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useTaskActions } from '../task-actions/use-task-actions';
import { DatesCard } from './DatesCard';
import { ProgressSection } from './ProgressSection';
import { ScheduleFields } from './ScheduleFields';
import { TaskHeading } from './TaskHeading';
import { useTaskForm } from './use-task-form';

const PROGRESS_FIELDS = ['percentComplete', 'actualStart', 'actualFinish'];

interface TaskEditorProps {
  node: ScheduledTask;
  /** Called when the editor starts to close, before a delete and after a save. */
  onClosing(): void;
}

export function TaskEditor({ node, onClosing }: TaskEditorProps): ReactNode {
  const { task } = node;
  const project = useProject();
  const { haptics } = useServices();
  const actions = useTaskActions();
  const form = useTaskForm(task);
  const leaveEditor = useDiscardGuard(form.hasChanges);
  const scrollRef = useRef<ScrollView>(null);
  const progressTopRef = useRef(0);
  const isClosingRef = useRef(false);

  function closeEditor(): void {
    isClosingRef.current = true;
    onClosing();
    leaveEditor();
  }

  function saveTask(): void {
    if (isClosingRef.current) return;
    Keyboard.dismiss();
    const error = form.save();
    if (error === null) {
      haptics.playSuccess();
      closeEditor();
      return;
    }
    const [firstField] = Object.keys(error.fieldErrors);
    scrollRef.current?.scrollTo({ y: PROGRESS_FIELDS.includes(firstField) ? progressTopRef.current : 0 });
  }

  const title = `Task ${getWbsCodes(project.tasks)[node.index]}`;
  return (
    <Screen header={<Header title={title} leaveButton="close" onSave={saveTask} />}>
      <ScreenScrollView ref={scrollRef}>
        <TaskHeading savedTask={task} form={form} />
        <DatesCard preview={form.preview} />
        <FieldError message={form.formError} style={styles.formError} />
        <ScheduleFields node={node} form={form} />
        <LinksSection taskId={task.id} otherEnd="predecessor" />
        <LinksSection taskId={task.id} otherEnd="successor" />
        <View
          onLayout={({ nativeEvent }) => {
            progressTopRef.current = nativeEvent.layout.y;
          }}
        >
          <ProgressSection node={node} form={form} />
        </View>
        <SectionHeader title="Notes" />
        <TextField
          label="Notes"
          isLabelHidden
          multiline
          placeholder="Anything to remember about this task"
          value={form.values.notes}
          onChangeText={(notes) => form.changeText({ notes })}
        />
        <Button
          label={`Delete ${task.type}`}
          icon="trash-outline"
          variant="destructive"
          onPress={() => actions.remove([task.id], closeEditor)}
          style={styles.deleteButton}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  formError: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  deleteButton: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
