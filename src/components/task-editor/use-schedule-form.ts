import { useMemo, useState } from 'react';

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
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import { updateTask, type TaskChanges } from '@/lib/edits/update-task';
import { findTaskIndex, getTaskIndex } from '@/lib/model/outline';
import type { Project, Task } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useSharePendingEdit } from '../navigation/pending-edits';
import { useFormFields } from '../navigation/use-form-fields';

/** The unsaved fields of a task that affect its dates. */
export interface ScheduleForm {
  /** The saved task with the unsaved changes over it. */
  values: Task;
  changeSchedule(changes: TaskChanges): void;
  resetField(field: keyof TaskChanges): void;
  changeProgress(change: ProgressChange): void;
  /** The project and the task in it that the unsaved fields would give, leaving out those that are invalid. */
  preview: { project: Project; node: ScheduledTask; isValid: boolean };
  fieldErrors: FieldErrors;
  /** A refusal that belongs to no field, such as a date past the last supported year. */
  formError: string | undefined;
  hasChanges: boolean;
  saveEdit: Edit;
}

export function useScheduleForm(task: Task): ScheduleForm {
  const project = useProject();
  const today = useToday();
  const [childId] = useState(useServices().createId);
  const { changes, changeFields, resetField } = useFormFields<TaskChanges>(task);
  const [draft, setDraft] = useState<ProgressDraft | null>(null);
  // A task that becomes a summary passes its work to a new child.
  const leafId = changes.type === 'summary' && task.type !== 'summary' ? childId : task.id;

  const fieldsEdit = useMemo<Edit>(
    () => (saved) => updateTask(saved, task.id, changes, () => childId),
    [task.id, changes, childId],
  );
  const progressEdit = useMemo<Edit>(
    () => (edited) => (draft === null ? edited : saveProgressDraft(draft, getProgressContext(edited, leafId, today))),
    [draft, leafId, today],
  );
  const saveEdit = useMemo<Edit>(
    () =>
      // An undo can remove the task while another editor still previews this edit.
      (saved) => (findTaskIndex(saved, task.id) === undefined ? saved : progressEdit(fieldsEdit(saved))),
    [task.id, fieldsEdit, progressEdit],
  );
  const fieldsResult = useMemo(() => tryEdit(project, fieldsEdit), [project, fieldsEdit]);
  const result = useMemo(
    () => (fieldsResult.ok ? tryEdit(fieldsResult.project, progressEdit) : fieldsResult),
    [fieldsResult, progressEdit],
  );
  const hasChanges = !result.ok || result.project !== project;
  useSharePendingEdit(hasChanges ? saveEdit : null);

  const fieldsProject = fieldsResult.ok ? fieldsResult.project : project;
  const previewProject = result.ok ? result.project : fieldsProject;
  const previewId = fieldsResult.ok ? leafId : task.id;
  const getContext = (): ProgressContext => getProgressContext(fieldsProject, previewId, today);
  const fieldErrors = result.ok ? {} : result.error.fieldErrors;
  return {
    values: { ...task, ...changes, ...(draft && resolveProgressDraft(draft, getContext())) },
    changeSchedule: changeFields,
    resetField,
    changeProgress: (change) => setDraft(addProgressChange(draft ?? {}, change, getContext())),
    preview: {
      project: previewProject,
      node: getSchedule(previewProject).tasks[getTaskIndex(previewProject, previewId)],
      isValid: result.ok,
    },
    fieldErrors,
    formError: result.ok || Object.keys(fieldErrors).length > 0 ? undefined : result.error.message,
    hasChanges,
    saveEdit,
  };
}
