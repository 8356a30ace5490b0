import { useRef } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { formatCount } from '@/lib/text/quantities';
import { saveUpdate } from '@/lib/update/save-update';
import { getDraftCutoff, type UpdateDraft } from '@/lib/update/update-draft';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

import { useConfirm } from '../feedback/ConfirmProvider';
import { useFreezeProjectSnapshot } from '../navigation/ProjectProvider';
import { goBack } from '../navigation/routes';
import { useApplyTrackingEdit } from '../overview/use-apply-tracking-edit';

/** Returns a function that saves `draft` as one undo step, and leaves the screen. */
export function useSaveUpdate(draft: UpdateDraft, unansweredCount: number): () => Promise<void> {
  const { clock, createId, haptics } = useServices();
  const { openProject } = useStores();
  const { formatDay } = useDisplayFormat();
  const confirm = useConfirm();
  const applyTrackingEdit = useApplyTrackingEdit();
  const freezeProjectSnapshot = useFreezeProjectSnapshot();
  const isClosingRef = useRef(false);

  function confirmUnanswered(): Promise<boolean> {
    return confirm({
      title: `${formatCount(unansweredCount, 'task has', 'tasks have')} no answer`,
      message: 'Their work will be recorded as planned, unless it waits for a delayed task.',
      confirmLabel: 'Save',
    });
  }

  return async () => {
    if (unansweredCount > 0 && !(await confirmUnanswered())) return;
    if (isClosingRef.current) return;
    const result = applyTrackingEdit(
      'the update',
      (project) => saveUpdate(project, draft, { createId, timestamp: clock.getTimestamp() }),
      `Updated to ${formatDay(toEpochDay(draft.statusDate))}`,
    );
    if (!result.ok) return;
    isClosingRef.current = true;
    // A draft stops applying when the status date moves, and applies again after Undo, so the answers are kept.
    if (getDraftCutoff(draft) === draft.baseInstant) openProject.getState().updateView({ updateDraft: undefined });
    haptics.playSuccess();
    freezeProjectSnapshot();
    goBack();
  };
}
