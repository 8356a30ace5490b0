import type { PlanChange } from '@/lib/compare/plan-changes';
import { deleteTasks } from '@/lib/edits/delete-tasks';
import { createTask } from '@/lib/model/records';
import type { Project, Task } from '@/lib/model/types';
import { createSeededRandom } from '@/lib/seeded-random';

export interface RandomRevision {
  project: Project;
  /** Sorted, in the form of `describeEdit`. */
  edits: string[];
}

export function describeEdit(change: PlanChange): string {
  if ('subject' in change) return `${change.kind} ${change.subject}`;
  return `${change.kind} ${change.kind === 'added' ? change.after.name : change.before.name}`;
}

/**
 * Lengthens, renames, removes and adds tasks, and changes lags. Edited tasks are not neighbours, because without IDs
 * a removal beside an addition cannot be told from a rename.
 */
export function buildRandomRevision(original: Project, seed: number): RandomRevision {
  const getRandom = createSeededRandom(seed);
  const probability = Math.min(0.4, 12 / original.tasks.length);
  const edits: string[] = [];
  const removedIds: string[] = [];
  let lastEditIndex = -Infinity;

  function editTask(task: Task, index: number): Task[] {
    if (task.type !== 'task' || task.spanKind !== null || index - lastEditIndex < 3 || getRandom() > probability)
      return [task];
    lastEditIndex = index;
    const kind = ['duration', 'renamed', 'added', 'removed'][Math.floor(getRandom() * 4)];
    const newTask = createTask({ id: `new-${index}`, name: `Extra work ${index}`, parentId: task.parentId });
    const hasEarlierSibling = original.tasks[index - 1]?.parentId === task.parentId;
    if (kind === 'removed' && !hasEarlierSibling) return [task];
    edits.push(`${kind} ${kind === 'added' ? newTask.name : task.name}`);
    if (kind === 'duration') return [{ ...task, durationDays: task.durationDays + 3 }];
    if (kind === 'renamed') return [{ ...task, name: `Revised scope ${index}` }];
    if (kind === 'removed') removedIds.push(task.id);
    return kind === 'added' ? [task, newTask] : [task];
  }

  const edited = deleteTasks({ ...original, tasks: original.tasks.flatMap(editTask) }, removedIds);
  const names = new Map(edited.tasks.map(({ id, name }) => [id, name]));
  const dependencies = edited.dependencies.map((link) => {
    if (getRandom() > probability / 3) return link;
    edits.push(`link ${names.get(link.predecessorId)} → ${names.get(link.successorId)}`);
    return { ...link, lagDays: link.lagDays + 2 };
  });
  return { project: { ...edited, dependencies }, edits: edits.sort() };
}
