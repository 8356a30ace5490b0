import { toDays } from '../calendar/durations';
import { toStoredDate } from '../calendar/instant';
import { needsElapsedDuration } from '../edits/keep-dates/unpin-tasks';
import { isFixedConstraint } from '../model/records';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getConstraintInstant } from '../schedule/constraint-bounds';
import { countTaskMinutes } from '../schedule/days-left';
import type { ScheduledTask } from '../schedule/types';

/** Returns the fields that keep `node` from starting before it does now. */
function getStartBound({ startInstant, startDay }: ScheduledTask): Partial<Task> {
  return { constraintType: 'SNET', constraintDate: toStoredDate(startInstant, startDay), isStartMilestone: false };
}

/** Splits an MSO or MFO into a lower bound and a "no later than" constraint, which still limits ALAP tasks. */
function relaxConstraint(node: ScheduledTask): Task {
  const { task } = node;
  const constraint = { type: task.constraintType as 'MSO' | 'MFO', date: task.constraintDate! };
  const date = toStoredDate(getConstraintInstant(node, constraint));
  const isFinish = constraint.type === 'MFO';
  if (task.actualStart !== null) return { ...task, constraintType: isFinish ? 'FNLT' : 'SNLT' };
  return {
    ...task,
    ...(node.durationMinutes === 0
      ? getStartBound(node)
      : { constraintType: isFinish ? 'FNET' : 'SNET', constraintDate: date }),
    secondConstraint: task.secondConstraint ?? { type: isFinish ? 'FNLT' : 'SNLT', date },
    levelingDelayDays: 0,
  };
}

/** Replaces the pin of unstarted work with a lower bound, unless it breaks a link or lies outside working time. */
function relaxPin(project: Project, node: ScheduledTask): Task {
  const { task, startInstant, finishInstant } = node;
  const minutes = countTaskMinutes(node, startInstant, finishInstant);
  const isMilestone = node.durationMinutes === 0;
  if (task.actualStart !== null || node.boundOffset > node.startOffset || needsElapsedDuration(node)) return task;
  return {
    ...task,
    ...getStartBound(node),
    secondConstraint: null,
    pinnedDates: null,
    levelingDelayDays: 0,
    remainingWork: isMilestone
      ? null
      : { days: toDays(project, minutes, task.isElapsed), from: toStoredDate(startInstant) },
  };
}

/**
 * Returns `project` with links that can delay work past its constraints and pins. A date that held in every run of a
 * simulation would hide the risk before it.
 */
export function relaxFixedDates(project: Project): Project {
  const tasks = getSchedule(project).tasks.map((node) => {
    const { task } = node;
    if (node.isSummary || task.actualFinish !== null || task.spanKind !== null) return task;
    if (task.pinnedDates !== null) return relaxPin(project, node);
    return isFixedConstraint(task.constraintType) ? relaxConstraint(node) : task;
  });
  return { ...project, tasks, options: { ...project.options, constraintsOverrideLinks: false } };
}
