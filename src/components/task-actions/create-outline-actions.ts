import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { describeLosses } from '@/lib/analysis/impact/describe-losses';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { addDependency, linkTasksInSequence } from '@/lib/edits/dependencies';
import { duplicateTask } from '@/lib/edits/duplicate-task';
import { indentTasks, isEnteredLoss } from '@/lib/edits/indent-tasks';
import { outdentTasks } from '@/lib/edits/outdent-tasks';
import { reorderTask, type ReorderDirection } from '@/lib/edits/reorder-task';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';
import { joinSentences } from '@/lib/text/quantities';

import type { ActionContext } from './action-context';
import { confirmDeletion, describeTasks, findIndentConfirmation } from './outline-confirmations';

/** Each action returns whether it was applied, except `duplicateTask`, which returns the copy's ID or null. */
export interface OutlineActions {
  linkTasks(predecessorId: string, successorId: string): boolean;
  linkTasksInSequence(taskIds: readonly string[]): boolean;
  indentTasks(taskIds: readonly string[]): Promise<boolean>;
  outdentTasks(taskIds: readonly string[]): boolean;
  reorderTask(taskId: string, direction: ReorderDirection): boolean;
  duplicateTask(taskId: string): string | null;
  /** Calls `onConfirmed` just before the tasks are deleted, so that their views can close first. */
  deleteTasks(taskIds: readonly string[], onConfirmed?: () => void): Promise<boolean>;
}

export function createOutlineActions(context: ActionContext): OutlineActions {
  const { getProject, applyEdit, confirm, showUndoMessage, isOutlineShown, createId, format } = context;
  const getNames = (taskIds: readonly string[]): string => describeTasks(getProject(), taskIds);

  /** The new rows show the edit itself, so there is a toast only when it also loses or moves something. */
  function applyOutlineEdit(label: string, edit: Edit, message: string): boolean {
    const project = getProject();
    const result = applyEdit(label, edit);
    if (!result.ok) return false;
    const impact = getEditImpact(project, result.project);
    const losses = describeLosses({ ...impact, losses: impact.losses.filter(isEnteredLoss) }, format);
    const detail = joinSentences([losses && `Removed ${losses}`, summarizeMoves(impact)]);
    if (detail !== '') showUndoMessage(message, detail, impact);
    return true;
  }

  async function confirmAndIndent(taskIds: readonly string[]): Promise<boolean> {
    const project = getProject();
    const names = getNames(taskIds);
    const indentSelection = (currentProject: Project): Project => indentTasks(currentProject, taskIds);
    const preview = tryEdit(project, indentSelection);
    // An indent that would be refused anyway shows its refusal without a question first.
    if (preview.ok) {
      const impact = getEditImpact(project, preview.project);
      const confirmation = findIndentConfirmation(impact, taskIds, isOutlineShown(), format);
      if (confirmation !== null && !(await confirm(confirmation))) return false;
    }
    return applyOutlineEdit(`indent ${names}`, indentSelection, `Indented ${names}`);
  }

  return {
    indentTasks: confirmAndIndent,
    linkTasks(predecessorId, successorId) {
      const names = `${getNames([predecessorId])} to ${getNames([successorId])}`;
      const fields = { id: createId(), predecessorId, successorId };
      return applyEdit(`link ${names}`, (project) => addDependency(project, fields), `Linked ${names}`).ok;
    },
    linkTasksInSequence(taskIds) {
      const names = getNames(taskIds);
      return applyEdit(
        `link ${names}`,
        (project) => linkTasksInSequence(project, taskIds, createId),
        `Linked ${names} in order`,
      ).ok;
    },
    outdentTasks(taskIds) {
      const names = getNames(taskIds);
      const outdentSelection: Edit = (project) => outdentTasks(project, taskIds, createId);
      return applyOutlineEdit(`outdent ${names}`, outdentSelection, `Outdented ${names}`);
    },
    reorderTask: (taskId, direction) =>
      applyEdit(`move ${getNames([taskId])} ${direction}`, (project) => reorderTask(project, taskId, direction)).ok,
    duplicateTask(taskId) {
      const name = getNames([taskId]);
      const copyId = createId();
      const result = applyEdit(
        `duplicate ${name}`,
        (project) => duplicateTask(project, taskId, copyId, createId),
        `Duplicated ${name}`,
      );
      return result.ok ? copyId : null;
    },
    async deleteTasks(taskIds, onConfirmed) {
      const names = getNames(taskIds);
      const deletion = await confirmDeletion(getProject(), taskIds, context);
      if (deletion === null) return false;
      onConfirmed?.();
      return applyEdit(`delete ${names}`, deletion, `Deleted ${names}`).ok;
    },
  };
}
