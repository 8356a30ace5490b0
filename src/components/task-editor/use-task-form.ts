import { useMemo, useState } from 'react';

import { deleteTasks } from '@/lib/edits/delete-tasks';
import type { FieldErrors } from '@/lib/edits/edit-error';
import { applyProgressChange, getProgressContext, type ProgressChange } from '@/lib/edits/progress';
import { tryEdit } from '@/lib/edits/try-edit';
import { updateTask, type TaskChanges } from '@/lib/edits/update-task';
import { getTaskIndex } from '@/lib/model/outline';
import { nameSchema } from '@/lib/model/record-schemas';
import type { Project, Task } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useConfirm } from '../feedback/ConfirmProvider';
import { useRecordEditor } from '../navigation/use-record-editor';
import { getDeleteConfirmation } from '../task-actions/outline-confirmations';

const PREVIEW_CHILD_ID = 'preview-child';

type TextChanges = Pick<TaskChanges, 'name' | 'notes'>;
type ScheduleChanges = Omit<TaskChanges, keyof TextChanges>;

export interface TaskForm {
  /** The saved task with the unsaved changes over it. */
  values: Task;
  changeText(changes: TextChanges): void;
  changeSchedule(changes: ScheduleChanges): void;
  changeProgress(change: ProgressChange): void;
  /** The project and the task in it that the unsaved fields would give; the saved ones while a field is invalid. */
  preview: { project: Project; node: ScheduledTask; isValid: boolean };
  fieldErrors: FieldErrors;
  /** A refusal that belongs to no field, such as a date past the last supported year. */
  formError: string | undefined;
  /** The errors of the latest refused save; a new object for each. */
  saveErrors: FieldErrors;
  saveTask(): void;
  deleteTask(): Promise<void>;
}

/** `onClosing` is called when the editor starts to close, after a save or a delete. */
export function useTaskForm(task: Task, onClosing: () => void): TaskForm {
  const project = useProject();
  const today = useToday();
  const { createId } = useServices();
  const confirm = useConfirm();
  // Text is kept apart so that typing a name or a note does not reschedule the plan.
  const [textChanges, setTextChanges] = useState<TextChanges>({});
  const [scheduleChanges, setScheduleChanges] = useState<ScheduleChanges>({});

  const result = useMemo(
    () =>
      tryEdit(project, (savedProject) => updateTask(savedProject, task.id, scheduleChanges, () => PREVIEW_CHILD_ID)),
    [project, task.id, scheduleChanges],
  );
  const values = { ...task, ...textChanges, ...scheduleChanges };
  const isBecomingSummary = values.type === 'summary' && task.type !== 'summary';
  const previewProject = result.ok ? result.project : project;
  const previewTaskId = result.ok && isBecomingSummary ? PREVIEW_CHILD_ID : task.id;
  const previewNode = getSchedule(previewProject).tasks[getTaskIndex(previewProject, previewTaskId)];
  const isNameValid = nameSchema.safeParse(values.name.trim()).success;
  const scheduleErrors = result.ok ? {} : result.error.fieldErrors;
  const hasChanges =
    values.name !== task.name || values.notes !== task.notes || !result.ok || result.project !== project;
  const { fieldErrors: saveErrors, applyAndClose } = useRecordEditor(hasChanges, onClosing);

  function changeSchedule(changes: ScheduleChanges): void {
    setScheduleChanges((currentChanges) => ({ ...currentChanges, ...changes }));
  }

  return {
    values,
    changeSchedule,
    changeText(changes) {
      setTextChanges((currentChanges) => ({ ...currentChanges, ...changes }));
    },
    changeProgress(change) {
      const fields = { ...values, durationDays: values.type === 'milestone' ? 0 : values.durationDays };
      // Retyping "100" passes through "1" and "10", which clear actualFinish; the saved date must survive that.
      if (change.kind === 'percent' && fields.actualFinish === null) fields.actualFinish = task.actualFinish;
      const context = getProgressContext(project, task.id, today);
      const { percentComplete, actualStart, actualFinish } = applyProgressChange(fields, change, context);
      changeSchedule({ percentComplete, actualStart, actualFinish });
    },
    preview: { project: previewProject, node: previewNode, isValid: result.ok },
    fieldErrors: { ...scheduleErrors, name: isNameValid ? undefined : saveErrors.name },
    formError: result.ok || Object.keys(scheduleErrors).length > 0 ? undefined : result.error.message,
    saveErrors,
    saveTask() {
      const name = textChanges.name?.trim() ?? task.name;
      const changes = { ...textChanges, ...scheduleChanges, name };
      applyAndClose(`edit ${name}`, (savedProject) => updateTask(savedProject, task.id, changes, createId));
    },
    async deleteTask() {
      if (!(await confirm(getDeleteConfirmation(project, [task.id])))) return;
      applyAndClose(
        `delete ${task.name}`,
        (savedProject) => deleteTasks(savedProject, [task.id]),
        `Deleted ${task.name}`,
      );
    },
  };
}
