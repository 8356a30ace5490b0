import { describeFinish } from '@/lib/analysis/impact/describe-impact';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import type { Edit, EditResult } from '@/lib/edits/try-edit';
import { useStores } from '@/state/stores-context';

import { useApplyEdit } from '../feedback/use-apply-edit';
import { useUndoToast } from '../impact/ImpactSheetProvider';

/** `label` names the undo step, and `message` confirms the edit. */
type ApplyTrackingEdit = (label: string, edit: Edit, message: string) => EditResult;

/** Returns a function that applies an edit, and confirms it with Undo and its effect on the project finish. */
export function useApplyTrackingEdit(): ApplyTrackingEdit {
  const { openProject } = useStores();
  const applyEdit = useApplyEdit();
  const showUndoToast = useUndoToast();
  return (label, edit, message) => {
    const { project } = openProject.getState();
    const result = applyEdit(label, edit);
    if (project !== null && result.ok && result.project !== project) {
      const impact = getEditImpact(project, result.project);
      showUndoToast(message, describeFinish(impact), impact);
    }
    return result;
  };
}
