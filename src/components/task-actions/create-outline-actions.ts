import { deleteTasks } from '@/lib/edits/delete-tasks';
import { addDependency, linkTasksInSequence } from '@/lib/edits/dependencies';
import { duplicateTask } from '@/lib/edits/duplicate-task';
import { canIndentTasks, indentTasks, planIndent } from '@/lib/edits/indent-tasks';
import { outdentTasks } from '@/lib/edits/outdent-tasks';
import { reorderTask, type ReorderDirection } from '@/lib/edits/reorder-task';
import { tryEdit } from '@/lib/edits/try-edit';
import { getTask } from '@/lib/model/outline';
import type { Dependency, Project } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';

import type { ActionContext } from './action-context';
import { describeTasks, findIndentConfirmation, getDeleteConfirmation } from './outline-confirmations';

/** Each action returns whether it was applied, except `duplicate`, which returns the copy's ID or null. */
export interface OutlineActions {
  link(predecessorId: string, successorId: string): boolean;
  linkInSequence(taskIds: readonly string[]): boolean;
  indent(taskIds: readonly string[]): Promise<boolean>;
  outdent(taskIds: readonly string[]): boolean;
  reorder(taskId: string, direction: ReorderDirection): boolean;
  duplicate(taskId: string): string | null;
  /** Calls `onConfirmed` just before the tasks are deleted, so that their views can close first. */
  remove(taskIds: readonly string[], onConfirmed?: () => void): Promise<boolean>;
}

function describeRemovedLinks(project: Project, links: Dependency[]): string {
  if (links.length > 1) return `Removed ${formatCount(links.length, 'link')}`;
  const { predecessorId, successorId } = links[0];
  return `Removed the link from ${getTask(project, predecessorId).name} to ${getTask(project, successorId).name}`;
}

export function createOutlineActions(context: ActionContext): OutlineActions {
  const { getProject, applyEdit, confirm, showUndoMessage, createId } = context;
  const getNames = (taskIds: readonly string[]): string => describeTasks(getProject(), taskIds);

  async function confirmAndIndent(taskIds: readonly string[]): Promise<boolean> {
    const project = getProject();
    const indentSelection = (currentProject: Project): Project => indentTasks(currentProject, taskIds);
    const confirmation = canIndentTasks(project, taskIds) ? findIndentConfirmation(project, taskIds) : null;
    // An indent that would be refused anyway shows its refusal without a question first.
    if (confirmation !== null && tryEdit(project, indentSelection).ok && !(await confirm(confirmation))) return false;
    if (!applyEdit(`indent ${getNames(taskIds)}`, indentSelection).ok) return false;

    const { parentLinks } = planIndent(project, taskIds);
    if (parentLinks.length > 0) {
      showUndoMessage(describeRemovedLinks(project, parentLinks), 'A summary cannot be linked to its own tasks.');
    }
    return true;
  }

  return {
    indent: confirmAndIndent,
    link(predecessorId, successorId) {
      const names = `${getNames([predecessorId])} to ${getNames([successorId])}`;
      const fields = { id: createId(), predecessorId, successorId };
      return applyEdit(`link ${names}`, (project) => addDependency(project, fields), `Linked ${names}`).ok;
    },
    linkInSequence(taskIds) {
      const names = getNames(taskIds);
      return applyEdit(
        `link ${names}`,
        (project) => linkTasksInSequence(project, taskIds, createId),
        `Linked ${names} in order`,
      ).ok;
    },
    outdent: (taskIds) => applyEdit(`outdent ${getNames(taskIds)}`, (project) => outdentTasks(project, taskIds)).ok,
    reorder: (taskId, direction) =>
      applyEdit(`move ${getNames([taskId])} ${direction}`, (project) => reorderTask(project, taskId, direction)).ok,
    duplicate(taskId) {
      const name = getNames([taskId]);
      const copyId = createId();
      const result = applyEdit(
        `duplicate ${name}`,
        (project) => duplicateTask(project, taskId, copyId, createId),
        `Duplicated ${name}`,
      );
      return result.ok ? copyId : null;
    },
    async remove(taskIds, onConfirmed) {
      const names = getNames(taskIds);
      if (!(await confirm(getDeleteConfirmation(getProject(), taskIds)))) return false;
      onConfirmed?.();
      return applyEdit(`delete ${names}`, (project) => deleteTasks(project, taskIds), `Deleted ${names}`).ok;
    },
  };
}
