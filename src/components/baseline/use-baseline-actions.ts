import {
  activateBaseline,
  addNewTasksToBaseline,
  deleteBaseline,
  overwriteBaseline,
  renameBaseline,
  saveBaseline,
} from '@/lib/edits/baseline';
import type { EditResult } from '@/lib/edits/try-edit';
import type { Baseline } from '@/lib/model/types';
import { useServices } from '@/services/services-context';

import { useConfirm } from '../feedback/ConfirmProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';

/** For an action that takes a name, the caller shows the error. */
interface BaselineActions {
  saveBaseline(name?: string): EditResult;
  renameBaseline(baseline: Baseline, name: string): EditResult;
  activateBaseline(baseline: Baseline): void;
  overwriteBaseline(baseline: Baseline): Promise<void>;
  deleteBaseline(baseline: Baseline): Promise<void>;
  addNewTasks(): void;
}

export function useBaselineActions(): BaselineActions {
  const { clock, createId } = useServices();
  const applyEdit = useApplyEdit();
  const confirm = useConfirm();

  return {
    saveBaseline(name) {
      const fields = { id: createId(), savedAt: clock.getTimestamp(), name };
      return applyEdit('save the baseline', (project) => saveBaseline(project, fields), {
        successMessage: 'Baseline saved',
        isErrorShownInline: name !== undefined,
      });
    },
    renameBaseline({ id }, name) {
      return applyEdit('rename the baseline', (project) => renameBaseline(project, id, name), {
        isErrorShownInline: true,
      });
    },
    activateBaseline({ id, name }) {
      applyEdit('change the active baseline', (project) => activateBaseline(project, id), {
        successMessage: `Measuring against ${name}`,
      });
    },
    async overwriteBaseline({ id, name }) {
      const isConfirmed = await confirm({
        title: `Overwrite “${name}”?`,
        message: 'The current dates and costs replace the saved ones, so the delays so far no longer show.',
        confirmLabel: 'Overwrite',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      applyEdit('overwrite the baseline', (project) => overwriteBaseline(project, id, clock.getTimestamp()), {
        successMessage: 'Baseline saved',
      });
    },
    async deleteBaseline({ id, name }) {
      const isConfirmed = await confirm({
        title: `Delete “${name}”?`,
        message: 'Its saved dates and costs go with it. Your tasks and their progress stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      applyEdit('delete the baseline', (project) => deleteBaseline(project, id), {
        successMessage: 'Baseline deleted',
      });
    },
    addNewTasks() {
      applyEdit('add tasks to the baseline', addNewTasksToBaseline, { successMessage: 'Added to the baseline' });
    },
  };
}
