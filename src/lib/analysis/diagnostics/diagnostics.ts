import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import type { Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getLinkCoverage } from '../link-coverage';
import { memoizeByReferenceDate } from '../memoize-by-reference-date';
import { getOverloads } from '../resource-load';
import { getConstraintConflicts } from './constraint-conflicts';
import type { Diagnostic } from './types';

export function hasActualAfter({ actualStart, actualFinish }: Task, day: EpochDay): boolean {
  const latestActual = actualFinish ?? actualStart;
  return latestActual !== null && toEpochDay(latestActual) > day;
}

/** Returns the errors, then the warnings. */
export const getDiagnostics = memoizeByReferenceDate((project, referenceDay): Diagnostic[] => {
  const schedule = getSchedule(project);
  const { hasPredecessor, hasSuccessor } = getLinkCoverage(schedule);
  const diagnostics: Diagnostic[] = [];
  for (const cycle of schedule.cycles) {
    diagnostics.push({ code: 'dependency-cycle', severity: 'error', node: cycle.ignoredLink.successor, cycle });
  }
  for (const conflict of getConstraintConflicts(schedule)) diagnostics.push(conflict);
  for (const overload of getOverloads(project)) {
    diagnostics.push({ code: 'resource-overload', severity: 'warning', overload });
  }
  for (const node of schedule.tasks) {
    if (!hasActualAfter(node.task, referenceDay)) continue;
    diagnostics.push({ code: 'actual-after-status-date', severity: 'warning', node });
  }
  for (const node of schedule.tasks) {
    if (node.isSummary || hasPredecessor[node.index] || hasSuccessor[node.index]) continue;
    diagnostics.push({ code: 'unlinked-task', severity: 'warning', node });
  }
  return diagnostics;
});

/** Counts the errors of `getDiagnostics` without finding its warnings, which need the resource load. */
export function countDiagnosticErrors(project: Project): number {
  const schedule = getSchedule(project);
  return schedule.cycles.length + getConstraintConflicts(schedule).length;
}
