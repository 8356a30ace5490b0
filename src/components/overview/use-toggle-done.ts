import { useRef } from 'react';

import { changeProgress, getProgressFields } from '@/lib/edits/progress';
import { replaceTaskFields } from '@/lib/edits/replace-task';
import { getTask } from '@/lib/model/outline';
import type { Task } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';

import { openProjectScreen } from '../navigation/project-routes';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/**
 * Returns the action of a task's check control. Unchecking restores the progress that the check replaced. When the
 * task was finished or edited elsewhere, that progress is unknown, so it opens Progress Update instead.
 */
export function useToggleDone(projectId: string): (task: Task) => void {
  const { haptics } = useServices();
  const today = useToday();
  const applyTrackingEdit = useApplyTrackingEdit();
  // Keyed by the task record that the check produced, which any later edit of that task replaces.
  const uncheckedTasksRef = useRef(new WeakMap<Task, Task>());

  function checkTask(task: Task): void {
    const result = applyTrackingEdit(
      `finish ${task.name}`,
      (project) => changeProgress(project, task.id, { kind: 'done' }, today),
      `${task.name} is done`,
    );
    if (!result.ok) return;
    uncheckedTasksRef.current.set(getTask(result.project, task.id), task);
    haptics.playSuccess();
  }

  function uncheckTask(task: Task): void {
    const uncheckedTask = uncheckedTasksRef.current.get(task);
    if (uncheckedTask === undefined) {
      openProjectScreen(projectId, `progress/${task.id}`);
      return;
    }
    applyTrackingEdit(
      `reopen ${task.name}`,
      (project) => replaceTaskFields(project, task.id, getProgressFields(uncheckedTask)),
      `${task.name} is back at ${uncheckedTask.percentComplete}%`,
    );
  }

  return (task) => (task.percentComplete < 100 ? checkTask(task) : uncheckTask(task));
}
