import { toStoredDate } from '../calendar/instant';
import { getTaskAssignments } from '../model/assignment-index';
import { getAssignmentStampKey, getTaskStampKey, hasEqualSubject, isVersion1Author } from '../model/change-stamps';
import { findTaskIndex, getTaskIndex } from '../model/outline';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getDaysLeft } from '../schedule/days-left';
import { joinVectors } from './authorship';

function hasRemainderFromPercent({ actualStart, actualFinish, remainingWork }: Task): boolean {
  return actualStart !== null && actualFinish === null && remainingWork === null;
}

function hasVersion1Progress({ changeStamps }: Project, { id }: Task): boolean {
  const authorIds = Object.keys(changeStamps[getTaskStampKey(id, 'progress')] ?? {});
  return authorIds.length > 0 && authorIds.every(isVersion1Author);
}

/**
 * In format version 1, "Days left" changed a task's duration and percent. Returns `returned` with each such duration
 * as remaining work, which a merge applies, on the duration of `local`.
 */
function convertVersion1DaysLeft(local: Project, returned: Project): Project {
  const tasks = returned.tasks.map((task, index) => {
    if (!hasRemainderFromPercent(task) || !hasVersion1Progress(returned, task)) return task;
    const localTask = local.tasks[findTaskIndex(local, task.id) ?? -1];
    if (localTask?.type !== task.type || localTask.durationDays === task.durationDays) return task;
    if (hasEqualSubject(localTask, task, 'progress')) return task;
    const node = getSchedule(returned).tasks[index];
    const remainingWork = { days: getDaysLeft(returned, node, -Infinity), from: toStoredDate(node.resumeInstant) };
    return { ...task, durationDays: localTask.durationDays, remainingWork };
  });
  return tasks.every((task, index) => task === returned.tasks[index]) ? returned : { ...returned, tasks };
}

/** Returns `returned` with the actual cost of each assignment that `local` lacks, and its stamp, moved to its task. */
function moveUnmatchedCosts(local: Project, returned: Project): Project {
  const unmatchedAssignments = returned.assignments.filter(
    ({ taskId, resourceId, actualCost }) =>
      actualCost !== null && !getTaskAssignments(local, taskId).some((other) => other.resourceId === resourceId),
  );
  if (unmatchedAssignments.length === 0) return returned;
  const tasks = returned.tasks.slice();
  const changeStamps = { ...returned.changeStamps };
  for (const assignment of unmatchedAssignments) {
    const index = getTaskIndex(returned, assignment.taskId);
    tasks[index] = { ...tasks[index], actualFixedCost: (tasks[index].actualFixedCost ?? 0) + assignment.actualCost! };
    const key = getTaskStampKey(assignment.taskId, 'cost');
    changeStamps[key] = joinVectors(changeStamps[key], changeStamps[getAssignmentStampKey(assignment)] ?? {});
  }
  return { ...returned, tasks, changeStamps };
}

/** Returns `copy` with its records of work in the fields that a merge into `local` can apply. */
export function alignCopy(local: Project, copy: Project): Project {
  return moveUnmatchedCosts(local, convertVersion1DaysLeft(local, copy));
}
