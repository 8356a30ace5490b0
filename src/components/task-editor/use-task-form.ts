import { useMemo, useState } from 'react';

import { deleteTasks } from '@/lib/edits/delete-tasks';
import type { FieldErrors } from '@/lib/edits/edit-error';
import {
  addProgressChange,
  getProgressContext,
  resolveProgressDraft,
  saveProgressDraft,
  type ProgressChange,
  type ProgressContext,
} from '@/lib/edits/progress';
import type { ProgressDraft } from '@/lib/edits/progress-draft';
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
import { useFormFields } from '../navigation/use-form-fields';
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
  const text = useFormFields<TextChanges>(task);
  const { changes: scheduleChanges, changeFields: changeSchedule } = useFormFields<ScheduleChanges>(task);
  const [draft, setDraft] = useState<ProgressDraft>({});
  const hasDraft = Object.keys(draft).length > 0;
  const isBecomingSummary = scheduleChanges.type === 'summary' && task.type !== 'summary';

  const fieldsResult = useMemo(
    () =>
      tryEdit(project, (savedProject) => updateTask(savedProject, task.id, scheduleChanges, () => PREVIEW_CHILD_ID)),
    [project, task.id, scheduleChanges],
  );
  const leafId = fieldsResult.ok && isBecomingSummary ? PREVIEW_CHILD_ID : task.id;
  const fieldsProject = fieldsResult.ok ? fieldsResult.project : project;
  const result = useMemo(
    () =>
      fieldsResult.ok && hasDraft
        ? tryEdit(fieldsResult.project, (edited) => saveProgressDraft(draft, getProgressContext(edited, leafId, today)))
        : fieldsResult,
    [fieldsResult, hasDraft, draft, leafId, today],
  );
  const getContext = (): ProgressContext => getProgressContext(fieldsProject, leafId, today);
  const progressFields = hasDraft ? resolveProgressDraft(draft, getContext()) : {};
  const values = { ...task, ...text.changes, ...scheduleChanges, ...progressFields };
  const previewProject = result.ok ? result.project : fieldsProject;
  const previewNode = getSchedule(previewProject).tasks[getTaskIndex(previewProject, leafId)];
  const isNameValid = nameSchema.safeParse(values.name.trim()).success;
  const scheduleErrors = result.ok ? {} : result.error.fieldErrors;
  const hasChanges = text.hasChanges || !result.ok || result.project !== project;
  const { fieldErrors: saveErrors, applyAndClose } = useRecordEditor(hasChanges, onClosing);

  return {
    values,
    changeSchedule,
    changeText: text.changeFields,
    changeProgress: (change) => setDraft(addProgressChange(draft, change, getContext())),
    preview: { project: previewProject, node: previewNode, isValid: result.ok },
    fieldErrors: { ...scheduleErrors, name: isNameValid ? undefined : saveErrors.name },
    formError: result.ok || Object.keys(scheduleErrors).length > 0 ? undefined : result.error.message,
    saveErrors,
    saveTask() {
      const name = values.name.trim();
      const changes = { ...text.changes, ...scheduleChanges, name };
      applyAndClose(`edit ${name}`, (savedProject) => {
        const savedLeafId = isBecomingSummary ? createId() : task.id;
        const editedProject = updateTask(savedProject, task.id, changes, () => savedLeafId);
        return hasDraft
          ? saveProgressDraft(draft, getProgressContext(editedProject, savedLeafId, today))
          : editedProject;
      });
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
