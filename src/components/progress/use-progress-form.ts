import { useDeferredValue, useMemo, useState } from 'react';

import type { EditError, FieldErrors } from '@/lib/edits/edit-error';
import {
  applyProgressChange,
  getDaysLeft,
  getProgressContext,
  type ProgressChange,
  type ProgressContext,
  type ProgressFields,
} from '@/lib/edits/progress';
import {
  createProgressForm,
  resolveDraftFields,
  saveProgressDraft,
  saveProgressForm,
  type ProgressDraft,
  type ProgressForm,
} from '@/lib/edits/progress-form';
import { tryEdit, type EditResult } from '@/lib/edits/try-edit';
import type { Task } from '@/lib/model/types';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useApplyTrackingEdit } from '../overview/use-apply-tracking-edit';
import { useAmountNotation } from '../resources/use-amount-notation';

export interface ProgressFormState extends ProgressForm {
  context: ProgressContext;
  fields: ProgressFields;
  daysLeft: number;
  /** The plan as the unsaved progress would leave it. */
  preview: EditResult;
  /** Keyed by task field or, for an actual cost, by assignment ID. */
  fieldErrors: FieldErrors;
  hasChanges: boolean;
  changeProgress(change: ProgressChange): void;
  changeDaysLeft(daysLeft: number): void;
  changeCostText(assignmentId: string, text: string): void;
  changeNotes(notes: string): void;
  /** Saves the form, after `finalChange` when one is given. Returns whether it was accepted. */
  save(finalChange?: ProgressChange): boolean;
}

export function useProgressForm(task: Task): ProgressFormState {
  const project = useProject();
  const today = useToday();
  const notation = useAmountNotation();
  const applyTrackingEdit = useApplyTrackingEdit();
  const [initialForm] = useState(() => createProgressForm(project, task.id, notation));
  const [form, setForm] = useState(initialForm);
  const [saveError, setSaveError] = useState<EditError | null>(null);

  const context = useMemo(() => getProgressContext(project, task.id, today), [project, task.id, today]);
  const fields = resolveDraftFields(form.draft, context);
  // Deferred, so that the slider does not wait for a large plan to be rescheduled at each step.
  const previewDraft = useDeferredValue(form.draft);
  const preview = useMemo(
    () => tryEdit(project, () => saveProgressDraft(project, previewDraft, context)),
    [project, previewDraft, context],
  );

  function updateForm(changes: Partial<ProgressForm>): void {
    setSaveError(null);
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  function createDraft(change: ProgressChange): ProgressDraft {
    return { fields: applyProgressChange(fields, change, context), daysLeft: null };
  }

  return {
    ...form,
    context,
    fields,
    daysLeft: form.draft.daysLeft ?? getDaysLeft(fields, context),
    preview,
    fieldErrors: { ...saveError?.fieldErrors, ...(preview.ok ? {} : preview.error.fieldErrors) },
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    changeProgress: (change) => updateForm({ draft: createDraft(change) }),
    changeDaysLeft: (daysLeft) => updateForm({ draft: { fields: form.draft.fields, daysLeft } }),
    changeCostText: (assignmentId, text) => updateForm({ costTexts: { ...form.costTexts, [assignmentId]: text } }),
    changeNotes: (notes) => updateForm({ notes }),
    save(finalChange) {
      const draft = finalChange === undefined ? form.draft : createDraft(finalChange);
      const isNewlyDone = task.percentComplete < 100 && resolveDraftFields(draft, context).percentComplete === 100;
      const result = applyTrackingEdit(
        `update ${task.name}`,
        (savedProject) => saveProgressForm(savedProject, { ...form, draft }, context, notation),
        `${task.name} ${isNewlyDone ? 'is done' : 'updated'}`,
      );
      setSaveError(result.ok ? null : result.error);
      return result.ok;
    },
  };
}
