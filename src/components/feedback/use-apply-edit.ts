import { useCallback } from 'react';

import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import type { Edit, EditResult } from '@/lib/edits/try-edit';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';

import { useUndoToast } from '../impact/ImpactSheetProvider';
import { useToast } from './ToastProvider';

interface ApplyEditOptions {
  /** Shown with an Undo button once the edit has changed the project. */
  successMessage?: string;
  /** By default, what the edit moved. */
  successDetail?: string;
  /** Set by a form, which shows a refusal at its fields instead of in a toast. */
  isErrorShownInline?: boolean;
}

/** `label` names the undo step, as in "move Plasterboard". */
export type ApplyEdit = (label: string, edit: Edit, options?: ApplyEditOptions) => EditResult;

/** Returns a stable function that applies an edit to the open project and tells the user the outcome. */
export function useApplyEdit(): ApplyEdit {
  const { openProject } = useStores();
  const { haptics } = useServices();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  return useCallback(
    (label, edit, { successMessage, successDetail, isErrorShownInline } = {}) => {
      const { project, applyEdit } = openProject.getState();
      const result = applyEdit(label, edit);
      if (!result.ok) {
        haptics.playWarning();
        if (!isErrorShownInline)
          showToast({ message: result.error.message, detail: result.error.detail, isError: true });
      } else if (successMessage !== undefined && project !== null && result.project !== project) {
        const impact = getEditImpact(project, result.project);
        showUndoToast(successMessage, successDetail ?? summarizeMoves(impact), impact);
      }
      return result;
    },
    [openProject, haptics, showToast, showUndoToast],
  );
}
