import { getBaselineSpans, getProjectBaselineSpan, getSlipDays } from '../analysis/baseline-variance';
import { getEditImpact } from '../analysis/impact/edit-impact';
import type { EpochDay } from '../calendar/epoch-day';
import { activateBaseline } from '../edits/baseline';
import { findTaskIndex } from '../model/outline';
import { createTask } from '../model/records';
import type { Baseline, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Extent, ScheduledTask } from '../schedule/types';
import { listFinishCauses, type FinishCause } from '../analysis/slip-causes';
import { listPlanChanges, type PlanChange } from './plan-changes';

interface DateMove {
  before: Extent;
  after: ScheduledTask;
}

/** What changed from an earlier state of a plan to a later one, and what that does to its dates. */
export interface Comparison {
  before: Project;
  after: Project;
  changes: PlanChange[];
  /** In outline order, milestones included. */
  moves: DateMove[];
  newCriticalTasks: Task[];
  previousFinishDay: EpochDay;
  finishDay: EpochDay;
  /** In working days; negative when it finishes earlier. */
  finishDelayDays: number;
  /** Their days add up to the size of `finishDelayDays`. */
  causes: FinishCause[];
}

function findNode(project: Project, taskId: string): ScheduledTask | null {
  return getSchedule(project).tasks[findTaskIndex(project, taskId) ?? -1] ?? null;
}

/** Compares two plans whose records correspond by ID. */
export function compareProjects(before: Project, after: Project): Comparison {
  const { moves, previousFinishDay, finishDay, finishDelayDays } = getEditImpact(before, after);
  const newCriticalTasks = getSchedule(after)
    .tasks.filter(
      ({ task, isCritical, isSummary }) => isCritical && !isSummary && findNode(before, task.id)?.isCritical === false,
    )
    .map(({ task }) => task);
  // The causes are on the driving path of the plan with the later finish.
  const [later, earlier] = finishDelayDays > 0 ? [after, before] : [before, after];
  const causes = listFinishCauses(later, (taskId) => findNode(earlier, taskId), finishDelayDays, 1);
  const changes = listPlanChanges(before, after);
  return { before, after, changes, moves, newCriticalTasks, previousFinishDay, finishDay, finishDelayDays, causes };
}

function listBaselineChanges(project: Project, baseline: Baseline): PlanChange[] {
  const entriesByTaskId = new Map(baseline.tasks.map((entry) => [entry.taskId, entry]));
  const changes = getSchedule(project).tasks.flatMap(({ task, isSummary, isActive }): PlanChange[] => {
    if (isSummary) return [];
    const entry = entriesByTaskId.get(task.id);
    if (entry === undefined) return isActive ? [{ kind: 'added', after: task }] : [];
    const { durationDays } = entry;
    const before: Task = { ...task, durationDays, type: durationDays > 0 ? 'task' : task.type };
    if (!isActive) return [{ kind: 'removed', before }];
    const isChanged = task.spanKind === null && durationDays !== task.durationDays;
    return isChanged ? [{ kind: 'duration', before, after: task, fields: ['durationDays'] }] : [];
  });
  for (const { taskId, deletedTaskName = 'Deleted task', durationDays } of baseline.tasks) {
    if (findTaskIndex(project, taskId) !== undefined) continue;
    changes.push({ kind: 'removed', before: createTask({ id: taskId, name: deletedTaskName, durationDays }) });
  }
  return changes;
}

/** A baseline holds only dates and durations, so no other change is listed. */
export function compareWithBaseline(project: Project, baseline: Baseline): Comparison {
  const baselinedProject = activateBaseline(project, baseline.id);
  const spans = getBaselineSpans(baselinedProject);
  const { tasks, workingTime, finishDay } = getSchedule(project);
  const moves = tasks.flatMap((after) => {
    const before = spans[after.index];
    if (before === null || after.isSummary || !after.isActive) return [];
    return before.startDay === after.startDay && before.finishDay === after.finishDay ? [] : [{ before, after }];
  });
  const previousFinishDay = getProjectBaselineSpan(baselinedProject)?.finishDay ?? finishDay;
  const finishDelayDays = getSlipDays(workingTime, previousFinishDay, finishDay);
  const findSpan = (taskId: string): Extent | null => spans[findTaskIndex(project, taskId)!];
  return {
    before: project,
    after: project,
    changes: listBaselineChanges(project, baseline),
    moves,
    newCriticalTasks: [],
    previousFinishDay,
    finishDay,
    finishDelayDays,
    causes: listFinishCauses(project, findSpan, finishDelayDays, Math.sign(finishDelayDays)),
  };
}
