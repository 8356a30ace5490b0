import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { getWbsCodes } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Header } from '../common/Header';
import { Screen, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { FinishChangeNote } from '../dependencies/FinishChangeNote';
import { LinksSection } from '../dependencies/LinksSection';
import { AssignmentsSection } from '../resources/AssignmentsSection';
import { DatesCard } from './DatesCard';
import { ProgressSection } from './ProgressSection';
import { ScheduleFields } from './ScheduleFields';
import { TaskHeading } from './TaskHeading';
import { useTaskForm } from './use-task-form';

const PROGRESS_FIELDS = ['percentComplete', 'actualStart', 'actualFinish'];

interface TaskEditorProps {
  node: ScheduledTask;
  /** Called when the editor starts to close. */
  onClosing(): void;
}

export function TaskEditor({ node, onClosing }: TaskEditorProps): ReactNode {
  const { task } = node;
  const project = useProject();
  const form = useTaskForm(task, onClosing);
  const { preview, saveErrors } = form;
  const scrollRef = useRef<ScrollView>(null);
  const progressTopRef = useRef(0);

  useEffect(() => {
    const [firstField] = Object.keys(saveErrors);
    if (firstField === undefined) return;
    scrollRef.current?.scrollTo({ y: PROGRESS_FIELDS.includes(firstField) ? progressTopRef.current : 0 });
  }, [saveErrors]);

  const title = `Task ${getWbsCodes(project.tasks)[node.index]}`;
  const isFinishMoved = getSchedule(preview.project).finishDay !== getSchedule(project).finishDay;
  return (
    <Screen
      header={<Header title={title} leaveButton="close" onSave={form.saveTask} />}
      // In the footer it stays in view for every field, and moves no control from under the thumb when it appears.
      footer={
        isFinishMoved && (
          <Card>
            <FinishChangeNote project={project} editedProject={preview.project} />
          </Card>
        )
      }
    >
      <ScreenScrollView ref={scrollRef}>
        <TaskHeading savedTask={task} form={form} />
        <DatesCard preview={preview} />
        <FieldError message={form.formError} style={styles.formError} />
        <ScheduleFields node={node} form={form} />
        <LinksSection taskId={task.id} otherEnd="predecessor" />
        <LinksSection taskId={task.id} otherEnd="successor" />
        <AssignmentsSection taskId={task.id} />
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
          onPress={form.deleteTask}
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
