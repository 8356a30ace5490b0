import { getIndentLosses, planIndent, type IndentLoss } from '@/lib/edits/indent-tasks';
import { getSubtreeTaskIds } from '@/lib/edits/selection';
import { getTask } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { formatCount, formatNameList } from '@/lib/text/quantities';

import type { Confirmation } from '../feedback/ConfirmProvider';

const LOSS_LABELS: Record<IndentLoss, string> = {
  assignments: 'resources',
  progress: 'progress',
  baseline: 'baseline',
  constraint: 'constraint',
  'finish-links': 'links to its finish',
};

/** Returns the task's name, or "3 tasks" for several. */
export function describeTasks(project: Project, taskIds: readonly string[]): string {
  return taskIds.length === 1 ? getTask(project, taskIds[0]).name : formatCount(taskIds.length, 'task');
}

/** Returns the question to ask before an indent, or null when it loses nothing. */
export function findIndentConfirmation(project: Project, taskIds: readonly string[]): Confirmation | null {
  const plan = planIndent(project, taskIds);
  const losses = getIndentLosses(project, plan).map((loss) => LOSS_LABELS[loss]);
  if (losses.length === 0) return null;
  const names = formatNameList(plan.newSummaries.map(({ name }) => name));
  const isSingle = plan.newSummaries.length === 1;
  return {
    title: `Make ${names} ${isSingle ? 'a summary' : 'summaries'}?`,
    message: `A summary takes its work from the tasks under it, so it loses its own ${formatNameList(losses, losses.length)}.`,
    confirmLabel: 'Indent',
    isDestructive: true,
  };
}

export function getDeleteConfirmation(project: Project, taskIds: readonly string[]): Confirmation {
  const descendantCount = getSubtreeTaskIds(project, taskIds).size - taskIds.length;
  const isSingle = taskIds.length === 1;
  return {
    title: `Delete ${describeTasks(project, taskIds)}?`,
    message:
      descendantCount > 0
        ? `This also deletes ${formatCount(descendantCount, 'task')} under ${isSingle ? 'it' : 'them'}, with their links and assignments.`
        : `${isSingle ? 'Its' : 'Their'} links and assignments are deleted too.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
