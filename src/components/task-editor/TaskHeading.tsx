import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task, TaskType } from '@/lib/model/types';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';
import { Segments } from '../common/Segments';
import type { TaskForm } from './use-task-form';

const LINE_BREAKS = /[\r\n]+/g;
const TYPE_OPTIONS: { value: TaskType; label: string }[] = [
  { value: 'task', label: 'Task' },
  { value: 'milestone', label: 'Milestone' },
  { value: 'summary', label: 'Summary' },
];

interface TaskHeadingProps {
  savedTask: Task;
  form: TaskForm;
}

/** The task's name and type. */
export function TaskHeading({ savedTask, form }: TaskHeadingProps): ReactNode {
  const { values, texts, fieldErrors, changeText, changeSchedule } = form;

  function changeType(type: TaskType): void {
    const needsDuration = type === 'task' && savedTask.type === 'milestone' && values.durationDays === 0;
    changeSchedule(needsDuration ? { type, durationDays: 1 } : { type });
  }

  return (
    <View style={styles.heading}>
      <AppTextInput
        label="Name"
        placeholder="Task name"
        variant="heading"
        value={texts.name}
        onChangeText={(name) => changeText({ name: name.replace(LINE_BREAKS, ' ') })}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.name}
      />
      <FieldError message={fieldErrors.name} />
      <Segments label="Type" options={TYPE_OPTIONS} value={values.type} onChange={changeType} />
      <FieldError message={fieldErrors.type} />
      {values.type === 'summary' && savedTask.type !== 'summary' && (
        <AppText variant="caption" color="textSecondary">
          Saving adds a first task under it, which takes over the duration, resources and progress below.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  name: { minHeight: sizes.touchTarget, paddingTop: 6, paddingBottom: 6 },
});
