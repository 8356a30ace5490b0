import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import { getResourcePattern, sharesWorkingTime } from '../../calendar/project-calendars';
import { hasWorkingWeek } from '../../calendar/work-pattern';
import { getResourceAssignments } from '../../model/assignment-index';
import type { Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getLinkInstant } from '../../schedule/link-bounds';
import type { Link, Schedule, ScheduledTask } from '../../schedule/types';
import { getLinkCoverage } from '../link-coverage';
import { memoizeByReferenceDate } from '../memoize-by-reference-date';
import { getOverloads } from '../resource-load';
import { getTaskIndexes } from '../task-indexes';
import { getConstraintConflicts } from './constraint-conflicts';
import type { Diagnostic } from './types';

/** Compares by day, because progress is recorded on the reference date whether the cutoff is its start or its end. */
export function hasActualAfter({ actualStart, actualFinish }: Task, day: EpochDay): boolean {
  const latestActual = actualFinish ?? actualStart;
  return latestActual !== null && toEpochDay(latestActual) > day;
}

function listCycleErrors({ tasks, graph }: Schedule): Diagnostic[] {
  return graph.cycles
    .filter(
      ({ ignoredLink }) => tasks[ignoredLink.predecessorIndex].isActive && tasks[ignoredLink.successorIndex].isActive,
    )
    .map((cycle) => ({
      code: 'dependency-cycle',
      severity: 'error',
      node: tasks[cycle.ignoredLink.successorIndex],
      cycle,
    }));
}

/** Returns the links into a pinned `node`, or into its summaries, that its dates do not wait for. */
function listBrokenLinks(schedule: Schedule, node: ScheduledTask): Link[] {
  const inheritedDriver = node.parent?.boundDriver;
  const ownLinks = schedule.graph.drivingLinks[node.index];
  const links = inheritedDriver?.kind === 'link' ? [...ownLinks, inheritedDriver] : ownLinks;
  return links.filter((link) => {
    if (!link.isToFinish && node.task.actualStart !== null) return false;
    const instant = link.isToFinish ? node.finishInstant : node.startInstant;
    return node.timing.workingTime.countMinutes(instant, getLinkInstant(schedule, link)) > 0;
  });
}

function listPinWarnings(schedule: Schedule, nodes: ScheduledTask[]): Diagnostic[] {
  return nodes
    .filter((node) => node.task.pinnedDates !== null && node.percentComplete < 100)
    .flatMap((node) =>
      listBrokenLinks(schedule, node).map((link) => ({ code: 'pin-breaks-link', severity: 'warning', node, link })),
    );
}

function listCalendarWarnings(project: Project, { tasks }: Schedule): Diagnostic[] {
  const warnings: Diagnostic[] = [];
  for (const resource of project.resources.filter(({ calendar }) => calendar !== null)) {
    const worksEveryWeek = hasWorkingWeek(getResourcePattern(project, resource));
    for (const taskIndex of getTaskIndexes(project, getResourceAssignments(project, resource.id))) {
      const node = tasks[taskIndex];
      if (worksEveryWeek && node.task.calendarId === null) continue;
      if (!node.isActive || node.percentComplete === 100 || node.durationMinutes === 0 || node.task.isElapsed) continue;
      if (sharesWorkingTime(project, node.task, resource)) continue;
      warnings.push({ code: 'no-shared-time', severity: 'warning', node, resource });
    }
  }
  return warnings;
}

/** An occurrence of a recurring task is scheduled by its date. */
function isLinkable({ isSummary, task, parent }: ScheduledTask): boolean {
  return !isSummary && task.spanKind !== 'parent' && !parent?.task.isRecurring;
}

function listUnlinkedWarnings(schedule: Schedule, nodes: ScheduledTask[]): Diagnostic[] {
  const { hasPredecessor, hasSuccessor } = getLinkCoverage(schedule);
  const hasOneLinkableTask = nodes.find(isLinkable) === nodes.findLast(isLinkable);
  if (hasOneLinkableTask) return [];
  return nodes
    .filter((node) => !hasPredecessor[node.index] && !hasSuccessor[node.index] && isLinkable(node))
    .map((node) => ({ code: 'unlinked-task', severity: 'warning', node }));
}

/** Returns the errors, then the warnings. Inactive tasks have none. */
export const getDiagnostics = memoizeByReferenceDate((project, referenceDate): Diagnostic[] => {
  const schedule = getSchedule(project);
  const referenceDay = toEpochDay(referenceDate);
  const nodes = schedule.tasks.filter(({ isActive }) => isActive);
  return listCycleErrors(schedule).concat(
    getConstraintConflicts(project),
    getOverloads(project, referenceDate).map((overload) => ({
      code: 'resource-overload',
      severity: 'warning',
      overload,
    })),
    listPinWarnings(schedule, nodes),
    listCalendarWarnings(project, schedule),
    nodes
      .filter(({ task }) => hasActualAfter(task, referenceDay))
      .map((node) => ({ code: 'actual-after-status-date', severity: 'warning', node })),
    listUnlinkedWarnings(schedule, nodes),
  );
});

/** Counts the errors of `getDiagnostics` without finding its warnings, which need the resource load. */
export function countDiagnosticErrors(project: Project): number {
  return listCycleErrors(getSchedule(project)).length + getConstraintConflicts(project).length;
}
