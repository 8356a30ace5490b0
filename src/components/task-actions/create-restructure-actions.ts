import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { describeLosses } from '@/lib/analysis/impact/describe-losses';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { assignNamedResource, finishTasks, setTasksCalendar } from '@/lib/edits/bulk-edits';
import { moveTasks, type OutlinePosition } from '@/lib/edits/move-tasks';
import { repeatTask, type Recurrence } from '@/lib/edits/repeat-task';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import { getTask } from '@/lib/model/outline';
import type { Calendar, IsoDate, Project } from '@/lib/model/types';
import { formatCount, joinSentences } from '@/lib/text/quantities';

import type { ActionContext } from './action-context';
import { describeTasks } from './outline-confirmations';

export interface RestructureActions {
  /** Asks first when the move removes a link. Resolves to whether the project changed. */
  moveInOutline(taskIds: readonly string[], position: OutlinePosition): Promise<boolean>;
  /** Returns the new summary's ID, or null when the edit is refused. */
  repeatTask(taskId: string, recurrence: Recurrence): string | null;
  assignResource(taskIds: readonly string[], resourceName: string): void;
  setCalendar(taskIds: readonly string[], calendar: Calendar): void;
  markDone(taskIds: readonly string[], today: IsoDate): void;
}

function countChangedTasks(project: Project, editedProject: Project): string {
  return formatCount(editedProject.tasks.filter((task, index) => task !== project.tasks[index]).length, 'task');
}

export function createRestructureActions(context: ActionContext): RestructureActions {
  const { getProject, applyEdit, confirm, showUndoMessage, showMessage, createId, format } = context;

  /** Applies `edit` and shows what it moves. Shows `unchangedMessage`, if given, when it changes nothing. */
  function applyWithImpact(
    label: string,
    edit: Edit,
    describeResult: (project: Project, editedProject: Project) => string,
    unchangedMessage?: string,
  ): boolean {
    const project = getProject();
    const result = applyEdit(label, edit);
    if (!result.ok) return false;
    if (result.project === project) {
      if (unchangedMessage !== undefined) showMessage(unchangedMessage);
      return false;
    }
    const impact = getEditImpact(project, result.project);
    showUndoMessage(describeResult(project, result.project), summarizeMoves(impact), impact);
    return true;
  }

  async function confirmAndMove(taskIds: readonly string[], position: OutlinePosition): Promise<boolean> {
    const project = getProject();
    const names = describeTasks(project, taskIds);
    const moveSelection: Edit = (currentProject) => moveTasks(currentProject, taskIds, position, createId);
    const isReorder = taskIds.every((taskId) => getTask(project, taskId).parentId === position.parentId);
    const parentPhrase =
      position.parentId === null ? 'to the top level' : `into ${getTask(project, position.parentId).name}`;
    const description = isReorder ? names : `${names} ${parentPhrase}`;

    const preview = tryEdit(project, moveSelection);
    const impact = preview.ok ? getEditImpact(project, preview.project) : null;
    if (impact !== null && impact.losses.length > 0) {
      const message = joinSentences([
        `A summary cannot be linked to its own tasks, so this removes ${describeLosses(impact, format)}`,
        summarizeMoves(impact),
      ]);
      if (!(await confirm({ title: `Move ${description}?`, message, confirmLabel: 'Move', impact }))) return false;
    }
    return applyWithImpact(`move ${names}`, moveSelection, () => `Moved ${description}`);
  }

  return {
    moveInOutline: confirmAndMove,
    repeatTask(taskId, recurrence) {
      const { name } = getTask(getProject(), taskId);
      const summaryId = createId();
      const isApplied = applyWithImpact(
        `repeat ${name}`,
        (project) => repeatTask(project, taskId, recurrence, summaryId, createId),
        () => `${name} now happens ${recurrence.occurrenceCount} times`,
      );
      return isApplied ? summaryId : null;
    },
    assignResource(taskIds, resourceName) {
      applyWithImpact(
        `assign ${resourceName}`,
        (project) => assignNamedResource(project, taskIds, resourceName, createId),
        (project, { assignments }) =>
          `Assigned ${resourceName} to ${formatCount(assignments.length - project.assignments.length, 'task')}`,
        `${resourceName} is already assigned`,
      );
    },
    setCalendar(taskIds, { id, name }) {
      applyWithImpact(
        `set calendar ${name}`,
        (project) => setTasksCalendar(project, taskIds, id),
        (project, editedProject) => `Put ${countChangedTasks(project, editedProject)} on ${name}`,
        'No task needed to change',
      );
    },
    markDone(taskIds, today) {
      applyWithImpact(
        `finish ${describeTasks(getProject(), taskIds)}`,
        (project) => finishTasks(project, taskIds, today),
        (project, editedProject) => `Marked ${countChangedTasks(project, editedProject)} done`,
        'Nothing is left to mark done',
      );
    },
  };
}
