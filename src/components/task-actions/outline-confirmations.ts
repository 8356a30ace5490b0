import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { describeRetainedActualCost, describeLosses } from '@/lib/analysis/impact/describe-losses';
import { getEditImpact, type EditImpact } from '@/lib/analysis/impact/edit-impact';
import { deleteAndCloseChains } from '@/lib/edits/close-chains';
import { deleteTasks } from '@/lib/edits/delete-tasks';
import { findNewParents, getConversionLosses, isEnteredLoss } from '@/lib/edits/indent-tasks';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import { getTask } from '@/lib/model/outline';
import type { Dependency, Project, Task } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatCount, formatNameList, joinSentences } from '@/lib/text/quantities';

import type { Confirmation } from '../feedback/ConfirmProvider';
import type { EditConfirmation } from '../impact/ImpactSheetProvider';
import type { ActionContext } from './action-context';

/** Returns the task's name, or "3 tasks" for several. */
export function describeTasks(project: Project, taskIds: readonly string[]): string {
  return taskIds.length === 1 ? getTask(project, taskIds[0]).name : formatCount(taskIds.length, 'task');
}

/**
 * Returns the question to ask before an indent. It is null when the new parent is the row above, and nothing is lost
 * but the links from that parent, which the toast names.
 */
export function findIndentConfirmation(
  impact: EditImpact,
  taskIds: readonly string[],
  isOutlineShown: boolean,
  format: DisplayFormat,
): EditConfirmation | null {
  const { before } = impact;
  const parents = [...new Set(findNewParents(before, taskIds)!.values())];
  const losses = impact.losses.filter(isEnteredLoss);
  const isDestructive = losses.some(
    (loss) => loss.kind !== 'link' || parents.every(({ id }) => id !== loss.dependency.predecessorId),
  );
  if (isOutlineShown && !isDestructive) return null;

  const parentNames = formatNameList(parents.map(({ name }) => name));
  const newSummaryNames = parents.filter(({ type }) => type !== 'summary').map(({ name }) => name);
  const conversion = newSummaryNames.length === 1 ? 'becomes a summary' : 'become summaries';
  const lossText = describeLosses({ before, losses }, format);
  return {
    title: `Put ${describeTasks(before, taskIds)} under ${parentNames}?`,
    message: joinSentences([
      !isOutlineShown && `In the outline, ${parentNames} ${parents.length === 1 ? 'comes' : 'come'} just before`,
      newSummaryNames.length > 0 && `${formatNameList(newSummaryNames)} ${conversion}`,
      lossText && `This removes ${lossText}`,
      describeRetainedActualCost(impact, format),
      summarizeMoves(impact),
    ]),
    confirmLabel: 'Indent',
    isDestructive,
    impact,
  };
}

/** Returns the question to ask before new tasks go under the leaf `task`; null when it loses nothing. */
export function findNestingConfirmation(project: Project, task: Task, format: DisplayFormat): Confirmation | null {
  const conversion = getConversionLosses(project, task.id);
  const lossText = describeLosses(conversion, format);
  if (lossText === null) return null;
  return {
    title: `Add tasks under ${task.name}?`,
    message: joinSentences([
      `${task.name} becomes a summary`,
      `This removes ${lossText}`,
      describeRetainedActualCost(conversion, format),
    ]),
    confirmLabel: 'Add under it',
  };
}

/** With `isFinal` false, a second question follows, which reports the moved tasks. */
function getDeleteConfirmation(
  impact: EditImpact,
  taskIds: readonly string[],
  isFinal: boolean,
  format: DisplayFormat,
): EditConfirmation {
  const { before } = impact;
  const descendantCount = impact.losses.filter(({ kind }) => kind === 'task').length - taskIds.length;
  // The duration of a deleted task is implied by the task itself.
  const losses = impact.losses.filter(({ kind }) => kind !== 'task' && kind !== 'duration');
  const deletedParts = [
    descendantCount > 0 && `${formatCount(descendantCount, 'task')} under ${taskIds.length === 1 ? 'it' : 'them'}`,
    describeLosses({ before, losses }, format),
  ].filter(Boolean);
  return {
    title: `Delete ${describeTasks(before, taskIds)}?`,
    message: joinSentences([
      deletedParts.length === 0 ? 'Nothing else is deleted' : `This also deletes ${deletedParts.join(', with ')}`,
      isFinal && summarizeMoves(impact),
    ]),
    confirmLabel: 'Delete',
    isDestructive: true,
    impact: isFinal ? impact : undefined,
  };
}

function getCloseChainConfirmation(
  openImpact: EditImpact,
  closedImpact: EditImpact,
  links: Dependency[],
): Confirmation {
  const getName = (taskId: string): string => getTask(closedImpact.after, taskId).name;
  const linkNames = links.map(
    ({ predecessorId, successorId }) => `${getName(predecessorId)} to ${getName(successorId)}`,
  );
  const [closedMoves, openMoves] = [closedImpact, openImpact].map(summarizeMoves);
  const paragraphs =
    closedMoves === openMoves
      ? [
          `Linking ${formatNameList(linkNames)} keeps that work in order.`,
          closedMoves === null ? 'No dates change either way.' : `Either way: ${closedMoves}.`,
        ]
      : [
          `Link ${formatNameList(linkNames)}: ${closedMoves ?? 'Nothing moves'}.`,
          `Leave unlinked: ${openMoves ?? 'Nothing moves'}.`,
        ];
  return {
    title: 'Close the chain?',
    message: paragraphs.join('\n\n'),
    confirmLabel: 'Link',
    cancelLabel: 'Leave unlinked',
  };
}

/** Asks whether to delete the tasks, then whether to close a chain that they were in. Returns null for a refusal. */
export async function confirmDeletion(
  project: Project,
  taskIds: readonly string[],
  { confirm, createId, format }: Pick<ActionContext, 'confirm' | 'createId' | 'format'>,
): Promise<Edit | null> {
  const deleteOnly: Edit = (currentProject) => deleteTasks(currentProject, taskIds);
  const deleteAndClose: Edit = (currentProject) => deleteAndCloseChains(currentProject, taskIds, createId);
  const openImpact = getEditImpact(project, deleteOnly(project));
  const closed = tryEdit(project, deleteAndClose);
  const addedLinks = closed.ok ? closed.project.dependencies.slice(openImpact.after.dependencies.length) : [];
  const canCloseChain = closed.ok && addedLinks.length > 0;

  if (!(await confirm(getDeleteConfirmation(openImpact, taskIds, !canCloseChain, format)))) return null;
  if (!canCloseChain) return deleteOnly;
  const confirmation = getCloseChainConfirmation(openImpact, getEditImpact(project, closed.project), addedLinks);
  return (await confirm(confirmation)) ? deleteAndClose : deleteOnly;
}
