import { getTask } from '../model/outline';
import type { Assignment, Project, RemainingWork, Task } from '../model/types';
import { resizePinnedDates } from './pinned-dates';
import { replaceTaskFields } from './save-record';

/** Returns the same list when nothing is scaled, so that what is memoized by it stays valid. */
function scaleWork({ assignments }: Project, taskId: string, factor: number): Assignment[] {
  const hasOwnWork = (assignment: Assignment): boolean => assignment.workHours !== null && assignment.taskId === taskId;
  if (!assignments.some(hasOwnWork)) return assignments;
  return assignments.map((assignment) =>
    hasOwnWork(assignment) ? { ...assignment, workHours: assignment.workHours! * factor } : assignment,
  );
}

function extendRemainingWork({ remainingWork, durationDays }: Task, addedDays: number): RemainingWork | null {
  if (remainingWork === null || durationDays === 0 || remainingWork.days + addedDays <= 0) return null;
  return { days: remainingWork.days + addedDays, from: remainingWork.from };
}

/**
 * `replaceTaskFields` for a task or milestone that the user edits: its pinned finish, stored remaining work and
 * assignment work follow a change of its duration.
 */
export function changeTaskFields(project: Project, taskId: string, changes: Partial<Omit<Task, 'id'>>): Project {
  const savedTask = getTask(project, taskId);
  let editedProject = replaceTaskFields(project, taskId, changes);
  const task = getTask(editedProject, taskId);
  const addedDays = task.durationDays - savedTask.durationDays;
  const isRetimed =
    addedDays !== 0 ||
    task.isElapsed !== savedTask.isElapsed ||
    task.calendarId !== savedTask.calendarId ||
    task.pinnedDates?.start !== savedTask.pinnedDates?.start;
  if (isRetimed && task.pinnedDates !== null) {
    const pinnedDates = resizePinnedDates(editedProject, task, task.pinnedDates.start);
    editedProject = replaceTaskFields(editedProject, taskId, { pinnedDates });
  }
  if (addedDays === 0) return editedProject;

  editedProject = replaceTaskFields(editedProject, taskId, { remainingWork: extendRemainingWork(task, addedDays) });
  if (task.durationDays === 0 || savedTask.durationDays === 0) return editedProject;
  return { ...editedProject, assignments: scaleWork(project, taskId, task.durationDays / savedTask.durationDays) };
}
