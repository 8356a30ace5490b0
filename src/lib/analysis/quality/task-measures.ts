import { toMinutes } from '../../calendar/durations';
import { getTaskAssignments } from '../../model/assignment-index';
import { isLowerBoundConstraint, listDatedConstraints } from '../../model/records';
import type { DatedConstraint, Task } from '../../model/types';
import type { ScheduledTask } from '../../schedule/types';
import { hasActualAfter } from '../diagnostics/diagnostics';
import { isDueBy } from '../due-dates';
import { getLinkCoverage } from '../link-coverage';
import type { Measurement, NotApplicable, QualityScope } from './types';

/** Two months of working days. */
export const LONG_SPAN_DAYS = 44;

function measurePercent({ openNodes }: QualityScope, isFlagged: (node: ScheduledTask) => boolean): Measurement {
  const nodes = openNodes.filter(isFlagged);
  return { value: (nodes.length * 100) / openNodes.length, nodes };
}

function measureCount(candidates: readonly ScheduledTask[], isFlagged: (node: ScheduledTask) => boolean): Measurement {
  const nodes = candidates.filter(isFlagged);
  return { value: nodes.length, nodes };
}

/** One task may begin the plan with no predecessor, and one may end it with no successor. */
export function measureMissingLinks(scope: QualityScope): Measurement {
  const { tasks, graph, startDay, finishDay } = scope.schedule;
  const { hasPredecessor, hasSuccessor } = getLinkCoverage(scope.schedule);
  const firstNode = tasks.find(
    (node) =>
      !node.isSummary && graph.drivingFlags[node.index] && node.startDay === startDay && !hasPredecessor[node.index],
  );
  const lastNode = scope.openNodes.filter((node) => node.finishDay === finishDay && !hasSuccessor[node.index]).pop();
  return measurePercent(
    scope,
    (node) => (!hasPredecessor[node.index] && node !== firstNode) || (!hasSuccessor[node.index] && node !== lastNode),
  );
}

export function findHardConstraint(task: Task): DatedConstraint | undefined {
  return listDatedConstraints(task).find(({ type }) => !isLowerBoundConstraint(type));
}

export function measureHardConstraints(scope: QualityScope): Measurement {
  return measurePercent(scope, ({ task }) => task.pinnedDates !== null || findHardConstraint(task) !== undefined);
}

export function measureHighFloat(scope: QualityScope): Measurement {
  const limitMinutes = toMinutes(scope.schedule, LONG_SPAN_DAYS);
  return measurePercent(scope, (node) => node.totalFloatMinutes! > limitMinutes);
}

export function measureNegativeFloat({ openNodes }: QualityScope): Measurement {
  return measureCount(openNodes, (node) => node.totalFloatMinutes! < 0);
}

export function measureLongDurations(scope: QualityScope): Measurement {
  return measurePercent(scope, ({ task }) => task.durationDays > LONG_SPAN_DAYS);
}

/** Finished tasks count too, because only they can have an actual finish in the future. */
export function measureInvalidDates({ schedule, referenceDay, cutoffInstant }: QualityScope): Measurement {
  return measureCount(schedule.tasks, (node) => {
    const { task, timing } = node;
    if (node.isSummary || !schedule.graph.drivingFlags[node.index]) return false;
    if (hasActualAfter(task, referenceDay)) return true;
    if (task.actualFinish !== null) return false;
    const hasMissedStart =
      task.actualStart === null && timing.workingTime.countMinutes(node.startInstant, cutoffInstant) > 0;
    return hasMissedStart || isDueBy(node, cutoffInstant);
  });
}

export function measureUnassignedTasks({ project, openNodes }: QualityScope): Measurement | NotApplicable {
  if (project.resources.length === 0) return { reason: 'This plan has no resources' };
  return measureCount(
    openNodes,
    ({ task }) => task.durationDays > 0 && getTaskAssignments(project, task.id).length === 0,
  );
}
