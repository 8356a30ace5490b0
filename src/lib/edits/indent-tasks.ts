import { getOutline } from '../model/outline';
import type { Dependency, Project, Task } from '../model/types';
import { mapBaselineEntries } from './baseline-entries';
import { EditError } from './edit-error';
import { refuseNewLoop } from './loop-guard';
import { getSelectionRootIndexes } from './selection';
import { canSummaryHoldConstraint, convertToSummary, isLinkIntoFinishOf } from './summary-conversion';

/** What a task can lose, besides its duration, when indenting makes it a summary. */
export type IndentLoss = 'assignments' | 'progress' | 'baseline' | 'constraint' | 'finish-links';

export interface IndentPlan {
  /** The new parent of each indented task, by task ID. */
  parentIds: Map<string, string>;
  /** The tasks and milestones that become summaries. */
  newSummaries: Task[];
  /** The links between a new summary and its new children, which the indent removes. */
  parentLinks: Dependency[];
}

/** Maps each selected task to its nearest earlier sibling that is not selected. Returns null if one has none. */
function findNewParents(project: Project, taskIds: readonly string[]): Map<string, Task> | null {
  const rootIndexes = new Set(getSelectionRootIndexes(project, taskIds));
  const { parentIndexes } = getOutline(project.tasks);
  const latestChildByParentIndex = new Map<number, Task>();
  const newParents = new Map<string, Task>();
  for (let index = 0; newParents.size < rootIndexes.size; index++) {
    if (rootIndexes.has(index)) {
      const sibling = latestChildByParentIndex.get(parentIndexes[index]);
      if (sibling === undefined) return null;
      newParents.set(project.tasks[index].id, sibling);
    } else {
      latestChildByParentIndex.set(parentIndexes[index], project.tasks[index]);
    }
  }
  return newParents;
}

export function canIndentTasks(project: Project, taskIds: readonly string[]): boolean {
  return taskIds.length > 0 && findNewParents(project, taskIds) !== null;
}

/** Returns what indenting `taskIds` would change. Throws `EditError` when one of them has no sibling above it. */
export function planIndent(project: Project, taskIds: readonly string[]): IndentPlan {
  const newParents = findNewParents(project, taskIds);
  if (newParents === null) throw new EditError('There is no task above to indent under');

  const isNewSummaryOf = (parentId: string, childId: string): boolean => {
    const parent = newParents.get(childId);
    return parent?.id === parentId && parent.type !== 'summary';
  };
  return {
    parentIds: new Map([...newParents].map(([taskId, parent]) => [taskId, parent.id])),
    newSummaries: [...new Set(newParents.values())].filter(({ type }) => type !== 'summary'),
    parentLinks: project.dependencies.filter(
      ({ predecessorId, successorId }) =>
        isNewSummaryOf(predecessorId, successorId) || isNewSummaryOf(successorId, predecessorId),
    ),
  };
}

function losesConstraint(task: Task): boolean {
  return !canSummaryHoldConstraint(task) || task.secondConstraint !== null || task.pinnedDates !== null;
}

/** Returns what `newSummaries` would lose. The user confirms an indent that loses anything. */
export function getIndentLosses(
  project: Project,
  { newSummaries, parentLinks }: Omit<IndentPlan, 'parentIds'>,
): IndentLoss[] {
  const summaryIds = new Set(newSummaries.map(({ id }) => id));
  const removedLinks = new Set(parentLinks);
  const losses: IndentLoss[] = [];
  if (project.assignments.some(({ taskId }) => summaryIds.has(taskId))) losses.push('assignments');
  if (newSummaries.some(({ actualStart }) => actualStart !== null)) losses.push('progress');
  if (project.baselines.some(({ tasks }) => tasks.some(({ taskId }) => summaryIds.has(taskId)))) {
    losses.push('baseline');
  }
  if (newSummaries.some(losesConstraint)) losses.push('constraint');
  if (project.dependencies.some((link) => isLinkIntoFinishOf(link, summaryIds) && !removedLinks.has(link))) {
    losses.push('finish-links');
  }
  return losses;
}

/** Makes each selected task the last child of the sibling above it. */
export function indentTasks(project: Project, taskIds: readonly string[]): Project {
  const { parentIds, newSummaries, parentLinks } = planIndent(project, taskIds);
  if (parentIds.size === 0) return project;
  const summaryIds = new Set(newSummaries.map(({ id }) => id));
  const removedLinks = new Set(parentLinks);
  return refuseNewLoop(project, {
    ...project,
    tasks: project.tasks.map((task) => {
      const parentId = parentIds.get(task.id);
      if (parentId !== undefined) return { ...task, parentId };
      return summaryIds.has(task.id) ? convertToSummary(task) : task;
    }),
    dependencies: project.dependencies.filter(
      (link) => !removedLinks.has(link) && !isLinkIntoFinishOf(link, summaryIds),
    ),
    assignments: project.assignments.filter(({ taskId }) => !summaryIds.has(taskId)),
    baselines: mapBaselineEntries(project, (entries) => entries.filter(({ taskId }) => !summaryIds.has(taskId))),
  });
}
