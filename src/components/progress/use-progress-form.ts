import { useDeferredValue, useMemo } from 'react';

import type { EditError, FieldErrors } from '@/lib/edits/edit-error';
import {
  addProgressChange,
  getProgressContext,
  getStoppedUntil,
  resolveProgressDraft,
  saveProgressDraft,
  type ProgressChange,
  type ProgressContext,
  type ProgressFields,
} from '@/lib/edits/progress';
import type { ProgressDraft } from '@/lib/edits/progress-draft';
import { formatActualCosts, saveProgressForm, type ProgressForm } from '@/lib/edits/progress-form';
import { tryEdit, type Edit, type EditResult } from '@/lib/edits/try-edit';
import type { Project, StoredDate, Task } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getDaysLeft } from '@/lib/schedule/days-left';
import { useAmountNotation, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { useApplyTrackingEdit } from '../overview/use-apply-tracking-edit';

const EMPTY_DRAFT: ProgressDraft = {};

export interface ProgressFormState {
  context: ProgressContext;
  fields: ProgressFields;
  daysLeft: number;
  stoppedUntil: StoredDate | null;
  /** Keyed as in `ProgressForm`. */
  costTexts: Record<string, string>;
  notes: string;
  /** The plan as the unsaved progress would leave it. */
  preview: EditResult;
  /** Keyed by the field of the draft or, for an actual cost, as `costTexts` is. */
  fieldErrors: FieldErrors;
  /** The error of the last refused save; a new object for each. */
  refusal: EditError | null;
  hasChanges: boolean;
  changeProgress(change: ProgressChange): void;
  changeCostText(key: string, text: string): void;
  changeNotes(notes: string): void;
  /** Saves the form, after `finalChange` when one is given, and closes the editor. */
  saveProgress(finalChange?: ProgressChange): void;
}

/** Takes the form's result in place of the open project. */
export interface ProgressReceiver {
  /** Returns the plan that saving would give, from the project with the form's progress. */
  previewEdit(editedProject: Project): Project;
  saveEdit(edit: Edit): EditResult;
}

export function useProgressForm(task: Task, receiver?: ProgressReceiver): ProgressFormState {
  const project = useProject();
  const today = useToday();
  const notation = useAmountNotation();
  const applyTrackingEdit = useApplyTrackingEdit();
  const costs = useFormFields(formatActualCosts(project, task.id, notation));
  const { values, changes, changeFields } = useFormFields({ draft: EMPTY_DRAFT, notes: task.notes });
  const { draft, notes } = values;

  const context = useMemo(() => getProgressContext(project, task.id, today), [project, task.id, today]);
  // Deferred, so that the slider does not wait for a large plan to be rescheduled at each step.
  const previewDraft = useDeferredValue(draft);
  const preview = useMemo(
    () => tryEdit(project, () => saveProgressDraft(previewDraft, context)),
    [project, previewDraft, context],
  );
  const previewProject = preview.ok ? preview.project : project;
  const outcome = useMemo(
    () =>
      receiver === undefined || previewProject === project ? preview : tryEdit(previewProject, receiver.previewEdit),
    [receiver, project, preview, previewProject],
  );
  const previewNode = getSchedule(previewProject).tasks[context.node.index];
  const fields = resolveProgressDraft(draft, context);
  const isFinished = fields.actualFinish !== null;
  const hasChanges = !preview.ok || previewProject !== project || costs.hasChanges || notes !== task.notes;
  const { fieldErrors, refusal, clearErrors, saveAndClose } = useRecordEditor(hasChanges);
  const enteredDaysLeft = draft.daysLeft === 0 ? undefined : draft.daysLeft;

  return {
    context,
    fields,
    daysLeft: isFinished ? 0 : (enteredDaysLeft ?? getDaysLeft(project, previewNode, context.cutoff)),
    stoppedUntil:
      draft.stoppedUntil === undefined ? getStoppedUntil(fields.remainingWork, context) : draft.stoppedUntil,
    costTexts: costs.values,
    notes,
    preview: outcome,
    refusal,
    fieldErrors: { ...fieldErrors, ...(preview.ok ? {} : preview.error.fieldErrors) },
    hasChanges,
    changeProgress(change) {
      clearErrors();
      changeFields({ draft: addProgressChange(draft, change, context) });
    },
    changeCostText(key, text) {
      clearErrors([key]);
      costs.changeFields({ [key]: text });
    },
    changeNotes: (newNotes) => changeFields({ notes: newNotes }),
    saveProgress(finalChange) {
      const finalDraft = finalChange === undefined ? draft : addProgressChange(draft, finalChange, context);
      const form: ProgressForm = { draft: finalDraft, costTexts: costs.changes, notes: changes.notes };
      const isNewlyDone = task.actualFinish === null && finalDraft.isFinished === true;
      const edit: Edit = (savedProject) => saveProgressForm(savedProject, task.id, form, today, notation);
      const message = `${task.name} ${isNewlyDone ? 'is done' : 'updated'}`;
      saveAndClose(() => receiver?.saveEdit(edit) ?? applyTrackingEdit(`update ${task.name}`, edit, message));
    },
  };
}
