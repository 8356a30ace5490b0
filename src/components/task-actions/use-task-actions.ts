import { useMemo } from 'react';

import { isOutlineOrder } from '@/lib/gantt/row-query';
import type { Project } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

import { useToast } from '../feedback/ToastProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { useConfirmEdit, useUndoToast } from '../impact/ImpactSheetProvider';
import { openProjectScreen } from '../navigation/routes';
import type { ActionContext } from './action-context';
import { createDateActions, type DateActions } from './create-date-actions';
import { createOutlineActions, type OutlineActions } from './create-outline-actions';
import { createRestructureActions, type RestructureActions } from './create-restructure-actions';

export interface TaskActions extends DateActions, OutlineActions, RestructureActions {
  openEditor(taskId: string): void;
  openProgress(taskId: string): void;
  openNewAssignment(taskId: string): void;
}

/**
 * Returns the edits that gestures, buttons and screen-reader actions share, each with its undo label, confirmation,
 * haptic and message. The object keeps its identity when the project changes.
 */
export function useTaskActions(): TaskActions {
  const { openProject, ganttView } = useStores();
  const { createId, haptics } = useServices();
  const applyEdit = useApplyEdit();
  const confirm = useConfirmEdit();
  const showToast = useToast();
  const showUndoMessage = useUndoToast();
  const format = useDisplayFormat();

  return useMemo(() => {
    function getProject(): Project {
      const { project } = openProject.getState();
      if (project === null) throw new Error('A task action requires an open project');
      return project;
    }

    const context: ActionContext = {
      getProject,
      confirm,
      createId,
      format,
      showMessage: (message) => showToast({ message }),
      showUndoMessage,
      isOutlineShown: () => isOutlineOrder(ganttView.getState().query),
      applyEdit(label, edit, successMessage) {
        const project = getProject();
        const result = applyEdit(label, edit, { successMessage });
        if (result.ok && result.project !== project) haptics.playSelection();
        return result;
      },
    };
    return {
      ...createDateActions(context),
      ...createOutlineActions(context),
      ...createRestructureActions(context),
      openEditor: (taskId) => openProjectScreen(getProject().id, `task/${taskId}`),
      openProgress: (taskId) => openProjectScreen(getProject().id, `progress/${taskId}`),
      openNewAssignment: (taskId) => openProjectScreen(getProject().id, 'assignment', { taskId }),
    };
  }, [openProject, ganttView, createId, haptics, applyEdit, confirm, showToast, showUndoMessage, format]);
}
