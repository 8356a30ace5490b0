import { addNewTasksToBaseline, clearBaseline, saveBaseline } from '@/lib/edits/baseline';
import { useServices } from '@/services/services-context';

import { useConfirm } from '../feedback/ConfirmProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';

interface BaselineActions {
  save(): void;
  overwrite(): Promise<void>;
  addNewTasks(): void;
  clear(): Promise<void>;
}

export function useBaselineActions(): BaselineActions {
  const { clock } = useServices();
  const applyEdit = useApplyEdit();
  const confirm = useConfirm();

  function applyBaseline(): void {
    applyEdit('save the baseline', (project) => saveBaseline(project, clock.getTimestamp()), {
      successMessage: 'Baseline saved',
    });
  }

  return {
    save: applyBaseline,
    async overwrite() {
      const isConfirmed = await confirm({
        title: 'Overwrite the baseline?',
        message: 'The current dates and costs replace the saved ones, so the delays so far no longer show.',
        confirmLabel: 'Overwrite',
        isDestructive: true,
      });
      if (isConfirmed) applyBaseline();
    },
    addNewTasks() {
      applyEdit('add tasks to the baseline', addNewTasksToBaseline, { successMessage: 'Added to the baseline' });
    },
    async clear() {
      const isConfirmed = await confirm({
        title: 'Clear the baseline?',
        message: 'Earned value and the baseline bars go with it. Your tasks and their progress stay.',
        confirmLabel: 'Clear',
        isDestructive: true,
      });
      if (isConfirmed) applyEdit('clear the baseline', clearBaseline, { successMessage: 'Baseline cleared' });
    },
  };
}
