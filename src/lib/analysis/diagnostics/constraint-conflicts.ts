import type { WorkingOffset } from '../../calendar/working-time';
import { memoizeByReference } from '../../memoize';
import { isFinishConstraint } from '../../model/records';
import { getDeadlineOffset, getStartCapOffset } from '../../schedule/bounds';
import { STATUS_DATE_DRIVER } from '../../schedule/drivers';
import type { Schedule, ScheduledTask } from '../../schedule/types';
import type { ConstraintConflict } from './types';

type Overrun = Pick<ConstraintConflict, 'overrunMinutes' | 'cause'>;

function getFinishOverrun(node: ScheduledTask, limitOffset: WorkingOffset): Overrun {
  return { overrunMinutes: node.finishOffset - limitOffset, cause: node.finishDriver };
}

function getConstraintOverrun({ workingTime, statusOffset }: Schedule, node: ScheduledTask): Overrun {
  const { task, boundOffset } = node;
  if (node.isSummary || task.actualStart !== null) {
    // No constraint moves these, and a start constraint no longer applies to started work.
    const limitOffset = isFinishConstraint(task.constraintType) ? getStartCapOffset(workingTime, task, 0) : Infinity;
    return getFinishOverrun(node, limitOffset);
  }
  // The constraint overrides the links, so the overrun is in the start that they would have given.
  const capOffset = getStartCapOffset(workingTime, task, node.durationMinutes);
  return statusOffset > boundOffset
    ? { overrunMinutes: statusOffset - capOffset, cause: STATUS_DATE_DRIVER }
    : { overrunMinutes: boundOffset - capOffset, cause: node.boundDriver };
}

/** Returns one conflict for each constraint or deadline of unfinished work that cannot be met, in outline order. */
export const getConstraintConflicts = memoizeByReference((schedule: Schedule): ConstraintConflict[] => {
  const conflicts: ConstraintConflict[] = [];
  function addConflict(node: ScheduledTask, limit: ConstraintConflict['limit'], overrun: Overrun): void {
    if (overrun.overrunMinutes <= 0) return;
    conflicts.push({ code: 'constraint-conflict', severity: 'error', node, limit, ...overrun });
  }

  const { tasks, workingTime } = schedule;
  for (let index = 0; index < tasks.length; index++) {
    const node = tasks[index];
    const { task } = node;
    if (node.percentComplete === 100) continue;
    if (task.constraintDate !== null) addConflict(node, 'constraint', getConstraintOverrun(schedule, node));
    if (task.deadline !== null)
      addConflict(node, 'deadline', getFinishOverrun(node, getDeadlineOffset(workingTime, task)));
  }
  return conflicts;
});
