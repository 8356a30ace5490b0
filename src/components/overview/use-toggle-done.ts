import { changeProgress, reopenTask } from '@/lib/edits/progress';
import type { Task } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';

import { openProjectScreen } from '../navigation/routes';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/**
 * Returns the action of a task's check control. Unchecking restores the progress that the check replaced. When the
 * task arrived finished in a file, that progress is unknown, so it opens Progress Update instead.
 */
export function useToggleDone(projectId: string): (task: Task) => void {
  const { haptics } = useServices();
  const today = useToday();
  const applyTrackingEdit = useApplyTrackingEdit();

  function checkTask(task: Task): void {
    const result = applyTrackingEdit(
      `finish ${task.name}`,
      (project) => changeProgress(project, task.id, { kind: 'done' }, today),
      `${task.name} is done`,
    );
    if (result.ok) haptics.playSuccess();
  }

  function uncheckTask(task: Task): void {
    if (task.progressBeforeDone === null) {
      openProjectScreen(projectId, `progress/${task.id}`);
      return;
    }
    applyTrackingEdit(
      `reopen ${task.name}`,
      (project) => reopenTask(project, task.id),
      `${task.name} is back at ${task.progressBeforeDone.percentComplete}%`,
    );
  }

  return (task) => (task.percentComplete < 100 ? checkTask(task) : uncheckTask(task));
}
