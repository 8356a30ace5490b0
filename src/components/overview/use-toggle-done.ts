import { useRef } from 'react';

import { changeProgress } from '@/lib/edits/progress';
import type { Project, Task } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

import { openProjectScreen } from '../navigation/project-routes';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/**
 * Returns the action of a task's check control. Unchecking undoes a check that is still the latest edit; otherwise it
 * opens Progress Update, because the percent to return to is unknown.
 */
export function useToggleDone(projectId: string): (task: Task) => void {
  const { openProject } = useStores();
  const { haptics } = useServices();
  const today = useToday();
  const applyTrackingEdit = useApplyTrackingEdit();
  const lastCheckRef = useRef<{ taskId: string; project: Project } | null>(null);

  function markDone({ id, name }: Task): void {
    const result = applyTrackingEdit(
      `finish ${name}`,
      (project) => changeProgress(project, id, { kind: 'done' }, today),
      `${name} is done`,
    );
    if (!result.ok) return;
    lastCheckRef.current = { taskId: id, project: result.project };
    haptics.playSuccess();
  }

  return (task) => {
    const { project, undo } = openProject.getState();
    if (task.percentComplete < 100) markDone(task);
    else if (lastCheckRef.current?.taskId === task.id && lastCheckRef.current.project === project) undo();
    else openProjectScreen(projectId, `progress/${task.id}`);
  };
}
